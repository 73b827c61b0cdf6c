import type { Verdict } from '@sklyanka/core'
import { sql } from 'drizzle-orm'
import { users } from '../accounts/tables'
import { type Context, perContext } from '../context'
import type { Job } from '../jobs'
import { checks } from './tables'

/** While the database is down, checks beyond this many go unrecorded. */
const MAX_WAITING = 200_000
const CHECKS_PER_WRITE = 5000

interface Check {
  userId?: string
  gtin: string
  batch: string
  verdict: Verdict
  /** In milliseconds since the epoch. */
  at: number
}

const waitingOf = perContext((): Check[] => [])

export function recordCheck(context: Context, check: Check) {
  const waiting = waitingOf(context)
  if (waiting.length < MAX_WAITING) waiting.push(check)
}

// The lock waits out an account that is being deleted, whose checks are then dropped instead of failing the rest.
const insertChecks = ({ db }: Context, batch: Check[]) =>
  db.execute(sql`
    with made as (
      select * from json_to_recordset(${JSON.stringify(batch)}::text::json)
        as made ("userId" uuid, gtin text, batch text, verdict text, at float8)
    ),
    living as (select id from ${users} where id in (select "userId" from made) for key share)
    insert into ${checks} (user_id, gtin, batch, verdict, checked_at)
    select "userId", gtin, batch, verdict, to_timestamp(at / 1000)
    from made where "userId" is null or "userId" in (select id from living)`)

export const writeChecksJob: Job = {
  name: 'write checks',
  everyMs: 500,
  runsOnStop: true,
  async run(context) {
    const waiting = waitingOf(context)
    for (let left = waiting.length; left > 0; left -= CHECKS_PER_WRITE) {
      const batch = waiting.splice(0, CHECKS_PER_WRITE)
      try {
        await insertChecks(context, batch)
      } catch (error) {
        waiting.unshift(...batch)
        throw error
      }
    }
  },
}
