import { householdRecords } from '../../dev/sample-data/household-records'
import { momentAt } from '../support/schedule-samples'
import { doseCard, inJanuary, openToday, pickOnWheels, pressButton, remainingOf } from './support/doses'
import { notificationsOn, waitForReminder } from './support/notifications'
import { TEST_LOGIN } from './support/phone'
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

  await dose.getByRole('button', { name: /^Taken:/ }).dblclick()
  await expect(dose).toContainText('Taken at 07:0')
  await expect.poll(remainingOf(phone)).toBe(18)
  await phone.goOffline()
  await phone.restart()
  await phone.go('Today')
  await dose.open()
  await expect(phone.page.getByRole('dialog')).toContainText('Left: 18 tablets')

  await pressButton(phone, 'Remove the mark')
  await expect(phone.page.getByText('Pending')).toBeVisible()
  await expect.poll(remainingOf(phone)).toBe(20)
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
  await pressButton(phone, 'On time')
  await expect(corrected).toContainText('Taken at 08:00')
  await expect(left).toContainText('Missed')
  await phone.setTime(inJanuary('08 10:01'))
  await expect(left).toBeHidden()
  await expect(corrected.getByRole('button', { name: /^Undo/ })).toBeVisible()
})

test("moves on at midnight, where a late dose stays yesterday's", async ({ phone, page }) => {
  await openToday(phone, { at: '07 23:50', schedules: [{ times: ['23:00'] }] })
  await expect(page.getByRole('heading', { name: 'Today, 7 January' })).toBeVisible()
  await phone.setTime(inJanuary('08 00:20'))
  await expect(page.getByRole('heading', { name: 'Today, 8 January' })).toBeVisible()

  const lastNight = doseCard(phone, 'Testolin, yesterday at 23:00')
  await lastNight.take()
  await expect(lastNight).toContainText('Taken today at 00:2')
  await expect(doseCard(phone, 'Testolin, today at 23:00')).not.toContainText('Taken')
})

test('left at 22:00 on a later day of the strip, it shows the new day when resumed at 07:00', async ({
  phone,
  page,
}) => {
  await openToday(phone, { at: '07 22:00', schedules: [{}] })
  await expect(page.getByRole('radiogroup', { name: 'Days' }).getByRole('radio')).toHaveCount(15)
  await page.getByRole('radio', { name: 'Wednesday, 20 January' }).click()
  await expect(doseCard(phone, 'Testolin, 20 January at 08:00').getByRole('button')).toHaveCount(1)

  // A suspended app's timers do not fire.
  await page.clock.setSystemTime(inJanuary('08 07:00'))
  await phone.returnToApp()
  await expect(page.getByRole('heading', { name: 'Today, 8 January' })).toBeVisible()
  await expect(doseCard(phone, MORNING)).toBeVisible()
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
  await expect(doseCard(phone, MORNING)).toContainText(/Low stockLeft: 3\stablets/)
  await expect(emptied).toContainText(/Out of stock.*Taken/)
  await expect(skipped).toContainText('Skipped')

  await page.getByRole('status').getByRole('button', { name: 'Undo' }).click()
  await expect(emptied).toContainText(/Left: 1\stablet.*Due now/)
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
  await expect(dose).toContainText(/0\.5\stablets.*Taken at 09:15/)
  await expect.poll(remainingOf(phone)).toBe(9.5)

  await expect(page.getByRole('dialog')).toHaveCount(0)
  await dose.open()
  await page.getByLabel('Amount taken').fill('1,5')
  await pressButton(phone, 'Save')
  await expect.poll(remainingOf(phone)).toBe(8.5)
  await expect(dose).toContainText('Taken at 09:15')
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
  await openToday(phone, {
    at: '07 20:05',
    schedules: [{ times: ['05:00', '08:00', '11:00', '14:00', '17:00', '20:00'] }],
  })
  await pressButton(phone, 'Time to take: 1 dose')
  await pressButton(phone, 'Record 1 dose')
  await expect(doseCard(phone, 'today at 20:00')).toContainText('Taken at 20:0')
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

test("a child's reminder shows her dose, though Today was filtered to me", async ({ phone, page }) => {
  await openToday(phone, { at: '07 07:50', schedules: [{ personId: 'child', remind: true }] })
  await phone.call('saveRecord', 'people', { id: 'child', name: 'Child', tint: 'blue' })
  await page.getByRole('radio', { name: 'Me', exact: true }).click()
  await expect(doseCard(phone, MORNING)).toBeHidden()
  await waitForReminder(phone, inJanuary('07 08:00'))
  await notificationsOn(page)
    .getByRole('button', { name: /Testolin/ })
    .click()
  await expect(doseCard(phone, MORNING)).toContainText('Due now')
})

test('warns of the 20:00 dose ticked just after the 14:00 one', async ({ phone, page }) => {
  await openToday(phone, { at: '07 14:05', schedules: [{ times: ['14:00', '20:00'] }] })
  await doseCard(phone, 'today at 14:00').take()
  await expect(doseCard(phone, 'today at 14:00')).toContainText('Taken at')
  await doseCard(phone, 'today at 20:00').take()
  await expect(page.getByRole('alertdialog')).toContainText('the previous dose was taken today at 14:0')
  await pressButton(phone, 'Cancel')
  await expect.poll(remainingOf(phone)).toBe(19)
})

test('a double tap on Skip or Undo makes one change, which can be taken back', async ({ phone, page }) => {
  await openToday(phone, { at: '07 08:05', schedules: [{}] })
  const dose = doseCard(phone, MORNING)
  await dose.getByRole('button', { name: /^Skip/ }).dblclick({ delay: 30 })
  await expect(dose).toContainText('Skipped')
  await page.getByRole('status').getByRole('button', { name: 'Undo' }).click()
  await expect(dose).toContainText('Due now')

  const at = inJanuary('07 07:00')
  for (const id of ['one', 'two'])
    await phone.call('saveRecord', 'doses', {
      id,
      itemId: 'pack',
      name: 'Testolin',
      status: 'taken',
      amount: 2,
      dueAt: at,
      actedAt: at,
    })
  await page
    .getByRole('button', { name: /^Undo:/ })
    .first()
    .dblclick({ delay: 30 })
  await expect.poll(remainingOf(phone)).toBe(18)
  await pressButton(phone, 'Put back')
  await expect.poll(remainingOf(phone)).toBe(16)
})

test('shows at least six of a household’s eleven doses at 390×844', async ({ phone, page }) => {
  await page.setViewportSize({ width: 390, height: 844 })
  const names = ['Бисопролол', 'Метформин', 'Варфарин', 'Лозартан', 'Омепразол', 'Эутирокс']
  const times = [
    ['08:00', '20:00'],
    ['08:00', '14:00', '20:00'],
    ['18:00'],
    ['08:00', '20:00'],
    ['07:30', '19:00'],
    ['07:00'],
  ]
  await openToday(phone, {
    at: '07 08:05',
    items: names.map(id => ({ id, customName: id, strength: '50 мг', counted: 90 })),
    schedules: names.map((id, index) => ({
      id,
      itemId: id,
      times: times[index],
      personId: index % 2 ? undefined : 'mother',
    })),
  })
  await phone.call('saveRecord', 'people', { id: 'mother', name: 'Мама', tint: 'purple' })
  await doseCard(phone, 'Эутирокс').take()
  await expect(page.getByRole('progressbar', { name: '1 of 11 taken' })).toBeVisible()
  await expect(doseCard(phone, 'today at').nth(5)).toBeInViewport({ ratio: 1 })
})

test.describe('in Russian at 390×844,', () => {
  test.use({ locale: 'ru-RU', viewport: { width: 390, height: 844 } })

  test('six doses at five times fit under the people and a limit’s card', async ({ phone, page, backend }) => {
    await phone.setTime(inJanuary('07 13:05'))
    const account = await backend.signIn(TEST_LOGIN)
    const { people, places, cabinet, schedules, doses, limits } = householdRecords(momentAt('2027-01-07 13:05'))
    for (const [kind, items] of Object.entries({ people, places, cabinet, schedules, doses, limits }))
      await account.put(`/${kind}`, { items })
    await phone.signIn()
    await phone.call('syncNow')
    await phone.go('Today')
    const card = page.getByRole('group', { name: 'Недавние приёмы' })
    await expect(card).toContainText('Следующий не раньше 16:05 · 2 из 3 за 24 ч')
    await expect(card).toBeInViewport({ ratio: 1 })
    await expect(doseCard(phone, 'сегодня в').nth(5)).toBeInViewport({ ratio: 1 })
  })
})

test('a dose’s sheet repeats the warnings that it covers, and says whose dose it is', async ({ phone, page }) => {
  await openToday(phone, { at: '07 08:05', items: [{ expiry: '2027-01-06' }], schedules: [{ personId: 'child' }] })
  await phone.call('saveRecord', 'people', { id: 'child', name: 'Child', tint: 'blue' })
  await doseCard(phone, MORNING).open()
  await expect(page.getByRole('dialog')).toContainText(/Child.*expired/i)
})

test('invites a guest to sign in', async ({ phone, page }) => {
  await phone.open()
  await phone.go('Today')
  await pressButton(phone, 'Sign in')
  await expect(page.getByRole('textbox')).toBeVisible()
})
