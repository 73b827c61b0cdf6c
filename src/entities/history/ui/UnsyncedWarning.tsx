import { useMoment } from '@/shared/clock'
import { useSyncStatus } from '@/shared/records'
import { AlertCard } from '@/shared/ui'
import { syncCaveat } from '../model/wording'

export function UnsyncedWarning() {
  const message = syncCaveat(useSyncStatus().historySyncedAt, useMoment().now)
  return message ? <AlertCard tone='amber' icon='sync' message={message} /> : null
}
