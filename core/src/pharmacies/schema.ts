import { z } from 'zod'
import { productSchema } from '../products/schema'
import { recordIdSchema } from '../records/fields'
import { HOUR_MS } from '../time'

export const pharmacySchema = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  lat: z.number(),
  lon: z.number(),
  /** As the pharmacy wrote it, and empty if it gave none. `readPharmacyPhones` tells what can be dialled. */
  phone: z.string(),
  /** As the pharmacy wrote them, and empty if it gave none. `openStateAt` judges them. */
  hours: z.string(),
  is24h: z.boolean(),
  city: z.string(),
})
export type Pharmacy = z.infer<typeof pharmacySchema>

/** A pharmacy whose feed has been silent for this long has no offers. */
export const OFFER_LIFETIME_MS = 48 * HOUR_MS

export const offerSchema = z.object({
  pharmacyId: z.string(),
  productId: z.string(),
  /** Roubles for one pack. */
  price: z.number(),
  /** Packs that can be reserved now: the feed's, less open reservations. It can be 0. */
  inStock: z.int(),
  /** When the pharmacy last sent its feed. */
  updatedAt: z.string(),
})
export type Offer = z.infer<typeof offerSchema>

const OFFER_SCOPES = ['barcode', 'pack', 'medicine'] as const
export type OfferScope = (typeof OFFER_SCOPES)[number]

export const offersQuerySchema = z.object({
  productId: recordIdSchema,
  scope: z
    .enum(OFFER_SCOPES)
    .default('barcode')
    .describe('`pack` adds the same pack under other barcodes, and `medicine` every maker and pack size'),
})

export const offerListSchema = z.object({
  items: z.array(offerSchema),
  products: z
    .array(productSchema)
    .optional()
    .describe('This one and those that the offers name, unless the scope is `barcode`'),
})

/** One strength, volume and form of a medicine. */
export const variantSchema = z.object({
  product: productSchema,
  packCount: z.int(),
  lowestPrice: z.number().optional().describe('Of any of its packs. Absent if none can be reserved'),
})
export type Variant = z.infer<typeof variantSchema>

export const MAX_PRICED_PRODUCTS = 500
export const lowestPricesRequestSchema = z.object({
  productIds: z.array(recordIdSchema).min(1).max(MAX_PRICED_PRODUCTS),
})

export const lowestPriceSchema = offerSchema.pick({ productId: true, price: true })

export const districtSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** The administrative area in full (Западный) and as people shorten it (ЗАО). Either may be empty. */
  okrug: z.string(),
  okrugAbbr: z.string(),
  lat: z.number(),
  lon: z.number(),
})
export type District = z.infer<typeof districtSchema>

/** A GeoJSON MultiPolygon: longitude comes first. */
const cityOutlineSchema = z.object({
  type: z.literal('MultiPolygon'),
  coordinates: z.array(z.array(z.array(z.array(z.number())))),
})
export type CityOutline = z.infer<typeof cityOutlineSchema>

export const citySchema = z.object({
  code: z.string(),
  name: z.string(),
  nameEn: z.string(),
  lat: z.number(),
  lon: z.number(),
  canReserve: z.boolean(),
  /** Only Moscow has one, once its districts are imported. */
  outline: cityOutlineSchema.optional(),
})
export type City = z.infer<typeof citySchema>
