import { indexDoses, packChangeFor } from '@sklyanka/core'
import { useDeferredValue, useMemo } from 'react'
import { briefName } from '@/entities/dose'
import { moveSchedules, spareInWords, useCabinetState } from '@/entities/schedule'
import { useMoment } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { useCanEdit, useHousehold, useRecentDoses, useRecords } from '@/shared/records'
import { AlertCard, showToast, trySaving } from '@/shared/ui'

interface SparePackOffersProps {
  /** Limits the offers to one pack, and takes in its paused schedules. */
  itemId?: string
}

/** For each pack that cannot give its next dose, offers to go on with a sound one, if there is one. */
export function SparePackOffers({ itemId }: SparePackOffersProps) {
  const t = useT()
  const household = useHousehold()
  const schedules = useRecords('schedules')
  // Every course there has been is looked at, which must not hold up a tick on Today.
  const [doses, cabinetState] = [useDeferredValue(useRecentDoses()), useDeferredValue(useCabinetState())]
  const moment = useMoment()
  const offers = useMemo(() => {
    const index = indexDoses(doses, moment.zone)
    const ids = new Set(itemId ? [itemId] : schedules.flatMap(one => (one.state === 'active' ? one.itemId : [])))
    return cabinetState.items.flatMap(item => {
      const change = ids.has(item.id) && packChangeFor(item, schedules, index, cabinetState, moment)
      return change ? { item, change } : []
    })
  }, [cabinetState, doses, itemId, moment, schedules])
  if (!useCanEdit()) return null

  return offers.map(({ item, change }) => {
    const handleMove = async () => {
      if (await trySaving(() => moveSchedules(household, change.schedules, change.spare.id)))
        showToast(t('safety.spare.moved'), { onUndo: () => moveSchedules(household, change.schedules, item.id) })
    }
    return (
      <AlertCard
        key={item.id}
        tone='blue'
        icon='swap-horizontal'
        title={t(`safety.spare.${change.reason}`, { name: briefName(item) })}
        message={spareInWords(household, change.spare)}
        actions={[{ label: t('safety.spare.move'), onPress: handleMove }]}
      />
    )
  })
}
