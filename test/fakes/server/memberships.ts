import {
  type CareAlert,
  type Departure,
  FOUNDER,
  type InvitationRequest,
  type Membership,
  type PhoneReport,
  type Role,
  roleSchema,
  type User,
} from '@sklyanka/core'
import { isEqual, uniq } from 'es-toolkit'
import type { FakeAccounts } from './accounts'
import { type FakeCall, FakeRefusal } from './frame'

interface FakeMember {
  user: User
  role: Role
  personId: string
  zone?: string
  alerts: CareAlert[]
  /** By session. */
  phones: Map<{ ended?: boolean }, PhoneReport>
}

export interface FakeHousehold {
  id: string
  name?: string
  founderName?: string
  rosterRevision: number
  members: FakeMember[]
  invitations: (InvitationRequest & { code: string; expiresAt: number; acceptedBy?: string })[]
  formerMembers: { user: User; personId?: string }[]
  departures: Map<string, Departure>
}

const reportsOf = ({ phones }: FakeMember) => [...phones].flatMap(([session, report]) => (session.ended ? [] : report))

/** Who is in which household: the one place where the fake binds a login to one. */
export function fakeMemberships(accounts: FakeAccounts, now: () => number) {
  const all = new Map<string, FakeHousehold>()

  function found(id: string, user: User, name?: string, personId = FOUNDER) {
    const owner: FakeMember = { user, role: 'owner', personId, alerts: [], phones: new Map() }
    if (!all.has(id))
      all.set(id, {
        id,
        name,
        rosterRevision: 0,
        members: [owner],
        formerMembers: [],
        invitations: [],
        departures: new Map(),
      })
    return all.get(id)!
  }

  const of = (user: User) =>
    uniq([found(user.id, user), ...all.values()]).filter(({ members }) => members.some(one => one.user === user))

  function enter(call: FakeCall, leastRole: Role, id = call.query.household) {
    const user = accounts.userOf(call)
    const household = id && id !== user.id ? all.get(id) : found(user.id, user)
    const member = household?.members.find(one => one.user === user)
    if (!household || !member)
      throw new FakeRefusal(404, 'not_a_member', { departure: household?.departures.get(user.id) })
    if (roleSchema.options.indexOf(member.role) > roleSchema.options.indexOf(leastRole))
      throw new FakeRefusal(403, leastRole === 'owner' ? 'owner_only' : 'read_only')
    return { household, member }
  }

  function describe({ id, name, founderName, members, invitations }: FakeHousehold, asker: User): Membership {
    const { role, personId } = members.find(({ user }) => user === asker)!
    return {
      id,
      name,
      role,
      personId,
      founderName: members.find(one => one.personId === FOUNDER)?.user.displayName ?? founderName,
      members: members.map(member => {
        const { user, phones, ...facts } = member
        const ringsFor = uniq(reportsOf(member).flatMap(report => report.ringsFor)).sort()
        return { ...facts, userId: user.id, ringsFor }
      }),
      openInvitations: invitations.filter(one => !one.acceptedBy && one.expiresAt > now()).length,
    }
  }

  function exchangeSharing(call: FakeCall, report: PhoneReport | undefined) {
    const { household, member } = enter(call, 'viewer')
    const [session, { user }] = [accounts.sessionOf(call), member]
    const stored = member.phones.get(session)
    if (report && !isEqual(stored, report)) {
      if (stored?.zone !== report.zone) member.zone = report.zone
      member.phones.set(session, report)
      household.rosterRevision++
    }
    const membership = describe(household, user)
    const isShared = household.members.length > 1 || membership.openInvitations > 0
    const joinedIds = of(user).flatMap(({ id }) => (id === user.id ? [] : id))
    return {
      hasOtherWriters: isShared || reportsOf(member).some(one => one !== member.phones.get(session)),
      membership: household.id === user.id && !isShared && member.alerts.length === 0 ? undefined : membership,
      joinedIds: joinedIds.length > 0 ? joinedIds : undefined,
    }
  }

  return { all, found, of, enter, describe, exchangeSharing }
}
export type FakeMemberships = ReturnType<typeof fakeMemberships>
