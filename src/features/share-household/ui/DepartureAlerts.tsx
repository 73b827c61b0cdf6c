import { useStore } from 'zustand'
import { useHouseholds } from '@/entities/household'
import { useT } from '@/shared/i18n'
import { useAccount } from '@/shared/session'
import { AlertCard, trySaving } from '@/shared/ui'
import { departuresOf, replaceDeparture, wordDeparture } from '../model/membership-watch'

export function DepartureAlerts() {
  useT()
  const account = useAccount()
  const presentIds = useHouseholds().map(({ id }) => id)
  return useStore(departuresOf(account))
    .unread.filter(({ householdId }) => !presentIds.includes(householdId))
    .map(news => (
      <AlertCard
        key={news.householdId}
        tone='amber'
        icon='account-off-outline'
        title={wordDeparture(news).title}
        message={wordDeparture(news).body}
        onDismiss={() => trySaving(() => replaceDeparture(account, news.householdId))}
      />
    ))
}
