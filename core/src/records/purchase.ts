import { z } from 'zod'
import { nameSchema, recordFields, recordIdSchema } from './fields'

/** A line of the shopping list. */
export const purchaseSchema = z.object({
  ...recordFields,
  name: nameSchema.min(1),
  productId: recordIdSchema.optional(),
  /** The cabinet item that it restocks. */
  itemId: recordIdSchema.optional(),
  packs: z.int().min(1).max(99),
  bought: z.boolean(),
})
export type Purchase = z.infer<typeof purchaseSchema>
