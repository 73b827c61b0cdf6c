import type { Dose, MedicineWording } from '../records'
import {
  addDays,
  clockAtOffset,
  clockTimeAt,
  type Day,
  dayAt,
  HOUR_MS,
  instantOf,
  laterDay,
  type Moment,
} from '../time'
import { offsetAt } from '../time/offset'
import { lastDayOf, type PlannedDose, plannedDosesOn } from './course'
import { doseIdOf, readDoseId } from './dose-id'
import { otherPlacesOf } from './former-times'
import { type DosePlace, isSamePlace, LAST_SUPPORTED_DAY, type ScheduleDraft } from './pattern'
import { comingMinute, holdsAt, type ScheduleVersion, versionsOf, wallTimeAfter, wallTimeOf } from './versions'

export const MISSED_AFTER_MS = 2 * HOUR_MS

/** A dose that a schedule asks for. It is computed, and becomes a stored `Dose` only when it has an outcome. */
export interface DoseSlot extends DosePlace, Pick<ScheduleDraft, 'itemId' | 'personId' | 'unit'> {
  id: string
  scheduleId: string
  /** When it is due, in milliseconds since the epoch. */
  at: number
  amount: number
  /** Its position in the taper, or 0. */
  phase: number
  /** Given where its item has since been renamed or replaced. */
  wording?: MedicineWording
}

/**
 * East of the zone where a schedule was made, its first doses fall before `effectiveFrom`. This moves that instant back
 * by the difference between the zones, so that they still count.
 */
export function effectiveFromIn({ effectiveFrom, effectiveZone }: ScheduleDraft, zone: string): number {
  if (!effectiveFrom) return -Infinity
  const from = Date.parse(effectiveFrom)
  if (!effectiveZone || effectiveZone === zone) return from
  return from - Math.max(0, offsetAt(from, zone) - offsetAt(from, effectiveZone))
}

/** Where the same dose stood before its time was moved, and where a later edit put it. */
function samePlacesOf(schedule: ScheduleDraft, place: DosePlace): DosePlace[] {
  const at = wallTimeOf(place)
  return versionsOf(schedule).flatMap(version =>
    version.until > at
      ? otherPlacesOf(version, place).filter(other => version.from <= at || holdsAt(version, other))
      : [],
  )
}

/** True of a dose whose time was moved later before it was missed. It is dropped, or it would be asked for twice. */
function wasPutOff(schedule: ScheduleDraft, dose: PlannedDose): boolean {
  const at = wallTimeOf(dose)
  const moved = versionsOf(schedule).find(
    ({ from, times, keptTimes }) =>
      from > at && !times.includes(dose.time) && !keptTimes?.some(kept => isSamePlace(kept, dose)),
  )
  if (!moved || moved.from >= wallTimeAfter(at, MISSED_AFTER_MS)) return false
  return samePlacesOf(schedule, dose).some(
    other => wallTimeOf(other) > at && plannedDosesOn(schedule, other.day).some(later => isSamePlace(later, other)),
  )
}

/** A version that had ended by `effectiveFrom` has no doses in any zone. */
const hasEnded = ({ until, effectiveFrom, effectiveZone: zone }: ScheduleVersion) =>
  effectiveFrom && zone && until <= comingMinute({ now: Date.parse(effectiveFrom), zone })

/** In order of time, each as the schedule then stood. There is none during a pause, nor before `effectiveFrom`. */
export function slotsOn(schedule: ScheduleDraft, day: Day, zone: string): DoseSlot[] {
  const from = effectiveFromIn(schedule, zone)
  const present = versionsOf(schedule).at(-1)
  return plannedDosesOn(schedule, day)
    .filter(dose => dose.version === present || !(hasEnded(dose.version) || wasPutOff(schedule, dose)))
    .map(({ version: { itemId, personId, unit, wording }, time, amount, phase }) => ({
      id: doseIdOf(schedule.id, day, time),
      scheduleId: schedule.id,
      day,
      time,
      at: instantOf(day, time, zone),
      amount,
      phase,
      itemId,
      personId,
      unit,
      wording,
    }))
    .filter(slot => slot.at >= from)
    .sort((one, other) => one.at - other.at)
}

/** Every slot due at `from` or later, lazily: a schedule without an end goes on for as long as it is read. */
export function* slotsFrom(schedule: ScheduleDraft, from: number, zone: string): Generator<DoseSlot, undefined> {
  const versions = versionsOf(schedule)
  const goesOn = schedule.state === 'active' && (schedule.pattern !== 'weekdays' || schedule.weekdays?.length)
  const lastChangedOn = versions.at(-1)!.from.slice(0, 10)
  const lastDay = laterDay(lastChangedOn, goesOn ? (lastDayOf(schedule) ?? LAST_SUPPORTED_DAY) : '')
  const start = Math.max(from, effectiveFromIn(schedule, zone))
  // A clock change can push a late dose of the day before past midnight.
  const firstDay = laterDay(firstDayOf(schedule), addDays(dayAt(start, zone), -1))
  for (let day = firstDay; day <= lastDay; day = addDays(day, 1)) {
    for (const slot of slotsOn(schedule, day, zone)) if (slot.at >= start) yield slot
  }
}

/** The earliest start that the schedule has had. */
export const firstDayOf = (schedule: ScheduleDraft): Day =>
  versionsOf(schedule)
    .map(({ startDate }) => startDate)
    .sort()[0]!

/** Where a stored dose stands in the calendar. It stays there when the phone changes zone. */
export function placeOfDose(dose: Pick<Dose, 'id' | 'dueAt' | 'utcOffset'>, zone: string): DosePlace {
  const place = readDoseId(dose.id)
  if (place) return place
  const dueAt = Date.parse(dose.dueAt)
  if (dose.utcOffset !== undefined) return clockAtOffset(dueAt, dose.utcOffset)
  return { day: dayAt(dueAt, zone), time: clockTimeAt(dueAt, zone) }
}

export const isAnswered = (dose: Pick<Dose, 'status'> | undefined): boolean =>
  dose?.status === 'taken' || dose?.status === 'skipped'

/** Stored doses by the id of the slot that each one fills. */
export type DoseIndex = ReadonlyMap<string, Dose>
export type DoseLookup = Pick<DoseIndex, 'get'>

/** Another client may give a dose any id, so such a dose finds its slot by its schedule and time. */
export function indexDoses(doses: Iterable<Dose>, zone: string): DoseIndex {
  const index = new Map<string, Dose>()
  for (const dose of doses) {
    const { day, time } = placeOfDose(dose, zone)
    const slotId = dose.scheduleId ? doseIdOf(dose.scheduleId, day, time) : dose.id
    const rival = index.get(slotId)
    if (rival && isAnswered(rival)) {
      if (!isAnswered(dose)) continue
      // Two answers for one slot have both lowered the stock, so both stay listed.
      index.set(`duplicate:${rival.id}`, rival)
    }
    index.set(slotId, dose)
  }
  return index
}

const isTakenAtOtherTime = (schedule: ScheduleDraft, slot: DoseSlot, index: DoseLookup): boolean =>
  samePlacesOf(schedule, slot).some(({ day, time }) => index.get(doseIdOf(schedule.id, day, time))?.status === 'taken')

/** True while the person has still to take or skip this slot. */
export const isSlotOpen = (schedule: ScheduleDraft, slot: DoseSlot, index: DoseLookup): boolean =>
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

/** Those whose time has come, and that are neither answered nor missed. */
export function dueSlotsOf(schedule: ScheduleDraft, index: DoseIndex, { now, zone }: Moment): DoseSlot[] {
  const days = new Set([now - MISSED_AFTER_MS, now].map(at => dayAt(at, zone)))
  return [...days]
    .flatMap(day => slotsOn(schedule, day, zone))
    .filter(slot => slot.at > now - MISSED_AFTER_MS && slot.at < now && isSlotOpen(schedule, slot, index))
}
