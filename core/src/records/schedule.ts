import { z } from 'zod'
import { doseAmountSchema } from '../amounts'
import { clockTimeSchema, daySchema, instantSchema } from '../time'
import { earlierPartSchema, joinEarlierParts, MAX_EARLIER_PARTS } from './earlier-parts'
import { nameSchema, recordIdSchema, removableFields, removalGroup } from './fields'
import type { KindRules } from './rules'
import { amountsFollowTimes } from './schedule-amounts'
import { byTimeOfDay, fieldsOfPart, MAX_PHASES, SCHEDULE_PARTS } from './schedule-parts'

export const MEALS = ['before', 'with', 'after'] as const

/** What the person was told to take. The last day and the dates of a taper are worked out from it. */
export const scheduleSchema = z.object({
  ...removableFields,
  ...SCHEDULE_PARTS.pack.shape,
  /** When the schedule last moved to a different medicine or strength, rather than to another pack of the same. */
  medicineChangedAt: instantSchema.optional(),
  ...SCHEDULE_PARTS.person.shape,
  ...SCHEDULE_PARTS.amounts.shape,
  /** The amount at each time of day when the amounts were given, where the times have changed since. */
  doseByTimeAsTyped: byTimeOfDay(doseAmountSchema).optional(),
  ...SCHEDULE_PARTS.timing.shape,
  ...SCHEDULE_PARTS.span.shape,
  /** No dose is computed before this instant: the schedule did not exist, or its doses are stored records. */
  effectiveFrom: instantSchema.optional(),
  /** The zone of the phone that set `effectiveFrom`. */
  effectiveZone: nameSchema.optional(),
  meal: z.enum(MEALS).optional(),
  note: nameSchema.optional(),
  remind: z.boolean(),
  /** A second reminder this long after an unanswered first. */
  followUpMinutes: z.int().min(5).max(110).optional(),
  ...SCHEDULE_PARTS.state.shape,
  /** The record whose deletion ended it, and the state to go back to if that is restored. */
  stoppedWith: z.object({ id: recordIdSchema, was: z.enum(['active', 'paused']) }).optional(),
  earlier: z
    .array(earlierPartSchema)
    .max(MAX_EARLIER_PARTS)
    .optional()
    .describe('What each part was before it changed. PUT keeps this by itself'),
  steps: z
    .array(z.object({ from: daySchema, dose: doseAmountSchema }))
    .max(MAX_PHASES - 1)
    .optional()
    .describe('On /schedules only: `phases` by their dates'),
  endTime: clockTimeSchema.optional().describe('On /schedules only: the last dose of a counted course on `endDate`'),
})
export type Schedule = z.infer<typeof scheduleSchema>

// An amount that was typed for one medicine must never be applied to another.
const byMedicine = ({ medicineChangedAt = '' }: Schedule) => medicineChangedAt

export const scheduleRules: KindRules<Schedule> = {
  groups: {
    pack: { fields: ['itemId', 'medicineChangedAt'], rank: byMedicine },
    amounts: { fields: fieldsOfPart('amounts'), rank: byMedicine },
    timing: { fields: fieldsOfPart('timing') },
    span: { fields: fieldsOfPart('span') },
    effect: { fields: ['effectiveFrom', 'effectiveZone'] },
    state: { fields: ['state', 'stoppedWith'] },
    earlier: { fields: ['earlier'], join: (one, other) => ({ earlier: joinEarlierParts(one.earlier, other.earlier) }) },
    removal: removalGroup,
  },
  reshaping: amountsFollowTimes,
  parents: { itemId: 'cabinet' },
  findFault({ pattern, everyN, weekdays, cycle, monthly, times, phases = [], startDate, endDate }) {
    if (pattern === 'every_n' && !everyN) return 'everyN: Required for the pattern every_n'
    if (pattern === 'weekdays' && !weekdays?.length) return 'weekdays: Required for the pattern weekdays'
    if (pattern === 'cycle' && !cycle) return 'cycle: Required for the pattern cycle'
    if (pattern === 'monthly' && !monthly) return 'monthly: Required for the pattern monthly'
    if (new Set(times).size < times.length) return 'times: A time of day is listed twice'
    if (phases.slice(0, -1).some(({ days }) => !days)) return 'phases: Only the last may have no days'
    if (phases.some(({ dose }, index) => !dose !== (index === 0))) return 'phases: All but the first have a dose'
    if (endDate && endDate < startDate) return 'endDate: Must not be before startDate'
    return undefined
  },
}
