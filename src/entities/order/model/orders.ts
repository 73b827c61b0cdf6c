import { type Order, type OrderRequest, orderSchema, toInstant } from '@sklyanka/core'
import { orderBy, uniqBy } from 'es-toolkit'
import { create } from 'zustand'
import { api } from '@/shared/api'
import { createSignal, logFailure, oneAtATime } from '@/shared/events'
import { getUser, isLoginLapsed } from '@/shared/session'
import { createPersistedStore } from '@/shared/storage'

/** On disk, because a pickup code is needed at a counter, where there may be no signal. */
export const useOrders = createPersistedStore<{ orders: Order[]; listedAt?: string }>(
  'orders',
  { orders: [] },
  { perUser: true },
)
export const useOrdersRefresh = create(() => ({ isFetching: false, isError: false }))

const received = createSignal<Order[]>()
/** Gives every order known, each time that the server has told of some. */
export const onOrdersReceived = received.listen

let ownChanges = 0

/** The server has acted by now, so a failure to store its answer must not pass for a failed request. */
async function keep(orders: Order[], listedAt = useOrders.getState().listedAt) {
  await useOrders.save({ orders, listedAt }).catch(logFailure)
  await received.emit(orders).catch(logFailure)
}

async function change(request: (senderId: string | undefined) => Promise<unknown>) {
  const senderId = getUser()?.id
  const changed = orderSchema.array().parse(await request(senderId))
  ownChanges += 1
  const all = uniqBy([...changed, ...useOrders.getState().orders], order => order.id)
  if (getUser()?.id === senderId) await keep(orderBy(all, ['number'], ['desc']))
  return changed
}

export const placeOrders = (request: OrderRequest) =>
  change(async senderId => (await api.post('/orders', request, { senderId })).data.items)

export const cancelOrder = (id: string) =>
  change(async senderId => [(await api.delete(`/orders/${id}`, { senderId })).data])

/** Never rejects: after a failure the orders stay as they were last seen. */
export const refreshOrders = oneAtATime(async () => {
  await useOrders.ready()
  const [senderId, changesBefore] = [getUser()?.id, ownChanges]
  if (!senderId || isLoginLapsed()) return
  useOrdersRefresh.setState({ isFetching: true })
  const reply = await api.get('/orders', { senderId }).catch(() => undefined)
  const orders = orderSchema.array().safeParse(reply?.data?.items).data
  // A list that was on its way while an order was placed or cancelled may be older than that change.
  if (orders && getUser()?.id === senderId && ownChanges === changesBefore) await keep(orders, toInstant(Date.now()))
  useOrdersRefresh.setState({ isFetching: false, isError: !orders })
})
