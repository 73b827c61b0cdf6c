import { monographSchema, quotableListSchema, quotableRequestSchema, type QuotableTexts } from '@sklyanka/core'
import { defineRoute, guest } from '../http'
import { aboutProduct, requireProduct } from '../products'
import { findQuotableTexts } from './find-quotable'
import { findAlternative, findMonographSections } from './find-texts'

export const monographRoutes = [
  defineRoute({
    ...aboutProduct,
    path: '/products/:id/monograph',
    summary: "A product's texts. A section that the operator has not loaded is left out",
    reply: monographSchema,
    async handle({ context, params }) {
      const product = await requireProduct(context, params.id)
      const sections = await findMonographSections(context, product)
      return {
        product,
        sections,
        alternative: sections.length > 0 ? undefined : await findAlternative(context, product),
      }
    },
  }),

  defineRoute({
    method: 'post',
    path: '/interaction-texts',
    summary:
      "Sections 4.3 and 4.5 of each medicine's instruction, or of one with the same ingredient and route, in order",
    access: guest,
    body: quotableRequestSchema,
    reply: quotableListSchema,
    async handle({ context, body }) {
      const items: QuotableTexts[] = []
      for (const medicine of body.items) items.push(await findQuotableTexts(context, medicine))
      return { items }
    },
  }),
]
