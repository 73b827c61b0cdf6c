import { toParts } from '../amounts'
import { effectiveExpiry } from '../cabinet'
import type { CabinetItem } from '../records'
import {
  type DoseSources,
  lastDayOf,
  plannedDosesOn,
  type ScheduleDraft,
  schedulePhaseOn,
  timelineBetween,
} from '../schedules'
import { inUnitOf } from '../stock'
import { addDays, type Day, dayAt, laterDay, type Moment } from '../time'

const FORECAST_DAYS = 730
export const RUNNING_OUT_DAYS = 7
const RESTOCK_DAYS = 30
const LONGEST_COURSE_BOUGHT_WHOLE_DAYS = 90
const MOST_PACKS = 99

/** Told of each amount drawn from an item, in parts. Returns whether to go on with that item. */
type DrawListener = (itemId: string, day: Day, parts: number) => boolean

/** Simulates every dose still to come, up to `lastDay`. Only the nearest days can have answers, or need a zone. */
function playDoses(sources: DoseSources, moment: Moment, lastDay: Day, draw: DrawListener) {
  const today = dayAt(moment.now, moment.zone)
  const tomorrow = addDays(today, 1)
  const items = new Map(sources.items.map(item => [item.id, item]))
  function drawAmount(itemId: string, day: Day, amount: number, unit: string | undefined) {
    const item = items.get(itemId)
    return draw(itemId, day, toParts(item ? (inUnitOf(item, amount, unit) ?? 0) : amount))
  }
  for (const { day, dose } of timelineBetween(sources, addDays(today, -1), tomorrow, moment)) {
    if (dose.status === 'pending' && dose.itemId) drawAmount(dose.itemId, laterDay(day, today), dose.amount, dose.unit)
  }
  const goesOn = (day: Day) => (schedule: ScheduleDraft) =>
    schedulePhaseOn(schedule, day) === 'running' &&
    plannedDosesOn(schedule, day).every(({ amount }) => drawAmount(schedule.itemId, day, amount, schedule.unit))
  let running = sources.schedules
  for (let day = addDays(tomorrow, 1); day <= lastDay && running.length > 0; day = addDays(day, 1)) {
    running = running.filter(goesOn(day))
  }
}

/** For each item that will not last, the day of the first dose that it cannot cover in full. */
export function forecastRunOutDays(
  sources: DoseSources,
  stock: ReadonlyMap<string, number>,
  moment: Moment,
  days = FORECAST_DAYS,
): Map<string, Day> {
  const left = new Map<string, number>()
  const runOutDays = new Map<string, Day>()
  playDoses(sources, moment, addDays(dayAt(moment.now, moment.zone), days), (itemId, day, parts) => {
    const inStock = stock.get(itemId)
    if (inStock === undefined || runOutDays.has(itemId)) return false
    const rest = (left.get(itemId) ?? toParts(inStock)) - parts
    left.set(itemId, rest)
    if (rest < 0) runOutDays.set(itemId, day)
    return rest >= 0
  })
  return runOutDays
}

export interface Shortfall {
  /** The day of the first dose that the packs cannot cover in full. */
  runsOutOn: Day
  /** The last good day of a pack that would have covered it. */
  expiresOn?: Day
  /** How many more to buy. */
  packs: number
  /** The last day that those are counted to cover: the end of a short course, or else a month on. */
  through: Day
}

/** Simulates an item's schedules drawing on `packs`, in their order and each only until it expires. */
export function shortfallOf(
  item: CabinetItem,
  packs: readonly CabinetItem[],
  { stock, ...sources }: DoseSources & { stock: ReadonlyMap<string, number> },
  moment: Moment,
): Shortfall | undefined {
  const today = dayAt(moment.now, moment.zone)
  const schedules = sources.schedules.filter(one => one.itemId === item.id && schedulePhaseOn(one, today) === 'running')
  const through = schedules
    .map(lastDayOf)
    .map(last =>
      last && last <= addDays(today, LONGEST_COURSE_BOUGHT_WHOLE_DAYS) ? last : addDays(today, RESTOCK_DAYS),
    )
    .reduce(laterDay, today)

  const supplies = packs.map(pack => ({ left: toParts(stock.get(pack.id) ?? 0), lastDay: effectiveExpiry(pack) }))
  let lacking = 0
  let first: Pick<Shortfall, 'runsOutOn' | 'expiresOn'> | undefined
  playDoses({ schedules, items: [item], doses: sources.doses }, moment, through, (itemId, day, parts) => {
    let needed = itemId === item.id ? parts : 0
    for (const supply of supplies.filter(({ lastDay = day }) => lastDay >= day)) {
      const drawn = Math.min(needed, supply.left)
      supply.left -= drawn
      needed -= drawn
    }
    if (needed > 0) first ??= { runsOutOn: day, expiresOn: supplies.find(({ left }) => left > 0)?.lastDay }
    lacking += needed
    return true
  })
  const count = item.packQty ? Math.min(MOST_PACKS, Math.ceil(lacking / toParts(item.packQty))) : 1
  return first && { ...first, packs: count, through }
}

/** The pack's last good day, if it comes before the course ends or, with no end, before the pack is used up. */
export function expiryDuringCourse(
  item: CabinetItem,
  lastDoseDay: Day | undefined,
  runOutDay: Day | undefined,
  today: Day,
): Day | undefined {
  const expiry = effectiveExpiry(item)
  return expiry && expiry < (lastDoseDay ?? runOutDay ?? addDays(today, FORECAST_DAYS)) ? expiry : undefined
}
