import { sampleItem } from '../support/schedule-samples'
import type { Phone } from './support/phone'
import { expect, test } from './support/test'

const takeDose = (phone: Phone, id: string, itemId = 'pack') => {
  const dose = { id, itemId, name: 'Testolin', unit: 'tablet', amount: 2, status: 'taken' }
  return phone.call('saveRecord', 'doses', { ...dose, dueAt: new Date().toISOString() })
}

test('doses taken offline on two phones outlive a restart and all count', async ({ phone, secondPhone }) => {
  await phone.signIn()
  await phone.call('saveRecord', 'cabinet', sampleItem())
  await phone.call('syncNow')
  await secondPhone.signIn()
  await secondPhone.call('syncNow')

  for (const [index, each] of [phone, secondPhone].entries()) {
    await each.goOffline()
    await takeDose(each, `dose-${index}`)
    await each.restart()
    await each.go('SyncStatus')
    await expect(each.page.getByRole('heading', { name: '1 change is not sent yet' })).toBeVisible()
    await expect(each.page.getByText('No connection to the server.')).toBeVisible()
  }
  for (const each of [phone, secondPhone]) {
    await each.goOnline()
    await expect(each.page.getByRole('heading', { name: 'Everything is sent' })).toBeVisible()
  }

  await phone.page.getByRole('button', { name: 'Sync now' }).click()
  await expect(phone.page.getByText('Everything is up to date')).toBeVisible()
  for (const each of [phone, secondPhone]) {
    await each.go('Cabinet')
    await expect(each.page.getByText('16 tablets')).toBeVisible()
  }
})

test('a refused write is shown with its reason and what was entered, until dismissed', async ({ phone }) => {
  const { page } = phone
  await phone.signIn()
  await takeDose(phone, 'stray', 'never stored')
  await page.getByRole('button', { name: /1 change was not accepted/ }).click()

  await expect(page.getByText('is not in your account')).toBeVisible()
  await expect(page.getByText('2 tablets')).toBeVisible()
  await page.getByRole('button', { name: 'Dismiss' }).click()
  await expect(page.getByRole('heading', { name: 'Everything is sent' })).toBeVisible()
})
