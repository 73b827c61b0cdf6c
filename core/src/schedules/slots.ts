import type { Dose } from '../records'
import { addDays, clockTimeAt, type Day, dayAt, instantOf, laterDay } from '../time'
import { offsetAt } from '../time/offset'
import { doseIdOf, readDoseId } from './dose-id'
import { otherPlacesOf } from './former-times'
import { doseAmountOn, type DosePlace, doseTimesOn, type ScheduleDraft } from './pattern'

const LAST_SUPPORTED_DAY = '2199-12-31'

/** A dose that a schedule asks for. It is computed, and becomes a stored `Dose` only when it has an outcome. */
export interface DoseSlot extends DosePlace {
  id: string
  scheduleId: string
  /** When it is due, in milliseconds since the epoch. */
  at: number
  amount: number
}

/** East of where a schedule was changed, the doses that were then still ahead fall before the change. They still count. */
export function effectiveFromIn({ effectiveFrom, effectiveZone }: ScheduleDraft, zone: string): number {
  if (!effectiveFrom) return -Infinity
  const from = Date.parse(effectiveFrom)
  if (!effectiveZone || effectiveZone === zone) return from
  return from - Math.max(0, offsetAt(from, zone) - offsetAt(from, effectiveZone))
}

/** In order of time. A paused or ended schedule has none, nor has any schedule before its `effectiveFrom`. */
export function slotsOn(schedule: ScheduleDraft, day: Day, zone: string): DoseSlot[] {
  if (schedule.state !== 'active') return []
  const from = effectiveFromIn(schedule, zone)
  return doseTimesOn(schedule, day)
    .map(time => ({
      id: doseIdOf(schedule.id, day, time),
      scheduleId: schedule.id,
      day,
      time,
      at: instantOf(day, time, zone),
      amount: doseAmountOn(schedule, day, time),
    }))
    .filter(slot => slot.at >= from)
    .sort((one, other) => one.at - other.at)
}

/** Every slot due at `from` or later, lazily: a schedule without an end goes on for as long as it is read. */
export function* slotsFrom(schedule: ScheduleDraft, from: number, zone: string): Generator<DoseSlot, undefined> {
  if (schedule.state !== 'active' || (schedule.pattern === 'weekdays' && !schedule.weekdays?.length)) return
  const start = Math.max(from, effectiveFromIn(schedule, zone))
  const lastDay = schedule.endDate ?? LAST_SUPPORTED_DAY
  // A clock change can push a late dose of the day before past midnight.
  const firstDay = laterDay(schedule.startDate, addDays(dayAt(start, zone), -1))
  for (let day = firstDay; day <= lastDay; day = addDays(day, 1)) {
    for (const slot of slotsOn(schedule, day, zone)) if (slot.at >= start) yield slot
  }
}

/** Where a stored dose stands in the calendar. A scheduled one stays there when the phone changes zone. */
export function placeOfDose(dose: Pick<Dose, 'id' | 'dueAt'>, zone: string): DosePlace {
  const place = readDoseId(dose.id)
  if (place) return place
  const dueAt = Date.parse(dose.dueAt)
  return { day: dayAt(dueAt, zone), time: clockTimeAt(dueAt, zone) }
}

export const isAnswered = (dose: Pick<Dose, 'status'> | undefined): boolean =>
  dose?.status === 'taken' || dose?.status === 'skipped'

/** Stored doses by the id of the slot that each one fills. */
export type DoseIndex = ReadonlyMap<string, Dose>

/** Another client may give a dose any id, so such a dose finds its slot by its schedule and time. */
export function indexDoses(doses: Iterable<Dose>, zone: string): DoseIndex {
  const index = new Map<string, Dose>()
  for (const dose of doses) {
    const { day, time } = placeOfDose(dose, zone)
    const slotId = dose.scheduleId ? doseIdOf(dose.scheduleId, day, time) : dose.id
    const rival = index.get(slotId)
    if (rival && isAnswered(rival)) {
      if (!isAnswered(dose)) continue
      // Both lowered the stock, so both stay in sight.
      index.set(`twin:${rival.id}`, rival)
    }
    index.set(slotId, dose)
  }
  return index
}

const isTakenAtOtherTime = (schedule: ScheduleDraft, slot: DoseSlot, index: DoseIndex): boolean =>
  otherPlacesOf(schedule, slot).some(({ day, time }) => index.get(doseIdOf(schedule.id, day, time))?.status === 'taken')

/** True while the person has still to take or skip this slot. */
export const isSlotOpen = (schedule: ScheduleDraft, slot: DoseSlot, index: DoseIndex): boolean =>
  !isAnswered(index.get(slot.id)) && !isTakenAtOtherTime(schedule, slot, index)

/** The slots from `from` on that still need an answer: what reminders, courses and forecasts count. */
export function* openSlotsFrom(
  schedule: ScheduleDraft,
  index: DoseIndex,
  from: number,
  zone: string,
): Generator<DoseSlot, undefined> {
  for (const slot of slotsFrom(schedule, from, zone)) if (isSlotOpen(schedule, slot, index)) yield slot
}
