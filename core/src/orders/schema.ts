import { z } from 'zod'
import { packPriceSchema, pharmacySchema } from '../pharmacies'
import { productSchema } from '../products/schema'
import { nameSchema, recordIdSchema, textSchema } from '../records/fields'
import { daySchema, instantSchema } from '../time'
import { ORDER_STATES } from './states'

export const MAX_ORDER_LINES = 100
export const MAX_PACKS_PER_LINE = 99
export const PICKUP_CODE_LENGTH = 6

export const orderStateSchema = z.enum(ORDER_STATES)
const packsSchema = z.int().min(1).max(MAX_PACKS_PER_LINE)

const requestedLineSchema = z.object({
  pharmacyId: recordIdSchema,
  productId: recordIdSchema,
  qty: packsSchema,
  /** The price of one pack that the person saw. */
  price: packPriceSchema,
})
export type RequestedLine = z.infer<typeof requestedLineSchema>

export const orderRequestSchema = z.object({
  /** Made by the phone for each basket that is confirmed, and kept when the request is sent again. */
  id: recordIdSchema,
  lines: z
    .array(requestedLineSchema)
    .min(1)
    .max(MAX_ORDER_LINES)
    .refine(
      lines => new Set(lines.map(line => `${line.pharmacyId}\0${line.productId}`)).size === lines.length,
      'A product is listed twice for one pharmacy',
    ),
})
export type OrderRequest = z.infer<typeof orderRequestSchema>

/** What a requested line would get now. It has no price if the offer is gone. */
const quotedLineSchema = requestedLineSchema.extend({ price: z.number().optional(), inStock: z.int() })
export type QuotedLine = z.infer<typeof quotedLineSchema>

/** The 409 reply to `POST /orders`. It quotes every requested line, in order; nothing was reserved. */
export const quoteChangedSchema = z.object({
  error: z.object({ code: z.literal('quote_changed'), message: z.string(), quote: z.array(quotedLineSchema) }),
})

/** A collected order has a line for each batch that was handed over. */
const lineFields = {
  productId: z.string(),
  qty: z.int(),
  price: z.number(),
  batch: z.string().optional(),
  expiry: daySchema.optional(),
}

const orderFields = {
  id: z.string(),
  /** What the pharmacy finds the order by. The pickup code then proves whose it is. */
  number: z.int(),
  pharmacyId: z.string(),
  state: orderStateSchema,
  /** The pharmacy's words, if it rejected the order and said why. */
  reason: z.string().optional(),
  /** Set on an order that is rejected because the pharmacy never answered. */
  unanswered: z.boolean().optional(),
  /** Set on one that is rejected because the pharmacy confirmed it and never made it ready. */
  neverReadied: z.boolean().optional(),
  holdUntil: z.string().optional(),
  total: z.number(),
  createdAt: z.string(),
  /** When it reached its state. */
  updatedAt: z.string(),
}

const orderLineSchema = z.object({ ...lineFields, product: productSchema })
export type OrderLine = z.infer<typeof orderLineSchema>

export const orderSchema = z.object({
  ...orderFields,
  /** The `id` of the request that placed it, by which a phone that lost the reply learns that it went through. */
  requestId: z.string(),
  householdId: z.string().optional().describe("Whose cabinet the packs go to, if not the buyer's own"),
  pickupCode: z.string(),
  pharmacy: pharmacySchema,
  lines: z.array(orderLineSchema),
  leftOut: z.array(orderLineSchema).optional().describe('Packs that were reserved and not handed over'),
})
export type Order = z.infer<typeof orderSchema>

/** An order as its pharmacy sees it: without the buyer or the pickup code. */
export const partnerOrderSchema = z.object({
  ...orderFields,
  /** The partner's own code for the pharmacy. */
  code: z.string(),
  lines: z.array(z.object({ ...lineFields, gtin: z.string(), name: z.string() })),
})
export type PartnerOrder = z.infer<typeof partnerOrderSchema>

const collectedLineSchema = z.object({
  productId: recordIdSchema,
  qty: packsSchema,
  batch: textSchema(100).trim().min(1),
  expiry: daySchema,
})
export type CollectedLine = z.infer<typeof collectedLineSchema>

export const orderStepSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('rejected'), reason: nameSchema.trim().nullish() }),
  z.object({ state: z.literal('ready'), holdUntil: instantSchema.nullish() }),
  z.object({
    state: z.literal('collected'),
    pickupCode: z.string().trim().max(20),
    lines: z
      .array(collectedLineSchema)
      .min(1)
      .max(5 * MAX_ORDER_LINES),
  }),
  // The states that no pharmacy may set are well-formed too, and are refused as wrong steps.
  z.object({ state: orderStateSchema.exclude(['rejected', 'ready', 'collected']) }),
])
export type OrderStep = z.infer<typeof orderStepSchema>
