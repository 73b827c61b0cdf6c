import { isPlainObject } from 'es-toolkit'
import { z } from 'zod'
import { doseAmountSchema } from '../amounts'
import { clockTimeSchema, daySchema, instantSchema } from '../time'
import { nameSchema, recordFields, recordIdSchema } from './fields'

export const MAX_TIMES_A_DAY = 8
export const MAX_FORMER_TIMES = 16
export const MAX_DOSE_STEPS = 52
export const MAX_PATTERN_DAYS = 365

const patternDaysSchema = z.int().min(1).max(MAX_PATTERN_DAYS)

// Counted before any entry is read, since zod has no limit of its own for a record.
const byTimeOfDay = <Value extends z.ZodType>(value: Value) =>
  z.preprocess(
    (sent, context) => {
      if (isPlainObject(sent) && Object.keys(sent).length > MAX_TIMES_A_DAY)
        context.addIssue(`Expected at most ${MAX_TIMES_A_DAY} times of day`)
      return sent
    },
    z.record(clockTimeSchema, value),
  )

export const scheduleSchema = z.object({
  ...recordFields,
  itemId: recordIdSchema,
  /** Absent for the account's owner. */
  personId: recordIdSchema.optional(),
  dose: doseAmountSchema,
  times: z.array(clockTimeSchema).min(1).max(MAX_TIMES_A_DAY),
  /** Times of day whose amount is not `dose`. */
  doseByTime: byTimeOfDay(doseAmountSchema).optional(),
  /** For a time that was moved, the times it replaced. A dose taken at one of those is not asked for again that day. */
  formerTimes: byTimeOfDay(z.array(clockTimeSchema).max(MAX_FORMER_TIMES)).optional(),
  /** Doses that stay at a former time, because their new time had passed when they were moved. */
  keptTimes: z
    .array(z.object({ day: daySchema, time: clockTimeSchema }))
    .max(2 * MAX_TIMES_A_DAY)
    .optional(),
  /** From each step's day on, its amount replaces the others. */
  steps: z
    .array(z.object({ from: daySchema, dose: doseAmountSchema }))
    .max(MAX_DOSE_STEPS)
    .optional(),
  pattern: z.enum(['daily', 'every_n', 'weekdays', 'cycle']),
  everyN: patternDaysSchema.optional(),
  /** 1 is Monday and 7 is Sunday. */
  weekdays: z.array(z.int().min(1).max(7)).max(7).optional(),
  cycle: z.object({ daysOn: patternDaysSchema, daysOff: patternDaysSchema }).optional(),
  startDate: daySchema,
  endDate: daySchema.optional(),
  /** The time of the last dose on `endDate`. Only a course counted in days or doses has one. */
  endTime: clockTimeSchema.optional(),
  /** No dose is computed before this instant: earlier ones are stored records. */
  effectiveFrom: instantSchema.optional(),
  /** The zone of the phone that set `effectiveFrom`. */
  effectiveZone: nameSchema.optional(),
  /** Such as "after food". */
  note: nameSchema.optional(),
  remind: z.boolean(),
  /** A second reminder this long after an unanswered first. */
  followUpMinutes: z.int().min(5).max(110).optional(),
  state: z.enum(['active', 'paused', 'ended']),
})
export type Schedule = z.infer<typeof scheduleSchema>
