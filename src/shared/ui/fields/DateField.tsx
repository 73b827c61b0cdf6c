import type { Day } from '@sklyanka/core'
import { useToday } from '@/shared/clock'
import { useFormat } from '@/shared/i18n'
import type { SheetBaseProps } from '../overlays/SheetFrame'
import { useSheet } from '../overlays/useSheet'
import { PickerField, type PickerBaseProps } from './PickerField'
import { WheelSheet } from './WheelSheet'

interface DayChoice {
  value: Day | undefined
  onChange: (day: Day) => void
  min?: Day
  max?: Day
}

export function DateSheet({
  value,
  onChange,
  min = '1900-01-01',
  max = '2199-12-31',
  ...sheet
}: SheetBaseProps & DayChoice) {
  const today = useToday()
  const withinBounds = (day: Day) => (day < min ? min : day > max ? max : day)
  return (
    <WheelSheet
      mode='date'
      initial={new Date(`${withinBounds(value || today)}T12:00:00Z`)}
      minimumDate={new Date(`${min}T00:00:00Z`)}
      maximumDate={new Date(`${max}T23:59:00Z`)}
      onPick={date => onChange(withinBounds(date.toISOString().slice(0, 10)))}
      {...sheet}
    />
  )
}

export type DateFieldProps = PickerBaseProps & DayChoice

export function DateField({ value, onChange, min, max, ...field }: DateFieldProps) {
  const format = useFormat()
  const sheet = useSheet()
  return (
    <>
      <PickerField icon='calendar-blank-outline' text={value && format.day(value)} onPress={sheet.open} {...field} />
      <DateSheet
        title={field.label}
        value={value}
        onChange={onChange}
        min={min || undefined}
        max={max || undefined}
        {...sheet.props}
      />
    </>
  )
}
