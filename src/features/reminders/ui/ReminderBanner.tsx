import { useT } from '@/shared/i18n'
import { type Action, AlertCard } from '@/shared/ui'
import { changePhoneSetting, useReminderHealth } from '../model/health'
import { reconcileReminders } from '../model/reconcile'

/** Draws nothing while reminders can ring. */
export function ReminderBanner() {
  const t = useT()
  const { problem, canArrive } = useReminderHealth()
  if (!problem) return null

  const action: Action =
    problem === 'failed'
      ? { label: t('common.retry'), onPress: reconcileReminders }
      : { label: t('common.openSettings'), onPress: () => changePhoneSetting(problem) }
  return (
    <AlertCard
      tone={canArrive ? 'amber' : 'red'}
      icon={canArrive ? 'bell-alert-outline' : 'bell-off-outline'}
      title={t(`reminders.problems.${problem}.title`)}
      message={t(`reminders.problems.${problem}.text`)}
      actions={[action]}
    />
  )
}
