import { memoize } from 'es-toolkit'
import { type ClockTime, HOUR_MS } from '../time'
import { type OpeningSpan, readOpeningHours } from './hours'
import { DAY_MINUTES } from './hours-words'
import type { Pharmacy } from './schema'

export const MOSCOW_ZONE = 'Europe/Moscow'

// Moscow changes no clocks, and asking Intl about each of thousands of pharmacies is slow on a phone.
const MOSCOW_OFFSET_MS = 3 * HOUR_MS
const WEEK_MINUTES = 7 * DAY_MINUTES

/** Times are Moscow's. `opensInDays` is 0 for today and 1 for tomorrow; `opensOn` is 1 for Monday and 7 for Sunday. */
export type OpenState =
  | { state: 'always' }
  | { state: 'open'; closesAt: ClockTime; minutesLeft: number }
  | { state: 'closed'; opensAt: ClockTime; opensInDays: number; opensOn: number }
  | { state: 'unknown' }

/** Last week, this one and the next in minutes from this Monday, with touching spans joined. */
const timelineOf = memoize((hours: string): OpeningSpan[] => {
  const week = readOpeningHours(hours) ?? []
  const timeline: OpeningSpan[] = []
  for (const [index, spans] of [...week, ...week, ...week].entries()) {
    const midnight = index * DAY_MINUTES - WEEK_MINUTES
    for (const { from, to } of spans) {
      const last = timeline[timeline.length - 1]
      if (last && last.to >= midnight + from) last.to = Math.max(last.to, midnight + to)
      else timeline.push({ from: midnight + from, to: midnight + to })
    }
  }
  return timeline
})

const twoDigits = (count: number) => String(count).padStart(2, '0')

/** The wall-clock time of either end of an `OpeningSpan`. */
export const clockTimeOfMinute = (minute: number): ClockTime =>
  `${twoDigits(Math.floor(minute / 60) % 24)}:${twoDigits(minute % 60)}`

/** Judged in Moscow time, wherever the phone is. */
export function openStateAt({ hours, is24h }: Pick<Pharmacy, 'hours' | 'is24h'>, now: number): OpenState {
  const inMoscow = new Date(now + MOSCOW_OFFSET_MS)
  const today = (inMoscow.getUTCDay() + 6) % 7
  const minute = today * DAY_MINUTES + inMoscow.getUTCHours() * 60 + inMoscow.getUTCMinutes()
  const span = timelineOf(hours).find(({ to }) => to > minute)

  if (!span) return { state: is24h ? 'always' : 'unknown' }
  if (span.to - span.from > WEEK_MINUTES) return { state: 'always' }
  if (span.from <= minute) return { state: 'open', closesAt: clockTimeOfMinute(span.to), minutesLeft: span.to - minute }
  const day = Math.floor(span.from / DAY_MINUTES)
  return { state: 'closed', opensAt: clockTimeOfMinute(span.from), opensInDays: day - today, opensOn: (day % 7) + 1 }
}
