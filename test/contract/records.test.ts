import { RECORD_KINDS, type RecordKind } from '@sklyanka/core'
import { range } from 'es-toolkit'
import { doseTakenAt, minutesLater, SAMPLE_RECORDS } from '../support/record-samples'
import { sampleItem, sampleSchedule } from '../support/schedule-samples'
import { type ContractClient, describeContract } from './backends'

describeContract('records', backend => {
  let client: ContractClient
  const put = (kind: RecordKind, ...items: object[]) => client.put(`/${kind}`, { items })
  const page = async (kind: RecordKind, since?: string) =>
    (await client.get(`/${kind}`, since === undefined ? {} : { query: { since } })).body
  const list = async (kind: RecordKind) => (await page(kind)).items
  const remaining = async () => (await list('cabinet'))[0].remaining
  const deletion = (id: string) => ({ id, updatedAt: minutesLater(1), deletedAt: minutesLater(1) })

  async function storeParents(counted = 20) {
    await put('cabinet', sampleItem({ counted }))
    await put('schedules', sampleSchedule())
  }

  beforeEach(async () => {
    client = await backend.signIn()
  })

  it("serves a counted taper with the spec's end date, and takes that back unchanged", async () => {
    await put('cabinet', sampleItem())
    await put('schedules', sampleSchedule({ dose: 2, phases: [{ days: 3 }, { dose: 1, days: 4 }] }))
    const { items, cursor } = await page('schedules')
    expect(items).toMatchObject([{ dose: 2, endDate: '2027-01-13', steps: [{ from: '2027-01-10', dose: 1 }] }])
    expect((await put('schedules', ...items)).body.items).toEqual(items)
    expect((await page('schedules')).cursor).toBe(cursor)
  })

  describe.each(RECORD_KINDS)('/%s', kind => {
    const record = SAMPLE_RECORDS[kind]
    const newer = { ...record, updatedAt: minutesLater(5) }

    it('stores a record once, and answers a stale write with the winner', async () => {
      await storeParents()
      expect((await put(kind, newer)).body.items).toMatchObject([newer])
      const { cursor } = await page(kind)
      expect((await put(kind, newer)).body.items).toMatchObject([newer])
      expect((await put(kind, record)).body.items).toMatchObject([newer])
      expect(await page(kind)).toMatchObject({ items: [newer], cursor, more: false })
      expect((await client.get('/sync')).body.cursors[kind]).toBe(cursor)
    })

    it('keeps nothing of a deleted record, and answers any later write with its tombstone', async () => {
      await storeParents()
      await put(kind, record)
      const { cursor } = await page(kind)
      await put(kind, { ...record, ...deletion(record.id) })

      expect((await put(kind, newer)).body.items).toEqual([deletion(record.id)])
      expect((await page(kind, cursor)).items).toEqual([deletion(record.id)])
      const listing = await page(kind)
      expect([listing.items, (await page(kind, listing.cursor)).items]).toEqual([[], []])
    })

    it("is closed to guests, and keeps one user from reading or changing another's", async () => {
      await storeParents()
      await put(kind, record)
      const [owner, before] = [client, await page(kind)]
      client = backend.guest
      expect([(await client.get(`/${kind}`)).status, (await put(kind, record)).status]).toEqual([401, 401])

      client = await backend.signIn()
      expect([await list(kind), (await page(kind, '0')).items]).toEqual([[], []])
      expect((await client.get('/sync')).body.cursors[kind]).toBe('0')
      await storeParents()
      const userId = (await owner.get('/me')).body.id
      expect((await put(kind, { ...newer, userId })).status).toBe(200)
      await put(kind, deletion(record.id))
      client = owner
      expect(await page(kind)).toEqual(before)
    })
  })

  describe('a write', () => {
    it("cannot point at another user's item or schedule", async () => {
      await storeParents()
      const owner = client
      client = await backend.signIn()
      const replies = [
        await put('schedules', sampleSchedule()),
        await put('doses', doseTakenAt(1, { itemId: undefined })),
        await put('doses', doseTakenAt(1, { scheduleId: undefined })),
      ]
      expect(replies.map(reply => reply.body.error.refused[0].reason)).toEqual(Array(3).fill('missing_parent'))
      client = owner
      expect(await remaining()).toBe(20)
    })

    it('is never refused for a person, place or restocked item that is gone', async () => {
      const replies = [
        await put('cabinet', sampleItem({ placeId: 'gone' })),
        await put('schedules', sampleSchedule({ personId: 'gone' })),
        await put('doses', doseTakenAt(1, { personId: 'gone' })),
        await put('prescriptions', { ...SAMPLE_RECORDS.prescriptions, personId: 'gone' }),
        await put('purchases', { ...SAMPLE_RECORDS.purchases, itemId: 'gone' }),
      ]
      expect(replies.map(reply => reply.status)).toEqual(Array(5).fill(200))
    })

    it('names each bad record with its cause, and stores none of the batch', async () => {
      await put('cabinet', sampleItem())
      const faults = {
        dose: { dose: 101 },
        everyN: { pattern: 'every_n' },
        weekdays: { pattern: 'weekdays', weekdays: [] },
        times: { times: ['08:00', '08:00'] },
        endDate: { endDate: '2027-01-06' },
        startDate: { startDate: '2027-02-30' },
        note: { note: 'a\0b' },
        itemId: { itemId: 'never stored' },
      }
      const bad = Object.entries(faults).map(([id, fields]) => ({ ...sampleSchedule({ id }), ...fields }))
      const { status, body } = await put('schedules', sampleSchedule(), ...bad)
      expect(status).toBe(422)
      expect(body.error.refused).toMatchObject(bad.map(({ id }) => ({ id, message: expect.stringContaining(id) })))
      expect(await list('schedules')).toEqual([])
    })

    it('takes bare records, with null for what is absent', async () => {
      const { counted, countedAt, ...item } = sampleItem()
      await put('cabinet', { ...item, remaining: counted, batch: null, expiry: null, deletedAt: null })
      await put('schedules', { ...sampleSchedule(), updatedAt: undefined, endDate: null, weekdays: null })
      await put('doses', { ...doseTakenAt(1), updatedAt: undefined, itemId: null })
      expect(await list('cabinet')).toEqual([{ ...item, counted, countedAt, remaining: 18 }])
    })

    it('has a future stamp brought back to the present', async () => {
      const future = '2199-01-01T00:00:00.000Z'
      await put('cabinet', sampleItem({ updatedAt: future, countedAt: future }))
      backend.advanceClock(1000)
      const now = (await client.get('/sync')).body.serverTime
      const honest = sampleItem({ updatedAt: now, countedAt: now, counted: 5 })
      expect((await put('cabinet', honest)).body.items).toMatchObject([honest])
    })

    it('takes any text as an id, and one id twice', async () => {
      const items = ['__proto__', `"},{'\\`, 'NULL', 'я'.repeat(128)].map(id => sampleItem({ id }))
      await put('cabinet', ...items, ...items)
      await put('cabinet', ...items.map(item => ({ ...item, updatedAt: minutesLater(-1) })))
      expect(await list('cabinet')).toMatchObject(items)
    })

    it('ends the schedules of a deleted item, also one that arrives later, and keeps its doses', async () => {
      await storeParents()
      await put('cabinet', deletion('pack'))
      await put('schedules', sampleSchedule({ id: 'late' }))
      expect(await list('schedules')).toMatchObject([{ state: 'ended' }, { state: 'ended' }])
      await put('schedules', deletion('plan'))
      await put('doses', doseTakenAt(1))
      expect(await list('doses')).toMatchObject([doseTakenAt(1)])
    })
  })

  describe('stock', () => {
    const undone = doseTakenAt(2, { id: 'dose-1', status: 'pending' })

    it.each([
      ['a repeated dose once', 20, [doseTakenAt(1), doseTakenAt(1), doseTakenAt(2, { id: 'dose-1' })], 18],
      ["two phones' doses", 20, [doseTakenAt(2), doseTakenAt(1)], 16],
      ['an undo in full', 1, [doseTakenAt(1), undone], 1],
      ['an undo that arrives first', 20, [undone, doseTakenAt(1)], 20],
      ['a corrected amount', 20, [doseTakenAt(1), doseTakenAt(2, { id: 'dose-1', amount: 0.5 })], 19.5],
      ['nothing below zero', 1, [doseTakenAt(1)], 0],
      ['tenths exactly', 1.1, range(1, 11).map(minute => doseTakenAt(minute, { amount: 0.1 })), 0.1],
      ['no dose from before the count', 20, [doseTakenAt(5, { takenAt: minutesLater(-5) })], 20],
      ['a taken dose that a clock calls missed', 20, [doseTakenAt(1), { ...undone, status: 'missed' }], 18],
      ['a taken dose that a clock calls pending', 20, [doseTakenAt(1), { ...undone, actedAt: null }], 18],
      ['no deleted dose', 20, [doseTakenAt(1), deletion('dose-1')], 20],
    ])('counts %s', async (_, counted, doses, left) => {
      await storeParents(counted)
      for (const dose of doses) await put('doses', dose)
      expect(await remaining()).toBe(left)

      client = await backend.signIn()
      await storeParents(counted)
      await put('doses', ...doses)
      expect(await remaining()).toBe(left)
    })

    it('merges the count apart from the other fields', async () => {
      await storeParents()
      await put('doses', doseTakenAt(1), doseTakenAt(3))
      await put('cabinet', sampleItem({ updatedAt: minutesLater(9), note: 'Top shelf' }))
      const recount = sampleItem({ updatedAt: minutesLater(2), counted: 10, countedAt: minutesLater(2) })
      expect((await put('cabinet', recount)).body.items).toMatchObject([{ note: 'Top shelf', remaining: 8 }])
    })
  })

  describe('paging', () => {
    const marks = (from: number, to: number) => range(from, to).map(id => ({ id: String(id) }))

    it('gives every record once, 500 at a time, and takes no more than that in a write', async () => {
      expect((await put('acknowledgements', ...marks(0, 501))).status).toBe(400)
      await put('acknowledgements', ...marks(0, 500))
      expect((await page('acknowledgements')).more).toBe(false)
      await put('acknowledgements', ...marks(500, 503))
      const first = await page('acknowledgements')
      const second = await page('acknowledgements', first.cursor)
      expect([first.more, second.more]).toEqual([true, false])
      expect([...first.items, ...second.items]).toMatchObject(marks(0, 503))
    })

    it('starts again from a cursor of before a restore, and refuses one that it never gave', async () => {
      await put('cabinet', sampleItem())
      const before = (await client.get('/sync')).body
      await backend.renewEpoch()
      expect((await client.get('/sync')).body.epoch).not.toBe(before.epoch)
      expect((await page('cabinet', before.cursors.cabinet)).items).toHaveLength(1)
      expect((await page('cabinet', 'yesterday')).error.code).toBe('invalid_request')
    })
  })
})
