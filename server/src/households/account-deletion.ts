import { erasureOf, findMember, FOUNDER, MAX_RECORDS_PER_REQUEST, type Member } from '@sklyanka/core'
import { and, eq, inArray } from 'drizzle-orm'
import { chunk } from 'es-toolkit'
import { careAlerts } from '../care-alerts/tables'
import type { Context } from '../context'
import type { Transaction } from '../database'
import { listRows, writeLocked } from '../records'
import { serverAccessTo } from './access'
import { noteRosterChange } from './changes'
import { handOver, noteDeparture } from './memberships'
import { readRoster } from './roster'
import { households, members } from './tables'

async function erasePerson(tx: Transaction, householdId: string, member: Member, now: Date) {
  const erasure = erasureOf(member, await listRows(tx, householdId), now.toISOString())
  for (const records of chunk(erasure, MAX_RECORDS_PER_REQUEST))
    await writeLocked(tx, serverAccessTo(householdId), { records, refused: [] }, { now, isPartial: true })
  await tx
    .delete(careAlerts)
    .where(and(eq(careAlerts.householdId, householdId), eq(careAlerts.personId, member.personId)))
  if (member.personId === FOUNDER)
    await tx.update(households).set({ founderName: null }).where(eq(households.id, householdId))
}

/** A household that the account still owns after this goes with it, by cascade. */
export async function leaveEveryHousehold(tx: Transaction, userId: string, context: Context) {
  const theirs = tx.select({ id: members.householdId }).from(members).where(eq(members.userId, userId))
  const locked = await tx
    .select({ id: households.id })
    .from(households)
    .where(inArray(households.id, theirs))
    .orderBy(households.id)
    .for('no key update')

  for (const { id } of locked) {
    const roster = await readRoster(tx, serverAccessTo(id), context.now())
    const member = findMember(roster, userId)
    const others = roster.members.filter(other => other !== member)
    if (!member || others.length === 0) continue
    await noteRosterChange(tx, id)

    const heir = others.find(({ role }) => role !== 'viewer')
    if (heir) await erasePerson(tx, id, member, context.now())
    else for (const viewer of others) await noteDeparture(tx, id, viewer.userId, 'erased')
    if (heir && member.role === 'owner') await handOver(tx, id, heir.userId)
  }
}
