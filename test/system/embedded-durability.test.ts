import { readdirSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { sql } from 'drizzle-orm'
import { liveFolderOf, openEmbedded } from '../../server/src/database/embedded'
import { createTestDatabase } from '../support/test-database'

const syncedInodes = vi.hoisted(() => new Set())

vi.mock('node:fs', async importOriginal => {
  const fs = await importOriginal()
  return { ...fs, fsyncSync: descriptor => syncedInodes.add(fs.fstatSync(descriptor).ino) && fs.fsyncSync(descriptor) }
})

it('the embedded database syncs its log before a commit returns, and its tables and folders at a checkpoint', async () => {
  const { environment, remove } = await createTestDatabase('embedded')
  const { db, close } = await openEmbedded(environment.DATA_DIR)
  onTestFinished(() => close().finally(remove))
  const folder = liveFolderOf(environment.DATA_DIR)

  async function syncedBy(statement) {
    syncedInodes.clear()
    await db.execute(statement)
    return readdirSync(folder, { recursive: true }).filter(name => syncedInodes.has(statSync(join(folder, name)).ino))
  }

  expect(await syncedBy(sql`insert into users (auth_id) values ('anna@example.com')`)).toEqual([
    expect.stringMatching(/^pg_wal\/\w+$/),
  ])
  const { rows } = await db.execute(sql`select pg_relation_filepath('users') as file`)
  expect(await syncedBy(sql`checkpoint`)).toEqual(
    expect.arrayContaining([rows[0].file, 'global/pg_control', 'pg_xact']),
  )
})
