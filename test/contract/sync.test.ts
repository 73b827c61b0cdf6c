import { HOUR_MS, type RecordKind, withEdit } from '@sklyanka/core'
import { chunk, mapValues, range } from 'es-toolkit'
import { doseTakenAt, minutesLater, SAMPLE_RECORDS } from '../support/record-samples'
import { sampleItem, sampleSchedule } from '../support/schedule-samples'
import { type ContractClient, describeContract } from './backends'

describeContract('sync', backend => {
  let client: ContractClient
  const sync = async (request: object = {}) => (await client.post('/sync', request)).body
  const put = async (kind: RecordKind, ...items: object[]) => (await client.put(`/${kind}`, { items })).body.items
  const list = async (kind: RecordKind, query = {}) => (await client.get(`/${kind}`, { query })).body.items
  const itemWith = (set: object, minute: number, edit = sampleItem()) =>
    withEdit('cabinet', edit, { edit, set }, minutesLater(minute))

  beforeEach(async () => {
    client = await backend.signIn()
  })

  describe('in one request', () => {
    it('takes every kind and the settings, and gives them to another phone but not back to this one', async () => {
      const changes = mapValues(SAMPLE_RECORDS, record => [record])
      const { answers, news, position } = await sync({ changes, settings: { expiryWarnDays: 7 } })
      expect({ answers, news }).toMatchObject({ answers: changes, news: undefined })
      const { verdictsVersion, ...idle } = await sync({ position })
      expect(Object.keys(idle).sort()).toEqual(['latestStamp', 'position', 'serverTime', 'user'])

      const { doses, readings, ...current } = changes
      expect(await sync()).toMatchObject({ news: current, user: { expiryWarnDays: 7 } })
    })

    it("gives the phone that deletes an item another phone's schedule which that ends", async () => {
      const { position } = await sync({ changes: { cabinet: [sampleItem()] } })
      await put('schedules', sampleSchedule())
      const { answers } = await sync({ position, changes: { cabinet: [{ id: 'pack', deletedAt: minutesLater(1) }] } })
      expect(answers.schedules).toMatchObject([{ id: 'plan', state: 'ended' }])
    })

    it('stores what it does not refuse, and takes no more than a page', async () => {
      const cabinet = [sampleItem(), sampleItem({ id: 'bad', counted: -1 })]
      expect(await sync({ changes: { cabinet, schedules: [sampleSchedule({ itemId: 'bad' })] } })).toMatchObject({
        answers: { cabinet: [{ id: 'pack' }] },
        refused: [
          { kind: 'cabinet', id: 'bad', reason: 'invalid' },
          { kind: 'schedules', id: 'plan', reason: 'missing_parent' },
        ],
      })
      const many = range(300).map(id => ({ id: String(id) }))
      expect((await sync({ changes: { people: many, places: many } })).error.code).toBe('invalid_request')
    })

    it('does not end a schedule for a stale edit that names the deleted pack which it has left', async () => {
      const edit = sampleSchedule({ unit: 'tablet' })
      const changed = (set: object) => ({ schedules: [withEdit('schedules', edit, { edit, set }, minutesLater(1))] })
      await sync({ changes: { cabinet: [sampleItem(), sampleItem({ id: 'spare' })], ...changed({ itemId: 'spare' }) } })
      await put('cabinet', { id: 'pack', deletedAt: minutesLater(2) })
      await sync({ changes: changed({ note: 'After food' }) })
      expect(await list('schedules')).toMatchObject([{ itemId: 'spare', note: 'After food', state: 'active' }])
    })

    it('postpones changes from a clock that is ahead', async () => {
      const reply = await sync({ changes: { cabinet: [sampleItem({ updatedAt: '2199-01-01T00:00:00.000Z' })] } })
      expect([reply.postponed, await list('cabinet')]).toEqual(['clock_ahead', []])
    })

    it('gives stock and recent doses first, and then every old dose', async () => {
      const now = (await sync()).serverTime
      await put('cabinet', sampleItem({ counted: 2000 }))
      await put('schedules', sampleSchedule())
      for (const minutes of chunk(range(1, 601), 500)) await put('doses', ...minutes.map(at => doseTakenAt(at)))
      await put('doses', doseTakenAt(0, { id: 'today', dueAt: now, actedAt: now }))

      const first = await sync()
      const totals = [{ id: 'pack', used: [{ unit: 'tablet', parts: 601 * 2 * 3000 }] }]
      expect(first).toMatchObject({ news: { doses: [{ id: 'today' }] }, totals, position: { history: 0 } })
      const second = await sync({ position: first.position })
      const third = await sync({ position: second.position })
      expect([second.news.doses.length, third.news.doses.length]).toEqual([500, 101])
      expect([third.position.history, third.totals]).toEqual([undefined, undefined])
    })

    it('takes a revision that it never gave for a restore, and tells the other phones by the epoch', async () => {
      const { position } = await sync({ changes: { cabinet: [sampleItem()] } })
      const reply = await sync({ position: { ...position, seen: position.seen + 1e7 } })
      expect(reply).toMatchObject({ postponed: 'restored', position: { seen: 0, fetched: 0 } })
      expect((await client.get('/sync')).body.epoch).toBe(reply.position.epoch)
      expect(await sync({ position })).toMatchObject({ postponed: 'restored', position: reply.position })
    })
  })

  describe('and a client that knows only the spec', () => {
    it('changes every group when it edits, and none when it only sends a record back', async () => {
      await sync({ changes: { cabinet: [itemWith({ note: 'Later' }, 5)] } })
      await put('cabinet', ...(await list('cabinet')))
      await sync({ changes: { cabinet: [itemWith({ batch: 'Earlier' }, 2)] } })
      const [held] = await list('cabinet')
      expect(held).toMatchObject({ note: 'Later', batch: 'Earlier' })

      const { stamps, ...edited } = { ...held, note: 'A', updatedAt: minutesLater(9) }
      expect(await put('cabinet', { ...edited, stamps })).toEqual([edited])
    })

    it('sees a removed record as deleted, and does not make that final by sending the tombstone back', async () => {
      const removed = itemWith({ removedAt: minutesLater(1) }, 1)
      await sync({ changes: { cabinet: [removed] } })
      const [tombstone] = await list('cabinet', { since: '0' })
      expect([await list('cabinet'), tombstone.deletedAt, tombstone.customName]).toEqual([
        [],
        minutesLater(1),
        undefined,
      ])

      await sync({ changes: { cabinet: [itemWith({ removedAt: undefined }, 2, removed)] } })
      expect(await put('cabinet', tombstone)).toMatchObject([{ customName: 'Testolin' }])
    })

    it('has each amount kept in the unit that it was given in, and converted by the pack', async () => {
      await put('cabinet', sampleItem({ unit: 'drop', packQty: 400, counted: 400 }))
      const [plan] = await put('schedules', sampleSchedule({ dose: 20 }))
      const stamps = { updatedAt: minutesLater(1), countedAt: minutesLater(1) }
      await put('cabinet', sampleItem({ unit: 'ml', packQty: 20, counted: 20, ...stamps }))
      await put('doses', doseTakenAt(2, { amount: 20, unit: 'капли' }), doseTakenAt(3, { unit: 'puff' }))
      expect(await list('cabinet')).toMatchObject([{ remaining: 19 }])

      expect(await put('schedules', sampleSchedule({ dose: 20, ...stamps }))).toMatchObject([
        { dose: 20, unit: 'drop' },
      ])
      expect(await put('schedules', { ...plan, dose: 1, updatedAt: minutesLater(2) })).toMatchObject([{ unit: 'ml' }])
    })

    it("has its dose counted once when the server's clock steps back", async () => {
      const { updatedAt, counted, countedAt, ...item } = sampleItem()
      const dose = (id: string, at: string) => ({
        id,
        itemId: 'pack',
        status: 'taken',
        amount: 2,
        dueAt: at,
        actedAt: at,
      })
      backend.advanceClock(HOUR_MS)
      client = await backend.signIn()
      await put('cabinet', { ...item, remaining: 20 })
      const trueTime = new Date(Date.parse((await sync()).serverTime) + 60_000).toISOString()
      backend.advanceClock(-HOUR_MS)

      await put('doses', dose('first', trueTime))
      expect(await list('cabinet')).toMatchObject([{ remaining: 18 }])
      expect(await put('cabinet', { ...item, remaining: 10 })).toMatchObject([{ remaining: 10 }])
      await put('doses', dose('first', trueTime))
      expect(await list('cabinet')).toMatchObject([{ remaining: 10 }])
    })
  })
})
