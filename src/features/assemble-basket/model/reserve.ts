import {
  cartLess,
  isOrderOpen,
  offersAsQuoted,
  type Order,
  quoteChangedSchema,
  type QuotedLine,
  type RequestedLine,
} from '@sklyanka/core'
import { isAxiosError } from 'axios'
import { noop, withTimeout, xor } from 'es-toolkit'
import { cartOf, withLines } from '@/entities/cart'
import { onOrdersReceived, ordersOf, placeOrders, refreshOrders } from '@/entities/order'
import { type OfferList, OFFERS_KEY } from '@/entities/pharmacy'
import { apiErrorOf } from '@/shared/api'
import { newId } from '@/shared/records'
import { type Account, type AccountService, syncProfile } from '@/shared/session'

const REFUSALS = ['moscow_only', 'too_many_orders', 'too_many_packs'] as const

// With at most two side steps, the person has an answer within 18 seconds.
const PLACING_MS = 10_000
const SIDE_STEP_MS = 4000

const waitBriefly = (step: () => Promise<unknown>) => withTimeout(step, SIDE_STEP_MS).catch(noop)

export type Outcome =
  | { kind: 'changed'; quote: QuotedLine[] }
  | { kind: 'reserved' | 'reservedEarlier' | 'unanswered' | 'refused' | (typeof REFUSALS)[number] }

const ordersWith = (requestId: string | undefined, orders: readonly Order[]) =>
  orders.filter(order => order.requestId === requestId)

/** Once the server shows orders for the cart's request, by whichever reply, their packs leave the cart. */
async function settleCart(account: Account, orders: readonly Order[]) {
  const placed = ordersWith(cartOf(account).getState().requestId, orders)
  if (placed.length === 0) return
  const reserved = placed.flatMap(({ state, lines }) => (isOrderOpen(state) || state === 'collected' ? lines : []))
  await cartOf(account).save(cart => ({
    ...withLines(cart, cartLess(cart.lines, cart.products, reserved)),
    requestId: undefined,
    isInDoubt: false,
  }))
  void account.queryClient.invalidateQueries({ queryKey: OFFERS_KEY })
}

export const cartSettling: AccountService = {
  start: account => [onOrdersReceived(account, orders => settleCart(account, orders))],
}

/** For a repeated id the server gives the first attempt's orders, which need not be the basket on the screen. */
function outcomeOf(orders: readonly Order[], asked: readonly RequestedLine[]): Outcome {
  const keyOf = ({ pharmacyId, productId, qty, price }: RequestedLine) => [pharmacyId, productId, qty, price].join()
  const held = orders.flatMap(({ state, pharmacyId, lines }) =>
    isOrderOpen(state) ? lines.map(line => keyOf({ ...line, pharmacyId })) : [],
  )
  return { kind: xor(held, asked.map(keyOf)).length === 0 ? 'reserved' : 'reservedEarlier' }
}

/** The quote is applied first, so that the basket changes even if fresh offers cannot be had. */
function reviseOffers({ queryClient }: Account, quote: readonly QuotedLine[]) {
  const all = { queryKey: OFFERS_KEY }
  queryClient.setQueriesData<OfferList>(all, list => list && { ...list, items: offersAsQuoted(list.items, quote) })
  return queryClient.invalidateQueries(all)
}

/** Sends the basket once, now. It rejects only if the request's id cannot be stored, and then nothing was sent. */
export async function reserve(account: Account, lines: RequestedLine[]): Promise<Outcome> {
  const { requestId = newId(), isInDoubt: wasInDoubt } = cartOf(account).getState()
  await cartOf(account).save({ requestId, isInDoubt: true })
  // The server goes by the city in the profile, which may have been chosen offline.
  await waitBriefly(syncProfile)

  try {
    return outcomeOf(await withTimeout(() => placeOrders(account, { id: requestId, lines }), PLACING_MS), lines)
  } catch (error) {
    const answer = apiErrorOf(error)
    if (!answer || answer.status >= 500) {
      await waitBriefly(() => refreshOrders(account))
      const placed = ordersWith(requestId, ordersOf(account).getState().orders)
      return placed.length > 0 ? outcomeOf(placed, lines) : { kind: 'unanswered' }
    }

    const quote = quoteChangedSchema.safeParse(isAxiosError(error) && error.response?.data).data?.error.quote
    const refusal = REFUSALS.find(code => code === answer.code)
    // The server gives these only after finding no order for the id. Any other error leaves an earlier attempt in
    // doubt.
    cartOf(account).setState({ isInDoubt: quote || refusal ? false : wasInDoubt })
    if (!quote) return { kind: refusal ?? 'refused' }
    await waitBriefly(() => reviseOffers(account, quote))
    return { kind: 'changed', quote }
  }
}
