import { createHash, randomBytes } from 'node:crypto'
import { eq, isNull } from 'drizzle-orm'
import { CommandError } from '../cli'
import type { Context } from '../context'
import type { Database } from '../database'
import { bearerAccess } from '../http'
import { partners } from './tables'

// A key is 256 random bits, so a slow or salted hash would add nothing.
const hashOf = (key: string) => createHash('sha256').update(key).digest('hex')

export const partnerKey = bearerAccess<{ partnerId: number }>({
  scheme: 'partnerKey',
  limitKey: ({ partnerId }) => `partner ${partnerId}`,
  async find(key, { db }) {
    const [partner] = await db
      .select({ partnerId: partners.id })
      .from(partners)
      .where(eq(partners.keyHash, hashOf(key)))
    return partner
  },
})

/** A partner whose key was revoked gets a new one, and keeps its pharmacies and orders. */
export async function issuePartnerKey({ db, now }: Context, name: string) {
  const key = `skp_${randomBytes(32).toString('hex')}`
  const keyHash = hashOf(key)
  const [issued] = await db
    .insert(partners)
    .values({ name, keyHash, createdAt: now() })
    .onConflictDoUpdate({ target: partners.name, set: { keyHash }, setWhere: isNull(partners.keyHash) })
    .returning()
  if (!issued) throw new CommandError(`"${name}" has a key already. To replace it, run "partner revoke" first.`)
  return key
}

export async function partnerIdOf(db: Database, name: string) {
  const [partner] = await db.select().from(partners).where(eq(partners.name, name.trim()))
  if (!partner) throw new CommandError(`There is no partner "${name}". See "partner list" and "partner add".`)
  return partner.id
}
