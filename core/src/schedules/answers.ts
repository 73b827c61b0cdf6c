import { itemName } from '../cabinet'
import type { CabinetItem, Dose } from '../records'
import { DAY_MS, dayAt, HOUR_MS, type Moment, toInstant } from '../time'
import type { ScheduleDraft } from './pattern'
import { type DoseSlot, isAnswered, placeOfDose } from './slots'

export const MISSED_AFTER_MS = 2 * HOUR_MS
export const DOSE_CHANGE_WINDOW_MS = DAY_MS
/** A dose due just after midnight can be taken on the way to bed. */
const EARLY_WINDOW_MS = 2 * HOUR_MS

/** A dose before the store has stamped it. */
export type DoseDraft = Omit<Dose, 'updatedAt'>

/** Pending and missed follow from the clock, whatever a record says. */
export function doseStatusAt(dose: Pick<Dose, 'status' | 'dueAt'>, now: number): Dose['status'] {
  if (isAnswered(dose)) return dose.status
  return now >= Date.parse(dose.dueAt) + MISSED_AFTER_MS ? 'missed' : 'pending'
}

/** From the start of its day, until a day after the person last acted on it or after it became missed. */
export function canChangeDose(dose: DoseDraft, { now, zone }: Moment): boolean {
  if (dose.actedAt && now <= Date.parse(dose.actedAt) + DOSE_CHANGE_WINDOW_MS) return true
  const dueAt = Date.parse(dose.dueAt)
  if (isAnswered(dose)) return !dose.actedAt && now <= dueAt + DOSE_CHANGE_WINDOW_MS
  if (now > dueAt + MISSED_AFTER_MS + DOSE_CHANGE_WINDOW_MS) return false
  return dueAt - now <= EARLY_WINDOW_MS || placeOfDose(dose, zone).day <= dayAt(now, zone)
}

const medicineFacts = (item: CabinetItem | undefined) =>
  item && { name: itemName(item), unit: item.unit, strength: item.strength, inn: item.inn }

export function doseOfSlot(
  schedule: ScheduleDraft,
  slot: DoseSlot,
  item: CabinetItem | undefined,
  now: number,
): DoseDraft {
  const dueAt = toInstant(slot.at)
  return {
    id: slot.id,
    scheduleId: schedule.id,
    itemId: schedule.itemId,
    personId: schedule.personId,
    dueAt,
    status: doseStatusAt({ status: 'pending', dueAt }, now),
    amount: slot.amount,
    ...medicineFacts(item),
    unit: schedule.unit ?? item?.unit,
  }
}

/** What really happened, where it differs from the plan. */
export interface DoseCorrection {
  amount?: number
  takenAt?: string
}

/** When a taken dose was taken, as an instant. */
export const takenAtOf = (dose: DoseDraft): string => dose.takenAt ?? dose.actedAt ?? dose.dueAt

/**
 * When a dose counts as taken unless the person says otherwise. Undefined is "now", which the store stamps by the clock
 * that it counts packs by. A missed dose counts when it was due, so that a count made since is not lowered again.
 */
export const usualTakenAt = (dose: DoseDraft): string | undefined =>
  ({ pending: undefined, skipped: undefined, missed: dose.dueAt, taken: takenAtOf(dose) })[dose.status]

export function takenDose(dose: DoseDraft, actedAt: string, correction: DoseCorrection = {}): DoseDraft {
  const { amount = dose.amount, takenAt = usualTakenAt(dose) } = correction
  // A dose taken as needed has no time but the real one.
  const dueAt = dose.scheduleId ? dose.dueAt : (correction.takenAt ?? dose.dueAt)
  return { ...dose, status: 'taken', dueAt, actedAt, takenAt, amount }
}

export const skippedDose = (dose: DoseDraft, actedAt: string): DoseDraft => ({
  ...dose,
  status: 'skipped',
  actedAt,
  takenAt: undefined,
})

export const undoneDose = (dose: DoseDraft, actedAt: string): DoseDraft => ({
  ...skippedDose(dose, actedAt),
  status: 'pending',
})

export interface AsNeededIntake {
  id: string
  item: CabinetItem
  personId?: string
  amount: number
  takenAt?: string
}

export const asNeededDose = ({ item, takenAt, ...intake }: AsNeededIntake, actedAt: string): DoseDraft => ({
  ...intake,
  ...medicineFacts(item),
  itemId: item.id,
  status: 'taken',
  dueAt: takenAt ?? actedAt,
  takenAt,
  actedAt,
})
