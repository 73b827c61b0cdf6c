import { minBy, sortBy, sumBy } from 'es-toolkit'
import { fromParts, isSameUnit, toParts } from '../amounts'
import { effectiveExpiry, expiryStateOf, isSameMedicine } from '../cabinet'
import type { CabinetItem, Schedule } from '../records'
import { type DoseDraft, type DoseIndex, type DoseSources, nextSlotOf, schedulePhaseOn } from '../schedules'
import { inUnitOf } from '../stock'
import { addDays, type Day, laterDay, type Moment } from '../time'
import { forecastRunOutDays, RUNNING_OUT_DAYS, type Shortfall, shortfallOf } from './forecast'

/** The cabinet as it stands today. */
export interface CabinetState {
  items: readonly CabinetItem[]
  stock: ReadonlyMap<string, number>
  today: Day
  /** Recalled or suspended. */
  isWithdrawn: (item: CabinetItem) => boolean
}

export type PackTrouble = 'withdrawn' | 'expired' | 'empty'

export function packTroubleOf(item: CabinetItem, { stock, today, isWithdrawn }: CabinetState): PackTrouble | undefined {
  if (isWithdrawn(item)) return 'withdrawn'
  if (expiryStateOf(item, today) === 'expired') return 'expired'
  return stock.get(item.id) ? undefined : 'empty'
}

/** Sound packs of the same medicine in the same unit: those in the same cabinet first, then the soonest to expire. */
export function sparePacksOf(item: CabinetItem, cabinetState: CabinetState): CabinetItem[] {
  const spares = cabinetState.items.filter(
    other =>
      other.id !== item.id &&
      isSameMedicine(item, other) &&
      isSameUnit(item.unit, other.unit) &&
      !packTroubleOf(other, cabinetState),
  )
  return sortBy(spares, [spare => Number(spare.placeId !== item.placeId), spare => effectiveExpiry(spare) ?? '9999'])
}

const packsInUse = (schedules: readonly Schedule[], today: Day) =>
  new Set(schedules.filter(one => schedulePhaseOn(one, today) === 'running').map(one => one.itemId))

export interface PackChange {
  /** What will be wrong with the pack at its next dose. */
  reason: PackTrouble | 'expiring' | 'short'
  spare: CabinetItem
  /** Those that have a dose left. */
  schedules: Schedule[]
}

/** The sound pack to go on with, if this one cannot give the next dose. There is none after the last dose. */
export function packChangeFor(
  item: CabinetItem,
  schedules: readonly Schedule[],
  index: DoseIndex,
  cabinetState: CabinetState,
  moment: Moment,
): PackChange | undefined {
  const coming = schedules.flatMap(schedule => {
    const slot = schedule.itemId === item.id && nextSlotOf(schedule, index, moment)
    return slot ? { ...slot, schedule } : []
  })
  const next = minBy(coming, ({ at }) => at)
  if (!next) return undefined

  const byThen = { ...cabinetState, today: laterDay(cabinetState.today, next.day) }
  const isShort = toParts(cabinetState.stock.get(item.id) ?? 0) < toParts(inUnitOf(item, next.amount, next.unit) ?? 0)
  const reason = packTroubleOf(item, cabinetState) ?? (packTroubleOf(item, byThen) ? 'expiring' : isShort && 'short')
  const spare = reason && sparePacksOf(item, byThen)[0]
  return spare ? { reason, spare, schedules: coming.map(({ schedule }) => schedule) } : undefined
}

/**
 * The packs that a scheduled dose comes from. What its own pack lacks comes from a sound one in the same cabinet, and
 * less than a dose left in a former pack is used up first.
 */
export function packsForDose(dose: DoseDraft, schedules: readonly Schedule[], cabinetState: CabinetState) {
  const fromOne = { itemId: dose.itemId, secondItemId: undefined, secondAmount: undefined }
  const item = cabinetState.items.find(({ id }) => id === dose.itemId)
  if (!item || !dose.scheduleId || !isSameUnit(dose.unit ?? item.unit, item.unit)) return fromOne

  const lackOf = (pack: CabinetItem) => toParts(dose.amount) - toParts(cabinetState.stock.get(pack.id) ?? 0)
  const inUse = packsInUse(schedules, cabinetState.today)
  const spares = sparePacksOf(item, cabinetState).filter(
    spare => spare.placeId === item.placeId && !inUse.has(spare.id),
  )
  const leftover = spares.find(spare => lackOf(spare) > 0)
  const packs = leftover && lackOf(item) <= 0 ? [leftover, item] : [item, ...spares]
  const [first = item, second] = packs.filter(({ id }) => cabinetState.stock.get(id))
  return second && lackOf(first) > 0
    ? { itemId: first.id, secondItemId: second.id, secondAmount: fromParts(lackOf(first)) }
    : { ...fromOne, itemId: first.id }
}

export interface Shortage extends Shortfall {
  item: CabinetItem
  /** What it and the spare packs hold together. */
  available: number
}

/** Items that run out or expire within a week, where the idle spare packs do not make up for it. Soonest first. */
export function findShortages(sources: DoseSources, cabinetState: CabinetState, moment: Moment): Shortage[] {
  const { stock, today } = cabinetState
  const lastDay = addDays(today, RUNNING_OUT_DAYS)
  const runOutDays = forecastRunOutDays(sources, stock, moment, RUNNING_OUT_DAYS)
  const inUse = packsInUse(sources.schedules, today)
  const shortages = cabinetState.items.flatMap(item => {
    if (!inUse.has(item.id) || (!runOutDays.has(item.id) && expiryStateOf(item, lastDay) !== 'expired')) return []
    const packs = [item, ...sparePacksOf(item, cabinetState).filter(spare => !inUse.has(spare.id))]
    const shortfall = shortfallOf(item, packs, { ...sources, stock }, moment)
    const available = sumBy(packs, ({ id }) => stock.get(id) ?? 0)
    return shortfall && shortfall.runsOutOn <= lastDay ? { item, available, ...shortfall } : []
  })
  return sortBy(shortages, ['runsOutOn'])
}
