import type { CabinetItem, Dose, Schedule } from '../records'
import { DAY_MS, dayAt, MINUTE_MS, type Moment, toInstant } from '../time'
import { canChangeDose, type DoseDraft, doseOfSlot } from './answers'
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

/** The schedule as an edit would leave it. With no `length`, the course keeps what it has left. */
export function editedSchedule(
  context: ScheduleContext,
  plan: SchedulePlan,
  length: CourseLength | undefined,
  moment: Moment,
): ScheduleDraft {
  const { id, state } = context.schedule
  const today = dayAt(moment.now, moment.zone)
  const takenToday = context.doses
    .filter(dose => dose.scheduleId === id && dose.status === 'taken')
    .map(dose => placeOfDose(dose, moment.zone))
    .flatMap(({ day, time }) => (day === today ? time : []))
  const edited: ScheduleDraft = {
    ...plan,
    id,
    state: state === 'paused' ? 'paused' : 'active',
    ...takingEffect(moment),
    formerTimes: formerTimesAfterEdit(context.schedule, plan.times, takenToday),
    keptTimes: undefined,
  }
  const endless = { ...edited, endDate: undefined }
  const { overtaken, putOff } = dosesMovedBy(context.schedule, endless, context.doses, moment)
  if (overtaken.length > 0) edited.keptTimes = overtaken.map(({ day, time }) => ({ day, time }))

  const index = indexDoses(context.doses, moment.zone)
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

function stopSchedule(context: ScheduleContext, state: 'paused' | 'ended', moment: Moment): ScheduleChange {
  const { schedule } = context
  const stopped = { ...schedule, state, ...(schedule.state === 'active' && takingEffect(moment)) }
  return { schedule: stopped, doses: unansweredPastDoses(context, moment) }
}

export const pauseSchedule = (context: ScheduleContext, moment: Moment) => stopSchedule(context, 'paused', moment)
export const endSchedule = (context: ScheduleContext, moment: Moment) => stopSchedule(context, 'ended', moment)

/** Starts from now. A counted course ends that much later, so it loses none of its doses. */
export function resumeSchedule({ schedule, doses }: ScheduleContext, moment: Moment): ScheduleChange {
  if (schedule.state !== 'paused') return { schedule, doses: [] }
  const index = indexDoses(doses, moment.zone)
  const resumed: ScheduleDraft = { ...schedule, state: 'active', ...takingEffect(moment) }
  return { schedule: withCourseLength(resumed, lengthLeftOf(schedule, index, moment), index, moment), doses: [] }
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
