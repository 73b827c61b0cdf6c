import { changesSchema, LONGEST_WAIT_MS } from '@sklyanka/core'
import { delay, noop } from 'es-toolkit'
import { AppState } from 'react-native'
import { api } from '../api'
import { isAppInSight } from '../clock'
import { type Household, type HouseholdService, perHousehold } from '../records'
import { type Account, perAccount } from './account'

const TIMEOUT_MS = LONGEST_WAIT_MS + 10_000
const PAUSE = { firstMs: 250, longestMs: 30_000 }

/** The version that the last sync reached. There is none after a failure, or where nobody else can write. */
const reachedOf = perHousehold((): { version?: string } => ({}))

const syncEnded = (household: Household) =>
  new Promise<void>(resolve => {
    const stop = household.onSyncEnded(() => resolve(stop()))
  })

async function catchUp(household: Household, version: string | undefined) {
  // The change may be this phone's own write, whose reply is still on its way.
  if (household.syncStatus.syncing) await syncEnded(household)
  const reached = reachedOf(household).version
  if (reached && reached !== version) await household.syncNow({ isRoutine: true })
}

async function followChanges(account: Account, signal: AbortSignal) {
  let since: string | undefined
  for (let pauseMs = PAUSE.firstMs; !signal.aborted;) {
    const request = api.get('/changes', { params: { since }, senderId: account.id, signal, timeout: TIMEOUT_MS })
    const changes = changesSchema.safeParse((await request.catch(() => undefined))?.data).data
    if (changes) pauseMs = PAUSE.firstMs
    if (changes && changes.cursor !== since) {
      since = changes.cursor
      const { households, ownHousehold } = account
      for (const household of households) void catchUp(household, changes.versions[household.id])
      const hasJoined = Object.keys(changes.versions).some(id => households.every(known => known.id !== id))
      if (hasJoined) void ownHousehold.syncNow()
    } else {
      await delay(pauseMs * (1 + Math.random()), { signal }).catch(noop)
      pauseMs = Math.min(PAUSE.longestMs, pauseMs * 2)
    }
  }
}

const switchOf = perAccount(account => {
  let following: AbortController | undefined
  return function startOrStop() {
    if (!isAppInSight() || account.households.every(household => !reachedOf(household).version)) {
      following?.abort()
      following = undefined
    } else if (!following) {
      following = new AbortController()
      void followChanges(account, following.signal)
    }
  }
})

/** While the app is in sight and someone else can write, one request waits for a change to any of the households. */
export const liveUpdates: HouseholdService = {
  start(household) {
    const startOrStop = switchOf(household.account)
    const subscription = AppState.addEventListener('change', () => startOrStop())
    return [
      household.onSyncEnded(({ reply }) => {
        reachedOf(household).version = reply?.version
        startOrStop()
      }),
      () => subscription.remove(),
      startOrStop,
    ]
  },
}
