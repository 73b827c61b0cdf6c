import { holdWarningAt, isOrderOpen, type Order, type OrderState } from '@sklyanka/core'
import { isEqual } from 'es-toolkit'
import { explainOrder, ordersOf } from '@/entities/order'
import { format, t } from '@/shared/i18n'
import { cancelNotice, showNotice } from '@/shared/notifications'
import { type Account, accountState } from '@/shared/session'

const toldOf = accountState<{ states: Record<string, OrderState> }>('orders-told', { states: {} })

/** Placing and cancelling are the person's own doing, and an order that ended before this phone saw it is history. */
const isNews = ({ state }: Order, told: OrderState | undefined) =>
  state !== 'pending' && state !== 'cancelled' && (!!told || isOrderOpen(state))

// A lock screen may show these, so they name neither a medicine nor the pickup code.
async function tellChange(order: Order, told: OrderState | undefined) {
  const { id, number, state, pharmacy, holdUntil } = order
  const notice = (kind: string, title: string, text: string) =>
    ({
      id: `${kind}/${id}`,
      title,
      body: `${pharmacy.address}. ${text}`,
      withoutNames: 'same',
      screen: 'Orders',
    }) as const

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

export async function tellOrderNews(account: Account) {
  const [{ orders }, told] = [ordersOf(account).getState(), toldOf(account).getState().states]
  const changed = orders.filter(order => order.state !== told[order.id])
  // The server has put the packs in a cabinet.
  if (changed.some(order => order.state === 'collected'))
    for (const household of account.households) void household.syncNow()

  // Shown before it is marked as told: if the app dies in between, the same id replaces it.
  for (const order of changed) if (account.isOpen) await tellChange(order, told[order.id])
  const states = Object.fromEntries(orders.map(order => [order.id, order.state]))
  if (!isEqual(states, told)) await toldOf(account).save({ states })
}
