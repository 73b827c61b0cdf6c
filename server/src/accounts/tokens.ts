import { randomBytes } from 'node:crypto'
import { ACCESS_TOKEN_LIFE_MS, type TokenPair } from '@sklyanka/core'
import { errors, jwtVerify, SignJWT } from 'jose'
import { LRUCache } from 'lru-cache'
import { perContext, type Context } from '../context'

export interface Login {
  userId: string
  sessionId: string
  generation: number
  addressHash: string
}

type TokenKind = 'access' | 'refresh'

const unsigned = (kind: TokenKind, login: Login) =>
  new SignJWT({ login }).setProtectedHeader({ alg: 'HS256', typ: kind }).setJti(randomBytes(6).toString('base64url'))

export async function issueTokens({ now, secret }: Context, login: Login): Promise<TokenPair> {
  const expiresAt = new Date(now().getTime() + ACCESS_TOKEN_LIFE_MS)
  return {
    accessToken: await unsigned('access', login).setExpirationTime(expiresAt).sign(secret),
    // The session expires, not the token, so that a long-unused phone still learns that its account was deleted.
    refreshToken: await unsigned('refresh', login).sign(secret),
  }
}

async function verify(kind: TokenKind, token: string, { now, secret }: Context) {
  try {
    const { payload } = await jwtVerify<{ login: Login }>(token, secret, {
      algorithms: ['HS256'],
      typ: kind,
      currentDate: now(),
    })
    return { login: payload.login, expiresAt: (payload.exp ?? Infinity) * 1000 }
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined
    throw error
  }
}

// Checking a signature costs more than most requests do, and a phone sends the same token many times.
const verifiedTokensOf = perContext(() => new LRUCache<string, { login: Login; expiresAt: number }>({ max: 20_000 }))

export async function readAccessToken(token: string, context: Context) {
  const verifiedTokens = verifiedTokensOf(context)
  const known = verifiedTokens.get(token)
  if (known) return known.expiresAt > context.now().getTime() ? known.login : undefined
  const verified = await verify('access', token, context)
  if (verified) verifiedTokens.set(token, verified)
  return verified?.login
}

export const readRefreshToken = async (token: string, context: Context) =>
  (await verify('refresh', token, context))?.login
