import { useState } from 'react'
import { NoSchedules } from '@/entities/schedule'
import { ScheduleForm } from '@/features/manage-schedule'
import { useT } from '@/shared/i18n'
import type { ScreenProps } from '@/shared/navigation'
import { useRecord, useRecords } from '@/shared/records'
import { EmptyState, Screen } from '@/shared/ui'

export function ScheduleEditorScreen({ route, navigation }: ScreenProps<'ScheduleEditor'>) {
  const t = useT()
  const { scheduleId, itemId } = route.params ?? {}
  const schedule = useRecord('schedules', scheduleId)
  const items = useRecords('cabinet')
  // Once the form is up it stays, with what was typed, even if the schedule is deleted on another phone.
  const [wasFound] = useState(Boolean(schedule))
  const onlyItem = items.length === 1 ? items[0] : undefined

  if (schedule || wasFound || (!scheduleId && items.length > 0))
    return <ScheduleForm key={scheduleId ?? itemId} schedule={schedule} itemId={itemId ?? onlyItem?.id} />
  return (
    <Screen>
      {scheduleId ? (
        <EmptyState
          icon='calendar-remove-outline'
          tone='grey'
          title={t('schedule.gone.title')}
          hint={t('schedule.gone.hint')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      ) : (
        <NoSchedules />
      )}
    </Screen>
  )
}
