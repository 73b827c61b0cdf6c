import { fromParts, toParts } from '../amounts'
import { addDays, type Day, type Moment } from '../time'
import { stoppedAtOf } from './breaks'
import type { ScheduleDraft } from './pattern'
import { type DoseIndex, type DoseSlot, effectiveFromIn, openSlotsFrom } from './slots'

export const MAX_COURSE_DAYS = 730
export const MAX_COURSE_DOSES = 6000

export type CourseLength =
  { kind: 'ongoing' } | { kind: 'until'; endDate: Day } | { kind: 'days' | 'doses'; count: number }

/** A paused course that is counted in days or doses keeps those that it had left when it was paused. */
function slotsLeft(schedule: ScheduleDraft, index: DoseIndex, { now, zone }: Moment, isCounted = !!schedule.endTime) {
  if (schedule.state !== 'paused') return openSlotsFrom(schedule, index, now, zone)
  // An edit on a phone that had not heard of the pause moves `effectiveFrom` past it.
  const effectiveFrom = stoppedAtOf(schedule) ?? schedule.effectiveFrom
  const unpaused: ScheduleDraft = { ...schedule, state: 'active', effectiveFrom }
  return openSlotsFrom(unpaused, index, effectiveFrom && isCounted ? effectiveFromIn(unpaused, zone) : now, zone)
}

/**
 * Sets the schedule's end. Days are counted from the first dose and not from midnight, so a course of 7 days at
 * three a day has 21 doses whenever it starts.
 */
export function withCourseLength(
  schedule: ScheduleDraft,
  length: CourseLength,
  index: DoseIndex,
  moment: Moment,
): ScheduleDraft {
  const endless = { ...schedule, endDate: undefined, endTime: undefined }
  if (length.kind === 'ongoing') return endless
  if (length.kind === 'until') return { ...endless, endDate: length.endDate }

  let last: DoseSlot | undefined
  let limit: string | undefined
  let count = 0
  for (const slot of slotsLeft(endless, index, moment, true)) {
    limit ??= addDays(slot.day, length.count) + slot.time
    if (length.kind === 'days' ? slot.day + slot.time >= limit : count === length.count) break
    last = slot
    count += 1
  }
  return last ? { ...endless, endDate: last.day, endTime: last.time } : { ...schedule, state: 'ended' }
}

export interface CourseSummary {
  /** Absent when no dose is left. */
  next?: DoseSlot
  /** What is left of a course. Absent for a schedule with no end, or one too far off to count. */
  rest?: { last: DoseSlot; doses: number; amount: number }
}

export const nextSlotOf = (schedule: ScheduleDraft, index: DoseIndex, moment: Moment): DoseSlot | undefined =>
  slotsLeft(schedule, index, moment).next().value

export function summariseCourse(schedule: ScheduleDraft, index: DoseIndex, moment: Moment): CourseSummary {
  const next = nextSlotOf(schedule, index, moment)
  if (!next || !schedule.endDate) return { next }
  let [last, doses, parts] = [next, 0, 0]
  for (last of slotsLeft(schedule, index, moment)) {
    doses += 1
    parts += toParts(last.amount)
    if (doses > MAX_COURSE_DOSES) return { next }
  }
  return { next, rest: { last, doses, amount: fromParts(parts) } }
}

/** The length that leaves the course as it is: a counted one keeps its number of doses, a dated one its date. */
export function lengthLeftOf(schedule: ScheduleDraft, index: DoseIndex, moment: Moment): CourseLength {
  if (!schedule.endDate) return { kind: 'ongoing' }
  const until = { kind: 'until', endDate: schedule.endDate } as const
  if (!schedule.endTime) return until
  const { next, rest } = summariseCourse(schedule, index, moment)
  return next && !rest ? until : { kind: 'doses', count: rest?.doses ?? 0 }
}
