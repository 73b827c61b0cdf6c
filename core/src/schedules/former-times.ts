import { difference, minBy } from 'es-toolkit'
import { MAX_FORMER_TIMES, type Schedule } from '../records'
import { type ClockTime, minutesOfDay } from '../time'
import { type ScheduleDraft, sortedTimes } from './pattern'

/** For each of `targets`, the nearest of `times` that no other has claimed; in order of time. */
function nearestTo(targets: ClockTime[], times: ClockTime[]): ClockTime[] {
  const chosen: ClockTime[] = []
  for (const target of targets) {
    const nearest = minBy(difference(times, chosen), time => Math.abs(minutesOfDay(time) - minutesOfDay(target)))
    if (nearest) chosen.push(nearest)
  }
  return chosen.sort()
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
  const added = difference(sortedTimes(times), before.times)
  const [replaced, replacing] = [nearestTo(added, removed), nearestTo(removed, added)]

  const entries = times.flatMap(time => {
    const origin = replaced[replacing.indexOf(time)] ?? time
    const former = difference([origin, ...(history[origin] ?? [])], times).slice(0, MAX_FORMER_TIMES)
    return former.length > 0 ? [[time, former] as const] : []
  })
  return entries.length > 0 ? Object.fromEntries(entries) : undefined
}
