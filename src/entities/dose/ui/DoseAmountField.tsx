import type { Control, FieldPath, FieldValues } from 'react-hook-form'
import { useFormat } from '@/shared/i18n'
import { FormTextField } from '@/shared/ui'

interface DoseAmountFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
  label: string
  unit: string | undefined
}

export function DoseAmountField<Values extends FieldValues, Output>({
  unit,
  ...field
}: DoseAmountFieldProps<Values, Output>) {
  const format = useFormat()
  return (
    <FormTextField inputMode='decimal' maxLength={10} selectTextOnFocus suffix={unit && format.unit(unit)} {...field} />
  )
}
