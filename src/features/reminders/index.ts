export { changePhoneSetting, useReminderHealth } from './model/health'
export { reconcileReminders } from './model/reconcile'
export { sendTestReminder, TEST_REMINDER_SECONDS } from './model/test-reminder'
export { ReminderBanner } from './ui/ReminderBanner'
