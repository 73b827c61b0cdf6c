import { isCounted, lastDayOf, type Schedule, type SchedulePhase } from '@sklyanka/core'
import { dateInWords } from '@/entities/dose'
import { useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { restoreRecord, useHousehold } from '@/shared/records'
import { Button, confirm, showToast, Stack, trySaving } from '@/shared/ui'
import { deleteSchedule, setPaused } from '../model/changes'

interface ScheduleActionsProps {
  schedule: Schedule
  status: SchedulePhase | undefined
  onDeleted: () => void
}

export function ScheduleActions({ schedule, status, onDeleted }: ScheduleActionsProps) {
  const t = useT()
  const household = useHousehold()
  const today = useToday()
  const isPaused = status === 'paused'

  const handlePause = async () => {
    if (!(await trySaving(() => setPaused(household, schedule, !isPaused)))) return
    const lastDay =
      isPaused && isCounted(schedule) && lastDayOf(household.getRecord('schedules', schedule.id) ?? schedule)
    if (lastDay) showToast(t('schedule.resumedUntil', { day: dateInWords(lastDay, today) }))
    else showToast(t(isPaused ? 'schedule.resumed' : 'schedule.paused'))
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
      {status !== 'finished' && (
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
