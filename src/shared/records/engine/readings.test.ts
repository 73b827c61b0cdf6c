import { DAY_MS, toInstant } from '@sklyanka/core'
import { range } from 'es-toolkit'
import { measured } from '../../../../test/support/fever-samples'
import { createTestAccount } from '../../../../test/support/test-phone'

async function yearOfReadings() {
  const account = createTestAccount()
  const daysAgo = (days: number) => Date.UTC(2027, 0, 7) - days * DAY_MS
  const phone = account.newPhone()
  const readings = range(365).map(age =>
    measured(37, '07 03:00', { id: `age-${age}`, measuredAt: toInstant(daysAgo(age)) }),
  )
  await phone.commit(...readings.map(save => ({ kind: 'readings', save })))
  const readOn = async ({ store }, age: number) => (await store.loadDays(daysAgo(age), daysAgo(age))).readings
  return { account, phone, daysAgo, readOn }
}

it('keeps only recent readings in memory, and gives a second phone the rest by date', async () => {
  const { account, phone, readOn } = await yearOfReadings()
  await phone.sync()
  const other = account.newPhone()
  do await other.sync()
  while (other.store.view.lacksHistory)

  const restarted = await account.restart(other)
  expect(restarted.store.view.records.readings).toHaveLength(18)
  expect(await readOn(restarted, 300)).toMatchObject([{ id: 'age-300' }])
  expect((await restarted.store.readAll()).readings).toHaveLength(365)
})

it('moves an old reading to its new day, and lists it for restoring once it is deleted', async () => {
  const { account, phone, daysAgo, readOn } = await yearOfReadings()
  const [edit] = await readOn(phone, 300)
  await phone.commit({ kind: 'readings', edit, set: { measuredAt: toInstant(daysAgo(400)) } })
  expect([await readOn(phone, 300), await readOn(phone, 400)]).toMatchObject([[], [{ id: edit.id }]])

  await phone.commit({ kind: 'readings', delete: edit.id })
  await phone.sync()
  const restarted = await account.restart(phone)
  expect([await readOn(restarted, 400), restarted.store.view.removed]).toMatchObject([
    [],
    [{ record: { id: edit.id } }],
  ])
  await restarted.commit({ kind: 'readings', restore: edit.id })
  expect([await readOn(restarted, 400), restarted.store.view.removed]).toMatchObject([[{ id: edit.id }], []])
})
