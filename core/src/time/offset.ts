import { memoize } from 'es-toolkit'
import { DAY_MS, MINUTE_MS } from './calendar'

// No zone changes its clocks twice within a week, and every change falls on a quarter of an hour.
const WEEK_MS = 7 * DAY_MS
const QUARTER_HOUR_MS = 15 * MINUTE_MS

type OffsetReader = (time: number) => number

/** Reads the zone's wall clock as plain numbers: on Hermes the `longOffset` name and `formatToParts` vary by phone. */
function wallClockReader(timeZone: string): OffsetReader {
  const clock = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    hour12: false,
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  })
  return time => {
    const date = new Date(time)
    const [day = NaN, hour = NaN, minute = NaN] = (clock.format(date).match(/\d+/g) ?? []).map(Number)
    const ahead = (((hour % 24) - date.getUTCHours()) * 60 + minute - date.getUTCMinutes()) * MINUTE_MS
    if (day === date.getUTCDate()) return ahead
    return ahead < 0 ? ahead + DAY_MS : ahead - DAY_MS
  }
}

function offsetReader(zone: string): OffsetReader {
  try {
    return wallClockReader(zone)
  } catch {
    // Hermes on iOS refuses a few names that the phone itself reports, such as Asia/Kolkata.
    return time => -new Date(time).getTimezoneOffset() * MINUTE_MS
  }
}

const cachedReader = memoize((zone: string) => memoize(offsetReader(zone)))

/** How far the zone's clocks are ahead of UTC, in milliseconds. Intl is slow on a phone, so offsets are cached by week. */
export function offsetAt(time: number, zone: string): number {
  const read = cachedReader(zone)
  const weekStart = Math.floor(time / WEEK_MS) * WEEK_MS
  const offset = read(weekStart)
  return offset === read(weekStart + WEEK_MS) ? offset : read(Math.floor(time / QUARTER_HOUR_MS) * QUARTER_HOUR_MS)
}
