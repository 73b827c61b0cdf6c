import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { logFailure } from '@/shared/events'
import { useUser } from '@/shared/session'
import { fetchMonograph } from '../api/fetch-monograph'
import { readerOf, readSavedMonograph, saveMonograph, setViewedAt } from './saved'

/** The saved copy at once, and then the server's. `savedAt` is set while the server's cannot be had. */
export function useMonograph(productId: string) {
  const reader = readerOf(useUser())
  const saved = useQuery({
    queryKey: ['saved-monograph', reader, productId],
    queryFn: () => readSavedMonograph(reader, productId),
    gcTime: 0,
    retry: false,
  })
  const latest = useQuery({
    queryKey: ['monograph', reader, productId],
    async queryFn() {
      const monograph = await fetchMonograph(productId)
      // A full disk must not keep the text from being read now.
      await saveMonograph(reader, monograph, Date.now()).catch(logFailure)
      return monograph
    },
    gcTime: 0,
  })

  useEffect(() => void setViewedAt([productId], Date.now(), reader).catch(logFailure), [productId, reader])

  return {
    monograph: latest.data ?? saved.data?.monograph,
    savedAt: latest.error && !latest.data ? saved.data?.savedAt : undefined,
    error: saved.isPending ? null : latest.error,
    retry: latest.refetch,
  }
}
