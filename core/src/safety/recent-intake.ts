import { orderBy, uniqBy } from 'es-toolkit'
import type { CabinetItem, Dose, MedicineLink } from '../records'
import { type DoseSources, takenAtOf, timelineBetween, type TimelineEntry } from '../schedules'
import { DAY_MS, dayAt, MINUTE_MS, type Moment } from '../time'
import { mayShareIngredients, sharedIngredients } from './ingredient-matching'
import { splitIngredients } from './ingredients'

/** A link or a dose. */
export type LoggedMedicine = Partial<MedicineLink>
export type IntakeSources = Pick<DoseSources, 'doses' | 'items'>

/** To the minute, as people read it. */
export const wholeMinuteOf = (time: number): number => Math.floor(time / MINUTE_MS) * MINUTE_MS
export const intakeTimeOf = (dose: Omit<Dose, 'updatedAt'>): number => wholeMinuteOf(Date.parse(takenAtOf(dose)))

/** Ingredients that were entered after a dose was taken are that dose's too. */
const withKnownIngredients = (medicine: LoggedMedicine, items: readonly CabinetItem[]): LoggedMedicine =>
  medicine.inn ? medicine : { ...medicine, inn: items.find(({ id }) => id === medicine.itemId)?.inn }

export const lacksIngredients = (medicine: LoggedMedicine, items: readonly CabinetItem[]): boolean =>
  splitIngredients(withKnownIngredients(medicine, items).inn ?? '').length === 0

/** From one pack, or with a substance in common. */
export const isAlike = (one: LoggedMedicine, other: LoggedMedicine, items: readonly CabinetItem[]): boolean =>
  (!!one.itemId && one.itemId === other.itemId) ||
  sharedIngredients(withKnownIngredients(one, items), withKnownIngredients(other, items)).length > 0

/** The dose's item counts too, since its ingredients may have been corrected since. */
function isSurelyDifferent(medicine: LoggedMedicine, dose: Dose, items: readonly CabinetItem[]) {
  if (lacksIngredients(medicine, items) || lacksIngredients(dose, items)) return false
  const known = withKnownIngredients(medicine, items)
  return ![dose, { itemId: dose.itemId }].some(one => mayShareIngredients(known, withKnownIngredients(one, items)))
}

/** Latest first. */
export const takenAfter = (doses: readonly Dose[], time: number): Dose[] =>
  orderBy(
    doses.filter(dose => dose.status === 'taken' && intakeTimeOf(dose) > time),
    [takenAtOf],
    ['desc'],
  )

/** The last 24 hours, as they bear on giving one person one medicine. Each list has its latest dose first. */
export interface RecentIntake {
  /** Theirs, from this pack or with a substance of it. */
  alike: Dose[]
  /** Theirs, where the ingredients of either medicine are not known, or are too close to tell apart. */
  uncompared: Dose[]
  /** Theirs, with other ingredients. */
  different: Dose[]
  /** Everyone else's, from this pack or with a substance of it. */
  ofOthers: Dose[]
}

export function recentIntakeOf(
  medicine: LoggedMedicine,
  personId: string | undefined,
  { doses, items }: IntakeSources,
  now: number,
): RecentIntake {
  const intake: RecentIntake = { alike: [], uncompared: [], different: [], ofOthers: [] }
  for (const dose of takenAfter(doses, now - DAY_MS)) {
    const isTheirs = dose.personId === personId
    if (isAlike(medicine, dose, items)) intake[isTheirs ? 'alike' : 'ofOthers'].push(dose)
    else if (isTheirs) intake[isSurelyDifferent(medicine, dose, items) ? 'different' : 'uncompared'].push(dose)
  }
  return intake
}

/** The next dose, within 24 hours, of each of this person's schedules that gives a substance of the medicine. */
export function comingDosesLike(
  medicine: LoggedMedicine,
  personId: string | undefined,
  sources: DoseSources,
  moment: Moment,
): TimelineEntry[] {
  const { now, zone } = moment
  const coming = timelineBetween(sources, dayAt(now - DAY_MS, zone), dayAt(now + DAY_MS, zone), moment).filter(
    ({ dose }) =>
      dose.status === 'pending' &&
      dose.personId === personId &&
      Date.parse(dose.dueAt) < now + DAY_MS &&
      isAlike(medicine, dose, sources.items),
  )
  return uniqBy(coming, ({ dose }) => dose.scheduleId)
}

/** The as-needed dose with one of its substances that a schedule's person has taken since that schedule's last dose. */
export function asNeededSinceLastDose(
  planned: LoggedMedicine & Pick<Dose, 'scheduleId' | 'personId'>,
  { doses, items }: IntakeSources,
  now: number,
): Dose | undefined {
  const theirs = doses.filter(dose =>
    dose.scheduleId ? dose.scheduleId === planned.scheduleId : dose.personId === planned.personId,
  )
  const latest = takenAfter(theirs, now - DAY_MS).find(dose => dose.scheduleId || isAlike(planned, dose, items))
  return latest?.scheduleId ? undefined : latest
}

export const isWithinADayOf = (dose: Dose, dueAt: number): boolean => dueAt < intakeTimeOf(dose) + DAY_MS
