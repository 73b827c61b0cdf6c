import { darkPalette } from './dark'
import { lightPalette } from './light'
import { radius, sizes, spacing } from './sizes'
import { typography } from './typography'

const scales = { spacing, radius, sizes, typography }

export const lightTheme = { ...scales, ...lightPalette, isDark: false }
export const darkTheme = { ...scales, ...darkPalette, isDark: true }

export type Theme = typeof lightTheme
