import { type CabinetItem, isSameUnit, supplyStateOf } from '@sklyanka/core'
import { upperFirst } from 'es-toolkit'
import { joinFacts } from '@/entities/dose'
import { useFormat, useT } from '@/shared/i18n'
import { Text } from '@/shared/ui'

const TONES = { enough: 'secondary', low: 'amber', out: 'red' } as const

interface StockLineProps {
  item: CabinetItem
  remaining: number
  /** The dose's unit, which after an edit on another phone may not be the item's. */
  doseUnit?: string
}

export function StockLine({ item, remaining, doseUnit = item.unit }: StockLineProps) {
  const t = useT()
  const format = useFormat()
  const supply = supplyStateOf(item, remaining)
  // With no unit, what is left cannot be mistaken for the dose above it.
  const amount = format.amount(remaining, isSameUnit(doseUnit, item.unit) ? undefined : item.unit)
  const left = supply !== 'out' && t('today.left', { amount })
  return (
    <Text variant={supply === 'enough' ? 'small' : 'label'} tone={TONES[supply]}>
      {upperFirst(joinFacts(supply !== 'enough' && t(`today.supply.${supply}`), left))}
    </Text>
  )
}
