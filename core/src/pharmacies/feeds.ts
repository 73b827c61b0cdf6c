import { z } from 'zod'
import { nameSchema, recordIdSchema } from '../records/fields'
import { CITIES } from './cities'
import { pharmacySchema } from './schema'

export const MAX_FEED_PHARMACIES = 5000
export const MAX_FEED_ROWS = 100_000
export const MAX_PACK_PRICE = 20_000_000
export const MAX_PACKS_IN_STOCK = 1_000_000

export const packPriceSchema = z.number().min(0.01).max(MAX_PACK_PRICE)

export const pharmacyEntrySchema = z.object({
  /** The partner's own name for this pharmacy, which stays the same from feed to feed. */
  code: recordIdSchema.trim().min(1),
  name: nameSchema.trim().min(1),
  address: nameSchema.trim().min(1),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  phone: nameSchema.trim().nullish(),
  hours: nameSchema.trim().nullish(),
  is24h: z.boolean().nullish(),
  /** Found from the position unless it is given. */
  city: z.enum(CITIES.map(city => city.code)).nullish(),
})
export type PharmacyEntry = z.infer<typeof pharmacyEntrySchema>

export const partnerPharmacySchema = pharmacySchema.extend({ code: z.string() })

export const offerEntrySchema = z.object({
  gtin: z.string(),
  price: packPriceSchema,
  inStock: z.number().min(0).max(MAX_PACKS_IN_STOCK),
  /** With these a row is one lot, and is left out once it has expired or been withdrawn. */
  batch: z.string().optional(),
  expiry: z.string().optional(),
})
export type OfferEntry = z.infer<typeof offerEntrySchema>

export const feedReportSchema = z.object({
  read: z.int(),
  stored: z.int(),
  /** `line` counts a file's lines, or JSON items, from 1. */
  skipped: z.array(z.object({ line: z.int(), reason: z.string() })),
  warnings: z.array(z.string()),
})
export type FeedReport = z.infer<typeof feedReportSchema>

export const pharmacyFeedReplySchema = feedReportSchema.extend({ items: z.array(partnerPharmacySchema) })
export type PharmacyFeedReply = z.infer<typeof pharmacyFeedReplySchema>
