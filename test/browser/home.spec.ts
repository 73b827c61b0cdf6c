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
