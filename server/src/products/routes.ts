import { productSchema } from '@sklyanka/core'
import { z } from 'zod'
import { defineRoute, guest, notFound } from '../http'
import { currentCatalogue, publicProduct } from './catalogue'

export const productRoutes = [
  defineRoute({
    method: 'get',
    path: '/products/:id',
    summary: 'One product',
    access: guest,
    params: z.object({ id: z.string() }),
    reply: productSchema,
    refusals: { 404: 'There is no such product' },
    async handle({ context, params }) {
      const product = (await currentCatalogue(context)).withId(params.id)
      if (!product) throw notFound('There is no such product.')
      return publicProduct(product)
    },
  }),
]
