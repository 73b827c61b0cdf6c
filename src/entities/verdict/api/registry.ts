import {
  barcodeLookupSchema,
  type CheckResult,
  checkResultSchema,
  checkResultsSchema,
  listedPackOf,
  MAX_PACKS_PER_CHECK,
  MINUTE_MS,
  warningListSchema,
  type WatchedPack,
} from '@sklyanka/core'
import { chunk } from 'es-toolkit'
import { api } from '@/shared/api'

/** A request goes on after this, but the person is no longer kept waiting for it. */
export const ANSWER_WAIT_MS = 3000

// Every reply is parsed, since a captive portal answers 200 too.

/** With no packs, it only asks for the version of the server's data. */
export async function fetchVerdicts(packs: readonly WatchedPack[]) {
  const requests = packs.length > 0 ? chunk(packs.map(listedPackOf), MAX_PACKS_PER_CHECK) : [[]]
  const replies = await Promise.all(
    requests.map(async items => checkResultsSchema.parse((await api.post<unknown>('/checks', { items })).data)),
  )
  return { answers: replies.flatMap(({ items }) => items), version: replies[0]?.version }
}

/** A check by barcode that the person asked for. The server records these. */
export async function fetchVerdict({ gtin, batch }: WatchedPack): Promise<CheckResult> {
  return checkResultSchema.parse((await api.get<unknown>('/checks', { params: { gtin, batch } })).data)
}

export async function fetchBarcodeLookup(gtin: string, signal: AbortSignal) {
  return barcodeLookupSchema.parse((await api.get<unknown>('/products', { params: { gtin }, signal })).data)
}

export async function fetchWarningList() {
  return warningListSchema.parse((await api.get<unknown>('/warnings', { timeout: 2 * MINUTE_MS })).data)
}
