import type { Control, FieldPath, FieldValues } from 'react-hook-form'
import { useFormat } from '@/shared/i18n'
import { FormTextField, useLargeText } from '@/shared/ui'

interface DoseAmountFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
  label: string
  unit: string | undefined
}

export function DoseAmountField<Values extends FieldValues, Output>({
  unit,
  label,
  ...field
}: DoseAmountFieldProps<Values, Output>) {
  const format = useFormat()
  const suffix = unit && format.unit(unit)
  // Large text would cut the suffix short, and a dose must show its whole unit.
  const wording = useLargeText() && suffix ? { label: `${label}, ${suffix}` } : { label, suffix }
  return <FormTextField inputMode='decimal' maxLength={10} selectTextOnFocus {...wording} {...field} />
}
