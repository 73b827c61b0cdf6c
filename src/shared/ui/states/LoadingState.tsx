import { ActivityIndicator, StyleSheet } from 'react-native'
import { useT } from '@/shared/i18n'
import { spacing, useTheme } from '@/shared/theme'
import { Text } from '../basics/Text'
import { Stack } from '../layout/Stack'

interface LoadingStateProps {
  label?: string
}

export function LoadingState({ label }: LoadingStateProps) {
  const t = useT()
  const { colors } = useTheme()
  const words = label ?? t('common.loading')
  return (
    <Stack accessible role='progressbar' aria-label={words} align='center' justify='center' style={styles.state}>
      <ActivityIndicator aria-hidden size='large' color={colors.brand} />
      <Text tone='secondary' centered>
        {words}
      </Text>
    </Stack>
  )
}

const styles = StyleSheet.create({ state: { flexGrow: 1, padding: spacing.xl } })
