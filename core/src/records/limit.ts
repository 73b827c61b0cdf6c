import { z } from 'zod'
import { doseAmountSchema } from '../amounts'
import { recordIdSchema, removableFields, removalGroup, textSchema } from './fields'
import { medicineLinkSchema } from './medicine-link'
import type { KindRules } from './rules'

/** Within the days whose doses a phone keeps in memory. */
export const MAX_INTERVAL_HOURS = 14 * 24
export const MAX_DOSES_IN_A_DAY = 99

/** What a doctor told one person about one medicine, as they entered it. */
export const limitSchema = z.object({
  ...removableFields,
  personId: recordIdSchema.optional(),
  medicine: medicineLinkSchema,
  usual: z.object({ amount: doseAmountSchema, unit: textSchema(50).min(1) }).optional(),
  intervalMinutes: z
    .int()
    .min(1)
    .max(60 * MAX_INTERVAL_HOURS)
    .optional()
    .describe('The least time between two doses'),
  mostDoses: z.int().min(1).max(MAX_DOSES_IN_A_DAY).optional().describe('In any 24 hours'),
  remind: z.boolean().describe('Notify when the wait after a dose has ended'),
})
export type Limit = z.infer<typeof limitSchema>

export const limitRules: KindRules<Limit> = { groups: { removal: removalGroup } }
