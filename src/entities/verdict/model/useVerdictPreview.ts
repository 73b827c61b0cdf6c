import { answerForProduct, batchKey, checkInList, type WatchedPack } from '@sklyanka/core'
import { skipToken, useQuery } from '@tanstack/react-query'
import { useHasLasted } from '@/shared/clock'
import { fetchVerdicts } from '../api/registry'
import { getWarningList } from './warning-list'

const TYPING_PAUSE_MS = 300

/** The answer about a batch that the person has yet to confirm. It is not recorded, kept or watched. */
export function useVerdictPreview({ gtin = '', batch = '', productId }: WatchedPack) {
  const key = gtin && batchKey(batch) && `${gtin}/${batchKey(batch)}`
  const hasPaused = useHasLasted(key, TYPING_PAUSE_MS)

  async function checkOnPhone() {
    const list = await getWarningList()
    return (list && checkInList(list, { gtin, batch })) ?? null
  }

  const asked = useQuery({
    queryKey: ['verdict preview', key],
    queryFn: hasPaused ? () => fetchVerdicts([{ gtin, batch }]) : skipToken,
    gcTime: 0,
  })
  const listed = useQuery({ queryKey: ['listed verdict', key], queryFn: key ? checkOnPhone : skipToken, gcTime: 0 })
  const answer = asked.data?.answers[0] ?? listed.data
  return answer ? answerForProduct(answer, productId) : undefined
}
