import { holdWarningAt, isOrderOpen, type Order, type OrderState } from '@sklyanka/core'
import { isEqual } from 'es-toolkit'
import { explainOrder, useOrders } from '@/entities/order'
import { oneAtATime } from '@/shared/events'
import { format, languageReady, t } from '@/shared/i18n'
import { cancelNotice, showNotice } from '@/shared/notifications'
import { syncNow } from '@/shared/records'
import { getUser } from '@/shared/session'
import { createPersistedStore } from '@/shared/storage'

const useTold = createPersistedStore<{ states: Record<string, OrderState> }>(
  'orders-told',
  { states: {} },
  { perUser: true },
)

/** Placing and cancelling are the person's own doing, and an order that ended before this phone saw it is history. */
const isNews = ({ state }: Order, told: OrderState | undefined) =>
  state !== 'pending' && state !== 'cancelled' && (!!told || isOrderOpen(state))

// A lock screen may show these, so they name neither a medicine nor the pickup code.
async function tellChange(order: Order, told: OrderState | undefined) {
  const { id, number, state, pharmacy, holdUntil } = order
  const notice = (kind: string, title: string, text: string) =>
    ({ id: `${kind}/${id}`, title, body: `${pharmacy.address}. ${text}`, screen: 'Orders' }) as const

  if (isNews(order, told))
    await showNotice(
      notice(
        'order',
        t('orders.news', { number, state: t(`orders.states.${state}`).toLowerCase() }),
        explainOrder(order),
      ),
    )
  else if (told) await cancelNotice(`order/${id}`)

  const at = holdWarningAt(order) ?? 0
  if (holdUntil && at > Date.now()) {
    const text = t('orders.holdEnding.text', { until: format.dateTime(holdUntil) })
    await showNotice({ ...notice('hold', t('orders.holdEnding.title', { number }), text), at })
  } else if (told === 'ready') await cancelNotice(`hold/${id}`)
}

export const tellOrderNews = oneAtATime(async () => {
  await Promise.all([useTold.ready(), languageReady()])
  const [userId, { orders }, told] = [getUser()?.id, useOrders.getState(), useTold.getState().states]
  const changed = orders.filter(order => order.state !== told[order.id])
  // The server has put the packs in the cabinet.
  if (changed.some(order => order.state === 'collected')) void syncNow()

  // Shown before it is marked as told: if the app dies in between, the same id replaces it.
  for (const order of changed) if (getUser()?.id === userId) await tellChange(order, told[order.id])
  const states = Object.fromEntries(orders.map(order => [order.id, order.state]))
  if (getUser()?.id === userId && !isEqual(states, told)) await useTold.save({ states })
})
