import { sql } from 'drizzle-orm'
import { chunk, range } from 'es-toolkit'
import { doseTakenAt } from '../../../test/support/record-samples'
import { sampleItem, sampleSchedule } from '../../../test/support/schedule-samples'
import { startTestServer } from '../../../test/support/server'
import { readAccessToken } from '../accounts/tokens'
import type { Transaction } from '../database'
import { storeLoneDose } from './lone-dose'
import { readLatestCursors, readPage } from './queries'

async function dosesRead(tx: Transaction) {
  const { rows } = await tx.execute<{ read: number }>(
    sql`select seq_tup_read + idx_tup_fetch as read from pg_stat_xact_user_tables where relname = 'doses'`,
  )
  return rows[0]!.read
}

it('answers an empty sync, lists the cabinet and marks a dose without reading the history', async () => {
  const server = await startTestServer()
  onTestFinished(server.stop)
  const client = await server.signIn()
  await client.put('/cabinet', { items: [sampleItem({ counted: 5000 })] })
  await client.put('/schedules', { items: [sampleSchedule()] })
  for (const minutes of chunk(range(1, 2001), 500))
    await client.put('/doses', { items: minutes.map(minute => doseTakenAt(minute)) })
  await server.db.execute(sql`analyze`)
  const login = (await readAccessToken(client.accessToken, server.context))!

  await server.db.transaction(async tx => {
    const before = await dosesRead(tx)
    const { cursors } = await readLatestCursors(tx, login)
    expect((await readPage(tx, login, 'doses', cursors.doses)).items).toEqual([])
    await storeLoneDose(tx, login, doseTakenAt(3000), server.clock.now())
    expect((await readPage(tx, login, 'cabinet')).items).toMatchObject([{ remaining: 998 }])
    expect((await dosesRead(tx)) - before).toSatisfy(read => read > 0 && read < 20)
  })
})
