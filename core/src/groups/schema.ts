import { z } from 'zod'

export const MOST_GROUPS_ASKED = 100

/** The top level of the ATC classification: the first letter of a code. */
export const ATC_GROUPS = ['A', 'B', 'C', 'D', 'G', 'H', 'J', 'L', 'M', 'N', 'P', 'R', 'S', 'V'] as const

/** `varies`: it depends on something that the catalogue does not give, such as the pack. */
const dispensingSchema = z.enum(['prescription', 'hospital', 'over_the_counter', 'varies'])
export type Dispensing = z.infer<typeof dispensingSchema>

/** What the register of medicines says of a product. What it does not say is left out. */
const productGroupSchema = z.object({
  productId: z.string(),
  atc: z.string().optional(),
  group: z.enum(ATC_GROUPS).optional(),
  dispensing: dispensingSchema.optional(),
})
export type ProductGroup = z.infer<typeof productGroupSchema>

export const productGroupListSchema = z.object({ items: z.array(productGroupSchema) })

export const groupsQuerySchema = z.object({
  productIds: z
    .string()
    .refine(ids => ids.split(',').length <= MOST_GROUPS_ASKED, `Give up to ${MOST_GROUPS_ASKED} ids`)
    .describe(`Up to ${MOST_GROUPS_ASKED}, separated by commas`),
})
