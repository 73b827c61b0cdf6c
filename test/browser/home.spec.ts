import { SAMPLE_PACKS } from '../../dev/sample-data/packs'
import { hideNotifications } from '../screens/chapters'
import { doseCard, inJanuary, openToday, pressButton, remainingOf } from './support/doses'
import { importSamplePacks, putInCabinet, screenOf } from './support/packs'
import { expect, test } from './support/test'

const item = (customName, expiry) => ({
  customName,
  expiry,
  unit: 'tablet',
  counted: 20,
  lowStockAt: 2,
  source: 'manual',
})

test('acceptance 8: the expiring count includes an item that expires in 10 days, until the warning is set to 7', async ({
  phone,
  page,
}) => {
  await phone.setTime('2027-01-07T12:00:00+03:00')
  await phone.signIn()
  const countedAt = await phone.call('stampNow')
  for (const [id, expiry] of [
    ['Soon', '2027-01-17'],
    ['Later', '2027-02-07'],
    ['Gone', '2027-01-06'],
  ])
    await phone.call('saveRecord', 'cabinet', { id, countedAt, ...item(id, expiry) })
  await expect(page.getByRole('button', { name: /1 medicine expires within 30 days/ })).toContainText('Soon')
  await expect(page.getByRole('button', { name: /1 medicine has expired/ })).toContainText('Gone')

  await page.getByRole('tab', { name: 'More' }).click()
  await page.getByRole('button', { name: /^Settings/ }).click()
  await page.getByRole('button', { name: /Expiry warning/ }).click()
  await page.getByRole('radio', { name: '7 days ahead' }).click()
  await phone.restart()
  await expect(page.getByText('Nothing expires within 7 days')).toBeVisible()

  await page.getByRole('searchbox').fill('lat')
  await expect(page.getByRole('button', { name: /Later/ })).toBeVisible()
  await expect(page.getByRole('button', { name: /Soon/ })).toBeHidden()
})

test('Home shows the next, due and missed dose, and a taken one stays for its Undo', async ({ phone, page }) => {
  await openToday(phone, { at: '07 07:00', schedules: [{ times: ['08:00', '20:00'] }] })
  await phone.go('Home')
  const now = page.getByRole('region', { name: 'What to take now' })
  const [morning, evening] = ['08:00', '20:00'].map(time => doseCard(phone, `Testolin, today at ${time}`))
  await expect(now).toContainText(/Next to take.*Today at 08:00/)
  await expect(now.getByRole('button', { name: /^Taken:/ })).toHaveCount(1)

  await phone.setTime(inJanuary('07 10:01'))
  await expect(morning).toContainText('Missed')
  await phone.setTime(inJanuary('07 20:01'))
  await expect(now).toContainText(/Time to take.*1 missed today.*20:00.*08:00.*Missed/)
  await expect(evening).not.toContainText(/Due now|Missed/)
  await evening.take()
  await expect(now).toContainText(/Some doses were missed.*Taken at 20:0.*Missed/)
  await morning.take()
  await pressButton(phone, 'On time')
  await expect(now).toContainText(/All taken for today.*tomorrow at 08:00/)
  await evening.undo()
  await expect.poll(remainingOf(phone)).toBe(19)

  await phone.setTime(inJanuary('08 07:00'))
  await expect(now).toContainText('1 missed yesterday')
})

test('recalls and then the due dose are above the fold, however many doses were missed', async ({
  phone,
  page,
  backend,
}) => {
  const { button, text } = screenOf(page)
  await importSamplePacks(backend)
  await page.setViewportSize({ width: 390, height: 763 })
  await openToday(phone, {
    at: '07 13:05',
    schedules: [{ times: ['06:00', '07:00', '08:00', '09:00', '10:00', '13:00'] }],
  })
  await page.evaluate(hideNotifications)
  await phone.go('Home')
  for (const verdict of ['recalled', 'suspended']) {
    await putInCabinet(phone, SAMPLE_PACKS[verdict])
    const [warning, taken] = [text(`Batch ${verdict}`), button('Taken: Testolin, 13:00')]
    await expect(warning).toBeInViewport()
    const [above, below, tabs] = await Promise.all(
      [warning, taken, page.getByRole('tablist')].map(one => one.boundingBox()),
    )
    expect(above.y).toBeLessThan(below.y)
    expect(below.y + below.height).toBeLessThan(tabs.y)
  }
  await expect(text('5 missed today')).toBeInViewport()
  await button('3 more doses').click()
  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible()
})

test('Home has the five tiles, and a disclaimer that stays dismissed', async ({ phone, page }) => {
  await phone.open()
  for (const name of [/^Scan/, /^Cabinet/, /^Today's intakes/, /^Prescriptions/, /^Pharmacies/])
    await expect(page.getByRole('button', { name })).toBeVisible()
  await expect(page.getByText('preliminary reading only')).toBeVisible()
  await page.getByRole('button', { name: 'Dismiss' }).click()
  await expect(page.getByText('preliminary reading only')).toBeHidden()
  await phone.restart()
  await expect(page.getByText('preliminary reading only')).toBeHidden()
})

test('the first run has three pages and is shown once', async ({ phone, page, backend }) => {
  await page.goto(backend.appUrl)
  for (const [title, button] of [
    ['Check any pack', 'Next'],
    ['Take every dose on time', 'Next'],
    ['Reserve at a pharmacy', 'Get started'],
  ]) {
    await expect(page.getByRole('heading', { name: title })).toBeInViewport({ ratio: 1 })
    await page.getByRole('button', { name: button }).click()
  }
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible()
  await phone.restart()
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible()
})

test('the first run can be skipped', async ({ phone: { page }, backend }) => {
  await page.goto(backend.appUrl)
  await page.getByRole('button', { name: 'Skip' }).click()
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible()
})
