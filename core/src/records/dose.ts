import { z } from 'zod'
import { doseAmountSchema } from '../amounts'
import { instantSchema } from '../time'
import { nameSchema, recordFields, recordIdSchema, textSchema, utcOffsetSchema } from './fields'
import type { KindRules } from './rules'

export const MAX_OTHER_INTAKES = 20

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
  actedBy: recordIdSchema.optional().describe('The account that answered it, or that gave it. Set by the server'),
  alsoTaken: z
    .array(z.object({ by: recordIdSchema, at: instantSchema }))
    .max(MAX_OTHER_INTAKES)
    .optional()
    .describe('Other members who marked it taken without knowing of that. Set by the server'),
  takenAt: instantSchema.optional(),
  /** For a dose taken as needed. A scheduled one has its local time in its id. */
  utcOffset: utcOffsetSchema.optional(),
  /** Its place among the item's counts, where a wrong clock has made that differ from when it was taken. */
  countsAt: instantSchema.optional(),
  /** Undone before it was due, and still asked for when its time came. */
  keptAsDue: z.boolean().optional(),
  amount: doseAmountSchema,
  /** For a dose split across two packs: the second, and how much of `amount` came from it. */
  secondItemId: recordIdSchema.optional(),
  secondAmount: doseAmountSchema.optional(),
  // A past dose keeps these when its item changes or goes.
  name: nameSchema.optional(),
  unit: textSchema(50).optional(),
  strength: nameSchema.optional(),
  inn: textSchema(2000).optional(),
})
export type Dose = z.infer<typeof doseSchema>

/** When a dose drew on stock. Undefined unless it was taken. */
export const stockTimeOf = (dose: Dose): string | undefined =>
  dose.status === 'taken' ? (dose.countsAt ?? dose.takenAt ?? dose.actedAt ?? dose.updatedAt) : undefined

/** Taken, skipped or undone. Pending and missed otherwise follow from the clock. */
const isPersonsAnswer = ({ status, actedAt }: Dose) => (status === 'pending' ? !!actedAt : status !== 'missed')

export const doseRules: KindRules<Dose> = {
  rankOfWhole: dose => (isPersonsAnswer(dose) ? '1' : '0'),
  parents: { scheduleId: 'schedules', itemId: 'cabinet', secondItemId: 'cabinet' },
  datedAt(dose) {
    const usedAt = stockTimeOf(dose) ?? ''
    return usedAt > dose.dueAt ? usedAt : dose.dueAt
  },
  findFault({ scheduleId, itemId, name, amount, secondItemId, secondAmount }) {
    if (!scheduleId && !itemId && !name) return 'A dose needs a scheduleId, an itemId or a name'
    if (!secondItemId && !secondAmount) return undefined
    if (!itemId || !secondItemId || secondItemId === itemId) return 'secondItemId: Must name a pack other than itemId'
    return secondAmount && secondAmount < amount ? undefined : 'secondAmount: Must be a part of amount'
  },
}
