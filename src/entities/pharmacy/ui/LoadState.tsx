import { useOnline } from '@/shared/api'
import { ErrorState, LoadingState, OfflineState } from '@/shared/ui'

interface LoadStateProps {
  queries: readonly { isError: boolean; isFetching: boolean; refetch: () => unknown }[]
  offlineHint?: string
}

/** Stands where the server's data will be, until all of it has come. */
export function LoadState({ queries, offlineHint }: LoadStateProps) {
  const isOnline = useOnline()
  const failed = queries.filter(query => query.isError && !query.isFetching)
  const handleRetry = () => failed.forEach(query => query.refetch())
  if (!isOnline) return <OfflineState hint={offlineHint} onRetry={failed.length > 0 ? handleRetry : undefined} />
  return failed.length > 0 ? <ErrorState onRetry={handleRetry} /> : <LoadingState />
}
