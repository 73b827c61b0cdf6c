import type { CabinetItem, Schedule } from '@sklyanka/core'
import { doseCard, inJanuary, openToday } from './support/doses'
import type { Phone } from './support/phone'
import { addFromGallery, addPrescription, button, filesOn, pictureOf } from './support/photos'
import { expect, test } from './support/test'

// Two phones of one account change the same record through their screens, with no signal between them.

const MORNING = 'Testolin, today at 08:00'

let a: Phone
let b: Phone

const field = ({ page }: Phone, name: string | RegExp) => page.getByRole('textbox', { name, exact: true })
const onBoth = (work: (phone: Phone) => Promise<unknown>) => Promise.all([a, b].map(work))

async function meet() {
  await onBoth(phone => phone.goOnline())
  for (const phone of [a, b, a]) await expect.poll(() => phone.call('syncNow')).toBe(true)
}

async function startApart(item: Partial<CabinetItem>, schedules: Partial<Schedule>[] = [], prepare?: () => unknown) {
  await b.setTime(inJanuary('07 07:00'))
  await Promise.all([openToday(a, { at: '07 07:00', items: [item], schedules }), b.open()])
  await b.signIn()
  await prepare?.()
  await meet()
  await onBoth(phone => phone.goOffline())
}

async function save(phone: Phone) {
  await button(phone.page, 'Save').click()
  await expect(button(phone.page, 'Save')).toBeHidden()
}

async function editItem(phone: Phone, typed: Record<string, string>, unit?: string) {
  await phone.go('ItemEdit', { itemId: 'pack' })
  if (unit) {
    await button(phone.page, /^Unit:/).click()
    await phone.page.getByRole('radio', { name: unit, exact: true }).click()
  }
  for (const [name, text] of Object.entries(typed)) await field(phone, new RegExp(`^${name}`)).fill(text)
  await save(phone)
}

async function expectInCabinet(phone: Phone, amount: RegExp) {
  await phone.go('Cabinet')
  await expect(button(phone.page, new RegExp(`Testolin.*${amount.source}`))).toBeVisible()
}

async function expectDose(phone: Phone, amount: RegExp) {
  await phone.go('Today')
  await expect(doseCard(phone, MORNING)).toContainText(amount)
}

test.beforeEach(({ phone, secondPhone }) => {
  a = phone
  b = secondPhone
})

test('a change of unit and a note give 200 drops, a dose of 20 drops, and the note', async () => {
  await startApart({ unit: 'ml', packQty: 10, counted: 10 }, [{ dose: 1, unit: 'ml' }])
  await editItem(a, { 'Dose in place of': '20' }, 'drops')
  await editItem(b, { Note: 'Shake well' })
  await meet()
  await onBoth(async phone => {
    await expectInCabinet(phone, /200\sdrops/)
    await expectDose(phone, /20\sdrops/)
    expect(await phone.call('getRecord', 'cabinet', 'pack')).toMatchObject({ note: 'Shake well' })
  })
})

test('twenty drops taken offline come off a bottle that is now counted in millilitres as one', async () => {
  await startApart({ unit: 'drop', packQty: 400, counted: 400 }, [{ dose: 20, unit: 'drop' }])
  await editItem(a, { 'Dose in place of': '1' }, 'ml')
  await b.setTime(inJanuary('07 08:00'))
  await b.go('Today')
  await doseCard(b, MORNING).take()
  await meet()
  await onBoth(phone => expectInCabinet(phone, /19\sml/))
})

test('a note and a batch stay beside an expiry saved offline, and in a form that was open meanwhile', async () => {
  await startApart({ expiry: '2028-05-31' })
  await editItem(a, { Note: 'In the door', Batch: 'A123' })
  await editItem(b, { Expiry: '01.2026' })
  await meet()
  const merged = { note: 'In the door', batch: 'A123', expiry: '2026-01-31' }
  await onBoth(async phone => expect(await phone.call('getRecord', 'cabinet', 'pack')).toMatchObject(merged))

  await b.go('ItemEdit', { itemId: 'pack' })
  await field(b, /^Expiry/).fill('02.2026')
  await editItem(a, { Note: 'Top shelf' })
  await meet()
  await save(b)
  await meet()
  expect(await a.call('getRecord', 'cabinet', 'pack')).toMatchObject({ note: 'Top shelf', expiry: '2026-02-28' })
})

test('photos that both phones add to a prescription all reach both', async () => {
  await startApart({}, [], () => addPrescription(a, 'For a cough', ['red']))
  const [{ id: prescriptionId }] = await a.call('getRecords', 'prescriptions')
  await onBoth(async phone => {
    await phone.go('PrescriptionEdit', { prescriptionId })
    await addFromGallery(phone.page, [pictureOf(phone === a ? 'lime' : 'blue')])
    await expect(button(phone.page, 'Photo 2 of 2')).toBeVisible()
  })
  await save(a)
  await field(b, 'Note').fill('After food')
  await save(b)
  await expect.poll(() => meet().then(() => onBoth(async phone => (await filesOn(phone)).length))).toEqual([3, 3])
  const [{ photoPaths, note }] = await a.call('getRecords', 'prescriptions')
  expect([photoPaths.length, note]).toEqual([3, 'After food'])
})

test('a schedule stays paused, with no missed dose, when its item is renamed days later', async () => {
  await startApart({}, [{ unit: 'tablet' }])
  await a.go('ScheduleEditor', { scheduleId: 'plan' })
  await button(a.page, /^Pause/).click()
  await expect(button(a.page, /^Resume/)).toBeVisible()
  for (const phone of [a, b]) await phone.setTime(inJanuary('09 12:00'))
  await editItem(b, { Name: 'Testolin forte' })
  await b.go('Today')
  await expect(doseCard(b, MORNING)).toBeVisible()
  await meet()
  await expect(doseCard(b, MORNING)).toBeHidden()
  await onBoth(async phone => expect(await phone.call('getRecords', 'schedules')).toMatchObject([{ state: 'paused' }]))
})

test('a lowered dose stays when the other phone saves an editor that it had left open', async () => {
  await startApart({}, [{ dose: 2, unit: 'tablet' }])
  await onBoth(phone => phone.go('ScheduleEditor', { scheduleId: 'plan' }))
  await field(a, /^Dose/).fill('0.5')
  await save(a)
  await meet()
  await save(b)
  await meet()
  await onBoth(phone => expectDose(phone, /0\.5\stablet/))
})

test('an item deleted on one phone and edited on the other is offered back, with the edit and its schedule', async () => {
  await startApart({}, [{ unit: 'tablet' }])
  async function deleteItem() {
    await a.go('ItemEdit', { itemId: 'pack' })
    await button(a.page, 'Delete medicine').click()
    await a.page
      .getByRole('alertdialog')
      .getByRole('button', { name: /^Delete/ })
      .first()
      .click()
  }
  await deleteItem()
  await button(a.page, 'Undo').click()
  await expectDose(a, /1\stablet/)
  await deleteItem()
  await editItem(b, { Note: 'Still needed' })
  await meet()

  await a.go('RecentlyDeleted')
  await expect(a.page.getByText('Has changes from another phone')).toBeVisible()
  await b.go('Home')
  await expect(b.page.getByText('Restore Testolin?')).toBeVisible()
  await button(b.page, 'Restore').click()
  await expectDose(b, /1\stablet/)
  await meet()
  await expect(a.page.getByText('No deleted records')).toBeVisible()
  expect(await a.call('getRecord', 'cabinet', 'pack')).toMatchObject({ note: 'Still needed' })

  await b.go('ItemEdit', { itemId: 'pack' })
  await field(b, /^Batch/).fill('A123')
  await deleteItem()
  await expect(button(a.page, 'Undo')).toBeVisible()
  await meet()
  await expect(b.page.getByText('This record has been deleted')).toBeVisible()
  await save(b)
  expect(await b.call('getRecord', 'cabinet', 'pack')).toMatchObject({ batch: 'A123' })
})

test('"Sync now" brings the warning days that the other phone chose', async () => {
  await startApart({})
  await meet()
  await b.go('SyncStatus')
  await a.call('updateProfile', { expiryWarnDays: 7 })
  await a.call('syncNow')
  await button(b.page, 'Sync now').click()
  await expect.poll(() => b.call('getUser')).toMatchObject({ expiryWarnDays: 7 })
})
