import { z } from 'zod'
import { quantitySchema } from '../amounts'
import { dosageFormSchema } from '../products/schema'
import { daySchema, instantSchema } from '../time'
import { nameSchema, noteSchema, recordFields, recordIdSchema, textSchema } from './fields'

export const MAX_INGREDIENTS_LENGTH = 2000

export const cabinetItemSchema = z.object({
  ...recordFields,
  productId: recordIdSchema.optional(),
  gtin: textSchema(14).optional(),
  /** What the person typed; it is shown in place of `productName`. */
  customName: nameSchema.optional(),
  // The product's facts are copied in, so that the cabinet reads the same offline.
  productName: nameSchema.optional(),
  inn: textSchema(MAX_INGREDIENTS_LENGTH).optional(),
  strength: nameSchema.optional(),
  manufacturer: nameSchema.optional(),
  form: dosageFormSchema.optional(),
  formName: nameSchema.optional(),
  batch: textSchema(100).optional(),
  expiry: daySchema.optional(),
  unit: textSchema(50).min(1),
  packQty: quantitySchema.optional(),
  /** What the person last counted, and when. What remains is derived from this and the doses taken since. */
  counted: quantitySchema,
  countedAt: instantSchema,
  lowStockAt: quantitySchema,
  source: z.enum(['scan', 'manual', 'order']),
  note: noteSchema.optional(),
  placeId: recordIdSchema.optional(),
  photoId: recordIdSchema.optional(),
  openedOn: daySchema.optional(),
  daysAfterOpening: z.int().min(1).max(3650).optional(),
})
export type CabinetItem = z.infer<typeof cabinetItemSchema>
