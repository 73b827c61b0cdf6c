import { orderRequestSchema, orderSchema } from '@sklyanka/core'
import { desc, eq } from 'drizzle-orm'
import { z } from 'zod'
import { signedIn } from '../accounts'
import { accessOf, householdQuerySchema } from '../households'
import { defineRoute } from '../http'
import { cancelOrder } from './lifecycle'
import { placeOrders } from './place'
import { isStoredAsOpen, selectOrders, toBuyerOrder } from './queries'
import { orders } from './tables'

const ORDERS_LISTED = 200
const orderList = z.object({ items: z.array(orderSchema) })

export const buyerRoutes = [
  defineRoute({
    method: 'post',
    path: '/orders',
    summary: 'Reserve a basket, as an order for each pharmacy. A repeated id gives the same orders',
    access: signedIn,
    query: householdQuerySchema,
    body: orderRequestSchema,
    reply: orderList,
    refusals: {
      403: '`moscow_only`, `too_many_orders` or `too_many_packs`',
      409: '`quote_changed`: `error.quote` has every line with its `price` and `inStock` as they are now',
    },
    async handle({ context, caller, query, body }) {
      const placed = await placeOrders(context, accessOf(caller, query, 'editor'), body)
      return { items: placed.map(found => toBuyerOrder(found, context.now())) }
    },
  }),
  defineRoute({
    method: 'get',
    path: '/orders',
    summary: `Every open order and the latest others, up to ${ORDERS_LISTED}, newest first`,
    access: signedIn,
    reply: orderList,
    async handle({ context, caller }) {
      const listed = await selectOrders(context.db, eq(orders.userId, caller.userId))
        .orderBy(desc(isStoredAsOpen), desc(orders.number))
        .limit(ORDERS_LISTED)
      return { items: listed.map(found => toBuyerOrder(found, context.now())).sort((a, b) => b.number - a.number) }
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/orders/:id',
    summary: 'Cancel a pending or confirmed order',
    access: signedIn,
    params: z.object({ id: z.string() }),
    reply: orderSchema,
    refusals: { 404: 'No such order of yours', 409: '`wrong_step`: it is too late, and `error.state` says why' },
    handle: async ({ context, caller, params }) =>
      toBuyerOrder(await cancelOrder(context, caller.userId, params.id), context.now()),
  }),
]
