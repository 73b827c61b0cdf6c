import { useController, useFormState, useWatch } from 'react-hook-form'
import { dateInWords, joinFacts } from '@/entities/dose'
import { useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { FormDateField, Segments, Text } from '@/shared/ui'
import { useScheduleFields } from '../model/form-schema'
import { endsWithTaper } from '../model/form-values'
import { CountField } from './CountField'
import { Fold } from './Fold'

const KINDS = ['ongoing', 'days', 'doses', 'until'] as const

export function DurationFold() {
  const t = useT()
  const today = useToday()
  const { control } = useScheduleFields()
  const { errors } = useFormState({ control })
  const { field } = useController({ control, name: 'length.kind', rules: { deps: ['length'] } })
  const [startDate, { endDate, days, doses }, taper] = useWatch({ control, name: ['startDate', 'length', 'taper'] })
  const kind = endsWithTaper(taper) ? 'phases' : field.value
  const length = {
    phases: t('schedule.words.byPhases'),
    ongoing: t('schedule.words.ongoing'),
    days: Number(days) > 0 && t('schedule.words.days', { count: Number(days) }),
    doses: Number(doses) > 0 && t('schedule.words.doses', { count: Number(doses) }),
    until: endDate && t('schedule.words.until', { day: dateInWords(endDate, today) }),
  }[kind]

  return (
    <Fold
      icon='calendar-range-outline'
      title={t('schedule.form.duration')}
      hint={joinFacts(t('schedule.words.from', { day: dateInWords(startDate, today) }), length)}
      hasError={Boolean(errors.length)}
    >
      <FormDateField control={control} name='startDate' label={t('schedule.form.startDate')} />
      {kind === 'phases' ? (
        <Text tone='secondary'>{t('schedule.form.endsWithPhases')}</Text>
      ) : (
        <Segments
          label={t('schedule.form.duration')}
          options={KINDS.map(value => ({ value, label: t(`schedule.form.lengths.${value}`) }))}
          value={kind}
          onChange={field.onChange}
        />
      )}
      {kind === 'days' && (
        <CountField name='length.days' label={t('schedule.form.dayCount')} hint={t('schedule.form.countHint')} />
      )}
      {kind === 'doses' && (
        <CountField name='length.doses' label={t('schedule.form.doseCount')} hint={t('schedule.form.countHint')} />
      )}
      {kind === 'until' && (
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
