import { asNeededDose, type CabinetItem, type Dose, type Limit, linkTo, type Reading, toInstant } from '@sklyanka/core'
import { momentAt, sampleItem, stampedDose } from './schedule-samples'

// Times read like `07 23:00`: a day of January 2027 and the clock in Moscow.

export const nightMoment = (dayAndTime: string) => momentAt(`2027-01-${dayAndTime}`)

const syrup = { unit: 'ml', counted: 100, form: 'liquid' } as const
export const PANADOL = sampleItem({ ...syrup, id: 'panadol', customName: 'Панадол', inn: 'Парацетамол' })
export const NUROFEN = sampleItem({ ...syrup, id: 'nurofen', customName: 'Нурофен для детей', inn: 'Ибупрофен' })
export const CEFECON = sampleItem({ id: 'cefecon', customName: 'Цефекон', inn: 'Парацетамол', unit: 'suppository' })

export const CHILD = { id: 'child', name: 'Маша', tint: 'pink' } as const

/** An as-needed dose of the child's. */
export function given(item: CabinetItem, dayAndTime: string, fields: Partial<Dose> = {}): Dose {
  const moment = nightMoment(dayAndTime)
  const takenAt = toInstant(moment.now)
  const intake = { id: `${item.id} ${dayAndTime}`, item, personId: CHILD.id, amount: 5, takenAt }
  return { ...stampedDose(asNeededDose(intake, takenAt), moment), ...fields }
}

export const sampleLimit = (fields: Partial<Limit> = {}): Limit => ({
  ...{ id: 'limit', updatedAt: PANADOL.updatedAt, personId: CHILD.id, medicine: linkTo(PANADOL) },
  ...{ intervalMinutes: 240, mostDoses: 4, remind: false },
  ...fields,
})

export const measured = (value: number, dayAndTime: string, fields: Partial<Reading> = {}): Reading => ({
  ...{ id: `reading ${dayAndTime}`, updatedAt: PANADOL.updatedAt, personId: CHILD.id, type: 'temperature', value },
  ...{ measuredAt: toInstant(nightMoment(dayAndTime).now), utcOffset: 180 },
  ...fields,
})
