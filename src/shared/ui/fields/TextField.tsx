import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/shared/theme'
import { Text } from '../basics/Text'
import { FieldBox, FloatingLabel, LABEL_HEIGHT, type FieldProps } from './FieldBox'
import { Input, type InputProps } from './Input'

export interface TextFieldProps extends FieldProps, InputProps {
  /** A unit shown after the text. */
  suffix?: string
  /** An `IconButton` at the end of the box. */
  trailing?: ReactNode
}

export function TextField({
  label,
  error,
  hint,
  suffix,
  trailing,
  placeholder,
  onFocus,
  onBlur,
  style,
  ...input
}: TextFieldProps) {
  const [focused, setFocused] = useState(false)
  const calmTone = focused ? 'green' : 'secondary'
  return (
    <FieldBox error={error} hint={hint} focused={focused}>
      <View style={styles.column}>
        <FloatingLabel label={label} raised={focused || Boolean(input.value)} tone={error ? 'red' : calmTone} />
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholder={focused ? placeholder : undefined}
          onFocus={event => {
            setFocused(true)
            onFocus?.(event)
          }}
          onBlur={event => {
            setFocused(false)
            onBlur?.(event)
          }}
          style={[input.multiline ? styles.multiline : styles.input, style]}
          {...input}
        />
      </View>
      {suffix ? (
        <Text tone='secondary' numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.suffix}>
          {suffix}
        </Text>
      ) : null}
      {trailing}
    </FieldBox>
  )
}

const styles = StyleSheet.create({
  column: { flex: 1, paddingHorizontal: 12 },
  // The input reaches up under the label, so a tap anywhere in the box lands on it.
  input: { minHeight: 48, marginTop: -LABEL_HEIGHT, paddingTop: LABEL_HEIGHT, paddingBottom: 6 },
  multiline: { minHeight: 88, paddingBottom: spacing.sm, textAlignVertical: 'top' },
  suffix: { maxWidth: '40%', paddingRight: 12 },
})
