import { isOrderOpen, lastKnownOrderState, type Purchase, purchasesCovered } from '@sklyanka/core'
import { useQueries } from '@tanstack/react-query'
import { compact, keyBy, uniq } from 'es-toolkit'
import { useOrders } from '@/entities/order'
import { productQuery } from '@/entities/pharmacy'
import { useMoment } from '@/shared/clock'
import { useHousehold } from '@/shared/records'
import { useAccount } from '@/shared/session'

/** How many of each line's packs are in this account's open orders, by the line's id. */
export function useOrderedPacks(toBuy: readonly Purchase[]): ReadonlyMap<string, number> {
  const [account, household] = [useAccount(), useHousehold()]
  const { now } = useMoment()
  const ordered = useOrders()
    .orders.filter(order => (order.householdId ?? account.id) === household.id)
    .flatMap(order => (isOrderOpen(lastKnownOrderState(order, now)) ? order.lines : []))

  // The products tell whether another barcode or maker fills a line. Offline, only its own does.
  const ids = ordered.length > 0 ? uniq(compact(toBuy.map(line => line.productId))) : []
  const products = compact(useQueries({ queries: ids.map(productQuery) }).map(query => query.data))
  const covered = purchasesCovered(
    toBuy,
    keyBy(products, ({ id }) => id),
    ordered,
  )
  return new Map(covered.map(({ line, packs }) => [line.id, packs]))
}
