import { randomUUID } from 'node:crypto'
import {
  type Acceptance,
  distinctName,
  findMember,
  FOUNDER,
  type InvitationPreview,
  loginOf,
  type Person,
  readWrite,
  type Roster,
  unusedTint,
} from '@sklyanka/core'
import { eq } from 'drizzle-orm'
import type { Context } from '../context'
import { type Database, inTransaction, type Transaction } from '../database'
import { lockHousehold, membershipIn, noteRosterChange, readRoster, serverAccessTo } from '../households'
import { addMember, lockAccount } from '../households/memberships'
import { ApiError } from '../http'
import { keyedHash } from '../keyed-hash'
import { listRecords, writeLocked } from '../records'
import { countingTries, findInvitation, invalidInvitation, requireRoomIn } from './codes'
import { invitations } from './tables'

export interface Invitee {
  userId: string
  network: string
  language: 'ru' | 'en'
}

const UNNAMED = { ru: 'Участник', en: 'Member' }

async function readInviting(db: Database, invitation: typeof invitations.$inferSelect, userId: string, now: Date) {
  const roster = await readRoster(db, serverAccessTo(invitation.householdId), now)
  if (findMember(roster, userId)) throw new ApiError(409, 'already_member', 'You are in this household already.')
  requireRoomIn(roster)
  const people = await listRecords(db, roster.id, 'people')
  // The person may have been deleted since.
  const { personId } = invitation
  const isFree =
    personId !== null &&
    !loginOf(roster, personId) &&
    (personId === FOUNDER || people.some(({ id }) => id === personId))
  return { roster, people, personId: isFree ? personId : undefined }
}

export async function previewInvitation(context: Context, invitee: Invitee, code: string): Promise<InvitationPreview> {
  const invitation = await countingTries(context, invitee, () => findInvitation(context.db, context, code))
  const { roster, people, personId } = await readInviting(context.db, invitation, invitee.userId, context.now())
  const nameOf = (key?: string) => (key === FOUNDER ? roster.founderName : people.find(({ id }) => id === key)?.name)
  return {
    householdName: roster.name,
    inviterName: nameOf(roster.members.find(({ role }) => role === 'owner')?.personId),
    personName: nameOf(personId),
    role: invitation.role,
  }
}

async function addPerson(tx: Transaction, roster: Roster, people: Person[], wanted: string, now: Date) {
  const name = distinctName(wanted, [roster.founderName ?? '', ...people.map(other => other.name)])
  const person = { id: randomUUID(), name, tint: unusedTint(people) }
  await writeLocked(tx, serverAccessTo(roster.id), readWrite({ people: [person] }), { now, isUnlimited: true })
  return person.id
}

export async function acceptInvitation(context: Context, invitee: Invitee, { code, name, requestId }: Acceptance) {
  const { userId, language } = invitee
  const acceptedBy = keyedHash(context.secret, 'acceptance', userId, requestId || randomUUID())
  const find = (db: Database) => findInvitation(db, context, code, acceptedBy)
  const { householdId } = await countingTries(context, invitee, () => find(context.db))
  const access = serverAccessTo(householdId)

  return inTransaction(context.db, async tx => {
    const { displayName } = await lockAccount(tx, userId)
    await lockHousehold(tx, access)
    const [invitation, now] = [await find(tx), context.now()]
    if (invitation.acceptedBy === null) {
      const { roster, people, personId } = await readInviting(tx, invitation, userId, now)
      await addMember(tx, {
        key: invitation.codeHash,
        householdId,
        userId,
        canEdit: invitation.role === 'editor',
        personId: personId ?? (await addPerson(tx, roster, people, name || displayName || UNNAMED[language], now)),
      })
      await tx.update(invitations).set({ acceptedBy }).where(eq(invitations.codeHash, invitation.codeHash))
      await noteRosterChange(tx, householdId)
    }
    const roster = await readRoster(tx, access, now)
    // A repeat lets nobody back in who has left or been removed since.
    if (!findMember(roster, userId)) throw invalidInvitation()
    return membershipIn(roster, userId)
  })
}
