import {
  DAY_MS,
  districtSchema,
  lowestPriceSchema,
  MAX_PRICED_PRODUCTS,
  MINUTE_MS,
  type Offer,
  offerListSchema,
  type OfferScope,
  pharmacySchema,
  type Product,
  productSchema,
  variantSchema,
} from '@sklyanka/core'
import { queryOptions } from '@tanstack/react-query'
import type { z } from 'zod'
import { api } from '@/shared/api'

const fetchList = async <Item>(path: string, schema: z.ZodType<Item>, params?: object) =>
  schema.array().parse((await api.get(path, { params })).data.items)

export const pharmaciesQuery = queryOptions({
  queryKey: ['pharmacies'],
  queryFn: () => fetchList('/pharmacies', pharmacySchema),
  staleTime: 10 * MINUTE_MS,
})

/** All of them, searched on the phone: what a person types may be their address. */
export const districtsQuery = queryOptions({
  queryKey: ['districts'],
  queryFn: () => fetchList('/districts', districtSchema),
  staleTime: DAY_MS,
})

const fetchLowestPrices = async (productIds: string[]) =>
  lowestPriceSchema.array().parse((await api.post('/offers/lowest', { productIds })).data.items)

export interface OfferList {
  items: Offer[]
  products: Product[]
}

export const OFFERS_KEY = ['offers'] as const

export const offersQuery = (productId: string, scope: OfferScope) =>
  queryOptions({
    queryKey: [...OFFERS_KEY, productId, scope],
    async queryFn({ client }): Promise<OfferList> {
      const reply = await api.get('/offers', { params: { productId, scope } })
      const { items, products = [] } = offerListSchema.parse(reply.data)
      // An offer is shown only with its pharmacy, which may have joined since they were fetched.
      const known = new Set(client.getQueryData(pharmaciesQuery.queryKey)?.map(({ id }) => id))
      if (items.some(offer => !known.has(offer.pharmacyId)))
        await client.fetchQuery({ ...pharmaciesQuery, staleTime: 0 })
      return { items, products }
    },
    staleTime: MINUTE_MS,
  })

/** Those of the products that some pharmacy has, each at its lowest price. */
export const lowestPricesQuery = (products: readonly Product[]) => {
  const productIds = products.slice(0, MAX_PRICED_PRODUCTS).map(product => product.id)
  return queryOptions({
    queryKey: ['lowest-prices', productIds],
    queryFn: () => fetchLowestPrices(productIds),
    select: prices =>
      prices.flatMap(({ productId, price }) => {
        const product = products.find(({ id }) => id === productId)
        return product ? { product, price } : []
      }),
    enabled: productIds.length > 0,
    staleTime: MINUTE_MS,
  })
}

const productPath = (productId: string) => `/products/${encodeURIComponent(productId)}`

export const productQuery = (productId: string) =>
  queryOptions({
    queryKey: ['product', productId],
    queryFn: async () => productSchema.parse((await api.get(productPath(productId))).data),
    staleTime: DAY_MS,
  })

/** Other packs of the same ingredient, strength and form. */
export const substitutesQuery = (productId: string) =>
  queryOptions({
    queryKey: ['substitutes', productId],
    queryFn: () => fetchList(`${productPath(productId)}/analogues`, productSchema, { exact: true }),
    staleTime: DAY_MS,
  })

export const variantsQuery = (productId: string) =>
  queryOptions({
    queryKey: ['variants', productId],
    queryFn: () => fetchList(`${productPath(productId)}/variants`, variantSchema),
    staleTime: MINUTE_MS,
  })
