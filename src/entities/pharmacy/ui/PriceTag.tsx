import type { PricedProduct } from '@sklyanka/core'
import { useFormat } from '@/shared/i18n'
import { Stack, Text, useLargeText } from '@/shared/ui'
import { unitPriceInWords } from '../model/wording'

interface PriceTagProps extends PricedProduct {
  tone?: 'green' | 'secondary'
}

/** A pack's price over its price per unit. */
export function PriceTag({ price, product, tone }: PriceTagProps) {
  const format = useFormat()
  const perUnit = unitPriceInWords(price, product)
  return (
    <Stack gap='none' align={useLargeText() ? 'flex-start' : 'flex-end'}>
      <Text variant='heading' tone={tone}>
        {format.money(price)}
      </Text>
      {perUnit ? (
        <Text variant='caption' tone='secondary'>
          {perUnit}
        </Text>
      ) : null}
    </Stack>
  )
}
