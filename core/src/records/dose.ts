import { z } from 'zod'
import { doseAmountSchema } from '../amounts'
import { instantSchema } from '../time'
import { nameSchema, recordFields, recordIdSchema, textSchema } from './fields'

export const doseSchema = z.object({
  ...recordFields,
  /** Absent for a dose taken as needed. */
  scheduleId: recordIdSchema.optional(),
  itemId: recordIdSchema.optional(),
  personId: recordIdSchema.optional(),
  dueAt: instantSchema,
  status: z.enum(['pending', 'taken', 'skipped', 'missed']),
  /** When a person last answered or undid it. */
  actedAt: instantSchema.optional(),
  takenAt: instantSchema.optional(),
  /** Undone before it was due, and still asked for when its time came. */
  keptAsDue: z.boolean().optional(),
  amount: doseAmountSchema,
  // A past dose keeps these when its item changes or goes.
  name: nameSchema.optional(),
  unit: textSchema(50).optional(),
  strength: nameSchema.optional(),
  inn: textSchema(2000).optional(),
})
export type Dose = z.infer<typeof doseSchema>
