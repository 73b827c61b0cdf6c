import { batchKey, type PackCode, type PrintReading, readTypedExpiry, withdrawnBatchesNear } from '@sklyanka/core'
import { useState } from 'react'
import { finishedGtin, useBarcodeLookup } from '@/entities/verdict'
import { useFormat, useT } from '@/shared/i18n'

/** What the person has entered. It takes the place of what the code, the print or the catalogue gives. */
interface Entries {
  barcode?: string
  hasLeftBarcode?: boolean
  productId?: string
  name?: string
  batch?: string
  skipsBatch?: boolean
  expiry?: string
  count?: string
  unit?: string
  /** Whether the pack is this item of the cabinet. */
  sameness?: { itemId: string; isSame: boolean }
}

/** The pack in the sheet, from its code, its print and the person's entries. */
export function usePackDraft(code: PackCode | undefined, print: PrintReading | undefined) {
  const t = useT()
  const format = useFormat()
  const [entries, setEntries] = useState<Entries>({})
  const [showsFaults, setShowsFaults] = useState(false)

  const gtin = code?.gtin ?? finishedGtin(entries.barcode ?? '', entries.hasLeftBarcode || showsFaults)
  const { data: lookup, isError, isUnanswered } = useBarcodeLookup(gtin)
  const products = lookup?.items ?? []
  // A batch that was read is offered only once it can be compared with the withdrawn ones.
  const readBatch = !code?.batch && !entries.skipsBatch && (lookup || !gtin) ? print?.batch : undefined
  const nearBatches = readBatch ? withdrawnBatchesNear(readBatch, lookup?.withdrawnBatches ?? []) : []
  const givenExpiry = code?.expiry ?? print?.expiry
  const texts = {
    batch: entries.batch ?? code?.batch ?? readBatch ?? '',
    expiry: entries.expiry ?? (givenExpiry ? format.day(givenExpiry, 'dd.MM.yyyy') : ''),
  }
  const batch = batchKey(texts.batch) ? texts.batch.trim() : undefined
  const expiry = readTypedExpiry(texts.expiry)

  return {
    entries,
    enter: (change: Entries) => setEntries(before => ({ ...before, ...change })),
    texts,
    pack: { gtin, batch, expiry },
    lookup,
    isUnanswered,
    isLookingUp: !!gtin && !lookup && !isUnanswered,
    isComparing: !!print?.batch && !!gtin && !lookup && !isError,
    products,
    product: products.find(({ id }) => products.length === 1 || id === entries.productId),
    customName: (products.length === 0 && entries.name?.trim()) || undefined,
    readBatch,
    nearBatches,
    faults: {
      barcode: entries.barcode?.trim() && !gtin ? t('scan.entry.barcodeInvalid') : undefined,
      batch: batch || entries.skipsBatch ? undefined : t('scan.entry.batchRequired'),
      nearBatch: nearBatches.length > 0 && entries.batch === undefined ? t('scan.near.required') : undefined,
      expiry: texts.expiry.trim() && !expiry ? t('cabinet.item.faults.expiry') : undefined,
    },
    showsFaults,
    showFaults: () => setShowsFaults(true),
  }
}

export type PackDraft = ReturnType<typeof usePackDraft>
