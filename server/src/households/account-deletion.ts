import { erasureOf, findMember, FOUNDER, MAX_RECORDS_PER_REQUEST } from '@sklyanka/core'
import { eq, inArray } from 'drizzle-orm'
import { chunk } from 'es-toolkit'
import { noteDeleted } from '../accounts/users'
import { endAlerts } from '../care-alerts/endings'
import { careAlerts } from '../care-alerts/tables'
import type { Context } from '../context'
import type { Transaction } from '../database'
import { listRows, writeLocked } from '../records'
import { isMember, serverAccessTo } from './access'
import { noteRosterChange } from './changes'
import { transferOwnership, noteDeparture } from './memberships'
import { readRoster } from './roster'
import { formerMembers, households, members } from './tables'

async function eraseAccountFrom(tx: Transaction, householdId: string, userId: string, personIds: string[], now: Date) {
  const erasure = erasureOf({ userId, personIds }, await listRows(tx, householdId), now.toISOString())
  for (const records of chunk(erasure, MAX_RECORDS_PER_REQUEST))
    await writeLocked(tx, serverAccessTo(householdId), { records, refused: [] }, { now, isPartial: true })
  if (personIds.includes(FOUNDER))
    await tx.update(households).set({ founderName: null }).where(eq(households.id, householdId))
}

/** It reaches the households that the account has left too. One that it still owns after this goes with it, by cascade. */
export async function leaveEveryHousehold(tx: Transaction, userId: string, context: Context) {
  const rowsIn = (table: typeof members | typeof formerMembers) =>
    tx.select({ id: table.householdId, personId: table.personId }).from(table).where(eq(table.userId, userId))
  const readTheirs = () => rowsIn(formerMembers).unionAll(rowsIn(members))
  const householdIds = (await readTheirs()).map(({ id }) => id)
  const locked = await tx
    .select({ id: households.id })
    .from(households)
    .where(inArray(households.id, householdIds))
    .orderBy(households.id)
    .for('no key update')
  // Another login may have become one of these people while the locks were awaited.
  const theirs = await readTheirs()

  for (const { id } of locked) {
    const roster = await readRoster(tx, serverAccessTo(id), context.now())
    const member = findMember(roster, userId)
    const others = roster.members.filter(other => other !== member)
    if (others.length === 0) continue
    await noteRosterChange(tx, id)
    const personIds = theirs.flatMap(one => (one.id === id ? (one.personId ?? []) : []))
    await endAlerts(tx, roster, 'account_deleted', context.now(), inArray(careAlerts.personId, personIds))

    const heir = others.find(({ role }) => role !== 'viewer')
    if (!heir) {
      await endAlerts(tx, roster, 'no_access', context.now())
      for (const viewer of others) await noteDeparture(tx, id, viewer.userId, 'erased')
      continue
    }
    await eraseAccountFrom(tx, id, userId, personIds, context.now())
    if (member?.role === 'owner') await transferOwnership(tx, id, heir.userId)
    // In a backup the heir may be only a viewer, and the household must still outlast this account.
    await noteDeleted(tx, await tx.delete(members).where(isMember(id, userId)).returning({ id: members.key }))
  }
}
