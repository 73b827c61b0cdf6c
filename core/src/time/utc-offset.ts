import { type ClockTime, type Day, MINUTE_MS } from './calendar'
import { offsetAt } from './offset'
import { toInstant } from './zone'

// What happened is shown on the clock of the place where it happened. Offsets are in minutes east of UTC.

interface WallClock {
  day: Day
  time: ClockTime
}

export const utcOffsetAt = (time: number, zone: string): number => Math.round(offsetAt(time, zone) / MINUTE_MS)

/** The offset at which a clock showed this at that instant. */
export const offsetOfClock = ({ day, time }: WallClock, at: number): number =>
  Date.parse(`${day}T${time}:00Z`) / MINUTE_MS - Math.floor(at / MINUTE_MS)

export function clockAtOffset(at: number, utcOffset: number): WallClock {
  const text = toInstant(at + utcOffset * MINUTE_MS)
  return { day: text.slice(0, 10), time: text.slice(11, 16) }
}
