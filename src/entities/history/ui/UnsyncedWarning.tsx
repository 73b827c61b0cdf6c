import { useT } from '@/shared/i18n'
import { useSyncStatus } from '@/shared/records'
import { AlertCard } from '@/shared/ui'

/** A new phone gets schedules before their doses, and until it has both, the past looks missed. */
export function UnsyncedWarning() {
  const t = useT()
  const { lastSyncedAt } = useSyncStatus()
  return lastSyncedAt ? null : <AlertCard tone='amber' icon='sync' message={t('history.unsynced')} />
}
