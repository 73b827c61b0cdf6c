import { doseCard, editFromToday, inJanuary, openToday, pickOnWheels, pressButton, summaryOn } from './support/doses'
import { expect, test } from './support/test'

test('a 7-day course started at 15:00 has all 21 doses, and keeps them through a pause', async ({ phone, page }) => {
  await openToday(phone, { at: '07 15:00', items: [{ expiry: '2027-01-12' }] })
  await pressButton(phone, 'Create schedule')
  await page.getByRole('button', { name: 'Increase: Times a day' }).click({ clickCount: 2, delay: 50 })
  await pressButton(phone, /^Duration/)
  await page.getByRole('radio', { name: 'Days', exact: true }).click()
  await page.getByLabel('Number of days').fill('7')
  await expect(summaryOn(phone)).toContainText(
    /at 08:00, 14:00, 20:00.*today at 20:00.*14 January at 14:00.*21 doses · 21\stablets/,
  )
  await expect(summaryOn(phone)).toContainText(/Runs out 14 January.*Expires 12 January, before the course ends/)
  await page.getByRole('switch', { name: 'Remind me' }).click()
  await pressButton(phone, 'Save')
  await expect(page.getByRole('group', { name: /^Testolin/ })).toHaveCount(1)

  await editFromToday(phone, 'Testolin, today at 20:00')
  await pressButton(phone, 'Pause')
  await expect(page.getByRole('button', { name: 'Resume' })).toBeVisible()
  await phone.setTime(inJanuary('09 09:00'))
  await pressButton(phone, 'Resume')
  await expect(summaryOn(phone)).toContainText(/today at 14:00.*16 January at 08:00.*21 doses/)
})

test('a cycle with its own amount at each time, a step down and a note', async ({ phone, page }) => {
  await openToday(phone, { at: '07 07:00' })
  await pressButton(phone, 'Create schedule')
  await pressButton(phone, 'Increase: Times a day')
  await pressButton(phone, 'The dose varies')
  await pressButton(phone, 'By time of day')
  await page.getByLabel('Dose at 20:00').fill('1,5')
  await pressButton(phone, /^Days/)
  await page.getByRole('radio', { name: 'In cycles' }).click()
  await page.getByLabel('Days on').fill('2')
  await page.getByLabel('Days off').fill('1')
  await pressButton(phone, /^More options/)
  await page.getByRole('textbox', { name: 'Note' }).fill('after food')
  await pressButton(phone, 'The dose varies')
  await pressButton(phone, /^In phases/)
  await page.getByLabel('Days at this dose').fill('3')
  await page.getByLabel('New dose').fill('.5')
  await pressButton(phone, 'Second reminder: None')
  await page.getByRole('radio', { name: 'After 30 min' }).click()
  await pressButton(phone, 'Save')

  await expect(doseCard(phone, 'today at 08:00')).toContainText('1 tablet · after food')
  await expect(doseCard(phone, 'today at 20:00')).toContainText('1.5 tablets · after food')
  await page.getByRole('radio', { name: 'Saturday, 9 January' }).click()
  await expect(page.getByText('No doses on this day')).toBeVisible()
  await page.getByRole('radio', { name: 'Sunday, 10 January' }).click()
  await expect(doseCard(phone, '10 January at 20:00')).toContainText('0.5 tablets')

  const [{ updatedAt, effectiveFrom, ...saved }] = await phone.call('getRecords', 'schedules')
  await editFromToday(phone, '10 January at 20:00')
  await pressButton(phone, 'Save')
  await expect(doseCard(phone, 'today at 08:00')).toBeVisible()
  expect(await phone.call('getRecords', 'schedules')).toMatchObject([
    JSON.parse(JSON.stringify({ ...saved, followUpMinutes: 30 })),
  ])
})

test('refuses an expired pack, a dose out of bounds and a week with no days', async ({ phone, page }) => {
  await openToday(phone, {
    at: '07 07:00',
    items: [{ expiry: '2027-01-06' }, { id: 'drops', customName: 'Probazol', unit: 'drop' }],
  })
  await phone.go('ScheduleEditor', { itemId: 'pack' })
  await expect(page.getByText('An expired pack cannot be added to a new schedule')).toBeVisible()
  await pressButton(phone, 'Save')
  await expect(page.getByText('This pack has expired')).toBeVisible()

  await pressButton(phone, /^Medicine/)
  await page.getByRole('radio', { name: 'Probazol' }).click()
  const dose = page.getByRole('textbox', { name: 'Dose' })
  await expect(dose).toHaveValue('')
  for (const typed of ['0', '100,5', '-1', 'two']) {
    await dose.fill(typed)
    await pressButton(phone, 'Save')
    await expect(page.getByText('Enter a number above 0 and up to 100')).toBeVisible()
  }
  await dose.fill('100')
  await pressButton(phone, /^Days/)
  await page.getByRole('radio', { name: 'Chosen weekdays' }).click()
  await pressButton(phone, 'Save')
  await expect(page.getByText('Choose at least one day')).toBeVisible()
  expect(await phone.call('getRecords', 'schedules')).toEqual([])

  await page.getByRole('checkbox', { name: 'Thursday' }).click()
  await pressButton(phone, 'Increase: Times a day')
  await pickOnWheels(phone, 'Change time 20:00', '08:00')
  await expect(page.getByText('Two doses have the same time')).toBeVisible()
  await pressButton(phone, 'Decrease: Times a day')
  await pressButton(phone, 'Save')
  await expect(doseCard(phone, 'Probazol, today at 08:00')).toContainText('100 drops')
})

test('an edit does not ask again for a dose already taken, and deletion keeps the past', async ({ phone, page }) => {
  await openToday(phone, { at: '08 08:05', schedules: [{}] })
  const [taken, missed] = [doseCard(phone, 'today at 08:00'), doseCard(phone, 'yesterday at 08:00')]
  await taken.take()
  await editFromToday(phone, 'today at 08:00')
  await page.getByRole('textbox', { name: 'Dose' }).fill('2')
  await pickOnWheels(phone, 'Change time 08:00', '09:30')
  await expect(summaryOn(phone)).toContainText('tomorrow at 09:30')
  await pressButton(phone, 'Save')
  await expect(taken).toContainText('Taken at')
  await expect(doseCard(phone, 'today at 09:30')).toBeHidden()

  await pressButton(phone, 'Schedules')
  await pressButton(phone, /2\stablets at 09:30/)
  await pressButton(phone, 'Delete')
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click()
  await expect(page.getByRole('heading', { name: 'No schedules yet' })).toBeVisible()
  await phone.go('Today')
  await expect(taken).toContainText(/1\stablet.*Taken/)
  await expect(missed).toContainText(/1\stablet.*Missed/)
})

test('an evening dose moved to the morning stays for tonight, and the short gap is told', async ({ phone, page }) => {
  await openToday(phone, { at: '07 12:00', schedules: [{ times: ['22:00'] }] })
  await editFromToday(phone, 'today at 22:00')
  await pickOnWheels(phone, 'Change time 22:00', '06:00')
  await pressButton(phone, 'Save')
  const question = page.getByRole('alertdialog')
  await expect(question).toContainText(/one dose stays today at 22:00.*the next tomorrow at 06:00/s)
  await question.getByRole('button', { name: 'Save' }).click()

  await doseCard(phone, 'today at 22:00').waitFor()
  await phone.setTime(inJanuary('07 22:00'))
  await doseCard(phone, 'today at 22:00').take()
  await page.getByRole('radio', { name: 'Friday, 8 January' }).click()
  await expect(doseCard(phone, 'tomorrow at 06:00')).toContainText('the previous dose was taken today at 22:00')
})
