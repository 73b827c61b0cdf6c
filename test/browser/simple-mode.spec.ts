import { SAMPLE_PACKS } from '../../dev/sample-data/packs'
import { sampleSchedule } from '../support/schedule-samples'
import { inJanuary, openToday, pressButton, remainingOf } from './support/doses'
import { joinFamily } from './support/family'
import { notificationsOn, waitForReminder } from './support/notifications'
import { importSamplePacks, putInCabinet, screenOf } from './support/packs'
import type { Phone } from './support/phone'
import { expect, test } from './support/test'

const TWO_PACKS = [{}, { id: 'drops', customName: 'Probazol' }]

async function enterSimpleMode(phone: Phone, person?: string) {
  await phone.go('Settings')
  await pressButton(phone, /^Simple mode/)
  if (person) await pressButton(phone, person)
  await pressButton(phone, 'Turn on')
  await screenOf(phone.page).button('Leave the simple mode').waitFor()
}

test("one button takes one person's doses, a wrong press is undone, and a restart keeps the mode", async ({
  phone,
  page,
}) => {
  const { button, text } = screenOf(page)
  const hers = { personId: 'mother', dose: 2, times: ['08:00', '20:00'] }
  await openToday(phone, { at: '07 08:05', items: TWO_PACKS, schedules: [hers, { id: 'mine', itemId: 'drops' }] })
  await phone.call('saveRecord', 'people', { id: 'mother', name: 'Mother', tint: 'pink' })
  await enterSimpleMode(phone, 'Mother')
  await expect(page.getByRole('group', { name: 'Testolin' })).toContainText(/2\stablets/)
  await expect(text('Probazol')).toHaveCount(0)
  await expect(page.getByRole('tab')).toHaveCount(0)

  await button('Taken').dblclick()
  await expect(text('Next dose: today at 20:00')).toBeVisible()
  expect([await remainingOf(phone)(), await remainingOf(phone, 'drops')()]).toEqual([18, 20])

  await phone.goOffline()
  await phone.restart()
  await expect(text(/Taken today at 08:0/)).toBeVisible()
  await button('Pressed by mistake').click()
  await button('Remove the mark').click()
  await expect(button('Taken')).toBeVisible()
  expect(await remainingOf(phone)()).toBe(20)

  await button('Leave the simple mode').click()
  await expect(text(/hold the lock/)).toBeVisible()
  await page.mouse.down()
  await button('Return').waitFor()
  await page.mouse.up()
  await button('Return').click()
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible()
})

test("a reminder leads into the mode, and another person's doses can still be confirmed", async ({ phone, page }) => {
  const { button, text } = screenOf(page)
  const hers = { personId: 'mother', times: ['11:00'], remind: true, itemId: 'drops' }
  const schedules = [
    { times: ['09:00'], remind: true },
    { ...hers, id: 'one' },
    { ...hers, id: 'two' },
  ]
  await openToday(phone, { at: '07 08:00', items: TWO_PACKS, schedules })
  await phone.call('saveRecord', 'people', { id: 'mother', name: 'Mother', tint: 'pink' })
  await enterSimpleMode(phone, 'Me')
  await expect(text('Nothing to take now')).toBeVisible()
  await expect(button('Taken')).toHaveCount(0)

  await waitForReminder(phone, inJanuary('07 09:00'))
  await notificationsOn(page).getByRole('button', { name: 'Taken' }).click()
  await expect(text('All taken for today')).toBeVisible()
  await expect(button('Pressed by mistake')).toBeVisible()

  await waitForReminder(phone, inJanuary('07 11:00'))
  await notificationsOn(page).getByRole('button', { name: 'Taken' }).click()
  await pressButton(phone, 'Record 2 doses')
  await expect.poll(remainingOf(phone, 'drops')).toBe(18)
  await expect(page.getByRole('dialog')).toHaveCount(0)
})

test('a recalled or expired pack is named, and the green button leaves its dose out', async ({
  phone,
  page,
  backend,
}) => {
  const { button } = screenOf(page)
  await importSamplePacks(backend)
  const items = [{}, { id: 'drops', customName: 'Probazol', expiry: '2027-01-05' }]
  await openToday(phone, { at: '07 08:05', items, schedules: [{}, { id: 'old', itemId: 'drops' }] })
  const itemId = await putInCabinet(phone, SAMPLE_PACKS.recalled, { counted: 20 })
  await phone.call('saveRecord', 'schedules', sampleSchedule({ id: 'recalled', itemId }))
  await enterSimpleMode(phone)
  const expired = page.getByRole('group', { name: 'Probazol' })
  await expect(expired).toContainText('Expired on 5 January')
  await expect(page.getByRole('group', { name: SAMPLE_PACKS.recalled.product.tradeName })).toContainText(
    'Batch recalled',
  )

  const stock = () => Promise.all(['pack', 'drops', itemId].map(id => remainingOf(phone, id)()))
  await button('Taken').click()
  await expect.poll(stock).toEqual([19, 20, 20])
  await expired.getByRole('button', { name: 'I took it anyway' }).click()
  await expect.poll(stock).toEqual([19, 19, 20])
})

test('a viewer sees the doses with no Taken, on Home and in the simple mode', async ({
  backend,
  phone,
  secondPhone,
}) => {
  const { button, text } = screenOf(secondPhone.page)
  await secondPhone.setTime(inJanuary('07 08:05'))
  await openToday(phone, { at: '07 08:05', schedules: [{}] })
  await joinFamily({ backend, phone, secondPhone }, { role: 'viewer' })
  await secondPhone.go('Home')
  await expect(secondPhone.page.getByRole('region', { name: 'What to take now' })).toContainText(
    /Time to take.*Testolin/,
  )
  await expect(button(/^(Taken|Skip)/)).toHaveCount(0)
  await secondPhone.setTime(inJanuary('07 10:05'))
  await expect(text('1 unconfirmed today')).toBeVisible()
  await expect(text(/missed/i)).toHaveCount(0)

  await enterSimpleMode(secondPhone, 'Anna')
  await expect(text('Not marked')).toBeVisible()
  await expect(button('Taken')).toHaveCount(0)
  await secondPhone.goOffline()
  await secondPhone.restart()
  await expect(text(/Doses marked on other phones/)).toBeVisible()
})
