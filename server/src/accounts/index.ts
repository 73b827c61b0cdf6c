import type { Context } from '../context'
import type { Domain } from '../domain'
import { CODE_LIFE_MS, forgetExpiredCodes } from './codes'
import { createAccountDeleter, keepDeletions } from './deletion'
import { createDeletionPages } from './deletion-page'
import { createProfileRoutes } from './profile-routes'
import { forgetIdleSessions } from './sessions'
import { signInRoutes } from './sign-in-routes'

export { optionalUser, signedIn, signedInByToken } from './access'
export { accountDeleted, requireLiveSession, sessionIsLive } from './sessions'
export type { Login } from './tokens'
export { changeProfile, findUser } from './users'

/** Each of `domains` is told of an account's deletion. */
export function createAccountsDomain(domains: Domain[]): Domain {
  const deleteAccount = createAccountDeleter(domains)
  const deleteAgain = (context: Context) => keepDeletions(context, domains)
  return {
    routes: [...signInRoutes, ...createProfileRoutes(deleteAccount)],
    pages: createDeletionPages(deleteAccount),
    beforeServing: deleteAgain,
    jobs: [
      { name: 'keep deletions', everyMs: 5000, run: deleteAgain },
      { name: 'forget expired codes', everyMs: CODE_LIFE_MS, run: forgetExpiredCodes },
      { name: 'forget idle sessions', everyMs: 6 * 3_600_000, run: forgetIdleSessions },
    ],
  }
}
