import { createContext, useContext } from 'react'
import { PixelRatio, Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native'
import { currentLanguage } from '@/shared/i18n'
import { typography, type TextVariant } from '@/shared/theme'
import { bindUnits, typesetRussian } from './typeset'
import { useInk, type Ink } from './useInk'

// Titles start large; at the full scale one Russian word would be wider than a small phone.
const scaleLimits: Partial<Record<TextVariant, number>> = {
  poster: 1.1,
  display: 1.4,
  title: 1.5,
  large: 1.5,
  heading: 1.8,
}

const largerVariants: Partial<Record<TextVariant, TextVariant>> = {
  heading: 'title',
  strong: 'large',
  body: 'large',
  label: 'large',
  small: 'large',
}

/** Under it, dialogs, cards and buttons take the simple mode's type sizes. */
export const LargeTypeContext = createContext(false)

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  tone?: Ink
  centered?: boolean
}

export function Text({ variant = 'body', tone = 'text', centered, style, children, ...rest }: TextProps) {
  const color = useInk(tone)
  const larger = useContext(LargeTypeContext) && largerVariants[variant]
  const font = larger ? { ...typography[larger], fontWeight: typography[variant].fontWeight } : typography[variant]
  const isEnlarged = PixelRatio.getFontScale() > 1.2
  const typeset = isEnlarged || larger ? bindUnits : currentLanguage() === 'ru' && typesetRussian
  return (
    <NativeText
      android_hyphenationFrequency={isEnlarged ? 'normal' : 'none'}
      style={[styles.text, font, { color }, centered && styles.centered, style]}
      {...rest}
      maxFontSizeMultiplier={larger ? scaleLimits[larger] : (rest.maxFontSizeMultiplier ?? scaleLimits[variant])}
    >
      {typeof children === 'string' && typeset ? typeset(children) : children}
    </NativeText>
  )
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
})
