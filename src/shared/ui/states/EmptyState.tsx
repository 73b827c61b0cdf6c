import { StyleSheet } from 'react-native'
import type { PictureName } from '@/shared/drawings'
import { spacing, type Tone } from '@/shared/theme'
import { Button, type Action } from '../basics/Button'
import type { IconName } from '../basics/Icon'
import { IconCircle } from '../basics/IconCircle'
import { Picture } from '../basics/Picture'
import { Text } from '../basics/Text'
import { useLargeText } from '../basics/useLargeText'
import { Stack } from '../layout/Stack'

interface EmptyStateProps {
  /** For a screen that is yet to be filled. A failure or a fruitless search takes an `icon`. */
  picture?: PictureName
  icon?: IconName
  title: string
  hint?: string
  tone?: Tone
  /** The action that ends the emptiness. */
  action?: Action
  secondaryAction?: Action
}

export function EmptyState({ picture, icon, title, hint, tone, action, secondaryAction }: EmptyStateProps) {
  const isLargeText = useLargeText()
  return (
    <Stack gap='lg' align='center' justify='center' style={styles.state}>
      {picture && <Picture name={picture} />}
      {icon && <IconCircle icon={icon} tone={tone} size={isLargeText ? 72 : 120} />}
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
