import { doseCard, inJanuary, openToday, pressButton } from './support/doses'
import { armedNotifications, notificationsOn, setPhoneSettings, waitForReminder } from './support/notifications'
import type { Phone } from './support/phone'
import { expect, test } from './support/test'

const AT_NINE = { times: ['09:00'], remind: true }

async function allowInSystemSettings(phone: Phone, setting: string) {
  await phone.page.getByRole('dialog', { name: 'System settings' }).getByLabel(setting).check()
  await pressButton(phone, 'Back to the app')
}

test('acceptance: in airplane mode, a reminder comes at 09:00 with Taken and Snooze', async ({ phone, page }) => {
  await openToday(phone, { at: '07 08:00', schedules: [{ ...AT_NINE, dose: 2 }] })
  await phone.goOffline()
  await phone.restart()
  await phone.setTime(inJanuary('07 08:50'))
  const reminder = notificationsOn(page)
  await expect(reminder).toHaveCount(0)

  await waitForReminder(phone, inJanuary('07 09:00'))
  await expect(reminder).toContainText('Testolin — 2 tablets')
  await expect(reminder.getByRole('button', { name: 'Snooze 10 min' })).toBeVisible()
  await reminder.getByRole('button', { name: 'Taken' }).click()
  await expect(doseCard(phone, 'Testolin, today at 09:00')).toContainText('Taken at 09:0')
  expect(await phone.call('remainingOf', 'pack')).toBe(18)
  await expect(reminder).toHaveCount(0)
})

test('a snoozed reminder comes back after a restart, and the dose then brings the low-stock notice', async ({
  phone,
  page,
}) => {
  await openToday(phone, { at: '07 08:00', items: [{ customName: '<b>=1+1', counted: 4 }], schedules: [AT_NINE] })
  await waitForReminder(phone, inJanuary('07 09:00'))
  await pressButton(phone, 'Snooze 10 min')
  await expect(page.getByRole('status')).toContainText('We will remind you again at 09:1')
  await phone.restart()
  await expect(notificationsOn(page)).toHaveCount(0)

  await phone.setTime(inJanuary('07 09:15'))
  await expect(notificationsOn(page)).toContainText(/Snoozed reminder<b>=1\+1 — 1\stablet/)
  await pressButton(phone, 'Taken')
  await pressButton(phone, /^Low stock\s*<b>=1\+1: 3\stablets left/)
  await expect(page.getByRole('radio', { name: /Low stock/ })).toBeChecked()
})

test('medicines that share a time share a reminder, and Taken asks which', async ({ phone, page }) => {
  const items = [{}, { id: 'drops', customName: 'Probazol' }]
  await openToday(phone, { at: '07 08:00', items, schedules: [AT_NINE, { ...AT_NINE, id: 'too', itemId: 'drops' }] })
  await phone.go('Settings')
  await waitForReminder(phone, inJanuary('07 09:00'))
  await expect(notificationsOn(page)).toContainText(/Probazol.*\n.*Testolin/)

  await pressButton(phone, 'Taken')
  await page.getByRole('checkbox', { name: /Probazol/, checked: true }).click()
  await pressButton(phone, 'Record 1 dose')
  await expect(doseCard(phone, 'Testolin, today at 09:00')).toContainText('Taken at')
  await expect(doseCard(phone, 'Probazol, today at 09:00')).toContainText('Due now')
})

test('Today says when notifications or exact alarms are refused, and links to the settings', async ({
  phone,
  page,
}) => {
  await openToday(phone, { at: '07 08:00', schedules: [AT_NINE] })
  await setPhoneSettings(page, { notifications: false, exactAlarms: false })
  for (const [warning, setting] of [
    ['Notifications are off', 'Allow notifications'],
    ['Reminders may come late', 'Allow exact alarms'],
  ] as const) {
    await expect(page.getByText(warning)).toBeVisible()
    await pressButton(phone, 'Open settings')
    await allowInSystemSettings(phone, setting)
    await expect(page.getByText(warning)).toBeHidden()
  }
})

test('the settings say how far reminders reach, offer a button only where one is needed, and send a test', async ({
  phone,
  page,
}) => {
  await openToday(phone, { at: '07 08:00', schedules: [{ times: ['09:00', '21:00'], remind: true }] })
  await setPhoneSettings(page, { battery: false })
  await phone.go('ReminderSettings')
  await expect(page.getByText('Set until 26 July 2027, 09:00.')).toBeVisible()
  const changeButtons = page.getByRole('button', { name: /^Change: / })
  await expect(changeButtons).toHaveAccessibleName('Change: Background battery use')
  await changeButtons.click()
  await allowInSystemSettings(phone, 'Leave battery use unrestricted')
  await expect(changeButtons).toHaveCount(0)

  await pressButton(phone, 'Send a test reminder')
  await expect(page.getByRole('status')).toContainText('It will ring in 10 seconds')
  await page.clock.fastForward(10_000)
  await expect(notificationsOn(page)).toContainText('Test reminder')
})

test('the first reminder brings the question of names and the maker’s guide, once', async ({ phone, page }) => {
  await openToday(phone, { at: '07 08:00', schedules: [{ ...AT_NINE, remind: false }] })
  await phone.call('setRemindersSetUp', false)
  await setPhoneSettings(page, { autostart: false, doNotDisturb: false })
  await expect(page.getByRole('dialog')).toHaveCount(0)

  const [schedule] = await phone.call('getRecords', 'schedules')
  await phone.call('commitChanges', [{ kind: 'schedules', edit: schedule, set: { remind: true } }])
  await expect(page.getByRole('button', { name: /^Show names/ })).toContainText('Testolin')
  await pressButton(phone, /^Hide names/)
  await expect(page.getByRole('heading', { name: 'Autostart on Xiaomi, Redmi and POCO' })).toBeVisible()
  await pressButton(phone, 'Change: Ringing in Do Not Disturb')
  await allowInSystemSettings(phone, 'Override Do Not Disturb')
  await expect(page.getByText('Ringing in Do Not Disturb')).toBeHidden()
  await pressButton(phone, 'Done')
  await expect(page.getByRole('dialog')).toHaveCount(0)

  await phone.restart()
  await waitForReminder(phone, inJanuary('07 09:00'))
  await expect(notificationsOn(page)).toContainText('Time for medicineOpen the app to see what to take.')
  await expect(page.getByRole('dialog')).toHaveCount(0)

  await pressButton(phone, 'Taken')
  await expect.poll(() => phone.call('remainingOf', 'pack')).toBeLessThan(20)
  await phone.go('ReminderSettings')
  await page.getByRole('switch', { name: 'Medicine names' }).click()
  await expect.poll(async () => (await armedNotifications(page))[0]?.text).toContain('Testolin')
})
