import { TEST_LOGIN } from './support/phone'
import { expect, test } from './support/test'

const addPerson = (phone, name) => phone.call('saveRecord', 'people', { id: name, name, tint: 'blue' })
const namesOn = async phone => (await phone.call('getRecords', 'people')).map(person => person.name)

test('language and theme change at once and survive a restart', async ({ phone, page }) => {
  await phone.open()
  await phone.go('Settings')
  await page.getByRole('button', { name: /Theme/ }).click()
  await page.getByRole('radio', { name: 'Dark' }).click()
  await page.getByRole('button', { name: /Language/ }).click()
  await page.getByRole('radio', { name: 'Русский' }).click()
  await expect(page.getByRole('heading', { name: 'Настройки' })).toBeVisible()

  await phone.restart()
  await expect(page.getByRole('heading', { name: 'Склянка' })).toHaveCSS('color', 'rgb(255, 255, 255)')
})

test('signing out asks before losing unsent changes, and sends them when it can', async ({ phone, page }) => {
  await phone.signIn()
  await phone.goOffline()
  await addPerson(phone, 'Mum')
  await phone.go('Settings')
  await page.getByRole('button', { name: /Sign out/ }).click()
  const dialog = page.getByRole('alertdialog')
  await expect(dialog).toContainText('1 change has not reached your account')
  await dialog.getByRole('button', { name: 'Cancel' }).click()

  await phone.goOnline()
  await page.getByRole('button', { name: /Sign out/ }).click()
  await expect(dialog).toContainText('They stay in your account')
  await dialog.getByRole('button', { name: 'Sign out' }).click()
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible()
  expect(await namesOn(phone)).toEqual([])

  await phone.signIn()
  await expect.poll(() => namesOn(phone)).toEqual(['Mum'])
})

test('signing out asks again about a change made while its question stood', async ({ phone, page }) => {
  await phone.signIn()
  await phone.goOffline()
  await phone.go('Settings')
  await page.getByRole('button', { name: /Sign out/ }).click()
  const dialog = page.getByRole('alertdialog')
  await expect(dialog).toContainText('They stay in your account')
  await addPerson(phone, 'Mum')
  await dialog.getByRole('button', { name: 'Sign out' }).click()
  await expect(dialog).toContainText('1 change has not reached your account')
})

test('deleting the account clears the server and every phone', async ({ phone, secondPhone, page, backend }) => {
  await phone.signIn()
  await addPerson(phone, 'Mum')
  await phone.call('syncNow')
  await secondPhone.signIn()
  await expect.poll(() => namesOn(secondPhone)).toEqual(['Mum'])

  await phone.go('Settings')
  await page.getByRole('button', { name: /Delete account/ }).click()
  await page.getByRole('button', { name: 'Delete permanently' }).click()
  await expect(page.getByText('Your account has been deleted')).toBeVisible()

  await secondPhone.returnToApp()
  await expect.poll(() => secondPhone.call('getUser')).toBeUndefined()
  expect(await namesOn(secondPhone)).toEqual([])
  const sameAddress = await backend.signIn(TEST_LOGIN)
  expect((await sameAddress.get('/people')).body.items).toEqual([])
})
