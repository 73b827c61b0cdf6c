import { startReminders } from '@/features/reminders'
import { startBackgroundTurns } from '@/shared/background'
import { startNotifications } from '@/shared/notifications'

export function startReminderServices() {
  startReminders()
  startNotifications()
  startBackgroundTurns()
}
