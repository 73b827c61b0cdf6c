import { ActivityIndicator, StyleSheet } from 'react-native'
import { radius, sizes, spacing, useTheme, type Tone } from '@/shared/theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'
import { useLargeText } from './useLargeText'

/** What a card, toast or empty state offers to do. */
export interface Action {
  label: string
  onPress: () => void
  icon?: IconName
}

interface ButtonProps extends Action, Omit<TouchableProps, 'onPress' | 'children'> {
  variant?: 'filled' | 'outlined' | 'tinted' | 'text'
  tone?: Tone
  size?: 'regular' | 'large'
  loading?: boolean
}

export function Button({
  label,
  icon,
  variant = 'filled',
  tone = 'green',
  size,
  loading,
  disabled,
  style,
  onPress,
  ...rest
}: ButtonProps) {
  const { colors, tones } = useTheme()
  // A grey button is drawn in the text's colour, or it would look disabled.
  const inInk = tone === 'grey' && { text: colors.text, fill: colors.text, onFill: colors.background }
  const { text, fill, tint, onFill } = { ...tones[tone], onFill: colors.onFill, ...inInk }
  const isLargeText = useLargeText()
  // The icon is dropped under large text, where it would look tiny beside a wrapped label.
  const sign = !isLargeText && icon
  const color = variant === 'filled' ? onFill : text
  const backgroundColor = { filled: fill, tinted: tint, outlined: colors.clear, text: colors.clear }[variant]
  const borderColor = variant === 'outlined' ? text : backgroundColor
  return (
    <Touchable
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        size === 'large' && styles.large,
        (variant === 'text' || isLargeText) && styles.bare,
        loading && styles.busy,
        { backgroundColor, borderColor },
        style,
      ]}
      {...rest}
    >
      {loading ? <ActivityIndicator aria-hidden color={color} /> : sign && <Icon name={sign} size={20} color={color} />}
      <Text variant='strong' centered maxFontSizeMultiplier={1.75} style={{ color }}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  large: { minHeight: sizes.largeButton },
  bare: { paddingHorizontal: spacing.sm },
  busy: { opacity: 0.8 },
})
