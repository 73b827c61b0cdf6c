import { canReserveIn, findShortages, type Shortage } from '@sklyanka/core'
import { compact } from 'es-toolkit'
import { useDeferredValue, useMemo, useState } from 'react'
import { briefName, dateInWords, dayInWords, useDoseSources } from '@/entities/dose'
import { useCabinetState } from '@/entities/schedule'
import { useMoment } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useUser } from '@/shared/session'
import { type Action, AlertCard, Button } from '@/shared/ui'

const SHOWN_AT_FIRST = 2

/** A card for each scheduled item that runs out or expires within a week, with the way to get enough of it. */
export function RunningOutAlerts() {
  const t = useT()
  const city = useUser()?.city
  // The forecast can wait a moment; the tick that the person has just pressed cannot.
  const sources = useDeferredValue(useDoseSources())
  const cabinetState = useDeferredValue(useCabinetState())
  const moment = useMoment()
  const shortages = useMemo(() => findShortages(sources, cabinetState, moment), [sources, cabinetState, moment])
  const [limit, setLimit] = useState(SHOWN_AT_FIRST)

  function wayToRestock({ item, packs }: Shortage): Action {
    const { productId } = item
    if (city && !canReserveIn(city)) return { label: t('safety.shortage.list'), onPress: () => navigate('Purchases') }
    if (!productId)
      return { label: t('safety.shortage.find'), onPress: () => navigate('PharmacySearch', { query: briefName(item) }) }
    return {
      label: t('safety.shortage.reserve', { count: packs }),
      onPress: () => navigate('Cart', { add: [{ productId, packs }] }),
    }
  }

  return (
    <>
      {shortages.slice(0, limit).map(shortage => {
        const { item, runsOutOn, expiresOn, available, packs, through } = shortage
        const facts = [
          expiresOn && t('safety.shortage.expiry', { day: dateInWords(expiresOn, cabinetState.today) }),
          item.packQty && t('safety.shortage.packs', { count: packs, day: dateInWords(through, cabinetState.today) }),
        ]
        return (
          <AlertCard
            key={item.id}
            tone='amber'
            icon='package-variant'
            title={t(available ? 'safety.shortage.title' : 'safety.shortage.emptyTitle', {
              name: briefName(item),
              day: dayInWords(runsOutOn, cabinetState.today),
            })}
            message={compact(facts).join(' ') || undefined}
            actions={[wayToRestock(shortage)]}
          />
        )
      })}
      {shortages.length > limit && (
        <Button
          variant='text'
          tone='amber'
          label={t('safety.shortage.more', { number: shortages.length - limit })}
          onPress={() => setLimit(Infinity)}
        />
      )}
    </>
  )
}
