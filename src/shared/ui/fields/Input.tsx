import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import { useContext, type ComponentType, type Ref } from 'react'
import { TextInput, type TextInputProps } from 'react-native'
import { makeStyles, useTheme } from '@/shared/theme'
import { InSheetContext } from '../overlays/SheetFrame'

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>
}

/** A bare themed input. A sheet rises above the keyboard only for an input of its own kind. */
export function Input({ style, ...rest }: InputProps) {
  const styles = useStyles()
  const { colors, isDark } = useTheme()
  const Control = (useContext(InSheetContext) ? BottomSheetTextInput : TextInput) as ComponentType<InputProps>
  return (
    <Control
      placeholderTextColor={colors.secondary}
      cursorColor={colors.brand}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[styles.input, style]}
      {...rest}
    />
  )
}

const useStyles = makeStyles(({ colors, typography }) => ({
  // The box around the input shows the focus.
  input: { padding: 0, fontSize: typography.body.fontSize, color: colors.text, outlineStyle: 'solid', outlineWidth: 0 },
}))
