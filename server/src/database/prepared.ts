import { DrizzleQueryError, fillPlaceholders, type SQLWrapper } from 'drizzle-orm'
import { dialect } from './dialect'
import type { Database } from './types'

/**
 * SQL with `sql.placeholder()`s as a named statement, which PostgreSQL plans once per connection. It runs on the pool or
 * inside a transaction. Dates and times come as text, as they do from `db.execute`.
 */
export function preparedSql<Row>(name: string, statement: SQLWrapper) {
  const { sql: text, params } = dialect.sqlToQuery(statement.getSQL())

  return async (db: Database, placeholders: Record<string, unknown> = {}) => {
    const values = fillPlaceholders(params, placeholders)
    try {
      return (await db.driver.query({ name, text, values })).rows as Row[]
    } catch (cause) {
      throw new DrizzleQueryError(name, [], cause as Error)
    }
  }
}
