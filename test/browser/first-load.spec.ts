import { sampleItem, sampleSchedule } from '../support/schedule-samples'
import { screenOf } from './support/packs'
import { TEST_LOGIN } from './support/phone'
import { expect, test } from './support/test'

const SCREENS = [
  'Today',
  'Schedules',
  'AsNeeded',
  'History',
  'Diary',
  'PillBox',
  'Prescriptions',
  'Purchases',
  'People',
  'SyncStatus',
  'Home',
  'Cabinet',
]
const ALL_CLEAR =
  /is empty|No doses|No schedules|No prescriptions|Nothing|no entries|nothing is|Only you|Add a medicine first|Everything is sent/

test('a new phone calls nothing empty while the server is silent or answers 503', async ({ phone, page, backend }) => {
  const { text, button } = screenOf(page)
  const elsewhere = await backend.signIn(TEST_LOGIN)
  await elsewhere.put('/cabinet', { items: [sampleItem()] })
  await elsewhere.put('/schedules', { items: [sampleSchedule()] })
  let answer, endSilence
  const fallSilent = () => (answer = new Promise(resolve => (endSilence = resolve)))
  await page.route('**/api/sync', async route => (await answer)(route))

  fallSilent()
  await phone.signIn()
  await phone.go('Cabinet')
  await expect(text('Loading your records')).toBeVisible()
  endSilence(route => route.fulfill({ status: 503 }))
  await phone.restart()
  for (const screen of SCREENS) {
    await phone.go(screen)
    await expect(text('Could not load your records'), screen).toBeVisible()
    await expect(text(ALL_CLEAR), screen).toHaveCount(0)
  }

  fallSilent()
  await button('Try again').click()
  await expect(text('Loading your records')).toBeVisible()
  endSilence(route => route.continue())
  await expect(text('Testolin')).toBeVisible()
})
