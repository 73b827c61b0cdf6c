import {
  acceptanceSchema,
  type CareAlert,
  careAlertSchema,
  type Departure,
  FOUNDER,
  householdChangeSchema,
  INVITATION_LIFE_MS,
  type InvitationRequest,
  invitationRequestSchema,
  newHouseholdSchema,
  readInvitationCode,
  type Role,
  roleSchema,
  toInstant,
} from '@sklyanka/core'
import { remove } from 'es-toolkit'
import type { FakeAccounts } from './accounts'
import { type FakeCall, FakeRefusal, type FakeRoutes, parsed } from './frame'
import type { FakeHousehold, FakeMemberships } from './memberships'
import type { FakeRecords } from './records'

type Invitation = InvitationRequest & { code: string; expiresAt: number; acceptedBy?: string }

export function fakeHouseholds(
  accounts: FakeAccounts,
  memberships: FakeMemberships,
  records: FakeRecords,
  now: () => number,
) {
  const { all, describe } = memberships
  let serial = 0

  const changing =
    (leastRole: Role, change: (household: FakeHousehold, call: FakeCall) => unknown) => (call: FakeCall) => {
      const { household } = memberships.enter(call, leastRole, call.params.id)
      household.rosterRevision++
      return change(household, call)
    }

  function requireNotOwn({ id, members }: FakeHousehold) {
    if (members.some(({ user }) => user.id === id)) throw new FakeRefusal(409, 'own_household')
  }

  function otherThanOwner(household: FakeHousehold, { params }: FakeCall) {
    const member = household.members.find(({ user }) => user.id === params.userId)
    if (!member) throw new FakeRefusal(404, 'not_found')
    if (member.role !== 'owner') return member
    requireNotOwn(household)
    throw new FakeRefusal(409, 'owner_stays')
  }

  function depart(household: FakeHousehold, userId: string, cause: Departure) {
    const [member] = remove(household.members, ({ user }) => user.id === userId)
    if (member?.personId === FOUNDER) household.founderName = member.user.displayName
    if (member) household.formerMembers.push(member)
    household.departures.set(userId, cause)
  }

  const alertsOf = (call: FakeCall, personId: unknown): CareAlert[] => {
    const { member } = memberships.enter(call, 'viewer', call.params.id)
    return (member.alerts = member.alerts.filter(alert => alert.personId !== personId))
  }

  function findInvitation(call: FakeCall) {
    const user = accounts.userOf(call)
    const { code, name, requestId = `request-${++serial}` } = parsed(acceptanceSchema, call.body)
    const acceptedBy = `${user.id} ${requestId}`
    const isIt = (one: Invitation) =>
      one.code === readInvitationCode(code) && one.expiresAt > now() && (one.acceptedBy ?? acceptedBy) === acceptedBy
    const household = [...all.values()].find(({ invitations }) => invitations.some(isIt))
    const invitation: Invitation | undefined = household?.invitations.find(isIt)
    const isMember = household?.members.some(member => member.user === user)
    if (!household || !invitation || (invitation.acceptedBy && !isMember))
      throw new FakeRefusal(400, 'invalid_invitation')
    if (isMember && !invitation.acceptedBy) throw new FakeRefusal(409, 'already_member')
    return { household, invitation, user, acceptedBy, name: name || user.displayName || 'Участник' }
  }

  accounts.onDeletion(user => {
    for (const household of all.values()) {
      const role = household.members.find(member => member.user === user)?.role
      if (role) depart(household, user.id, 'left')
      const theirs = household.formerMembers.filter(member => member.user === user)
      if (theirs.length === 0) continue
      const personIds = theirs.flatMap(({ personId }) => personId ?? [])
      household.rosterRevision++
      if (personIds.includes(FOUNDER)) household.founderName = undefined
      const heir = household.members.find(member => member.role !== 'viewer')
      if (role === 'owner') household.invitations = []
      if (heir && role === 'owner') heir.role = 'owner'
      if (heir) records.erase(household.id, { userId: user.id, personIds })
      else for (const viewer of [...household.members]) depart(household, viewer.user.id, 'erased')
    }
  })

  const routes: FakeRoutes = {
    'GET /households': call => {
      const user = accounts.userOf(call)
      return { items: memberships.of(user).map(household => describe(household, user)) }
    },
    'POST /households': call => {
      const user = accounts.userOf(call)
      const { name, personId, requestId = String(++serial) } = parsed(newHouseholdSchema, call.body)
      const { id } = memberships.found(`household-${user.id}-${requestId}`, user, name, personId)
      return describe(memberships.enter(call, 'viewer', id).household, user)
    },
    'PUT /households/:id': changing('owner', (household, { body }) => {
      household.name = parsed(householdChangeSchema, body).name
    }),
    'DELETE /households/:id': changing('owner', (household, call) => {
      requireNotOwn(household)
      if (household.members.length > 1) throw new FakeRefusal(409, 'has_members')
      household.invitations = []
      depart(household, accounts.userOf(call).id, 'left')
    }),
    'PUT /households/:id/members/:userId': changing('owner', (household, call) => {
      const role = parsed(roleSchema, (call.body as { role?: unknown }).role)
      const member = otherThanOwner(household, call)
      if (role === 'owner') {
        requireNotOwn(household)
        memberships.enter(call, 'owner', household.id).member.role = 'editor'
        household.invitations = []
      }
      member.role = role
    }),
    'DELETE /households/:id/members/:userId': call => {
      const isLeaving = call.params.userId === accounts.userOf(call).id
      changing(isLeaving ? 'viewer' : 'owner', household =>
        depart(household, otherThanOwner(household, call).user.id, isLeaving ? 'left' : 'removed'),
      )(call)
    },
    'POST /households/:id/invitations': changing('owner', (household, { body }) => {
      const [code, expiresAt] = [String(1e14 + ++serial), now() + INVITATION_LIFE_MS]
      household.invitations.push({ ...parsed(invitationRequestSchema, body), code, expiresAt })
      return { code, expiresAt: toInstant(expiresAt) }
    }),
    'DELETE /households/:id/invitations': changing('owner', household => {
      household.invitations = []
    }),
    'POST /invitations/preview': call => {
      const { household, invitation } = findInvitation(call)
      const owner = household.members.find(({ role }) => role === 'owner')!
      const nameOf = (personId?: string) =>
        personId === FOUNDER
          ? describe(household, owner.user).founderName
          : (records.find(household.id, 'people', personId ?? '') as { name?: string } | undefined)?.name
      const { role, personId } = invitation
      return { householdName: household.name, inviterName: nameOf(owner.personId), personName: nameOf(personId), role }
    },
    'POST /invitations/accept': call => {
      const { household, invitation, user, acceptedBy, name } = findInvitation(call)
      if (!invitation.acceptedBy) {
        const { role, personId = `person-${++serial}` } = invitation
        const person = { id: personId, name, tint: 'blue' }
        if (invitation.personId === undefined) records.write(household.id, 'people', [person])
        for (const former of household.formerMembers) if (former.personId === personId) former.personId = undefined
        household.members.push({ user, role, personId, alerts: [], phones: new Map() })
        household.departures.delete(user.id)
        household.rosterRevision++
        invitation.acceptedBy = acceptedBy
      }
      return describe(household, user)
    },
    'PUT /households/:id/alerts': changing('viewer', (_, call) => {
      const alert = parsed(careAlertSchema, call.body)
      alertsOf(call, alert.personId).push(alert)
    }),
    'DELETE /households/:id/alerts': changing('viewer', (_, call) => void alertsOf(call, call.query.personId)),
    // It answers at once, as the real one does while it is stopping.
    'GET /changes': call => {
      const households = memberships.of(accounts.userOf(call))
      const versions = Object.fromEntries(households.map(household => [household.id, records.versionOf(household)]))
      return { cursor: Object.values(versions).join(), versions }
    },
  }
  return { routes }
}
