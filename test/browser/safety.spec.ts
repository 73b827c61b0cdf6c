import { writeSampleCatalogue } from '../../dev/sample-data/catalogue'
import { SAMPLE_PACKS } from '../../dev/sample-data/packs'
import { doseCard, inJanuary, openToday, pickOnWheels, pressButton, remainingOf } from './support/doses'
import { expect, test } from './support/test'

const sharingAnIngredient = [
  { inn: 'Testamine' },
  { id: 'powder', customName: 'Probazol', inn: 'Mockeine+[Testamine hydrochloride]' },
]

test('warns of the same ingredient twice on saving, and on Today until it is acknowledged', async ({
  phone,
  secondPhone,
  page,
}) => {
  await openToday(phone, { at: '07 07:00', items: sharingAnIngredient, schedules: [{}] })
  await phone.go('ScheduleEditor', { itemId: 'powder' })
  await pressButton(phone, 'Save')
  const question = page.getByRole('alertdialog')
  await expect(question).toContainText(/both contain: Testamine\.\s+Ask your doctor or pharmacist/)
  await question.getByRole('button', { name: 'Save', exact: true }).click()
  await expect(doseCard(phone, 'Probazol, today')).toBeVisible()

  await phone.restart()
  await phone.go('Today')
  await expect(page.getByText('The same ingredient twice')).toBeVisible()
  await pressButton(phone, 'I understand')
  await expect(page.getByText('The same ingredient twice')).toBeHidden()

  await phone.call('syncNow')
  await secondPhone.setTime(inJanuary('07 07:30'))
  await secondPhone.signIn()
  await secondPhone.call('syncNow')
  await secondPhone.go('Today')
  await expect(doseCard(secondPhone, 'Probazol, today')).toBeVisible()
  await expect(secondPhone.page.getByText('The same ingredient twice')).toBeHidden()
})

test('two medicines with one ingredient get one card, however many schedules they have', async ({ phone, page }) => {
  await openToday(phone, {
    at: '07 07:00',
    items: sharingAnIngredient,
    schedules: [{ id: 'a' }, { id: 'b', itemId: 'powder' }, { id: 'c', times: ['15:00'] }],
  })
  await expect(page.getByText('The same ingredient twice')).toHaveCount(1)
  await pressButton(phone, 'I understand')
  await expect(page.getByText('The same ingredient twice')).toHaveCount(0)
})

test('records an as-needed dose in two taps, after showing what was already taken', async ({ phone, page }) => {
  const [plain, powder] = sharingAnIngredient
  await openToday(phone, {
    at: '07 08:00',
    items: [{ ...plain }, { ...powder, expiry: '2027-01-01' }],
    schedules: [{}],
  })
  await doseCard(phone, 'Testolin, today').take()
  await expect(doseCard(phone, 'Testolin, today')).toContainText('Taken at')
  await phone.setTime(inJanuary('07 13:00'))
  await pressButton(phone, 'Add new')
  await pressButton(phone, /^A dose as needed/)

  await pressButton(phone, /^Probazol/)
  await expect(page.getByText(/^Today at 08:0\d · 1\stablet$/)).toBeVisible()
  await expect(page.getByText('Expired on 1 January')).toBeVisible()
  await expect(page.getByText('Last sync today at 13:0')).toBeVisible()
  await pressButton(phone, 'Record dose')
  await pressButton(phone, 'Record anyway')
  const recorded = doseCard(phone, 'Probazol, today at 13:0')
  await expect(recorded).toContainText('1 tablet · As needed')
  await recorded.undo()
  await expect(recorded).toBeHidden()

  await phone.call('hideToast')
  await phone.go('AsNeeded', { itemId: 'powder' })
  await pickOnWheels(phone, /^Time taken/, '06:30')
  await pressButton(phone, 'Record dose')
  await pressButton(phone, 'Record anyway')
  await expect(doseCard(phone, 'Probazol, today at 06:30')).toBeVisible()
  await expect.poll(remainingOf(phone, 'powder')).toBe(19)
})

test('a week before a pack runs out, offers to reserve enough', async ({ backend, phone, page }) => {
  const { product } = SAMPLE_PACKS.approved
  const { files } = await writeSampleCatalogue(test.info().outputPath(), { products: 0, batches: 0 })
  await backend.cli('import', 'products', files.products)
  await openToday(phone, {
    at: '07 07:00',
    items: [{ counted: 6, packQty: 10, productId: product.id }],
    schedules: [{}],
  })
  await phone.call('updateProfile', { city: 'moscow' })
  await expect(page.getByText('Testolin runs out 13 January').last()).toBeVisible()
  await pressButton(phone, 'Reserve 3 packs')
  await expect(page.getByRole('group', { name: product.tradeName }).getByText('3', { exact: true })).toBeVisible()
})

test('Home gives one card to a medicine whose stock and prescription both end', async ({ phone, page }) => {
  await openToday(phone, { at: '07 07:00', items: [{ counted: 6 }], schedules: [{}] })
  await phone.call('saveRecord', 'prescriptions', {
    id: 'paper',
    title: 'Heart',
    issuedOn: '2026-11-13',
    validUntil: '2027-01-12',
    photoPaths: ['a'],
    medicines: [{ itemId: 'pack', name: 'Testolin' }],
  })
  await phone.go('Home')
  await expect(page.getByText('A prescription ends on 12 January')).toBeVisible()
  await expect(page.getByText('no later prescription is saved')).toHaveCount(0)
  await pressButton(phone, 'Open the prescription')
  await expect(page.getByText('Heart', { exact: true }).last()).toBeVisible()
})

test('one tap moves a schedule from an empty pack, with the dose that is waiting', async ({ phone, page }) => {
  await openToday(phone, { at: '07 08:05', items: [{ counted: 0 }, { id: 'spare', counted: 30 }], schedules: [{}] })
  const dose = doseCard(phone, 'Testolin, today')
  await expect(dose).toContainText('Out of stock')
  await pressButton(phone, 'Use the other pack')
  await expect(dose).not.toContainText('Out of stock')
  await dose.take()
  await expect.poll(remainingOf(phone, 'spare')).toBe(29)
  await expect(page.getByRole('button', { name: 'Use the other pack' })).toBeHidden()
})
