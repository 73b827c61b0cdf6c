import type { ClockTime } from '@sklyanka/core'
import type { SheetBaseProps } from '../overlays/SheetFrame'
import { useSheet } from '../overlays/useSheet'
import { PickerField, type PickerBaseProps } from './PickerField'
import { WheelSheet } from './WheelSheet'

interface TimeChoice {
  value: ClockTime | undefined
  onChange: (time: ClockTime) => void
}

export function TimeSheet({ value, onChange, ...sheet }: SheetBaseProps & TimeChoice) {
  return (
    <WheelSheet
      mode='time'
      initial={new Date(`2025-01-15T${value || '09:00'}:00Z`)}
      onPick={date => onChange(date.toISOString().slice(11, 16))}
      {...sheet}
    />
  )
}

export function TimeField({ value, onChange, ...field }: PickerBaseProps & TimeChoice) {
  const sheet = useSheet()
  return (
    <>
      <PickerField icon='clock-outline' text={value} onPress={sheet.open} {...field} />
      <TimeSheet title={field.label} value={value} onChange={onChange} {...sheet.props} />
    </>
  )
}
