import {
  assembleBasket,
  type Basket,
  BASKET_PREFERENCES,
  basketAsPicked,
  isLatelyRejected,
  offeredLine,
  type OfferedLine,
  type Order,
  type ProductsById,
  type Sellers,
} from '@sklyanka/core'
import { useQueries, type UseQueryResult } from '@tanstack/react-query'
import { keyBy } from 'es-toolkit'
import { useMemo } from 'react'
import { type CartPreference, useCart } from '@/entities/cart'
import { useWhereabouts } from '@/entities/city'
import { useOrders } from '@/entities/order'
import { type OfferList, offersQuery, useSellers } from '@/entities/pharmacy'
import { useMoment } from '@/shared/clock'

export interface BasketOption {
  preference: CartPreference
  /** "Nearest" has none until we know where the person is. */
  basket: Basket | undefined
}

export interface Proposal {
  options: BasketOption[]
  preference: CartPreference
  basket: Basket
  sellers: Sellers
  /** Every pack that is on offer for the cart. */
  products: ProductsById
  /** The lines for which a pharmacy is left out, by product id. */
  rejectedIds: string[]
}

const combine = (results: UseQueryResult<OfferList>[]) => ({
  offers: results.map(result => result.data),
  queries: results.map(({ isError, isFetching, refetch }) => ({ isError, isFetching, refetch })),
})

/** Leaves out each pharmacy that has rejected an order for such a pack, unless the person has picked it since. */
function withoutRejecters(line: OfferedLine, rejected: readonly Order[], pickedId: string | undefined) {
  const avoided = rejected
    .filter(
      order => order.pharmacyId !== pickedId && order.lines.some(({ productId }) => line.packsNeeded.has(productId)),
    )
    .map(order => order.pharmacyId)
  const offers = line.offers.filter(offer => !avoided.includes(offer.pharmacyId))
  return { ...line, offers, wasRejected: offers.length < line.offers.length }
}

/** There is no proposal until every line's offers have come: a line that failed to load is not an unavailable one. */
export function useBaskets() {
  const { lines, picks, preference, usesPicks, only24h } = useCart()
  const { origin } = useWhereabouts()
  const { sellers, query } = useSellers(only24h)
  const { offers, queries } = useQueries({
    queries: lines.map(line => offersQuery(line.productId, line.anyMaker ? 'medicine' : 'pack')),
    combine,
  })
  const { orders } = useOrders()
  const { now } = useMoment()

  const offered = useMemo(() => {
    const rejected = orders.filter(order => isLatelyRejected(order, now))
    return lines.map((line, index) => {
      const { items = [], products = [] } = offers[index] ?? {}
      return withoutRejecters(offeredLine(line, items, products), rejected, picks[line.productId])
    })
  }, [lines, offers, picks, orders, now])

  const options = useMemo((): BasketOption[] => {
    if (!sellers || offers.includes(undefined)) return []
    const assembled = BASKET_PREFERENCES.map(one => ({
      preference: one,
      basket: one === 'nearest' && !origin ? undefined : assembleBasket(offered, sellers, one),
    }))
    if (Object.keys(picks).length === 0) return assembled
    return [{ preference: 'picked', basket: basketAsPicked(offered, sellers, picks) }, ...assembled]
  }, [offered, offers, origin, picks, sellers])

  const chosen = [usesPicks && 'picked', preference, 'cheapest']
    .map(wanted => options.find(option => option.preference === wanted))
    .find(option => option?.basket)
  const products = keyBy(
    offers.flatMap(list => list?.products ?? []),
    ({ id }) => id,
  )
  const rejectedIds = offered.flatMap(line => (line.wasRejected ? line.productId : []))
  const proposal: Proposal | undefined = sellers &&
    chosen?.basket && { options, preference: chosen.preference, basket: chosen.basket, sellers, products, rejectedIds }
  return { proposal, queries: [query, ...queries] }
}
