import { type ClockTime, MAX_TIMES_A_DAY, timesForCount } from '@sklyanka/core'
import { sortBy } from 'es-toolkit'
import { useState } from 'react'
import { useFormState, useWatch } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { DoseAmountField } from '@/entities/dose'
import { useT } from '@/shared/i18n'
import { Checkbox, Chip, Row, Stack, Stepper, TimeSheet } from '@/shared/ui'
import { useScheduleFields } from '../model/form-schema'
import { GroupError } from './GroupError'

interface TimesFieldsProps {
  unit: string | undefined
}

export function TimesFields({ unit }: TimesFieldsProps) {
  const t = useT()
  const { control, getValues, setValue } = useScheduleFields()
  const { errors, isSubmitted } = useFormState({ control })
  const [times, variesByTime] = useWatch({ control, name: ['times', 'variesByTime'] })
  const [editedIndex, setEditedIndex] = useState<number>()
  const asChange = { shouldDirty: true, shouldValidate: isSubmitted }
  const setTimes = (next: typeof times) => setValue('times', sortBy(next, ['time']), asChange)

  const handleCountChange = (count: number) => {
    const next = timesForCount(
      times.map(({ time }) => time),
      count,
    )
    setTimes(next.map(time => ({ time, dose: times.find(kept => kept.time === time)?.dose ?? '' })))
  }

  const handleTimeChange = (time: ClockTime) =>
    setTimes(times.map((one, index) => ({ ...one, time: index === editedIndex ? time : one.time })))

  const handleVariesChange = (varies: boolean) => {
    setValue('variesByTime', varies, asChange)
    if (varies) setTimes(times.map(({ time }) => ({ time, dose: getValues('dose') })))
    else setValue('dose', times[0]?.dose ?? '', asChange)
  }

  const chips = times.map(({ time }, index) => (
    <Chip
      key={index}
      icon='clock-outline'
      label={time}
      aria-label={t('schedule.form.changeTime', { time })}
      onPress={() => setEditedIndex(index)}
    />
  ))

  return (
    <>
      {!variesByTime && <DoseAmountField control={control} name='dose' label={t('schedule.form.dose')} unit={unit} />}
      <Stack gap='sm'>
        <Stepper
          label={t('schedule.form.timesADay')}
          value={times.length}
          max={MAX_TIMES_A_DAY}
          onChange={handleCountChange}
        />
        {variesByTime ? (
          times.map(({ time }, index) => (
            <Row key={`${index} ${time}`} align='flex-start' wrap>
              {chips[index]}
              <Stack grow style={styles.amount}>
                <DoseAmountField
                  control={control}
                  name={`times.${index}.dose`}
                  label={t('schedule.form.doseAt', { time })}
                  unit={unit}
                />
              </Stack>
            </Row>
          ))
        ) : (
          <Row wrap>{chips}</Row>
        )}
        <GroupError message={errors.times?.message ?? errors.times?.root?.message} />
        {(times.length > 1 || variesByTime) && (
          <Checkbox label={t('schedule.form.variesByTime')} value={variesByTime} onChange={handleVariesChange} />
        )}
      </Stack>
      <TimeSheet
        title={t('schedule.form.time')}
        visible={editedIndex !== undefined}
        value={times[editedIndex ?? 0]?.time}
        onChange={handleTimeChange}
        onClose={() => setEditedIndex(undefined)}
      />
    </>
  )
}

const styles = StyleSheet.create({ amount: { minWidth: 170 } })
