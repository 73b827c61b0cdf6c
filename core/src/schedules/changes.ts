import type { CabinetItem, Dose, Schedule } from '../records'
import { stampAfter, withEdit } from '../sync'
import { clockTimeAt, dayAt, MINUTE_MS, type Moment, toInstant } from '../time'
import { wordingOf } from './answers'
import { courseEndOf } from './course'
import { countingEarlyAnswers } from './early-answers'
import { formerTimesAfterEdit } from './former-times'
import { dosesOvertakenBy } from './moved-doses'
import type { ScheduleDraft } from './pattern'
import { dueSlotsOf, indexDoses, placeOfDose, slotsOn } from './slots'
import { changedFrom, comingMinute, hasSamePart, wallTimeAfter, wallTimeOf, withEarlierPart } from './versions'

/** What a person chooses in the editor. An item of another medicine must come with a new `medicineChangedAt`. */
export type SchedulePlan = Omit<
  ScheduleDraft,
  'id' | 'state' | 'effectiveFrom' | 'effectiveZone' | 'formerTimes' | 'keptTimes' | 'startTime' | 'earlier'
>

export interface ScheduleContext {
  schedule: Schedule
  /** The schedule's item before the change. */
  item?: CabinetItem
  /** At least the stored doses of the nearest days. */
  doses: readonly Dose[]
  isPackEmpty?: boolean
}

export type ScheduleRule = (context: ScheduleContext, moment: Moment) => ScheduleDraft

export const takingEffect = ({ now, zone }: Moment) => ({ effectiveFrom: toInstant(now), effectiveZone: zone })

/** A course that starts today counts from now. One that started earlier counts the days since as taken. */
const startTimeOf = ({ startDate }: SchedulePlan, { now, zone }: Moment) =>
  startDate === dayAt(now, zone) ? clockTimeAt(now, zone) : undefined

export function startSchedule(id: string, plan: SchedulePlan, { now, zone }: Moment): ScheduleDraft {
  // A dose due this very minute belongs to a schedule that starts now.
  const start = { now: now - (now % MINUTE_MS), zone }
  return { ...plan, id, state: 'active', startTime: startTimeOf(plan, start), ...takingEffect(start) }
}

/** What the person changed in an editor that opened on `shown`, laid over the schedule as it is stored now. */
export function planAfterChanges(stored: Schedule, shown: Schedule, changed: Partial<SchedulePlan>): SchedulePlan {
  const set = { ...changed, ...(changed.times && { formerTimes: formerTimesAfterEdit(shown, changed.times, []) }) }
  return withEdit('schedules', stored, { edit: shown, set }, stampAfter(stored.updatedAt))
}

const keepingWording = (draft: ScheduleDraft, item: CabinetItem | undefined, moment: Moment) =>
  item
    ? withEarlierPart(
        draft,
        { part: 'wording', was: { wording: wordingOf(item) }, until: comingMinute(moment) },
        moment.now,
      )
    : draft

/** A dose that is due stays with the former medicine, unless there is none left to take. */
function withNewMedicine(
  { schedule, item, doses, isPackEmpty }: ScheduleContext,
  draft: ScheduleDraft,
  moment: Moment,
) {
  const [due] = isPackEmpty ? dueSlotsOf(schedule, indexDoses(doses, moment.zone), moment) : []
  const since = { ...moment, now: due?.at ?? moment.now }
  return keepingWording(changedFrom(schedule, draft, since, ['pack', 'amounts']), item, since)
}

/** A course that is lengthened after its end was stopped in between, so those days do not count towards it. */
function withStopSinceEnd(schedule: Schedule, draft: ScheduleDraft, moment: Moment) {
  const end = schedule.state === 'active' && courseEndOf(schedule)
  if (!end) return draft
  // An edit may have shortened it to less than had been asked for by then.
  const changes = (schedule.earlier ?? []).map(earlier => earlier.until)
  const stoppedAt = [wallTimeAfter(wallTimeOf(end), MINUTE_MS), ...changes].sort().at(-1)!
  const until = comingMinute(moment)
  if (stoppedAt >= until) return draft
  const stopped = withEarlierPart(draft, { part: 'state', was: { state: 'active' }, until: stoppedAt }, moment.now)
  return withEarlierPart(stopped, { part: 'state', was: { state: 'ended' }, until }, moment.now)
}

function formerTimesOf({ schedule, doses }: ScheduleContext, plan: SchedulePlan, { now, zone }: Moment) {
  const takenToday = doses
    .filter(dose => dose.scheduleId === schedule.id && dose.status === 'taken')
    .map(dose => placeOfDose(dose, zone))
    .flatMap(({ day, time }) => (day === dayAt(now, zone) ? time : []))
  return formerTimesAfterEdit(schedule, plan.times, takenToday)
}

/**
 * A paused schedule stays paused, and an ended one starts again. Nothing is worked out again unless its part has
 * changed, since that would undo another phone's edit of the part.
 */
export function editSchedule(context: ScheduleContext, plan: SchedulePlan, moment: Moment): ScheduleDraft {
  const { schedule } = context
  const { id, formerTimes, keptTimes, startTime, effectiveFrom, effectiveZone, earlier } = schedule
  const state = schedule.state === 'paused' ? 'paused' : 'active'
  const kept = { id, formerTimes, keptTimes, startTime, effectiveFrom, effectiveZone, earlier }
  let draft: ScheduleDraft = { ...plan, ...kept, state, stoppedWith: undefined }

  if (plan.startDate !== schedule.startDate) {
    const [first] = slotsOn(schedule, dayAt(moment.now, moment.zone), moment.zone)
    draft = { ...draft, startTime: startTimeOf(plan, { ...moment, now: Math.min(moment.now, first?.at ?? Infinity) }) }
  }
  const movesTimes = !hasSamePart(schedule, draft, 'timing')
  if (movesTimes) draft = { ...draft, formerTimes: formerTimesOf(context, plan, moment), keptTimes: undefined }

  draft = changedFrom(schedule, draft, moment)
  if (draft.earlier !== earlier) draft = withStopSinceEnd(schedule, draft, moment)
  if (plan.medicineChangedAt !== schedule.medicineChangedAt) draft = withNewMedicine(context, draft, moment)

  const overtaken = movesTimes ? dosesOvertakenBy(schedule, draft, moment) : []
  return overtaken.length > 0 ? { ...draft, keptTimes: overtaken } : draft
}

/** For a change of the item's name, strength or unit. Past doses keep the wording that they had. */
export const rewordSchedule = (
  { schedule, item }: ScheduleContext,
  amounts: Partial<SchedulePlan>,
  moment: Moment,
): ScheduleDraft => keepingWording(changedFrom(schedule, { ...schedule, ...amounts }, moment), item, moment)

function stopSchedule({ schedule, doses }: ScheduleContext, state: 'paused' | 'ended', moment: Moment) {
  const stopped = changedFrom(schedule, { ...withStopSinceEnd(schedule, schedule, moment), state }, moment)
  return countingEarlyAnswers<ScheduleDraft>(schedule, stopped, indexDoses(doses, moment.zone), moment)
}

export const pauseSchedule: ScheduleRule = (context, moment) => stopSchedule(context, 'paused', moment)

/** Starts from now. A counted course ends that much later, and a taper goes on from where it stopped. */
export const resumeSchedule = ({ schedule }: { schedule: ScheduleDraft }, moment: Moment): ScheduleDraft =>
  schedule.state === 'paused' ? changedFrom(schedule, { ...schedule, state: 'active' }, moment) : schedule

/**
 * Ends a schedule because the record with this id is being deleted: itself, its item or its person. History must
 * outlive them, so the schedule stops computing its past, and `dosesToStore` gives it as records.
 */
export function endScheduleWith(context: ScheduleContext, id: string, moment: Moment): ScheduleDraft {
  const was = context.schedule.state
  const ended = { ...stopSchedule(context, 'ended', moment), ...takingEffect(moment) }
  return was === 'ended' ? ended : { ...ended, stoppedWith: { id, was } }
}

/** Undoes `endScheduleWith`. The time in between counts as a pause. */
export const reviveSchedule: ScheduleRule = ({ schedule }, moment) =>
  schedule.state === 'ended' && schedule.stoppedWith
    ? changedFrom(schedule, { ...schedule, state: schedule.stoppedWith.was, stoppedWith: undefined }, moment)
    : schedule

/** Carries on from another pack of the same medicine, as do the doses that are waiting for an answer. */
export const moveScheduleTo =
  (itemId: string): ScheduleRule =>
  ({ schedule }) => ({ ...schedule, itemId })
