import type { FieldPathByValue } from 'react-hook-form'
import { FormTextField } from '@/shared/ui'
import { useScheduleFields } from '../model/form-schema'
import type { ScheduleFormValues } from '../model/form-values'

interface CountFieldProps {
  name: FieldPathByValue<ScheduleFormValues, string>
  label: string
  hint?: string
}

export function CountField(field: CountFieldProps) {
  const { control } = useScheduleFields()
  return <FormTextField control={control} inputMode='numeric' maxLength={4} selectTextOnFocus {...field} />
}
