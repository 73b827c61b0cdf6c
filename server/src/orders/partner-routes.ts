import { instantSchema, ORDER_STATES, orderStateSchema, orderStepSchema, partnerOrderSchema } from '@sklyanka/core'
import { and, desc, eq, gte, inArray, lt } from 'drizzle-orm'
import { z } from 'zod'
import { defineRoute } from '../http'
import { partnerKey } from '../partners'
import { settleOverdueOrders } from './lifecycle'
import { isPartnersOrder, takePharmacyStep } from './pharmacy-steps'
import { onlyOrder, selectOrders, toPartnerOrder } from './queries'
import { orders } from './tables'

const PAGE_SIZE = 500

const listQuery = z.object({
  state: z
    .string()
    .regex(new RegExp(`^((${ORDER_STATES.join('|')})(,|$))*$`), `Expected some of ${ORDER_STATES.join()}`)
    .optional()
    .describe('One state, or several joined by commas'),
  since: instantSchema.optional().describe('Only orders whose updatedAt is this or later'),
  before: z.coerce.number().int().positive().optional().describe("For the next page, the last order's number"),
})

const oneOrder = { access: partnerKey, params: z.object({ id: z.string() }), reply: partnerOrderSchema }

export const partnerOrderRoutes = [
  defineRoute({
    method: 'get',
    path: '/partner/orders',
    summary: `Your pharmacies' orders, newest first, ${PAGE_SIZE} to a page`,
    access: partnerKey,
    query: listQuery,
    reply: z.object({ items: z.array(partnerOrderSchema), more: z.boolean() }),
    async handle({ context, caller: { partnerId }, query: { state, since, before } }) {
      const now = context.now()
      await settleOverdueOrders(context.db, now, partnerId)
      const states = ORDER_STATES.filter(name => !state || state.includes(name))
      const wanted = and(
        eq(orders.partnerId, partnerId),
        inArray(orders.state, states),
        since ? gte(orders.updatedAt, new Date(since)) : undefined,
        before ? lt(orders.number, before) : undefined,
      )
      const page = await selectOrders(context.db, wanted)
        .orderBy(desc(orders.number))
        .limit(PAGE_SIZE + 1)
      return { items: page.slice(0, PAGE_SIZE).map(found => toPartnerOrder(found, now)), more: page.length > PAGE_SIZE }
    },
  }),
  defineRoute({
    ...oneOrder,
    method: 'get',
    path: '/partner/orders/:id',
    summary: 'One of your orders',
    refusals: { 404: 'No such order of yours' },
    async handle({ context, caller, params }) {
      const found = await selectOrders(context.db, isPartnersOrder(caller.partnerId, params.id))
      return toPartnerOrder(onlyOrder(found), context.now())
    },
  }),
  defineRoute({
    ...oneOrder,
    method: 'post',
    path: '/partner/orders/:id/state',
    summary: 'Confirm, reject, make ready or hand over an order. A repeat changes nothing',
    body: z.looseObject({ state: orderStateSchema }),
    documentedBody: orderStepSchema,
    refusals: {
      403: '`wrong_pickup_code`',
      404: 'No such order of yours',
      409: "`wrong_step`, with the order's state in `error.state`; or `batch_withdrawn`, with the letters in `error.withdrawn`",
    },
    handle: async ({ context, caller, params, body }) =>
      toPartnerOrder(await takePharmacyStep(context, caller.partnerId, params.id, body), context.now()),
  }),
]
