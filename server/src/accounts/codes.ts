import { randomInt, randomUUID } from 'node:crypto'
import { DAY_MS, MINUTE_MS, SIGN_IN_CODE_LENGTH } from '@sklyanka/core'
import { and, eq, gt, isNull, lt, ne, sql } from 'drizzle-orm'
import { invariant } from 'es-toolkit'
import type { Context } from '../context'
import { keyedHash } from '../keyed-hash'
import { defineQuota } from '../quotas'
import { signInCodes } from './tables'

export const CODE_LIFE_MS = 10 * MINUTE_MS
const TRIES_PER_CODE = 5

// The daily quota limits guessing to a hundred tries a day for one address.
const addressQuotas = [
  defineQuota({ name: 'codes lately', limit: () => 5, windowMs: CODE_LIFE_MS }),
  defineQuota({ name: 'codes a day', limit: () => 20, windowMs: DAY_MS }),
]
const callersCodes = defineQuota({
  name: 'codes',
  limit: settings => settings.SIGN_IN_CODES_PER_CALLER,
  windowMs: CODE_LIFE_MS,
})
const callersTries = defineQuota({
  name: 'tries',
  limit: settings => settings.SIGN_IN_CODES_PER_CALLER * TRIES_PER_CODE,
  windowMs: CODE_LIFE_MS,
})

const codesOf = (secret: Buffer, address: string) => eq(signInCodes.addressHash, keyedHash(secret, 'address', address))

/** Throws only if the code was certainly not sent. */
export type SendCode = (code: string) => Promise<'sent' | 'unconfirmed'>

/**
 * The code is stored first, since it may arrive before the service answers. A delivered code replaces the earlier ones.
 * An unconfirmed one works beside them, and counts against the quota. A failed one does not count.
 */
export async function issueCode(context: Context, address: string, network: string, send: SendCode) {
  const { db, now, secret } = context
  await callersCodes.spend(context, network)
  for (const quota of addressQuotas) await quota.spend(context, address)

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0')
  const [stored] = await db
    .insert(signInCodes)
    .values({
      addressHash: keyedHash(secret, 'address', address),
      codeHash: keyedHash(secret, 'code', address, code),
      expiresAt: new Date(now().getTime() + CODE_LIFE_MS),
    })
    .returning({ id: signInCodes.id })
  invariant(stored, 'An insert returns its row')

  const outcome = await send(code).catch(async error => {
    const [unsent] = await db.delete(signInCodes).where(eq(signInCodes.id, stored.id)).returning()
    // A code that was tried meanwhile still counts, or an outage would allow unlimited guesses.
    if (unsent?.tries === 0) for (const quota of addressQuotas) await quota.refund(context, address)
    throw error
  })
  if (outcome === 'sent')
    await db.delete(signInCodes).where(and(codesOf(secret, address), lt(signInCodes.id, stored.id)))
  return outcome
}

export interface Attempt {
  address: string
  code: string
  /** A used code works again with the same `requestId`, in case the reply was lost. */
  requestId?: string
}

/** Whether this is a current code of the address. It then works for no other request. */
export async function redeemCode(
  context: Context,
  network: string,
  { address, code, requestId = randomUUID() }: Attempt,
) {
  const { db, now, secret } = context
  const { id, tries, codeHash, redeemedBy, expiresAt } = signInCodes
  await callersTries.spend(context, network)
  const isCurrent = and(codesOf(secret, address), gt(expiresAt, now()))
  const matches = eq(codeHash, keyedHash(secret, 'code', address, code.replace(/\s/g, '')))

  // One statement counts the try and judges it, so parallel guesses get no extra ones.
  await db
    .update(signInCodes)
    .set({ tries: sql`${tries} + 1`, redeemedBy: sql`case when ${matches} then ${requestId} end` })
    .where(and(isCurrent, isNull(redeemedBy), lt(tries, TRIES_PER_CODE)))
  const [redeemed] = await db
    .select({ id })
    .from(signInCodes)
    .where(and(isCurrent, matches, eq(redeemedBy, requestId)))
  if (redeemed) await db.delete(signInCodes).where(and(codesOf(secret, address), ne(id, redeemed.id)))
  return Boolean(redeemed)
}

export async function forgetAddress(context: Context, address: string) {
  await context.db.delete(signInCodes).where(codesOf(context.secret, address))
  for (const quota of addressQuotas) await quota.forget(context, address)
}

export async function forgetExpiredCodes({ db, now }: Context) {
  await db.delete(signInCodes).where(lt(signInCodes.expiresAt, now()))
}
