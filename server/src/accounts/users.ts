import { DEFAULT_EXPIRY_WARN_DAYS, type ProfileChange, type User } from '@sklyanka/core'
import { eq } from 'drizzle-orm'
import { invariant } from 'es-toolkit'
import type { Database } from '../database'
import { users } from './tables'

const toUser = (row: typeof users.$inferSelect): User => ({
  id: row.id,
  authId: row.authId,
  displayName: row.displayName || undefined,
  city: row.city ?? undefined,
  expiryWarnDays: row.expiryWarnDays,
  createdAt: row.createdAt.toISOString(),
})

export async function findUser(db: Database, userId: string) {
  const [row] = await db.select().from(users).where(eq(users.id, userId))
  return row && toUser(row)
}

export async function findOrCreateUser(db: Database, authId: string, now: Date, id?: string) {
  const [row] = await db
    .insert(users)
    .values({ id, authId, expiryWarnDays: DEFAULT_EXPIRY_WARN_DAYS, createdAt: now })
    .onConflictDoUpdate({ target: users.authId, set: { authId } })
    .returning()
  invariant(row, 'An upsert returns its row')
  return toUser(row)
}

export async function changeProfile(db: Database, userId: string, change: ProfileChange) {
  if (!Object.keys(change).length) return findUser(db, userId)
  const [row] = await db.update(users).set(change).where(eq(users.id, userId)).returning()
  return row && toUser(row)
}
