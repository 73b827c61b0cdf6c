import { randomUUID } from 'node:crypto'
import type { SignInReply } from '@sklyanka/core'
import { eq, lt, sql } from 'drizzle-orm'
import type { Context } from '../context'
import { inTransaction, preparedSql, type Database } from '../database'
import { ApiError, unauthorized } from '../http'
import { keyedHash } from '../keyed-hash'
import { sessions } from './tables'
import { issueTokens, readRefreshToken, type Login } from './tokens'
import { findOrCreateUser, findUser, wasDeleted } from './users'

export const REFRESH_GRACE_MS = 60_000
export const SESSION_IDLE_LIFE_MS = 180 * 24 * 3_600_000

export const accountDeleted = () => new ApiError(401, 'account_deleted', 'This account has been deleted.')
const invalidRefreshToken = () => new ApiError(401, 'invalid_refresh_token', 'This login has ended. Sign in again.')

/** True while the login of the placeholder `sessionId` is valid: not signed out, and its account not deleted. */
export const sessionIsLive = sql`exists (select from ${sessions} where ${sessions.id} = ${sql.placeholder('sessionId')})`

const selectLiveness = preparedSql<{ live: boolean }>('session_is_live', sql`select ${sessionIsLive} as live`)

/** `account_deleted` wipes the phone, so it is never given for an account that is merely absent, as after a restore. */
const reasonForEnd = async (db: Database, { userId }: Login, otherwise: () => ApiError) =>
  (await wasDeleted(db, userId)) ? accountDeleted() : otherwise()

const wasLost = async (db: Database, { userId }: Login) =>
  !(await findUser(db, userId)) && !(await wasDeleted(db, userId))

/** Throws `account_deleted` or `unauthorized` if the login has ended. */
export async function requireLiveSession(db: Database, login: Login) {
  const [row] = await selectLiveness(db, { sessionId: login.sessionId })
  if (!row?.live) throw await reasonForEnd(db, login, unauthorized)
}

/**
 * Logs in the owner of a proven address, making the account on first use.
 * A phone keeps its records under the user's id, so a lost account is made again with the id that it had.
 */
export async function openSession(
  context: Context,
  address: string,
  formerToken?: string | null,
): Promise<SignInReply> {
  const { db, now, secret } = context
  const addressHash = keyedHash(secret, 'address', address)
  const former = formerToken ? await readRefreshToken(formerToken, context) : undefined
  const reclaims = former?.addressHash === addressHash && (await wasLost(db, former))
  const sessionId = randomUUID()

  const user = await inTransaction(db, async tx => {
    const owner = await findOrCreateUser(tx, address, now(), reclaims ? former.userId : undefined)
    await tx.insert(sessions).values({ id: sessionId, userId: owner.id, rotatedAt: now() })
    return owner
  })
  return { ...(await issueTokens(context, { userId: user.id, sessionId, generation: 0, addressHash })), user }
}

export async function endSession(db: Database, sessionId: string) {
  await db.delete(sessions).where(eq(sessions.id, sessionId))
}

/** Gives the generation of the next pair, or nothing if the login has ended. */
function rotate({ db, now }: Context, login: Login, requestId?: string) {
  const thisSession = eq(sessions.id, login.sessionId)
  return inTransaction(db, async tx => {
    const [session] = await tx.select().from(sessions).where(thisSession).for('update')
    if (!session) return undefined
    const idleMs = now().getTime() - session.rotatedAt.getTime()

    // A token newer than its session was issued after the backup from which this database was restored.
    if (login.generation >= session.generation && idleMs <= SESSION_IDLE_LIFE_MS) {
      const generation = login.generation + 1
      await tx
        .update(sessions)
        .set({ generation, rotatedAt: now(), rotatedBy: requestId ?? null })
        .where(thisSession)
      return generation
    }
    const graceMs = requestId && requestId === session.rotatedBy ? SESSION_IDLE_LIFE_MS : REFRESH_GRACE_MS
    const repeatsLostReply = login.generation === session.generation - 1 && idleMs <= graceMs
    if (repeatsLostReply) return session.generation

    await endSession(tx, session.id)
    return undefined
  })
}

export async function refreshSession(context: Context, refreshToken: string, requestId?: string) {
  const login = await readRefreshToken(refreshToken, context)
  if (!login) throw invalidRefreshToken()
  const generation = await rotate(context, login, requestId)
  if (generation === undefined) throw await reasonForEnd(context.db, login, invalidRefreshToken)
  return issueTokens(context, { ...login, generation })
}

export async function forgetIdleSessions({ db, now }: Context) {
  await db.delete(sessions).where(lt(sessions.rotatedAt, new Date(now().getTime() - SESSION_IDLE_LIFE_MS)))
}
