import type { Basket, Product, QuotedLine, RequestedLine } from '@sklyanka/core'
import { joinFacts } from '@/entities/dose'
import { productTitle } from '@/entities/order'
import { distanceInWords } from '@/entities/pharmacy'
import { format, t } from '@/shared/i18n'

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
