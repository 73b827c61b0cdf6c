import { StyleSheet } from 'react-native'
import { spacing, type Tone } from '@/shared/theme'
import { Button, type Action } from '../basics/Button'
import type { IconName } from '../basics/Icon'
import { IconCircle } from '../basics/IconCircle'
import { Text } from '../basics/Text'
import { useLargeText } from '../basics/useLargeText'
import { Stack } from '../layout/Stack'

interface EmptyStateProps {
  icon: IconName
  title: string
  hint?: string
  tone?: Tone
  /** The action that ends the emptiness. */
  action?: Action
  secondaryAction?: Action
}

export function EmptyState({ icon, title, hint, tone, action, secondaryAction }: EmptyStateProps) {
  return (
    <Stack gap='lg' align='center' justify='center' style={styles.state}>
      <IconCircle icon={icon} tone={tone} size={useLargeText() ? 72 : 120} />
      <Stack gap='sm' style={styles.words}>
        <Text role='heading' variant='heading' centered>
          {title}
        </Text>
        {hint ? (
          <Text tone='secondary' centered>
            {hint}
          </Text>
        ) : null}
      </Stack>
      {(action || secondaryAction) && (
        <Stack gap='sm' style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant='text' {...secondaryAction} />}
        </Stack>
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingVertical: spacing.lg },
  words: { width: '100%', maxWidth: 340 },
  actions: { minWidth: 220, maxWidth: '100%' },
})
