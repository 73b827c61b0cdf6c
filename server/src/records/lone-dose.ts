import { clampStamps, type Dose, followParents, recordLimitOf } from '@sklyanka/core'
import { sql } from 'drizzle-orm'
import { type Login, sessionIsLive } from '../accounts'
import { users } from '../accounts/tables'
import { type Database, preparedSql } from '../database'
import { loadRecords } from './queries'
import { columnsOf } from './rows'
import { cabinetItems, doses, schedules } from './tables'
import { refsOf } from './write'

const value = (name: string, type: string) => sql`${sql.placeholder(name)}::${sql.raw(type)}`
const userId = value('userId', 'uuid')

const isStoredOrAbsent = (table: unknown, name: string) =>
  sql`(${value(name, 'text')} is null or exists (
    select from ${table} where user_id = ${userId} and id = ${value(name, 'text')}))`

// `held` is read before the user's lock is won, so the write goes ahead only if that row is still the same. The item's
// row is read again under the lock, as an update always does, so a count made meanwhile is seen.
const storeIfWinning = preparedSql(
  'store_lone_dose',
  sql`with held as (
      select revision, used_item_id, used_at, used from ${doses} where user_id = ${userId} and id = ${value('id', 'text')}
    ), raised as (
      update ${users} set revision = revision + 1
      where id = ${userId} and ${sessionIsLive} and revision < ${sql.raw(String(recordLimitOf('doses')))}
        and ${isStoredOrAbsent(schedules, 'scheduleId')} and ${isStoredOrAbsent(cabinetItems, 'itemId')}
      returning id, revision
    ), written as (
      insert into ${doses} as stored (user_id, revision, id, deleted, record, precedence, used_item_id, used_at, used)
      select id, revision, ${value('id', 'text')}, false, ${value('text', 'text')}::json, ${value('precedence', 'text')},
        ${value('usedItemId', 'text')}, ${value('usedAt', 'timestamptz')}, ${value('used', 'integer')}
      from raised
      on conflict (user_id, id) do update set revision = excluded.revision, record = excluded.record,
        precedence = excluded.precedence, used_item_id = excluded.used_item_id, used_at = excluded.used_at,
        used = excluded.used
      where stored.revision = (select revision from held) and stored.precedence collate "C" < excluded.precedence
        and (stored.used_item_id is null or stored.used_item_id = ${value('itemId', 'text')})
      returning used_at, used
    ), counted as (
      update ${cabinetItems} item set used = item.used
        + coalesce((select used from written where used_at > item.counted_at), 0)
        - coalesce((select used from held where used_at > item.counted_at), 0)
      where user_id = ${userId} and id = ${value('itemId', 'text')} and exists (select from written)
    )
    select 1 from written`,
)

/**
 * The commonest write by far, one tap on one dose, in a single statement. It stores the dose only where it plainly wins.
 * Otherwise it gives undefined, and `writeRecords` decides: a tie, a stale write, a missing parent, a change of item
 * or an account that may be full.
 */
export async function storeLoneDose(db: Database, login: Login, sent: Dose, now: Date) {
  let dose = clampStamps(sent, now.toISOString())
  if (!dose.itemId)
    dose = followParents('doses', dose, await loadRecords(db, login.userId, refsOf('doses', dose))) as Dose

  const written = await storeIfWinning(db, {
    ...columnsOf('doses', dose),
    userId: login.userId,
    sessionId: login.sessionId,
    scheduleId: dose.scheduleId ?? null,
    itemId: dose.itemId ?? null,
    text: JSON.stringify(dose),
  })
  return written.length > 0 ? dose : undefined
}
