import { type ClockTime, type Day, DAY_MS } from './calendar'
import { offsetAt } from './offset'

/** The moment and IANA zone that a rule is judged at. `now` is in milliseconds since the epoch. */
export interface Moment {
  now: number
  zone: string
}

const wallClock = (time: number, zone: string) => new Date(time + offsetAt(time, zone)).toISOString()

export const dayAt = (time: number, zone: string): Day => wallClock(time, zone).slice(0, 10)
export const clockTimeAt = (time: number, zone: string): ClockTime => wallClock(time, zone).slice(11, 16)

/** A time that a clock change repeats is its first occurrence; one that it skips moves forward with the clock. */
export function instantOf(day: Day, time: ClockTime, zone: string): number {
  const asUtc = Date.parse(`${day}T${time}:00Z`)
  const earlierOffset = offsetAt(asUtc - DAY_MS, zone)
  const laterOffset = offsetAt(asUtc + DAY_MS, zone)
  if (earlierOffset === laterOffset) return asUtc - earlierOffset
  const holds = (offset: number) => offsetAt(asUtc - offset, zone) === offset
  return asUtc - (!holds(earlierOffset) && holds(laterOffset) ? laterOffset : earlierOffset)
}

export const toInstant = (time: number): string => new Date(time).toISOString()
