export interface Look {
  locale: 'ru-RU' | 'en-GB'
  colorScheme: 'light' | 'dark'
  viewport: { width: number; height: number }
  textScale: number
}

const SMALL = { width: 320, height: 640 }
const USUAL = { width: 390, height: 844 }
const LARGE = { width: 430, height: 932 }

/** Between them, each language meets each theme, the narrow phone and text at 200%. */
export const LOOKS = {
  'ru-light-390': { locale: 'ru-RU', colorScheme: 'light', viewport: USUAL, textScale: 1 },
  'ru-dark-320': { locale: 'ru-RU', colorScheme: 'dark', viewport: SMALL, textScale: 1 },
  'ru-light-390-large': { locale: 'ru-RU', colorScheme: 'light', viewport: USUAL, textScale: 2 },
  'ru-dark-320-large': { locale: 'ru-RU', colorScheme: 'dark', viewport: SMALL, textScale: 2 },
  'en-dark-430': { locale: 'en-GB', colorScheme: 'dark', viewport: LARGE, textScale: 1 },
  'en-light-320-large': { locale: 'en-GB', colorScheme: 'light', viewport: SMALL, textScale: 2 },
} satisfies Record<string, Look>
