import { xor } from 'es-toolkit'
import { useController, useFormState, useWatch } from 'react-hook-form'
import { patternInWords, weekdayName, WEEKDAYS } from '@/entities/schedule'
import { useT } from '@/shared/i18n'
import { Chip, ChoiceCards, Row, Stack } from '@/shared/ui'
import { useScheduleFields } from '../model/form-schema'
import { CountField } from './CountField'
import { Fold } from './Fold'
import { GroupError } from './GroupError'

const PATTERNS = [
  { value: 'daily', icon: 'calendar-month-outline' },
  { value: 'every_n', icon: 'calendar-arrow-right' },
  { value: 'weekdays', icon: 'calendar-week-outline' },
  { value: 'cycle', icon: 'calendar-sync-outline' },
  { value: 'monthly', icon: 'calendar-today-outline' },
] as const
const FIGURES = ['everyN', 'daysOn', 'daysOff', 'dayOfMonth', 'everyMonths'] as const

export function DaysFold() {
  const t = useT()
  const { control } = useScheduleFields()
  const { errors } = useFormState({ control })
  const pattern = useController({
    control,
    name: 'pattern',
    rules: { deps: ['weekdays', ...FIGURES] },
  }).field
  const weekdays = useController({ control, name: 'weekdays' }).field
  const [everyN = 0, daysOn = 0, daysOff = 0, day = 0, every = 0] = useWatch({ control, name: FIGURES }).map(Number)
  const isFilledIn = {
    daily: true,
    every_n: everyN,
    weekdays: weekdays.value.length,
    cycle: daysOn && daysOff,
    monthly: day && every,
  }[pattern.value]
  const hint = isFilledIn
    ? patternInWords({
        pattern: pattern.value,
        everyN,
        weekdays: weekdays.value,
        cycle: { daysOn, daysOff },
        monthly: { day, every },
      })
    : t(`schedule.form.patterns.${pattern.value}`)

  return (
    <Fold
      icon='calendar-month-outline'
      title={t('schedule.form.days')}
      hint={hint}
      hasError={Boolean(errors.weekdays) || FIGURES.some(name => errors[name])}
    >
      <ChoiceCards
        label={t('schedule.form.days')}
        options={PATTERNS.map(option => ({ ...option, label: t(`schedule.form.patterns.${option.value}`) }))}
        value={pattern.value}
        onChange={pattern.onChange}
      />
      {pattern.value === 'every_n' && (
        <CountField name='everyN' label={t('schedule.form.everyN')} hint={t('schedule.form.fromStart')} />
      )}
      {pattern.value === 'weekdays' && (
        <Stack gap='sm'>
          <Row wrap gap='xs'>
            {WEEKDAYS.map(weekday => (
              <Chip
                key={weekday}
                label={weekdayName(weekday, 'short')}
                aria-label={weekdayName(weekday, 'full')}
                selected={weekdays.value.includes(weekday)}
                onPress={() => weekdays.onChange(xor(weekdays.value, [weekday]))}
              />
            ))}
          </Row>
          <GroupError message={errors.weekdays?.message} />
        </Stack>
      )}
      {pattern.value === 'cycle' && (
        <>
          <CountField name='daysOn' label={t('schedule.form.daysOn')} hint={t('schedule.form.fromStart')} />
          <CountField name='daysOff' label={t('schedule.form.daysOff')} />
        </>
      )}
      {pattern.value === 'monthly' && (
        <>
          <CountField
            name='dayOfMonth'
            label={t('schedule.form.dayOfMonth')}
            hint={t('schedule.form.dayOfMonthHint')}
          />
          <CountField name='everyMonths' label={t('schedule.form.everyMonths')} />
        </>
      )}
    </Fold>
  )
}
