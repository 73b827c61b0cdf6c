import { eq } from 'drizzle-orm'
import type { Database } from '../../server/src/database'
import { households, members } from '../../server/src/households/tables'
import { renewEpoch } from '../../server/src/installation'
import { records, replacedRevisions } from '../../server/src/records/tables'

/** What a backup and a restore do, for one household's records and with the server running. Gives the restore. */
export async function backUpHousehold(db: Database, id: string) {
  const tables = [
    { table: households, rows: await db.select().from(households).where(eq(households.id, id)) },
    ...(await Promise.all(
      [members, records, replacedRevisions].map(async table => ({
        table,
        rows: await db.select().from(table).where(eq(table.householdId, id)),
      })),
    )),
  ]
  return async ({ renewsEpoch = true } = {}) => {
    await db.delete(households).where(eq(households.id, id))
    for (const { table, rows } of tables) if (rows.length > 0) await db.insert(table).values(rows)
    if (renewsEpoch) await renewEpoch(db)
  }
}
