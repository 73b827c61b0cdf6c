import { sql } from 'drizzle-orm'
import { type Database, preparedSql } from '../database'
import { households } from './tables'

// What follows any change to a household. Each fragment is for a statement that updates its row.

/** Carries a household's id, or the id of an account whose memberships have changed. */
export const CHANGES_CHANNEL = 'household_changes'
const channel = sql.raw(`'${CHANGES_CHANNEL}'`)

/** PostgreSQL runs commits that notify one at a time, so a household that has only ever had one phone does not notify. */
export const announceChange = sql`case when roster_revision > 0 then pg_notify(${channel}, id::text)::text end`

export const judgeAgain = sql`judge_at = case when judge_at is not null then 'epoch'::timestamptz end`

const raiseRosterRevision = preparedSql(
  'raise_roster_revision',
  sql`update ${households} set roster_revision = roster_revision + 1, judge_at = 'epoch'
    where id = ${sql.placeholder('householdId')} returning ${announceChange}`,
)
export const noteRosterChange = (db: Database, householdId: string) => raiseRosterRevision(db, { householdId })

export const announceMembership = (db: Database, userId: string) =>
  db.execute(sql`select pg_notify(${channel}, ${userId})::text`)

/** Differs after any change to the records or the roster. */
export const versionOf = (revision: number, rosterRevision: number) => `${revision}.${rosterRevision}`
