import { fromParts, toParts } from '@sklyanka/core'
import { clamp } from 'es-toolkit'
import { StyleSheet } from 'react-native'
import { useFormat, useT } from '@/shared/i18n'
import { IconButton } from '../basics/IconButton'
import { Text } from '../basics/Text'
import { Row } from '../layout/Stack'

export interface StepperProps {
  label: string
  value: number
  onChange: (value: number) => void
  min?: number
  max?: number
  step?: number
  formatValue?: (value: number) => string
  /** Leaves the label to screen readers, for a stepper inside a row that already names it. */
  compact?: boolean
}

export function Stepper({
  label,
  value,
  onChange,
  min = 1,
  max = Infinity,
  step = 1,
  formatValue,
  compact,
}: StepperProps) {
  const t = useT()
  const format = useFormat()
  const moveBy = (change: number) => onChange(clamp(fromParts(toParts(value + change)), min, max))
  const control = (
    <Row role='group' aria-label={label} gap='xs' style={styles.control}>
      <IconButton
        variant='tinted'
        icon='minus'
        label={t('common.decrease', { name: label })}
        disabled={value <= min}
        onPress={() => moveBy(-step)}
      />
      <Text aria-live='polite' variant='heading' centered style={styles.value}>
        {formatValue ? formatValue(value) : format.number(value)}
      </Text>
      <IconButton
        variant='tinted'
        icon='plus'
        label={t('common.increase', { name: label })}
        disabled={value >= max}
        onPress={() => moveBy(step)}
      />
    </Row>
  )
  if (compact) return control
  return (
    <Row wrap justify='space-between'>
      <Text variant='strong'>{label}</Text>
      {control}
    </Row>
  )
}

const styles = StyleSheet.create({ control: { maxWidth: '100%' }, value: { minWidth: 36 } })
