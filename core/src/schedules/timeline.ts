import { memoize, sortBy } from 'es-toolkit'
import type { CabinetItem, Dose, Schedule } from '../records'
import { addDays, type Day, dayAt, daysBetween, earlierDay, type Moment, toInstant } from '../time'
import { canChangeDose, DOSE_CHANGE_WINDOW_MS, type DoseDraft, doseOfSlot, doseStatusAt } from './answers'
import { doseIdOf, readDoseId } from './dose-id'
import { otherPlacesOf } from './former-times'
import type { DosePlace } from './pattern'
import { type DoseIndex, indexDoses, isAnswered, isSlotOpen, MISSED_AFTER_MS, placeOfDose, slotsOn } from './slots'

/** A dose due late on one day, corrected at the end of its window, can still be undone three days on. */
const DAYS_A_DOSE_CAN_CHANGE = 3

export interface DoseSources {
  schedules: readonly Schedule[]
  /** At least the stored doses of the days asked about. */
  doses: readonly Dose[]
  items: readonly CabinetItem[]
  /** By person, with an empty id for the founder: the zones of those who are not in the moment's. */
  zones?: ReadonlyMap<string, string>
}

/** A dose at its place in the calendar, with its status as of now. */
export interface TimelineEntry extends DosePlace {
  dose: DoseDraft
}

/** False for a dose that was taken early and undone: it is listed only while its schedule still asks for it. */
export const isKeptAsDue = (dose: Dose): boolean =>
  !dose.actedAt || dose.actedAt >= dose.dueAt || Boolean(dose.keptAsDue)

/**
 * True of an unanswered dose whose time was moved, once it is taken at the other time. A pending dose is replaced by
 * the later time at once, or it would be asked for twice.
 */
function hasGivenWay(dose: Dose, place: DosePlace, schedule: Schedule, index: DoseIndex, zone: string) {
  return otherPlacesOf(schedule, place).some(({ day, time }) => {
    const other = index.get(doseIdOf(schedule.id, day, time))
    if (other?.status === 'taken') return other.updatedAt > dose.updatedAt
    if (dose.status !== 'pending' || day + time < place.day + place.time) return false
    const isStored = other && (isAnswered(other) || isKeptAsDue(other))
    return isStored || slotsOn(schedule, day, zone).some(slot => slot.time === time)
  })
}

/** Computed slots merged with stored doses, for the days from `firstDay` to `lastDay` inclusive, in order of time. */
export function timelineBetween(
  sources: DoseSources,
  firstDay: Day,
  lastDay: Day,
  { now, zone }: Moment,
): TimelineEntry[] {
  // No zone moves a dose further than this from its day.
  const [earliest, latest] = [addDays(firstDay, -1), addDays(lastDay, 2)]
  const stored = indexDoses(
    sources.doses.filter(({ dueAt }) => dueAt >= earliest && dueAt < latest),
    zone,
  )
  const itemOf = memoize((id: string) => sources.items.find(item => item.id === id))
  const scheduleOf = memoize((id: string) => sources.schedules.find(schedule => schedule.id === id))
  const entries = new Map<string, TimelineEntry>()

  for (const [slotId, record] of stored) {
    const place = placeOfDose(record, zone)
    if (place.day < firstDay || place.day > lastDay) continue
    if (!isAnswered(record)) {
      if (!record.scheduleId || !isKeptAsDue(record)) continue
      const schedule = scheduleOf(record.scheduleId)
      if (schedule && hasGivenWay(record, place, schedule, stored, zone)) continue
    }
    const { updatedAt, ...dose } = record
    entries.set(slotId, { ...place, dose: { ...dose, status: doseStatusAt(dose, now) } })
  }

  for (let day = firstDay; day <= lastDay; day = addDays(day, 1)) {
    for (const schedule of sources.schedules) {
      for (const slot of slotsOn(schedule, day, sources.zones?.get(schedule.personId ?? '') ?? zone)) {
        if (!isSlotOpen(schedule, slot, stored)) continue
        const dose = doseOfSlot(slot, itemOf(slot.itemId), now)
        const record = stored.get(slot.id)
        entries.set(slot.id, {
          day,
          time: slot.time,
          dose: record ? { ...dose, id: record.id, actedAt: record.actedAt } : dose,
        })
      }
    }
  }

  return sortBy([...entries.values()], ['day', 'time', ({ dose }) => dose.name ?? '', ({ dose }) => dose.id])
}

export const timelineOn = (sources: DoseSources, day: Day, moment: Moment): TimelineEntry[] =>
  timelineBetween(sources, day, day, moment)

/** Doses of earlier days that can still be answered, corrected or undone. */
export function changeableEarlierDoses(sources: DoseSources, moment: Moment): TimelineEntry[] {
  const { now, zone } = moment
  const today = dayAt(now, zone)
  const windowStart = toInstant(now - DOSE_CHANGE_WINDOW_MS)
  const firstDay = sources.doses
    .filter(({ actedAt = '' }) => actedAt >= windowStart)
    .map(dose => placeOfDose(dose, zone).day)
    .filter(day => daysBetween(day, today) <= DAYS_A_DOSE_CAN_CHANGE)
    .reduce(earlierDay, dayAt(now - MISSED_AFTER_MS - DOSE_CHANGE_WINDOW_MS, zone))
  const earlier = timelineBetween(sources, firstDay, addDays(today, -1), moment)
  return earlier.filter(({ dose }) => canChangeDose(dose, moment))
}

/** The doses with these ids as they stand now. An id that no schedule asks for any more is left out. */
export function findDoses(sources: DoseSources, ids: readonly string[], moment: Moment): TimelineEntry[] {
  const days = ids.flatMap(id => {
    const stored = () => sources.doses.filter(dose => dose.id === id).map(dose => placeOfDose(dose, moment.zone).day)
    return readDoseId(id)?.day ?? stored()
  })
  return [...new Set(days)]
    .sort()
    .flatMap(day => timelineOn(sources, day, moment))
    .filter(({ dose }) => ids.includes(dose.id))
}
