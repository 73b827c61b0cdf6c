import { randomUUID } from 'node:crypto'
import {
  type CollectedLine,
  handedOverLines,
  itemDraftFromProduct,
  linesLeftOut,
  MINUTE_MS,
  type OrderLine,
  purchasesAfterCollecting,
  readWrite,
} from '@sklyanka/core'
import { compact, invariant, keyBy } from 'es-toolkit'
import type { Transaction } from '../database'
import { canEditIn, serverAccessTo } from '../households'
import { ApiError, invalidRequest, tooManyRequests } from '../http'
import { takeFromStock } from '../offers/stock'
import type { Withdrawals } from '../offers/withdrawals'
import { findProducts } from '../products'
import { addCabinetItems, listRecords, writeLocked } from '../records'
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

export function refuseWithdrawn(sold: CollectedLine[], withdrawals: Withdrawals) {
  const withdrawn = sold.flatMap(({ productId, batch }) => {
    const { verdict, statusDate, reason, letters = [] } = withdrawals.of(productId, batch) ?? {}
    return verdict ? { productId, batch, verdict, statusDate, reason, letters } : []
  })
  if (withdrawn.length === 0) return
  const causes = withdrawn.map(({ batch, verdict, statusDate, letters: [letter] }) =>
    compact([`Batch ${batch} is ${verdict} since ${statusDate}`, letter?.letterNumber]).join(', letter '),
  )
  const message = `${causes.join('. ')}. Nothing was handed over: give packs of another batch.`
  throw new ApiError(409, 'batch_withdrawn', message, { withdrawn })
}

/** Done here, once, since each of a household's phones would take the same packs off again. */
async function takeOffShoppingList(tx: Transaction, householdId: string, collected: OrderLine[], now: Date) {
  const list = await listRecords(tx, householdId, 'purchases')
  const products = await findProducts(tx, compact(list.map(line => !line.bought && line.productId)))
  const purchases = purchasesAfterCollecting(
    list,
    keyBy(products, ({ id }) => id),
    collected,
    now.getTime(),
  )
  if (purchases.length > 0)
    await writeLocked(tx, serverAccessTo(householdId), readWrite({ purchases }), { now, isUnlimited: true })
}

/** Moves the packs from the pharmacy's stock to the household's cabinet, and gives the order's lines as they were sold. */
export async function handOver(tx: Transaction, order: OrderRow, sold: CollectedLine[], now: Date) {
  const { lines, problem } = handedOverLines(order.lines, sold)
  if (!lines) throw invalidRequest(problem)
  const { userId, pharmacyId } = order
  invariant(userId, 'An open order has its buyer')

  for (const line of lines) await takeFromStock(tx, pharmacyId, line)

  // A buyer who can no longer write in the household gets the packs in their own.
  const householdId = order.householdId && (await canEditIn(tx, order.householdId, userId)) ? order.householdId : userId
  const cabinet = await listRecords(tx, householdId, 'cabinet')
  const countedAt = now.toISOString()
  const items = lines.map(({ product, qty, batch, expiry }) => ({
    ...itemDraftFromProduct(product, { source: 'order', countedAt, batch, expiry, packs: qty }, cabinet),
    id: randomUUID(),
  }))
  await addCabinetItems(tx, householdId, items, now)
  await takeOffShoppingList(tx, householdId, lines, now)
  return { lines, leftOut: linesLeftOut(order.lines, lines) ?? null }
}
