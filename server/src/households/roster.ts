import { findMember, type Membership, type Roster } from '@sklyanka/core'
import { sql } from 'drizzle-orm'
import { invariant } from 'es-toolkit'
import { addToDeletionList } from '../accounts/deletion-list'
import { users } from '../accounts/tables'
import { careAlerts } from '../care-alerts/tables'
import type { Context } from '../context'
import { type Database, inTransaction, preparedSql, type Transaction } from '../database'
import { invitations } from '../invitations/tables'
import { type HouseholdAccess, lockHousehold, selectInHousehold } from './access'
import { noteRosterChange } from './changes'
import { households, members, phones } from './tables'

const { placeholder } = sql
const now = sql`${placeholder('now')}::timestamptz`

// A phone that has been silent for two weeks may no longer have the app, so it is not counted as ringing.
const memberJson = sql`json_build_object('userId', user_id, 'personId', person_id, 'zone', zone,
  'role', case when user_id = households.owner_id then 'owner' when can_edit then 'editor' else 'viewer' end,
  'ringsFor', array(select distinct jsonb_array_elements_text(rings_for) from ${phones}
    where household_id = households.id and user_id = members.user_id and seen_at > ${now} - interval '14 days' order by 1),
  'alerts', array(select json_build_object('personId', person_id, 'delayMinutes', delay_minutes, 'quietHours', quiet_hours)
    from ${careAlerts} where household_id = households.id and user_id = members.user_id order by person_id))`

/** The `Roster` of the row of `households`, at the placeholder `now`. */
export const rosterJson = sql`json_strip_nulls(json_build_object('id', households.id, 'name', households.name,
  'founderName', coalesce((select nullif(display_name, '') from ${members} join ${users} on users.id = user_id
    where household_id = households.id and person_id = ''), households.founder_name),
  'members', array(select ${memberJson} from ${members} where household_id = households.id order by position),
  'openInvitations', (select count(*) from ${invitations}
    where household_id = households.id and accepted_by is null and expires_at > ${now})))`

export function membershipIn(roster: Roster, userId: string): Membership {
  const member = findMember(roster, userId)
  invariant(member, 'A roster is read only for one of its members')
  return { ...roster, role: member.role, personId: member.personId }
}

const selectRoster = selectInHousehold<{ roster: Roster }>('roster', { columns: sql`${rosterJson} as roster` })

export const readRoster = async (db: Database, access: HouseholdAccess, at: Date) =>
  (await selectRoster(db, access, { now: at.toISOString() }))[0].roster

const selectRosters = preparedSql<{ roster: Roster }>(
  'rosters',
  sql`select ${rosterJson} as roster from ${members} mine join ${households} on households.id = mine.household_id
    where mine.user_id = ${placeholder('userId')} order by households.id <> mine.user_id, mine.position`,
)

export async function listMemberships(context: Context, userId: string) {
  const rows = await selectRosters(context.db, { userId, now: context.now().toISOString() })
  return rows.map(({ roster }) => membershipIn(roster, userId))
}

/** Runs `change` with the household locked, and tells its members' open apps. */
export const changeRoster = <Result>(
  context: Context,
  access: HouseholdAccess,
  change: (tx: Transaction, roster: Roster) => Promise<Result>,
) =>
  inTransaction(context.db, async tx => {
    await lockHousehold(tx, access)
    // A statement of its own, since the role may have changed while the lock was awaited.
    const roster = await readRoster(tx, access, context.now())
    await noteRosterChange(tx, roster.id)
    return change(tx, roster)
  })

/** A change that no restore may undo. `end` gives the hashes of what it has ended. */
export async function endAccess(
  context: Context,
  access: HouseholdAccess,
  end: (tx: Transaction, roster: Roster) => Promise<string[]>,
) {
  const idHashes = await changeRoster(context, access, end)
  // Access has ended whatever happens here, and `keepDeletions` completes the list.
  await addToDeletionList(context.settings, idHashes).catch(err =>
    context.log.error({ err }, 'listing a removal failed'),
  )
}
