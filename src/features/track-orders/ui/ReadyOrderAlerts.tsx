import { lastKnownOrderState } from '@sklyanka/core'
import { explainOrder, useOrders } from '@/entities/order'
import { useMoment } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { AlertCard } from '@/shared/ui'

/** Puts the pickup code one tap from Home. */
export function ReadyOrderAlerts() {
  const t = useT()
  const { now } = useMoment()
  const { orders } = useOrders()
  return orders
    .filter(order => lastKnownOrderState(order, now) === 'ready')
    .map(order => (
      <AlertCard
        key={order.id}
        tone='green'
        icon='package-variant-closed-check'
        title={t('orders.waiting', { number: order.number })}
        message={`${order.pharmacy.address}\n${explainOrder(order)}`}
        onPress={() => navigate('Orders')}
      />
    ))
}
