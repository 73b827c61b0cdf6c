import { sql } from 'drizzle-orm'
import { range } from 'es-toolkit'
import { startTestServer } from '../../../test/support/server'
import { inTransaction } from '../database'
import { cachedUntilImport, markChanged, waitUntilServed } from './datasets'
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

  await inTransaction(db, async tx => {
    await markChanged(tx, { kind: 'samples' })
    // As if the commit had taken two seconds.
    await tx.update(datasets).set({ graceUntil: sql`grace_until - interval '2 seconds'` })
  })
  await expect.poll(() => loads, { timeout: 60_000 }).toHaveLength(2)
  expect(await Promise.all(range(8).map(() => current(context)))).toEqual(Array(8).fill('old'))

  const committedAt = Date.now()
  const afterCommand = waitUntilServed(context, 'samples', 6000).then(() => current(context))
  loads[1]('new')
  expect([await afterCommand, loads.length]).toEqual(['new', 2])

  // A longer import gives the servers longer to notice it.
  const [{ graceUntil }] = await db.select().from(datasets)
  expect(graceUntil.getTime()).toBeGreaterThanOrEqual(committedAt + 1500)
})
