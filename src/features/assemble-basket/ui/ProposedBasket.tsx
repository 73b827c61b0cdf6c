import { mostInStock, type OfferedLine, orderTotal } from '@sklyanka/core'
import { useCart } from '@/entities/cart'
import { PharmacyLink, PriceLine } from '@/entities/pharmacy'
import { useFormat, useT } from '@/shared/i18n'
import { AlertCard, Card, Divider, KeyValueRow, Stack, Text } from '@/shared/ui'
import type { Proposal } from '../model/useBaskets'
import { lineName } from '../model/wording'

export function ProposedBasket({ basket, sellers }: Pick<Proposal, 'basket' | 'sellers'>) {
  const t = useT()
  const format = useFormat()
  const { products, only24h } = useCart()

  function whyUnavailable({ offers, qty }: OfferedLine) {
    const most = mostInStock(offers, sellers)
    if (most === 0) return t(only24h ? 'orders.unavailable.not24h' : 'orders.unavailable.nowhere')
    return most < qty ? t('orders.unavailable.tooFew', { count: most }) : t('orders.unavailable.elsewhere')
  }

  return (
    <Stack role='group' aria-label={t('orders.basket.title')}>
      {basket.unavailable.length > 0 && (
        <AlertCard tone='amber' title={t('orders.unavailable.title')}>
          {basket.unavailable.map(line => (
            <Text key={line.productId} variant='small'>
              <Text variant='label'>{lineName(products[line.productId])}</Text>: {whyUnavailable(line)}
            </Text>
          ))}
        </AlertCard>
      )}
      {basket.stops.map(({ pharmacy, metres, lines }) => (
        <Card key={pharmacy.id}>
          <Stack>
            <PharmacyLink pharmacy={pharmacy} metres={metres} />
            <Divider />
          </Stack>
          {lines.map(({ productId, qty, price }) => (
            <PriceLine key={productId} name={lineName(products[productId])} qty={qty} price={price} />
          ))}
          {lines.length > 1 && <KeyValueRow label={t('orders.toPay')} value={format.money(orderTotal(lines))} />}
        </Card>
      ))}
    </Stack>
  )
}
