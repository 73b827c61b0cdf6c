import { useTheme, type Tone } from '@/shared/theme'

export type Ink = Tone | 'text' | 'secondary' | 'onFill'

export function useInk(ink: Ink | 'brand'): string {
  const { colors, tones } = useTheme()
  return ink === 'text' || ink === 'secondary' || ink === 'onFill' || ink === 'brand' ? colors[ink] : tones[ink].text
}
