import { randomBytes, randomInt } from 'node:crypto'
import { type Cursor, DAY_MS, toInstant } from '@sklyanka/core'
import { and, eq, lt, sql } from 'drizzle-orm'
import type { Context } from '../context'
import { type Database, hiddenFromPlanner, inTransaction } from '../database'
import { households } from '../households/tables'
import { installation } from '../installation/tables'
import { kindList } from './rows'
import { records, replacedRevisions } from './tables'

// Revisions rise by random steps. A database that was put back in any way goes on with other numbers than it had, so a
// cursor from the lost part names a revision that the household does not know, however far it has got since.

const LARGEST_STEP = 2 ** 22
/** Longer than a login lasts unused. */
const KEEP_REPLACED_FOR_MS = 200 * DAY_MS

export const revisionAfter = (revision: number) => revision + randomInt(1, LARGEST_STEP)

export interface CursorCheck {
  epoch: string
  isKnown: boolean
}

const epoch = sql`(select epoch from ${installation}) || households.epoch`
const seen = hiddenFromPlanner('seen', 'bigint')

/** The columns of `CursorCheck` for `selectInHousehold`, about the revision in the placeholder `seen`. */
export const cursorCheck = sql`${epoch} as epoch, (${seen} in (0, households.revision)
  or ${seen} in (select (select revision from ${records} where household_id = households.id and kind = each_kind
    and revision >= ${seen} order by revision limit 1) from unnest(${kindList()}) each_kind)
  or exists (select from ${replacedRevisions} where household_id = households.id and revision = ${seen})) is true as "isKnown"`

/**
 * Whether a cursor is from before a restore. The first client to show a restore that nobody announced renews the
 * household's epoch, which tells its other clients.
 */
export async function noticeRestore(db: Database, householdId: string, cursor: Cursor, check: CursorCheck) {
  if (cursor.epoch === undefined) return false
  if (cursor.epoch !== check.epoch) return true
  if (check.isKnown) return false
  await db
    .update(households)
    .set({ epoch: `-${randomBytes(4).toString('hex')}` })
    .where(and(eq(households.id, householdId), eq(epoch, check.epoch)))
  return true
}

export function forgetReplacedRevisions({ db, now }: Context) {
  const isOld = lt(replacedRevisions.replacedAt, toInstant(now().getTime() - KEEP_REPLACED_FOR_MS))
  return inTransaction(db, async tx => tx.delete(replacedRevisions).where(isOld), { long: true })
}
