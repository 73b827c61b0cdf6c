import { readAmount } from '@sklyanka/core'
import { upperFirst } from 'es-toolkit'
import { useWatch } from 'react-hook-form'
import { DoseAmountField } from '@/entities/dose'
import { weekdayName, WEEKDAYS } from '@/entities/schedule'
import { useT } from '@/shared/i18n'
import { ActionSheet, Button, Chip, Row, Stack, useSheet } from '@/shared/ui'
import { useScheduleFields } from '../model/form-schema'
import { doseWeekdaysOf, type ScheduleFormValues } from '../model/form-values'
import { FieldGrid } from './FieldGrid'

const FRACTIONS = ['¼', '⅓', '½']
const WAYS = [
  { way: 'nothing', icon: 'equal' },
  { way: 'time', icon: 'clock-outline' },
  { way: 'weekday', icon: 'calendar-week-outline' },
  { way: 'taper', icon: 'stairs-down' },
] as const

export function AmountFields() {
  const t = useT()
  const sheet = useSheet()
  const { control, getValues, fill } = useScheduleFields()
  const [dose, unit, variesBy, times, pattern, weekdays, taper] = useWatch({
    control,
    name: ['dose', 'unit', 'variesBy', 'times', 'pattern', 'weekdays', 'taper'],
  })
  const doseWeekdays = doseWeekdaysOf({ pattern, weekdays })

  /** The new fields all start from the first amount on show. */
  function varyBy(way: ScheduleFormValues['variesBy']) {
    const onFirstDay = getValues('weekdayDoses')[(doseWeekdays[0] ?? 1) - 1]
    const first = { nothing: dose, time: times[0]?.dose, weekday: onFirstDay }[variesBy] ?? ''
    if (way === 'nothing') fill('dose', first)
    if (way === 'time')
      fill(
        'times',
        times.map(({ time }) => ({ time, dose: first })),
      )
    if (way === 'weekday')
      fill(
        'weekdayDoses',
        WEEKDAYS.map(() => first),
      )
    fill('variesBy', way)
  }

  const isOffered = { nothing: true, time: times.length > 1, weekday: true, taper: !taper.isOn }
  const actions = WAYS.filter(({ way }) => way !== variesBy && isOffered[way]).map(({ way, icon }) => ({
    icon,
    label: t(`schedule.form.ways.${way}`),
    onPress: () =>
      way === 'taper' ? fill('taper', { ...taper, isOn: true, later: [{ dose: '', days: '' }] }) : varyBy(way),
  }))

  return (
    <Stack gap='sm'>
      {variesBy === 'nothing' && (
        <DoseAmountField control={control} name='dose' label={t('schedule.form.dose')} unit={unit} />
      )}
      {variesBy === 'time' && (
        <FieldGrid>
          {times.map(({ time }, index) => (
            <DoseAmountField
              isNarrow
              key={`${index} ${time}`}
              control={control}
              name={`times.${index}.dose`}
              label={t('schedule.form.doseAt', { time })}
              unit={unit}
            />
          ))}
        </FieldGrid>
      )}
      {variesBy === 'weekday' && (
        <FieldGrid>
          {doseWeekdays.map(weekday => (
            <DoseAmountField
              isNarrow
              key={weekday}
              control={control}
              name={`weekdayDoses.${weekday - 1}`}
              label={upperFirst(weekdayName(weekday, 'short'))}
              unit={unit}
            />
          ))}
        </FieldGrid>
      )}
      <Row wrap gap='xs'>
        {variesBy === 'nothing' &&
          FRACTIONS.map(sign => (
            <Chip
              key={sign}
              label={sign}
              selected={readAmount(dose) === readAmount(sign)}
              onPress={() => fill('dose', sign)}
            />
          ))}
        {!taper.past && <Button variant='text' label={t('schedule.form.varies')} onPress={sheet.open} />}
      </Row>
      <ActionSheet title={t('schedule.form.varies')} actions={actions} {...sheet.props} />
    </Stack>
  )
}
