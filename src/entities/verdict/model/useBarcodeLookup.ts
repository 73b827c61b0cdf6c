import { lookUpInList } from '@sklyanka/core'
import { skipToken, useQuery } from '@tanstack/react-query'
import { useHasLasted } from '@/shared/clock'
import { fetchBarcodeLookup, ANSWER_WAIT_MS } from '../api/registry'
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
  const isSlow = useHasLasted(asked.isFetching && gtin, ANSWER_WAIT_MS)
  const { isError } = asked
  // An earlier reply outlives a failed request, and may lack a recall that the list has had since.
  return {
    data: (isError && listed.data) || asked.data || listed.data || undefined,
    isError,
    isUnanswered: isError || isSlow,
  }
}
