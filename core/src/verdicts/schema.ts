import { z } from 'zod'
import { productSchema, readGtin } from '../products'
import { textSchema } from '../records/fields'
import { daySchema } from '../time'
import { batchKey, MAX_BATCH_LENGTH } from './batch'

export const MAX_PACKS_PER_CHECK = 500

export const typedGtinSchema = z
  .string()
  .max(40)
  .refine(text => readGtin(text) !== undefined, 'A barcode has 8 to 14 digits')

export const packQuerySchema = z.object({
  gtin: typedGtinSchema,
  batch: textSchema(MAX_BATCH_LENGTH).refine(text => batchKey(text) !== '', 'The batch is empty'),
})
export type PackQuery = z.infer<typeof packQuerySchema>

/** A pack that cannot be read is answered "not found", so that it never keeps a whole cabinet from being checked. */
export const packListSchema = z.object({
  items: z
    .array(z.object({ gtin: z.string().max(40), batch: z.string().max(MAX_BATCH_LENGTH) }))
    .max(MAX_PACKS_PER_CHECK),
})

export const verdictSchema = z.enum(['approved', 'recalled', 'suspended', 'not_found'])
export type Verdict = z.infer<typeof verdictSchema>

/** A regulator's letter that changes no verdict but that the person should see. */
export const cautionSchema = z.object({
  kind: z.enum(['other_maker', 'other_form', 'similar_name', 'informational', 'unknown_product']),
  tradeName: z.string(),
  manufacturer: z.string().optional(),
  batch: z.string(),
  action: z.string(),
  reason: z.string().optional(),
  letterNumber: z.string().optional(),
  date: daySchema,
})
export type Caution = z.infer<typeof cautionSchema>

export const checkResultSchema = z.object({
  gtin: z.string(),
  batch: z.string(),
  verdict: verdictSchema,
  statusDate: daySchema.optional(),
  reason: z.string().optional(),
  products: z.array(productSchema),
  expiry: daySchema.optional(),
  cautions: z.array(cautionSchema),
  registryAsOf: daySchema.optional(),
  lettersAsOf: daySchema.optional(),
})
export type CheckResult = z.infer<typeof checkResultSchema>

/** The reply to `GET /products?gtin=`. It names the withdrawn batches, so the app can warn before a batch is typed. */
export const barcodeLookupSchema = z.object({
  items: z.array(productSchema),
  withdrawnBatches: z.array(z.object({ batch: z.string(), verdict: z.enum(['recalled', 'suspended']) })),
  everyBatch: z.enum(['recalled', 'suspended']).optional(),
})
export type BarcodeLookup = z.infer<typeof barcodeLookupSchema>
