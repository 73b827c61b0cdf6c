import {
  analoguesQuerySchema,
  barcodeLookupSchema,
  medicineListSchema,
  productListSchema,
  productsQuerySchema,
  readGtin,
  searchReplySchema,
} from '@sklyanka/core'
import { z } from 'zod'
import { lookUpBarcode } from '../checks'
import { defineRoute, guest } from '../http'
import { aboutProduct, requireProduct } from '../products'
import { currentIndex, searchProducts } from './current-index'

export const searchRoutes = [
  defineRoute({
    method: 'get',
    path: '/products',
    summary: 'Search by name or ingredient, best first; or the medicines under a barcode, with their withdrawn batches',
    access: guest,
    query: productsQuerySchema,
    reply: z.union([searchReplySchema, barcodeLookupSchema]),
    async handle({ context, query: { q = '', gtin } }) {
      return gtin ? lookUpBarcode(context, readGtin(gtin) ?? gtin) : searchProducts(context, q)
    },
  }),

  defineRoute({
    ...aboutProduct,
    path: '/products/:id/packs',
    summary: 'Every strength, form, pack and maker under this trade name',
    reply: productListSchema,
    async handle({ context, params }) {
      const product = await requireProduct(context, params.id)
      return { items: (await currentIndex(context)).packsOf(product) }
    },
  }),

  defineRoute({
    ...aboutProduct,
    path: '/products/:id/analogues',
    summary: 'Other medicines with the same active ingredients',
    query: analoguesQuerySchema,
    reply: medicineListSchema,
    async handle({ context, params, query }) {
      const product = await requireProduct(context, params.id)
      const index = await currentIndex(context)
      return query.exact ? index.substitutesOf(product) : index.analoguesOf(product)
    },
  }),
]
