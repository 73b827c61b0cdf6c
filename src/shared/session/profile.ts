import { type ProfileChange, type User, userSchema } from '@sklyanka/core'
import { isEqual, Mutex } from 'es-toolkit'
import { api } from '../api'
import { isLoginLapsed, useSession } from './state'

const oneAtATime = new Mutex()

/** Every sync carries the settings both ways. */
export function exchangeSettings() {
  const { user, unsentProfile } = useSession.getState()
  async function take(stored: User) {
    const current = useSession.getState()
    // After a change here, or another request's reply, this one may be out of date.
    if (current.user !== user || current.unsentProfile !== unsentProfile || user?.id !== stored.id) return
    if (unsentProfile || !isEqual(stored, user))
      await useSession.save({ user: isEqual(stored, user) ? user : stored, unsentProfile: undefined })
  }
  return { unsent: unsentProfile, take }
}

async function exchangeProfile() {
  const { unsent, take } = exchangeSettings()
  if (unsent && !isLoginLapsed()) await take(userSchema.parse((await api.put('/me', unsent)).data))
}

/** Sends what was changed here without waiting for a sync. */
export async function syncProfile() {
  await oneAtATime.acquire()
  try {
    await exchangeProfile()
  } catch {
    // An unsent change stays marked, and goes with the next sync.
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
