import { StyleSheet } from 'react-native'
import { spacing } from '@/shared/theme'
import { Text } from '@/shared/ui'

interface GroupTitleProps {
  title: string | undefined
}

export function GroupTitle({ title }: GroupTitleProps) {
  if (!title) return null
  return (
    <Text role='heading' variant='label' tone='green' style={styles.title}>
      {title}
    </Text>
  )
}

const styles = StyleSheet.create({ title: { marginTop: spacing.sm, marginBottom: -spacing.xs } })
