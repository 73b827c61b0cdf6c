import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { logFailure } from '@/shared/events'
import { useAccount } from '@/shared/session'
import { fetchMonograph } from '../api/fetch-monograph'
import { readSavedMonograph, saveMonograph, setViewedAt } from './saved'

/** The saved copy at once, and then the server's. `savedAt` is set while the server's cannot be had. */
export function useMonograph(productId: string) {
  const account = useAccount()
  const saved = useQuery({
    queryKey: ['saved-monograph', account.id, productId],
    queryFn: () => readSavedMonograph(account, productId),
    gcTime: 0,
    retry: false,
  })
  const latest = useQuery({
    queryKey: ['monograph', account.id, productId],
    async queryFn() {
      const monograph = await fetchMonograph(productId)
      // A slow or full disk must not keep the text from being read now.
      saveMonograph(account, monograph, Date.now()).catch(logFailure)
      return monograph
    },
    gcTime: 0,
  })

  useEffect(() => void setViewedAt(account, [productId], Date.now()).catch(logFailure), [account, productId])

  return {
    monograph: latest.data ?? saved.data?.monograph,
    savedAt: latest.error && !latest.data ? saved.data?.savedAt : undefined,
    error: saved.isPending ? null : latest.error,
    retry: latest.refetch,
  }
}
