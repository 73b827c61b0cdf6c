import { type DayPeriod, daysEndingOn, earlierDay, laterDay, periodLength } from '@sklyanka/core'
import { periodOptions } from '@/entities/history'
import { useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { DateField, Segments, Stack, Text } from '@/shared/ui'

interface PeriodFieldProps {
  value: DayPeriod
  error?: string
  onChange: (period: DayPeriod) => void
}

/** Moving one end past the other takes the other along, so the period is never backwards. */
export function PeriodField({ value, error, onChange }: PeriodFieldProps) {
  const t = useT()
  const today = useToday()
  return (
    <Stack gap='sm'>
      <Text variant='label' tone='secondary'>
        {t('history.period.label')}
      </Text>
      <Segments
        label={t('history.period.label')}
        options={periodOptions()}
        value={value.last === today ? periodLength(value) : undefined}
        onChange={days => onChange(daysEndingOn(today, days))}
      />
      <DateField
        label={t('history.period.from')}
        value={value.first}
        max={today}
        onChange={first => onChange({ first, last: laterDay(first, value.last) })}
      />
      <DateField
        label={t('history.period.to')}
        value={value.last}
        max={today}
        error={error}
        onChange={last => onChange({ first: earlierDay(value.first, last), last })}
      />
    </Stack>
  )
}
