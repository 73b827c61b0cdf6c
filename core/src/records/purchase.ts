import { z } from 'zod'
import { nameSchema, recordIdSchema, removableFields, removalGroup } from './fields'
import type { KindRules } from './rules'

export const MAX_PURCHASE_PACKS = 99

/** A line of the shopping list. */
export const purchaseSchema = z.object({
  ...removableFields,
  name: nameSchema.min(1),
  /** Strength, form, pack and maker in words, so that the list reads the same offline. */
  details: nameSchema.optional(),
  productId: recordIdSchema.optional(),
  /** The cabinet item that it restocks. */
  itemId: recordIdSchema.optional(),
  packs: z.int().min(1).max(MAX_PURCHASE_PACKS),
  /** Another maker's pack, or another size, will do. */
  anyMaker: z.boolean().optional(),
  bought: z.boolean(),
})
export type Purchase = z.infer<typeof purchaseSchema>

export const purchaseRules: KindRules<Purchase> = {
  groups: { product: { fields: ['name', 'details', 'productId', 'itemId'] }, removal: removalGroup },
}
