import { readFile } from 'node:fs/promises'
import { mapValues, sortBy } from 'es-toolkit'
import { doseTakenAt, SAMPLE_RECORDS } from '../support/record-samples'
import { sampleItem } from '../support/schedule-samples'
import { type Phone, TEST_LOGIN } from './support/phone'
import { addPrescription, button, expectColour, filesOn, pickFiles } from './support/photos'
import { expect, test } from './support/test'

async function fillAccount(phone: Phone) {
  const { people, places, cabinet, schedules, purchases } = SAMPLE_RECORDS
  await phone.signIn()
  await phone.call('mergeRecords', {
    ...mapValues({ people, places, schedules, purchases }, record => [record]),
    cabinet: [cabinet, sampleItem({ id: 'used-up' })],
    doses: [doseTakenAt(1), doseTakenAt(2, { name: 'Тестолин 💊' }), doseTakenAt(3, { itemId: 'used-up' })],
  })
  await phone.call('deleteRecord', 'cabinet', 'used-up')
  await phone.call('updateProfile', { expiryWarnDays: 7, city: 'kazan' })
  await addPrescription(phone, 'For a cough', ['red', 'blue'])
}

async function exportFile({ page, go }: Phone, by: string) {
  await go('Transfer')
  await button(page, 'Make the file').click()
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, by).click()])
  expect(download.suggestedFilename()).toMatch(/^sklyanka-\d{4}-\d\d-\d\d\.zip$/)
  return readFile(await download.path())
}

async function importFile({ page }: Phone, file: Buffer) {
  await pickFiles(button(page, 'Choose a file'), [file])
  await button(page, 'Import').click()
}

async function recordsOn(phone: Phone) {
  await phone.call('syncNow')
  const records: Record<string, { id: string }[]> = await phone.call('readAllRecords')
  return mapValues(records, list => sortBy(list, ['id']))
}

test('export, delete the account, sign up and import gives the same cabinet, stock, history and photos', async ({
  phone,
  secondPhone,
  backend,
}) => {
  const { page } = phone
  await fillAccount(phone)
  const before = await recordsOn(phone)
  const file = await exportFile(phone, 'Save to a folder')

  await phone.go('Settings')
  await button(page, /^Delete account/).click()
  await button(page, 'Delete permanently').click()
  await expect(page.getByText('Your account has been deleted')).toBeVisible()
  expect(await filesOn(phone)).toEqual([])

  await phone.signIn()
  await phone.go('Transfer')
  await importFile(phone, file)
  await expect(page.getByText('Imported', { exact: true })).toBeVisible()
  await importFile(phone, file)
  await expect(page.getByText('Nothing new in this file')).toBeVisible()

  const owner = await backend.signIn(TEST_LOGIN)
  await expect.poll(async () => (await owner.get('/photos')).body.items).toHaveLength(2)
  await secondPhone.signIn()
  const doses = before.doses.map(dose => ({ ...dose, actedBy: owner.user.id }))
  for (const each of [phone, secondPhone]) {
    expect(await recordsOn(each)).toEqual({ ...before, doses })
    expect(await each.call('getUser')).toMatchObject({ expiryWarnDays: 7, city: 'kazan' })
    await each.go('Cabinet')
    await expect(button(each.page, /Testolin.*16.tablets/)).toBeVisible()
    await each.go('Prescriptions')
    await button(each.page, /For a cough/).click()
    await expectColour(button(each.page, 'Photo 2 of 2'), 'blue')
  }
})

test('a damaged file changes nothing, and a whole one offers back by name what was deleted', async ({
  phone,
  backend,
}) => {
  const { page } = phone
  await fillAccount(phone)
  const file = await exportFile(phone, 'Share')
  await phone.call('deleteRecord', 'cabinet', 'pack')
  const owner = await backend.signIn(TEST_LOGIN)
  const [{ id }] = await phone.call('getRecords', 'prescriptions')
  await owner.put('/prescriptions', { items: [{ id, deletedAt: backend.clock.now() }] })
  const before = await recordsOn(phone)

  await pickFiles(button(page, 'Choose a file'), [file.subarray(0, -100)])
  await expect(page.getByText('The file is damaged')).toBeVisible()
  await pickFiles(button(page, 'Choose a file'), [Buffer.from('A letter')])
  await expect(page.getByText('This is not a Sklyanka export')).toBeVisible()

  await importFile(phone, file)
  await expect(page.getByText('The file holds deleted records')).toBeVisible()
  expect(await recordsOn(phone)).toEqual(before)

  await button(page, 'Restore Testolin (medicine)').click()
  await button(page, 'Restore For a cough (prescription)').click()
  await expect(page.getByText('The file holds deleted records')).toBeHidden()
  await phone.go('Cabinet')
  await expect(button(page, /Testolin.*16.tablets/)).toBeVisible()
  await phone.go('Prescriptions')
  await button(page, /For a cough/).click()
  await expectColour(button(page, 'Photo 2 of 2'), 'blue')
})
