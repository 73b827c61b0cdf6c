import { sortBy } from 'es-toolkit'
import { fromKopecks, isSameUnit, toKopecks, toThousandths } from '../amounts'
import type { Product } from '../products'

export interface PricedProduct {
  product: Product
  /** For one pack. */
  price: number
}

/** To the kopeck, as it is shown. Undefined for a pack of unknown size. */
export const pricePerUnit = (price: number, { packQty }: Pick<Product, 'packQty'>): number | undefined =>
  packQty > 0 ? fromKopecks(Math.max(1, Math.round(toKopecks(price) / packQty))) : undefined

/** Those that cost less for the same unit, cheapest first. A millilitre is never compared with an ampoule. */
export function cheaperPerUnit(own: PricedProduct, others: readonly PricedProduct[]): PricedProduct[] {
  const perUnit = ({ price, product }: PricedProduct) => pricePerUnit(price, product) ?? NaN
  const cheaper = others.filter(
    other =>
      other.product.id !== own.product.id &&
      isSameUnit(other.product.unit, own.product.unit) &&
      perUnit(other) < perUnit(own),
  )
  return sortBy(cheaper, [perUnit, 'price'])
}

/** The fewest packs of `other` that hold as much as `qty` packs of `own`. */
export const packsToMatch = (qty: number, own: Pick<Product, 'packQty'>, other: Pick<Product, 'packQty'>): number =>
  Math.ceil((qty * toThousandths(own.packQty)) / toThousandths(other.packQty))

/** The most packs of `other` that hold no more than `qty` packs of `own`. */
export const packsWithin = (qty: number, own: Pick<Product, 'packQty'>, other: Pick<Product, 'packQty'>): number =>
  own.packQty === other.packQty ? qty : Math.floor((qty * toThousandths(own.packQty)) / toThousandths(other.packQty))
