import { chunk, groupBy, range } from 'es-toolkit'
import { addDays, type Day, DAY_MS, daysBetween, lastDayOfMonth, weekdayOf } from '../time'

/** Both days are included. */
export interface DayPeriod {
  first: Day
  last: Day
}

export type CalendarUnit = 'day' | 'week' | 'month'

export const daysEndingOn = (last: Day, count: number): DayPeriod => ({ first: addDays(last, 1 - count), last })
export const periodLength = ({ first, last }: DayPeriod): number => daysBetween(first, last) + 1

/** As long as the period, and ending the day before it. */
export const periodBefore = (period: DayPeriod): DayPeriod =>
  daysEndingOn(addDays(period.first, -1), periodLength(period))

export const monthAround = (day: Day): DayPeriod => ({
  first: `${day.slice(0, 7)}-01`,
  last: lastDayOfMonth(Number(day.slice(0, 4)), Number(day.slice(5, 7))),
})

const daysOf = (period: DayPeriod) => range(periodLength(period)).map(count => addDays(period.first, count))

const startOf: Record<CalendarUnit, (day: Day) => Day> = {
  day: day => day,
  week: day => addDays(day, 1 - weekdayOf(day)),
  month: day => monthAround(day).first,
}

/** Weeks start on Monday. The first and last parts are cut to the period. */
export const splitPeriod = (period: DayPeriod, unit: CalendarUnit): DayPeriod[] =>
  Object.values(groupBy(daysOf(period), startOf[unit])).map(days => ({
    first: days[0] ?? period.first,
    last: days[days.length - 1] ?? period.last,
  }))

/** The finest unit that keeps a chart of up to a year within 15 bars. */
export function chartUnitOf(period: DayPeriod): CalendarUnit {
  const days = periodLength(period)
  return days <= 14 ? 'day' : days <= 98 ? 'week' : 'month'
}

/** A month's rows, Monday to Sunday. The places of other months' days are empty. */
export function monthGrid(month: DayPeriod): (Day | undefined)[][] {
  const wholeWeeks = { first: startOf.week(month.first), last: addDays(startOf.week(month.last), 6) }
  const places = daysOf(wholeWeeks).map(day => (day >= month.first && day <= month.last ? day : undefined))
  return chunk(places, 7)
}

/** Bounds on the due time of every stored dose that belongs to the period, whichever zone it was recorded in. */
export const dueTimesAround = ({ first, last }: DayPeriod): [from: number, to: number] => [
  Date.parse(first) - DAY_MS,
  Date.parse(last) + 2 * DAY_MS,
]
