import {
  codeRequestSchema,
  consentRequestSchema,
  DEFAULT_EXPIRY_WARN_DAYS,
  MINUTE_MS,
  type Operator,
  profileChangeSchema,
  readAddress,
  refreshRequestSchema,
  signInRequestSchema,
  toInstant,
  type User,
} from '@sklyanka/core'
import { type FakeCall, FakeRefusal, type FakeRoutes, parsed } from './frame'

const CODE_LIFE_MS = 10 * MINUTE_MS
const ACCESS_LIFE_MS = 15 * MINUTE_MS
const REFRESH_GRACE_MS = MINUTE_MS

interface Session {
  user: User
  ended?: boolean
}

export function fakeAccounts(now: () => number) {
  const users = new Map<string, User>()
  const codes = new Map<string, { code: string; expiresAt: number; redeemedBy?: string }>()
  const accessTokens = new Map<string | undefined, { session: Session; expiresAt: number }>()
  const refreshTokens = new Map<string, { session: Session; firstUse?: { at: number; requestId?: string } }>()
  const deletionListeners: ((user: User) => void)[] = []
  let serial = 0

  function addressOf(typed: string) {
    const address = readAddress(typed)?.address
    if (!address) throw new FakeRefusal(400, 'invalid_address')
    return address
  }

  function issueTokens(session: Session) {
    const pair = { accessToken: `access-${++serial}`, refreshToken: `refresh-${serial}` }
    accessTokens.set(pair.accessToken, { session, expiresAt: now() + ACCESS_LIFE_MS })
    refreshTokens.set(pair.refreshToken, { session })
    return pair
  }

  function requireLive(session: Session | undefined, otherwise: string): Session {
    if (session && users.get(session.user.authId) !== session.user) throw new FakeRefusal(401, 'account_deleted')
    if (!session || session.ended) throw new FakeRefusal(401, otherwise)
    return session
  }

  function sessionOf({ token }: FakeCall) {
    const access = accessTokens.get(token)
    return requireLive(access && access.expiresAt > now() ? access.session : undefined, 'unauthorized')
  }

  /** What a right code gives, for tests that are not about codes. */
  function signIn(typed: string) {
    const authId = addressOf(typed)
    const fresh = { id: `user-${++serial}`, authId, expiryWarnDays: DEFAULT_EXPIRY_WARN_DAYS } as const
    const user = users.get(authId) ?? { ...fresh, createdAt: toInstant(now()) }
    users.set(authId, user)
    return { ...issueTokens({ user }), user }
  }

  const routes: FakeRoutes = {
    'POST /auth/code': ({ body }) => {
      const code = String(100_000 + ++serial)
      codes.set(addressOf(parsed(codeRequestSchema, body).address), { code, expiresAt: now() + CODE_LIFE_MS })
      return { expiresIn: CODE_LIFE_MS / 1000 }
    },
    'POST /auth/verify': ({ body }) => {
      const { address, code, requestId = `request-${++serial}` } = parsed(signInRequestSchema, body)
      const sent = codes.get(addressOf(address))
      if (sent?.code !== code || sent.expiresAt <= now()) throw new FakeRefusal(400, 'wrong_code')
      if ((sent.redeemedBy ??= requestId) !== requestId) throw new FakeRefusal(400, 'wrong_code')
      return signIn(address)
    },
    'POST /auth/refresh': ({ body }) => {
      const { refreshToken, requestId } = parsed(refreshRequestSchema, body)
      const refresh = refreshTokens.get(refreshToken)
      if (refresh) {
        const first = (refresh.firstUse ??= { at: now(), requestId })
        const isRepeat = now() - first.at <= REFRESH_GRACE_MS || (requestId && requestId === first.requestId)
        if (!isRepeat) refresh.session.ended = true
      }
      return issueTokens(requireLive(refresh?.session, 'invalid_refresh_token'))
    },
    'POST /auth/sign-out': call => {
      sessionOf(call).ended = true
    },
    'GET /me': call => sessionOf(call).user,
    'PUT /me': call => Object.assign(sessionOf(call).user, parsed(profileChangeSchema, call.body)),
    'PUT /me/consent': call => {
      const { user } = sessionOf(call)
      const { version } = parsed(consentRequestSchema, call.body)
      const isNewer = version > (user.consentVersion ?? 0)
      return Object.assign(user, isNewer && { consentVersion: version, consentedAt: toInstant(now()) })
    },
    'GET /operator': (): Operator => ({}),
    'DELETE /me': call => {
      const { user } = sessionOf(call)
      for (const listener of deletionListeners) listener(user)
      users.delete(user.authId)
    },
  }

  return {
    routes,
    signIn,
    sessionOf,
    onDeletion: (listener: (user: User) => void) => deletionListeners.push(listener),
    /** As a server does that is set up anew, with no backup. */
    forgetEveryone() {
      for (const known of [users, accessTokens, refreshTokens]) known.clear()
    },
    /** The caller of a route that needs an account. Anyone else is refused. */
    userOf: (call: FakeCall) => sessionOf(call).user,
    codeFor: (address: string) => codes.get(addressOf(address))?.code,
  }
}
export type FakeAccounts = ReturnType<typeof fakeAccounts>
