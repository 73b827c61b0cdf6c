import { groupBy, isSubset } from 'es-toolkit'
import type { Schedule } from '../records'
import {
  type DoseIndex,
  type DoseSlot,
  type DoseSources,
  isAnswered,
  openSlotsFrom,
  timelineBetween,
} from '../schedules'
import { addDays, type ClockTime, DAY_MS, dayAt, instantOf, type Moment } from '../time'
import type { DoseRound } from './triggers'

/** Keeps a yearly dose from being followed for four centuries. */
const FURTHEST_AHEAD_MS = 800 * DAY_MS
/** Bounds the work for someone with dozens of medicines in each round, who gets fewer rounds armed at once. */
const MOST_DOSES = 6000
/** A dose stays at a former time for no longer than this. */
const FURTHEST_KEPT_TIME_MS = 2 * DAY_MS
/** As far back as a dose can still be answered. */
const DAYS_BACK = 2

export const isReminding = (schedule: Schedule): boolean => schedule.remind && schedule.state === 'active'

export interface ComingRounds {
  rounds: DoseRound[]
  /** When the first round that was left out is due. Infinity when none was. */
  stopsAt: number
}

/** By schedule id, the times that are reminded of in another way. */
export type TimesLeftOut = ReadonlyMap<string, readonly ClockTime[]>

function* slotsExcept(
  times: readonly ClockTime[],
  schedule: Schedule,
  index: DoseIndex,
  { now, zone }: Moment,
): Generator<DoseSlot, undefined> {
  const leavesNone = isSubset(times, schedule.times)
  for (const slot of openSlotsFrom(schedule, index, now + 1, zone)) {
    if (!times.includes(slot.time)) yield slot
    else if (leavesNone && slot.at > now + FURTHEST_KEPT_TIME_MS) return
  }
}

/** The soonest `limit` rounds after now that still hold an unanswered dose. */
export function comingRounds(
  schedules: readonly Schedule[],
  index: DoseIndex,
  { now, zone }: Moment,
  limit: number,
  leftOut?: TimesLeftOut,
): ComingRounds {
  const queues = schedules.map(schedule => {
    const slots = slotsExcept(leftOut?.get(schedule.id) ?? [], schedule, index, { now, zone })
    return { slots, next: slots.next().value }
  })
  const rounds: DoseRound[] = []
  for (let doseCount = 0; ;) {
    let soonest
    for (const { next } of queues) {
      // When the clocks go forward, 02:30 and 03:30 are one instant.
      if (next && (!soonest || next.at < soonest.at || (next.at === soonest.at && next.time < soonest.time))) {
        soonest = next
      }
    }
    if (!soonest) return { rounds, stopsAt: Infinity }
    const { at, day, time } = soonest
    if (rounds.length >= limit || doseCount >= MOST_DOSES || at > now + FURTHEST_AHEAD_MS)
      return { rounds, stopsAt: at }

    const doses = []
    for (const queue of queues) {
      if (queue.next?.at !== at || queue.next.time !== time) continue
      doses.push(queue.next)
      queue.next = queue.slots.next().value
    }
    rounds.push({ at, day, time, doses })
    doseCount += doses.length
  }
}

/** The unanswered doses of today and the days just past. Those of an edited schedule are records, and no longer slots. */
export function recentRounds(sources: DoseSources, moment: Moment): DoseRound[] {
  const today = dayAt(moment.now, moment.zone)
  const reminding = new Set(sources.schedules.filter(isReminding).map(({ id }) => id))
  const open = timelineBetween(sources, addDays(today, -DAYS_BACK), today, moment).flatMap(({ day, time, dose }) => {
    const { scheduleId } = dose
    return scheduleId && reminding.has(scheduleId) && !isAnswered(dose) ? { ...dose, day, time, scheduleId } : []
  })
  return Object.values(groupBy(open, ({ day, time }) => day + time)).map(doses => {
    const { day, time } = doses[0]!
    return { at: instantOf(day, time, moment.zone), day, time, doses }
  })
}
