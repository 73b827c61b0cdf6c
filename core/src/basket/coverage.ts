import { toThousandths } from '../amounts'
import type { Product } from '../products'
import { isAcceptablePack } from './same-medicine'

/** A line of the cart or the shopping list. With `anyMaker`, other packs will do if they hold as much. */
export interface WantedPacks {
  productId: string
  qty: number
  anyMaker?: boolean
}

export type ProductsById = Readonly<Record<string, Product | undefined>>

const sizeOf = ({ packQty }: Product) => toThousandths(packQty || 1)

/**
 * How many of each line's packs these ordered ones make up. No pack counts twice, and it goes first to a line that
 * names it. A line whose product is not in `products` takes only that product.
 */
export function packsCovered(
  lines: readonly WantedPacks[],
  products: ProductsById,
  ordered: readonly { product: Product; qty: number }[],
): number[] {
  const supplies = ordered.map(({ product, qty }) => ({ pack: product, left: qty * sizeOf(product) }))
  const needs = lines.map(line => ({
    ...line,
    wanted: supplies.find(({ pack }) => pack.id === line.productId)?.pack ?? products[line.productId],
    got: 0,
  }))

  for (const reach of ['barcode', 'pack', 'medicine']) {
    for (const need of needs) {
      const { wanted, qty, anyMaker } = need
      for (const supply of supplies) {
        if (!wanted || (reach === 'barcode' && supply.pack.id !== wanted.id)) continue
        const taken = Math.min(supply.left, qty * sizeOf(wanted) - need.got)
        if (taken === 0 || !isAcceptablePack(supply.pack, wanted, anyMaker && reach === 'medicine')) continue
        supply.left -= taken
        need.got += taken
      }
    }
  }
  return needs.map(({ wanted, got }) => (wanted ? Math.floor(got / sizeOf(wanted)) : 0))
}
