import { z } from 'zod'
import { sectionTextSchema } from '../monographs/schema'
import { dosageFormSchema } from '../products/schema'
import { daySchema } from '../time'

/** Contraindications and interactions. */
export const QUOTED_SECTIONS = ['4.3', '4.5'] as const
export type QuotedSection = (typeof QUOTED_SECTIONS)[number]

export const LONGEST_QUERIED_FACT = 2000
export const MOST_MEDICINES_ASKED = 20

const quotableSectionSchema = sectionTextSchema.extend({
  number: z.enum(QUOTED_SECTIONS),
  /** The words of its left-out tables, in alphabetical order: enough to say that a table names something. */
  tableWords: z.string().optional(),
})
export type QuotableSection = z.infer<typeof quotableSectionSchema>

const quotableTextSchema = z.object({
  /** Whose instruction it is. */
  name: z.string(),
  form: z.string(),
  /** False for another medicine's, with the same ingredient and route. */
  isOwn: z.boolean(),
  sourceUpdatedAt: daySchema,
  sections: z.array(quotableSectionSchema),
})
export type QuotableText = z.infer<typeof quotableTextSchema>

export const quotableTextsSchema = z.object({
  /** As given, or as the catalogue has them for this product or name. */
  inn: z.string(),
  items: z.array(quotableTextSchema),
  /** Whether the texts have a section on interactions for all its ingredients. */
  isComplete: z.boolean(),
})
export type QuotableTexts = z.infer<typeof quotableTextsSchema>

const factSchema = z.string().max(LONGEST_QUERIED_FACT).optional()

const quotableQuerySchema = z.object({
  productId: factSchema,
  name: factSchema.describe('With inn, form and formName, describes a medicine that is not in the catalogue'),
  inn: factSchema,
  form: dosageFormSchema.optional(),
  formName: factSchema,
})
export type QuotableQuery = z.infer<typeof quotableQuerySchema>

export const quotableRequestSchema = z.object({ items: z.array(quotableQuerySchema).max(MOST_MEDICINES_ASKED) })
export const quotableListSchema = z.object({ items: z.array(quotableTextsSchema) })
