import { lookUpInList } from '@sklyanka/core'
import { skipToken, useQuery } from '@tanstack/react-query'
import { fetchBarcodeLookup } from '../api/registry'
import { getWarningList } from './warning-list'

async function lookUpOnPhone(gtin: string) {
  const list = await getWarningList()
  return (list && lookUpInList(list, gtin)) ?? null
}

/** A barcode's medicines and withdrawn batches. Until the server answers, they come from the phone's list, if it has them. */
export function useBarcodeLookup(gtin: string | undefined) {
  const asked = useQuery({
    queryKey: ['barcode', gtin],
    queryFn: gtin ? ({ signal }) => fetchBarcodeLookup(gtin, signal) : skipToken,
  })
  const listed = useQuery({ queryKey: ['listed barcode', gtin], queryFn: gtin ? () => lookUpOnPhone(gtin) : skipToken })
  return { data: asked.data ?? listed.data ?? undefined, isError: asked.isError }
}
