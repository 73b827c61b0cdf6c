import type { Order } from '@sklyanka/core'

/** What "Order again" adds to the cart: the rest of an order that was collected in part, and otherwise all of it. */
export const packsToRepeat = ({ lines, leftOut }: Order) =>
  (leftOut ?? lines).map(({ productId, qty }) => ({ productId, packs: qty }))
