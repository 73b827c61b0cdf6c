import { canMoveOrder, DAY_MS, isOrderOpen, orderDeadline, type OrderActor, type OrderState } from '@sklyanka/core'
import { and, eq, isNull, lte } from 'drizzle-orm'
import type { Context } from '../context'
import { inTransaction, type DatabasePool, type Transaction } from '../database'
import { ApiError } from '../http'
import { reservations } from '../offers/tables'
import { hasOrderId, isStoredAsOpen, lockOrders, onlyOrder, orderAsOf, timesOf, type OrderRow } from './queries'
import { orders } from './tables'

/** Long enough for a pharmacy to learn how the order ended, and to put its packs back. */
export const ORDER_OUTLIVES_BUYER_MS = 7 * DAY_MS

export function requireStep(actor: OrderActor, state: OrderState, wanted: OrderState) {
  if (canMoveOrder(actor, state, wanted)) return
  throw new ApiError(409, 'wrong_step', `The order is ${state}, and the ${actor} cannot make it ${wanted}.`, { state })
}

/** Writes a locked order, and keeps the packs that it holds in step with its state. */
export async function saveOrder(tx: Transaction, order: OrderRow) {
  const { id, number, ...fields } = order
  const endsAt = orderDeadline(timesOf(order))
  const deadline = endsAt === undefined ? null : new Date(endsAt)
  await tx
    .update(orders)
    .set({ ...fields, deadline })
    .where(eq(orders.id, id))

  const held = eq(reservations.orderId, id)
  if (isOrderOpen(order.state)) await tx.update(reservations).set({ until: deadline }).where(held)
  else await tx.delete(reservations).where(held)
  return { ...order, deadline }
}

export const cancelOrder = ({ db, now }: Context, userId: string, id: string) =>
  inTransaction(db, async tx => {
    const found = onlyOrder(await lockOrders(tx, and(hasOrderId(id), eq(orders.userId, userId))))
    const updatedAt = now()
    const { state } = orderAsOf(found.order, updatedAt)
    if (state === 'cancelled') return found
    requireStep('buyer', state, 'cancelled')
    return { ...found, order: await saveOrder(tx, { ...found.order, state: 'cancelled', updatedAt }) }
  })

/** Writes down the time-outs that have passed. */
export async function settleOverdueOrders(db: DatabasePool, now: Date, partnerId?: number) {
  const overdue = and(lte(orders.deadline, now), partnerId ? eq(orders.partnerId, partnerId) : undefined)
  for (const { id } of await db.select({ id: orders.id }).from(orders).where(overdue)) {
    await inTransaction(db, async tx => {
      const [found] = await lockOrders(tx, and(eq(orders.id, id), overdue))
      if (found) await saveOrder(tx, orderAsOf(found.order, now))
    })
  }
}

const endedLongAgo = (now: Date) => lte(orders.updatedAt, new Date(now.getTime() - ORDER_OUTLIVES_BUYER_MS))

export async function removeOrdersWithoutBuyer({ db, now }: Context) {
  await db.delete(orders).where(and(isNull(orders.userId), endedLongAgo(now())))
}

/** Cancels what is open, ready orders too. Only those that ended lately stay, with no trace of the buyer. */
export async function forgetBuyer(tx: Transaction, userId: string, context: Context) {
  const theirs = eq(orders.userId, userId)
  for (const found of await lockOrders(tx, and(theirs, isStoredAsOpen))) {
    const updatedAt = context.now()
    const order = orderAsOf(found.order, updatedAt)
    await saveOrder(tx, isOrderOpen(order.state) ? { ...order, state: 'cancelled', updatedAt } : order)
  }
  await tx.delete(orders).where(and(theirs, endedLongAgo(context.now())))
  await tx
    .update(orders)
    .set({ userId: null, householdId: null, requestId: null, pickupCode: '', reason: null })
    .where(theirs)
}
