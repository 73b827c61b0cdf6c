import { z } from 'zod'
import { doseAmountSchema } from '../amounts'
import { clockTimeSchema, daySchema } from '../time'
import { mapSchema, recordIdSchema, textSchema } from './fields'

export const MAX_TIMES_A_DAY = 8
export const MAX_FORMER_TIMES = 16
export const MAX_PHASES = 53
export const MAX_PATTERN_DAYS = 365
export const MAX_PATTERN_MONTHS = 12
/** Enough for any course between the years 1900 and 2199 that a client gives by its dates. */
const MAX_COUNT = 1_000_000

const patternDaysSchema = z.int().min(1).max(MAX_PATTERN_DAYS)

export const byTimeOfDay = <Value extends z.ZodType>(value: Value) =>
  mapSchema(clockTimeSchema, value, MAX_TIMES_A_DAY, 'times of day')

/** The parts of a schedule that decide its doses. A change of one keeps what it was, for the days before. */
export const SCHEDULE_PARTS = {
  pack: z.object({ itemId: recordIdSchema }),
  /** No id means the household's founder. */
  person: z.object({ personId: recordIdSchema.optional() }),
  amounts: z.object({
    dose: doseAmountSchema,
    unit: textSchema(50)
      .min(1)
      .optional()
      .describe("Of every amount here. Amounts changed without a change of `unit` are taken to be in the item's"),
    /** Times of day whose amount is not `dose`. */
    doseByTime: byTimeOfDay(doseAmountSchema).optional(),
    /** Weekdays whose amount is not `dose`. */
    doseByWeekday: mapSchema(z.string().regex(/^[1-7]$/), doseAmountSchema, 7, 'weekdays').optional(),
    phases: z
      .array(z.object({ dose: doseAmountSchema.optional(), days: z.int().min(1).max(MAX_COUNT).optional() }))
      .max(MAX_PHASES)
      .optional()
      .describe('A taper, from `startDate`. A phase with no `dose` has the usual amounts; with no `days`, no end'),
  }),
  timing: z.object({
    times: z.array(clockTimeSchema).min(1).max(MAX_TIMES_A_DAY),
    /** For a time that was moved, the times it replaced. A dose taken at one of those is not asked for again that day. */
    formerTimes: byTimeOfDay(z.array(clockTimeSchema).max(MAX_FORMER_TIMES)).optional(),
    /** Doses that stay at a former time, because their new time had passed when they were moved. */
    keptTimes: z
      .array(z.object({ day: daySchema, time: clockTimeSchema }))
      .max(2 * MAX_TIMES_A_DAY)
      .optional(),
    pattern: z.enum(['daily', 'every_n', 'weekdays', 'cycle', 'monthly']),
    everyN: patternDaysSchema.optional(),
    /** 1 is Monday and 7 is Sunday. */
    weekdays: z.array(z.int().min(1).max(7)).max(7).optional(),
    cycle: z.object({ daysOn: patternDaysSchema, daysOff: patternDaysSchema }).optional(),
    monthly: z
      .object({ day: z.int().min(1).max(31), every: z.int().min(1).max(MAX_PATTERN_MONTHS) })
      .optional()
      .describe('On this `day`, or on the last of a shorter month, once in `every` months'),
  }),
  span: z.object({
    startDate: daySchema,
    startTime: clockTimeSchema.optional().describe('Doses before this on `startDate` count for no length or phase'),
    endDate: daySchema.optional().describe('Inclusive. Replies work it out for a course with a `length` or `phases`'),
    length: z
      .object({ kind: z.enum(['days', 'doses']), count: z.int().min(0).max(MAX_COUNT) })
      .optional()
      .describe('Counted from `startDate`, leaving out pauses'),
  }),
  state: z.object({ state: z.enum(['active', 'paused', 'ended']) }),
}
export type SchedulePart = keyof typeof SCHEDULE_PARTS

export const fieldsOfPart = <Part extends SchedulePart>(part: Part) =>
  Object.keys(SCHEDULE_PARTS[part].shape) as (Part extends Part
    ? keyof z.infer<(typeof SCHEDULE_PARTS)[Part]>
    : never)[]
