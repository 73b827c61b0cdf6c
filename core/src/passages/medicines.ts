import { compact, uniq, uniqBy } from 'es-toolkit'
import { itemName, type MedicineFacts } from '../cabinet'
import type { CabinetItem, Dose } from '../records'
import { type DoseSources, schedulePhaseOn, takenAtOf } from '../schedules'
import { DAY_MS, dayAt, type Moment } from '../time'
import { LONGEST_QUERIED_FACT, type QuotableQuery } from './schema'

/** A dose outlives its pack, and then has only its own name and ingredient. */
export const medicinesOfDoses = (
  doses: readonly Omit<Dose, 'updatedAt'>[],
  items: readonly CabinetItem[],
): MedicineFacts[] =>
  uniqBy(
    doses.filter(({ status }) => status === 'taken'),
    ({ itemId, name }) => itemId ?? name,
  ).map(
    ({ itemId, name, inn, strength }) => items.find(({ id }) => id === itemId) ?? { customName: name, inn, strength },
  )

/** Those of the person's running schedules, and whatever else they took in the last 24 hours. */
export function medicinesOfPerson(
  { schedules, items, doses }: DoseSources,
  personId: string | undefined,
  { now, zone }: Moment,
): MedicineFacts[] {
  const today = dayAt(now, zone)
  const scheduled = schedules
    .filter(schedule => schedule.personId === personId && schedulePhaseOn(schedule, today) === 'running')
    .map(({ itemId }) => items.find(({ id }) => id === itemId))
  const recent = doses.filter(dose => dose.personId === personId && Date.parse(takenAtOf(dose)) >= now - DAY_MS)
  return uniq([...compact(scheduled), ...medicinesOfDoses(recent, items)])
}

export function quotableQueryOf(medicine: MedicineFacts): QuotableQuery {
  const [name, inn, formName] = [itemName(medicine), medicine.inn, medicine.formName].map(fact =>
    fact?.slice(0, LONGEST_QUERIED_FACT),
  )
  return { productId: medicine.productId, name, inn, form: medicine.form, formName }
}
