import { apiErrorOf } from '@/shared/api'
import { ErrorState, OfflineState } from '@/shared/ui'

interface LoadFailureProps {
  error: unknown
  offlineHint?: string
  onRetry: () => unknown
}

/** Any answer but our own server's means that it was not reached. */
export function LoadFailure({ error, offlineHint, onRetry }: LoadFailureProps) {
  const handleRetry = () => void onRetry()
  return apiErrorOf(error) ? (
    <ErrorState onRetry={handleRetry} />
  ) : (
    <OfflineState hint={offlineHint} onRetry={handleRetry} />
  )
}
