import { z } from 'zod'
import { nameSchema, recordFields, recordIdSchema } from './fields'

export const MAX_PURCHASE_PACKS = 99

/** A line of the shopping list. */
export const purchaseSchema = z.object({
  ...recordFields,
  name: nameSchema.min(1),
  /** Strength, form, pack and maker in words, so that the list reads the same offline. */
  details: nameSchema.optional(),
  productId: recordIdSchema.optional(),
  /** The cabinet item that it restocks. */
  itemId: recordIdSchema.optional(),
  packs: z.int().min(1).max(MAX_PURCHASE_PACKS),
  bought: z.boolean(),
})
export type Purchase = z.infer<typeof purchaseSchema>
