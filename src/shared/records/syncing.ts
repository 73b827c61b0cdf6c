import type { Departure, SyncReplyBody } from '@sklyanka/core'
import { createSignal, logFailure } from '../events'
import { LinkError, type RecordsView } from './engine'

export type SyncProblem = LinkError['problem'] | 'storage'

export interface SyncProgress {
  syncing: boolean
  /** Why the last sync did not finish. */
  problem: SyncProblem | undefined
}

export interface SyncEnding {
  finished: boolean
  /** Only the timer asked for this sync. */
  isRoutine: boolean
  /** The server's last reply, if the sync finished. */
  reply?: SyncReplyBody
  /** Why the account is no longer in the household. */
  departure?: Departure
}

export const syncStatusOf = (view: RecordsView & SyncProgress) => ({
  /** Oldest first. */
  unsent: view.unsent,
  unsentCount: view.unsent.length,
  refused: view.refused,
  /** Undefined until this phone has fetched the household's records for the first time. */
  lastSyncedAt: view.lastSyncedAt,
  /** The same, but undefined too while older doses are still on their way. */
  historySyncedAt: view.lacksHistory ? undefined : view.lastSyncedAt,
  repairedAt: view.repairedAt,
  syncing: view.syncing,
  problem: view.problem,
})
export type SyncStatus = ReturnType<typeof syncStatusOf>

interface SyncRunnerOptions {
  sync: () => Promise<SyncReplyBody>
  isOpen: () => boolean
  isSignedOut: () => boolean
  onProgress: (progress: Partial<SyncProgress>) => void
}

/** Runs the engine's sync and tells how it went. Callers who share one sync share its outcome. */
export function createSyncRunner({ sync, isOpen, isSignedOut, onProgress }: SyncRunnerOptions) {
  const ended = createSignal<SyncEnding>()
  let latest: { work: Promise<unknown>; outcome: Promise<boolean>; cause: { isRoutine: boolean } } | undefined

  function problemFrom(error: unknown): SyncProblem {
    if (error instanceof LinkError) return error.problem
    if (isOpen()) logFailure(error)
    return 'storage'
  }

  async function run(cause: { isRoutine: boolean }): Promise<boolean> {
    if (!isOpen()) return false
    if (isSignedOut()) {
      onProgress({ problem: 'signedOut' })
      return false
    }

    const work = sync()
    if (latest?.work === work) {
      latest.cause.isRoutine &&= cause.isRoutine
      return latest.outcome
    }
    const report = (problem: SyncProblem | undefined, news: Pick<SyncEnding, 'reply' | 'departure'>) => {
      onProgress({ problem, syncing: latest?.work !== work })
      ended.emit({ ...cause, finished: !problem, ...news }).catch(logFailure)
      return !problem
    }
    const outcome = work.then(
      reply => report(undefined, { reply }),
      (error: unknown) => report(problemFrom(error), error instanceof LinkError ? { departure: error.departure } : {}),
    )
    latest = { work, outcome, cause }
    onProgress({ syncing: true })
    return outcome
  }

  return { run, onEnded: ended.listen }
}
