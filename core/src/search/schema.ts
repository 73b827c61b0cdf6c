import { z } from 'zod'
import { dosageFormSchema, productSchema } from '../products/schema'
import { typedGtinSchema } from '../verdicts/schema'

export const MAX_SEARCH_LENGTH = 500

export const productsQuerySchema = z
  .object({
    q: z.string().max(MAX_SEARCH_LENGTH).optional().describe('A trade name or an ingredient, as a person types it'),
    gtin: typedGtinSchema.optional(),
  })
  .refine(({ q, gtin }) => (q === undefined) !== (gtin === undefined), 'Give either q or gtin')

export const analoguesQuerySchema = z.object({
  exact: z.stringbool().default(false).describe('Only packs of the same strength and form, under any name'),
})

/** One trade name, standing for all of its strengths, forms, packs and makers. */
const medicineSummarySchema = z.object({
  /** The pack that best fits what was asked. */
  product: productSchema,
  packCount: z.int(),
  strengths: z.array(z.string()),
  forms: z.array(dosageFormSchema),
})
export type MedicineSummary = z.infer<typeof medicineSummarySchema>

export const productListSchema = z.object({ items: z.array(productSchema) })

export const medicineListSchema = productListSchema.extend({ medicines: z.array(medicineSummarySchema) })
export type MedicineList = z.infer<typeof medicineListSchema>

export const searchReplySchema = medicineListSchema.extend({
  /** Nothing is named as typed, and these are the nearest names. */
  isApproximate: z.boolean(),
})
export type SearchReply = z.infer<typeof searchReplySchema>
