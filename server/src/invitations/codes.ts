import { randomInt } from 'node:crypto'
import {
  INVITATION_CODE_GROUPS,
  INVITATION_GROUP_LENGTH,
  INVITATION_LIFE_MS,
  type InvitationRequest,
  isListed,
  loginOf,
  MAX_MEMBERS,
  MAX_OPEN_INVITATIONS,
  MINUTE_MS,
  readInvitationCode,
  type Roster,
} from '@sklyanka/core'
import { and, eq, gt, lte } from 'drizzle-orm'
import type { Context } from '../context'
import type { Database } from '../database'
import { changeRoster, endAccess, type HouseholdAccess } from '../households'
import { endInvitations } from '../households/memberships'
import { ApiError } from '../http'
import { keyedHash } from '../keyed-hash'
import { defineQuota } from '../quotas'
import { findRecord } from '../records'
import { invitations } from './tables'

export const WRONG_TRIES = { ofAccount: 10, ofNetwork: 100, windowMs: 10 * MINUTE_MS }

const { windowMs } = WRONG_TRIES
const accountTries = defineQuota({ name: 'invitation tries', limit: () => WRONG_TRIES.ofAccount, windowMs })
const networkTries = defineQuota({ name: 'invitation tries by network', limit: () => WRONG_TRIES.ofNetwork, windowMs })

const hashOf = ({ secret }: Context, code: string) => keyedHash(secret, 'invitation', code)
const newCode = () =>
  Array.from({ length: INVITATION_CODE_GROUPS * INVITATION_GROUP_LENGTH }, () => randomInt(10)).join('')

export const invalidInvitation = () =>
  new ApiError(400, 'invalid_invitation', 'The invitation is wrong, used or expired. Ask for a new one.')

export function requireRoomIn({ members }: Roster) {
  if (members.length >= MAX_MEMBERS)
    throw new ApiError(409, 'too_many_members', `A household has at most ${MAX_MEMBERS} members.`)
}

/** A new invitation for a person ends the former one. */
export const invite = (context: Context, access: HouseholdAccess, { role, personId }: InvitationRequest) =>
  changeRoster(context, access, async (tx, roster) => {
    requireRoomIn(roster)
    if (roster.openInvitations >= MAX_OPEN_INVITATIONS)
      throw new ApiError(409, 'too_many_invitations', `At most ${MAX_OPEN_INVITATIONS} invitations can be open.`)
    if (personId !== undefined) {
      const person = personId ? await findRecord(tx, access, 'people', personId) : undefined
      if (loginOf(roster, personId) || (personId && !(person && isListed(person))))
        throw new ApiError(409, 'person_unavailable', 'This person is not in the household, or has a login already.')
      await endInvitations(tx, roster.id, eq(invitations.personId, personId))
    }
    const [code, expiresAt] = [newCode(), new Date(context.now().getTime() + INVITATION_LIFE_MS)]
    await tx
      .insert(invitations)
      .values({ codeHash: hashOf(context, code), householdId: roster.id, role, personId, expiresAt })
    return { code, expiresAt: expiresAt.toISOString() }
  })

export const withdrawInvitations = (context: Context, access: HouseholdAccess) =>
  endAccess(context, access, (tx, { id }) => endInvitations(tx, id))

/** `acceptedBy` also finds one that the same request has used. */
export async function findInvitation(db: Database, context: Context, typed: string, acceptedBy?: string) {
  const hasCode = eq(invitations.codeHash, hashOf(context, readInvitationCode(typed) ?? ''))
  const [found] = await db
    .select()
    .from(invitations)
    .where(and(hasCode, gt(invitations.expiresAt, context.now())))
  if (!found || (found.acceptedBy !== null && found.acceptedBy !== acceptedBy)) throw invalidInvitation()
  return found
}

/** The try is counted first and given back if the code is right, so that tries made at once cannot pass the limit. */
export async function countingTries<Found>(
  context: Context,
  { userId, network }: { userId: string; network: string },
  find: () => Promise<Found>,
) {
  await accountTries.spend(context, userId)
  await networkTries.spend(context, network)
  const found = await find()
  await Promise.all([accountTries.refund(context, userId), networkTries.refund(context, network)])
  return found
}

export async function forgetExpiredInvitations({ db, now }: Context) {
  await db.delete(invitations).where(lte(invitations.expiresAt, now()))
}
