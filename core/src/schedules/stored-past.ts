import { MAX_EARLIER_PARTS } from '../records'
import { DAY_MS, instantOf, type Moment } from '../time'
import { canChangeDose, type DoseDraft, doseOfSlot } from './answers'
import { type ScheduleContext, takingEffect } from './changes'
import type { ScheduleDraft } from './pattern'
import { effectiveFromIn, firstDayOf, indexDoses, isAnswered, openSlotsFrom } from './slots'
import { isKeptAsDue } from './timeline'
import { placeOfWallTime } from './versions'

// Past doses are computed from a schedule's versions. They become records only when those versions are about to go.

const LONGEST_KEPT_PAST_MS = 3660 * DAY_MS
/** Leaves room under the limit for the changes of phones that have not synced. */
const EARLIER_PARTS_RELIED_ON = MAX_EARLIER_PARTS - 50

/** In no zone does the schedule compute a dose before this instant. */
export const computedSince = (schedule: ScheduleDraft, now: number): number =>
  Math.max(Date.parse(schedule.effectiveFrom ?? firstDayOf(schedule)) - DAY_MS, now - LONGEST_KEPT_PAST_MS)

/** Stops computing the days that depend on the oldest changes, before the limit pushes those out. */
export function withinVersionLimit(schedule: ScheduleDraft, { zone }: Moment): ScheduleDraft {
  const outgoing = (schedule.earlier ?? []).slice(0, -EARLIER_PARTS_RELIED_ON)
  const ends = outgoing.map(({ until }) => placeOfWallTime(until)).map(({ day, time }) => instantOf(day, time, zone))
  const now = Math.max(...ends)
  return now > effectiveFromIn(schedule, zone) ? { ...schedule, ...takingEffect({ now, zone }) } : schedule
}

function unansweredBefore(end: number, { schedule, item, doses }: ScheduleContext, { now, zone }: Moment) {
  const index = indexDoses(doses, zone)
  const past: DoseDraft[] = []
  for (const slot of openSlotsFrom(schedule, index, computedSince(schedule, now), zone)) {
    if (slot.at >= end) break
    const stored = index.get(slot.id)
    if (!stored) past.push(doseOfSlot(slot, item, now))
    else if (!isKeptAsDue(stored) || stored.amount !== slot.amount)
      past.push({ ...stored, amount: slot.amount, unit: slot.unit ?? stored.unit, keptAsDue: true })
  }
  return past
}

/** The doses to write along with a change. If it moves `effectiveFrom`, give every stored dose since `computedSince`. */
export function dosesToStore(context: ScheduleContext, after: ScheduleDraft, moment: Moment): DoseDraft[] {
  const { schedule, doses } = context
  if (after.effectiveFrom !== schedule.effectiveFrom)
    return unansweredBefore(effectiveFromIn(after, moment.zone), context, moment)
  if (after.itemId === schedule.itemId || after.medicineChangedAt !== schedule.medicineChangedAt) return []
  return doses
    .filter(({ scheduleId, itemId }) => scheduleId === schedule.id && itemId === schedule.itemId)
    .filter(dose => dose.dueAt < (schedule.effectiveFrom ?? '') && !isAnswered(dose) && canChangeDose(dose, moment))
    .map(dose => ({ ...dose, itemId: after.itemId }))
}
