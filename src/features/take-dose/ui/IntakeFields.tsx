import { addDays, type Day, daysBetween, earlierDay } from '@sklyanka/core'
import { range, upperFirst } from 'es-toolkit'
import { useController } from 'react-hook-form'
import { dayInWords, DoseAmountField, wallClockOf } from '@/entities/dose'
import { useMoment, useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { Row, SelectField, Stack, TimeField, useLargeText } from '@/shared/ui'
import type { IntakeForm } from '../model/intake-form'

interface IntakeFieldsProps {
  control: IntakeForm['control']
  unit: string | undefined
  /** The instant that is recorded unless the person gives another. Absent for "now". */
  usualTime?: string
}

/** How much was really taken, and when. */
export function IntakeFields({ control, unit, usualTime }: IntakeFieldsProps) {
  const t = useT()
  const today = useToday()
  const { now } = useMoment()
  const isStacked = useLargeText()
  const { field, fieldState } = useController({ control, name: 'takenAt' })
  const usual = wallClockOf(usualTime ?? now)
  const clock = field.value ?? usual
  const daysBack = daysBetween(earlierDay(usual.day, addDays(today, -1)), today)
  const days = range(daysBack + 1).map(count => addDays(today, -count))
  const Pair = isStacked ? Stack : Row

  return (
    <>
      <DoseAmountField control={control} name='amount' label={t('today.intake.amount')} unit={unit} />
      <Pair align={isStacked ? 'stretch' : 'flex-start'}>
        <Stack grow={!isStacked}>
          <SelectField
            label={t('today.intake.day')}
            options={days.map(day => ({ value: day, label: upperFirst(dayInWords(day, today)) }))}
            value={clock.day}
            onChange={(day: Day) => field.onChange({ ...clock, day })}
          />
        </Stack>
        <Stack grow={!isStacked}>
          <TimeField
            label={t('today.intake.time')}
            value={clock.time}
            onChange={time => field.onChange({ ...clock, time })}
            error={fieldState.error?.message}
          />
        </Stack>
      </Pair>
    </>
  )
}
