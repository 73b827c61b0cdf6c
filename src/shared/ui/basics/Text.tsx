import { PixelRatio, Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native'
import { currentLanguage } from '@/shared/i18n'
import { typography, type TextVariant } from '@/shared/theme'
import { typesetRussian } from './typeset'
import { useInk, type Ink } from './useInk'

// Titles start large; at the full scale one Russian word would be wider than a small phone.
const scaleLimits: Partial<Record<TextVariant, number>> = {
  poster: 1.1,
  display: 1.4,
  title: 1.5,
  large: 1.5,
  heading: 1.8,
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  tone?: Ink
  centered?: boolean
}

export function Text({ variant = 'body', tone = 'text', centered, style, children, ...rest }: TextProps) {
  const color = useInk(tone)
  // Enlarged, a long word may not fit a line, let alone two bound together.
  const isEnlarged = PixelRatio.getFontScale() > 1.2
  const isTypeset = typeof children === 'string' && !isEnlarged && currentLanguage() === 'ru'
  return (
    <NativeText
      android_hyphenationFrequency={isEnlarged ? 'normal' : 'none'}
      maxFontSizeMultiplier={scaleLimits[variant]}
      style={[styles.text, typography[variant], { color }, centered && styles.centered, style]}
      {...rest}
    >
      {isTypeset ? typesetRussian(children) : children}
    </NativeText>
  )
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
})
