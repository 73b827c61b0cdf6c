import { useController, type Control, type FieldPath, type FieldValues, type UseControllerProps } from 'react-hook-form'
import type { OptionValue } from '../choices/option'
import { SwitchRow, type SwitchRowProps } from '../choices/SwitchRow'
import { DateField, type DateFieldProps } from '../fields/DateField'
import { SelectField, type SelectFieldProps } from '../fields/SelectField'
import { TextField, type TextFieldProps } from '../fields/TextField'

/** A control's props with its value and error taken from react-hook-form. Error messages are shown as they are. */
type Bound<Props, Values extends FieldValues, Output> = Omit<Props, 'value' | 'onChange' | 'onClear'> & {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
  rules?: UseControllerProps<Values>['rules']
}

/** A cleared value is the empty string, since react-hook-form reads undefined as "back to the default". */
interface Clearable {
  clearable?: boolean
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  rules,
  onChangeText,
  ...rest
}: Bound<TextFieldProps, Values, Output>) {
  const { field, fieldState } = useController({ control, name, rules })
  const handleChangeText = (text: string) => {
    field.onChange(text)
    onChangeText?.(text)
  }
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={handleChangeText}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  )
}

function usePickerBinding<Values extends FieldValues, Output>({
  clearable,
  ...binding
}: Bound<Clearable, Values, Output>) {
  const { field, fieldState } = useController(binding)
  const onClear = clearable ? () => field.onChange('') : undefined
  return { value: field.value, onChange: field.onChange, onClear, error: fieldState.error?.message }
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  rules,
  clearable,
  ...rest
}: Bound<SelectFieldProps<OptionValue> & Clearable, Values, Output>) {
  return <SelectField<OptionValue> {...usePickerBinding({ control, name, rules, clearable })} {...rest} />
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  rules,
  clearable,
  ...rest
}: Bound<DateFieldProps & Clearable, Values, Output>) {
  return <DateField {...usePickerBinding({ control, name, rules, clearable })} {...rest} />
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  rules,
  ...rest
}: Bound<SwitchRowProps, Values, Output>) {
  const { field } = useController({ control, name, rules })
  return <SwitchRow value={Boolean(field.value)} onChange={field.onChange} {...rest} />
}
