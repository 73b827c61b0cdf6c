import type { DosageForm } from '@sklyanka/core'
import type { Tone } from '@/shared/theme'
import { IconCircle, type IconName } from '@/shared/ui'

export const formIcons: Record<DosageForm, IconName> = {
  tablet: 'scored-tablet',
  capsule: 'pill',
  liquid: 'bottle-tonic-plus-outline',
  drops: 'eyedropper',
  spray: 'spray',
  ointment: 'tube',
  injection: 'needle',
  other: 'medication-outline',
}

interface FormIconProps {
  form: DosageForm | undefined
  size?: number
  tone?: Tone
}

export function FormIcon({ form = 'other', ...circle }: FormIconProps) {
  return <IconCircle icon={formIcons[form]} {...circle} />
}
