import { useTheme } from '@/shared/theme'
import type { Action } from '../basics/Button'
import { IconButton } from '../basics/IconButton'

/** Goes in a screen's `floating` slot, which places it. */
export function FloatingButton({ icon = 'plus', label, onPress }: Action) {
  const { shadows, sizes } = useTheme()
  return (
    <IconButton
      variant='filled'
      size={sizes.floatingButton}
      icon={icon}
      label={label}
      onPress={() => onPress()}
      style={{ boxShadow: shadows.floating }}
    />
  )
}
