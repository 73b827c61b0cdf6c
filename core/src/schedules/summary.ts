import { sumBy } from 'es-toolkit'
import { fromParts, toParts } from '../amounts'
import { type Day, dayAt, type Moment } from '../time'
import { resumeSchedule } from './changes'
import { lastDayOf, plannedDosesOn, type SchedulePhase } from './course'
import { doseAmountAt, type DosePlace, type ScheduleDraft } from './pattern'
import { type DoseIndex, type DoseSlot, MISSED_AFTER_MS, openSlotsFrom } from './slots'

/** The longest courses that the editor takes. */
export const MAX_COURSE_DAYS = 730
export const MAX_COURSE_DOSES = 6000

/** A dose that is due is still to take. A paused schedule has what resuming it now would give. */
const slotsLeft = (schedule: ScheduleDraft, index: DoseIndex, moment: Moment) =>
  openSlotsFrom(resumeSchedule({ schedule }, moment), index, moment.now - MISSED_AFTER_MS + 1, moment.zone)

export const nextSlotOf = (schedule: ScheduleDraft, index: DoseIndex, moment: Moment): DoseSlot | undefined =>
  schedule.state === 'ended' ? undefined : slotsLeft(schedule, index, moment).next().value

/** The first dose that an edit made now would change. */
export const firstEditableSlotOf = (schedule: ScheduleDraft, index: DoseIndex, moment: Moment): DoseSlot | undefined =>
  openSlotsFrom(resumeSchedule({ schedule }, moment), index, moment.now, moment.zone).next().value

export interface CourseSummary {
  /** To the dose, where `schedulePhaseOn` is to the day. */
  status: SchedulePhase
  /** Absent when no dose is left. */
  next?: DoseSlot
  /** What is left of a course. Absent for a schedule with no end, or one too far off to count. */
  rest?: { last: DoseSlot; doses: number; amount: number }
}

export function summariseCourse(schedule: ScheduleDraft, index: DoseIndex, moment: Moment): CourseSummary {
  const next = nextSlotOf(schedule, index, moment)
  if (!next) return { status: 'finished' }
  const status = schedule.state === 'paused' ? 'paused' : 'running'
  if (!lastDayOf(resumeSchedule({ schedule }, moment))) return { status, next }
  let [last, doses, parts] = [next, 0, 0]
  for (last of slotsLeft(schedule, index, moment)) {
    doses += 1
    parts += toParts(last.amount)
    if (doses > MAX_COURSE_DOSES) return { status, next }
  }
  return { status, next, rest: { last, doses, amount: fromParts(parts) } }
}

/** What an edit does to the treatment. Each is given only where it changes, as before and after. */
export interface EditEffects {
  dailyAmount?: [number, number]
  lastDay?: [Day | undefined, Day | undefined]
}

export function effectsOfEdit(
  before: ScheduleDraft,
  after: ScheduleDraft,
  index: DoseIndex,
  moment: Moment,
): EditEffects {
  const day = firstEditableSlotOf(before, index, moment)?.day
  if (!day) return {}
  function changeOf<Value>(read: (schedule: ScheduleDraft) => Value): [Value, Value] | undefined {
    const [was, is] = [read(before), read(after)]
    return was === is ? undefined : [was, is]
  }
  return {
    dailyAmount: changeOf(schedule => {
      const phase = firstEditableSlotOf(schedule, index, moment)?.phase ?? 0
      return fromParts(sumBy(schedule.times, time => toParts(doseAmountAt(schedule, { day, time }, phase))))
    }),
    lastDay: changeOf(schedule => lastDayOf(resumeSchedule({ schedule }, moment))),
  }
}

/** Today's doses that a new schedule is too late for. A daily one has another tomorrow; any other would lose them. */
export function dosesJustPassed(started: ScheduleDraft, { now, zone }: Moment): DosePlace[] {
  const { pattern, startTime = '' } = started
  return pattern === 'daily' ? [] : plannedDosesOn(started, dayAt(now, zone)).filter(({ time }) => time < startTime)
}
