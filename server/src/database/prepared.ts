import type { SQL } from 'drizzle-orm'
import { dialect } from './dialect'
import type { Database } from './types'

/**
 * Raw SQL with `sql.placeholder()`s as a named statement, which PostgreSQL plans once per connection.
 * It runs on the database or inside a transaction.
 */
export function preparedSql<Row>(name: string, statement: SQL) {
  const query = dialect.sqlToQuery(statement)
  const prepare = (db: Database) =>
    db._.session.prepareQuery<{ execute: { rows: Row[] }; all: unknown; values: unknown }>(
      query,
      undefined,
      name,
      false,
    )
  const statements = new WeakMap<Database, ReturnType<typeof prepare>>()

  return async (db: Database, values: Record<string, unknown> = {}) => {
    let prepared = statements.get(db)
    if (!prepared) statements.set(db, (prepared = prepare(db)))
    return (await prepared.execute(values)).rows
  }
}
