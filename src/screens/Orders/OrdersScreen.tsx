import { isOrderOpen, lastKnownOrderState } from '@sklyanka/core'
import { sortBy } from 'es-toolkit'
import { useState } from 'react'
import { OrderCard, refreshOrders, useOrders, useOrdersRefresh } from '@/entities/order'
import { LoadState } from '@/entities/pharmacy'
import { OrderAction, useLiveOrders } from '@/features/track-orders'
import { useOnline } from '@/shared/api'
import { useMoment } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import type { ScreenProps } from '@/shared/navigation'
import { useAccount } from '@/shared/session'
import { AlertCard, Disclaimer, EmptyState, ListScreen, SectionTitle, Stack } from '@/shared/ui'

export function OrdersScreen({ navigation }: ScreenProps<'Orders'>) {
  const t = useT()
  const format = useFormat()
  const account = useAccount()
  const { now } = useMoment()
  const isOnline = useOnline()
  const { orders, listedAt } = useOrders()
  const refresh = useOrdersRefresh()
  const [isPulled, setPulled] = useState(false)
  useLiveOrders()

  const rows = sortBy(
    orders.map(order => ({ order, state: lastKnownOrderState(order, now) })),
    [row => row.state !== 'ready', row => !isOrderOpen(row.state)],
  )
  const firstPast = rows.find(row => !isOrderOpen(row.state))

  async function handlePull() {
    setPulled(true)
    await refreshOrders(account)
    setPulled(false)
  }

  const staleNotice = rows.length > 0 && (refresh.isError || !isOnline) && (
    <AlertCard
      tone='grey'
      icon='cloud-off-outline'
      title={t('orders.stale.title')}
      message={listedAt && t('orders.stale.asOf', { when: format.dateTime(listedAt) })}
    />
  )
  const noOrders = (
    <EmptyState
      picture='bag'
      title={t('orders.empty.title')}
      hint={t('orders.empty.hint')}
      action={{
        label: t('pharmacy.findMedicine'),
        icon: 'magnify',
        onPress: () => navigation.navigate('PharmacySearch'),
      }}
    />
  )

  return (
    <ListScreen
      data={rows}
      keyExtractor={row => row.order.id}
      renderItem={({ item }) => (
        <Stack>
          {item === firstPast && <SectionTitle title={t('orders.past')} />}
          <OrderCard {...item}>
            <OrderAction {...item} />
          </OrderCard>
        </Stack>
      )}
      header={staleNotice}
      empty={listedAt ? noOrders : <LoadState queries={[{ ...refresh, refetch: () => refreshOrders(account) }]} />}
      ListFooterComponent={rows.length > 0 ? <Disclaimer /> : null}
      refreshing={isPulled}
      onRefresh={handlePull}
    />
  )
}
