import type { BarcodeLookup } from '@sklyanka/core'
import { t } from '@/shared/i18n'

const BATCHES_NAMED = 6

export function wordWithdrawnBatches(lookup: BarcodeLookup | undefined) {
  const all = lookup?.withdrawnBatches.map(({ batch, through }) => (through ? `${batch}–${through}` : batch)) ?? []
  if (all.length === 0) return undefined
  const named = all.slice(0, BATCHES_NAMED).join(', ')
  const count = all.length - BATCHES_NAMED
  return t('scan.entry.batchList', {
    batches: count > 0 ? t('scan.entry.moreBatches', { batches: named, count }) : named,
  })
}
