import { useFormat, useT } from '@/shared/i18n'
import { useMembership, useSyncStatus } from '@/shared/records'
import { FactLine } from '@/shared/ui'

/** Goes beside doses that look untaken, while a shared household cannot be synced: a relative may have given them. */
export function LastSyncLine() {
  const t = useT()
  const format = useFormat()
  const { problem, lastSyncedAt } = useSyncStatus()
  if (!useMembership() || !problem || !lastSyncedAt) return null
  const text = t('home.now.notSynced', { when: format.dateTime(lastSyncedAt) })
  return <FactLine icon='cloud-alert-outline' tone='amber' text={text} />
}
