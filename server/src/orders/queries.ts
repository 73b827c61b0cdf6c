import {
  fullStrengthOf,
  OPEN_ORDER_STATES,
  type Order,
  orderStateAt,
  orderTotal,
  type PartnerOrder,
} from '@sklyanka/core'
import { eq, inArray, sql, type SQL } from 'drizzle-orm'
import { z } from 'zod'
import { users } from '../accounts/tables'
import type { Database, Transaction } from '../database'
import { notFound } from '../http'
import { toPharmacy } from '../pharmacies/queries'
import { pharmacies } from '../pharmacies/tables'
import { orders } from './tables'

export type OrderRow = typeof orders.$inferSelect

export interface FoundOrder {
  order: OrderRow
  pharmacy: typeof pharmacies.$inferSelect
}

export const isStoredAsOpen = inArray(orders.state, OPEN_ORDER_STATES)
export const hasOrderId = (id: string) => (z.guid().safeParse(id).success ? eq(orders.id, id) : sql`false`)

export const selectOrders = (db: Database, condition: SQL | undefined) =>
  db
    .select({ order: orders, pharmacy: pharmacies })
    .from(orders)
    .innerJoin(pharmacies, eq(pharmacies.id, orders.pharmacyId))
    .where(condition)

export const lockOrders = (tx: Transaction, condition: SQL | undefined) =>
  selectOrders(tx, condition).orderBy(orders.number).for('update', { of: orders })

/** Someone else's order is answered like one that does not exist. */
export function onlyOrder([found]: FoundOrder[]) {
  if (!found) throw notFound('You have no order with this id.')
  return found
}

export async function lockBuyer(tx: Transaction, userId: string) {
  const [buyer] = await tx.select({ city: users.city }).from(users).where(eq(users.id, userId)).for('no key update')
  return buyer
}

export const timesOf = ({ state, updatedAt, holdUntil }: OrderRow) => ({
  state,
  updatedAt: updatedAt.toISOString(),
  holdUntil: holdUntil?.toISOString(),
})

/** An order reads as timed out from the moment of its deadline, whenever that is written down. */
export function orderAsOf(order: OrderRow, now: Date): OrderRow {
  const state = orderStateAt(timesOf(order), now.getTime())
  if (state === order.state) return order
  const [unanswered, neverReadied] = [order.state === 'pending', order.state === 'confirmed']
  return { ...order, state, unanswered, neverReadied, updatedAt: order.deadline ?? now }
}

function sharedFacts(stored: OrderRow, now: Date) {
  const order = orderAsOf(stored, now)
  return {
    id: order.id,
    number: order.number,
    pharmacyId: String(order.pharmacyId),
    ...timesOf(order),
    reason: order.reason ?? undefined,
    unanswered: order.unanswered || undefined,
    neverReadied: order.neverReadied || undefined,
    total: orderTotal(order.lines),
    createdAt: order.createdAt.toISOString(),
  }
}

export const toBuyerOrder = ({ order, pharmacy }: FoundOrder, now: Date): Order => ({
  ...sharedFacts(order, now),
  requestId: order.requestId ?? '',
  householdId: order.householdId ?? undefined,
  pickupCode: order.pickupCode,
  pharmacy: toPharmacy(pharmacy),
  lines: order.lines,
  leftOut: order.leftOut ?? undefined,
})

export const toPartnerOrder = ({ order, pharmacy }: FoundOrder, now: Date): PartnerOrder => ({
  ...sharedFacts(order, now),
  code: pharmacy.code,
  lines: order.lines.map(({ product, ...line }) => ({
    ...line,
    gtin: product.gtin,
    name: [product.tradeName, fullStrengthOf(product), product.formName].filter(Boolean).join(', '),
  })),
})
