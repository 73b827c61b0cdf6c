import { difference, minBy, range, sumBy } from 'es-toolkit'
import { MAX_FORMER_TIMES, type Schedule } from '../records'
import { addDays, type ClockTime, minutesOfDay } from '../time'
import { currentTimeOf, type DosePlace, type ScheduleDraft, sortedTimes } from './pattern'

const DAY_MINUTES = 24 * 60
const LONGEST_MOVE_OVER_MIDNIGHT_MINUTES = 4 * 60

/** A daily 23:00 that becomes 00:30 is the same night's dose on the next date, and the reverse on the date before. */
function daysMoved({ pattern }: ScheduleDraft, from: ClockTime, to: ClockTime): number {
  const earlierBy = minutesOfDay(from) - minutesOfDay(to)
  const crossesMidnight = DAY_MINUTES - Math.abs(earlierBy) <= LONGEST_MOVE_OVER_MIDNIGHT_MINUTES
  return pattern === 'daily' && crossesMidnight ? Math.sign(earlierBy) : 0
}

const minutesMoved = (schedule: ScheduleDraft, from: ClockTime, to: ClockTime) =>
  Math.abs(minutesOfDay(to) - minutesOfDay(from) + daysMoved(schedule, from, to) * DAY_MINUTES)

export function placeMovedTo(schedule: ScheduleDraft, place: DosePlace, time: ClockTime): DosePlace {
  const days = daysMoved(schedule, place.time, time)
  return { day: days === 0 ? place.day : addDays(place.day, days), time }
}

/** Where the same dose stood before its time was moved, or stands since. */
export function otherPlacesOf(schedule: ScheduleDraft, place: DosePlace): DosePlace[] {
  if (!schedule.formerTimes) return []
  const current = currentTimeOf(schedule, place.time)
  return [current, ...(schedule.formerTimes[current] ?? [])]
    .filter(time => time !== place.time)
    .map(time => placeMovedTo(schedule, place, time))
}

/** For each of `targets`, the nearest of `times` that no other has claimed; in order of time. */
function nearestTo(schedule: ScheduleDraft, targets: ClockTime[], times: ClockTime[]): ClockTime[] {
  const chosen: ClockTime[] = []
  for (const target of targets) {
    const nearest = minBy(difference(times, chosen), time => minutesMoved(schedule, target, time))
    if (nearest) chosen.push(nearest)
  }
  return chosen.sort()
}

/** Each new time with the old one that it replaces. They keep their order round the clock, and move least. */
function pairTimes(schedule: ScheduleDraft, removed: ClockTime[], added: ClockTime[]): Map<ClockTime, ClockTime> {
  const [replaced, replacing] = [nearestTo(schedule, added, removed), nearestTo(schedule, removed, added)]
  const pairings = range(replaced.length).map(offset =>
    replacing.map((time, position) => [time, replaced[(position + offset) % replaced.length]!] as const),
  )
  return new Map(minBy(pairings, pairs => sumBy(pairs, pair => minutesMoved(schedule, ...pair))))
}

/**
 * Works out which of the new times replace old ones. `takenToday` lets a time that was removed in one edit be
 * replaced in the next.
 */
export function formerTimesAfterEdit(
  before: ScheduleDraft,
  times: ClockTime[],
  takenToday: ClockTime[],
): Schedule['formerTimes'] {
  const history = before.formerTimes ?? {}
  const unclaimed = difference(takenToday, Object.values(history).flat())
  const removed = difference(sortedTimes([...before.times, ...unclaimed]), times)
  const origins = pairTimes(before, removed, difference(sortedTimes(times), before.times))

  const entries = times.flatMap(time => {
    const origin = origins.get(time) ?? time
    const former = difference([origin, ...(history[origin] ?? [])], times).slice(0, MAX_FORMER_TIMES)
    return former.length > 0 ? [[time, former] as const] : []
  })
  return entries.length > 0 ? Object.fromEntries(entries) : undefined
}
