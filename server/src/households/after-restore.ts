import { findMember } from '@sklyanka/core'
import { eq, or, sql, type SQLWrapper } from 'drizzle-orm'
import { invariant } from 'es-toolkit'
import { hasIdHashIn, idHashOf } from '../accounts/users'
import type { Context } from '../context'
import { inTransaction, type Transaction } from '../database'
import { invitations } from '../invitations/tables'
import { serverAccessTo } from './access'
import { noteRosterChange } from './changes'
import { endMembership, transferOwnership } from './memberships'
import { hasRoleChangeIn, laterRolesOf, setRole } from './roles'
import { readRoster } from './roster'
import { households, members } from './tables'

async function repeatChanges(tx: Transaction, householdId: string, idHashes: ReadonlySet<string>, now: Date) {
  const isHousehold = eq(households.id, householdId)
  // Another process may have been quicker.
  if ((await tx.select().from(households).where(isHousehold).for('no key update')).length === 0) return
  const roster = await readRoster(tx, serverAccessTo(householdId), now)
  const rows = await tx.select().from(members).where(eq(members.householdId, householdId)).orderBy(members.position)
  await noteRosterChange(tx, householdId)

  const staying = []
  for (const row of rows) {
    const member = findMember(roster, row.userId)
    invariant(member, 'The household is locked')
    if (idHashes.has(idHashOf(row.key))) {
      await endMembership(tx, roster, member, member.role === 'owner' ? 'left' : 'removed')
      continue
    }
    const laterRoles = [...laterRolesOf(row, idHashes)]
    for (const role of laterRoles) await setRole(tx, householdId, row.userId, role)
    staying.push({ userId: row.userId, role: laterRoles.at(-1) ?? member.role })
  }

  // Members are taken one by one, so the last to be made the owner here may have handed over since.
  const owner = staying.find(({ role }) => role === 'owner')
  if (owner) return void (await tx.update(households).set({ ownerId: owner.userId }).where(isHousehold))
  // The household was erased, or handed to someone who joined after the backup.
  const heir = staying.find(({ role }) => role === 'editor') ?? staying[0]
  await (heir ? transferOwnership(tx, householdId, heir.userId) : tx.delete(households).where(isHousehold))
}

/** Ends again the memberships, roles and invitations that a restore or a failover has brought back. */
export async function endAccessAgain({ db, log, now }: Context, idHashes: string[]) {
  const isOutdated = (key: SQLWrapper, roleChanges: SQLWrapper) =>
    or(hasIdHashIn(key, idHashes), hasRoleChangeIn(key, sql`${roleChanges} + 1`, idHashes))
  // An invitation that is open again would give its member the role that they began with.
  await db.delete(invitations).where(isOutdated(invitations.codeHash, sql`0`))

  const findOutdated = (tx: Transaction) =>
    tx.selectDistinct({ id: members.householdId }).from(members).where(isOutdated(members.key, members.roleChanges))
  const outdated = await inTransaction(db, findOutdated, { long: true })
  const listed = new Set(idHashes)
  for (const { id } of outdated) await inTransaction(db, tx => repeatChanges(tx, id, listed, now()))
  if (outdated.length > 0) log.warn({ households: outdated.length }, 'members and roles changed again after a restore')
}
