import { randomInt } from 'node:crypto'
import {
  canReserveIn,
  changedQuote,
  fromKopecks,
  limitPassedBy,
  MAX_OPEN_ORDERS,
  MAX_OPEN_PACKS,
  orderDeadline,
  PICKUP_CODE_LENGTH,
  toKopecks,
  type OrderLine,
  type OrderRequest,
  type RequestedLine,
} from '@sklyanka/core'
import { and, eq, gt, inArray } from 'drizzle-orm'
import { invariant, uniq } from 'es-toolkit'
import { accountDeleted, type Login } from '../accounts'
import type { Context } from '../context'
import { inTransaction, type Transaction } from '../database'
import { type HouseholdAccess, requireHousehold } from '../households'
import { ApiError } from '../http'
import { offersFor, type OfferSource } from '../offers/available'
import { lockStock } from '../offers/stock'
import { reservations } from '../offers/tables'
import { currentWithdrawals } from '../offers/withdrawals'
import { pharmacyKeyOf } from '../pharmacies/queries'
import { pharmacies } from '../pharmacies/tables'
import { findProducts } from '../products'
import { lockBuyer, selectOrders, type FoundOrder } from './queries'
import { orders } from './tables'

const moscowOnly = (message: string) => new ApiError(403, 'moscow_only', `Available in Moscow only. ${message}`)

const newPickupCode = () => String(randomInt(10 ** PICKUP_CODE_LENGTH)).padStart(PICKUP_CODE_LENGTH, '0')

async function requireRoomFor(tx: Transaction, userId: string, lines: RequestedLine[], now: Date) {
  const isOpen = and(eq(orders.userId, userId), gt(orders.deadline, now))
  const limit = limitPassedBy(lines, await tx.select({ lines: orders.lines }).from(orders).where(isOpen))
  if (!limit) return
  const most = `At most ${MAX_OPEN_ORDERS} orders can be open, with ${MAX_OPEN_PACKS} packs in all.`
  throw new ApiError(403, limit, `${most} Reserve fewer, or collect or cancel some.`)
}

async function requireSameQuote(source: OfferSource, lines: RequestedLine[]) {
  const wanted = lines.map(({ pharmacyId, productId }) => ({ pharmacyId: pharmacyKeyOf(pharmacyId), productId }))
  const quote = changedQuote(lines, await offersFor(source, wanted))
  if (quote) throw new ApiError(409, 'quote_changed', 'A price or stock has changed. Nothing was reserved.', { quote })
}

interface NewOrder {
  userId: string
  householdId: string | null
  requestId: string
  lines: OrderLine[]
  createdAt: Date
}

async function reserve(tx: Transaction, pharmacy: FoundOrder['pharmacy'], facts: NewOrder): Promise<FoundOrder> {
  const { id: pharmacyId, partnerId } = pharmacy
  const deadline = orderDeadline({ state: 'pending', updatedAt: facts.createdAt.toISOString() })
  invariant(partnerId && deadline, 'Only a partner sends offers, and it has a time to answer in')
  const [order] = await tx
    .insert(orders)
    .values({
      ...facts,
      pharmacyId,
      partnerId,
      state: 'pending',
      pickupCode: newPickupCode(),
      deadline: new Date(deadline),
      updatedAt: facts.createdAt,
    })
    .returning()
  invariant(order, 'An insert returns its row')
  const held = { orderId: order.id, pharmacyId, until: order.deadline }
  await tx.insert(reservations).values(order.lines.map(({ productId, qty }) => ({ ...held, productId, packs: qty })))
  return { order, pharmacy }
}

/** Reserves the whole basket, an order for each pharmacy, or nothing. */
export async function placeOrders(
  context: Context,
  access: HouseholdAccess & { login: Login },
  { id: requestId, lines }: OrderRequest,
) {
  const withdrawals = await currentWithdrawals(context)
  return inTransaction(context.db, async tx => {
    const { userId } = access.login
    const buyer = await lockBuyer(tx, userId)
    if (!buyer) throw accountDeleted()

    const ofThisRequest = and(eq(orders.userId, userId), eq(orders.requestId, requestId))
    const placed = await selectOrders(tx, ofThisRequest).orderBy(orders.number)
    if (placed.length > 0) return placed

    const householdId = access.householdId === userId ? null : access.householdId
    if (householdId) await requireHousehold(tx, access)

    const pharmacyIds = uniq(lines.map(line => pharmacyKeyOf(line.pharmacyId)))
    const sellers = await tx.select().from(pharmacies).where(inArray(pharmacies.id, pharmacyIds))
    if (!canReserveIn(buyer.city)) throw moscowOnly(buyer.city ? 'Your city is another.' : 'Choose your city first.')
    if (!sellers.every(({ city }) => canReserveIn(city))) throw moscowOnly('This pharmacy is in another city.')
    await requireRoomFor(tx, userId, lines, context.now())

    await lockStock(tx, pharmacyIds)
    const createdAt = context.now()
    await requireSameQuote({ db: tx, at: createdAt, withdrawals }, lines)

    const products = await findProducts(tx, uniq(lines.map(line => line.productId)))
    function toOrderLine({ productId, qty, price }: RequestedLine) {
      const product = products.find(({ id }) => id === productId)
      invariant(product, 'An offer has its product')
      return { productId, qty, price: fromKopecks(toKopecks(price)), product }
    }

    for (const pharmacy of sellers.sort((a, b) => pharmacyIds.indexOf(a.id) - pharmacyIds.indexOf(b.id))) {
      const ownLines = lines.filter(line => pharmacyKeyOf(line.pharmacyId) === pharmacy.id).map(toOrderLine)
      placed.push(await reserve(tx, pharmacy, { userId, householdId, requestId, lines: ownLines, createdAt }))
    }
    return placed
  })
}
