import { MINUTE_MS } from '@sklyanka/core'
import { AppState } from 'react-native'
import { onReconnect } from '../api'
import { onForeground } from '../clock'
import { onUserChange } from '../session'
import { onSyncEnded, type SyncEnding, syncNow, syncRoutinely } from './syncing'
import { onLocalWrite } from './writing'

const WHILE_OPEN_MS = 30_000
const FIRST_RETRY_MS = 2000
const LONGEST_RETRY_MS = 5 * MINUTE_MS

/** Doubles with each failure. The spread keeps phones from all returning at once to a server that has just come back. */
const retryDelay = (failures: number) =>
  Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (0.75 + Math.random() / 4)

/** Syncs at launch, on signing in, on return to the app, on reconnecting, after each write, and while the app is open. */
export function startAutoSync() {
  let failures = 0
  let timer: ReturnType<typeof setTimeout> | undefined

  function planNext({ finished }: SyncEnding) {
    failures = finished ? 0 : failures + 1
    clearTimeout(timer)
    timer = setTimeout(
      () => AppState.currentState !== 'background' && (finished ? syncRoutinely() : syncNow()),
      finished ? WHILE_OPEN_MS : retryDelay(failures),
    )
  }

  const stops = [
    onSyncEnded(planNext),
    ...[onUserChange, onForeground, onReconnect, onLocalWrite].map(on => on(syncNow)),
  ]
  void syncNow()
  return () => {
    clearTimeout(timer)
    for (const stop of stops) stop()
  }
}
