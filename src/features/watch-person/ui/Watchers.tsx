import { useStore } from 'zustand'
import { memberLabel, usePeople } from '@/entities/person'
import { useT } from '@/shared/i18n'
import { useHousehold, useMembership } from '@/shared/records'
import { AlertCard } from '@/shared/ui'
import { dismissedOf } from '../model/alerts'

interface WatchersProps {
  /** Shown only until it is dismissed, and again for each new watcher. */
  asNews?: boolean
}

/** Who is told when this person's own dose is not confirmed. */
export function Watchers({ asNews }: WatchersProps) {
  const t = useT()
  const household = useHousehold()
  const membership = useMembership()
  const { watcherIds: known } = useStore(dismissedOf(household))
  usePeople()
  const watcherIds = (membership?.members ?? []).flatMap(({ userId, alerts }) =>
    alerts.some(({ personId }) => personId === membership?.personId) ? userId : [],
  )
  if (watcherIds.every(id => asNews && known.includes(id))) return null

  return (
    <AlertCard
      tone='blue'
      icon='account-eye-outline'
      title={t('sharing.care.watchers', { names: watcherIds.map(id => memberLabel(household, id)).join(', ') })}
      message={t('sharing.care.watchersHint')}
      onDismiss={asNews ? () => dismissedOf(household).setState({ watcherIds }) : undefined}
    />
  )
}
