import { itemName, warningOf, withdrawalOf } from '@sklyanka/core'
import { sortBy } from 'es-toolkit'
import { householdLabel, openIn } from '@/entities/household'
import { namePack, useVerdictOf, verdictLooks } from '@/entities/verdict'
import { useT } from '@/shared/i18n'
import { useHousehold, useRecords } from '@/shared/records'
import { AlertCard } from '@/shared/ui'

/** The worst warning in a household that is not on show. */
export function RecallsElsewhere() {
  const t = useT()
  const household = useHousehold()
  const verdictOf = useVerdictOf()
  const warned = useRecords('cabinet').filter(one => warningOf(verdictOf(one)))
  const [item] = sortBy(warned, [one => !withdrawalOf(verdictOf(one))])
  const warning = item && warningOf(verdictOf(item))
  if (!item || !warning || household === household.account.shownHousehold) return null
  return (
    <AlertCard
      {...verdictLooks[warning]}
      title={t(`recall.titles.${warning}`)}
      message={`${householdLabel(household)}: ${namePack(itemName(item), item.batch)}`}
      onPress={() => openIn(household, 'Home')}
    />
  )
}
