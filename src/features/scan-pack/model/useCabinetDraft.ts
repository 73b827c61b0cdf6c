import {
  defaultLowStockAt,
  itemDraftFromProduct,
  MAIN_PLACE_ID,
  MAX_QUANTITY,
  padGtin,
  readAmount,
} from '@sklyanka/core'
import { pick, round } from 'es-toolkit'
import { useState } from 'react'
import { getFormerPacks } from '@/entities/cabinet-item'
import { useT } from '@/shared/i18n'
import { newId, useHousehold, useRecords } from '@/shared/records'
import { completeItem, usePackAtHome } from './pack-at-home'
import type { PackDraft } from './usePackDraft'

const MEDICINE = [
  'productId',
  'productName',
  'customName',
  'inn',
  'strength',
  'manufacturer',
  'form',
  'formName',
] as const
const SHARED_BY_PACKS = [...MEDICINE, 'face', 'purposes', 'unit', 'packQty', 'lowStockAt', 'daysAfterOpening'] as const

export interface SavedPack {
  itemId: string
  wasAtHome: boolean
}

/** What the cabinet needs beyond the pack's numbers: its medicine, its count, and whether it is there already. */
export function useCabinetDraft({ pack, entries, product, products, customName }: PackDraft, placeId?: string) {
  const t = useT()
  const household = useHousehold()
  const cabinet = useRecords('cabinet')
  const [id] = useState(newId)
  const source = pack.gtin ? 'scan' : 'manual'

  // Offline, or where the catalogue lacks the barcode, an earlier pack tells what the medicine is.
  const model = product
    ? itemDraftFromProduct(product, { source, countedAt: '' }, [...cabinet, ...getFormerPacks(household)])
    : cabinet.find(item => products.length === 0 && item.gtin && padGtin(item.gtin) === pack.gtin)
  const medicine = model && pick(model, SHARED_BY_PACKS)
  const isDescribed = (pack.batch || entries.skipsBatch) && (pack.gtin || customName)
  const atHome = usePackAtHome(isDescribed ? { ...(medicine ?? { customName }), ...pack } : undefined, id)
  const isSame = atHome && entries.sameness?.itemId === atHome.item.id ? entries.sameness.isSame : undefined
  const same = isSame ? atHome : undefined

  const unit = same?.item.unit ?? medicine?.unit ?? entries.unit ?? 'tablet'
  const countText = entries.count ?? String(same ? round(same.remaining, 3) : (medicine?.packQty ?? ''))
  const counted = readAmount(countText)
  const countFault = counted === undefined ? 'amount' : counted > MAX_QUANTITY && 'tooMuch'

  async function save(): Promise<SavedPack> {
    if (same) {
      await completeItem(household, same.item, pack, entries.count === undefined ? undefined : counted)
      return { itemId: same.item.id, wasAtHome: true }
    }
    const facts = medicine ?? { customName, unit, lowStockAt: defaultLowStockAt(counted ?? 0) }
    const own = { id, source, counted: counted ?? 0, placeId: placeId === MAIN_PLACE_ID ? undefined : placeId } as const
    await household.commitChanges([{ kind: 'cabinet', save: { ...facts, ...pack, ...own } }])
    return { itemId: id, wasAtHome: false }
  }

  return {
    medicine,
    atHome,
    isSame,
    unit,
    countText,
    faults: {
      product: products.length > 0 && !product ? t('scan.result.pickFirst') : undefined,
      name: products.length === 0 && !medicine && !customName ? t('scan.entry.nameRequired') : undefined,
      sameness: atHome && isSame === undefined ? t('scan.same.required') : undefined,
      count: countFault ? t(`cabinet.item.faults.${countFault}`) : undefined,
    },
    save,
  }
}

export type CabinetDraft = ReturnType<typeof useCabinetDraft>
