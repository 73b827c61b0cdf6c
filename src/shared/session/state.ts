import type { ProfileChange, User } from '@sklyanka/core'
import { createSignal } from '../events'
import { createPersistedStore } from '../storage'

export interface SessionState {
  user?: User
  /** The server refused the refresh token. The user's records and reminders stay until they sign in again. */
  lapsed?: boolean
  unsentProfile?: ProfileChange
  /** Kept apart from `user`, which a reply that was already on its way may overwrite. */
  agreed?: Pick<User, 'id' | 'consentVersion'>
  /** Names the user and the text that were last asked about. */
  consentAsked?: string
  /** The user whose data is being cleared, so that a restart finishes the job. */
  wiping?: string
}

export const useSession = createPersistedStore<SessionState>('session', {})

export const getUser = () => useSession.getState().user
export const useUser = () => useSession(state => state.user)
export const isLoginLapsed = () => useSession.getState().lapsed === true
export const useLoginLapsed = () => useSession(state => state.lapsed === true)

/** Fires when the session is first read, on signing in or out, and when the profile changes. */
export const onUserChange = (listener: (user: User | undefined) => unknown) =>
  useSession.subscribe((state, previous) => {
    if (state.user !== previous.user) listener(state.user)
  })

/** Fires when the signed-in person has signed in again, as after a lapse. */
export const loginRenewed = createSignal()
