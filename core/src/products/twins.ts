import { groupBy } from 'es-toolkit'
import { makerWordsOf } from './maker-words'
import type { Product } from './schema'

/** A pack that also stands for those that differ from it only in their barcode. */
export type PackWithTwins = Product & { twinIds?: string[] }

/** `packs` share a name, a strength and a form. A maker takes a new barcode for each new box or registration. */
export function mergeTwins(packs: readonly Product[]): PackWithTwins[] {
  const alike = groupBy(packs, ({ packQty, unit, manufacturer, country }) =>
    [packQty, unit, country, ...makerWordsOf(manufacturer).sort()].join('|'),
  )
  return Object.values(alike).flatMap(twins => {
    const shown = twins.find(twin => twin.isRegistered) ?? twins[0]
    return shown ? { ...shown, twinIds: twins.filter(twin => twin !== shown).map(twin => twin.id) } : []
  })
}
