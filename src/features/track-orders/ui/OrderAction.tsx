import { canCancelOrder, type Order, type OrderState } from '@sklyanka/core'
import { useMutation } from '@tanstack/react-query'
import { cancelOrder, refreshOrders } from '@/entities/order'
import { apiErrorOf } from '@/shared/api'
import { useT } from '@/shared/i18n'
import { navigate, useAppNavigation } from '@/shared/navigation'
import { useAccount } from '@/shared/session'
import { Button, confirm, showToast, Stack } from '@/shared/ui'
import { packsToRepeat } from '../model/repeat'

interface OrderActionProps {
  order: Order
  state: OrderState
}

/** What can still be done with an order. One that is ready can only be collected. */
export function OrderAction({ order, state }: OrderActionProps) {
  const t = useT()
  const account = useAccount()
  const navigation = useAppNavigation()
  const cancelling = useMutation({
    mutationFn: () => cancelOrder(account, order.id),
    onSuccess: () => showToast(t('orders.cancel.done')),
    onError(error) {
      const isTooLate = apiErrorOf(error)?.code === 'wrong_step'
      showToast(t(isTooLate ? 'orders.cancel.tooLate' : 'orders.cancel.failed'), { kind: 'error' })
      void refreshOrders(account)
    },
  })

  async function handleCancel() {
    const isSure = await confirm({
      title: t('orders.cancel.question', { number: order.number }),
      message: t('orders.cancel.consequence'),
      confirmLabel: t('orders.cancel.action'),
      cancelLabel: t('orders.cancel.keep'),
      destructive: true,
    })
    if (isSure) cancelling.mutate()
  }

  const handleRepeat = () => navigation.navigate('Cart', { add: packsToRepeat(order) }, { pop: true })

  if (state === 'ready') return null
  if (canCancelOrder(state))
    return (
      <Button
        variant='tinted'
        tone='red'
        label={t('orders.cancel.action')}
        loading={cancelling.isPending}
        onPress={handleCancel}
      />
    )
  return (
    <Stack gap='xs'>
      <Button variant='tinted' label={t(order.leftOut ? 'orders.orderRest' : 'orders.again')} onPress={handleRepeat} />
      {state === 'collected' && (
        <Button variant='text' label={t('orders.openCabinet')} onPress={() => navigate('Cabinet')} />
      )}
    </Stack>
  )
}
