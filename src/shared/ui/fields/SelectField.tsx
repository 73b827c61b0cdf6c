import type { ChoiceProps, OptionValue } from '../choices/option'
import { OptionSheet } from '../overlays/OptionSheet'
import { useSheet } from '../overlays/useSheet'
import { PickerField, type PickerBaseProps } from './PickerField'

export type SelectFieldProps<Value extends OptionValue> = PickerBaseProps & ChoiceProps<Value>

export function SelectField<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>) {
  const sheet = useSheet()
  return (
    <>
      <PickerField text={options.find(option => option.value === value)?.label} onPress={sheet.open} {...field} />
      <OptionSheet title={field.label} options={options} value={value} onChange={onChange} {...sheet.props} />
    </>
  )
}
