import type { ReactNode } from 'react'
import { Icon } from '../basics/Icon'
import { Touchable } from '../basics/Touchable'
import { useLargeText } from '../basics/useLargeText'
import { RowLabel } from '../layout/RowLabel'
import { toggleStyles, type ToggleProps } from './toggle'

interface CheckboxProps extends ToggleProps {
  /** Such as a medicine's face. Under large text the words take its room. */
  image?: ReactNode
}

export function Checkbox({ label, hint, image, value, onChange, disabled }: CheckboxProps) {
  const isLargeText = useLargeText()
  return (
    <Touchable
      role='checkbox'
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={toggleStyles.row}
    >
      <Icon name={value ? 'checkbox-marked' : 'checkbox-blank-outline'} tone={value ? 'green' : 'secondary'} />
      {!isLargeText && image}
      <RowLabel title={label} hint={hint} />
    </Touchable>
  )
}
