import { isAcceptablePack, isLatelyRejected, type Order } from '@sklyanka/core'
import { useStore } from 'zustand'
import { explainOrder, useOrders } from '@/entities/order'
import { useMoment } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { accountState, useAccount } from '@/shared/session'
import { AlertCard } from '@/shared/ui'
import { packsToRepeat } from '../model/repeat'

const dismissedOf = accountState<{ ids: string[] }>('rejections-dismissed', { ids: [] })

const wasOrderedAgain = ({ number, lines }: Order, orders: readonly Order[]) => {
  const since = orders.flatMap(order => (order.number > number ? order.lines : []))
  return lines.every(line => since.some(later => isAcceptablePack(later.product, line.product, true)))
}

/** Each stays until it is dismissed or its medicines are ordered again. */
export function RejectedOrderAlerts() {
  const t = useT()
  const { now } = useMoment()
  const { orders } = useOrders()
  const dismissed = dismissedOf(useAccount())
  const { ids } = useStore(dismissed)
  const rejected = orders.filter(order => isLatelyRejected(order, now))

  const handleDismiss = (order: Order) =>
    dismissed.setState({ ids: rejected.map(({ id }) => id).filter(id => id === order.id || ids.includes(id)) })

  return rejected
    .filter(order => !ids.includes(order.id) && !wasOrderedAgain(order, orders))
    .map(order => (
      <AlertCard
        key={order.id}
        tone='amber'
        icon='store-remove-outline'
        title={t('orders.wasRejected', { number: order.number })}
        message={`${order.pharmacy.address}\n${explainOrder(order)}`}
        actions={[{ label: t('orders.elsewhere'), onPress: () => navigate('Cart', { add: packsToRepeat(order) }) }]}
        onDismiss={() => handleDismiss(order)}
      />
    ))
}
