import { startPendingChecks } from '@/features/check-pack'
import { startRecallWatch } from '@/features/watch-recalls'

export function startCabinetServices() {
  startPendingChecks()
  startRecallWatch()
}
