import { batchCodeOf } from '../../dev/barcodes'
import { SAMPLE_PACKS, sampleDay } from '../../dev/sample-data/packs'
import { grantBackgroundRun, notificationsOn } from './support/notifications'
import { importLetter, importSamplePacks, putInCabinet, screenOf } from './support/packs'
import { expect, test } from './support/test'

const { approved, recalled, bottle } = SAMPLE_PACKS

test.beforeEach(async ({ backend, phone }) => {
  await importSamplePacks(backend)
  await phone.signIn()
})

test('a recall is told once, outlasts failures, and goes when its import is undone', async ({
  phone,
  page,
  backend,
}) => {
  const { button, text } = screenOf(page)
  const notices = notificationsOn(page)
  await putInCabinet(phone, bottle)
  await putInCabinet(phone, approved)
  await grantBackgroundRun(page)

  const importId = await importLetter(backend, approved)
  await grantBackgroundRun(page)
  await expect(notices).toHaveText([/Batch recalled.*Велоран.*Ask your doctor or pharmacist/])
  await notices.getByText('Batch recalled').click()
  await expect(text('Last checked')).toBeVisible()
  await expect(text('Reason: it does not dissolve')).toBeVisible()
  await expect(button('Replace it')).toBeVisible()

  await page.route('**/api/checks', route => route.fulfill({ status: 503 }))
  await phone.restart()
  await grantBackgroundRun(page)
  await expect(text(`Велоран, batch ${approved.batch}`)).toBeVisible()
  await phone.go('Cabinet')
  await expect(button(/Use by/)).toHaveText([/Велоран.*Recalled/, /Бронхолея/])
  await page.unrouteAll()
  await grantBackgroundRun(page)
  await expect(notices).toHaveCount(0)

  await backend.cli('import', 'undo', importId)
  await phone.returnToApp()
  await expect(notices).toHaveText([/Warning lifted.*Велоран/])
  await expect(text('Recalled')).toBeHidden()
})

test('a lifted suspension is said on the item', async ({ phone, page, backend }) => {
  const { button, text } = screenOf(page)
  await importLetter(backend, { ...approved, type: 'Приостановление реализации', date: sampleDay(-5) })
  await phone.go('ItemEdit', { itemId: await putInCabinet(phone, approved) })
  await expect(text('Batch suspended')).toBeVisible()

  await importLetter(backend, { ...approved, type: 'Разрешение реализации' })
  await phone.call('syncNow')
  await expect(text('Warning lifted')).toBeVisible()
  await expect(text('Batch suspended')).toBeHidden()
  await expect(text('Last checked')).toBeVisible()
  await button('Dismiss').click()
  await expect(text('Warning lifted')).toBeHidden()
})

test('an item without a batch invites one, and is checked as soon as it has it', async ({ phone, page }) => {
  const { button, field } = screenOf(page)
  await putInCabinet(phone, recalled, { batch: undefined })
  await phone.go('Cabinet')
  await button(/Кардовель/).click()
  await button(/Add the batch number/).click()
  await expect(field('Batch')).toBeFocused()
  await field('Batch').fill(recalled.batch)
  await button('Save').click()
  await expect(button(/Кардовель.*Recalled/)).toBeVisible()
})

test('a letter about every batch reaches a pack whose batch is unknown', async ({ phone, page, backend }) => {
  await putInCabinet(phone, approved, { batch: undefined })
  await importLetter(backend, { ...approved, batch: 'все серии' })
  await phone.restart()
  await expect(notificationsOn(page)).toHaveText([/Batch recalled.*Велоран/])
})

test('an earlier check of a pack at home shows its recall, even offline', async ({ phone, page, camera, backend }) => {
  const { banner, button } = screenOf(page)
  await putInCabinet(phone, approved)
  await camera.show(batchCodeOf(approved))
  await phone.go('Scanner')
  await expect(banner('Approved')).toBeVisible()
  await phone.go('Home')
  await importLetter(backend, approved)
  await grantBackgroundRun(page)

  await phone.goOffline()
  await phone.go('RecentChecks')
  await button(/Велоран.*Recalled/).click()
  await expect(banner('Recalled')).toBeVisible()
})
