import { readWrite } from '@sklyanka/core'
import { sql } from 'drizzle-orm'
import { chunk, range } from 'es-toolkit'
import { doseTakenAt, minutesLater } from '../../../test/support/record-samples'
import { sampleItem, sampleSchedule } from '../../../test/support/schedule-samples'
import { startTestServer } from '../../../test/support/server'
import { inTransaction, type Transaction } from '../database'
import { serverAccessTo } from '../households'
import { selectHead, selectLastRevisions } from './news'
import { readPage } from './queries'
import { writeLocked } from './write'

async function rowsRead(tx: Transaction) {
  const { rows } = await tx.execute<{ read: number }>(
    sql`select seq_tup_read + idx_tup_fetch as read from pg_stat_xact_user_tables where relname = 'records'`,
  )
  return rows[0]!.read
}

it.each([true, false])(
  'reads no more of a long history than it is asked for; with statistics: %s',
  async isAnalyzed => {
    const server = await startTestServer()
    onTestFinished(server.stop)
    const client = await server.signIn()
    await client.put('/cabinet', { items: [sampleItem({ counted: 5000 })] })
    await client.put('/schedules', { items: [sampleSchedule()] })
    for (const minutes of chunk(range(1, 2001), 500))
      await client.put('/doses', { items: minutes.map(minute => doseTakenAt(minute)) })
    if (isAnalyzed) await server.db.execute(sql`analyze`)
    const access = serverAccessTo(client.user.id)

    await inTransaction(server.db, async tx => {
      const write = (sent: object) => writeLocked(tx, access, readWrite(sent), { now: server.clock.now() })
      const list = async (kind: 'cabinet' | 'doses') => JSON.parse((await readPage(tx, access, kind)).text).items
      async function expectToRead(most: number, work: () => Promise<unknown>) {
        const before = await rowsRead(tx)
        await work()
        expect((await rowsRead(tx)) - before).toBeLessThanOrEqual(most)
      }

      await expectToRead(20, () => selectHead(tx, access, { seen: 1 }))
      await expectToRead(20, () => selectLastRevisions(tx, access, { seen: 0 }))
      await expectToRead(20, () => write({ doses: [doseTakenAt(3000)] }))
      await expectToRead(20, () => write({ doses: range(3001, 3400).map(minute => doseTakenAt(minute)) }))
      await expectToRead(20, async () => expect(await list('cabinet')).toMatchObject([{ remaining: 200 }]))
      await expectToRead(30, () => write({ cabinet: [sampleItem({ countedAt: minutesLater(3395) })] }))
      await expectToRead(520, async () => expect(await list('doses')).toHaveLength(500))
      expect(await list('cabinet')).toMatchObject([{ remaining: 12 }])
    })
  },
)
