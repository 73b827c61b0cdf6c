import { expect, type Page } from '@playwright/test'
import type { PreviewPhoneSettings } from '../../../dev/preview/notifications/phone-settings'
import type { Phone } from './phone'

/** The notifications on show, newest first. */
export const notificationsOn = (page: Page) =>
  page.getByRole('region', { name: 'Notification shade' }).getByRole('article')

/** What the preview's phone will show, soonest first. */
export const armedNotifications = (page: Page) =>
  page.evaluate(() =>
    Object.keys(localStorage)
      .filter(key => key.startsWith('preview.trigger.'))
      .map(key => JSON.parse(localStorage[key]))
      .map(({ notification, trigger }) => ({
        at: new Date(trigger.timestamp).toISOString(),
        text: `${notification.title}\n${notification.body}`,
      }))
      .sort((one, other) => one.at.localeCompare(other.at)),
  )

/** As if the person changed these in the phone's own settings and came back. What is left out is on. */
export const setPhoneSettings = (page: Page, settings: PreviewPhoneSettings) =>
  page.evaluate(text => {
    localStorage.setItem('preview.notification-settings', text)
    document.dispatchEvent(new Event('visibilitychange'))
  }, JSON.stringify(settings))

export const grantBackgroundRun = (page: Page) => page.evaluate('backgroundRun()')

/** Lets the app arm the reminder for this instant, and then moves the clock there. */
export async function waitForReminder(phone: Phone, instant: string) {
  const armedTimes = async () => (await armedNotifications(phone.page)).map(({ at }) => Date.parse(at))
  await expect.poll(armedTimes).toContain(Date.parse(instant))
  await phone.setTime(instant)
}
