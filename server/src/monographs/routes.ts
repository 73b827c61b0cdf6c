import { haveOneLeaflet, monographSchema } from '@sklyanka/core'
import { defineRoute } from '../http'
import { aboutProduct, requireProduct } from '../products'
import { currentIndex } from '../search'
import { findSections } from './queries'

export const monographRoutes = [
  defineRoute({
    ...aboutProduct,
    path: '/products/:id/monograph',
    summary: "A product's texts. A section that the operator has not loaded is left out",
    reply: monographSchema,
    async handle({ context, params }) {
      const product = await requireProduct(context, params.id)
      const sizes = (await currentIndex(context)).packsOf(product).filter(pack => haveOneLeaflet(product, pack))
      const sections = await findSections(
        context.db,
        product.id,
        sizes.map(({ id }) => id),
      )
      return { product, sections }
    },
  }),
]
