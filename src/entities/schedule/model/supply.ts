import {
  type CabinetItem,
  type Day,
  dayAt,
  effectiveExpiry,
  forecastRunOutDays,
  type CabinetState,
  withdrawalOf,
} from '@sklyanka/core'
import { compact } from 'es-toolkit'
import { useMemo } from 'react'
import { useDoseSources } from '@/entities/dose'
import { getItemVerdict, useVerdictOf } from '@/entities/verdict'
import { useMoment, useToday } from '@/shared/clock'
import { format, t } from '@/shared/i18n'
import { type Household, useRecords, useStock } from '@/shared/records'

/** By item id, the day of the first scheduled dose that the item cannot cover. Call it once for a whole list. */
export function useRunOutDays(): ReadonlyMap<string, Day> {
  const sources = useDoseSources()
  const stock = useStock()
  const moment = useMoment()
  return useMemo(() => forecastRunOutDays(sources, stock, moment), [sources, stock, moment])
}

export function useCabinetState(): CabinetState {
  const items = useRecords('cabinet')
  const stock = useStock()
  const today = useToday()
  const verdictOf = useVerdictOf()
  return useMemo(
    () => ({ items, stock, today, isWithdrawn: item => Boolean(withdrawalOf(verdictOf(item))) }),
    [items, stock, today, verdictOf],
  )
}

export function getCabinetState(household: Household): CabinetState {
  const { now, zone } = household.moment()
  return {
    items: household.getRecords('cabinet'),
    stock: household.getStock(),
    today: dayAt(now, zone),
    isWithdrawn: item => Boolean(withdrawalOf(getItemVerdict(household.account, item))),
  }
}

/** Offers a spare pack, with enough to find it by. */
export function spareInWords(household: Household, spare: CabinetItem): string {
  const expiry = effectiveExpiry(spare)
  const facts = [
    format.amount(household.getStock().get(spare.id) ?? 0, spare.unit),
    expiry && t('safety.spare.goodUntil', { day: format.day(expiry) }),
    household.getRecord('places', spare.placeId)?.name,
  ]
  return t('safety.spare.message', { facts: compact(facts).join(', ') })
}
