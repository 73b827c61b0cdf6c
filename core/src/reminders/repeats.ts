import { groupBy, isSubset, orderBy, range, union } from 'es-toolkit'
import type { Schedule } from '../records'
import { lastIntakeOf } from '../safety'
import {
  courseEndOf,
  doseAmountAt,
  type DoseIndex,
  isSlotOpen,
  lastDayOf,
  slotsFrom,
  slotsOn,
  sortedTimes,
} from '../schedules'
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
import { comingRounds, type TimesLeftOut } from './rounds'
import { type DoseReminder, firstReminderOf, type PlannedNotice, type PlannedTrigger } from './triggers'

const EVERY_DAY = undefined
type RepeatDay = number | typeof EVERY_DAY

/** The repeats that each time of this schedule would take. None, for a pattern that no repeat can follow. */
function repeatDaysOf({ pattern, everyN = 1, weekdays = [], startDate, doseByWeekday }: Schedule): RepeatDay[] {
  // A repeat has one text, so each weekday's amount needs its own.
  const everyDay = doseByWeekday ? range(1, 8) : [EVERY_DAY]
  const chosen = [...new Set(weekdays)]
  if (pattern === 'weekdays') return chosen.length === 7 ? everyDay : chosen
  if (pattern === 'every_n' && everyN === 7) return [weekdayOf(startDate)]
  return pattern === 'daily' || (pattern === 'every_n' && everyN === 1) ? everyDay : []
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

/** A repeat cannot wait for a start date, pass over an answered round or warn of a short gap. */
function repeatableTimes(schedule: Schedule, index: DoseIndex, moment: Moment) {
  const weekdays = repeatDaysOf(schedule)
  const closeUntil = lastIntakeOf(schedule, [...index.values()])?.closeUntil ?? -Infinity
  const isWanted = (time: ClockTime, weekday: RepeatDay) => {
    const day = repeatDeliveryDay(time, weekday, moment, 1)
    return slotsOn(schedule, day, moment.zone).some(
      slot => slot.time === time && slot.at > closeUntil && isSlotOpen(schedule, slot, index),
    )
  }
  return weekdays.length === 0
    ? []
    : sortedTimes(schedule.times).filter(time => weekdays.every(day => isWanted(time, day)))
}

const repeatId = (time: ClockTime, weekday: RepeatDay) => `repeat/${weekday ?? 'daily'}/${time}`
const courseEndId = (day: Day) => `course-end/${day}`

/** The times of a schedule that repeats can serve. */
interface Repeatable {
  schedule: Schedule
  times: ClockTime[]
}

function repeatsFor(repeated: readonly Repeatable[], moment: Moment): DoseReminder[] {
  const repeats = new Map<string, DoseReminder>()
  for (const { schedule, times } of repeated) {
    const phase = slotsFrom(schedule, moment.now, moment.zone).next().value?.phase ?? 0
    const willChange = phase + 1 < (schedule.phases?.length ?? 0)
    for (const time of times) {
      for (const weekday of repeatDaysOf(schedule)) {
        const delivery = sampleDelivery(time, weekday, moment)
        const amount = willChange ? undefined : doseAmountAt(schedule, { day: delivery.day, time }, phase)
        const dose = { scheduleId: schedule.id, amount, unit: schedule.unit }
        const id = repeatId(time, weekday)
        const known = repeats.get(id)
        if (known) known.doses.push(dose)
        else repeats.set(id, { id, kind: 'repeat', weekday, time, doses: [dose], ...delivery })
      }
    }
  }
  return [...repeats.values()]
}

/** A repeat has no end of its own, so the last dose of a course is followed by a notice that the course is over. */
function courseEndsFor(repeated: readonly Repeatable[], zone: string): PlannedNotice[] {
  const ends = repeated.flatMap(({ schedule }) => {
    const end = courseEndOf(schedule)
    return end ? { id: schedule.id, lastDay: end.day, at: instantOf(end.day, end.time, zone) + MINUTE_MS } : []
  })
  return Object.entries(groupBy(ends, ({ lastDay }) => lastDay)).map(([day, ending]) => ({
    id: courseEndId(day),
    kind: 'courseEnd',
    at: Math.max(...ending.map(({ at }) => at)),
    scheduleIds: ending.map(({ id }) => id),
  }))
}

function triggerIdsOf({ schedule, times }: Repeatable) {
  const lastDay = lastDayOf(schedule)
  return [
    ...times.flatMap(time => repeatDaysOf(schedule).map(weekday => repeatId(time, weekday))),
    ...(lastDay ? [courseEndId(lastDay)] : []),
  ]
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
  leftOut?: TimesLeftOut,
): FirstReminders {
  const { rounds, stopsAt } = comingRounds(schedules, index, moment, slots, leftOut)
  return { triggers: rounds.map(firstReminderOf), stopsAt }
}

/**
 * A one-shot trigger knows its date, so it is preferred. Schedules that outlast the one-shots are switched to repeats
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
  const outlastsBest = (schedule: Schedule) =>
    best.stopsAt < Infinity && !slotsFrom(schedule, best.stopsAt, moment.zone).next().done

  const candidates = orderBy(
    schedules.flatMap(schedule => {
      const times = repeatableTimes(schedule, index, moment)
      return times.length > 0 && outlastsBest(schedule)
        ? { schedule, times, ids: triggerIdsOf({ schedule, times }) }
        : []
    }),
    [({ schedule }) => lastDayOf(schedule) ?? '9999', ({ ids }) => ids.length],
    ['desc', 'asc'],
  )
  for (const candidate of candidates) {
    const grown = union(fixedIds, candidate.ids)
    if (grown.length === fixedIds.length || grown.length > slots || !outlastsBest(candidate.schedule)) continue

    // Schedules whose repeats are all among these now repeat too, at no extra cost.
    fixedIds = grown
    const repeated = candidates.filter(({ ids }) => isSubset(grown, ids))
    const repeatedTimes = new Map(repeated.map(({ schedule, times }) => [schedule.id, times]))
    const { triggers, stopsAt } = oneShotsOnly(schedules, index, moment, slots - grown.length, repeatedTimes)
    if (stopsAt > best.stopsAt)
      best = {
        triggers: [...repeatsFor(repeated, moment), ...courseEndsFor(repeated, moment.zone), ...triggers],
        stopsAt,
      }
  }
  return best
}
