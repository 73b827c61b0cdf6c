import { doseCard, inJanuary, openToday, pickOnWheels, pressButton } from './support/doses'
import { expect, test } from './support/test'

const MORNING = 'Testolin, today at 08:00'
const twoMedicines = {
  items: [{}, { id: 'second', customName: 'Probazol' }],
  schedules: [{}, { id: 'other', itemId: 'second' }],
}

test('acceptance: a dose lowers the stock, and undo restores it', async ({ phone }) => {
  await openToday(phone, { at: '07 07:00' })
  await pressButton(phone, 'Create schedule')
  await phone.page.getByRole('textbox', { name: 'Dose' }).fill('2')
  await pressButton(phone, 'Save')
  const dose = doseCard(phone, MORNING)
  await expect(dose).toContainText('20 left')

  await dose.getByRole('button', { name: /^Taken:/ }).dblclick()
  await expect(dose).toContainText(/18 left.*Taken at 07:0/)
  await phone.goOffline()
  await phone.restart()
  await phone.go('Today')
  await expect(dose).toContainText('18 left')

  await dose.undo()
  await expect(dose).toContainText(/20 left.*Pending/)
})

test('acceptance: a dose due at 08:00 shows as missed at 10:01, and can be answered for a day more', async ({
  phone,
}) => {
  await openToday(phone, { at: '07 09:50', ...twoMedicines })
  await expect(doseCard(phone, MORNING)).toContainText('Due now')
  await phone.setTime(inJanuary('07 10:01'))
  await expect(doseCard(phone, MORNING)).toContainText('Missed')

  await phone.setTime(inJanuary('08 09:50'))
  const [corrected, left] = [
    doseCard(phone, 'Testolin, yesterday at 08:00'),
    doseCard(phone, 'Probazol, yesterday at 08:00'),
  ]
  await corrected.take()
  await expect(corrected).toContainText(/19 left.*Taken yesterday at 08:00/)
  await expect(left).toContainText('Missed')
  await phone.setTime(inJanuary('08 10:01'))
  await expect(left).toBeHidden()
  await expect(corrected).toContainText('Undo')
})

test("moves on at midnight, where a late dose stays yesterday's", async ({ phone, page }) => {
  await openToday(phone, { at: '07 23:50', schedules: [{ times: ['23:00'] }] })
  await expect(page.getByRole('heading', { name: 'Thursday, 7 January' })).toBeVisible()
  await phone.setTime(inJanuary('08 00:20'))
  await expect(page.getByRole('heading', { name: 'Friday, 8 January' })).toBeVisible()

  const lastNight = doseCard(phone, 'Testolin, yesterday at 23:00')
  await lastNight.take()
  await expect(lastNight).toContainText('Taken at 00:2')
  await expect(doseCard(phone, 'Testolin, today at 23:00')).toContainText('Pending')
})

test('left at 22:00 on a later day of the strip, it shows the new day when resumed at 07:00', async ({
  phone,
  page,
}) => {
  await openToday(phone, { at: '07 22:00', schedules: [{}] })
  await expect(page.getByRole('radiogroup', { name: 'Days' }).getByRole('radio')).toHaveCount(14)
  await page.getByRole('radio', { name: 'Wednesday, 20 January' }).click()
  await expect(doseCard(phone, 'Testolin, 20 January at 08:00').getByRole('button')).toHaveCount(1)

  // A suspended app's timers do not fire.
  await page.clock.setSystemTime(inJanuary('08 07:00'))
  await phone.returnToApp()
  await expect(page.getByRole('heading', { name: 'Friday, 8 January' })).toBeVisible()
  await expect(doseCard(phone, MORNING)).toContainText('Pending')
})

test('takes all at one time but a skipped one, down to low stock and none', async ({ phone, page }) => {
  await openToday(phone, {
    at: '07 08:05',
    items: [
      { counted: 4 },
      { id: 'second', customName: 'Probazol', counted: 1 },
      { id: 'third', customName: 'Mockarin' },
    ],
    schedules: [{}, { id: 'other', itemId: 'second', dose: 2 }, { id: 'skipped', itemId: 'third' }],
  })
  const [emptied, skipped] = [doseCard(phone, 'Probazol, today'), doseCard(phone, 'Mockarin, today')]
  await skipped.skip()
  await expect(skipped).toContainText('Skipped')
  await pressButton(phone, 'Take all at 08:00')
  await expect(doseCard(phone, MORNING)).toContainText('Low stock · 3 left')
  await expect(emptied).toContainText(/Out of stock.*Taken/)
  await expect(skipped).toContainText(/20 left.*Skipped/)

  await page.getByRole('status').getByRole('button', { name: 'Undo' }).click()
  await expect(emptied).toContainText(/ 1 left.*Due now/)
})

test('gives a dose its real amount and time', async ({ phone, page }) => {
  await openToday(phone, { at: '07 11:00', items: [{ counted: 10 }], schedules: [{}] })
  const dose = doseCard(phone, MORNING)
  await dose.open()
  await page.getByLabel('Amount taken').fill('.5')
  await pickOnWheels(phone, /^Time taken/, '12:00')
  await pressButton(phone, 'Taken')
  await expect(page.getByText('This time has not come yet')).toBeVisible()
  await pickOnWheels(phone, /^Time taken/, '09:15')
  await pressButton(phone, 'Taken')
  await expect(dose).toContainText(/0\.5\stablets9\.5 left.*Taken at 09:15/)

  await expect(page.getByRole('dialog')).toHaveCount(0)
  await dose.open()
  await page.getByLabel('Amount taken').fill('1,5')
  await pressButton(phone, 'Save')
  await expect(dose).toContainText(/8\.5 left.*Taken at 09:15/)
})

test("confirms a reminder's doses from a ticked list", async ({ phone, page }) => {
  await openToday(phone, { at: '07 08:01', ...twoMedicines })
  await phone.go('Today', { confirmDoseIds: ['plan_2027-01-07T08:00', 'other_2027-01-07T08:00', 'gone'] })
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2)
  await page.getByRole('checkbox', { name: 'Probazol' }).click()
  await pressButton(phone, 'Record 1 dose')
  await expect(doseCard(phone, MORNING)).toContainText('Taken at')
  await expect(doseCard(phone, 'Probazol, today')).toContainText('Due now')
})

test('keeps a due dose within reach when earlier ones fill the screen', async ({ phone }) => {
  await openToday(phone, { at: '07 20:05', schedules: [{ times: ['08:00', '12:00', '16:00', '20:00'] }] })
  await pressButton(phone, 'Time to take: 1 dose')
  await pressButton(phone, 'Record 1 dose')
  await expect(doseCard(phone, 'today at 20:00')).toContainText(/19 left.*Taken/)
})

test('filters by person', async ({ phone, page }) => {
  await openToday(phone, { at: '07 07:00', items: twoMedicines.items, schedules: [{}] })
  await phone.call('saveRecord', 'people', { id: 'child', name: 'Child', tint: 'blue' })
  await phone.go('ScheduleEditor', { itemId: 'second' })
  await page.getByRole('button', { name: 'Save' }).waitFor()
  await page.getByRole('radio', { name: 'Child' }).click()
  await pressButton(phone, 'Save')
  await expect(doseCard(phone, 'Probazol, today')).toContainText('Child')

  await page.getByRole('radio', { name: 'Child' }).click()
  await expect(doseCard(phone, MORNING)).toBeHidden()
  await expect(doseCard(phone, 'Probazol, today')).toBeVisible()
})

test('invites a guest to sign in', async ({ phone, page }) => {
  await phone.open()
  await phone.go('Today')
  await pressButton(phone, 'Sign in')
  await expect(page.getByRole('textbox')).toBeVisible()
})
