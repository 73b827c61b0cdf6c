import { maxBy } from 'es-toolkit'
import { fromThousandths, MAX_QUANTITY, toThousandths } from '../amounts'
import type { Product } from '../products'
import type { CabinetItem } from '../records'
import { medicineOfProduct } from './identity'
import { defaultLowStockAt } from './supply'

export type CabinetItemDraft = Omit<CabinetItem, 'id' | 'updatedAt'>

export interface NewPacks extends Pick<CabinetItem, 'source' | 'countedAt' | 'batch' | 'expiry'> {
  /** One unless given. */
  packs?: number
}

/**
 * Full packs of a product as a cabinet item. If the person's `cabinet` has that product already, the new packs are
 * counted the same way: in drops rather than millilitres, say.
 */
export function itemDraftFromProduct(
  product: Product,
  { packs = 1, ...facts }: NewPacks,
  cabinet: readonly CabinetItem[] = [],
): CabinetItemDraft {
  const earlier = maxBy(
    cabinet.filter(item => item.productId === product.id && item.packQty),
    item => Date.parse(item.updatedAt),
  )
  const packQty = Math.min(earlier?.packQty ?? (product.packQty || 1), MAX_QUANTITY)
  return {
    ...medicineOfProduct(product),
    ...facts,
    unit: earlier?.unit ?? (product.unit || 'piece'),
    packQty,
    counted: Math.min(fromThousandths(toThousandths(packQty) * packs), MAX_QUANTITY),
    lowStockAt: earlier?.lowStockAt ?? defaultLowStockAt(packQty),
    daysAfterOpening: earlier?.daysAfterOpening,
  }
}
