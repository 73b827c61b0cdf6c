import { toParts } from '../amounts'
import { effectiveExpiry } from '../cabinet'
import type { CabinetItem } from '../records'
import {
  doseAmountOn,
  type DoseSources,
  doseTimesOn,
  type ScheduleDraft,
  schedulePhaseOn,
  timelineBetween,
} from '../schedules'
import { inUnitOf } from '../stock'
import { addDays, type Day, dayAt, laterDay, type Moment } from '../time'

export const FORECAST_DAYS = 730
export const RUNNING_OUT_DAYS = 7
const RESTOCK_DAYS = 30
const LONGEST_COURSE_BOUGHT_WHOLE_DAYS = 90
const MOST_PACKS = 99

/** Takes what is drawn from an item, in parts, and answers whether to go on with that item. */
type DrawListener = (itemId: string, day: Day, parts: number) => boolean

/** Plays every dose still to come, up to `lastDay`. Only the nearest days can have answers, or need a zone. */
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
    doseTimesOn(schedule, day).every(time =>
      drawAmount(schedule.itemId, day, doseAmountOn(schedule, day, time), schedule.unit),
    )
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

export interface Restock {
  packs: number
  /** The last day that they are counted to cover. */
  through: Day
}

/** The packs to buy on top of `available`: for the rest of a short course, or else for a month. */
export function restockFor(item: CabinetItem, sources: DoseSources, available: number, moment: Moment): Restock {
  const today = dayAt(moment.now, moment.zone)
  const schedules = sources.schedules.filter(one => one.itemId === item.id && schedulePhaseOn(one, today) === 'running')
  const through = schedules
    .map(({ endDate }) =>
      endDate && endDate <= addDays(today, LONGEST_COURSE_BOUGHT_WHOLE_DAYS) ? endDate : addDays(today, RESTOCK_DAYS),
    )
    .reduce(laterDay, today)
  let lacking = -toParts(available)
  playDoses({ schedules, items: [item], doses: sources.doses }, moment, through, (itemId, _day, parts) => {
    if (itemId === item.id) lacking += parts
    return true
  })
  if (lacking <= 0) return { packs: 0, through }
  return { packs: item.packQty ? Math.min(MOST_PACKS, Math.ceil(lacking / toParts(item.packQty))) : 1, through }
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
