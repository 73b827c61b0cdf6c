import { readWrite } from '@sklyanka/core'
import { sql } from 'drizzle-orm'
import { chunk, range } from 'es-toolkit'
import { doseTakenAt } from '../../../test/support/record-samples'
import { sampleItem, sampleSchedule } from '../../../test/support/schedule-samples'
import { startTestServer } from '../../../test/support/server'
import { readAccessToken } from '../accounts/tokens'
import { inTransaction, type Transaction } from '../database'
import { storeLoneDose } from './lone-dose'
import { readLatestCursors, readPage } from './queries'
import { writeRecords } from './write'

async function dosesRead(tx: Transaction) {
  const { rows } = await tx.execute<{ read: number }>(
    sql`select seq_tup_read + idx_tup_fetch as read from pg_stat_xact_user_tables where relname = 'doses'`,
  )
  return rows[0]!.read
}

async function startWithHistory() {
  const server = await startTestServer()
  onTestFinished(server.stop)
  const client = await server.signIn()
  await client.put('/cabinet', { items: [sampleItem({ counted: 5000 })] })
  await client.put('/schedules', { items: [sampleSchedule()] })
  for (const minutes of chunk(range(1, 2001), 500))
    await client.put('/doses', { items: minutes.map(minute => doseTakenAt(minute)) })
  return { ...server, login: (await readAccessToken(client.accessToken, server.context))! }
}

it('answers an empty sync, lists the cabinet and marks a dose without reading the history', async () => {
  const { db, clock, login } = await startWithHistory()
  await db.execute(sql`analyze`)

  await inTransaction(db, async tx => {
    const before = await dosesRead(tx)
    const { cursors } = await readLatestCursors(tx, login)
    expect((await readPage(tx, login, 'doses', cursors.doses)).items).toEqual([])
    await storeLoneDose(tx, login, doseTakenAt(3000), clock.now())
    expect((await readPage(tx, login, 'cabinet')).items).toMatchObject([{ remaining: 998 }])
    expect((await dosesRead(tx)) - before).toSatisfy(read => read > 0 && read < 20)
  })
})

it('reads a page and stores a batch without reading the history, even where the planner has no statistics', async () => {
  const { db, clock, login } = await startWithHistory()
  const batch = range(3000, 3400).map(minute => doseTakenAt(minute))

  await inTransaction(db, async tx => {
    const before = await dosesRead(tx)
    expect((await readPage(tx, login, 'doses')).items).toHaveLength(500)
    await writeRecords(tx, login.userId, 'doses', readWrite('doses', batch, clock.now().toISOString()), clock.now())
    expect((await readPage(tx, login, 'cabinet')).items).toMatchObject([{ remaining: 200 }])
    expect((await dosesRead(tx)) - before).toBeLessThan(520)
  })
})
