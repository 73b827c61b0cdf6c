import { isEqual } from 'es-toolkit'
import type { CabinetItem, Dose, Schedule } from '../records'
import { stampAfter, withEdit } from '../sync'
import { DAY_MS, dayAt, MINUTE_MS, type Moment, toInstant } from '../time'
import { canChangeDose, type DoseDraft, doseOfSlot } from './answers'
import { breaksAfterResuming, breaksAfterStopping } from './breaks'
import { type CourseLength, lengthLeftOf, withCourseLength } from './course'
import { formerTimesAfterEdit } from './former-times'
import { dosesMovedBy } from './moved-doses'
import type { ScheduleDraft } from './pattern'
import { indexDoses, isAnswered, openSlotsFrom, placeOfDose } from './slots'
import { isKeptAsDue } from './timeline'

const LONGEST_KEPT_PAST_MS = 3660 * DAY_MS

/** What a person chooses in the editor, apart from the length of the course. */
export type SchedulePlan = Omit<
  ScheduleDraft,
  'id' | 'state' | 'effectiveFrom' | 'effectiveZone' | 'formerTimes' | 'keptTimes' | 'endDate' | 'endTime'
>

export interface ScheduleContext {
  schedule: Schedule
  /** The schedule's item before the change. */
  item?: CabinetItem
  /** The stored doses since `computedSince(schedule)`. */
  doses: readonly Dose[]
}

/** Records to be written together. */
export interface ScheduleChange {
  schedule: ScheduleDraft
  doses: DoseDraft[]
}

/** In no zone does the schedule compute a dose before this instant. */
export const computedSince = ({ effectiveFrom, startDate }: ScheduleDraft, now: number): number =>
  Math.max(Date.parse(effectiveFrom ?? startDate) - DAY_MS, now - LONGEST_KEPT_PAST_MS)

const takingEffect = ({ now, zone }: Moment) => ({ effectiveFrom: toInstant(now), effectiveZone: zone })

/** The past doses that nobody answered, as records, so that no change to the schedule can rewrite them. */
export function unansweredPastDoses({ schedule, item, doses }: ScheduleContext, { now, zone }: Moment): DoseDraft[] {
  const index = indexDoses(doses, zone)
  const past: DoseDraft[] = []
  for (const slot of openSlotsFrom(schedule, index, computedSince(schedule, now), zone)) {
    if (slot.at >= now) break
    const stored = index.get(slot.id)
    if (stored && isKeptAsDue(stored)) continue
    past.push(stored ? { ...stored, keptAsDue: true } : doseOfSlot(schedule, slot, item, now))
  }
  return past
}

/** A dose due this very minute belongs to a schedule that starts now. */
const startOfMinute = ({ now, zone }: Moment): Moment => ({ now: now - (now % MINUTE_MS), zone })

export function startSchedule(id: string, plan: SchedulePlan, length: CourseLength, moment: Moment): ScheduleDraft {
  const start = startOfMinute(moment)
  return withCourseLength({ ...plan, id, state: 'active', ...takingEffect(start) }, length, new Map(), start)
}

const resumedAt = (schedule: ScheduleDraft, moment: Moment) => ({
  state: 'active' as const,
  breaks: breaksAfterResuming(schedule, moment.now),
  stoppedWith: undefined,
  ...takingEffect(moment),
})

/** A paused schedule stays as it was paused, and an ended one starts again. */
function stateAfterEdit(schedule: Schedule, moment: Moment) {
  const { state, breaks, effectiveFrom, effectiveZone } = schedule
  if (state === 'ended') return resumedAt(schedule, moment)
  return {
    state,
    breaks,
    ...(state === 'paused' && effectiveFrom ? { effectiveFrom, effectiveZone } : takingEffect(moment)),
  }
}

const hasSameTiming = (one: SchedulePlan, other: SchedulePlan) =>
  (['times', 'pattern', 'everyN', 'weekdays', 'cycle', 'startDate'] as const).every(field =>
    isEqual(one[field], other[field]),
  )

/** What the person changed in an editor that opened on `shown`, laid over the schedule as it is stored now. */
export function planAfterChanges(stored: Schedule, shown: Schedule, changed: Partial<SchedulePlan>): SchedulePlan {
  const set = { ...changed, ...(changed.times && { formerTimes: formerTimesAfterEdit(shown, changed.times, []) }) }
  return withEdit('schedules', stored, { edit: shown, set }, stampAfter(stored.updatedAt))
}

/** The schedule as an edit would leave it. With no `length`, the course keeps what it has left. */
export function editedSchedule(
  context: ScheduleContext,
  plan: SchedulePlan,
  length: CourseLength | undefined,
  moment: Moment,
): ScheduleDraft {
  const { schedule } = context
  const { id, formerTimes, keptTimes, endDate, endTime } = schedule
  const planned: ScheduleDraft = { ...plan, id, ...stateAfterEdit(schedule, moment), formerTimes, keptTimes }
  const index = indexDoses(context.doses, moment.zone)
  // What is worked out again would count as changed, and undo another phone's edit of it.
  if (hasSameTiming(schedule, plan))
    return length ? withCourseLength(planned, length, index, moment) : { ...planned, endDate, endTime }

  const today = dayAt(moment.now, moment.zone)
  const takenToday = context.doses
    .filter(dose => dose.scheduleId === id && dose.status === 'taken')
    .map(dose => placeOfDose(dose, moment.zone))
    .flatMap(({ day, time }) => (day === today ? time : []))
  const edited: ScheduleDraft = {
    ...planned,
    formerTimes: formerTimesAfterEdit(context.schedule, plan.times, takenToday),
    keptTimes: undefined,
  }
  const endless = { ...edited, endDate: undefined }
  const { overtaken, putOff } = dosesMovedBy(context.schedule, endless, context.doses, moment)
  if (overtaken.length > 0) edited.keptTimes = overtaken.map(({ day, time }) => ({ day, time }))

  const left = lengthLeftOf(context.schedule, index, moment)
  if (left.kind === 'doses') left.count += putOff.length
  return withCourseLength(edited, length ?? left, index, moment)
}

export const editSchedule = (
  context: ScheduleContext,
  plan: SchedulePlan,
  length: CourseLength | undefined,
  moment: Moment,
): ScheduleChange => ({
  schedule: editedSchedule(context, plan, length, moment),
  doses: unansweredPastDoses(context, moment),
})

/** For a change of the item's name, strength or unit. Past doses are stored, so they keep the wording that they had. */
export function rewordSchedule(
  context: ScheduleContext,
  amounts: Partial<SchedulePlan>,
  moment: Moment,
): ScheduleChange {
  const { schedule } = context
  return {
    schedule: { ...schedule, ...amounts, ...(schedule.state === 'active' && takingEffect(moment)) },
    doses: unansweredPastDoses(context, moment),
  }
}

function stopSchedule(context: ScheduleContext, state: 'paused' | 'ended', moment: Moment): ScheduleChange {
  const { schedule } = context
  const fromNow = { ...takingEffect(moment), breaks: breaksAfterStopping(schedule, moment.now) }
  const stopped = { ...schedule, state, ...(schedule.state === 'active' && fromNow) }
  return { schedule: stopped, doses: unansweredPastDoses(context, moment) }
}

export const pauseSchedule = (context: ScheduleContext, moment: Moment) => stopSchedule(context, 'paused', moment)
export const endSchedule = (context: ScheduleContext, moment: Moment) => stopSchedule(context, 'ended', moment)

/** Starts from now. A counted course ends that much later, so it loses none of its doses. */
export function resumeSchedule({ schedule, doses }: ScheduleContext, moment: Moment): ScheduleChange {
  if (schedule.state !== 'paused') return { schedule, doses: [] }
  const index = indexDoses(doses, moment.zone)
  const resumed: ScheduleDraft = { ...schedule, ...resumedAt(schedule, moment) }
  return { schedule: withCourseLength(resumed, lengthLeftOf(schedule, index, moment), index, moment), doses: [] }
}

/** Ends a schedule because the record with this id is being deleted: itself, its item or its person. */
export function endScheduleWith(context: ScheduleContext, id: string, moment: Moment): ScheduleChange {
  const { schedule, doses } = endSchedule(context, moment)
  const was = context.schedule.state
  return { schedule: was === 'ended' ? schedule : { ...schedule, stoppedWith: { id, was } }, doses }
}

/** Undoes `endScheduleWith`. The time in between counts as a pause. */
export function reviveSchedule(context: ScheduleContext, moment: Moment): ScheduleChange {
  const { state, stoppedWith } = context.schedule
  if (state !== 'ended' || !stoppedWith) return { schedule: context.schedule, doses: [] }
  const schedule: Schedule = { ...context.schedule, state: 'paused', stoppedWith: undefined }
  return stoppedWith.was === 'paused' ? { schedule, doses: [] } : resumeSchedule({ ...context, schedule }, moment)
}

/** Carries on from another pack of the same medicine. A dose that is waiting for its answer moves too. */
export function moveSchedule(context: ScheduleContext, itemId: string, moment: Moment): ScheduleChange {
  const { schedule } = context
  const past = unansweredPastDoses(context, moment)
  const waiting = context.doses.filter(
    dose => dose.scheduleId === schedule.id && !isAnswered(dose) && isKeptAsDue(dose) && canChangeDose(dose, moment),
  )
  return {
    schedule: { ...schedule, itemId, ...(schedule.state === 'active' && takingEffect(moment)) },
    doses: [...past, ...waiting].map(dose => (canChangeDose(dose, moment) ? { ...dose, itemId } : dose)),
  }
}
