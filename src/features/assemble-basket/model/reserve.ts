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
import { xor } from 'es-toolkit'
import { useCart, withLines } from '@/entities/cart'
import { placeOrders, refreshOrders, useOrders } from '@/entities/order'
import { offersQuery } from '@/entities/pharmacy'
import { apiErrorOf, queryClient } from '@/shared/api'
import { newId } from '@/shared/records'
import { syncProfile } from '@/shared/session'

const REFUSALS = ['moscow_only', 'too_many_orders'] as const

export type Outcome =
  | { kind: 'changed'; quote: QuotedLine[] }
  | { kind: 'reserved' | 'reservedEarlier' | 'unanswered' | 'refused' | (typeof REFUSALS)[number] }

const ordersOf = (requestId: string | undefined, orders: readonly Order[]) =>
  orders.filter(order => order.requestId === requestId)

/** Once the server shows orders for the cart's request, by whichever reply, their packs leave the cart. */
export async function settleCart(orders: readonly Order[]) {
  await useCart.ready()
  const placed = ordersOf(useCart.getState().requestId, orders)
  if (placed.length === 0) return
  const reserved = placed.flatMap(({ state, lines }) => (isOrderOpen(state) || state === 'collected' ? lines : []))
  await useCart.save(cart => ({
    ...withLines(cart, cartLess(cart.lines, reserved)),
    requestId: undefined,
    isInDoubt: false,
  }))
  for (const { productId } of reserved) void queryClient.invalidateQueries(offersQuery(productId))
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
const reviseOffers = (quote: readonly QuotedLine[]) =>
  Promise.all(
    quote.map(({ productId }) => {
      const { queryKey } = offersQuery(productId)
      queryClient.setQueryData(queryKey, offers => offers && offersAsQuoted(offers, quote))
      return queryClient.invalidateQueries({ queryKey })
    }),
  )

/** Sends the basket once, now. It rejects only if the request's id cannot be stored, and then nothing was sent. */
export async function reserve(lines: RequestedLine[]): Promise<Outcome> {
  const { requestId = newId(), isInDoubt: wasInDoubt } = useCart.getState()
  await useCart.save({ requestId, isInDoubt: true })
  // The server goes by the city in the profile, which may have been chosen offline.
  await syncProfile()

  try {
    return outcomeOf(await placeOrders({ id: requestId, lines }), lines)
  } catch (error) {
    const answer = apiErrorOf(error)
    if (!answer || answer.status >= 500) {
      await refreshOrders()
      const placed = ordersOf(requestId, useOrders.getState().orders)
      return placed.length > 0 ? outcomeOf(placed, lines) : { kind: 'unanswered' }
    }

    const quote = quoteChangedSchema.safeParse(isAxiosError(error) && error.response?.data).data?.error.quote
    const refusal = REFUSALS.find(code => code === answer.code)
    // These come only after the server has looked for the id. A refusal at the door says nothing of an earlier attempt.
    useCart.setState({ isInDoubt: quote || refusal ? false : wasInDoubt })
    if (!quote) return { kind: refusal ?? 'refused' }
    await reviseOffers(quote)
    return { kind: 'changed', quote }
  }
}
