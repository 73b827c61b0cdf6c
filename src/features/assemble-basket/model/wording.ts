import {
  type Basket,
  mostInStock,
  type OfferedLine,
  openStateAt,
  type Product,
  type QuotedLine,
  type RequestedLine,
  sellersWithIds,
} from '@sklyanka/core'
import { joinFacts } from '@/entities/dose'
import { productTitle } from '@/entities/order'
import { distanceInWords } from '@/entities/pharmacy'
import { format, t } from '@/shared/i18n'
import type { Proposal } from './useBaskets'

export const lineName = (product: Product | undefined) => (product ? productTitle(product) : t('orders.cart.unnamed'))

/** "2 pharmacies · up to 1.2 km". */
export function tripInWords({ stops }: Basket): string {
  const farthest = stops[stops.length - 1]
  if (!farthest) return t('orders.basket.nothing')
  const distance = farthest.metres !== undefined && distanceInWords(farthest.metres)
  return joinFacts(
    t('orders.basket.pharmacies', { count: stops.length }),
    distance && stops.length > 1 ? t('orders.basket.upTo', { distance }) : distance,
  )
}

/** Empty for a line that is as it was. */
export function changeInWords(asked: RequestedLine, { price, inStock }: QuotedLine): string {
  if (price === undefined || inStock === 0) return t('orders.changed.gone')
  return joinFacts(
    price !== asked.price && t('orders.changed.price', { was: format.money(asked.price), now: format.money(price) }),
    inStock < asked.qty && t('orders.changed.stock', { number: inStock }),
  )
}

/** Empty unless a pharmacy of the basket is known to be closed. */
export function closedInWords({ stops }: Basket, now: number): string {
  const count = stops.filter(({ pharmacy }) => openStateAt(pharmacy, now).state === 'closed').length
  if (count === 0) return ''
  return stops.length === 1 ? t('orders.basket.closed') : t('orders.basket.someClosed', { count })
}

/** `pickedId` is the pharmacy to which the line is held, if it is. */
export function whyUnavailable(
  line: OfferedLine,
  { sellers, products, rejectedIds }: Proposal,
  { pickedId, only24h }: { pickedId: string | undefined; only24h: boolean },
): string {
  if (pickedId) {
    if (only24h && !sellers.has(pickedId)) return t('orders.unavailable.pickedNot24h')
    const number = mostInStock(line, sellersWithIds(sellers, [pickedId]), products)
    return number > 0 ? t('orders.unavailable.onlyThere', { number }) : t('orders.changed.gone')
  }
  const most = mostInStock(line, sellers, products)
  if (most > 0)
    return most < line.qty ? t('orders.unavailable.tooFew', { count: most }) : t('orders.unavailable.elsewhere')
  if (only24h) return t('orders.unavailable.not24h')
  return t(rejectedIds.includes(line.productId) ? 'orders.unavailable.nowhereElse' : 'orders.unavailable.nowhere')
}
