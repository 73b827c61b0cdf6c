import { FormTextField } from '@/shared/ui'
import { useScheduleFields } from '../model/form-schema'

interface CountFieldProps {
  name: 'everyN' | 'daysOn' | 'daysOff' | 'length.days' | 'length.doses'
  label: string
  hint?: string
}

export function CountField(field: CountFieldProps) {
  const { control } = useScheduleFields()
  return <FormTextField control={control} inputMode='numeric' maxLength={4} selectTextOnFocus {...field} />
}
