import { type ClockTime, MAX_TIMES_A_DAY, timesEvery, timesForCount } from '@sklyanka/core'
import { sortBy } from 'es-toolkit'
import { useState } from 'react'
import { useFormState, useWatch } from 'react-hook-form'
import { useT } from '@/shared/i18n'
import { ActionSheet, Button, Chip, Row, Stack, Stepper, TimeSheet, useSheet } from '@/shared/ui'
import { useScheduleFields } from '../model/form-schema'
import { GroupError } from './GroupError'

const INTERVALS_IN_HOURS = [12, 8, 6, 4, 3, 2]
const EARLIEST_MORNING = '05:00'

export function TimesFields() {
  const t = useT()
  const intervals = useSheet()
  const { control, fill } = useScheduleFields()
  const { errors } = useFormState({ control })
  const times = useWatch({ control, name: 'times' })
  const [editedIndex, setEditedIndex] = useState<number>()
  const clockTimes = times.map(({ time }) => time)
  const firstOfDay = clockTimes.find(time => time >= EARLIEST_MORNING) ?? clockTimes[0] ?? EARLIEST_MORNING

  const replaceTimes = (next: ClockTime[]) =>
    fill(
      'times',
      next.map(time => ({ time, dose: times.find(kept => kept.time === time)?.dose ?? '' })),
    )

  function handleTimeChange(time: ClockTime) {
    const moved = times.map((one, index) => (index === editedIndex ? { ...one, time } : one))
    fill('times', sortBy(moved, ['time']))
  }

  return (
    <Stack gap='sm'>
      <Stepper
        label={t('schedule.form.timesADay')}
        value={times.length}
        max={MAX_TIMES_A_DAY}
        onChange={count => replaceTimes(timesForCount(clockTimes, count))}
      />
      <Row wrap>
        {clockTimes.map((time, index) => (
          <Chip
            key={index}
            icon='clock-outline'
            label={time}
            aria-label={t('schedule.form.changeTime', { time })}
            onPress={() => setEditedIndex(index)}
          />
        ))}
        <Button variant='text' label={t('schedule.form.byInterval')} onPress={intervals.open} />
      </Row>
      <GroupError message={errors.times?.message ?? errors.times?.root?.message} />
      <TimeSheet
        title={t('schedule.form.time')}
        visible={editedIndex !== undefined}
        value={clockTimes[editedIndex ?? 0]}
        onChange={handleTimeChange}
        onClose={() => setEditedIndex(undefined)}
      />
      <ActionSheet
        title={t('schedule.form.byInterval')}
        actions={INTERVALS_IN_HOURS.map(hours => ({
          icon: 'timer-outline',
          label: t('schedule.form.everyHours', { count: hours }),
          hint: timesEvery(hours, firstOfDay).join(', '),
          onPress: () => replaceTimes(timesEvery(hours, firstOfDay)),
        }))}
        {...intervals.props}
      />
    </Stack>
  )
}
