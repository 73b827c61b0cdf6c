import type { DosageForm } from '@sklyanka/core'
import type { IconName } from '@/shared/ui'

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
