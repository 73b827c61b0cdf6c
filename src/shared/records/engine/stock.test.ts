import { DAY_MS, itemEditsFromForm, itemFormValuesOf, toInstant } from '@sklyanka/core'
import { range } from 'es-toolkit'
import { sampleItem, sampleSchedule } from '../../../../test/support/schedule-samples'
import { createTestAccount, doseOnDay, type TestAccount, type TestPhone } from '../../../../test/support/test-phone'

let account: TestAccount
let phone: TestPhone
beforeEach(() => {
  account = createTestAccount()
  phone = account.newPhone()
})

describe('stock on the phone', () => {
  it('falls once when Taken is pressed twice', async () => {
    await phone.addPack(20)
    await Promise.all([phone.mark(0), phone.mark(0)])
    expect(phone.stock()).toBe(18)
  })

  it('falls by both of two doses at the same time', async () => {
    await phone.addPack(100)
    await Promise.all([phone.mark(0, { amount: 1 }), phone.mark(0, { id: 'second' })])
    expect(phone.stock()).toBe(97)
  })

  it('comes back to 1, not 2, when a dose of 2 from 1 is undone', async () => {
    await phone.addPack(1)
    await phone.mark(0)
    expect(phone.stock()).toBe(0)
    await phone.mark(0, { status: 'pending' })
    expect(phone.stock()).toBe(1)
  })

  it('records a dose from an empty pack', async () => {
    await phone.addPack(0)
    await phone.mark(0)
    expect([phone.stock(), phone.store.view.records.doses[0]?.status]).toEqual([0, 'taken'])
  })

  it('reaches exactly 0 after ten doses of 0.1 from 1', async () => {
    await phone.addPack(1)
    for (const day of range(9)) await phone.mark(day, { amount: 0.1 })
    expect(phone.stock()).toBe(0.1)
    await phone.mark(9, { amount: 0.1 })
    expect(phone.stock()).toBe(0)
  })

  it('falls by a tablet, not by its strength', async () => {
    await phone.addPack(150)
    await phone.editItem({ strength: '150 mg' })
    await phone.mark(0, { amount: 1, strength: '150 mg' })
    expect(phone.stock()).toBe(149)
  })

  it('is 9 after 21 from 30 over three weeks and a restart, with no dose in memory', async () => {
    await phone.addPack(30)
    for (const day of range(21)) {
      await phone.mark(day, { amount: 1 })
      account.clock.time += DAY_MS
    }
    account.clock.time += 30 * DAY_MS
    phone = await account.restart(phone)
    expect([phone.stock(), phone.store.view.records.doses]).toEqual([9, []])
  })
})

describe('the count', () => {
  beforeEach(async () => {
    await phone.addPack(20)
    await phone.mark(0)
  })

  it('stays when other fields are edited', async () => {
    await phone.editItem({ note: 'Top shelf' })
    await phone.editItem({ ...phone.item(), batch: 'A1' })
    expect(phone.stock()).toBe(18)
  })

  it('starts afresh when it is changed, even to the number that it had', async () => {
    await phone.editItem({ counted: 20 })
    expect(phone.stock()).toBe(20)
    await phone.mark(1)
    await phone.editItem({ counted: 7 })
    expect(phone.stock()).toBe(7)
  })

  it('is not put back by a form opened before it, nor lowered by a repeated Taken', async () => {
    const openedEarlier = phone.item()
    await phone.editItem({ counted: 7 }, openedEarlier)
    await phone.editItem({ ...openedEarlier, note: 'Top shelf' }, openedEarlier)
    await phone.mark(0, { actedAt: toInstant(account.clock.time) })
    expect([phone.stock(), phone.item().note]).toEqual([7, 'Top shelf'])
  })

  it('is still lowered by a dose taken after the clock was set back', async () => {
    phone.skew = -60 * DAY_MS
    await phone.mark(-60)
    expect([phone.stock(), phone.store.view.records.doses.length]).toEqual([16, 2])
  })
})

describe('sealed packs that one phone sets aside while another counts the whole item', () => {
  let other: TestPhone
  const fillsIn = (one: TestPhone, typed: object) => {
    const before = itemFormValuesOf(one.item(), one.stock())
    const edits = itemEditsFromForm(one.item(), before, { ...before, ...typed })
    return one.commit(...edits.map(edit => ({ kind: 'cabinet' as const, ...edit })))
  }
  const opens = (one: TestPhone) => fillsIn(one, { openedOn: '2027-01-07' })

  /** The opened item and then the sealed ones, on which both phones and the server agree. */
  async function agreedStock() {
    for (const one of [phone, other, phone]) await one.sync()
    const { items } = (await account.direct({ method: 'GET', url: '/cabinet' })).body
    const served = new Map(items.map(({ id, remaining }) => [id, remaining]))
    expect([phone.store.view.stock, other.store.view.stock]).toEqual([served, served])
    return phone.store.view.records.cabinet.map(({ id }) => served.get(id))
  }

  beforeEach(async () => {
    other = account.newPhone()
    await phone.addPack(45)
    await phone.editItem({ packQty: 15, lowStockAt: 3 })
    await agreedStock()
  })

  it.each([
    [{ remaining: '40' }, 10],
    [{ remaining: '400', unit: 'drop', packQty: '150' }, 100],
    [{ remaining: '40', openedOn: '2027-01-07' }, 10],
  ])('count once after %j', async (typed, left) => {
    await opens(phone)
    await fillsIn(other, typed)
    expect(await agreedStock()).toEqual([left, 30])
  })

  it('count once if the count came first, and through later doses, counts and openings', async () => {
    await fillsIn(other, { remaining: '72' })
    await opens(phone)
    await phone.mark(0)
    expect(await agreedStock()).toEqual([40, 30])
    await fillsIn(phone, { openedOn: '' })
    await opens(phone)
    expect(await agreedStock()).toEqual([10, 30, 30])
    await fillsIn(other, { remaining: '7' })
    expect(await agreedStock()).toEqual([7, 30, 30])
  })

  it('are not taken off again when a client writes back what remains', async () => {
    await opens(phone)
    await fillsIn(other, { remaining: '40' })
    await agreedStock()
    const item = { ...phone.item(), counted: undefined, updatedAt: undefined, remaining: 9 }
    await account.direct({ method: 'PUT', url: '/cabinet', body: { items: [item] } })
    expect(await agreedStock()).toEqual([9, 30])
  })
})

describe('a long history', () => {
  async function syncedPhoneWith(days: number) {
    const owner = createTestAccount()
    const first = owner.newPhone()
    const doses = range(-days, 0).map(day => ({ ...doseOnDay(day, { amount: 1 }), updatedAt: doseOnDay(day).dueAt }))
    const item = sampleItem({ counted: 5000, countedAt: '2020-01-01T00:00:00.000Z' })
    await first.store.merge({ doses, cabinet: [item], schedules: [sampleSchedule()] })
    await first.sync()
    Object.assign(first.disk.traffic, { read: 0, written: 0, writes: 0 })
    return { owner, ...(await owner.restart(first)) }
  }

  it('adds only its list of months to what start-up and a tap read and write', async () => {
    const [young, old] = [await syncedPhoneWith(30), await syncedPhoneWith(1826)]
    await Promise.all([young.mark(0), old.mark(0)])
    expect([old.stock(), old.disk.traffic.writes]).toEqual([5000 - 1826 - 2, 1])
    expect(old.store.view.records.doses.length).toBeGreaterThan(16)
    expect(old.disk.traffic.read - young.disk.traffic.read).toBeLessThan(2000)
    expect(old.disk.traffic.written - young.disk.traffic.written).toBeLessThan(2000)
  })

  it('is read again as far back as a count that arrives late, and for an old dose that changes', async () => {
    const old = await syncedPhoneWith(400)
    const put = (url: string, item: object) => old.owner.direct({ method: 'PUT', url, body: { items: [item] } })
    await put('/cabinet', sampleItem({ counted: 1000, countedAt: doseOnDay(-300).dueAt }))
    await old.sync()
    expect(old.stock()).toBe(1000 - 299)

    await put('/doses', { id: doseOnDay(-200).id, deletedAt: doseOnDay(0).dueAt })
    await old.sync()
    expect(old.stock()).toBe(1000 - 298)
  })

  it('gives the doses due in any span, in order, and finds one whose time was moved', async () => {
    const old = await syncedPhoneWith(100)
    const dueOn = (day: number) => Date.parse(doseOnDay(day).dueAt)
    const idsBetween = async (from: number, to: number) =>
      (await old.store.loadDoses(dueOn(from), dueOn(to))).map(({ id }) => id)
    expect(await idsBetween(-70, -35)).toEqual(range(-70, -34).map(day => doseOnDay(day).id))

    await old.mark(-500, { id: 'as needed' })
    await old.mark(-800, { id: 'as needed' })
    expect([await idsBetween(-501, -499), await idsBetween(-900, -400)]).toEqual([[], ['as needed']])
  })
})
