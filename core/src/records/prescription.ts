import { z } from 'zod'
import { daySchema } from '../time'
import { nameSchema, noteSchema, recordFields, recordIdSchema } from './fields'

export const MAX_PRESCRIPTION_PHOTOS = 5

export const prescriptionSchema = z.object({
  ...recordFields,
  personId: recordIdSchema.optional(),
  title: nameSchema.min(1),
  doctorSpecialty: nameSchema.optional(),
  issuedOn: daySchema,
  validUntil: daySchema.optional(),
  note: noteSchema.optional(),
  /** Photo ids, uploaded yet or not. */
  photoPaths: z.array(recordIdSchema).min(1).max(MAX_PRESCRIPTION_PHOTOS),
})
export type Prescription = z.infer<typeof prescriptionSchema>
