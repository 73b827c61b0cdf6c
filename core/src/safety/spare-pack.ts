import { sortBy, sumBy } from 'es-toolkit'
import { isSameUnit } from '../amounts'
import { effectiveExpiry, expiryStateOf, isSameMedicine } from '../cabinet'
import type { CabinetItem } from '../records'
import { type DoseSources, schedulePhaseOn } from '../schedules'
import type { Day, Moment } from '../time'
import { forecastRunOutDays, type Restock, restockFor, RUNNING_OUT_DAYS } from './forecast'

/** The cabinet as it stands today. */
export interface Shelf {
  items: readonly CabinetItem[]
  stock: ReadonlyMap<string, number>
  today: Day
  /** Recalled or suspended. */
  isWithdrawn: (item: CabinetItem) => boolean
}

export type PackTrouble = 'withdrawn' | 'expired' | 'empty'

export function packTroubleOf(item: CabinetItem, { stock, today, isWithdrawn }: Shelf): PackTrouble | undefined {
  if (isWithdrawn(item)) return 'withdrawn'
  if (expiryStateOf(item, today) === 'expired') return 'expired'
  return stock.get(item.id) ? undefined : 'empty'
}

/** Sound packs of the same medicine in the same unit: those in the same cabinet first, then the soonest to expire. */
export function sparePacksOf(item: CabinetItem, shelf: Shelf): CabinetItem[] {
  const spares = shelf.items.filter(
    other =>
      other.id !== item.id &&
      isSameMedicine(item, other) &&
      isSameUnit(item.unit, other.unit) &&
      !packTroubleOf(other, shelf),
  )
  return sortBy(spares, [spare => Number(spare.placeId !== item.placeId), spare => effectiveExpiry(spare) ?? '9999'])
}

export interface Shortage extends Restock {
  item: CabinetItem
  /** What it and the spare packs hold together. */
  available: number
  runsOutOn: Day
}

/** Items that run out within a week and that the idle spare packs at home do not make up for. Soonest first. */
export function findShortages(sources: DoseSources, shelf: Shelf, moment: Moment): Shortage[] {
  const runOutDays = forecastRunOutDays(sources, shelf.stock, moment, RUNNING_OUT_DAYS)
  const inUse = new Set(
    sources.schedules.filter(one => schedulePhaseOn(one, shelf.today) === 'running').map(one => one.itemId),
  )
  const shortages = shelf.items.flatMap(item => {
    const runsOutOn = runOutDays.get(item.id)
    if (!runsOutOn) return []
    const idleSpares = sparePacksOf(item, shelf).filter(spare => !inUse.has(spare.id))
    const available = sumBy([item, ...idleSpares], ({ id }) => shelf.stock.get(id) ?? 0)
    const withSpares =
      idleSpares.length > 0
        ? forecastRunOutDays(sources, new Map([[item.id, available]]), moment, RUNNING_OUT_DAYS).get(item.id)
        : runsOutOn
    return withSpares ? { item, available, runsOutOn: withSpares, ...restockFor(item, sources, available, moment) } : []
  })
  return sortBy(shortages, ['runsOutOn'])
}
