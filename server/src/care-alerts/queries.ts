import { CARE_HISTORY_MS, type Dose, type Person, type Roster, type Schedule, toInstant } from '@sklyanka/core'
import { and, eq, isNull, lte, or, type SQL, sql } from 'drizzle-orm'
import { users } from '../accounts/tables'
import { type Database, preparedSql } from '../database'
import { rosterJson } from '../households'
import { households } from '../households/tables'
import { records } from '../records/tables'
import { careAlerts } from './tables'

const { placeholder } = sql
const HOUSEHOLDS_AT_ONCE = 20

type AlertKey = Pick<typeof careAlerts.$inferSelect, 'householdId' | 'userId' | 'personId'>

export const isAlert = ({ householdId, userId, personId }: AlertKey) =>
  and(eq(careAlerts.householdId, householdId), eq(careAlerts.userId, userId), eq(careAlerts.personId, personId))

export interface AlertProgress extends AlertKey {
  address: string
  language: 'ru' | 'en'
  toldUntil: string
  sentOn: string | null
  sentCount: number
  /** The message that is due has had a try already. */
  wasTried: boolean
}

export interface WatchedHousehold {
  roster: Roster
  progress: AlertProgress[]
  people: Person[]
  schedules: Schedule[]
  doses: Dose[]
}

interface Claim {
  id: string
  revision: number
  rosterRevision: number
}

/** Claims the due households until `until`, when they are due again if this process has died. */
export const claimDueHouseholds = preparedSql<Claim>(
  'claim_due_households',
  sql`update ${households} set judge_at = ${placeholder('until')} where id = any(array(
      select id from ${households} where judge_at <= ${placeholder('now')}
      order by judge_at limit ${sql.raw(String(HOUSEHOLDS_AT_ONCE))} for no key update skip locked))
    returning id, revision, roster_revision as "rosterRevision"`,
)

const listed = (condition: SQL) =>
  sql`to_json(array(select record from ${records} where household_id = households.id and listed and ${condition}))`

// `kind || ''` keeps the planner on the index of dates, and off a household's whole history.
const selectWatched = preparedSql<WatchedHousehold>(
  'watched_households',
  sql`select ${rosterJson} as roster, ${listed(sql`kind = 'people'`)} as people,
      ${listed(sql`kind = 'schedules'`)} as schedules,
      ${listed(sql`kind || '' = 'doses' and dated_at > ${placeholder('since')}`)} as doses,
      to_json(array(select json_build_object('householdId', household_id, 'userId', user_id, 'personId', person_id,
          'address', auth_id, 'language', language, 'toldUntil', told_until, 'sentOn', sent_on, 'sentCount', sent_count,
          'wasTried', claimed_until is not null)
        from ${careAlerts} join ${users} on users.id = user_id where household_id = households.id)) as progress
    from ${households} where id = any(${placeholder('ids')}::text::uuid[])`,
)

export const readWatched = (db: Database, claims: readonly Claim[], now: number) =>
  selectWatched(db, {
    ids: `{${claims.map(({ id }) => id).join()}}`,
    now: toInstant(now),
    since: toInstant(now - CARE_HISTORY_MS),
  })

const storeJudgeTimes = preparedSql(
  'store_judge_times',
  sql`update ${households} set judge_at = next.at
    from json_to_recordset(${placeholder('times')}::text::json) as next (id uuid, revision bigint, "rosterRevision" int, at timestamptz)
    where households.id = any(array(select id from ${households} where id = any(${placeholder('ids')}::text::uuid[])
        for no key update skip locked))
      and households.id = next.id and households.revision = next.revision and roster_revision = next."rosterRevision"`,
)

/** Skips a household that has changed since its claim, which is due already, and a locked one, whose claim will expire. */
export const releaseHouseholds = (db: Database, times: readonly (Claim & { at: string | null })[]) =>
  storeJudgeTimes(db, { times: JSON.stringify(times), ids: `{${times.map(({ id }) => id).join()}}` })

/** False if another process is sending this message, or has sent it. */
export async function claimMessage(db: Database, progress: AlertProgress, now: number, until: number) {
  const isFree = or(isNull(careAlerts.claimedUntil), lte(careAlerts.claimedUntil, new Date(now)))
  const claimed = await db
    .update(careAlerts)
    .set({ claimedUntil: new Date(until) })
    .where(and(isAlert(progress), eq(careAlerts.toldUntil, new Date(progress.toldUntil)), isFree))
    .returning({ personId: careAlerts.personId })
  return claimed.length > 0
}
