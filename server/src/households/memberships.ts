import { hash, randomUUID } from 'node:crypto'
import {
  type Departure,
  findMember,
  FOUNDER,
  MAX_HOUSEHOLDS,
  type Member,
  type NewHousehold,
  type Role,
  type Roster,
} from '@sklyanka/core'
import { and, eq, isNull, type SQL } from 'drizzle-orm'
import { invariant } from 'es-toolkit'
import { accountDeleted, type Login } from '../accounts'
import { users } from '../accounts/tables'
import { idHashOf, noteDeleted } from '../accounts/users'
import { endAlerts } from '../care-alerts/endings'
import { careAlerts } from '../care-alerts/tables'
import type { Context } from '../context'
import { inTransaction, type Transaction } from '../database'
import { ApiError, notFound } from '../http'
import { invitations } from '../invitations/tables'
import { keyedHash } from '../keyed-hash'
import { accessOf, isDepartureOf, isMember } from './access'
import { announceMembership } from './changes'
import { setRole } from './roles'
import { membershipIn, readRoster } from './roster'
import { departures, formerMembers, households, members } from './tables'

/** An account's row is always locked before any household's. */
export async function lockAccount(tx: Transaction, userId: string) {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update')
  if (!user) throw accountDeleted()
  return user
}

/** The account must be locked. */
export async function addMember(tx: Transaction, member: typeof members.$inferInsert) {
  const { householdId, userId, personId = FOUNDER } = member
  if ((await tx.$count(members, eq(members.userId, userId))) >= MAX_HOUSEHOLDS)
    throw new ApiError(409, 'too_many_households', `An account can be in at most ${MAX_HOUSEHOLDS} households.`)
  await tx.insert(members).values(member)
  await tx.delete(departures).where(isDepartureOf(householdId, userId))
  await tx
    .update(formerMembers)
    .set({ personId: null })
    .where(and(eq(formerMembers.householdId, householdId), eq(formerMembers.personId, personId)))
  await announceMembership(tx, userId)
}

/** A repeated request comes to the same id, and no client can choose one. */
const householdIdFor = ({ secret }: Context, userId: string, requestId: string) =>
  hash('sha256', keyedHash(secret, 'household', userId, requestId)).replace(
    /^(.{8})(.{4})(.{4})(.{4})(.{12}).*/,
    '$1-$2-$3-$4-$5',
  )

export const makeHousehold = (context: Context, login: Login, { name, personId, requestId }: NewHousehold) =>
  inTransaction(context.db, async tx => {
    const { userId } = login
    await lockAccount(tx, userId)
    const id = requestId ? householdIdFor(context, userId, requestId) : randomUUID()
    const made = await tx.insert(households).values({ id, name, ownerId: userId }).onConflictDoNothing().returning()
    if (made.length > 0) await addMember(tx, { householdId: id, userId, personId })
    return membershipIn(await readRoster(tx, accessOf(login, { household: id }, 'viewer'), context.now()), userId)
  })

function requireNotOwn({ id, members: all }: Roster) {
  if (all.some(({ userId }) => userId === id))
    throw new ApiError(409, 'own_household', "An account's own household stays with it until the account is deleted.")
}

function requireOtherThanOwner(roster: Roster, userId: string) {
  const member = findMember(roster, userId)
  if (!member) throw notFound('There is no such member.')
  if (member.role !== 'owner') return member
  requireNotOwn(roster)
  throw new ApiError(409, 'owner_stays', 'The owner must first hand the household over, or delete it.')
}

/** Only unused ones, since a used one's hash stands for its member. Gives hashes for the deletion list. */
export async function endInvitations(tx: Transaction, householdId: string, which?: SQL) {
  const isEnding = and(eq(invitations.householdId, householdId), isNull(invitations.acceptedBy), which)
  return noteDeleted(tx, await tx.delete(invitations).where(isEnding).returning({ id: invitations.codeHash }))
}

/** The former owner knows the codes of the open invitations, so those end. Gives hashes for the deletion list. */
export const transferOwnership = async (tx: Transaction, householdId: string, ownerId: string) => [
  ...(await setRole(tx, householdId, ownerId, 'owner')),
  ...(await endInvitations(tx, householdId)),
]

/** Gives hashes for the deletion list. */
export async function changeRole(tx: Transaction, roster: Roster, userId: string, role: Role) {
  if (findMember(roster, userId)?.role === role) return []
  requireOtherThanOwner(roster, userId)
  if (role !== 'owner') return setRole(tx, roster.id, userId, role)
  requireNotOwn(roster)
  const former = roster.members.find(member => member.role === 'owner')
  invariant(former, 'A household has an owner')
  return [
    ...(await setRole(tx, roster.id, former.userId, 'editor')),
    ...(await transferOwnership(tx, roster.id, userId)),
  ]
}

export async function noteDeparture(tx: Transaction, householdId: string, userId: string, cause: Departure) {
  await tx
    .insert(departures)
    .values({ userId, householdHash: idHashOf(householdId), cause })
    .onConflictDoNothing()
}

/** Their person and records stay, as those of someone with no login. Gives hashes for the deletion list. */
export async function endMembership(tx: Transaction, roster: Roster, { userId, personId }: Member, cause: Departure) {
  const { id, founderName = null } = roster
  if (personId === FOUNDER) await tx.update(households).set({ founderName }).where(eq(households.id, id))
  await tx.insert(formerMembers).values({ householdId: id, userId, personId })
  await noteDeparture(tx, id, userId, cause)
  return noteDeleted(tx, await tx.delete(members).where(isMember(id, userId)).returning({ id: members.key }))
}

export async function removeMember(tx: Transaction, roster: Roster, userId: string, cause: Departure, now: Date) {
  const member = requireOtherThanOwner(roster, userId)
  if (cause === 'removed') await endAlerts(tx, roster, 'no_access', now, eq(careAlerts.userId, userId))
  return endMembership(tx, roster, member, cause)
}

export async function eraseHousehold(tx: Transaction, roster: Roster) {
  requireNotOwn(roster)
  const [owner, ...others] = roster.members
  if (!owner || others.length > 0)
    throw new ApiError(409, 'has_members', 'Remove the other members first, or hand the household over and leave.')
  const ended = await endMembership(tx, roster, owner, 'left')
  await tx.delete(households).where(eq(households.id, roster.id))
  return ended
}
