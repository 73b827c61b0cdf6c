import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
}

/** The base of everything that can be tapped: a button to screen readers, dimmed while pressed or disabled. */
export function Touchable({ style, disabled, ...rest }: TouchableProps) {
  return (
    <Pressable
      role='button'
      disabled={disabled}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
      {...rest}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
})
