import { z } from 'zod'
import { MAX_QUANTITY, quantitySchema, toParts } from '../amounts'
import { faceSchema } from '../cabinet/face'
import { purposesSchema } from '../cabinet/purposes'
import { dosageFormSchema } from '../products/schema'
import { daySchema, instantSchema } from '../time'
import { nameSchema, noteSchema, recordIdSchema, removableFields, removalGroup, textSchema } from './fields'
import { isUnitFigure, MAX_OTHER_UNITS, unitValues, withUnitFields } from './item-units'
import { extraPhotosSchema, photoValues, takePhotos } from './photo-list'
import type { KindRules } from './rules'

export const MAX_INGREDIENTS_LENGTH = 2000
export const MAX_SET_ASIDE = 20

const unitSchema = textSchema(50).min(1)

export const cabinetItemSchema = z.object({
  ...removableFields,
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
  face: faceSchema.optional(),
  purposes: purposesSchema.optional(),
  batch: textSchema(100).optional(),
  expiry: daySchema.optional(),
  unit: unitSchema,
  packQty: quantitySchema.optional(),
  /** What the person last counted, and when. What remains is derived from this and the doses taken since. */
  counted: quantitySchema,
  countedAt: instantSchema,
  /** Sealed packs that became items of their own when one pack was opened, oldest first. */
  setAside: z
    .array(z.object({ itemId: recordIdSchema, amount: quantitySchema, unit: unitSchema }))
    .max(MAX_SET_ASIDE)
    .optional(),
  /** The ids of those that the count leaves out. One made on a phone that had not heard of them still includes them. */
  countedWithout: z.array(recordIdSchema).max(MAX_SET_ASIDE).optional(),
  lowStockAt: quantitySchema,
  /** The figures that the person gave while the item was counted in other units. A dose in one converts by its `packQty`. */
  otherUnits: z
    .array(z.object({ unit: unitSchema, packQty: quantitySchema.optional(), lowStockAt: quantitySchema.optional() }))
    .max(MAX_OTHER_UNITS)
    .optional(),
  source: z.enum(['scan', 'manual', 'order']),
  note: noteSchema.optional(),
  placeId: recordIdSchema.optional(),
  photoId: recordIdSchema.optional(),
  extraPhotos: extraPhotosSchema,
  openedOn: daySchema.optional(),
  daysAfterOpening: z.int().min(1).max(3650).optional(),
})
export type CabinetItem = z.infer<typeof cabinetItemSchema>

export const itemPhotoIds = ({ photoId, extraPhotos = [] }: Partial<CabinetItem>): string[] => [
  ...new Set(photoId ? [photoId, ...extraPhotos] : extraPhotos),
]

export const cabinetItemRules: KindRules<CabinetItem> = {
  groups: {
    count: {
      fields: ['unit', 'counted', 'countedAt', 'countedWithout'],
      // Of two counts made at one instant, the lower is the safer to believe.
      rank: ({ counted, countedAt }) => countedAt + String(toParts(2 * MAX_QUANTITY - counted)),
    },
    product: {
      fields: ['productId', 'productName', 'manufacturer', 'formName'],
      // Otherwise a merge could give the product that one phone chose the strength of the product that another chose.
      confirms: ['inn', 'strength', 'form', 'gtin'],
    },
    removal: removalGroup,
  },
  reshaping: {
    toValues(item) {
      const { packQty, lowStockAt, otherUnits, photoId, extraPhotos, ...fields } = item
      return { ...fields, ...unitValues(item), ...photoValues(itemPhotoIds(item)) }
    },
    toFields(values, stamps) {
      const { within, others } = takePhotos(values, stamps, 1)
      return { ...withUnitFields(others), photoId: within[0] }
    },
    isKept: isUnitFigure,
  },
}
