import type { ReadingType, Tint } from '@sklyanka/core'
import { useTheme } from '@/shared/theme'
import { IconCircle, type IconName } from '@/shared/ui'

/** A colour tells one measure from another. None is red or green, which would pass judgement on it. */
export const READING_LOOKS: Record<ReadingType, { icon: IconName; tint: Tint }> = {
  temperature: { icon: 'thermometer', tint: 'blue' },
  pressure: { icon: 'heart-pulse', tint: 'purple' },
  glucose: { icon: 'water-outline', tint: 'teal' },
  weight: { icon: 'scale-bathroom', tint: 'brown' },
  inr: { icon: 'test-tube', tint: 'pink' },
  symptom: { icon: 'emoticon-sick-outline', tint: 'slate' },
  note: { icon: 'note-text-outline', tint: 'slate' },
}

export function ReadingIcon({ type }: { type: ReadingType }) {
  const { icon, tint } = READING_LOOKS[type]
  return <IconCircle icon={icon} swatch={useTheme().tints[tint]} />
}
