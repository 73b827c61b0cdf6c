import { range } from 'es-toolkit'
import * as kinds from '../../../core/src/sync/kinds'
import { doseTakenAt, minutesLater } from '../../../test/support/record-samples'
import { sampleItem, sampleSchedule } from '../../../test/support/schedule-samples'
import { type SignedInClient, startTestServer, type TestServer } from '../../../test/support/server'
import { addCabinetItems } from '.'
import { inTransaction } from '../database'

let server: TestServer
let client: SignedInClient
beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.stop())

const items = (...ids: string[]) => ids.map(id => sampleItem({ id }))
const put = async (path: string, records: object[]) => (await client.put(path, { items: records })).body

beforeEach(async () => {
  vi.spyOn(kinds, 'recordLimitOf').mockReturnValue(5)
  client = await server.signIn()
  await put('/cabinet', items('pack', 'b', 'c', 'd'))
  await put('/schedules', [sampleSchedule()])
})

it('refuses only the records past the limit, and names it', async () => {
  expect((await put('/cabinet', items('pack', 'e', 'e', 'f'))).error.refused).toEqual([
    { id: 'f', reason: 'account_full', message: expect.stringContaining('at most 5 records in /cabinet') },
  ])
  expect((await put('/cabinet', items('e'))).items).toHaveLength(1)
})

it('holds doses sent one at a time to the limit, and still lets them change', async () => {
  const replies = []
  for (const minute of range(1, 7)) replies.push(await put('/doses', [doseTakenAt(minute)]))
  expect(replies.map(reply => reply.error?.refused[0].reason)).toEqual([...Array(5).fill(undefined), 'account_full'])

  const undone = doseTakenAt(9, { id: 'dose-1', status: 'pending' })
  expect((await put('/doses', [undone])).items).toMatchObject([undone])
  expect((await put('/doses', [{ id: 'dose-2', deletedAt: minutesLater(9) }])).items).toHaveLength(1)
})

it('adds collected packs to a full cabinet', async () => {
  await inTransaction(server.db, tx => addCabinetItems(tx, client.user.id, items('e', 'f'), server.clock.now()))
  expect((await client.get('/cabinet')).body.items).toHaveLength(6)
})
