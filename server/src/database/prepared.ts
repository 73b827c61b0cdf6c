import { DrizzleQueryError, fillPlaceholders, sql, type SQLWrapper } from 'drizzle-orm'
import { dialect } from './dialect'
import type { Database, Statement } from './types'

/** Fails as Drizzle's own queries do, so that a lost connection is told apart in one place. */
export const runStatement = (db: Database, statement: Statement) =>
  db.driver.query(statement).catch((cause: Error) => {
    throw new DrizzleQueryError(statement.name, [], cause)
  })

/**
 * SQL with `sql.placeholder()`s as a named statement, which PostgreSQL plans once per connection. It runs on the pool or
 * inside a transaction. Dates and times come as text, as they do from `db.execute`.
 */
export function preparedSql<Row>(name: string, statement: SQLWrapper) {
  const { sql: text, params } = dialect.sqlToQuery(statement.getSQL())

  return async (db: Database, placeholders: Record<string, unknown> = {}) => {
    const { rows } = await runStatement(db, { name, text, values: fillPlaceholders(params, placeholders) })
    return rows as Row[]
  }
}

/** A placeholder whose value the planner cannot see. If the value let it drop a branch, it would plan every call anew. */
export const hiddenFromPlanner = (name: string, type: string) =>
  sql`(select ${sql.placeholder(name)}::${sql.raw(type)})`
