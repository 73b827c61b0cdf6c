import { judgeDoses } from '@sklyanka/core'
import { useStore } from 'zustand'
import { useDoseSources } from '@/entities/dose'
import { openIn, useIsLoaded } from '@/entities/household'
import { personLabel, usePeople } from '@/entities/person'
import { useMoment } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { useHousehold, useSyncStatus } from '@/shared/records'
import { AlertCard } from '@/shared/ui'
import { dismissedOf, useMyAlerts } from '../model/alerts'

export function UnconfirmedAlerts() {
  const t = useT()
  const household = useHousehold()
  const sources = useDoseSources()
  const { now, zone } = useMoment()
  const { problem } = useSyncStatus()
  const dismissed = new Map(useStore(dismissedOf(household)).rounds)
  const alerts = useMyAlerts()
  usePeople()
  if (!useIsLoaded()) return null

  return alerts.map(alert => {
    const { personId } = alert
    const { unconfirmed } = judgeDoses(sources, alert, { now, zone: household.zones.get(personId) ?? zone })
    const rounds = unconfirmed.filter(({ at }) => at > (dismissed.get(personId) ?? 0))
    const latest = rounds[rounds.length - 1]
    if (!latest) return null
    const facts = { name: personLabel(household, personId), times: rounds.map(({ time }) => time).join(', ') }
    return (
      <AlertCard
        key={personId}
        tone='amber'
        icon='message-alert-outline'
        title={t('sharing.care.unconfirmed', facts)}
        message={t(problem ? 'sharing.care.notSynced' : 'sharing.care.doubt')}
        actions={[{ label: t('sharing.care.open'), onPress: () => openIn(household, 'Today') }]}
        onDismiss={() => dismissedOf(household).setState({ rounds: [...dismissed.set(personId, latest.at)] })}
      />
    )
  })
}
