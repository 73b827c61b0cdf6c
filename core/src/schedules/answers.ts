import { itemName } from '../cabinet'
import type { CabinetItem, Dose, MedicineWording } from '../records'
import { DAY_MS, dayAt, HOUR_MS, type Moment, toInstant } from '../time'
import { type DoseSlot, isAnswered, MISSED_AFTER_MS, placeOfDose } from './slots'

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

export const wordingOf = (item: CabinetItem): MedicineWording => ({
  name: itemName(item),
  unit: item.unit,
  strength: item.strength,
  inn: item.inn,
})

export function doseOfSlot(slot: DoseSlot, item: CabinetItem | undefined, now: number): DoseDraft {
  const { id, scheduleId, itemId, personId, amount, wording = item && wordingOf(item), unit = wording?.unit } = slot
  const dueAt = toInstant(slot.at)
  const status = doseStatusAt({ status: 'pending', dueAt }, now)
  return { id, scheduleId, itemId, personId, dueAt, status, amount, ...wording, unit }
}

/** What really happened, where it differs from the plan. */
export interface DoseCorrection {
  amount?: number
  takenAt?: string
}

/** When a taken dose was taken, as an instant. */
export const takenAtOf = (dose: DoseDraft): string => dose.takenAt ?? dose.actedAt ?? dose.dueAt

/** With no time given, a dose keeps the one that it has. A new one gets none: the store stamps it, as it does counts. */
export function takenDose(dose: DoseDraft, actedAt: string, correction: DoseCorrection = {}): DoseDraft {
  const { amount = dose.amount, takenAt = dose.status === 'taken' ? takenAtOf(dose) : undefined } = correction
  // A dose taken as needed has no time but the real one.
  const dueAt = dose.scheduleId ? dose.dueAt : (correction.takenAt ?? dose.dueAt)
  return { ...dose, status: 'taken', dueAt, actedAt, takenAt, amount }
}

export const skippedDose = (dose: DoseDraft, actedAt: string): DoseDraft => ({
  ...dose,
  status: 'skipped',
  actedAt,
  takenAt: undefined,
  secondItemId: undefined,
  secondAmount: undefined,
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
  utcOffset?: number
}

export const asNeededDose = ({ item, takenAt, ...intake }: AsNeededIntake, actedAt: string): DoseDraft => ({
  ...intake,
  ...wordingOf(item),
  itemId: item.id,
  status: 'taken',
  dueAt: takenAt ?? actedAt,
  takenAt,
  actedAt,
})
