import { hash } from 'node:crypto'
import { type Changes, changesSchema, LONGEST_WAIT_MS } from '@sklyanka/core'
import { sql } from 'drizzle-orm'
import { z } from 'zod'
import { type Login, requireLiveSession, sessionIsLive, signedIn } from '../accounts'
import { type Database, preparedSql } from '../database'
import { versionOf } from '../households'
import { households, members } from '../households/tables'
import { defineRoute } from '../http'
import { waitersOf } from './waiters'

const selectRevisions = preparedSql<{ id: string; revision: number; rosterRevision: number }>(
  'household_revisions',
  sql`select id, revision, roster_revision as "rosterRevision" from ${members} join ${households} on id = household_id
    where user_id = ${sql.placeholder('userId')} and ${sessionIsLive} order by id`,
)

async function readChanges(db: Database, login: Login): Promise<Changes> {
  const rows = await selectRevisions(db, { ...login })
  if (rows.length === 0) await requireLiveSession(db, login)
  const versions = Object.fromEntries(rows.map(row => [row.id, versionOf(row.revision, row.rosterRevision)]))
  return { cursor: hash('sha256', JSON.stringify(versions), 'base64url').slice(0, 16), versions }
}

export const changesRoute = defineRoute({
  method: 'get',
  path: '/changes',
  summary: `The version of each of the caller's households. With the last cursor as \`since\`, waits up to ${LONGEST_WAIT_MS / 1000} s for one to change`,
  access: signedIn,
  query: z.object({ since: z.string().max(64).optional() }),
  reply: changesSchema,
  async handle({ context, caller, query, response }) {
    const waiter = waitersOf(context).createWaiter(LONGEST_WAIT_MS)
    response.once('close', waiter.end)
    waiter.follow([caller.userId])
    try {
      for (;;) {
        const changes = await readChanges(context.db, caller)
        if (changes.cursor !== query.since) return changes
        if (waiter.follow(Object.keys(changes.versions)) && !(await waiter.next())) return changes
      }
    } finally {
      waiter.end()
    }
  },
})
