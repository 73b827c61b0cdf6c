import { z } from 'zod'
import { MAX_INGREDIENTS_LENGTH } from './cabinet-item'
import { nameSchema, recordIdSchema, textSchema } from './fields'

/** A medicine, by one of its packs and by its wording, so that the link outlives that pack. */
export const medicineLinkSchema = z.object({
  itemId: recordIdSchema,
  name: nameSchema,
  strength: nameSchema.optional(),
  inn: textSchema(MAX_INGREDIENTS_LENGTH).optional(),
})
export type MedicineLink = z.infer<typeof medicineLinkSchema>
