import { DAY_MS, type PhoneReport, type Roster } from '@sklyanka/core'
import { sql } from 'drizzle-orm'
import { attempt, isEqual } from 'es-toolkit'
import type { Login } from '../accounts'
import type { Context } from '../context'
import { inTransaction } from '../database'
import { type HouseholdAccess, isMember, lockHousehold, requireHousehold, selectInHousehold } from './access'
import { noteRosterChange, versionOf } from './changes'
import { membershipIn, rosterJson } from './roster'
import { members, phones } from './tables'

const { placeholder } = sql

interface Sharing {
  roster: Roster
  rosterRevision: number
  joinedIds: string[]
  hasOtherPhone: boolean
  stored: (PhoneReport & { seenAt: string }) | null
}

const selectSharing = selectInHousehold<Sharing>('sharing', {
  columns: sql`${rosterJson} as roster, roster_revision as "rosterRevision",
    to_json(array(select household_id from ${members}
      where user_id = ${placeholder('userId')} and household_id <> user_id order by position)) as "joinedIds",
    exists (select from ${phones} where household_id = households.id and session_id <> ${placeholder('sessionId')}
      and seen_at > ${placeholder('now')}::timestamptz - interval '3 days') as "hasOtherPhone",
    (select json_build_object('zone', zone, 'ringsFor', rings_for, 'seenAt', seen_at) from ${phones}
      where household_id = households.id and session_id = ${placeholder('sessionId')}) as stored`,
})

const knownZone = (timeZone: string) =>
  attempt(() => new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone)[1]

const hasOtherWriters = ({ roster, hasOtherPhone }: Sharing) =>
  hasOtherPhone || roster.members.length > 1 || roster.openInvitations > 0

const isNews = (report: PhoneReport, { stored }: Sharing) =>
  stored?.zone !== report.zone || !isEqual(stored.ringsFor, report.ringsFor)

type PhoneAccess = HouseholdAccess & { login: Login }

const storeReport = ({ db, now }: Context, access: PhoneAccess, report: PhoneReport, before: Sharing) =>
  inTransaction(db, async tx => {
    const { householdId, login } = access
    const { userId, sessionId } = login
    await lockHousehold(tx, access)
    await requireHousehold(tx, access)
    const set = { ...report, seenAt: now() }
    await tx
      .insert(phones)
      .values({ householdId, userId, sessionId, ...set })
      .onConflictDoUpdate({ target: [phones.householdId, phones.sessionId], set })
    // A member's zone follows whichever of their phones has changed zone, since they carry that one.
    const zone = before.stored?.zone !== report.zone && knownZone(report.zone)
    if (zone) await tx.update(members).set({ zone }).where(isMember(householdId, userId))
    // Changes are announced only once the roster's revision is above 0, so a second phone or member raises it.
    if (before.rosterRevision > 0 ? isNews(report, before) : hasOtherWriters(before))
      await noteRosterChange(tx, householdId)
  })

/** Stores what a syncing phone says of itself, and gives what the reply tells it of its households. */
export async function exchangeSharing(context: Context, access: PhoneAccess, report: PhoneReport | undefined) {
  const now = context.now()
  const read = async () => (await selectSharing(context.db, access, { now: now.toISOString() }))[0]
  let sharing = await read()
  if (report && (isNews(report, sharing) || now.getTime() - Date.parse(sharing.stored?.seenAt ?? '') > DAY_MS)) {
    await storeReport(context, access, report, sharing)
    sharing = await read()
  }

  const { roster, rosterRevision, joinedIds } = sharing
  const membership = membershipIn(roster, access.login.userId)
  const isShared = roster.members.length > 1 || roster.openInvitations > 0
  const isPlain = roster.id === access.login.userId && !isShared && roster.members[0]?.alerts.length === 0
  return {
    canEdit: membership.role !== 'viewer',
    replyAt: (revision: number) => ({
      membership: isPlain ? undefined : membership,
      joinedIds: joinedIds.length > 0 ? joinedIds : undefined,
      version: hasOtherWriters(sharing) ? versionOf(revision, rosterRevision) : undefined,
    }),
  }
}
