import { logFailure } from '@/shared/events'
import { useFormat, useT } from '@/shared/i18n'
import { askNotificationPermission, notifier, type PhoneSetting, wasPermissionAsked } from '@/shared/notifications'
import { useReminderStatus } from './status'

/** The settings without which a reminder is not seen, not heard or late; the worst first. */
const VITAL_SETTINGS = ['notifications', 'doseChannel', 'exactAlarms', 'sound'] as const

export function useReminderHealth() {
  const t = useT()
  const format = useFormat()
  const { permission, wasAsked, hasReminders, stopsAt, failed } = useReminderStatus()

  const lacking = permission && VITAL_SETTINGS.find(setting => !permission[setting])
  const matters = hasReminders || (lacking === 'notifications' && wasAsked)
  const problem = (matters ? lacking : undefined) ?? (failed ? ('failed' as const) : undefined)

  const reach = () => {
    if (!hasReminders) return t('reminders.reach.none')
    return stopsAt === Infinity
      ? t('reminders.reach.all')
      : t('reminders.reach.until', { when: format.dateTime(stopsAt, 'd MMMM yyyy') })
  }
  const summary = () => {
    if (problem) return t(`reminders.problems.${problem}.title`)
    if (!permission) return t('common.loading')
    return t(permission.notifications ? 'reminders.allowed' : 'reminders.notAsked')
  }
  const canArrive = !problem || problem === 'exactAlarms' || problem === 'sound'
  return { permission, problem, canArrive, needsAttention: Boolean(problem), summary: summary(), reach: reach() }
}

/** The phone asks its own question only once. After that, the answer is changed in its settings. */
async function change(setting: PhoneSetting) {
  if (setting === 'notifications' && !wasPermissionAsked()) await askNotificationPermission()
  else await notifier.openSettings(setting)
}

export const changePhoneSetting = (setting: PhoneSetting) => change(setting).catch(logFailure)
