import { t } from '@/shared/i18n'
import { askNotificationPermission, showNotice } from '@/shared/notifications'
import { useReminderStatus } from './status'

/** Time enough to lock the phone. */
export const TEST_REMINDER_SECONDS = 10

/** Goes by the same alarm and channel as a real one. Resolves to whether it was armed. */
export async function sendTestReminder() {
  if (!(await askNotificationPermission())) return false
  await showNotice({
    id: 'test-reminder',
    title: t('reminders.test.title'),
    body: t('reminders.test.body'),
    withoutNames: 'same',
    channel: 'doses',
    screen: 'ReminderSettings',
    at: Date.now() + TEST_REMINDER_SECONDS * 1000,
  })
  return !useReminderStatus.getState().failed
}
