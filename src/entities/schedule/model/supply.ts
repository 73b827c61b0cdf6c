import { type Day, forecastRunOutDays, type Shelf, withdrawalOf } from '@sklyanka/core'
import { useMemo } from 'react'
import { useDoseSources } from '@/entities/dose'
import { useVerdictOf } from '@/entities/verdict'
import { useMoment, useToday } from '@/shared/clock'
import { useRecords, useStock } from '@/shared/records'

/** By item id, the day of the first scheduled dose that the item cannot cover. Call it once for a whole list. */
export function useRunOutDays(): ReadonlyMap<string, Day> {
  const sources = useDoseSources()
  const stock = useStock()
  const moment = useMoment()
  return useMemo(() => forecastRunOutDays(sources, stock, moment), [sources, stock, moment])
}

export function useShelf(): Shelf {
  const items = useRecords('cabinet')
  const stock = useStock()
  const today = useToday()
  const verdictOf = useVerdictOf()
  return useMemo(
    () => ({ items, stock, today, isWithdrawn: item => Boolean(withdrawalOf(verdictOf(item))) }),
    [items, stock, today, verdictOf],
  )
}
