import { eq, sql } from 'drizzle-orm'
import { difference } from 'es-toolkit'
import { perContext, type Context } from '../context'
import { inTransaction, type Transaction } from '../database'
import type { Domain } from '../domain'
import { forgetAddress } from './codes'
import { addToDeletionList, deletionListSize, readDeletionList } from './deletion-list'
import { deletedAccounts, users } from './tables'
import { deleteUser, hasIdHashIn, idHashOf, rowsOfHashes } from './users'

export type DeleteAccount = (context: Context, userId: string) => Promise<void>

/** Each of `domains` has its `beforeAccountDeletion` called. */
export const createAccountDeleter =
  (domains: Domain[]): DeleteAccount =>
  async (context, userId) => {
    const address = await inTransaction(context.db, async tx => {
      // The lock waits for this user's writes under way, and keeps new ones out.
      const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('update')
      if (!user) return undefined
      for (const domain of domains) await domain.beforeAccountDeletion?.(tx, userId, context)
      await deleteUser(tx, userId)
      return user.authId
    })
    if (!address) return
    // The account is gone whatever happens here: `keepDeletions` completes the list, and codes and counters expire.
    await Promise.all([addToDeletionList(context.settings, [idHashOf(userId)]), forgetAddress(context, address)]).catch(
      err => context.log.error({ err }, 'tidying up after a deletion failed'),
    )
  }

const lastComparedOf = perContext(() => ({ fingerprint: '' }))

/**
 * Deletes again what a restore or a failover has brought back, and adds to this machine's list what
 * other machines have deleted.
 */
export async function keepDeletions(context: Context, domains: Domain[]) {
  const { db, settings, log } = context
  // The list is written after the table, so it is read before it. Otherwise a restore could repeat this fingerprint.
  const listSize = deletionListSize(settings)
  const [table] = await db.select({ sum: sql`sum(hashtext(${deletedAccounts.idHash}))` }).from(deletedAccounts)
  const fingerprint = `${table?.sum} ${listSize}`
  if (lastComparedOf(context).fingerprint === fingerprint) return

  const listed = await readDeletionList(settings)
  const stored = (await db.select().from(deletedAccounts)).map(({ idHash }) => idHash)
  const forgotten = difference(listed, stored)
  if (forgotten.length > 0) {
    for (const domain of domains) await domain.deleteAgain?.(context, forgotten)
    const findReturned = (tx: Transaction) =>
      tx.select({ id: users.id }).from(users).where(hasIdHashIn(users.id, forgotten))
    const returned = await inTransaction(db, findReturned, { long: true })
    for (const { id } of returned) await createAccountDeleter(domains)(context, id)
    await db.execute(sql`insert into ${deletedAccounts} ${rowsOfHashes(forgotten)} on conflict do nothing`)
    if (returned.length > 0) log.warn({ accounts: returned.length }, 'deleted again after a restore')
  }
  await addToDeletionList(settings, difference(stored, listed))
  lastComparedOf(context).fingerprint = fingerprint
}
