import { type CabinetItem, supplyStateOf } from '@sklyanka/core'
import { upperFirst } from 'es-toolkit'
import { useFormat, useT } from '@/shared/i18n'
import { Text } from '@/shared/ui'

const TONES = { enough: 'secondary', low: 'amber', out: 'red' } as const

interface StockLineProps {
  item: CabinetItem
  remaining: number
}

export function StockLine({ item, remaining }: StockLineProps) {
  const t = useT()
  const format = useFormat()
  const supply = supplyStateOf(item, remaining)
  return (
    <>
      {supply !== 'enough' && (
        <Text variant='label' tone={TONES[supply]}>
          {t(`today.supply.${supply}`)}
        </Text>
      )}
      {/* A text of its own wraps as a whole, so no line starts with an amount that could pass for the dose. */}
      {supply !== 'out' && (
        <Text variant='small' tone={TONES[supply]}>
          {upperFirst(t('today.left', { amount: format.amount(remaining, item.unit) }))}
        </Text>
      )}
    </>
  )
}
