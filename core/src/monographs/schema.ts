import { z } from 'zod'
import { productSchema } from '../products/schema'
import { daySchema } from '../time'

export const SECTION_KINDS = ['instructions', 'composition', 'usage', 'dosage', 'contraindications'] as const
export type SectionKind = (typeof SECTION_KINDS)[number]

export const sectionTextSchema = z.object({
  /** Plain text, with an empty line between paragraphs. */
  text: z.string(),
  /** The places of the paragraphs that are subheadings, from 0. Only a product summary has them. */
  subheadings: z.array(z.int()).optional(),
})
export type SectionText = z.infer<typeof sectionTextSchema>

const monographSectionSchema = sectionTextSchema.extend({
  productId: z.string(),
  kind: z.enum(SECTION_KINDS),
  sourceUpdatedAt: daySchema,
})
export type MonographSection = z.infer<typeof monographSectionSchema>

export const monographSchema = z.object({
  product: productSchema,
  sections: z.array(monographSectionSchema),
  /** Where there are no sections, another product with the same ingredients that has some. */
  alternative: productSchema.optional(),
})
export type Monograph = z.infer<typeof monographSchema>
