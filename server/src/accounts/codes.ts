import { randomInt } from 'node:crypto'
import { SIGN_IN_CODE_LENGTH } from '@sklyanka/core'
import { and, eq, gt, lt, sql } from 'drizzle-orm'
import type { Context } from '../context'
import type { Database } from '../database'
import { keyedHash } from './keyed-hash'
import { countersOf, refund, spend, type Quota } from './quotas'
import { signInCodes, signInCounters } from './tables'

export const CODE_LIFE_MS = 10 * 60_000
const TRIES_PER_CODE = 5

// The daily quota keeps a patient guesser to a hundred tries a day at one address.
const addressQuotas = (secret: Buffer, address: string): Quota[] => [
  { keyHash: keyedHash(secret, 'codes lately', address), limit: 5, windowMs: CODE_LIFE_MS },
  { keyHash: keyedHash(secret, 'codes a day', address), limit: 20, windowMs: 24 * 3_600_000 },
]

const callerQuota = ({ secret, settings }: Context, kind: 'codes' | 'tries', network: string): Quota => ({
  keyHash: keyedHash(secret, kind, network),
  limit: settings.SIGN_IN_CODES_PER_CALLER * (kind === 'tries' ? TRIES_PER_CODE : 1),
  windowMs: CODE_LIFE_MS,
})

const codeOf = (secret: Buffer, address: string) => eq(signInCodes.addressHash, keyedHash(secret, 'address', address))

/** A delivered code replaces the address's earlier one. A failed delivery costs the address nothing. */
export async function issueCode(
  context: Context,
  address: string,
  network: string,
  send: (code: string) => Promise<void>,
) {
  const { db, now, secret } = context
  const quotas = addressQuotas(secret, address)
  await spend(context, [callerQuota(context, 'codes', network), ...quotas])

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0')
  try {
    await send(code)
  } catch (error) {
    await refund(context, quotas)
    throw error
  }

  const codeHash = keyedHash(secret, 'code', address, code)
  const fresh = { codeHash, tries: 0, expiresAt: new Date(now().getTime() + CODE_LIFE_MS) }
  await db
    .insert(signInCodes)
    .values({ addressHash: keyedHash(secret, 'address', address), ...fresh })
    .onConflictDoUpdate({ target: signInCodes.addressHash, set: fresh })
}

/** Whether this is the address's current code, which it then stops being. */
export async function redeemCode(context: Context, address: string, network: string, typedCode: string) {
  const { db, now, secret } = context
  await spend(context, [callerQuota(context, 'tries', network)])

  // The try is counted before it is judged, so parallel guesses get no extra ones.
  const tried = await db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(codeOf(secret, address), lt(signInCodes.tries, TRIES_PER_CODE), gt(signInCodes.expiresAt, now())))
    .returning()
  if (!tried.length) return false

  const matches = eq(signInCodes.codeHash, keyedHash(secret, 'code', address, typedCode.replace(/\s/g, '')))
  const redeemed = await db
    .delete(signInCodes)
    .where(and(codeOf(secret, address), matches))
    .returning()
  return redeemed.length > 0
}

export async function forgetAddress(db: Database, secret: Buffer, address: string) {
  await db.delete(signInCodes).where(codeOf(secret, address))
  await db.delete(signInCounters).where(countersOf(addressQuotas(secret, address)))
}

export async function forgetExpiredCodes({ db, now }: Context) {
  await db.delete(signInCodes).where(lt(signInCodes.expiresAt, now()))
  await db.delete(signInCounters).where(lt(signInCounters.resetsAt, now()))
}
