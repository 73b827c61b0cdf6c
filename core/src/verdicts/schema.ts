import { z } from 'zod'
import { productSchema, readGtin, wordingKey } from '../products'
import { MAX_NAME_LENGTH, textSchema } from '../records/fields'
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

export const lettersQuerySchema = z.object({
  name: textSchema(MAX_NAME_LENGTH).refine(text => wordingKey(text) !== '', 'The name is empty'),
  batch: packQuerySchema.shape.batch,
})

/** A pack that cannot be read is answered "not found", so that it never keeps a whole cabinet from being checked. */
const listedPackSchema = z.object({
  gtin: z.string().max(40).default(''),
  batch: z.string().max(MAX_BATCH_LENGTH),
  /** Finds the letters where the pack has no barcode, or an unknown one. */
  name: z.string().max(MAX_NAME_LENGTH).optional(),
})
export type ListedPack = z.infer<typeof listedPackSchema>
export const packListSchema = z.object({ items: z.array(listedPackSchema).max(MAX_PACKS_PER_CHECK) })

export const verdictSchema = z.enum(['approved', 'recalled', 'suspended', 'not_found'])
export type Verdict = z.infer<typeof verdictSchema>

const withdrawalSchema = verdictSchema.extract(['recalled', 'suspended'])
export type Withdrawal = z.infer<typeof withdrawalSchema>

/** A row of a regulator's letter, as a person is shown it. */
const letterQuoteSchema = z.object({
  /** What the letter means for the medicine that it names. `lifted` is a permission, or a suspension that one has ended. */
  outcome: z.enum(['recalled', 'suspended', 'counterfeit', 'substandard', 'informational', 'lifted']).optional(),
  tradeName: z.string(),
  /** With the strength. */
  form: z.string().optional(),
  manufacturer: z.string().optional(),
  batch: z.string(),
  /** The whole cell, where it says more than `batch`. */
  batches: z.string().optional(),
  action: z.string(),
  status: z.string().optional(),
  /** The defect or, without one, the status. */
  reason: z.string().optional(),
  letterNumber: z.string().optional(),
  date: daySchema,
  link: z.string().optional(),
})
export type LetterQuote = z.infer<typeof letterQuoteSchema>

/** These lead a pack's screen, and are notified like a recall. */
export const SERIOUS_CAUTIONS = [
  'counterfeit',
  'substandard',
  'other_barcode',
  'similar_batch',
  'other_strength',
  'similar_name',
  'unknown_product',
] as const

/** What changes no verdict, but the person should see. */
export const cautionSchema = letterQuoteSchema.extend({
  // The gravest come first.
  kind: z.enum([...SERIOUS_CAUTIONS, 'other_form', 'other_maker', 'informational']),
  /** The batch was withdrawn by a registry row, so there is no letter to quote. */
  inRegistry: z.boolean().optional(),
})
export type Caution = z.infer<typeof cautionSchema>

const judgementSchema = z.object({
  verdict: verdictSchema,
  statusDate: daySchema.optional(),
  reason: z.string().optional(),
  /** The letters that withdraw the batch, the deciding one first. */
  letters: z.array(letterQuoteSchema).optional(),
  cautions: z.array(cautionSchema),
})
export type Judgement = z.infer<typeof judgementSchema>

const sourceDates = { registryAsOf: daySchema.optional(), lettersAsOf: daySchema.optional() }

export const checkResultSchema = z.object({
  gtin: z.string(),
  batch: z.string(),
  name: z.string().optional(),
  ...judgementSchema.shape,
  products: z.array(productSchema),
  /** By product id, where the barcode names several medicines. The verdict above is then the most severe of these. */
  byProduct: z.record(z.string(), judgementSchema).optional(),
  /** What the registry alone says, where `letters` may have overruled it. */
  registryStatus: verdictSchema.optional(),
  expiry: daySchema.optional(),
  /** The registry has no row for this batch, but has rows for others under the barcode. */
  listsOtherBatches: z.boolean().optional(),
  ...sourceDates,
})
export type CheckResult = z.infer<typeof checkResultSchema>

/** `version` changes whenever an answer could. */
export const checkResultsSchema = z.object({ items: z.array(checkResultSchema), version: z.string().optional() })

export const letterListSchema = z.object({ items: z.array(letterQuoteSchema), lettersAsOf: daySchema.optional() })

/** The reply to `GET /products?gtin=`. It names the withdrawn batches, so the app can warn before a batch is typed. */
export const barcodeLookupSchema = z.object({
  items: z.array(productSchema),
  /** With `through`, the range from `batch` to that one. */
  withdrawnBatches: z.array(z.object({ batch: z.string(), through: z.string().optional(), verdict: withdrawalSchema })),
  everyBatch: withdrawalSchema.optional(),
})
export type BarcodeLookup = z.infer<typeof barcodeLookupSchema>

const letterPlaces = z.array(z.int()).optional()
const listedRows = z
  .array(
    z.object({
      gtin: z.string(),
      batch: z.string(),
      status: verdictSchema.exclude(['not_found']),
      statusDate: daySchema,
      reason: z.string().nullish(),
      expiry: daySchema.nullish(),
    }),
  )
  .optional()

/** All that a phone needs to warn about a pack with no connection. */
export const warningListSchema = z.object({
  version: z.string(),
  ...sourceDates,
  /** A letter's rows about one medicine, with the batch cell of each. */
  letters: z.array(
    z.object({
      tradeName: z.string(),
      form: z.string(),
      manufacturer: z.string(),
      status: z.string(),
      type: z.string(),
      defect: z.string(),
      number: z.string(),
      date: daySchema,
      link: z.string(),
      cells: z.array(z.string()),
    }),
  ),
  /** By barcode, in 14 digits. */
  barcodes: z.record(
    z.string(),
    z.object({
      /** Each with the places in `letters` of those that bear on it. */
      medicines: z.array(
        z.object({
          product: productSchema,
          applies: letterPlaces,
          other_strength: letterPlaces,
          similar_name: letterPlaces,
        }),
      ),
      /** All registry rows of the batches that have ever been withdrawn. */
      rows: listedRows,
      /** The same, of the packs that differ from this one only in their barcode. */
      twinRows: listedRows,
    }),
  ),
})
export type WarningList = z.infer<typeof warningListSchema>
