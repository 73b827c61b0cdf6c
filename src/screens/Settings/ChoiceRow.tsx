import { type ChoiceProps, type IconName, MenuRow, OptionSheet, type OptionValue, useSheet } from '@/shared/ui'

interface ChoiceRowProps<Value extends OptionValue> extends ChoiceProps<Value> {
  icon: IconName
}

export function ChoiceRow<Value extends OptionValue>({ icon, label, ...choice }: ChoiceRowProps<Value>) {
  const sheet = useSheet()
  const chosen = choice.options.find(option => option.value === choice.value)
  return (
    <>
      <MenuRow icon={icon} title={label} hint={chosen?.label} onPress={sheet.open} />
      <OptionSheet title={label} {...choice} {...sheet.props} />
    </>
  )
}
