import {
  assembleBasket,
  type Basket,
  BASKET_PREFERENCES,
  basketAsPicked,
  type Offer,
  type Sellers,
} from '@sklyanka/core'
import { useQueries, type UseQueryResult } from '@tanstack/react-query'
import { useMemo } from 'react'
import { type CartPreference, useCart } from '@/entities/cart'
import { useWhereabouts } from '@/entities/city'
import { offersQuery, useSellers } from '@/entities/pharmacy'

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
}

const combine = (results: UseQueryResult<Offer[]>[]) => ({
  offers: results.map(result => result.data),
  queries: results.map(({ isError, isFetching, refetch }) => ({ isError, isFetching, refetch })),
})

/** There is no proposal until every line's offers have come: a line that failed to load is not an unavailable one. */
export function useBaskets() {
  const { lines, picks, preference, usesPicks, only24h } = useCart()
  const { origin } = useWhereabouts()
  const { sellers, query } = useSellers(only24h)
  const { offers, queries } = useQueries({ queries: lines.map(line => offersQuery(line.productId)), combine })

  const options = useMemo((): BasketOption[] => {
    if (!sellers || offers.includes(undefined)) return []
    const offered = lines.map((line, index) => ({ ...line, offers: offers[index] ?? [] }))
    const assembled = BASKET_PREFERENCES.map(one => ({
      preference: one,
      basket: one === 'nearest' && !origin ? undefined : assembleBasket(offered, sellers, one),
    }))
    if (Object.keys(picks).length === 0) return assembled
    return [{ preference: 'picked', basket: basketAsPicked(offered, sellers, picks) }, ...assembled]
  }, [lines, offers, origin, picks, sellers])

  const chosen = [usesPicks && 'picked', preference, 'cheapest']
    .map(wanted => options.find(option => option.preference === wanted))
    .find(option => option?.basket)
  const proposal: Proposal | undefined = sellers &&
    chosen?.basket && { options, preference: chosen.preference, basket: chosen.basket, sellers }
  return { proposal, queries: [query, ...queries] }
}
