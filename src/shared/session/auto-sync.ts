import { MINUTE_MS } from '@sklyanka/core'
import { AppState } from 'react-native'
import { onReconnect } from '../api'
import { onBackgroundRun } from '../background'
import { isAppInSight, onForeground } from '../clock'
import type { HouseholdService, SyncEnding } from '../records'
import { loginRenewed } from './state'

/** An app that is left open asks less often, but still soon shows a dose that someone else has given. */
const WHILE_IDLE = { firstMs: 30_000, longestMs: 2 * MINUTE_MS }
const AFTER_FAILURE = { firstMs: 2000, longestMs: 5 * MINUTE_MS }

/** Doubles with each repeat. The spread keeps phones from all returning at once to a server that has just come back. */
const pause = ({ firstMs, longestMs }: typeof WHILE_IDLE, repeats: number) =>
  Math.min(longestMs, firstMs * 2 ** repeats) * (0.75 + Math.random() / 4)

/** Syncs on opening the app and while it is open, on signing in or reconnecting, after each write and in background runs. */
export const autoSync: HouseholdService = {
  start(household) {
    const sync = () => household.syncNow()
    let failures = 0
    let idleSyncs = 0
    let timer: ReturnType<typeof setTimeout> | undefined

    function planNext({ finished, isRoutine }: SyncEnding) {
      failures = finished ? 0 : failures + 1
      idleSyncs = isRoutine ? idleSyncs + 1 : 0
      clearTimeout(timer)
      timer = setTimeout(
        () => AppState.currentState !== 'background' && household.syncNow({ isRoutine: finished }),
        finished ? pause(WHILE_IDLE, idleSyncs) : pause(AFTER_FAILURE, failures - 1),
      )
    }

    const { lastSyncedAt, unsentCount } = household.syncStatus
    if (isAppInSight() || !lastSyncedAt || unsentCount > 0) void sync()
    return [
      household.onSyncEnded(planNext),
      household.onLocalWrite(sync),
      ...[loginRenewed.listen, onForeground, onReconnect, onBackgroundRun].map(on => on(sync)),
      () => clearTimeout(timer),
    ]
  },
}
