import { DAY_MS, MINUTE_MS, toInstant } from '@sklyanka/core'
import { sampleDay } from '../../dev/sample-data/packs'
import { waitForReminder } from '../browser/support/notifications'
import type { Phone } from '../browser/support/phone'
import { MOSCOW, sampleSchedule } from '../support/schedule-samples'

const timeOn = ({ page }: Phone) => page.evaluate(() => Date.now())

/** The server's clock stays, so the scene must be offline, and move the phone's back. */
export const movePhoneClock = (days: number) => async (phone: Phone) => {
  await phone.page.clock.setSystemTime((await timeOn(phone)) + days * DAY_MS)
  await phone.returnToApp()
}

/** Presses Taken on a reminder of the painkiller, whose interval has not passed. */
export async function takePastTheLimit(phone: Phone) {
  const at = Math.ceil((await timeOn(phone)) / MINUTE_MS + 1) * MINUTE_MS
  const time = new Date(at).toLocaleTimeString('en-GB', { timeZone: MOSCOW, timeStyle: 'short' })
  const plan = { id: 'too-soon', itemId: 'painkiller', times: [time], startDate: sampleDay(0), remind: true }
  await phone.call('saveRecord', 'schedules', sampleSchedule(plan))
  await waitForReminder(phone, toInstant(at))
  await phone.page
    .locator('.shade article', { hasText: time })
    .getByText(await phone.call('t', 'reminders.actions.taken'), { exact: true })
    .dispatchEvent('click')
  await phone.page.getByRole('alertdialog').waitFor()
}
