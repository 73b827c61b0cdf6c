import { bearerAccess, type Access } from '../http'
import { requireLiveSession } from './sessions'
import { readAccessToken, type Login } from './tokens'

/**
 * Checks the token without asking the database, for routes that can afford one query only.
 * That query must include `sessionIsLive`, and the handler calls `requireLiveSession` if it is false.
 */
export const signedInByToken = bearerAccess<Login>({
  scheme: 'accessToken',
  find: readAccessToken,
  limitKey: login => login.userId,
})

export const signedIn: Access<Login> = {
  ...signedInByToken,
  async identify(token, context) {
    const login = await signedInByToken.identify(token, context)
    await requireLiveSession(context.db, login)
    return login
  },
}

/**
 * For routes that answer guests alike, so a stale token makes a guest and not an error.
 * The database is not asked: join `users` when storing the id, since the account may be gone.
 */
export const optionalUser: Access<Login | undefined> = {
  scheme: 'accessToken',
  optional: true,
  identify: (token, context) => (token ? readAccessToken(token, context) : undefined),
  limitKey: login => login?.userId,
}
