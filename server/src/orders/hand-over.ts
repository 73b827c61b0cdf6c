import { randomUUID } from 'node:crypto'
import { handedOverLines, itemDraftFromProduct, MINUTE_MS, type CollectedLine } from '@sklyanka/core'
import { invariant } from 'es-toolkit'
import type { Transaction } from '../database'
import { canEditIn } from '../households'
import { ApiError, invalidRequest, tooManyRequests } from '../http'
import { takeFromShelf } from '../offers/stock'
import { addCabinetItems, listRecords } from '../records'
import { saveOrder } from './lifecycle'
import type { OrderRow } from './queries'

const FREE_CODE_TRIES = 10
const WAIT_AFTER_FREE_TRIES_MS = 5 * MINUTE_MS

/** The refusal of a wrong code is given and not thrown, so that the try is counted when the transaction commits. */
export async function checkPickupCode(tx: Transaction, order: OrderRow, code: string, now: Date) {
  const waitMs = (order.wrongCodeAt?.getTime() ?? 0) + WAIT_AFTER_FREE_TRIES_MS - now.getTime()
  if (order.wrongCodes >= FREE_CODE_TRIES && waitMs > 0) return tooManyRequests(waitMs)
  if (code.replace(/[\s-]/g, '') === order.pickupCode) return undefined
  await saveOrder(tx, { ...order, wrongCodes: order.wrongCodes + 1, wrongCodeAt: now })
  return new ApiError(403, 'wrong_pickup_code', "This is not the order's pickup code. Ask the buyer to show it.")
}

/** Moves the packs from the pharmacy's shelf to the household's cabinet, and gives the order's lines as they were sold. */
export async function handOver(tx: Transaction, order: OrderRow, sold: CollectedLine[], now: Date) {
  const { lines, problem } = handedOverLines(order.lines, sold)
  if (!lines) throw invalidRequest(problem)
  const { userId, pharmacyId } = order
  invariant(userId, 'An open order has its buyer')

  for (const { productId, qty } of lines) await takeFromShelf(tx, { pharmacyId, productId }, qty)

  // A buyer who can no longer write in the household gets the packs in their own.
  const householdId = order.householdId && (await canEditIn(tx, order.householdId, userId)) ? order.householdId : userId
  const cabinet = await listRecords(tx, householdId, 'cabinet')
  const countedAt = now.toISOString()
  const items = lines.map(({ product, qty, batch, expiry }) => ({
    ...itemDraftFromProduct(product, { source: 'order', countedAt, batch, expiry, packs: qty }, cabinet),
    id: randomUUID(),
  }))
  await addCabinetItems(tx, householdId, items, now)
  return lines
}
