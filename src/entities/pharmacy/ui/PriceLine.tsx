import { orderTotal } from '@sklyanka/core'
import { joinFacts } from '@/entities/dose'
import { useFormat } from '@/shared/i18n'
import { Row, Stack, Text, useLargeText } from '@/shared/ui'
import { packsInWords } from '../model/wording'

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
    <Stack accessible gap='none'>
      <Row align='flex-start'>
        <Stack grow>
          <Text>{name}</Text>
        </Stack>
        {!isLargeText && sum}
      </Row>
      <Text variant='small' tone='secondary'>
        {joinFacts(packsInWords(qty, qty > 1 ? price : undefined), remark)}
      </Text>
      {isLargeText && sum}
    </Stack>
  )
}
