import { z } from 'zod'
import { doseAmountSchema } from '../amounts'
import { clockTimeSchema, daySchema, instantSchema } from '../time'
import { mapSchema, nameSchema, recordIdSchema, removableFields, removalGroup, textSchema } from './fields'
import type { KindRules } from './rules'
import { amountsFollowTimes } from './schedule-amounts'

export const MAX_TIMES_A_DAY = 8
export const MAX_FORMER_TIMES = 16
export const MAX_DOSE_STEPS = 52
export const MAX_PATTERN_DAYS = 365
export const MAX_BREAKS = 20

const patternDaysSchema = z.int().min(1).max(MAX_PATTERN_DAYS)

const byTimeOfDay = <Value extends z.ZodType>(value: Value) =>
  mapSchema(clockTimeSchema, value, MAX_TIMES_A_DAY, 'times of day')

export const scheduleSchema = z.object({
  ...removableFields,
  itemId: recordIdSchema,
  /** When the schedule last moved to a different medicine or strength, rather than to another pack of the same. */
  medicineChangedAt: instantSchema.optional(),
  /** Absent for the account's owner. */
  personId: recordIdSchema.optional(),
  dose: doseAmountSchema,
  unit: textSchema(50)
    .min(1)
    .optional()
    .describe("Of every amount here. Amounts changed without a change of `unit` are taken to be in the item's"),
  times: z.array(clockTimeSchema).min(1).max(MAX_TIMES_A_DAY),
  /** Times of day whose amount is not `dose`. */
  doseByTime: byTimeOfDay(doseAmountSchema).optional(),
  /** The amount at each time of day when the amounts were given, where the times have changed since. */
  doseByTimeAsTyped: byTimeOfDay(doseAmountSchema).optional(),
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
  /** The latest spans during which it was paused or ended. */
  breaks: z
    .array(z.object({ from: instantSchema, until: instantSchema.optional() }))
    .max(MAX_BREAKS)
    .optional(),
  /** The record whose deletion ended it, and the state to go back to if that is restored. */
  stoppedWith: z.object({ id: recordIdSchema, was: z.enum(['active', 'paused']) }).optional(),
})
export type Schedule = z.infer<typeof scheduleSchema>

// An amount that was typed for one medicine must never be applied to another.
const byMedicine = ({ medicineChangedAt = '' }: Schedule) => medicineChangedAt

export const scheduleRules: KindRules<Schedule> = {
  groups: {
    pack: { fields: ['itemId', 'medicineChangedAt'], rank: byMedicine },
    amounts: { fields: ['dose', 'unit', 'doseByTime', 'steps'], rank: byMedicine },
    timing: { fields: ['times', 'formerTimes', 'keptTimes', 'pattern', 'everyN', 'weekdays', 'cycle'] },
    span: { fields: ['startDate', 'endDate', 'endTime'] },
    effect: { fields: ['effectiveFrom', 'effectiveZone'] },
    state: { fields: ['state', 'breaks', 'stoppedWith'] },
    removal: removalGroup,
  },
  reshaping: amountsFollowTimes,
  parents: { itemId: 'cabinet' },
  findFault({ pattern, everyN, weekdays, cycle, times, startDate, endDate }) {
    if (pattern === 'every_n' && !everyN) return 'everyN: Required for the pattern every_n'
    if (pattern === 'weekdays' && !weekdays?.length) return 'weekdays: Required for the pattern weekdays'
    if (pattern === 'cycle' && !cycle) return 'cycle: Required for the pattern cycle'
    if (new Set(times).size < times.length) return 'times: A time of day is listed twice'
    if (endDate && endDate < startDate) return 'endDate: Must not be before startDate'
    return undefined
  },
}
