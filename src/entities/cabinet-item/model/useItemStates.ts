import { type CabinetItem, type ItemState, type KnownVerdict, placeIdOf, itemStateOf, warningOf } from '@sklyanka/core'
import { useCallback, useDeferredValue, useMemo } from 'react'
import { useVerdictOf } from '@/entities/verdict'
import { useToday } from '@/shared/clock'
import { useRecords, useStock } from '@/shared/records'
import { useUser } from '@/shared/session'

export interface FullItemState extends ItemState {
  placeId: string
  known: KnownVerdict | undefined
}

/** A full stock is not green in a pack that is expired or has a warning. */
export const stockToneOf = ({ supply, expiry, known }: FullItemState) =>
  (({ enough: expiry === 'expired' || warningOf(known) ? 'grey' : 'green', low: 'amber', out: 'red' }) as const)[supply]

/** Of a full pack, or of the last count where that was more. */
export const shareLeft = ({ item, remaining }: FullItemState) =>
  remaining / (Math.max(item.packQty ?? 0, item.counted) || 1)

export function useItemStateOf() {
  const stock = useStock()
  const today = useToday()
  const places = useRecords('places')
  const verdictOf = useVerdictOf()
  const warnDays = useUser()?.expiryWarnDays
  return useCallback(
    (item: CabinetItem): FullItemState => ({
      ...itemStateOf(item, stock.get(item.id) ?? item.counted, today, warnDays),
      placeId: placeIdOf(item, places),
      known: verdictOf(item),
    }),
    [places, stock, today, verdictOf, warnDays],
  )
}

/** Every item, with its stock, expiry, place and verdict as they are today. */
export function useItemStates(): FullItemState[] {
  const items = useRecords('cabinet')
  // Home stays mounted behind Today, and must not hold up a tick there.
  const toItemState = useDeferredValue(useItemStateOf())
  return useMemo(() => items.map(toItemState), [items, toItemState])
}
