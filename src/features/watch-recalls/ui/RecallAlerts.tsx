import { type CabinetItem, itemName, packKey, placeIdOf, warningOf, withdrawalOf } from '@sklyanka/core'
import { compact, sortBy, uniqBy } from 'es-toolkit'
import { nameOfCheck, useChecks } from '@/entities/pack-check'
import { usePlaces } from '@/entities/place'
import { namePack, RecallWarning, useVerdictOf, verdictLooks } from '@/entities/verdict'
import { useT } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { useRecords } from '@/shared/records'
import { AlertCard, Stack } from '@/shared/ui'
import { LiftedWarning } from './LiftedWarning'

/** A card for each batch at home with a warning, each lifted warning, and each check whose warning is unread. */
export function RecallAlerts() {
  const t = useT()
  const navigation = useAppNavigation()
  const verdictOf = useVerdictOf()
  const places = usePlaces()
  const items = useRecords('cabinet')
  const inCabinets = items.filter(item => warningOf(verdictOf(item)))
  const warned = uniqBy(sortBy(inCabinets, [item => !withdrawalOf(verdictOf(item))]), packKey)
  const lifted = uniqBy(
    items.filter(item => verdictOf(item)?.lifted),
    packKey,
  )
  const unread = useChecks().flatMap(check => {
    const warning = check.unread && !warned.some(item => packKey(item) === packKey(check)) && warningOf(check.answer)
    return warning ? { check, warning } : []
  })
  if (!warned.length && !lifted.length && !unread.length) return null

  function placesOf(pack: CabinetItem) {
    const ids = inCabinets.filter(item => packKey(item) === packKey(pack)).map(item => placeIdOf(item, places))
    return places.length > 1 ? places.filter(({ id }) => ids.includes(id)).map(({ name }) => name) : []
  }

  // Several full cards would push the day's doses off the screen.
  function renderWarning(item: CabinetItem) {
    const [warning, keptIn] = [warningOf(verdictOf(item)), placesOf(item)]
    if (warned.length === 1 || !warning) return <RecallWarning key={item.id} standalone item={item} places={keptIn} />
    const lines = [
      namePack(itemName(item), item.batch),
      keptIn.length > 0 && t('recall.keptIn', { places: keptIn.join(', ') }),
    ]
    return (
      <AlertCard
        key={item.id}
        {...verdictLooks[warning]}
        title={t(`recall.titles.${warning}`)}
        message={compact(lines).join('\n')}
        onPress={() => navigation.navigate('ItemEdit', { itemId: item.id })}
      />
    )
  }

  return (
    <Stack gap='sm'>
      {warned.map(renderWarning)}
      {unread.map(({ check, warning }) => (
        <AlertCard
          key={check.id}
          {...verdictLooks[warning]}
          title={t(`recall.titles.${warning}`)}
          message={namePack(nameOfCheck(check), check.batch)}
          onPress={() => navigation.navigate('CheckResult', { checkId: check.id })}
        />
      ))}
      {lifted.map(item => (
        <LiftedWarning key={item.id} item={item} />
      ))}
    </Stack>
  )
}
