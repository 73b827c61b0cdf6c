import { type DoseDraft, faceOf } from '@sklyanka/core'
import { useRecord } from '@/shared/records'
import { FaceTile } from '@/shared/ui'

interface DoseFaceProps {
  dose: Pick<DoseDraft, 'itemId' | 'name' | 'unit' | 'strength'>
  size?: number
}

export function DoseFace({ dose, size = 40 }: DoseFaceProps) {
  return <FaceTile {...faceOf(useRecord('cabinet', dose.itemId) ?? dose)} size={size} />
}
