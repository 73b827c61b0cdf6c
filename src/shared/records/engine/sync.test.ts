import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '@sklyanka/core'
import { range } from 'es-toolkit'
import { sampleItem } from '../../../../test/support/schedule-samples'
import { createTestAccount, type TestAccount, type TestPhone } from '../../../../test/support/test-phone'
import type { SyncReply, SyncRequest } from './server-link'

let account: TestAccount
let phone: TestPhone
let other: TestPhone

async function syncBoth() {
  for (const each of [phone, other, phone]) await each.sync()
}

/** Takes over the phone's next request. */
function intercept(handle: (request: SyncRequest) => Promise<SyncReply>) {
  phone.transport = request => {
    phone.transport = account.direct
    return handle(request)
  }
}

/** Has the server refuse this item in the phone's next request. */
function refuseItem(id: string, refusal: object) {
  intercept(async request => {
    request.body.changes.cabinet = request.body.changes.cabinet.filter(item => item.id !== id)
    const { status, body } = await account.direct(request)
    return { status, body: { ...body, refused: [{ kind: 'cabinet', id, ...refusal }, ...(body.refused ?? [])] } }
  })
}

const refusalOf = (id: string) => ({ error: { code: 'no', message: 'No', refused: [{ id, message: 'Too long' }] } })

beforeEach(async () => {
  account = createTestAccount()
  phone = account.newPhone()
  other = account.newPhone()
  await phone.addPack(20)
  await syncBoth()
})

describe('two offline phones', () => {
  it('that each take a different dose of 2 from 20 both end at 16', async () => {
    await phone.mark(0)
    await other.mark(1)
    await syncBoth()
    expect([phone.stock(), other.stock()]).toEqual([16, 16])
  })

  it("keep one's note and the other's later count", async () => {
    await phone.editItem({ note: 'Top shelf' })
    await other.editItem({ counted: 7 })
    await syncBoth()
    expect([other.item().note, phone.stock()]).toEqual(['Top shelf', 7])
  })

  it('keep a Taken when the other later stores its earlier undo again', async () => {
    await phone.mark(0, { status: 'pending' })
    await other.mark(0)
    await phone.mark(0, { status: 'pending', amount: 1 })
    await syncBoth()
    expect(phone.stock()).toBe(18)
  })
})

describe('a wrong clock', () => {
  it('that jumped ahead offline has its count and doses put back at their true times', async () => {
    phone.skew = 365 * DAY_MS
    await phone.mark(0)
    await phone.editItem({ counted: 10 })
    await phone.mark(1)
    const trulyTaken = account.clock.time
    account.clock.time += HOUR_MS
    await syncBoth()
    expect([phone.stock(), other.stock()]).toEqual([8, 8])
    expect(Math.abs(Date.parse(other.store.view.records.doses[1]!.takenAt!) - trulyTaken)).toBeLessThan(1000)
  })

  it('that is slow does not lose a later edit', async () => {
    phone.skew = -HOUR_MS
    await phone.sync()
    await other.editItem({ note: 'Earlier' })
    account.clock.time += MINUTE_MS
    await phone.editItem({ note: 'Later' })
    await syncBoth()
    expect(other.item().note).toBe('Later')
  })

  it("that was set by hand shows a dose at the time on its own face, and the other phone's at the true one", async () => {
    const hoursAgo = ({ store, skew }: TestPhone) =>
      store.view.records.doses.map(dose =>
        Math.round((account.clock.time + skew - Date.parse(dose.takenAt!)) / HOUR_MS),
      )
    phone.skew = 3 * HOUR_MS
    await phone.sync()
    await phone.mark(0)
    await phone.mark(1, { takenAt: toInstant(account.clock.time + phone.skew - HOUR_MS) })
    await syncBoth()
    expect([...hoursAgo(phone), ...hoursAgo(other)]).toEqual([0, 1, 0, 1])
    // The second was taken before the count.
    expect([phone.stock(), other.stock()]).toEqual([18, 18])

    phone.skew = 0
    await phone.sync()
    expect(hoursAgo(phone)).toEqual([0, 1])
  })

  it('is not inferred from a reply that waited while the app was suspended', async () => {
    intercept(async request => {
      const reply = await account.direct(request)
      account.clock.time += 3 * HOUR_MS
      await phone.mark(0)
      return reply
    })
    await phone.sync()
    expect(account.clock.time - Date.parse(phone.store.view.records.doses[0]!.takenAt!)).toBeLessThan(MINUTE_MS)
  })
})

describe.each([HOUR_MS, -HOUR_MS])("the server's clock stepping by %d ms", step => {
  it.each([true, false])('lets a dose lower the count before it, if the phone has noticed: %s', async hasNoticed => {
    await phone.editItem({ counted: 10 })
    await phone.sync()
    account.clock.time += MINUTE_MS
    account.clock.serverSkew = step
    if (hasNoticed) await other.sync()
    await other.mark(0)
    await syncBoth()
    expect([phone.stock(), other.stock()]).toEqual([8, 8])
    if (hasNoticed || step < 0)
      expect(Math.abs(Date.parse(other.store.view.records.doses[0]!.takenAt!) - account.clock.time)).toBeLessThan(
        MINUTE_MS,
      )
  })

  it.each([true, false])('keeps a dose out of the count after it, if the phone has noticed: %s', async hasNoticed => {
    await phone.mark(0)
    await phone.sync()
    account.clock.time += MINUTE_MS
    account.clock.serverSkew = step
    if (hasNoticed) await other.sync()
    await other.editItem({ counted: 10 })
    await syncBoth()
    expect([phone.stock(), other.stock()]).toEqual([10, 10])
  })
})

describe('the queue', () => {
  it('gives 13 items and no twins when their first sync breaks off and is retried', async () => {
    for (const id of range(12)) await phone.saveItem(sampleItem({ id: String(id) }))
    intercept(request => account.direct(request).then(() => Promise.reject(new Error('Timed out'))))
    await expect(phone.sync()).rejects.toThrow('unreachable')
    phone = await account.restart(phone)
    await syncBoth()
    expect([other.store.view.records.cabinet.length, phone.store.view.unsent]).toEqual([13, []])
  })

  it('also sends an edit made while the earlier version was on its way', async () => {
    await phone.mark(0)
    intercept(request => phone.mark(0, { amount: 5 }).then(() => account.direct(request)))
    await phone.sync()
    await other.sync()
    expect(other.stock()).toBe(15)
  })

  it('drops only the refused record, puts back its accepted version and keeps what was entered', async () => {
    await phone.editItem({ note: 'Entered' })
    await phone.saveItem(sampleItem({ id: 'innocent' }))
    refuseItem('pack', { message: 'Too long' })
    await syncBoth()
    phone = await account.restart(phone)
    const { refused, unsent } = phone.store.view
    expect(refused).toMatchObject([{ message: 'Too long', record: { note: 'Entered' } }])
    expect([phone.item().note, unsent, other.store.view.records.cabinet.length]).toEqual([undefined, [], 2])

    await phone.store.dismissRefusals(refused.map(({ key }) => key))
    expect((await account.restart(phone)).store.view.refused).toEqual([])
  })

  it('keeps what a full account has no room for, with its doses, and sends the rest', async () => {
    await phone.saveItem(sampleItem({ id: 'extra' }))
    await phone.mark(0, { itemId: 'extra' })
    await phone.mark(1)
    refuseItem('extra', { message: 'Full', reason: 'account_full' })
    await expect(phone.sync()).rejects.toMatchObject({ problem: 'full' })
    await other.sync()
    const { unsent, stock } = phone.store.view
    expect([unsent.length, stock.get('extra'), other.stock()]).toEqual([2, 18, 18])
  })

  it.each([
    ...[401, 408, 429, 500].map(status => [status, refusalOf('pack')] as const),
    [422, refusalOf('never sent')],
    [400, { error: { code: 'invalid_request', message: 'No' } }],
    [403, '<html>Blocked</html>'],
    [200, '<html>Sign in to this Wi-Fi</html>'],
  ] as const)("keeps a write answered %d %j, and still fetches the other phone's dose", async (status, body) => {
    await other.mark(0)
    await other.sync()
    await phone.editItem({ note: 'Entered' })
    intercept(async () => ({ status, body }))
    await expect(phone.sync()).rejects.toThrow('Sync failed')
    expect(phone.store.view).toMatchObject({ refused: [], unsent: [{ record: { note: 'Entered' } }] })
    expect(phone.stock()).toBe(18)
  })

  it('never takes a dose without the item that was added elsewhere during the sync', async () => {
    await phone.mark(0)
    intercept(async request => {
      await other.saveItem(sampleItem({ id: 'newer' }))
      await other.mark(1, { itemId: 'newer' })
      await other.sync()
      return account.direct(request)
    })
    await phone.sync()
    expect(phone.store.view.stock.get('newer')).toBe(18)
  })

  it('asks once when nothing is new, however many callers wait', async () => {
    const transport = (phone.transport = jest.fn(account.direct))
    await Promise.all([phone.sync(), phone.sync(), phone.sync()])
    expect(transport).toHaveBeenCalledTimes(1)
  })

  it('sends and fetches several kinds in one request', async () => {
    await other.editItem({ note: 'Theirs' })
    await other.mark(0)
    await other.sync()
    await phone.editItem({ batch: 'Ours' })
    await phone.mark(1)
    const transport = (phone.transport = jest.fn(account.direct))
    await phone.sync()
    expect([transport.mock.calls.length, phone.stock(), phone.store.view.unsent]).toEqual([1, 16, []])
    expect(phone.item()).toMatchObject({ note: 'Theirs', batch: 'Ours' })
  })

  it('shows what was entered in a record that had been deleted for good', async () => {
    await phone.editItem({ note: 'Entered' })
    const items = [{ id: 'pack', deletedAt: toInstant(account.clock.time) }]
    await account.direct({ method: 'PUT', url: '/cabinet', body: { items } })
    await phone.sync()
    expect(phone.store.view).toMatchObject({
      unsent: [],
      refused: [{ reason: 'deleted', record: { note: 'Entered' } }],
    })
  })

  it('sends long notes in bodies that pass a limit of 1 MB', async () => {
    await phone.store.merge({ cabinet: range(70).map(id => sampleItem({ id: String(id), note: '№'.repeat(10_000) })) })
    phone.transport = async request =>
      Buffer.byteLength(JSON.stringify(request)) > 1_000_000 ? { status: 413, body: '' } : account.direct(request)
    await syncBoth()
    expect(other.store.view.records.cabinet).toHaveLength(71)
  })
})

describe('a restored server', () => {
  async function expectNothingLost() {
    await syncBoth()
    const fresh = account.newPhone()
    await fresh.sync()
    expect([fresh.store.view.stock, phone.store.view.refused]).toEqual([new Map([['newer', 18]]), []])
  }

  let restore: () => void
  beforeEach(async () => {
    restore = account.server.records.backUp()
    await phone.commit({ kind: 'cabinet', save: sampleItem({ id: 'newer' }) }, { kind: 'cabinet', delete: 'pack' })
    await phone.sync()
    await phone.mark(0, { itemId: 'newer' })
  })

  it('gets back what it lost, deletions included', async () => {
    restore()
    await expectNothingLost()
  })

  it('is noticed unannounced, even when another phone has since written more than was lost', async () => {
    restore({ renewsEpoch: false })
    for (const id of range(9)) await other.commit({ kind: 'acknowledgements', save: { id: String(id) } })
    await other.sync()
    await expectNothingLost()
    expect(phone.store.view.records.acknowledgements).toHaveLength(9)
  })

  it('does not cost a dose that it refuses in the middle of a sync', async () => {
    intercept(request => {
      restore()
      return account.direct(request)
    })
    await expectNothingLost()
  })
})
