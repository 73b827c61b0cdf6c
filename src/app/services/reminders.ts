import { startBackgroundTurns } from '@/shared/background'
import { startNotifications } from '@/shared/notifications'

export function startReminderServices() {
  startNotifications()
  startBackgroundTurns()
}
