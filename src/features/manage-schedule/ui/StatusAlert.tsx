import type { SchedulePhase } from '@sklyanka/core'
import { useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { AlertCard } from '@/shared/ui'
import { useScheduleFields } from '../model/form-schema'

interface StatusAlertProps {
  status: SchedulePhase | undefined
  /** It was stopped, and has not simply run its length. */
  isEnded: boolean
}

export function StatusAlert({ status, isEnded }: StatusAlertProps) {
  const t = useT()
  const today = useToday()
  const { fill } = useScheduleFields()
  if (status === 'paused')
    return (
      <AlertCard
        tone='amber'
        icon='pause-circle-outline'
        title={t('schedule.phase.paused')}
        message={t('schedule.pausedHint')}
      />
    )
  if (status !== 'finished') return null
  return (
    <AlertCard
      tone='blue'
      icon='flag-checkered'
      title={t('schedule.phase.finished')}
      message={t(isEnded ? 'schedule.endedHint' : 'schedule.finishedHint')}
      actions={isEnded ? [] : [{ label: t('schedule.repeat'), onPress: () => fill('startDate', today) }]}
    />
  )
}
