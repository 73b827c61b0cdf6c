import { startSavingMonographs } from '@/entities/monograph'
import { startTickingCollected } from '@/features/plan-purchases'

export function startReferenceServices() {
  startSavingMonographs()
  startTickingCollected()
}
