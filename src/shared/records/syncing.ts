import { useShallow } from 'zustand/react/shallow'
import { createSignal, logFailure } from '../events'
import { isLoginLapsed } from '../session'
import { currentAccount, type RecordsState, type SyncProblem, useRecordsState } from './account'
import { LinkError } from './engine'

const statusOf = ({ unsent, refused, lastSyncedAt, repairedAt, syncing, problem }: RecordsState) => ({
  /** Oldest first. */
  unsent,
  unsentCount: unsent.length,
  refused,
  /** Undefined until this phone has fetched the account's records for the first time. */
  lastSyncedAt,
  repairedAt,
  syncing,
  problem,
})
export type SyncStatus = ReturnType<typeof statusOf>

export const useSyncStatus = (): SyncStatus => useRecordsState(useShallow(statusOf))
export const getSyncStatus = (): SyncStatus => statusOf(useRecordsState.getState())

export interface SyncEnding {
  finished: boolean
  /** Only the timer asked for this sync. */
  isRoutine: boolean
}

const syncEnded = createSignal<SyncEnding>()
export const onSyncEnded = syncEnded.listen

/** Fires after each sync that finished, whether or not it brought anything. */
export const onSynced = (listener: (ending: SyncEnding) => unknown) =>
  onSyncEnded(ending => ending.finished && listener(ending))

function problemFrom(error: unknown): SyncProblem {
  if (error instanceof LinkError) return error.problem
  logFailure(error)
  return 'storage'
}

let latest: { run: Promise<void>; outcome: Promise<boolean>; cause: { isRoutine: boolean } } | undefined

async function runSync(cause: { isRoutine: boolean }): Promise<boolean> {
  const account = await currentAccount().catch(logFailure)
  if (!account) return false
  if (isLoginLapsed()) {
    account.show({ problem: 'signedOut' })
    return false
  }

  const run = account.sync()
  if (latest?.run === run) {
    latest.cause.isRoutine &&= cause.isRoutine
    return latest.outcome
  }
  const report = (problem?: SyncProblem) => {
    account.show({ problem, syncing: latest?.run !== run })
    syncEnded.emit({ ...cause, finished: !problem }).catch(logFailure)
    return !problem
  }
  const outcome = run.then(() => undefined, problemFrom).then(report)
  latest = { run, outcome, cause }
  account.show({ syncing: true })
  return outcome
}

/** Sends what is unsent and fetches what is new. It never rejects: false means that it did not finish. */
export const syncNow = () => runSync({ isRoutine: false })
export const syncRoutinely = () => runSync({ isRoutine: true })
