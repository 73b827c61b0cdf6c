import { z } from 'zod'
import { doseAmountSchema } from '../amounts'
import { clockTimeSchema, daySchema, instantSchema } from '../time'
import { nameSchema, recordFields, recordIdSchema } from './fields'

export const MAX_TIMES_A_DAY = 8

export const scheduleSchema = z.object({
  ...recordFields,
  itemId: recordIdSchema,
  /** Absent for the account's owner. */
  personId: recordIdSchema.optional(),
  dose: doseAmountSchema,
  times: z.array(clockTimeSchema).min(1).max(MAX_TIMES_A_DAY),
  /** Times of day whose amount is not `dose`. */
  doseByTime: z.record(clockTimeSchema, doseAmountSchema).optional(),
  /** From each step's day on, its amount replaces the others. */
  steps: z
    .array(z.object({ from: daySchema, dose: doseAmountSchema }))
    .max(52)
    .optional(),
  pattern: z.enum(['daily', 'every_n', 'weekdays', 'cycle']),
  everyN: z.int().min(1).max(365).optional(),
  /** 1 is Monday and 7 is Sunday. */
  weekdays: z.array(z.int().min(1).max(7)).max(7).optional(),
  cycle: z.object({ daysOn: z.int().min(1).max(365), daysOff: z.int().min(1).max(365) }).optional(),
  startDate: daySchema,
  endDate: daySchema.optional(),
  /** The last time of day on `endDate`, for a course that ends part-way through it. */
  endTime: clockTimeSchema.optional(),
  /** No dose is computed before this instant: earlier ones are stored records. */
  effectiveFrom: instantSchema.optional(),
  /** Such as "after food". */
  note: nameSchema.optional(),
  remind: z.boolean(),
  /** A second reminder this long after an unanswered first. */
  followUpMinutes: z.int().min(5).max(110).optional(),
  state: z.enum(['active', 'paused', 'ended']),
})
export type Schedule = z.infer<typeof scheduleSchema>
