import type { Basket } from '@sklyanka/core'
import { joinFacts } from '@/entities/dose'
import { shortAddress } from '@/entities/pharmacy'
import { useMoment } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { Button, Stack, Text } from '@/shared/ui'
import { closedInWords, tripInWords } from '../model/wording'

interface ReserveButtonProps {
  basket: Basket
  isSending: boolean
  onReserve: (basket: Basket) => void
}

/** Says where the basket leads and what it lacks, since the basket itself may be scrolled out of sight. */
export function ReserveButton({ basket, isSending, onReserve }: ReserveButtonProps) {
  const t = useT()
  const format = useFormat()
  const { stops, unavailable, total } = basket
  const onlyStop = stops.length === 1 && stops[0]
  const lacks = unavailable.length > 0 && t('orders.basket.without', { count: unavailable.length })
  const warning = joinFacts(lacks, closedInWords(basket, useMoment().now))
  return (
    <Stack gap='sm'>
      <Text
        variant='small'
        tone={warning ? 'amber' : 'secondary'}
        centered
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
      >
        {joinFacts(
          warning || t('orders.basket.payAtPickup'),
          onlyStop ? shortAddress(onlyStop.pharmacy) : tripInWords(basket),
        )}
      </Text>
      <Button
        size='large'
        label={t('orders.basket.reserve', { total: format.money(total) })}
        loading={isSending}
        onPress={() => onReserve(basket)}
      />
    </Stack>
  )
}
