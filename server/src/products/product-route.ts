import { z } from 'zod'
import type { Context } from '../context'
import { guest, notFound } from '../http'
import { currentCatalogue, publicProduct } from './catalogue'

/** What the routes under `/products/:id` share. */
export const aboutProduct = {
  method: 'get',
  access: guest,
  params: z.object({ id: z.string() }),
  refusals: { 404: 'There is no such product' },
} as const

export async function requireProduct(context: Context, id: string) {
  const product = (await currentCatalogue(context)).withId(id)
  if (!product) throw notFound('There is no such product.')
  return publicProduct(product)
}
