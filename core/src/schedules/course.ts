import { memoize } from 'es-toolkit'
import { addDays, type ClockTime, type Day, daysBetween } from '../time'
import { cachedBy } from './cached-by'
import { doseAmountAt, type DosePlace, LAST_SUPPORTED_DAY, type ScheduleDraft, sortedTimes } from './pattern'
import { type Progress, ProgressCounter, WHOLE_DAY } from './progress'
import {
  patternPlacesOn,
  placeOfWallTime,
  type ScheduleVersion,
  versionAt,
  type VersionedPlace,
  versionsOf,
  type WallTime,
  wallTimeOf,
} from './versions'

// What follows from a schedule's length and phases. None of it needs a zone or the stored doses.

/** The first day from `first` on for which `holds` is true. A binary search, so it must then stay true. */
function firstDayWhen(holds: (day: Day) => boolean, first: Day): Day | undefined {
  if (!holds(LAST_SUPPORTED_DAY)) return undefined
  let [low, high] = [0, daysBetween(first, LAST_SUPPORTED_DAY)]
  while (low < high) {
    const middle = Math.floor((low + high) / 2)
    if (holds(addDays(first, middle))) high = middle
    else low = middle + 1
  }
  return addDays(first, low)
}

function courseOfVersion({ startDate, length, phases = [] }: ScheduleVersion, counter: ProgressCounter) {
  const sharesIn = (days: number) =>
    days > daysBetween(startDate, LAST_SUPPORTED_DAY)
      ? Infinity
      : counter.before(addDays(startDate, days)).doseDays * WHOLE_DAY
  let daysSoFar = 0
  const phaseEnds = phases.map(({ days = Infinity }) => sharesIn((daysSoFar += days)))
  const allShares = Math.min(phaseEnds.at(-1) ?? Infinity, length?.kind === 'days' ? sharesIn(length.count) : Infinity)
  const allDoses = length?.kind === 'doses' ? length.count : Infinity
  return {
    counter,
    sharesIn,
    isOver: ({ shares, doses }: Progress) => shares >= allShares || doses >= allDoses,
    phaseAt: ({ shares }: Progress) => phaseEnds.filter(end => shares >= end).length,
  }
}

const coursesOf = cachedBy((schedule: ScheduleDraft) => {
  const counterFrom = memoize((start: WallTime) => new ProgressCounter(versionsOf(schedule), placeOfWallTime(start)))
  return cachedBy((version: ScheduleVersion) =>
    courseOfVersion(version, counterFrom(wallTimeOf({ day: version.startDate, time: version.startTime ?? '00:00' }))),
  )
})

const presentCourseOf = (schedule: ScheduleDraft) => coursesOf(schedule)(versionsOf(schedule).at(-1)!)

export interface PlannedDose extends VersionedPlace {
  amount: number
  /** Its position in the `phases` of its version, or 0. */
  phase: number
}

/** A day's doses, each as the schedule stood at its time. */
export function plannedDosesOn(schedule: ScheduleDraft, day: Day): PlannedDose[] {
  return patternPlacesOn(versionsOf(schedule), day).flatMap(place => {
    const { version } = place
    if (version.state !== 'active' || day > (version.endDate ?? day)) return []
    let phase = 0
    if (version.length || version.phases) {
      const course = coursesOf(schedule)(version)
      const progress = course.counter.at(place)
      if (course.isOver(progress)) return []
      phase = course.phaseAt(progress)
    }
    return { day, time: place.time, version, phase, amount: doseAmountAt(version, place, phase) }
  })
}

export const doseTimesOn = (schedule: ScheduleDraft, day: Day): ClockTime[] =>
  plannedDosesOn(schedule, day).map(({ time }) => time)

/** True of a course that ends after so many days or doses, which a pause therefore puts off. */
export const isCounted = ({ length, phases }: Pick<ScheduleDraft, 'length' | 'phases'>): boolean =>
  Boolean(length ?? phases?.at(-1)?.days)

/** Undefined unless the course is counted, and while it is stopped with doses left. */
export const lastCountedDoseOf = cachedBy((schedule: ScheduleDraft): DosePlace | undefined => {
  if (!isCounted(schedule)) return undefined
  const { counter, isOver } = presentCourseOf(schedule)
  const lastDay = firstDayWhen(day => isOver(counter.before(addDays(day, 1))), schedule.startDate)
  if (!lastDay || lastDay > (schedule.endDate ?? lastDay)) return undefined
  // The last dose may have been put off until after midnight.
  const places = [lastDay, addDays(lastDay, 1)].flatMap(day => patternPlacesOn(versionsOf(schedule), day))
  const { day = lastDay, time = '00:00' } = places.filter(place => !isOver(counter.at(place))).at(-1) ?? {}
  return { day, time }
})

/** No dose comes after this. Undefined where no end is known. */
export function courseEndOf(schedule: ScheduleDraft): DosePlace | undefined {
  const { endDate, times } = schedule
  return lastCountedDoseOf(schedule) ?? (endDate ? { day: endDate, time: sortedTimes(times).at(-1)! } : undefined)
}

export const lastDayOf = (schedule: ScheduleDraft): Day | undefined =>
  lastCountedDoseOf(schedule)?.day ?? schedule.endDate

/** The day of each phase's first dose. Undefined for those that a pause has put off. */
export const phaseStartsOf = cachedBy((schedule: ScheduleDraft): (Day | undefined)[] =>
  (schedule.phases ?? []).map((_, phase) => {
    const { counter, phaseAt } = presentCourseOf(schedule)
    const hasBegunBy = (day: Day) => {
      const progress = counter.before(addDays(day, 1))
      return progress.shares > 0 && phaseAt({ ...progress, shares: progress.shares - 1 }) >= phase
    }
    return firstDayWhen(hasBegunBy, schedule.startDate)
  }),
)

/** The whole days and the doses of the course that lie before a day and time. */
export function elapsedBefore(schedule: ScheduleDraft, place: DosePlace): { days: number; doses: number } {
  const { startDate } = schedule
  const { counter, sharesIn } = presentCourseOf(schedule)
  const { shares, doses } = counter.at({ ...place, version: versionAt(schedule, place) })
  const isUnfinished = (day: Day) => day >= place.day || sharesIn(daysBetween(startDate, day) + 1) > shares
  return { days: daysBetween(startDate, firstDayWhen(isUnfinished, startDate) ?? startDate), doses }
}

export type SchedulePhase = 'running' | 'paused' | 'finished'

/** A course that has run its length is finished by the calendar, with no change to its record. */
export function schedulePhaseOn(schedule: ScheduleDraft, today: Day): SchedulePhase {
  if (schedule.state === 'ended' || (lastDayOf(schedule) ?? today) < today) return 'finished'
  return schedule.state === 'paused' ? 'paused' : 'running'
}
