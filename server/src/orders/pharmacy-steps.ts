import { DAY_MS, DEFAULT_ORDER_HOLD_MS, MAX_ORDER_HOLD_DAYS, orderStepSchema, type OrderStep } from '@sklyanka/core'
import { and, eq } from 'drizzle-orm'
import type { Context } from '../context'
import { inTransaction, type Transaction } from '../database'
import { ApiError, invalidRequest } from '../http'
import { checked } from '../http/read-request'
import { lockStock } from '../offers/stock'
import { currentWithdrawals } from '../offers/withdrawals'
import { checkPickupCode, handOver, refuseWithdrawn } from './hand-over'
import { requireStep, saveOrder } from './lifecycle'
import { hasOrderId, lockBuyer, lockOrders, onlyOrder, orderAsOf, selectOrders, type OrderRow } from './queries'
import { orders } from './tables'

export const isPartnersOrder = (partnerId: number, id: string) => and(hasOrderId(id), eq(orders.partnerId, partnerId))

function endOfHold(requested: string | null | undefined, now: Date) {
  const holdMs = requested ? Date.parse(requested) - now.getTime() : DEFAULT_ORDER_HOLD_MS
  if (holdMs > 0 && holdMs <= MAX_ORDER_HOLD_DAYS * DAY_MS) return new Date(now.getTime() + holdMs)
  throw invalidRequest(`holdUntil must be within the next ${MAX_ORDER_HOLD_DAYS} days.`)
}

async function effectsOf(tx: Transaction, order: OrderRow, step: OrderStep, now: Date): Promise<Partial<OrderRow>> {
  if (step.state === 'rejected') return { reason: step.reason || null }
  if (step.state === 'ready') return { holdUntil: endOfHold(step.holdUntil, now) }
  if (step.state === 'collected') return handOver(tx, order, step.lines, now)
  return {}
}

async function lockForStep(tx: Transaction, partnerId: number, id: string) {
  const { userId, pharmacyId } = onlyOrder(await selectOrders(tx, isPartnersOrder(partnerId, id))).order
  if (userId) await lockBuyer(tx, userId)
  // Without this, a step at the last moment could keep packs that another buyer has just seen as free.
  await lockStock(tx, [pharmacyId])
  return onlyOrder(await lockOrders(tx, isPartnersOrder(partnerId, id)))
}

/** A repeat or a wrong step is answered as such, whatever else is sent with the state. */
export async function takePharmacyStep(
  context: Context,
  partnerId: number,
  id: string,
  sent: Pick<OrderStep, 'state'>,
) {
  const withdrawals = await currentWithdrawals(context)
  const outcome = await inTransaction(context.db, async tx => {
    const { order, pharmacy } = await lockForStep(tx, partnerId, id)
    const now = context.now()
    const { state } = orderAsOf(order, now)
    if (state === sent.state) return { order, pharmacy }
    requireStep('pharmacy', state, sent.state)

    const step = checked(orderStepSchema, sent)
    const refusal = step.state === 'collected' && (await checkPickupCode(tx, order, step.pickupCode, now))
    if (refusal) return refusal
    if (step.state === 'collected') refuseWithdrawn(step.lines, withdrawals)
    const effects = await effectsOf(tx, order, step, now)
    return { order: await saveOrder(tx, { ...order, ...effects, state: step.state, updatedAt: now }), pharmacy }
  })
  if (outcome instanceof ApiError) throw outcome
  return outcome
}
