import { type ProfileChange, userSchema } from '@sklyanka/core'
import { isEqual, Mutex } from 'es-toolkit'
import { api, onReconnect } from '../api'
import { onForeground } from '../clock'
import type { AccountService } from './account'
import { loginRenewed, useSession } from './state'

const oneAtATime = new Mutex()

async function exchangeProfile() {
  const { user, lapsed, unsentProfile: sent } = useSession.getState()
  if (!user || lapsed) return
  const stored = userSchema.parse((await (sent ? api.put('/me', sent) : api.get('/me'))).data)

  const current = useSession.getState()
  if (current.user?.id !== stored.id) return
  const unsentProfile = current.unsentProfile === sent ? undefined : current.unsentProfile
  const merged = { ...stored, ...unsentProfile }
  await useSession.save({ user: isEqual(merged, current.user) ? current.user : merged, unsentProfile })
}

/** Sends what was changed here and takes what was changed elsewhere. */
export async function syncProfile() {
  await oneAtATime.acquire()
  try {
    await exchangeProfile()
  } catch {
    // An unsent change stays marked, and goes with the next connection.
  } finally {
    oneAtATime.release()
  }
}

/** Takes effect at once, offline too. */
export async function updateProfile(change: ProfileChange) {
  await useSession.save(({ user, unsentProfile }) =>
    user ? { user: { ...user, ...change }, unsentProfile: { ...unsentProfile, ...change } } : {},
  )
  void syncProfile()
}

export const profileSync: AccountService = {
  start() {
    void syncProfile()
    return [loginRenewed.listen, onForeground, onReconnect].map(on => on(syncProfile))
  },
}
