import { fromThousandths, toThousandths } from '../amounts'
import type { CabinetItemDraft } from './draft'

/** How an amount divides into the pack in use and whole sealed ones. Undefined for one pack or less. */
export function divideIntoPacks(remaining: number, packQty?: number): { opened: number; sealed: number } | undefined {
  const [all, pack] = [toThousandths(remaining), toThousandths(packQty ?? 0)]
  if (!pack || all <= pack) return undefined
  const opened = all % pack || pack
  return { opened: fromThousandths(opened), sealed: fromThousandths(all - opened) }
}

/**
 * Takes an item that has just been given `openedOn`, and parts the sealed packs from it, since they keep their printed
 * expiry. `opened` is to be saved under the item's own id, so that its schedules draw on the pack in use.
 */
export function splitOpenedPack(
  item: CabinetItemDraft,
  remaining: number,
  countedAt: string,
): { opened: CabinetItemDraft; sealed?: CabinetItemDraft } {
  const parts = divideIntoPacks(remaining, item.packQty)
  if (!parts) return { opened: item }
  return {
    opened: { ...item, counted: parts.opened, countedAt },
    sealed: { ...item, counted: parts.sealed, countedAt, openedOn: undefined, photoId: undefined },
  }
}
