import type { Role } from '@sklyanka/core'
import { and, eq, sql, type SQL } from 'drizzle-orm'
import { z } from 'zod'
import { type Login, requireLiveSession, sessionIsLive } from '../accounts'
import { idHashOf } from '../accounts/users'
import { type Database, hiddenFromPlanner, preparedSql } from '../database'
import { ApiError } from '../http'
import { departures, households, members } from './tables'

// The one place where a login is bound to a household.

/** A household, and who is asking for it. */
export interface HouseholdAccess {
  householdId: string
  login: Login | 'server'
  leastRole: Role
}

export const householdQuerySchema = z.object({
  household: z.guid().toLowerCase().optional().describe("The caller's own unless given"),
})

export const householdParamsSchema = z.object({ id: z.guid().toLowerCase() })

/** Nothing is checked until a query from `selectInHousehold` runs. */
export const accessOf = (login: Login, query: z.infer<typeof householdQuerySchema>, leastRole: Role) => ({
  householdId: query.household ?? login.userId,
  login,
  leastRole,
})

/** For jobs, and for work that a partner's request causes. */
export const serverAccessTo = (householdId: string): HouseholdAccess => ({
  householdId,
  login: 'server',
  leastRole: 'owner',
})

const { placeholder } = sql

const hasRole = sql`(households.owner_id = ${placeholder('userId')} or exists (select from ${members}
  where household_id = households.id and user_id = ${placeholder('userId')}
    and case ${hiddenFromPlanner('leastRole', 'text')} when 'viewer' then true when 'editor' then can_edit else false end))`
const isAllowed = sql`(${hiddenFromPlanner('isServer', 'boolean')} or (${hasRole} and ${sessionIsLive}))`

export const isMember = (householdId: string, userId: string) =>
  and(eq(members.householdId, householdId), eq(members.userId, userId))

export const isDepartureOf = (householdId: string, userId: string) =>
  and(eq(departures.userId, userId), eq(departures.householdHash, idHashOf(householdId)))

export const canEditIn = async (db: Database, householdId: string, userId: string) =>
  (await db.$count(members, and(isMember(householdId, userId), eq(members.canEdit, true)))) > 0

/** A stranger is answered as if there were no such household. */
async function refusalOf(db: Database, { householdId, login, leastRole }: HouseholdAccess) {
  const notMember = (details = {}) => new ApiError(404, 'not_a_member', 'You are in no such household.', details)
  if (login === 'server') return notMember()
  await requireLiveSession(db, login)
  if ((await db.$count(members, isMember(householdId, login.userId))) > 0)
    return leastRole === 'owner'
      ? new ApiError(403, 'owner_only', "Only the household's owner can do this.")
      : new ApiError(403, 'read_only', 'A viewer cannot change anything in the household.')
  const [departure] = await db.select().from(departures).where(isDepartureOf(householdId, login.userId))
  return notMember({ departure: departure?.cause })
}

interface Selection {
  columns: SQL
  /** A subquery, known to `columns` as `found`. Where it gives nothing there is one row, with nulls for its columns. */
  found?: SQL
  tail?: SQL
}

/** One statement checks the login, reads the row of `households` and answers the question. It throws for a lesser role. */
export function selectInHousehold<Row>(name: string, { columns, found, tail }: Selection) {
  const join = found && sql`left join lateral (${found}) found on true`
  const select = preparedSql<Row>(
    name,
    sql`select ${columns} from ${households} ${join}
      where households.id = ${placeholder('householdId')} and ${isAllowed} ${tail}`,
  )
  return async (db: Database, access: HouseholdAccess, values?: object) => {
    const { householdId, login, leastRole } = access
    const isServer = login === 'server'
    const { userId = null, sessionId = null } = isServer ? {} : login
    const rows = await select(db, { householdId, isServer, userId, sessionId, leastRole, ...values })
    if (rows.length > 0) return rows as [Row, ...Row[]]
    throw await refusalOf(db, access)
  }
}

export const requireHousehold = selectInHousehold('require_household', { columns: sql`1` })

/** Keeps every other write of the household waiting until the transaction ends. */
export const lockHousehold = selectInHousehold<{ format: number }>('lock_household', {
  columns: sql`format`,
  tail: sql`for no key update of households`,
})
