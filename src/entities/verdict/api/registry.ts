import { barcodeLookupSchema, type CheckResult, checkResultSchema, MAX_PACKS_PER_CHECK } from '@sklyanka/core'
import { useQuery } from '@tanstack/react-query'
import { chunk } from 'es-toolkit'
import { z } from 'zod'
import { api } from '@/shared/api'

const answersSchema = z.object({ items: z.array(checkResultSchema) })

interface Pack {
  gtin: string
  batch?: string
}

// Every reply is parsed, since a captive portal answers 200 too.

/** A check that the person asked for. The server records these. */
export async function fetchVerdict({ gtin, batch }: Pack): Promise<CheckResult> {
  const { data } = await api.get<unknown>('/checks', { params: { gtin, batch } })
  return checkResultSchema.parse(data)
}

export async function fetchVerdicts(packs: readonly Pack[]): Promise<CheckResult[]> {
  const replies = await Promise.all(
    chunk(packs, MAX_PACKS_PER_CHECK).map(some =>
      api.post<unknown>('/checks', { items: some.map(({ gtin, batch = '' }) => ({ gtin, batch })) }),
    ),
  )
  return replies.flatMap(({ data }) => answersSchema.parse(data).items)
}

export const useBarcodeLookup = (gtin: string | undefined) =>
  useQuery({
    queryKey: ['barcode', gtin],
    queryFn: async ({ signal }) =>
      barcodeLookupSchema.parse((await api.get<unknown>('/products', { params: { gtin }, signal })).data),
    enabled: !!gtin,
  })
