import { sortBy } from 'es-toolkit'
import { padGtin } from '../products'
import type { CabinetItem } from '../records'
import { batchKey } from '../verdicts'
import { isSameMedicine, type MedicineFacts } from './identity'
import { packKey } from './recall-watch'

export type PackInHand = MedicineFacts & Pick<CabinetItem, 'batch' | 'expiry'>

function mayBeSamePack(pack: PackInHand, item: CabinetItem) {
  if (packKey(pack) === packKey(item)) return true
  const hasSameBarcode = !!pack.gtin && !!item.gtin && padGtin(pack.gtin) === padGtin(item.gtin)
  if (!hasSameBarcode && !isSameMedicine(pack, item)) return false
  if (pack.batch && item.batch) return batchKey(pack.batch) === batchKey(item.batch)
  // A collected order may have no batch, and an expiry on the month's first day, so only the months are compared.
  return !pack.expiry || !item.expiry || pack.expiry.slice(0, 7) === item.expiry.slice(0, 7)
}

/** The item that a scanned pack may already be, as after a collected order. Only the person can say whether it is. */
export const findPackAtHome = (pack: PackInHand, cabinet: readonly CabinetItem[]): CabinetItem | undefined =>
  sortBy(
    cabinet.filter(item => mayBeSamePack(pack, item)),
    [item => !item.batch, item => item.source !== 'order'],
  )[0]
