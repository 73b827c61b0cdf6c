import { logFailure } from '@/shared/events'

/** Runs never overlap, and all calls made during one run share the next. */
export function oneAtATime(work: () => Promise<void>) {
  let latest = Promise.resolve()
  let isQueued = false
  return () => {
    if (!isQueued) {
      isQueued = true
      latest = latest.then(() => {
        isQueued = false
        return work().catch(logFailure)
      })
    }
    return latest
  }
}
