import { isEqual, maxBy, range } from 'es-toolkit'
import { MAX_TIMES_A_DAY } from '../records'
import { type ClockTime, minutesOfDay } from '../time'

const atHour = (hour: number): ClockTime => `${String(hour).padStart(2, '0')}:00`

const USUAL_TIMES = [
  [8],
  [8, 20],
  [8, 14, 20],
  range(8, 21, 4),
  range(8, 21, 3),
  range(7, 23, 3),
  range(8, 21, 2),
  range(8, 23, 2),
].map(hours => hours.map(atHour))
const WAKING_HOURS = range(7, 23).map(atHour)

/** The times to offer for one dose a day more or fewer. Times that the person has chosen stay as they are. */
export function timesForCount(times: readonly ClockTime[], count: number): ClockTime[] {
  const usual = USUAL_TIMES[count - 1]
  if (usual && isEqual(times, USUAL_TIMES[times.length - 1] ?? [])) return usual
  if (count <= times.length) return times.slice(0, count)
  const freest = maxBy(WAKING_HOURS, hour =>
    Math.min(...times.map(time => Math.abs(minutesOfDay(time) - minutesOfDay(hour)))),
  )
  return times.concat(freest ?? []).sort()
}

/** Round the clock from `first`, as far as the most times that a day can have. */
export const timesEvery = (hours: number, first: ClockTime): ClockTime[] =>
  range(0, 24, hours)
    .slice(0, MAX_TIMES_A_DAY)
    .map(later => atHour((Number(first.slice(0, 2)) + later) % 24).slice(0, 3) + first.slice(3))
    .sort()
