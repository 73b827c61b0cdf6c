import { batchCodeOf, ean13Of, markingCodeOf } from '../../dev/barcodes'
import { SAMPLE_PACKS, SECOND_UNDER_BARCODE } from '../../dev/sample-data/packs'
import { lacksSharedFile, sharedFile } from '../support/shared-files'
import { notificationsOn } from './support/notifications'
import { importLetter, importSamplePacks, inWords, screenOf } from './support/packs'
import { TEST_LOGIN } from './support/phone'
import { expect, test } from './support/test'

const { approved, recalled, suspended, expired, caution, twoProducts, bottle } = SAMPLE_PACKS
const [GREEN, RED, AMBER, GREY] = ['rgb(43, 122, 61)', 'rgb(198, 40, 40)', 'rgb(184, 92, 0)', 'rgb(107, 107, 107)']

test.beforeEach(async ({ backend, phone }) => {
  await importSamplePacks(backend)
  await phone.open()
})

test('a genuine pack is green one tap from Home, and in the cabinet in two more', async ({ phone, page, camera }) => {
  const { banner, button, text } = screenOf(page)
  await phone.signIn()
  await camera.show(batchCodeOf(approved))
  await button(/^Scan/).click()
  await expect(banner('Approved')).toHaveCSS('background-color', GREEN)
  for (const fact of [
    'Велоран',
    'Ясеньфарм',
    approved.batch,
    'not for a single box',
    'Registry as of',
    'Consult your doctor',
  ])
    await expect(text(fact)).toBeVisible()

  await button('Add to cabinet').click()
  await button('Save').click()
  await expect(button(/Велоран.*20\stablets/)).toBeVisible()
})

test('a recalled batch is red with its date and reason, and the serial stays on the phone', async ({
  phone,
  page,
  camera,
}) => {
  const { banner, button, field, text } = screenOf(page)
  const sent: string[] = []
  page.on('request', request => sent.push(request.url() + request.postData()))
  const code = markingCodeOf(recalled)
  await camera.show(code)
  await phone.go('Scanner')
  await expect(text('Кардовель')).toBeVisible()
  await expect(text('Some batches are withdrawn')).toBeVisible()
  await button('I will type').click()
  await expect(field('Batch number')).toBeFocused()

  await page.keyboard.type(`${recalled.batch.toLowerCase()}\n`)
  await expect(banner('Recalled')).toHaveCSS('background-color', RED)
  await expect(banner('Recalled')).toContainText(`Withdrawn on ${inWords(recalled.statusDate)}`)
  await expect(banner('Recalled')).toContainText('Посторонние примеси')
  expect(sent.join()).not.toContain(code.text.split('^FNC1')[1]?.slice(18))
})

test('an unknown batch of a known barcode is grey, and can be corrected', async ({ phone, page, camera }) => {
  const { banner, button, field, text } = screenOf(page)
  await camera.show(ean13Of(suspended))
  await phone.go('Scanner')
  await field('Batch number').fill('Z999')
  await button('Check').click()
  await expect(banner('Not found in registry')).toHaveCSS('background-color', GREY)
  await expect(text('then ask your pharmacist')).toBeVisible()

  await button('Correct the batch').click()
  await field('Batch number').fill(suspended.batch)
  await button('Check again').click()
  await expect(banner('Suspended')).toHaveCSS('background-color', AMBER)
})

test('the regulator’s own files give a real pack its recall', async ({ phone, page, camera, backend }) => {
  test.skip(lacksSharedFile('data/medicines'))
  const { banner, field } = screenOf(page)
  await backend.cli(
    'import',
    'products',
    sharedFile('data/medicines/regulator-catalogue-2018.csv'),
    '--encoding',
    'windows-1251',
  )
  await backend.cli('import', 'letters', sharedFile('data/medicines/regulator-letters.csv'))
  await camera.show(ean13Of({ gtin: '4602424003030' }))
  await phone.go('Scanner')
  await field('Batch number').pressSequentially('120325\n')
  await expect(banner('Recalled')).toContainText('7 August 2026')
})

test.describe('with the camera refused', () => {
  test.use({ permissions: [] })

  test('the scanner explains why and takes the numbers by hand', async ({ phone, page }) => {
    const { banner, button, field, text } = screenOf(page)
    await phone.go('Scanner')
    await expect(text('Sklyanka needs the camera only to read the code')).toBeVisible()
    await button('Check').click()
    await expect(page.getByRole('alert')).toHaveText([/8 to 14 digits/, /Enter the batch/])
    await field('Barcode').fill('4600000000012')
    await expect(text('One of the digits may be wrong')).toBeVisible()

    await field('Barcode').fill(caution.gtin)
    await field('Batch number').fill(caution.batch)
    await button('Check').click()
    await expect(banner('Approved')).toContainText('letter names this batch')
    await expect(text('The packaging has a fault')).toBeVisible()
  })

  test('a barcode typed with a digit missing is doubted, also beside its result', async ({ phone, page }) => {
    const { banner, button, field, text } = screenOf(page)
    await phone.go('Scanner')
    await field('Barcode').fill(recalled.gtin.slice(1))
    await field('Batch number').fill(recalled.batch)
    await expect(text('One of the digits may be wrong')).toBeVisible()
    await button('Check').click()
    await expect(banner('Not found in registry')).toBeVisible()
    await expect(text('One of the digits may be wrong')).toBeVisible()
  })
})

test('a web address gets a hint, and an expired pack says so beside its approval', async ({ phone, page, camera }) => {
  const { banner, text } = screenOf(page)
  await camera.show({ kind: 'qrcode', text: 'https://example.org/offers' })
  await phone.go('Scanner')
  await expect(text('That is not a medicine code')).toBeVisible()

  await camera.show(batchCodeOf(expired))
  await expect(banner('Approved')).toBeVisible()
  await expect(banner('Expired')).toHaveCSS('background-color', RED)
  await expect(banner('Expired')).toBeInViewport({ ratio: 1 })
})

test('a guest picks between two medicines, signs in and adds that same pack', async ({
  phone,
  page,
  camera,
  backend,
}) => {
  const { button, choice, field, text } = screenOf(page)
  await camera.show(batchCodeOf(twoProducts))
  await phone.go('Scanner')
  await button('Add to cabinet').click()
  await expect(text('Choose your medicine first')).toBeVisible()

  await choice(/Флоксарен/).click()
  await button('Add to cabinet').click()
  await button('Sign in').click()
  await field('E-mail address').fill(TEST_LOGIN)
  await button('Get a code').click()
  await field('Code').waitFor()
  await field('Code').fill(backend.inbox.codeFor(TEST_LOGIN))
  await button('I agree').click()
  await expect(field('Name')).toHaveValue(SECOND_UNDER_BARCODE.tradeName)
  await expect(field('Batch')).toHaveValue(twoProducts.batch)
  await button('Save').click()
  await expect(button(/Флоксарен.*10\stablets/)).toBeVisible()
})

test('packs are added one after another, and the one still in view is not taken twice', async ({
  phone,
  page,
  camera,
}) => {
  const { button, text } = screenOf(page)
  await phone.signIn()
  await phone.go('Cabinet')
  await camera.show(batchCodeOf(approved))
  await button('Scan a pack').click()
  await expect(page.getByRole('dialog')).toContainText('Approved')
  await button('Confirm and save').click()
  await expect(text('You have just scanned this pack')).toBeVisible()

  await camera.show(batchCodeOf(bottle))
  await button('Confirm and save').click()
  await button('Done (2)').click()
  await button('Done').click()
  await expect(button(/Use by/)).toHaveText([/Бронхолея.*100\sml/, /Велоран/])
})

test('a check made offline survives a restart, resolves by itself and reaches the person', async ({
  phone,
  page,
  camera,
  backend,
}) => {
  const { banner, button } = screenOf(page)
  const newlyRecalled = { ...recalled, batch: 'N777' }
  await phone.goOffline()
  await importLetter(backend, newlyRecalled)
  await camera.show(batchCodeOf(newlyRecalled))
  await phone.go('Scanner')
  await expect(banner('Pending')).toBeVisible()

  await phone.restart()
  await phone.go('RecentChecks')
  await expect(button(/Pending/)).toContainText(newlyRecalled.batch)
  await phone.goOnline()
  await expect(button(/Кардовель.*Recalled/)).toBeVisible()
  await expect(notificationsOn(page)).toHaveText([/Batch recalled.*Кардовель/])
  await phone.go('Home')
  await expect(button(/Batch recalled.*Кардовель/)).toBeVisible()

  await notificationsOn(page).getByText('Batch recalled').click()
  await expect(banner('Recalled')).toBeVisible()
  await phone.go('Home')
  await expect(banner('Recalled')).toBeHidden()
  await expect(button(/Batch recalled/)).toBeHidden()
})

test('a page that is not our server’s answer leaves the check pending', async ({ phone, page, camera }) => {
  const { banner, button } = screenOf(page)
  await page.route('**/api/checks*', route => route.fulfill({ contentType: 'text/html', body: '<h1>Free Wi-Fi</h1>' }))
  await camera.show(batchCodeOf(approved))
  await phone.go('Scanner')
  await expect(banner('Pending')).toBeVisible()

  await page.unrouteAll()
  await button('Try again').click()
  await expect(banner('Approved')).toBeVisible()
})

test('a recent check shows a recall that was imported since', async ({ phone, page, camera, backend }) => {
  const { banner, button } = screenOf(page)
  await camera.show(batchCodeOf(approved))
  await phone.go('Scanner')
  await expect(banner('Approved')).toBeVisible()

  await importLetter(backend, approved)
  await button('Scan another pack').click()
  await button('Recent checks').click()
  await button(/Велоран.*Recalled/).click()
  await expect(banner('Recalled')).toBeVisible()
})
