import { canReserveIn, findShortages, type Shortage } from '@sklyanka/core'
import { compact } from 'es-toolkit'
import { useDeferredValue, useMemo, useState } from 'react'
import { briefName, dateInWords, dayInWords, useDoseSources } from '@/entities/dose'
import { useCabinetState } from '@/entities/schedule'
import { useMoment, useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useUser } from '@/shared/session'
import { type Action, AlertCard, Button } from '@/shared/ui'

const SHOWN_AT_FIRST = 2

/** The scheduled items that run out or expire within a week. */
export function useShortages() {
  // The forecast can wait a moment; the tick that the person has just pressed cannot.
  const sources = useDeferredValue(useDoseSources())
  const cabinetState = useDeferredValue(useCabinetState())
  const moment = useMoment()
  return useMemo(() => findShortages(sources, cabinetState, moment), [sources, cabinetState, moment])
}

export function RunningOutAlerts() {
  return <ShortageCards shortages={useShortages()} />
}

interface ShortageCardsProps {
  /** A `note` is a further errand for the same medicine. Its card is never folded away. */
  shortages: (Shortage & { note?: { text: string; action: Action } })[]
}

/** A card for each shortage, with the way to get enough. */
export function ShortageCards({ shortages }: ShortageCardsProps) {
  const t = useT()
  const city = useUser()?.city
  const today = useToday()
  const [limit, setLimit] = useState(SHOWN_AT_FIRST)
  const shown = shortages.filter(({ note }, index) => index < limit || note)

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
      {shown.map(shortage => {
        const { item, runsOutOn, expiresOn, available, packs, through, note } = shortage
        const facts = [
          expiresOn && t('safety.shortage.expiry', { day: dateInWords(expiresOn, today) }),
          item.packQty && t('safety.shortage.packs', { count: packs, day: dateInWords(through, today) }),
        ]
        return (
          <AlertCard
            key={item.id}
            tone='amber'
            icon='package-variant'
            title={t(available ? 'safety.shortage.title' : 'safety.shortage.emptyTitle', {
              name: briefName(item),
              day: dayInWords(runsOutOn, today),
            })}
            message={compact([compact(facts).join(' '), note?.text]).join('\n')}
            actions={compact([wayToRestock(shortage), note?.action])}
          />
        )
      })}
      {shortages.length > shown.length && (
        <Button
          variant='text'
          tone='amber'
          label={t('safety.shortage.more', { number: shortages.length - shown.length })}
          onPress={() => setLimit(Infinity)}
        />
      )}
    </>
  )
}
