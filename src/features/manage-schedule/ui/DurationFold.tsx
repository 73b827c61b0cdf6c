import { useController, useFormState, useWatch } from 'react-hook-form'
import { dateInWords, joinFacts } from '@/entities/dose'
import { useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { FormDateField, Segments } from '@/shared/ui'
import { useScheduleFields } from '../model/form-schema'
import { CountField } from './CountField'
import { Fold } from './Fold'

const KINDS = ['ongoing', 'days', 'doses', 'until'] as const

interface DurationFoldProps {
  /** The counts of a schedule that is under way are of what is left. */
  isUnderWay: boolean
}

export function DurationFold({ isUnderWay }: DurationFoldProps) {
  const t = useT()
  const today = useToday()
  const { control } = useScheduleFields()
  const { errors } = useFormState({ control })
  const { field } = useController({ control, name: 'length.kind', rules: { deps: ['length'] } })
  const [startDate, endDate, days, doses] = useWatch({
    control,
    name: ['startDate', 'length.endDate', 'length.days', 'length.doses'],
  })
  const length = {
    ongoing: t('schedule.words.ongoing'),
    days: Number(days) > 0 && t('schedule.words.days', { count: Number(days) }),
    doses: Number(doses) > 0 && t('schedule.words.doses', { count: Number(doses) }),
    until: endDate && t('schedule.words.until', { day: dateInWords(endDate, today) }),
  }[field.value]
  const isRest = isUnderWay && length && (field.value === 'days' || field.value === 'doses')
  const hint = joinFacts(
    t('schedule.words.from', { day: dateInWords(startDate, today) }),
    isRest ? t('schedule.words.rest', { length }) : length,
  )

  return (
    <Fold
      icon='calendar-range-outline'
      title={t('schedule.form.duration')}
      hint={hint}
      hasError={Boolean(errors.length)}
    >
      <FormDateField control={control} name='startDate' label={t('schedule.form.startDate')} />
      <Segments
        label={t('schedule.form.duration')}
        options={KINDS.map(value => ({ value, label: t(`schedule.form.lengths.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value === 'days' && (
        <CountField
          name='length.days'
          label={t(isUnderWay ? 'schedule.form.daysLeft' : 'schedule.form.dayCount')}
          hint={t('schedule.form.dayCountHint')}
        />
      )}
      {field.value === 'doses' && (
        <CountField name='length.doses' label={t(isUnderWay ? 'schedule.form.dosesLeft' : 'schedule.form.doseCount')} />
      )}
      {field.value === 'until' && (
        <FormDateField
          control={control}
          name='length.endDate'
          label={t('schedule.form.endDate')}
          hint={t('schedule.form.endDateHint')}
          min={startDate}
        />
      )}
    </Fold>
  )
}
