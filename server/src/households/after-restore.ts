import { eq } from 'drizzle-orm'
import { groupBy, partition } from 'es-toolkit'
import { hasIdHashIn } from '../accounts/users'
import type { Context } from '../context'
import { inTransaction, type Transaction } from '../database'
import { invitations } from '../invitations/tables'
import { serverAccessTo } from './access'
import { noteRosterChange } from './changes'
import { endMembership, handOver } from './memberships'
import { readRoster } from './roster'
import { households, members } from './tables'

/** An owner who has gone had handed the household over, or erased it. */
async function endMembershipsAgain(tx: Transaction, householdId: string, endedUserIds: string[], now: Date) {
  const isHousehold = eq(households.id, householdId)
  // Another process may have been quicker.
  if ((await tx.select().from(households).where(isHousehold).for('no key update')).length === 0) return
  const roster = await readRoster(tx, serverAccessTo(householdId), now)
  await noteRosterChange(tx, householdId)

  const [ended, staying] = partition(roster.members, ({ userId }) => endedUserIds.includes(userId))
  for (const member of ended) await endMembership(tx, roster, member, member.role === 'owner' ? 'left' : 'removed')
  if (staying.some(({ role }) => role === 'owner')) return
  const heir = staying.find(({ role }) => role === 'editor') ?? staying[0]
  await (heir ? handOver(tx, householdId, heir.userId) : tx.delete(households).where(isHousehold))
}

/** Ends again the memberships and invitations that a restore or a failover has brought back. */
export async function endAccessAgain({ db, log, now }: Context, idHashes: string[]) {
  await db.delete(invitations).where(hasIdHashIn(invitations.codeHash, idHashes))
  const findReturned = (tx: Transaction) => tx.select().from(members).where(hasIdHashIn(members.key, idHashes))
  const returned = await inTransaction(db, findReturned, { long: true })
  for (const [householdId, ended] of Object.entries(groupBy(returned, member => member.householdId))) {
    const userIds = ended.map(({ userId }) => userId)
    await inTransaction(db, tx => endMembershipsAgain(tx, householdId, userIds, now()))
  }
  if (returned.length > 0) log.warn({ members: returned.length }, 'removed again after a restore')
}
