import { maxBy } from 'es-toolkit'
import { fromThousandths, MAX_QUANTITY, toThousandths } from '../amounts'
import type { Product } from '../products'
import type { CabinetItem } from '../records'
import { medicineOfProduct } from './identity'
import { defaultLowStockAt } from './supply'
import { type MedicineTags, rememberedTagsOf } from './tags'

export type CabinetItemDraft = Omit<CabinetItem, 'id' | 'updatedAt'>

export interface NewPacks extends Pick<CabinetItem, 'source' | 'countedAt' | 'batch' | 'expiry'> {
  /** One unless given. */
  packs?: number
}

export type PackCounting = Pick<
  CabinetItem,
  'productId' | 'updatedAt' | 'unit' | 'packQty' | 'lowStockAt' | 'daysAfterOpening'
>

/** How a product's packs are counted: as the latest one in the `cabinet` is, in drops say, or else as catalogued. */
export function countingOfProduct(product: Product, cabinet: readonly PackCounting[]) {
  const earlier = maxBy(
    cabinet.filter(item => item.productId === product.id && item.packQty),
    item => Date.parse(item.updatedAt),
  )
  const packQty = Math.min(earlier?.packQty ?? (product.packQty || 1), MAX_QUANTITY)
  return {
    unit: earlier?.unit ?? (product.unit || 'piece'),
    packQty,
    lowStockAt: earlier?.lowStockAt ?? defaultLowStockAt(packQty),
    daysAfterOpening: earlier?.daysAfterOpening,
  }
}

/** Full packs of a product as a cabinet item. */
export function itemDraftFromProduct(
  product: Product,
  { packs = 1, ...facts }: NewPacks,
  cabinet: readonly (PackCounting & MedicineTags)[] = [],
): CabinetItemDraft {
  const counting = countingOfProduct(product, cabinet)
  const counted = Math.min(fromThousandths(toThousandths(counting.packQty) * packs), MAX_QUANTITY)
  const medicine = medicineOfProduct(product)
  return { ...medicine, ...rememberedTagsOf(medicine, cabinet), ...counting, ...facts, counted }
}
