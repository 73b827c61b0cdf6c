import { RECORD_KINDS } from '@sklyanka/core'
import { mapValues, sortBy } from 'es-toolkit'
import { createMemoryStorage } from '../../../../test/fakes/memory-storage'
import formatOne from '../../../../test/fixtures/records-format-1.json'
import { SAMPLE_RECORDS } from '../../../../test/support/record-samples'
import { createTestAccount, doseOnDay, type TestAccount, type TestPhone } from '../../../../test/support/test-phone'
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

  it('cannot overwrite a record whole, though it may repeat one', async () => {
    await phone.saveItem(phone.item())
    await expect(phone.saveItem({ ...phone.item(), note: 'Whole' })).rejects.toThrow(InvalidRecordError)
  })

  it('hides a deleted record, which takes edits and comes back with them', async () => {
    const item = phone.item()
    await phone.commit({ kind: 'cabinet', delete: item.id })
    await phone.editItem({ note: 'Meanwhile' }, item)
    expect(phone.store.view).toMatchObject({ records: { cabinet: [] }, removed: [{ record: { note: 'Meanwhile' } }] })
    await phone.commit({ kind: 'cabinet', restore: item.id })
    expect([phone.item().note, phone.stock(), phone.store.view.removed]).toEqual(['Meanwhile', 20, []])
  })

  it('never brings back a record that was deleted for good', async () => {
    const item = phone.item()
    await phone.store.merge({ cabinet: [{ id: item.id, updatedAt: item.updatedAt, deletedAt: item.updatedAt }] })
    await expect(phone.editItem({ note: 'Late' }, item)).rejects.toThrow(DeletedRecordError)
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
  expect([await fresh.store.readAll(), fresh.stock(), fresh.store.view.refused]).toMatchObject([everything, 18, []])
})

describe('stored data', () => {
  it('of format 1 opens whole', async () => {
    phone = await account.restart({ disk: createMemoryStorage(formatOne.storage) })
    const { view } = phone.store
    const doses = sortBy(formatOne.records.doses, ['dueAt'])
    expect(await phone.store.readAll()).toMatchObject({ ...formatOne.records, doses })
    expect(view.records.schedules).toMatchObject([{ unit: 'tablet' }])
    expect(RECORD_KINDS.filter(kind => view.records[kind].length > 0)).toEqual(Object.keys(formatOne.records))
    expect([phone.stock(), view.unsent.length, view.refused.length, view.repairedAt]).toEqual([14, 2, 1, undefined])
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
    await phone.editItem({ note: 'Door' }, item)
    expect((await account.restart(phone)).item()).toMatchObject({ storage: 'fridge', note: 'Door' })
  })

  it('of a newer format is left untouched', async () => {
    phone.disk.values.set('format', '3')
    const before = new Map(phone.disk.values)
    await expect(account.newPhone(phone.disk).mark(0)).rejects.toThrow('newer release')
    expect(phone.disk.values).toEqual(before)
  })

  it.each([0, 1])('of format 1 is upgraded again after a kill at write %d', async writes => {
    const disk = createMemoryStorage(formatOne.storage)
    const setMany = (entries: Record<string, string>) =>
      writes-- ? disk.setMany(entries) : Promise.reject(new Error('Killed'))
    await expect(account.restart({ disk: { ...disk, setMany } })).rejects.toThrow('Killed')
    phone = await account.restart({ disk })
    expect([phone.stock(), phone.store.view.unsent.length, disk.values.get('format')]).toEqual([14, 2, '2'])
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
