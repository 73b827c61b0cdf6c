import { cp, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import { drizzle as drizzleEmbedded } from 'drizzle-orm/pglite'
import { migrate as migrateEmbedded } from 'drizzle-orm/pglite/migrator'
import journal from '../../server/migrations/meta/_journal.json'
import { liveFolderOf } from '../../server/src/database/embedded'
import { migrationsFolder as allMigrations } from '../../server/src/package-files'

/** Gives an empty database the tables of release 1.0, and the rows that it wrote. */
export async function fillReleasedDatabase({ DATABASE_URL, DATA_DIR }, statements: string[]) {
  const migrationsFolder = join(DATA_DIR, 'migrations')
  await cp(allMigrations, migrationsFolder, { recursive: true })
  await writeFile(
    join(migrationsFolder, 'meta/_journal.json'),
    JSON.stringify({ entries: journal.entries.slice(0, 1) }),
  )
  if (DATABASE_URL) {
    const db = drizzle(DATABASE_URL)
    await migrate(db, { migrationsFolder })
    await db.$client.query(statements.join('\n')).finally(() => db.$client.end())
  } else {
    const db = drizzleEmbedded(liveFolderOf(DATA_DIR))
    await migrateEmbedded(db, { migrationsFolder })
    await db.$client.exec(statements.join('\n')).finally(() => db.$client.close())
  }
}
