import sharp from 'sharp'
import { jpegClaiming } from '../support/pictures'
import { sampleItem } from '../support/schedule-samples'
import type { Backend } from './support/backend'
import { type Phone, TEST_LOGIN } from './support/phone'
import {
  addFromGallery,
  addPrescription,
  button,
  expectColour,
  filesOn,
  pickFiles,
  pictureOf,
  setFreeSpace,
} from './support/photos'
import { expect, test } from './support/test'

const NOTE = 'Twice a day, after food'

async function photosOnServer(backend: Backend) {
  const owner = await backend.signIn(TEST_LOGIN)
  const { items } = (await owner.get('/photos')).body as { items: Record<string, string>[] }
  return Promise.all(items.map(({ kind, recordId, id }) => owner.get(`/${kind}/${recordId}/photos/${id}`)))
}

async function addTwoPhotosAndNote({ page, go }: Phone) {
  await go('Prescriptions')
  await pickFiles(button(page, 'Choose from gallery'), [pictureOf('red'), pictureOf('blue')])
  await page.getByLabel('Title').fill('For a cough')
  await page.getByLabel('Note').fill(NOTE)
  await button(page, 'Save').click()
  await expect(button(page, /For a cough/)).toBeVisible()
}

async function expectBothPhotosAndNote({ page, go }: Phone) {
  await go('Prescriptions')
  await button(page, /For a cough/).click()
  await expectColour(button(page, 'Photo 1 of 2'), 'red')
  await expectColour(button(page, 'Photo 2 of 2'), 'blue')
  await expect(page.getByText(NOTE)).toBeVisible()
}

test.beforeEach(({ phone }) => phone.signIn())

test('a saved prescription shows both photos and the note after reopening the app', async ({ phone, backend }) => {
  await addTwoPhotosAndNote(phone)
  await phone.restart()
  await expectBothPhotosAndNote(phone)

  await expect.poll(() => photosOnServer(backend)).toHaveLength(2)
  const [stored] = await photosOnServer(backend)
  expect(await sharp(stored!.bytes).metadata()).toMatchObject({ width: 1200, height: 1600 })
  expect(await filesOn(phone)).toHaveLength(2)
})

test('one saved offline reaches a second phone, works offline there, and goes from all sides when deleted for good', async ({
  phone,
  secondPhone,
  backend,
}) => {
  await phone.goOffline()
  await addTwoPhotosAndNote(phone)
  await phone.restart()
  await expectBothPhotosAndNote(phone)
  await phone.goOnline()
  await expect.poll(() => photosOnServer(backend)).toHaveLength(2)

  await secondPhone.signIn()
  await expectBothPhotosAndNote(secondPhone)
  await secondPhone.goOffline()
  await secondPhone.restart()
  await expectBothPhotosAndNote(secondPhone)

  await button(secondPhone.page, 'Delete prescription').click()
  await button(secondPhone.page, 'Delete').click()
  await expect(secondPhone.page.getByText('No prescriptions yet')).toBeVisible()
  await secondPhone.goOnline()
  await expect.poll(() => secondPhone.call('syncNow')).toBe(true)
  const [{ id }] = await phone.call('readAllRecords').then(records => records.prescriptions)
  await phone.call('syncNow')
  await expect(phone.page.getByText('This prescription was deleted')).toBeVisible()
  expect(await photosOnServer(backend)).toHaveLength(2)

  const owner = await backend.signIn(TEST_LOGIN)
  await owner.put('/prescriptions', { items: [{ id, deletedAt: backend.clock.now() }] })
  for (const each of [phone, secondPhone]) {
    await each.call('syncNow')
    await expect.poll(() => filesOn(each)).toEqual([])
  }
  expect(await photosOnServer(backend)).toHaveLength(0)
})

test('the camera takes page after page, and the grid marks the prescription once it has expired', async ({ phone }) => {
  const { page } = phone
  await phone.go('Prescriptions')
  await button(page, 'Take a photo').click()
  await page.waitForFunction(() => globalThis.document.querySelector('video')?.videoWidth)
  for (const next of [2, 3]) {
    await button(page, 'Take the picture').click()
    await expect(page.getByRole('heading', { name: `Photo ${next} of 5` })).toBeVisible()
  }
  await button(page, 'Done').click()
  await expect(button(page, 'Photo 2 of 2')).toBeVisible()

  await page.getByLabel('Title').fill('Old drops')
  await page.getByLabel('Doctor specialty').fill('Oculist')
  await button(page, /^Issue date/).click()
  await page.getByRole('dialog').locator('input').fill('2020-03-01')
  await button(page, 'Done').click()
  await page.getByRole('radio', { name: '60 days' }).click()
  await button(page, 'Save').click()
  await expect(button(page, 'Old drops Oculist Issued 01.03.2020 Valid until 30.04.2020 Expired')).toBeVisible()
})

test('the viewer turns pages by a swipe or a button, and zooms on a double tap', async ({ phone }) => {
  const { page } = phone
  await addPrescription(phone, 'Pages', ['red', 'lime', 'blue'])
  await button(page, /Pages/).click()
  await button(page, 'Photo 2 of 3').click()
  const boxOf = (number: number) => page.getByRole('img', { name: `Photo ${number} of 3` }).boundingBox()
  const expectShown = (number: number) =>
    expect.poll(() => boxOf(number)).toMatchObject({ x: 0, width: 390, height: 520 })
  await expectShown(2)

  await page.mouse.move(360, 400)
  await page.mouse.down()
  await page.mouse.move(30, 400, { steps: 12 })
  await page.mouse.up()
  await expectShown(3)
  await expect(button(page, 'Next photo')).toBeDisabled()
  await button(page, 'Previous photo').click()
  await expectShown(2)

  // A busy machine can stretch a double tap into two single ones.
  await expect(async () => {
    await page.mouse.dblclick(195, 400)
    await expect.poll(async () => (await boxOf(2))?.width, { timeout: 3000 }).toBeGreaterThan(780)
  }).toPass({ timeout: 60_000 })
  await button(page, 'Close').click()
  await expect(button(page, 'Edit')).toBeVisible()
})

test('each bad photo gets its message, and what was typed stays', async ({ phone }) => {
  const { page } = phone
  await phone.go('PrescriptionEdit')
  await page.getByLabel('Note').fill(NOTE)
  await button(page, 'Save').click()
  await expect(page.getByText('Add at least one photo')).toBeVisible()
  await expect(page.getByText('Give the prescription a title')).toBeVisible()

  await addFromGallery(page, [Buffer.from('A letter')])
  await expect(page.getByText('This file is not a photo')).toBeVisible()
  await addFromGallery(page, [jpegClaiming(20_000, 20_000)])
  await expect(page.getByText('This image is too large')).toBeVisible()
  await setFreeSpace(phone, 1000)
  await addFromGallery(page, [pictureOf('red')])
  await expect(page.getByText('Not enough space on the phone')).toBeVisible()
  await setFreeSpace(phone, 1e9)

  await addFromGallery(page, Array(6).fill(pictureOf('red')))
  await expect(page.getByText('No more than 5 photos')).toBeVisible()
  await button(page, 'Dismiss').click()
  await button(page, 'Add a photo').click()
  await expect(page.getByText('No more than 5 photos')).toBeVisible()
  await expect(page.getByLabel('Note')).toHaveValue(NOTE)

  await phone.returnToApp()
  await phone.call('syncNow')
  expect(await filesOn(phone)).toHaveLength(5)
  await phone.go('Home')
  await button(page, 'Discard').click()
  await expect.poll(() => filesOn(phone)).toEqual([])
})

test.describe('with the camera refused', () => {
  test.use({ permissions: [] })

  test('the form explains it and offers the gallery', async ({ phone: { page, go } }) => {
    await go('Prescriptions')
    await button(page, 'Take a photo').click()
    await expect(page.getByText('No access to the camera')).toBeVisible()
    await page.getByLabel('Note').fill(NOTE)
    await pickFiles(button(page, 'Choose from gallery'), [pictureOf('blue')])
    await expectColour(button(page, 'Photo 1 of 1'), 'blue')
    await expect(page.getByLabel('Note')).toHaveValue(NOTE)
  })
})

test('an edit is kept, photos and all, even if the prescription is deleted under its form', async ({
  phone,
  backend,
}) => {
  const { page } = phone
  await addPrescription(phone, 'For a cough', ['lime', 'red'])
  await button(page, /For a cough/).click()
  await button(page, 'Edit').click()
  await button(page, 'Remove: Photo 1 of 2').click()
  await addFromGallery(page, [pictureOf('blue')])
  await page.getByLabel('Note').fill(NOTE)

  const [{ id }] = await phone.call('getRecords', 'prescriptions')
  await (
    await backend.signIn(TEST_LOGIN)
  ).put('/prescriptions', { items: [{ id, deletedAt: new Date().toISOString() }] })
  await phone.call('syncNow')
  await expect(page.getByText('This record has been deleted')).toBeVisible()
  await button(page, 'Save').click()
  await expect(button(page, /For a cough/)).toBeVisible()
  await expectBothPhotosAndNote(phone)
  await expect.poll(() => photosOnServer(backend)).toHaveLength(2)
  await expect.poll(() => filesOn(phone)).toHaveLength(2)
})

test("an item's photo shows on its card and on a second phone, and a new one replaces it", async ({
  phone,
  secondPhone,
  backend,
}) => {
  const { page } = phone
  const thumbnailOn = (each: Phone) =>
    button(each.page, /Testolin/)
      .locator('img')
      .locator('..')
  await phone.call('saveRecord', 'cabinet', sampleItem())
  await phone.go('Cabinet')
  for (const [colour, slot] of [
    ['red', 'Add a photo'],
    ['blue', 'Replace the photo'],
  ] as const) {
    await button(page, /Testolin/).click()
    await addFromGallery(page, [pictureOf(colour)], slot)
    await button(page, 'Save').click()
    await expectColour(thumbnailOn(phone), colour)
  }

  const { photoId } = await phone.call('getRecord', 'cabinet', 'pack')
  const owner = await backend.signIn(TEST_LOGIN)
  await expect.poll(async () => (await owner.get('/photos')).body.items).toMatchObject([{ id: photoId }])
  await secondPhone.signIn()
  await secondPhone.go('Cabinet')
  await expectColour(thumbnailOn(secondPhone), 'blue')
  expect(await filesOn(phone)).toHaveLength(1)
})

test('signing out counts the photos that it could not send, sends those it can, and clears the phone', async ({
  phone,
  backend,
}) => {
  const { page } = phone
  const uploads = '**/api/prescriptions/*/photos'
  const question = page.getByRole('alertdialog')
  await page.route(uploads, route => route.abort())
  await addPrescription(phone, 'For a cough', ['red', 'blue'])
  await phone.go('SyncStatus')
  await expect(page.getByRole('heading', { name: '2 photos are not sent yet' })).toBeVisible()
  await phone.go('Settings')
  await button(page, /^Sign out/).click()
  await expect(question).toContainText('2 photos have not reached your account')
  await button(page, 'Cancel').click()

  await page.unroute(uploads)
  await button(page, /^Sign out/).click()
  await expect(question).toContainText('They stay in your account')
  await question.getByRole('button', { name: 'Sign out' }).click()
  await expect.poll(() => filesOn(phone)).toEqual([])
  expect(await photosOnServer(backend)).toHaveLength(2)
})

test('a transparent PNG is saved on white', async ({ phone, page, backend }) => {
  const background = { r: 0, g: 0, b: 0, alpha: 0 }
  await phone.go('PrescriptionEdit')
  await addFromGallery(page, [
    sharp({ create: { width: 300, height: 400, channels: 4, background } })
      .png()
      .toBuffer(),
  ])
  await page.getByLabel('Title').fill('Scan')
  await button(page, 'Save').click()
  await expect.poll(() => photosOnServer(backend)).toHaveLength(1)
  const [photo] = await photosOnServer(backend)
  expect((await sharp(photo.bytes).stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255])
})
