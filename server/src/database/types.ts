import type { ExtractTablesWithRelations } from 'drizzle-orm'
import type { PgDatabase, PgQueryResultHKT, PgTransaction } from 'drizzle-orm/pg-core'

/** What the results of the two drivers have in common. */
type Rows<Row> = { rows: Row[] }

interface RowsResult extends PgQueryResultHKT {
  type: Rows<this['row']>
}

type NoSchema = Record<string, never>

export type Database = PgDatabase<RowsResult>
export type Transaction = PgTransaction<RowsResult, NoSchema, ExtractTablesWithRelations<NoSchema>>

export interface EmbeddedTools {
  /** A consistent copy of the whole database, as a tar archive. */
  dump(): Promise<Blob>
}

export interface OpenDatabase {
  db: Database
  embedded?: EmbeddedTools
  close(): Promise<void>
}
