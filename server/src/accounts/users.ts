import { hash } from 'node:crypto'
import { DEFAULT_EXPIRY_WARN_DAYS, type ProfileRequest, type User } from '@sklyanka/core'
import { and, eq, isNull, lt, or, sql, type SQLWrapper } from 'drizzle-orm'
import { invariant } from 'es-toolkit'
import type { Database, Transaction } from '../database'
import { households, members } from '../households/tables'
import { deletedAccounts, users } from './tables'

const toUser = (row: typeof users.$inferSelect): User => ({
  id: row.id,
  authId: row.authId,
  displayName: row.displayName || undefined,
  city: row.city ?? undefined,
  expiryWarnDays: row.expiryWarnDays,
  createdAt: row.createdAt.toISOString(),
  consentVersion: row.consentVersion ?? undefined,
  consentedAt: row.consentedAt?.toISOString(),
})

export async function findUser(db: Database, userId: string) {
  const [row] = await db.select().from(users).where(eq(users.id, userId))
  return row && toUser(row)
}

export async function findUserIdByAddress(db: Database, address: string) {
  const [row] = await db.select({ id: users.id }).from(users).where(eq(users.authId, address))
  return row?.id
}

export async function findOrCreateUser(db: Database, authId: string, now: Date, id?: string) {
  const [row] = await db
    .insert(users)
    .values({ id, authId, expiryWarnDays: DEFAULT_EXPIRY_WARN_DAYS, createdAt: now })
    .onConflictDoUpdate({ target: users.authId, set: { authId } })
    .returning()
  invariant(row, 'An upsert returns its row')
  await db.insert(households).values({ id: row.id, ownerId: row.id }).onConflictDoNothing()
  await db.insert(members).values({ householdId: row.id, userId: row.id }).onConflictDoNothing()
  return toUser(row)
}

export async function changeProfile(db: Database, userId: string, change: ProfileRequest) {
  if (!Object.keys(change).length) return findUser(db, userId)
  const [row] = await db.update(users).set(change).where(eq(users.id, userId)).returning()
  return row && toUser(row)
}

/** Agreeing again, or to an older text on another phone, does not change the date of consent. */
export async function recordConsent(db: Database, userId: string, version: number, now: Date) {
  await db
    .update(users)
    .set({ consentVersion: version, consentedAt: now })
    .where(and(eq(users.id, userId), or(isNull(users.consentVersion), lt(users.consentVersion, version))))
  return findUser(db, userId)
}

export const idHashOf = (id: string) => hash('sha256', id, 'base64url')

export const rowsOfHashes = (idHashes: string[]) =>
  sql`select json_array_elements_text(${JSON.stringify(idHashes)}::text::json)`

/** Works out `idHashOf` in SQL. */
export const hasIdHashIn = (id: SQLWrapper, idHashes: string[]) =>
  sql`translate(encode(sha256(convert_to(${id}::text, 'UTF8')), 'base64'), '+/=', '-_') in (${rowsOfHashes(idHashes)})`

/** Gives the hashes, which go on the deletion list once the transaction has committed. */
export async function noteDeleted(tx: Transaction, rows: { id: string }[]) {
  const noted = rows.map(({ id }) => ({ idHash: idHashOf(id) }))
  if (noted.length > 0) await tx.insert(deletedAccounts).values(noted).onConflictDoNothing()
  return noted.map(({ idHash }) => idHash)
}

export async function deleteUser(tx: Transaction, userId: string) {
  await tx.delete(users).where(eq(users.id, userId))
  await noteDeleted(tx, [{ id: userId }])
}

export const wasDeleted = async (db: Database, userId: string) =>
  (await db.$count(deletedAccounts, eq(deletedAccounts.idHash, idHashOf(userId)))) > 0
