import { z } from 'zod'
import { productSchema } from '../products/schema'
import { daySchema } from '../time'

export const SECTION_KINDS = ['instructions', 'composition', 'usage', 'dosage', 'contraindications'] as const
export type SectionKind = (typeof SECTION_KINDS)[number]

export const monographSectionSchema = z.object({
  productId: z.string(),
  kind: z.enum(SECTION_KINDS),
  /** Plain text, with an empty line between paragraphs. */
  text: z.string(),
  sourceUpdatedAt: daySchema,
})
export type MonographSection = z.infer<typeof monographSectionSchema>

export const monographSchema = z.object({ product: productSchema, sections: z.array(monographSectionSchema) })
export type Monograph = z.infer<typeof monographSchema>
