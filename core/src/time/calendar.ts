/** A day of the calendar, `YYYY-MM-DD`. These compare correctly as text. */
export type Day = string
/** A wall-clock time, `HH:mm`. */
export type ClockTime = string

export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

// A bare date parses as UTC midnight, where every day is 24 hours long.
const dayAtUtc = (time: number): Day => new Date(time).toISOString().slice(0, 10)

export const addDays = (day: Day, count: number): Day => dayAtUtc(Date.parse(day) + count * DAY_MS)

/** Positive when `to` is the later day. */
export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / DAY_MS

export const earlierDay = (one: Day, other: Day): Day => (one < other ? one : other)
export const laterDay = (one: Day, other: Day): Day => (one > other ? one : other)

/** Minutes since midnight. */
export const minutesOfDay = (time: ClockTime): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3))

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (day: Day): number => new Date(day).getUTCDay() || 7

/** `month` counts from 1. */
export const lastDayOfMonth = (year: number, month: number): Day => dayAtUtc(Date.UTC(year, month, 0))

/** Undefined for a day that the calendar lacks, such as 31 April. */
export function dayFromParts(year: number, month: number, dayOfMonth: number): Day | undefined {
  const date = new Date(Date.UTC(year, month - 1, dayOfMonth))
  const exists = date.getUTCFullYear() === year && date.getUTCMonth() === month - 1 && date.getUTCDate() === dayOfMonth
  return exists && year <= 9999 ? dayAtUtc(date.getTime()) : undefined
}
