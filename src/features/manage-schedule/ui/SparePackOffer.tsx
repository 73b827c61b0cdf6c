import { type CabinetItem, effectiveExpiry, packTroubleOf, schedulePhaseOn, sparePacksOf } from '@sklyanka/core'
import { briefName } from '@/entities/dose'
import { useShelf } from '@/entities/schedule'
import { useFormat, useT } from '@/shared/i18n'
import { useHousehold, useRecords } from '@/shared/records'
import { AlertCard, showToast, trySaving } from '@/shared/ui'
import { moveSchedules } from '../model/changes'

interface SparePackOfferProps {
  item: CabinetItem
}

/** Offers to carry the schedules of an empty, expired or withdrawn pack on with a sound one, if there is one. */
export function SparePackOffer({ item }: SparePackOfferProps) {
  const t = useT()
  const format = useFormat()
  const household = useHousehold()
  const shelf = useShelf()
  const schedules = useRecords('schedules').filter(
    schedule => schedule.itemId === item.id && schedulePhaseOn(schedule, shelf.today) !== 'finished',
  )
  const trouble = schedules.length > 0 && packTroubleOf(item, shelf)
  const spare = trouble && sparePacksOf(item, shelf)[0]
  if (!spare) return null

  const expiry = effectiveExpiry(spare)
  const facts = [
    format.amount(shelf.stock.get(spare.id) ?? 0, spare.unit),
    expiry && t('safety.spare.goodUntil', { day: format.day(expiry) }),
    household.getRecord('places', spare.placeId)?.name,
  ]

  const handleMove = async () => {
    if (await trySaving(() => moveSchedules(household, schedules, spare.id)))
      showToast(t('safety.spare.moved'), { onUndo: () => moveSchedules(household, schedules, item.id) })
  }

  return (
    <AlertCard
      tone='blue'
      icon='swap-horizontal'
      title={t(`safety.spare.${trouble}`, { name: briefName(item) })}
      message={t('safety.spare.message', { facts: facts.filter(Boolean).join(', ') })}
      actions={[{ label: t('safety.spare.move'), onPress: handleMove }]}
    />
  )
}

/** An offer for each scheduled pack that is in trouble. */
export function SparePackOffers() {
  const shelf = useShelf()
  const inUse = new Set(
    useRecords('schedules').flatMap(one => (schedulePhaseOn(one, shelf.today) === 'running' ? one.itemId : [])),
  )
  return shelf.items
    .filter(item => inUse.has(item.id) && packTroubleOf(item, shelf))
    .map(item => <SparePackOffer key={item.id} item={item} />)
}
