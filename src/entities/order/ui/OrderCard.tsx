import { isOrderOpen, type Order, type OrderState } from '@sklyanka/core'
import type { ReactNode } from 'react'
import { joinFacts } from '@/entities/dose'
import { OrderDestination } from '@/entities/household'
import { PharmacyLink, PriceLine } from '@/entities/pharmacy'
import { useFormat, useT } from '@/shared/i18n'
import type { Tone } from '@/shared/theme'
import { AlertCard, Badge, Card, Divider, type IconName, KeyValueRow, Row, Stack, Text } from '@/shared/ui'
import { explainOrder, productTitle } from '../model/wording'
import { PickupCode } from './PickupCode'

const looks: Record<OrderState, { tone: Tone; icon: IconName; variant?: 'tinted' }> = {
  pending: { tone: 'blue', icon: 'clock-outline' },
  confirmed: { tone: 'blue', icon: 'check' },
  ready: { tone: 'green', icon: 'package-variant-closed-check' },
  collected: { tone: 'green', icon: 'check-all', variant: 'tinted' },
  cancelled: { tone: 'grey', icon: 'close', variant: 'tinted' },
  expired: { tone: 'amber', icon: 'timer-sand-complete', variant: 'tinted' },
  rejected: { tone: 'red', icon: 'cancel', variant: 'tinted' },
}

interface OrderCardProps {
  order: Order
  /** As it is now, which is not the order's own once its hold has ended. */
  state: OrderState
  children?: ReactNode
}

export function OrderCard({ order, state, children }: OrderCardProps) {
  const t = useT()
  const format = useFormat()
  const isOpen = isOrderOpen(state)
  const title = t('orders.numbered', { number: order.number })
  return (
    <Card role='group' aria-label={title} tone={state === 'ready' ? 'green' : undefined}>
      <Stack>
        <Row wrap align='flex-start' justify='space-between'>
          <Stack gap='none'>
            <Text variant='heading'>{title}</Text>
            <Text variant='caption' tone='secondary'>
              {format.dateTime(order.createdAt)}
            </Text>
          </Stack>
          <Badge {...looks[state]} label={t(`orders.states.${state}`)} />
        </Row>
        {isOpen ? <PickupCode order={order} /> : <Text variant='small'>{explainOrder(order, state)}</Text>}
        <PharmacyLink brief={!isOpen} pharmacy={order.pharmacy} />
        {isOpen && <OrderDestination order={order} />}
        <Divider />
        <Stack gap='sm'>
          {order.lines.map(({ productId, product, batch, qty, price }) => (
            <PriceLine
              key={`${productId} ${batch}`}
              name={productTitle(product)}
              qty={qty}
              price={price}
              remark={joinFacts(product.manufacturer, batch && t('orders.batch', { batch }))}
            />
          ))}
          {(isOpen || order.lines.length > 1) && (
            <KeyValueRow label={t(isOpen ? 'orders.toPay' : 'orders.total')} value={format.money(order.total)} />
          )}
        </Stack>
        {order.leftOut && (
          <AlertCard tone='amber' title={t('orders.leftOut')}>
            {order.leftOut.map(({ productId, product, qty }) => (
              <Text key={productId} variant='small'>
                {productTitle(product)}: {t('shopping.packs', { count: qty })}
              </Text>
            ))}
          </AlertCard>
        )}
        {children}
      </Stack>
    </Card>
  )
}
