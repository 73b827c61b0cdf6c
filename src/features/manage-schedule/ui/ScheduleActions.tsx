import { type Schedule, schedulePhaseOn } from '@sklyanka/core'
import { useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { restoreRecord, useHousehold } from '@/shared/records'
import { Button, confirm, showToast, Stack, trySaving } from '@/shared/ui'
import { deleteSchedule, setPaused } from '../model/changes'

interface ScheduleActionsProps {
  schedule: Schedule
  onDeleted: () => void
}

export function ScheduleActions({ schedule, onDeleted }: ScheduleActionsProps) {
  const t = useT()
  const household = useHousehold()
  const phase = schedulePhaseOn(schedule, useToday())
  const isPaused = phase === 'paused'

  const handlePause = async () => {
    if (await trySaving(() => setPaused(household, schedule, !isPaused)))
      showToast(t(isPaused ? 'schedule.resumed' : 'schedule.paused'))
  }

  const handleDelete = async () => {
    const question = { title: t('schedule.confirmDelete.title'), message: t('schedule.confirmDelete.message') }
    if (!(await confirm({ ...question, destructive: true }))) return
    if (!(await trySaving(() => deleteSchedule(household, schedule)))) return
    showToast(t('schedule.deleted'), { onUndo: () => restoreRecord(household, 'schedules', schedule.id) })
    onDeleted()
  }

  return (
    <Stack gap='sm'>
      {phase !== 'finished' && (
        <Button
          variant='outlined'
          icon={isPaused ? 'play' : 'pause'}
          label={t(isPaused ? 'schedule.resume' : 'schedule.pause')}
          onPress={handlePause}
        />
      )}
      <Button variant='text' tone='red' icon='trash-can-outline' label={t('common.delete')} onPress={handleDelete} />
    </Stack>
  )
}
