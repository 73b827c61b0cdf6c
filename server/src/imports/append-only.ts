import { getTableColumns, getTableName, sql } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core'
import { copyRows, type CopyValue, type Database, type Transaction } from '../database'
import { importRepeats, imports } from './tables'

/**
 * A table that imports only add to. A row is stored once, however many files hold it, and stays until every one of
 * those imports is undone.
 */
export interface AppendOnlyTable {
  /** Begins with `provenanceColumns`. */
  table: PgTable
  /** What a row is dated by. */
  day: PgColumn
}

/** A nested loop chosen on a low estimate would take hours over these tables. */
const planForWholeTables = (tx: Transaction) =>
  tx.execute(sql`
    select set_config('enable_nestloop', 'off', true), set_config('work_mem', '64MB', true),
      set_config('jit', 'off', true), set_config('default_statistics_target', '10', true)`)

async function* numbered(importId: number, batches: AsyncIterable<CopyValue[][]>) {
  let position = 0
  // V8 caches a number's plain text in its old generation, where millions would pile up. toFixed() is not cached.
  for await (const rows of batches) yield rows.map(row => [importId, (++position).toFixed(), ...row])
}

/** Rows hold the values of the table's own columns, in its order. Gives how many there were, repeats included. */
export async function appendRows(
  tx: Transaction,
  { table }: AppendOnlyTable,
  importId: number,
  batches: AsyncIterable<CopyValue[][]>,
) {
  const { rows: earlier } = await tx.execute(sql`select 1 from ${table} limit 1`)
  // Rows go straight in and repeats are dropped afterwards, so the database indexes while the file is still being read.
  const count = await copyRows(tx, getTableName(table), numbered(importId, batches))
  await planForWholeTables(tx)
  // Otherwise the plans that were made for a small table are kept for a large one.
  await tx.execute(sql`analyze ${table}`)
  if (earlier.length > 0) await dropRepeats(tx, table, importId)
  return count
}

function dropRepeats(tx: Transaction, table: PgTable, importId: number) {
  const { importId: _import, position: _position, ...content } = getTableColumns(table)
  const comparisons = Object.values(content).map(({ name, notNull }) => {
    const column = sql.identifier(toSnakeCase(name))
    return sql`added.${column} ${sql.raw(notNull ? '=' : 'is not distinct from')} kept.${column}`
  })
  const isRepeat = sql`added.import_id = ${importId} and ${sql.join(comparisons, sql` and `)}`
  return tx.execute(sql`
    with repeated as materialized (
      select * from ${table} kept
      where kept.import_id < ${importId} and exists (select from ${table} added where ${isRepeat})
    ),
    dropped as (delete from ${table} added where exists (select from repeated kept where ${isRepeat}))
    insert into ${importRepeats} (import_id, source_import_id, first_position, last_position)
    select ${importId}::int, import_id, min(position), max(position)
    from (
      select import_id, position, position - row_number() over (partition by import_id order by position) as run
      from repeated
    ) numbered
    group by import_id, run`)
}

/** Removes the rows that only undone imports hold, and gives their number. */
export async function withdrawRows(tx: Transaction, { table }: AppendOnlyTable) {
  await planForWholeTables(tx)
  const { rows } = await tx.execute<{ count: number }>(sql`
    with undone as (select id from ${imports} where undone_at is not null),
    unclaimed as (
      select import_id, position from ${table} where import_id in (select id from undone)
      except
      select source_import_id, generate_series(first_position, last_position)
      from ${importRepeats}
      where source_import_id in (select id from undone) and import_id not in (select id from undone)
    ),
    removed as (delete from ${table} where (import_id, position) in (select * from unclaimed) returning 1)
    select count(*)::int as count from removed`)
  return rows[0]?.count ?? 0
}

/** The number of an undone import's `rows` that stay in force because the import `id` holds them too. */
export type Keeper = { undoneId: number; id: number; fileName: string; rows: number }

export async function findKeepers(db: Database): Promise<Keeper[]> {
  const { rows } = await db.execute<Keeper>(sql`
    with held as (
      select import_id, source_import_id, range_agg(int4range(first_position, last_position, '[]')) as positions
      from ${importRepeats} group by 1, 2
      union all
      select id, id, '{(,)}' from ${imports}
    )
    select undone.id as "undoneId", keeper.id, keeper.file_name as "fileName", sum(upper(run) - lower(run))::int as rows
    from ${imports} undone
    join held theirs on theirs.import_id = undone.id
    join held kept using (source_import_id)
    join ${imports} keeper on keeper.id = kept.import_id,
    unnest(theirs.positions * kept.positions) run
    where undone.undone_at is not null and keeper.undone_at is null
    group by 1, 2, 3 order by 1, 2`)
  return rows
}
