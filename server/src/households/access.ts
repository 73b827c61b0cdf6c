import { sql, type SQL } from 'drizzle-orm'
import { z } from 'zod'
import { type Login, requireLiveSession, sessionIsLive } from '../accounts'
import { type Database, preparedSql } from '../database'
import { notFound } from '../http'
import { households } from './tables'

// The one place where a login is bound to a household.

/** A household, and who is asking for it. */
export interface HouseholdAccess {
  householdId: string
  login: Login | 'server'
}

export const householdQuerySchema = z.object({
  household: z.guid().optional().describe("The caller's own unless given"),
})

/** Nothing is checked until a query from `selectInHousehold` runs. */
export const accessOf = (login: Login, query: z.infer<typeof householdQuerySchema> = {}): HouseholdAccess => ({
  householdId: query.household ?? login.userId,
  login,
})

/** For jobs, and for work that a partner's request causes. */
export const serverAccessTo = (householdId: string): HouseholdAccess => ({ householdId, login: 'server' })

const { placeholder } = sql
const isAllowed = sql`(${placeholder('isServer')} or (households.owner_id = ${placeholder('userId')} and ${sessionIsLive}))`

interface Selection {
  columns: SQL
  /** A subquery, known to `columns` as `found`. Where it gives nothing there is one row, with nulls for its columns. */
  found?: SQL
  tail?: SQL
}

/** One statement checks the login, reads the row of `households` and answers the question. It throws for a stranger. */
export function selectInHousehold<Row>(name: string, { columns, found, tail }: Selection) {
  const join = found && sql`left join lateral (${found}) found on true`
  const select = preparedSql<Row>(
    name,
    sql`select ${columns} from ${households} ${join}
      where households.id = ${placeholder('householdId')} and ${isAllowed} ${tail}`,
  )
  return async (db: Database, { householdId, login }: HouseholdAccess, values?: object) => {
    const isServer = login === 'server'
    const { userId = null, sessionId = null } = isServer ? {} : login
    const rows = await select(db, { ...values, householdId, isServer, userId, sessionId })
    if (rows.length > 0) return rows as [Row, ...Row[]]
    if (!isServer) await requireLiveSession(db, login)
    throw notFound('There is no such household.')
  }
}

export const requireHousehold = selectInHousehold('require_household', { columns: sql`1` })

/** Keeps every other write of the household waiting until the transaction ends. */
export const lockHousehold = selectInHousehold<{ format: number }>('lock_household', {
  columns: sql`format`,
  tail: sql`for no key update of households`,
})
