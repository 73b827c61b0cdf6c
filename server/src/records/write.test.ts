import { type Dose, remainingStock, usedSinceCount } from '@sklyanka/core'
import { range } from 'es-toolkit'
import fc from 'fast-check'
import { doseTakenAt, minutesLater } from '../../../test/support/record-samples'
import { sampleItem, sampleSchedule } from '../../../test/support/schedule-samples'
import { startTestServer, type TestServer } from '../../../test/support/server'
import { addCabinetItems } from '.'
import { inTransaction } from '../database'

let server: TestServer
beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.stop())

async function userWithTwoItems() {
  const client = await server.signIn()
  await client.put('/cabinet', { items: ['pack', 'other'].map(id => sampleItem({ id, counted: 1000 })) })
  await client.put('/schedules', { items: [sampleSchedule()] })
  return client
}

describe('writes that arrive together', () => {
  const minute = fc.integer({ min: 1, max: 20 })
  const itemId = fc.constantFrom('pack', 'other')
  const anyDose = fc
    .tuple(
      minute,
      fc.record({
        id: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
        itemId,
        status: fc.constantFrom('taken', 'taken', 'skipped', 'pending', 'missed'),
        amount: fc.constantFrom(0.1, 1, 7),
      }),
    )
    .map(([at, fields]) => doseTakenAt(at, fields))
  const anyWrite = fc.oneof(
    { weight: 4, arbitrary: anyDose.map(dose => ['/doses', [dose]] as const) },
    { weight: 1, arbitrary: fc.array(anyDose, { maxLength: 3 }).map(doses => ['/doses', doses] as const) },
    {
      weight: 1,
      arbitrary: fc
        .tuple(itemId, minute)
        .map(([id, at]) => ['/cabinet', [sampleItem({ id, counted: 500, countedAt: minutesLater(at) })]] as const),
    },
  )

  it("keep each item's running total equal to the stock function", () =>
    fc.assert(
      fc.asyncProperty(fc.array(anyWrite, { minLength: 15, maxLength: 25 }), async writes => {
        const client = await userWithTwoItems()
        const replies = await Promise.all(writes.map(([path, items]) => client.put(path, { items })))
        expect(replies.filter(reply => reply.status !== 200)).toEqual([])

        const doses: Dose[] = (await client.get('/doses')).body.items
        for (const item of (await client.get('/cabinet')).body.items)
          expect(item.remaining).toBe(remainingStock(item, usedSinceCount(item, doses)))
      }),
      { numRuns: 20 },
    ))

  it('all reach a phone that is fetching meanwhile', async () => {
    const client = await userWithTwoItems()
    const fetched = new Set<string>()
    let since = '0'
    async function fetchNews() {
      const { items, cursor } = (await client.get('/doses', { query: { since } })).body
      for (const { id } of items) fetched.add(id)
      since = cursor
    }

    let writing = true
    const writes = Promise.all(range(1, 61).map(at => client.put('/doses', { items: [doseTakenAt(at)] })))
    void writes.finally(() => (writing = false))
    while (writing) await fetchNews()
    await fetchNews()
    expect(fetched.size).toBe(60)
  })
})

describe('another domain', () => {
  const { updatedAt, countedAt, ...bought } = sampleItem({ source: 'order' })

  it('adds cabinet items that stand or fall with its own transaction', async () => {
    const client = await server.signIn()
    const add = (fail: boolean) =>
      inTransaction(server.db, async tx => {
        await addCabinetItems(tx, client.user.id, [bought], new Date(countedAt))
        if (fail) throw new Error('Rollback')
      })
    await expect(add(true)).rejects.toThrow()
    expect((await client.get('/cabinet')).body.items).toEqual([])
    await add(false)
    expect((await client.get('/cabinet')).body.items).toEqual([{ ...bought, updatedAt, countedAt, remaining: 20 }])
  })
})

it("answers 404 for a household that is not the caller's, on every route", async () => {
  const [owner, stranger] = [await userWithTwoItems(), await server.signIn()]
  const statusesFor = async (client: typeof owner, query = `?household=${owner.user.id}`) =>
    [
      await client.get(`/cabinet${query}`),
      await client.put(`/cabinet${query}`, { items: [sampleItem()] }),
      await client.put(`/doses${query}`, { items: [] }),
      await client.get(`/sync${query}`),
      await client.post(`/sync${query}`, {}),
      await client.get(`/photos${query}`),
    ].map(({ status }) => status)
  expect([await statusesFor(owner), await statusesFor(stranger)]).toEqual([Array(6).fill(200), Array(6).fill(404)])
})
