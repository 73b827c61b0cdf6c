import { difference, groupBy, isSubset, orderBy, union } from 'es-toolkit'
import type { Schedule } from '../records'
import { doseAmountOn, type DoseIndex, isSlotOpen, slotsFrom, slotsOn, sortedTimes } from '../schedules'
import {
  addDays,
  type ClockTime,
  clockTimeAt,
  type Day,
  dayAt,
  instantOf,
  MINUTE_MS,
  type Moment,
  weekdayOf,
} from '../time'
import { comingRounds } from './rounds'
import { type DoseReminder, firstReminderOf, type PlannedNotice, type PlannedTrigger } from './triggers'

const EVERY_DAY = undefined
type RepeatDay = number | typeof EVERY_DAY

/** The repeats that each time of this schedule would take. None, for a pattern that no repeat can follow. */
function repeatDaysOf({ pattern, everyN = 1, weekdays = [], startDate }: Schedule): RepeatDay[] {
  const chosen = [...new Set(weekdays)]
  if (pattern === 'weekdays') return chosen.length === 7 ? [EVERY_DAY] : chosen
  if (pattern === 'every_n' && everyN === 7) return [weekdayOf(startDate)]
  return pattern === 'daily' || (pattern === 'every_n' && everyN === 1) ? [EVERY_DAY] : []
}

/** The day of a repeat's next delivery (`step` 1), or of its latest one (`step` -1). */
export function repeatDeliveryDay(time: ClockTime, weekday: RepeatDay, { now, zone }: Moment, step: 1 | -1): Day {
  for (let day = dayAt(now, zone); ; day = addDays(day, step)) {
    const isAhead = instantOf(day, time, zone) > now
    if (isAhead === step > 0 && (weekday === EVERY_DAY || weekday === weekdayOf(day))) return day
  }
}

/** iOS reads only the weekday and wall clock off this instant, so it must not be a time that a clock change skips. */
function sampleDelivery(time: ClockTime, weekday: RepeatDay, { now, zone }: Moment): { day: Day; at: number } {
  const day = repeatDeliveryDay(time, weekday, { now: now + MINUTE_MS, zone }, 1)
  const at = instantOf(day, time, zone)
  return clockTimeAt(at, zone) === time ? { day, at } : sampleDelivery(time, weekday, { now: at, zone })
}

/** A repeat cannot wait for a start date or pass over an answered round, so its next delivery must be a wanted one. */
function repeatableTimes(schedule: Schedule, all: readonly Schedule[], index: DoseIndex, moment: Moment) {
  const weekdays = repeatDaysOf(schedule)
  const isWanted = (time: ClockTime, weekday: RepeatDay) => {
    const day = repeatDeliveryDay(time, weekday, moment, 1)
    const slotsOf = (one: Schedule) => slotsOn(one, day, moment.zone).filter(slot => slot.time === time)
    const isOpenIn = (one: Schedule) => slotsOf(one).some(slot => isSlotOpen(one, slot, index))
    return isOpenIn(schedule) || (slotsOf(schedule).length > 0 && all.some(isOpenIn))
  }
  return weekdays.length === 0
    ? []
    : sortedTimes(schedule.times).filter(time => weekdays.every(day => isWanted(time, day)))
}

const repeatId = (time: ClockTime, weekday: RepeatDay) => `repeat/${weekday ?? 'daily'}/${time}`
const courseEndId = (day: Day) => `course-end/${day}`

function repeatsFor(schedules: readonly Schedule[], moment: Moment): DoseReminder[] {
  const today = dayAt(moment.now, moment.zone)
  const repeats = new Map<string, DoseReminder>()
  for (const schedule of schedules) {
    const willChange = schedule.steps?.some(step => step.from > today)
    for (const time of schedule.times) {
      const dose = { scheduleId: schedule.id, amount: willChange ? undefined : doseAmountOn(schedule, today, time) }
      for (const weekday of repeatDaysOf(schedule)) {
        const id = repeatId(time, weekday)
        const known = repeats.get(id)
        if (known) known.doses.push(dose)
        else
          repeats.set(id, {
            id,
            kind: 'repeat',
            weekday,
            time,
            doses: [dose],
            ...sampleDelivery(time, weekday, moment),
          })
      }
    }
  }
  return [...repeats.values()]
}

/** A repeat has no end of its own, so the last dose of a course is followed by word that it was the last. */
function courseEndsFor(schedules: readonly Schedule[], zone: string): PlannedNotice[] {
  const ends = schedules.flatMap(({ id, endDate, endTime, times }) =>
    endDate ? { id, endDate, at: instantOf(endDate, endTime ?? sortedTimes(times).at(-1)!, zone) + MINUTE_MS } : [],
  )
  return Object.entries(groupBy(ends, ({ endDate }) => endDate)).map(([day, ending]) => ({
    id: courseEndId(day),
    kind: 'courseEnd',
    at: Math.max(...ending.map(({ at }) => at)),
    scheduleIds: ending.map(({ id }) => id),
  }))
}

const triggerIdsOf = (schedule: Schedule) => [
  ...schedule.times.flatMap(time => repeatDaysOf(schedule).map(weekday => repeatId(time, weekday))),
  ...(schedule.endDate ? [courseEndId(schedule.endDate)] : []),
]

function endingWithKeptTimes(schedule: Schedule): Schedule {
  const lastDay = schedule.keptTimes?.at(-1)?.day ?? schedule.startDate
  return schedule.endDate && schedule.endDate <= lastDay
    ? schedule
    : { ...schedule, endDate: lastDay, endTime: undefined }
}

export interface FirstReminders {
  triggers: PlannedTrigger[]
  stopsAt: number
}

export function oneShotsOnly(
  schedules: readonly Schedule[],
  index: DoseIndex,
  moment: Moment,
  slots: number,
): FirstReminders {
  const { rounds, stopsAt } = comingRounds(schedules, index, moment, slots)
  return { triggers: rounds.map(firstReminderOf), stopsAt }
}

/**
 * A one-shot knows its date, so it is the better reminder. Schedules that outlast the one-shots are handed to repeats
 * one by one, the longest and cheapest first, and the mix that reaches furthest is kept.
 */
export function oneShotsAndRepeats(
  schedules: readonly Schedule[],
  index: DoseIndex,
  moment: Moment,
  slots: number,
): FirstReminders {
  let best = oneShotsOnly(schedules, index, moment, slots)
  let fixedIds: string[] = []
  const outlastsBest = (part: Schedule) =>
    best.stopsAt < Infinity && !slotsFrom(part, best.stopsAt, moment.zone).next().done

  const candidates = orderBy(
    schedules.flatMap(schedule => {
      const part = { ...schedule, times: repeatableTimes(schedule, schedules, index, moment) }
      return part.times.length > 0 && outlastsBest(part) ? { part, ids: triggerIdsOf(part) } : []
    }),
    [({ part }) => part.endDate ?? '9999', ({ ids }) => ids.length],
    ['desc', 'asc'],
  )
  for (const candidate of candidates) {
    const grown = union(fixedIds, candidate.ids)
    if (grown.length === fixedIds.length || grown.length > slots || !outlastsBest(candidate.part)) continue

    // Any schedule that needs no further trigger comes along.
    fixedIds = grown
    const repeated = candidates.flatMap(({ part, ids }) => (isSubset(grown, ids) ? part : []))
    const repeatedTimes = new Map(repeated.map(({ id, times }) => [id, times]))
    const rest = schedules
      .map(schedule => ({ ...schedule, times: difference(schedule.times, repeatedTimes.get(schedule.id) ?? []) }))
      .filter(({ times, keptTimes }) => times.length > 0 || keptTimes)
      // With every time repeated, only the kept ones are left, and the search for more must end.
      .map(schedule => (schedule.times.length > 0 ? schedule : endingWithKeptTimes(schedule)))
    const { triggers, stopsAt } = oneShotsOnly(rest, index, moment, slots - grown.length)
    if (stopsAt > best.stopsAt)
      best = {
        triggers: [...repeatsFor(repeated, moment), ...courseEndsFor(repeated, moment.zone), ...triggers],
        stopsAt,
      }
  }
  return best
}
