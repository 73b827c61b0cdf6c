import { logFailure } from '@/shared/events'
import { useT } from '@/shared/i18n'
import { type Action, AlertCard } from '@/shared/ui'
import { changePhoneSetting, useReminderHealth } from '../model/health'
import { reconcileReminders } from '../model/reconcile'

/** Draws nothing while reminders can ring. */
export function ReminderBanner() {
  const t = useT()
  const { problem } = useReminderHealth()
  if (!problem) return null

  const action: Action =
    problem === 'failed'
      ? { label: t('common.retry'), onPress: reconcileReminders }
      : { label: t('common.openSettings'), onPress: () => changePhoneSetting(problem).catch(logFailure) }
  const stillArrive = problem === 'exactAlarms' || problem === 'sound'
  return (
    <AlertCard
      tone={stillArrive ? 'amber' : 'red'}
      icon={stillArrive ? 'bell-alert-outline' : 'bell-off-outline'}
      title={t(`reminders.problems.${problem}.title`)}
      message={t(`reminders.problems.${problem}.text`)}
      actions={[action]}
    />
  )
}
