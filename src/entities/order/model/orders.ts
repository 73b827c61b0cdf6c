import { type Order, type OrderRequest, orderSchema, toInstant } from '@sklyanka/core'
import { orderBy, uniqBy } from 'es-toolkit'
import { createStore, useStore } from 'zustand'
import { householdForOrders } from '@/entities/household'
import { api } from '@/shared/api'
import { createSignal, logFailure, oneAtATime } from '@/shared/events'
import { type Account, accountState, isLoginLapsed, perAccount, requestOptionsOf, useAccount } from '@/shared/session'

/** On disk, because a pickup code is needed at a counter, where there may be no signal. */
export const ordersOf = accountState<{ orders: Order[]; listedAt?: string }>('orders', { orders: [] })
export const useOrders = () => useStore(ordersOf(useAccount()))

const trackingOf = perAccount(() => ({
  refresh: createStore(() => ({ isFetching: false, isError: false })),
  received: createSignal<Order[]>(),
  ownChanges: 0,
}))
export const useOrdersRefresh = () => useStore(trackingOf(useAccount()).refresh)

/** Gives every order known, each time that the server has told of some. */
export const onOrdersReceived = (account: Account, listener: (orders: Order[]) => unknown) =>
  trackingOf(account).received.listen(listener)

/** The server has acted by now, so a failure to store its answer must not pass for a failed request. */
async function keep(account: Account, orders: Order[], listedAt = ordersOf(account).getState().listedAt) {
  await ordersOf(account).save({ orders, listedAt }).catch(logFailure)
  await trackingOf(account).received.emit(orders).catch(logFailure)
}

async function keepChanged(account: Account, reply: unknown) {
  const changed = orderSchema.array().parse(reply)
  trackingOf(account).ownChanges += 1
  const all = uniqBy([...changed, ...ordersOf(account).getState().orders], order => order.id)
  await keep(account, orderBy(all, ['number'], ['desc']))
  return changed
}

export const placeOrders = async (account: Account, request: OrderRequest) =>
  keepChanged(account, (await api.post('/orders', request, requestOptionsOf(householdForOrders(account)))).data.items)

export const cancelOrder = async (account: Account, id: string) =>
  keepChanged(account, [(await api.delete(`/orders/${id}`, { senderId: account.id })).data])

async function listOrders(account: Account) {
  if (account.isGuest || !account.isOpen || isLoginLapsed()) return
  const tracking = trackingOf(account)
  const changesBefore = tracking.ownChanges
  tracking.refresh.setState({ isFetching: true })
  const reply = await api.get('/orders', { senderId: account.id }).catch(() => undefined)
  const orders = orderSchema.array().safeParse(reply?.data?.items).data
  // A list that was on its way while an order was placed or cancelled may be older than that change.
  if (orders && tracking.ownChanges === changesBefore) await keep(account, orders, toInstant(Date.now()))
  tracking.refresh.setState({ isFetching: false, isError: !orders })
}

const listerOf = perAccount(account => oneAtATime(() => listOrders(account)))

/** Never rejects: after a failure the orders stay as they were last seen. */
export const refreshOrders = (account: Account) => listerOf(account)()
