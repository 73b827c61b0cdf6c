import type { Face } from '@sklyanka/core'
import type { IconName } from '../basics/Icon'

export type OptionValue = string | number

export interface Option<Value extends OptionValue = string> {
  value: Value
  label: string
  hint?: string
  icon?: IconName
  face?: Face
  disabled?: boolean
}

/** What every control for choosing one of several takes. */
export interface ChoiceProps<Value extends OptionValue> {
  /** Names the group. */
  label: string
  options: readonly Option<Value>[]
  value: Value | undefined
  onChange: (value: NoInfer<Value>) => void
}
