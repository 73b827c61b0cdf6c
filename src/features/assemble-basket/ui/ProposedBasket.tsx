import { type OfferedLine, orderTotal } from '@sklyanka/core'
import { useCart } from '@/entities/cart'
import { PharmacyLink, PriceLine } from '@/entities/pharmacy'
import { useFormat, useT } from '@/shared/i18n'
import { AlertCard, Card, Divider, FactLine, KeyValueRow, Stack, Text } from '@/shared/ui'
import type { Proposal } from '../model/useBaskets'
import { lineName, whyUnavailable } from '../model/wording'

export function ProposedBasket(proposal: Proposal) {
  const t = useT()
  const format = useFormat()
  const { basket, preference, rejectedIds } = proposal
  const { picks, only24h, ...cart } = useCart()
  const products = { ...cart.products, ...proposal.products }

  const reasonFor = (line: OfferedLine) =>
    whyUnavailable(line, proposal, { only24h, pickedId: preference === 'picked' ? picks[line.productId] : undefined })

  return (
    <Stack role='group' aria-label={t('orders.basket.title')}>
      {basket.unavailable.length > 0 && (
        <AlertCard tone='amber' title={t('orders.unavailable.title')}>
          {basket.unavailable.map(line => (
            <Text key={line.productId} variant='small'>
              <Text variant='label'>{lineName(products[line.productId])}</Text>: {reasonFor(line)}
            </Text>
          ))}
        </AlertCard>
      )}
      {rejectedIds.length > 0 && <FactLine icon='store-remove-outline' text={t('orders.basket.withoutRejecter')} />}
      {basket.stops.map(({ pharmacy, metres, lines }) => (
        <Card key={pharmacy.id}>
          <Stack>
            <PharmacyLink pharmacy={pharmacy} metres={metres} />
            <Divider />
          </Stack>
          {lines.map(({ productId, qty, price }) => (
            <PriceLine
              key={productId}
              name={lineName(products[productId])}
              qty={qty}
              price={price}
              remark={products[productId]?.manufacturer}
            />
          ))}
          {lines.length > 1 && <KeyValueRow label={t('orders.toPay')} value={format.money(orderTotal(lines))} />}
        </Card>
      ))}
    </Stack>
  )
}
