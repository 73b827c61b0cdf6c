import type { Page } from '@playwright/test'
import { SAMPLE_PACKS } from '../../dev/sample-data/packs'
import { openToday } from './support/doses'
import { importSamplePacks, screenOf } from './support/packs'
import { expect, test } from './support/test'

const listOf = (page: Page) => ({
  ...screenOf(page),
  entry: page.getByRole('searchbox', { name: 'What to buy' }),
  lines: page.getByRole('checkbox'),
  line: (name: string) => page.getByRole('checkbox', { name }),
  inSheet: (name: string) => page.getByRole('dialog').getByRole('button', { name }),
})

test('in Kazan and offline, the list takes suggestions and typed lines, and then reaches a second phone', async ({
  phone,
  secondPhone,
  page,
}) => {
  const { entry, lines, line, button, text } = listOf(page)
  const items = [
    { counted: 5, packQty: 10 },
    { id: 'low', customName: 'Lowin', productId: 'lowin', counted: 2 },
  ]
  await openToday(phone, { at: '07 07:00', items, schedules: [{}] })
  await phone.call('updateProfile', { city: 'kazan' })
  await phone.goOffline()
  await phone.go('Purchases')
  await expect(text('Runs out 12 January · buy 3 packs')).toBeVisible()
  await expect(text(/2\stablets left/)).toBeVisible()
  await button('Add all').click()
  for (const typed of ['Plasters', 'plasters ']) {
    await entry.fill(typed)
    await entry.press('Enter')
    await expect(lines).toHaveCount(3)
  }
  await expect(lines).toHaveText([/Lowin/, /Plasters2 packs/, /Testolin3 packs/])
  await expect(text('Running low')).toHaveCount(0)
  await expect(button(/cart/)).toHaveCount(0)

  await line('Lowin').click()
  await button('Clear').click()
  await expect(lines).toHaveCount(2)
  await page.getByRole('button', { name: 'Undo' }).click()
  await expect(line('Lowin')).toBeChecked()

  await phone.goOnline()
  await expect.poll(() => phone.call('syncNow')).toBe(true)
  await secondPhone.signIn()
  await secondPhone.go('Purchases')
  await expect(listOf(secondPhone.page).lines).toHaveText([/Plasters/, /Testolin/, /Lowin/])
})

test('in Moscow, the lines from the catalogue become a cart', async ({ phone, page, backend }) => {
  const { entry, lines, button, text, inSheet } = listOf(page)
  await importSamplePacks(backend)
  await phone.signIn()
  await phone.call('updateProfile', { city: 'moscow' })
  await phone.go('Monograph', { productId: SAMPLE_PACKS.approved.product.id })
  await button('Add to list').click()
  await button('On your list').click()

  await entry.fill('бронхалея')
  await button('Add “бронхалея”').click()
  await expect(text('1 line is not from the catalogue')).toBeVisible()
  await button('Change: бронхалея').click()
  await inSheet('Increase: Packs').click()
  await expect(page.getByRole('group', { name: 'Packs' })).toContainText('2')
  await inSheet('Find in the catalogue').click()
  await button(/Бронхолея/).click()
  await expect(lines).toHaveText([/Бронхолея2 packs.*100\sml/, /Велоран/])

  await entry.fill('вилоран')
  await button('Add “вилоран”').click()
  await button('Change: вилоран').click()
  await inSheet('Find in the catalogue').click()
  await button(/^Велоран/).click()
  await expect(lines).toHaveText([/Бронхолея/, /Велоран2 packs/])
  await button('Change: Велоран').click()
  await page.getByRole('switch', { name: /Any maker/ }).click()
  await inSheet('Close').click()
  await expect(lines.last()).toContainText('or any other maker')

  await button('Put 2 medicines in the cart').click()
  await expect(page.getByRole('heading', { name: 'Cart', exact: true })).toBeVisible()
  await expect(page.getByRole('group', { name: /Бронхолея/ }).last()).toContainText('2')
  await expect(page.getByRole('group', { name: 'Велоран', exact: true }).getByRole('switch')).toBeChecked()
})
