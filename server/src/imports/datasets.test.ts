import { sql } from 'drizzle-orm'
import { range } from 'es-toolkit'
import { startTestServer } from '../../../test/support/server'
import { cachedUntilImport, waitUntilServed } from './datasets'
import { datasets } from './tables'

it('serves the old data during a shared load, and the new once the command may return', async ({ onTestFinished }) => {
  const { context, db, stop } = await startTestServer()
  onTestFinished(stop)
  const loads: ((value: string) => void)[] = []
  const current = cachedUntilImport('samples', () => new Promise<string>(finish => loads.push(finish)))
  const first = current(context)
  await expect.poll(() => loads).toHaveLength(1)
  loads[0]('old')
  await first

  await db
    .insert(datasets)
    .values({ kind: 'samples', revision: crypto.randomUUID(), graceUntil: sql`now() + '1 hour'` })
  // The running job would shorten this grace to its own second, which a slow machine could outlast.
  await db.execute(sql`create rule keep as on update to datasets do instead nothing`)
  await expect.poll(() => loads, { timeout: 60_000 }).toHaveLength(2)
  expect(await Promise.all(range(8).map(() => current(context)))).toEqual(Array(8).fill('old'))

  await db.execute(sql`drop rule keep on datasets`)
  await db.update(datasets).set({ graceUntil: null })
  const afterCommand = waitUntilServed(context, 'samples').then(() => current(context))
  loads[1]('new')
  expect([await afterCommand, loads.length]).toEqual(['new', 2])
})
