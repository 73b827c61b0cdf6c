import { Icon } from '../basics/Icon'
import { Touchable } from '../basics/Touchable'
import { RowLabel } from '../layout/RowLabel'
import { toggleStyles, type ToggleProps } from './toggle'

export function Checkbox({ label, hint, value, onChange, disabled }: ToggleProps) {
  return (
    <Touchable
      role='checkbox'
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={toggleStyles.row}
    >
      <Icon name={value ? 'checkbox-marked' : 'checkbox-blank-outline'} tone={value ? 'green' : 'secondary'} />
      <RowLabel title={label} hint={hint} />
    </Touchable>
  )
}
