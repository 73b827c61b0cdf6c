import { orderTotal } from '@sklyanka/core'
import { joinFacts } from '@/entities/dose'
import { useFormat } from '@/shared/i18n'
import { Row, Stack, Text, useLargeText } from '@/shared/ui'

interface PriceLineProps {
  name: string
  qty: number
  price: number
  remark?: string
}

/** A line of a basket or an order, as on a receipt. */
export function PriceLine({ name, qty, price, remark }: PriceLineProps) {
  const format = useFormat()
  const isLargeText = useLargeText()
  const sum = <Text variant='strong'>{format.money(orderTotal([{ qty, price }]))}</Text>
  return (
    <Row accessible align='flex-start'>
      <Stack grow gap='none'>
        <Text numberOfLines={3}>{name}</Text>
        <Text variant='small' tone='secondary'>
          {joinFacts(`${qty} × ${format.money(price)}`, remark)}
        </Text>
        {isLargeText && sum}
      </Stack>
      {!isLargeText && sum}
    </Row>
  )
}
