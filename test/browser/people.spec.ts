import { doseCard, inJanuary, openToday, pressButton } from './support/doses'
import { armedNotifications, notificationsOn, waitForReminder } from './support/notifications'
import { expect, test } from './support/test'

test('a person gets their own schedule, named on its reminder and filtered on Today', async ({
  phone,
  page,
  secondPhone,
}) => {
  await openToday(phone, { at: '07 07:00', schedules: [{ times: ['12:00'] }] })
  await expect(doseCard(phone, 'today at 12:00')).toBeVisible()
  await expect(page.getByRole('radiogroup', { name: 'Show for' })).toBeHidden()

  await phone.goOffline()
  await phone.go('People')
  await pressButton(phone, 'Add a person')
  await pressButton(phone, 'Save')
  await expect(page.getByText('Fill in this field')).toBeVisible()
  await page.getByRole('textbox', { name: 'Name' }).fill('me')
  await expect(page.getByText('Someone in the household already has this name')).toBeVisible()
  await page.getByRole('textbox', { name: 'Name' }).fill('Child')
  await pressButton(phone, 'Save')
  await pressButton(phone, /^Child/)
  await page.getByRole('textbox', { name: 'Name' }).fill(' Daughter ')
  await page.getByRole('radio', { name: 'Purple' }).click()
  await pressButton(phone, 'Save')
  await expect(page.getByRole('button', { name: /^Daughter/ })).toBeVisible()

  await phone.go('ScheduleEditor', { itemId: 'pack' })
  await page.getByRole('radiogroup', { name: 'For whom' }).getByRole('radio', { name: 'Daughter' }).click()
  await pressButton(phone, 'Save')
  await waitForReminder(phone, inJanuary('07 08:00'))
  await notificationsOn(page).getByText('Daughter: Testolin').click()
  await page.getByRole('radio', { name: 'Daughter' }).click()
  await expect(doseCard(phone, 'today at 08:00')).toContainText('Daughter')
  await expect(doseCard(phone, 'today at 12:00')).toBeHidden()

  await phone.goOnline()
  await expect.poll(() => phone.call('syncNow')).toBe(true)
  await secondPhone.signIn()
  await expect
    .poll(() => secondPhone.call('getRecords', 'people'))
    .toMatchObject([{ name: 'Daughter', tint: 'purple' }])
})

for (const [answer, kept] of [
  ['Delete, but keep these', [{ personId: 'son' }]],
  ['Delete with these', []],
] as const) {
  test(`"${answer}" stops a person's reminders, and their doses do not become the owner's`, async ({ phone, page }) => {
    await openToday(phone, { at: '07 08:30', schedules: [{ personId: 'son', remind: true }] })
    await phone.call('saveRecord', 'people', { id: 'son', name: 'Son', tint: 'blue' })
    const prescription = {
      id: 'paper',
      personId: 'son',
      title: 'Paediatrician',
      issuedOn: '2027-01-05',
      photoPaths: ['a'],
    }
    await phone.call('saveRecord', 'prescriptions', prescription)
    await doseCard(phone, 'today at 08:00').take()
    await expect.poll(() => armedNotifications(page)).not.toEqual([])

    await phone.go('PersonEdit', { personId: 'son' })
    await pressButton(phone, 'Delete person')
    await expect(page.getByRole('alertdialog')).toContainText('They have 1 schedule, 1 prescription.')
    await pressButton(phone, answer)

    await expect(doseCard(phone, 'today at 08:00')).toContainText('Former household member')
    await expect.poll(() => armedNotifications(page)).toEqual([])
    expect(await phone.call('getRecords', 'schedules')).toMatchObject([...kept])
    expect(await phone.call('getRecords', 'prescriptions')).toMatchObject([...kept])
  })
}
