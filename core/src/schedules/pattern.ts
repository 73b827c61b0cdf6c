import { findKey, sumBy, uniq } from 'es-toolkit'
import type { Schedule } from '../records'
import { addDays, type ClockTime, type Day, daysBetween, lastDayOfMonth, weekdayOf } from '../time'

/** A schedule before the store has stamped it. */
export type ScheduleDraft = Omit<Schedule, 'updatedAt'>

export const LAST_SUPPORTED_DAY = '2199-12-31'

/** Where a dose stands in the calendar. */
export interface DosePlace {
  day: Day
  time: ClockTime
}

export const isSamePlace = (one: DosePlace, other: DosePlace): boolean =>
  one.day === other.day && one.time === other.time

/** The first month, counted from the year 0, whose dose falls on `day` or later. */
function monthOfNextDose(day: Day, dayOfMonth: number) {
  const [year = 0, month = 0, date = 0] = day.split('-').map(Number)
  const doseDate = Math.min(dayOfMonth, Number(lastDayOfMonth(year, month).slice(8)))
  return 12 * year + month + Number(date > doseDate)
}

/** How many days with doses the pattern has from its start up to `day`, which is left out. */
export function doseDaysBefore(schedule: ScheduleDraft, day: Day): number {
  const { startDate, everyN = 1, weekdays = [], cycle, monthly = { day: 1, every: 1 } } = schedule
  if (day <= startDate) return 0
  const days = daysBetween(startDate, day)
  switch (schedule.pattern) {
    case 'daily':
      return days
    case 'every_n':
      return Math.ceil(days / everyN)
    case 'weekdays': {
      const first = weekdayOf(startDate)
      return sumBy(uniq(weekdays), weekday => Math.ceil((days - ((weekday - first + 7) % 7)) / 7))
    }
    case 'cycle': {
      if (!cycle) return days
      const period = cycle.daysOn + cycle.daysOff
      return Math.floor(days / period) * cycle.daysOn + Math.min(days % period, cycle.daysOn)
    }
    case 'monthly':
      return Math.ceil((monthOfNextDose(day, monthly.day) - monthOfNextDose(startDate, monthly.day)) / monthly.every)
  }
}

/** By the pattern alone, whatever the schedule's length or state. */
export const isDoseDay = (schedule: ScheduleDraft, day: Day): boolean =>
  day >= schedule.startDate &&
  (schedule.pattern === 'daily' || doseDaysBefore(schedule, addDays(day, 1)) > doseDaysBefore(schedule, day))

export const sortedTimes = (times: readonly ClockTime[]): ClockTime[] => [...new Set(times)].sort()

export function patternTimesOn(schedule: ScheduleDraft, day: Day): ClockTime[] {
  if (!isDoseDay(schedule, day)) return []
  const kept = (schedule.keptTimes ?? []).flatMap(place => (place.day === day ? place.time : []))
  return sortedTimes([...schedule.times, ...kept])
}

/** The time that a former one was moved to. Any other time is its own. */
export const currentTimeOf = ({ formerTimes = {} }: ScheduleDraft, time: ClockTime): ClockTime =>
  findKey(formerTimes, former => former.includes(time)) ?? time

/** `phase` is the position in `phases`. */
export const doseAmountAt = (schedule: ScheduleDraft, { day, time }: DosePlace, phase: number): number =>
  schedule.phases?.[phase]?.dose ??
  schedule.doseByWeekday?.[weekdayOf(day)] ??
  schedule.doseByTime?.[currentTimeOf(schedule, time)] ??
  schedule.dose
