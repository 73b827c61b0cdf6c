import { RECORD_KINDS } from '@sklyanka/core'
import { mapValues } from 'es-toolkit'
import { createMemoryStorage } from '../../../../test/fakes/memory-storage'
import formatOne from '../../../../test/fixtures/records-format-1.json'
import { SAMPLE_RECORDS } from '../../../../test/support/record-samples'
import { createTestAccount, doseOnDay, type TestAccount, type TestPhone } from '../../../../test/support/test-phone'
import { upgradeFormat } from './format'
import { recordPages } from './layout'
import { DeletedRecordError, InvalidRecordError } from './local-changes'

let account: TestAccount
let phone: TestPhone
beforeEach(async () => {
  account = createTestAccount()
  phone = account.newPhone()
  await phone.addPack()
})

async function restartWith(key: string, rewrite: (text: string) => string) {
  phone.disk.values.set(key, rewrite(phone.disk.values.get(key)!))
  phone = await account.restart(phone)
}

describe('a commit', () => {
  it('stores nothing if one of its records is invalid', async () => {
    const changes = [doseOnDay(0), doseOnDay(1, { amount: 101 })].map(save => ({ kind: 'doses', save }) as const)
    await expect(phone.commit(...changes)).rejects.toThrow(InvalidRecordError)
    await phone.mark(2)
    expect([phone.stock(), (await account.restart(phone)).stock()]).toEqual([18, 18])
  })

  it('rejects and shows nothing when the disk is full, and works once there is room', async () => {
    jest.spyOn(phone.disk, 'setMany').mockRejectedValueOnce(new Error('Disk full'))
    await expect(phone.mark(0)).rejects.toThrow('Disk full')
    expect([phone.stock(), phone.store.view.records.doses]).toEqual([20, []])
    await phone.mark(0)
    expect(phone.stock()).toBe(18)
  })

  it('leaves the lists of other kinds as they were, so that their screens are not drawn again', async () => {
    const { cabinet, schedules } = phone.store.view.records
    await phone.mark(0)
    await phone.sync()
    expect(phone.store.view.records.cabinet).toBe(cabinet)
    expect(phone.store.view.records.schedules).toBe(schedules)
  })

  it("ends a deleted item's schedule, and never brings the item back", async () => {
    const item = phone.item()
    await phone.commit({ kind: 'cabinet', delete: item.id })
    await expect(phone.saveItem(item)).rejects.toThrow(DeletedRecordError)
    expect(phone.store.view.records).toMatchObject({ cabinet: [], schedules: [{ state: 'ended' }] })
    expect(await phone.store.standingOf('cabinet', item.id)).toEqual({ deleted: true, unsent: true })
  })
})

it('merges every record into another account with its stamps, and a second time changes nothing', async () => {
  await phone.mark(-400)
  await phone.commit({ kind: 'schedules', delete: 'plan' })
  const everything = await phone.store.readAll()

  const other = createTestAccount()
  other.clock.time = account.clock.time
  const fresh = other.newPhone()
  expect(await fresh.store.merge(everything)).toMatchObject({ cabinet: 1, schedules: 1, doses: 1 })
  await fresh.sync()
  expect(await fresh.store.merge(everything)).toMatchObject({ cabinet: 0, schedules: 0, doses: 0 })
  expect([await fresh.store.readAll(), fresh.stock(), fresh.store.view.refused]).toEqual([everything, 18, []])
})

describe('stored data', () => {
  it('of format 1 opens whole', async () => {
    phone = await account.restart({ disk: createMemoryStorage(formatOne.storage) })
    const { view } = phone.store
    expect(await phone.store.readAll()).toEqual(formatOne.records)
    expect(RECORD_KINDS.filter(kind => view.records[kind].length > 0)).toEqual(Object.keys(formatOne.records))
    expect([phone.stock(), view.unsent.length, view.refused.length, view.repairedAt]).toEqual([14, 2, 1, undefined])

    for (const [kind, records] of Object.entries(await phone.store.readAll()))
      for (const { id } of records) expect(await phone.store.standingOf(kind as 'doses', id)).toBeDefined()
  })

  it('opens with only the required fields of each record', async () => {
    phone = account.newPhone()
    await phone.store.merge(mapValues(SAMPLE_RECORDS, record => [record]) as never)
    phone = await account.restart(phone)
    expect(phone.item()).toEqual(SAMPLE_RECORDS.cabinet)
  })

  it('keeps a field from a newer release through an edit', async () => {
    const item = phone.item()
    await restartWith(recordPages.holding('pack'), text => text.replace('"unit"', '"storage":"fridge","unit"'))
    await phone.saveItem({ ...item, note: 'Door' })
    expect((await account.restart(phone)).item()).toMatchObject({ storage: 'fridge', note: 'Door' })
  })

  it('of a newer format is left untouched', async () => {
    phone.disk.values.set('format', '2')
    const before = new Map(phone.disk.values)
    await expect(account.newPhone(phone.disk).mark(0)).rejects.toThrow('newer release')
    expect(phone.disk.values).toEqual(before)
  })

  it('is upgraded one format at a time, carrying on after a failure', async () => {
    const upgrades = [jest.fn(), jest.fn().mockRejectedValueOnce(new Error('Killed'))]
    await expect(upgradeFormat(phone.disk, upgrades)).rejects.toThrow('Killed')
    await upgradeFormat(phone.disk, upgrades)
    expect([...upgrades.map(upgrade => upgrade.mock.calls.length), phone.disk.values.get('format')]).toEqual([
      1,
      2,
      '3',
    ])
  })
})

describe('an unreadable value', () => {
  it.each([
    ['cut short', (text: string) => text.slice(0, 15)],
    ['empty', () => ''],
    ['of another shape', () => '[["x",{"record":7}],null]'],
  ])('that is %s costs nothing that was synced, whichever it is', async (_, damage) => {
    await phone.mark(0)
    await phone.mark(-90)
    await phone.mark(-60, { id: 'as needed' })
    await phone.sync()
    const [whole, sound] = [await phone.store.readAll(), Object.fromEntries(phone.disk.values)]

    for (const key of Object.keys(sound)) {
      phone = account.newPhone(createMemoryStorage(sound))
      await restartWith(key, damage)
      await phone.store.readAll()
      await phone.mark(-60, { id: 'as needed', takenAt: whole.doses.find(({ id }) => id === 'as needed')?.updatedAt })
      await phone.sync()
      expect([key, phone.stock(), (await phone.store.readAll()).doses.length]).toEqual([key, 14, 3])
    }
  })

  it('spares the unsent rows beside the damaged one, is kept aside, and is reported', async () => {
    await phone.mark(0, { id: 'first' })
    await phone.mark(0, { id: 'second' })
    await restartWith('doses/2027-01-07', text => text.replace('"id":"first"', '\0\0'))
    expect([phone.store.view.records.doses.map(({ id }) => id), phone.stock()]).toEqual([['second'], 18])
    expect(phone.disk.values.get('damaged/doses/2027-01-07')).toContain('\0\0')
    expect(phone.store.view.repairedAt).toBeDefined()
  })

  it('is not confused with a read that failed, which is tried again', async () => {
    jest.spyOn(phone.disk, 'getMany').mockRejectedValueOnce(new Error('Locked'))
    phone = account.newPhone(phone.disk)
    await expect(phone.store.open()).rejects.toThrow('Locked')
    await phone.mark(0)
    expect([phone.stock(), phone.store.view.repairedAt]).toEqual([18, undefined])
  })
})
