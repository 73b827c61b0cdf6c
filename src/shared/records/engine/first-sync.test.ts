import { range } from 'es-toolkit'
import { sampleItem, sampleSchedule } from '../../../../test/support/schedule-samples'
import { createTestAccount, doseOnDay, type TestAccount, type TestPhone } from '../../../../test/support/test-phone'

const DAYS = 600

let account: TestAccount
let old: TestPhone
beforeEach(async () => {
  account = createTestAccount()
  old = account.newPhone()
  await old.store.merge({
    cabinet: [sampleItem({ counted: DAYS + 29, countedAt: '2020-01-01T00:00:00.000Z' })],
    schedules: [sampleSchedule()],
    doses: range(1 - DAYS, 1).map(day => ({ ...doseOnDay(day, { amount: 1 }), updatedAt: doseOnDay(day).dueAt })),
  })
  await old.sync()
})

async function syncCutAfter(phone: TestPhone, requests: number) {
  phone.transport = request => (requests-- > 0 ? account.direct(request) : Promise.reject(new Error('No signal')))
  await expect(phone.sync()).rejects.toThrow('unreachable')
  phone.transport = account.direct
}

it('has the stock and the recent days after one request, and keeps them right while the history arrives', async () => {
  let phone = account.newPhone()
  await syncCutAfter(phone, 1)
  phone = await account.restart(phone)
  expect(phone.store.view).toMatchObject({ lacksHistory: true, lastSyncedAt: expect.any(String) })
  expect([phone.stock(), phone.store.view.records.doses]).toEqual([29, old.store.view.records.doses])

  await phone.mark(1, { amount: 1 })
  await old.mark(-DAYS + 5, { status: 'skipped' })
  await old.mark(-30, { amount: 3 })
  await old.sync()
  await syncCutAfter(phone, 1)
  expect([phone.stock(), phone.store.view.lacksHistory]).toEqual([27, true])

  await phone.sync()
  await old.sync()
  expect([phone.stock(), phone.store.view.lacksHistory]).toEqual([27, false])
  expect(await phone.store.loadDoses(0, account.clock.time)).toEqual(await old.store.loadDoses(0, account.clock.time))
})

it('shows no schedule without its doses when the recent records fill several replies', async () => {
  await old.store.merge({ cabinet: range(600).map(id => sampleItem({ id: String(id) })) })
  await old.editItem({ note: 'Changed after its schedule' })
  await old.sync()
  const phone = account.newPhone()
  await syncCutAfter(phone, 1)
  expect(phone.store.view).toMatchObject({ lastSyncedAt: undefined, records: { schedules: [], cabinet: [] } })
  await syncCutAfter(phone, 2)
  expect([phone.stock(), phone.store.view.records.cabinet.length]).toEqual([29, 601])
})
