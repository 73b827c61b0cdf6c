import { type BasketPreference, type CartLine, cartWith, joinLines, type Product } from '@sklyanka/core'
import { pick } from 'es-toolkit'
import { useStore } from 'zustand'
import { type Account, accountState, useAccount } from '@/shared/session'

/** `picked` keeps to the pharmacies that the person chose among the offers. */
export type CartPreference = BasketPreference | 'picked'

interface Cart {
  lines: CartLine[]
  /** The lines' products by id, so that the cart reads offline. */
  products: Record<string, Product>
  /** The pharmacy chosen by hand, by product id. */
  picks: Record<string, string>
  preference: BasketPreference
  usesPicks: boolean
  only24h: boolean
  /** Goes with every attempt to reserve until the server shows orders for it, whatever the cart holds by then. */
  requestId?: string
  /** The last attempt got no answer. */
  isInDoubt?: boolean
}

export const cartOf = accountState<Cart>('cart', {
  lines: [],
  products: {},
  picks: {},
  preference: 'cheapest',
  usesPicks: false,
  only24h: false,
})
export const useCart = () => useStore(cartOf(useAccount()))

/** The change that gives the cart these lines, and forgets what it knew of any other. */
export function withLines(cart: Cart, wanted: CartLine[]) {
  const { lines, picks } = joinLines(wanted, cart.products, cart.picks)
  const ids = lines.map(line => line.productId)
  return { lines, products: pick(cart.products, ids), picks: pick(picks, ids) }
}

export interface Addition extends CartLine {
  pharmacyId?: string
}

/** Resolves to false if the cart had no room for some of them. */
export async function addToCart(account: Account, additions: readonly Addition[], only24h = false) {
  const ids = additions.map(line => line.productId)
  const picked = additions.flatMap(({ productId, pharmacyId }) =>
    pharmacyId ? [[productId, pharmacyId] as const] : [],
  )
  await cartOf(account).save(cart => ({
    ...withLines({ ...cart, picks: { ...cart.picks, ...Object.fromEntries(picked) } }, cartWith(cart.lines, additions)),
    // A filter left on from last time must not hide the pharmacy that was just chosen.
    ...(picked.length > 0 && { usesPicks: true, only24h }),
  }))
  return ids.every(id =>
    cartOf(account)
      .getState()
      .lines.some(line => line.productId === id),
  )
}

/** Puts another quantity or product in a line's place, or with no `next` removes it. Resolves to its undoing. */
export async function replaceLine(account: Account, productId: string, next?: CartLine) {
  const before = cartOf(account).getState()
  const lines = before.lines.flatMap(line => (line.productId === productId ? (next ?? []) : line))
  await cartOf(account).save(withLines(before, cartWith([], lines)))

  const touched = [productId, next?.productId ?? productId]
  const isTouched = (line: CartLine) => touched.includes(line.productId)
  return () =>
    cartOf(account).save(cart =>
      withLines(
        {
          ...cart,
          products: { ...before.products, ...cart.products },
          picks: { ...cart.picks, ...pick(before.picks, touched) },
        },
        cartWith(
          cart.lines.filter(line => !isTouched(line)),
          before.lines.filter(isTouched),
        ),
      ),
    )
}

export const rememberCartProduct = (account: Account, product: Product) =>
  cartOf(account).setState(cart =>
    withLines({ ...cart, products: { ...cart.products, [product.id]: product } }, cart.lines),
  )

export const setCartPreference = (account: Account, preference: CartPreference) =>
  cartOf(account).setState(preference === 'picked' ? { usesPicks: true } : { preference, usesPicks: false })
