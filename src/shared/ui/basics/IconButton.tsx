import { StyleSheet } from 'react-native'
import { radius, sizes, useTheme, type Tone } from '@/shared/theme'
import { Icon, type IconName } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName
  /** Read by screen readers. */
  label: string
  /** `overlay` lies over a camera view or a photo. */
  variant?: 'plain' | 'tinted' | 'filled' | 'overlay'
  tone?: Tone
  size?: number
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  tone,
  size = sizes.target,
  style,
  ...rest
}: IconButtonProps) {
  const { colors, tones } = useTheme()
  const { text, fill, tint } = tones[tone ?? 'green']
  const [color, backgroundColor] = {
    plain: [tone ? text : colors.text, colors.clear],
    tinted: [tone === 'grey' ? colors.text : text, tint],
    filled: [colors.onFill, fill],
    overlay: [colors.onFill, colors.scrim],
  }[variant]
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { width: size, height: size, backgroundColor }, style]}
      {...rest}
    >
      <Icon name={icon} size={Math.max(24, size / 2)} color={color} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
})
