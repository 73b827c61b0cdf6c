import { useStore } from 'zustand'
import { usePeople } from '@/entities/person'
import { useMoment } from '@/shared/clock'
import { useHousehold, useRecentDoses } from '@/shared/records'
import { AlertCard } from '@/shared/ui'
import { doubleDosesAmong, noticedOf, wordDoubleDose } from '../model/double-doses'

export function DoubleDoseAlerts() {
  const household = useHousehold()
  const doses = doubleDosesAmong(useRecentDoses(), useMoment().now)
  const dismissed = useStore(noticedOf(household)).dismissedIds.filter(id => doses.some(dose => dose.id === id))
  usePeople()

  return doses
    .filter(({ id }) => !dismissed.includes(id))
    .map(dose => {
      const { title, body } = wordDoubleDose(household, dose)
      const handleDismiss = () => noticedOf(household).setState({ dismissedIds: [...dismissed, dose.id] })
      return <AlertCard key={dose.id} announce tone='red' title={title} message={body} onDismiss={handleDismiss} />
    })
}
