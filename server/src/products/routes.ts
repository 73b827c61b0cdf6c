import { productSchema } from '@sklyanka/core'
import { defineRoute } from '../http'
import { aboutProduct, requireProduct } from './product-route'

export const productRoutes = [
  defineRoute({
    ...aboutProduct,
    path: '/products/:id',
    summary: 'One product',
    reply: productSchema,
    handle: ({ context, params }) => requireProduct(context, params.id),
  }),
]
