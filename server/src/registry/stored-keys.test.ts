import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { batchKey } from '@sklyanka/core'
import { sql } from 'drizzle-orm'
import { startTestServer } from '../../../test/support/server'
import { migrationsFolder } from '../package-files'
import { registryRows } from './tables'

const KEYS_IN_FIRST_RELEASE = {
  'Серия № 17': 'CEPИЯ№17',
  '120325.': '120325.',
  '«А1»': '«A1»',
  '5 от 07.2018г.': '5OT07.2018Г.',
  '№': '№',
  'Б-1': 'Б-1',
}

it("gives the first release's registry rows the keys that checks now look for", async ({ onTestFinished }) => {
  const { db, stop } = await startTestServer()
  onTestFinished(stop)
  const row = { importId: 1, position: 1, gtin: 1, status: 'recalled', statusDate: '2020-01-01' } as const
  await db
    .insert(registryRows)
    .values(Object.entries(KEYS_IN_FIRST_RELEASE).map(([batch, key]) => ({ ...row, batch, batchKey: key })))
  const step = readdirSync(migrationsFolder)
    .filter(name => name.endsWith('.sql'))
    .flatMap(name => readFileSync(join(migrationsFolder, name), 'utf8').split('--> statement-breakpoint'))
    .find(statement => statement.includes('UPDATE "registry_rows"'))
  await db.execute(sql.raw(step))

  const rows = await db.select().from(registryRows)
  expect(rows.map(it => it.batchKey)).toEqual(rows.map(it => batchKey(it.batch)))
})
