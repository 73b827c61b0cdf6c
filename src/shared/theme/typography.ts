// No family is named, so each platform uses its own face: Roboto on Android, San Francisco on iOS.
export const typography = {
  poster: { fontSize: 40, lineHeight: 46, fontWeight: '700' },
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  large: { fontSize: 22, lineHeight: 28, fontWeight: '400' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const

export type TextVariant = keyof typeof typography
