import {
  DAY_MS,
  districtSchema,
  lowestPriceSchema,
  MAX_PRICED_PRODUCTS,
  MINUTE_MS,
  offerSchema,
  pharmacySchema,
  type Product,
  productSchema,
} from '@sklyanka/core'
import { queryOptions } from '@tanstack/react-query'
import { sortBy, uniqBy } from 'es-toolkit'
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

/** An offer for each pharmacy: its best, where it has the pack under several barcodes. */
export const offersQuery = (productId: string, twinIds: string[] = []) =>
  queryOptions({
    queryKey: ['offers', productId, ...twinIds],
    async queryFn() {
      const stocked = twinIds.length > 0 ? await fetchLowestPrices(twinIds.slice(0, MAX_PRICED_PRODUCTS)) : []
      const ids = [productId, ...stocked.map(twin => twin.productId)]
      const lists = await Promise.all(ids.map(id => fetchList('/offers', offerSchema, { productId: id })))
      return uniqBy(sortBy(lists.flat(), [offer => Number(offer.inStock === 0), 'price']), offer => offer.pharmacyId)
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
