import type { Domain } from '../domain'
import { CODE_LIFE_MS, forgetExpiredCodes } from './codes'
import { createProfileRoutes } from './profile-routes'
import { forgetIdleSessions } from './sessions'
import { signInRoutes } from './sign-in-routes'

export { optionalUser, signedIn, signedInByToken } from './access'
export { accountDeleted, requireLiveSession, sessionIsLive } from './sessions'
export type { Login } from './tokens'
export { findUser } from './users'

/** `domains` are those that hear of an account's deletion. */
export const createAccountsDomain = (domains: Domain[]): Domain => ({
  routes: [...signInRoutes, ...createProfileRoutes(domains)],
  jobs: [
    { name: 'forget expired codes', everyMs: CODE_LIFE_MS, run: forgetExpiredCodes },
    { name: 'forget idle sessions', everyMs: 6 * 3_600_000, run: forgetIdleSessions },
  ],
})
