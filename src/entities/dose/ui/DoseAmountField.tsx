import { readAmount } from '@sklyanka/core'
import { type Control, type FieldPath, type FieldValues, useWatch } from 'react-hook-form'
import { useFormat } from '@/shared/i18n'
import { FormTextField, useLargeText } from '@/shared/ui'

interface DoseAmountFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
  label: string
  unit: string | undefined
  isNarrow?: boolean
}

export function DoseAmountField<Values extends FieldValues, Output>({
  unit,
  label,
  isNarrow,
  ...field
}: DoseAmountFieldProps<Values, Output>) {
  const format = useFormat()
  const amount = readAmount(useWatch(field) ?? '') ?? 1
  // Large text or a narrow box would cut the suffix short, and a dose must show its whole unit.
  const wording =
    (useLargeText() || isNarrow) && unit
      ? { label: `${label}, ${format.unit(unit)}` }
      : { label, suffix: unit && format.unit(unit, amount) }
  return <FormTextField inputMode='decimal' maxLength={10} selectTextOnFocus {...wording} {...field} />
}
