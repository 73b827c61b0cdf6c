import AxeBuilder from '@axe-core/playwright'
import type { Page } from '@playwright/test'
import { inJanuary, pickOnWheels, pressButton } from './support/doses'
import { addRelative, openWithHistory } from './support/history'
import { expect, test } from './support/test'

const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true })
const panel = (page: Page, name: string) => page.getByRole('group', { name, exact: true })
const openView = (page: Page, name: string) => page.getByRole('tab', { name }).click()

test('the calendar marks each day and lists its doses, offline too', async ({ phone, page }) => {
  await openWithHistory(phone)
  await phone.goOffline()
  await phone.restart()
  await phone.go('Today')
  await pressButton(phone, 'History and statistics')

  await expect(radio(page, 'Thursday, 7 January: Pending')).toBeChecked()
  await expect(radio(page, 'Friday, 8 January')).toBeDisabled()
  await radio(page, 'Tuesday, 5 January: Some taken').click()
  await expect(page.getByText('1 of 2 taken')).toBeVisible()
  await expect(page.getByRole('button', { name: /^\d\d:\d\d/ })).toHaveText([
    /08:00Testolin1\stablet.*Taken at 08:00/,
    /13:10Syrupin2.5\sml · As needed/,
    /20:00Testolin.*Skipped/,
  ])
  await radio(page, 'Saturday, 2 January: All taken').click()
  await expect(page.getByText('Taken 3 January at 00:20')).toBeVisible()

  await pressButton(phone, 'Previous month')
  await expect(page.getByRole('radio', { name: ': Missed' })).toHaveCount(7)
  await pickOnWheels(phone, /Go to a date/, '2026-02-14')
  await expect(radio(page, 'Saturday, 14 February')).toBeChecked()
  await expect(page.getByText('No doses on this day')).toBeVisible()
  await pressButton(phone, 'Today')
  await expect(page.getByRole('button', { name: 'Next month' })).toBeDisabled()
})

test('the calendar follows the clock, and a missed dose can be corrected from it', async ({ phone, page }) => {
  await openWithHistory(phone)
  await phone.go('History')
  await expect(page.getByRole('button', { name: /^08:00.*Pending/ })).toBeVisible()

  await phone.setTime(inJanuary('07 10:01'))
  await expect(radio(page, 'Thursday, 7 January: Missed')).toBeVisible()
  await pressButton(phone, /^08:00.*Missed/)
  await pressButton(phone, 'Taken')
  await pressButton(phone, 'On time')
  await expect(page.getByRole('button', { name: /^08:00.*Taken at 08:00/ })).toBeVisible()
})

test('statistics count the unopened week, and neither pending nor as-needed doses', async ({ phone, page }) => {
  await openWithHistory(phone)
  await phone.go('History')
  await openView(page, 'Statistics')

  await expect(panel(page, 'Scheduled doses')).toContainText(/56%.*Taken19Skipped1Missed14.*before.?no doses/)
  await expect(panel(page, 'By week').getByRole('img')).toHaveAccessibleName(
    /14–20\sDecember: no doses\. 21–27\sDecember: 0% \(0 of 14\).*100% \(14 of 14\)\. 4–7\sJanuary: 83% \(5 of 6\)/,
  )
  await pressButton(phone, 'Show figures')
  await expect(page.getByText('83% (5 of 6)')).toBeVisible()
  await expect(panel(page, 'By medicine')).toHaveText('By medicineTestolin56%19 of 34 taken')
  await expect(panel(page, 'By time of day')).toContainText(/Morning59%.*Evening53%/)
  await expect(panel(page, 'As-needed doses')).toContainText('Syrupin1 dose · 2.5 ml in all')
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()
  expect(violations).toEqual([])

  await radio(page, '7 days').click()
  await expect(panel(page, 'Scheduled doses')).toContainText(/92%.*The 7 days before57%/)
  await expect(panel(page, 'By day')).toBeVisible()
})

test('each person has their own figures, and a deleted person’s never become the owner’s', async ({ phone, page }) => {
  await openWithHistory(phone)
  await addRelative(phone, 'Mum', ['Pressurin'])
  await phone.go('History')
  await expect(radio(page, 'Monday, 4 January: Some taken')).toBeVisible()
  await radio(page, 'Mum').click()
  await expect(radio(page, 'Monday, 4 January: Missed')).toBeVisible()
  await openView(page, 'Statistics')
  await expect(panel(page, 'By medicine')).toHaveText('By medicinePressurin0%0 of 4 taken')

  await phone.call('deleteRecord', 'people', 'relative')
  await expect(panel(page, 'By medicine')).toHaveText('By medicineTestolin56%19 of 34 taken')
  await openView(page, 'Calendar')
  await radio(page, 'Monday, 4 January: All taken').click()
  await expect(page.getByRole('button', { name: /Pressurin.*Former household member/ })).toBeVisible()
})

test('with no doses, each view says so and no empty report is made', async ({ phone, page }) => {
  await phone.signIn()
  await phone.go('History')
  await expect(page.getByText('No doses this month')).toBeVisible()
  await openView(page, 'Statistics')
  await expect(page.getByRole('heading', { name: 'No doses in this period' })).toBeVisible()
  await pressButton(phone, 'Report for the doctor')
  await pressButton(phone, 'Share')
  await expect(page.getByText('no doses or diary entries in this period')).toBeVisible()
})
