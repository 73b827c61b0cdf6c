import { packChangeFor } from '@sklyanka/core'
import { briefName, useDoseIndex } from '@/entities/dose'
import { moveSchedules, spareInWords, useCabinetState } from '@/entities/schedule'
import { useMoment } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { useCanEdit, useHousehold, useRecords } from '@/shared/records'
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
  const [index, cabinetState, moment] = [useDoseIndex(), useCabinetState(), useMoment()]
  const ids = new Set(itemId ? [itemId] : schedules.flatMap(one => (one.state === 'active' ? one.itemId : [])))
  if (!useCanEdit()) return null

  return cabinetState.items.map(item => {
    const change = ids.has(item.id) && packChangeFor(item, schedules, index, cabinetState, moment)
    if (!change) return null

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
