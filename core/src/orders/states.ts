import { HOUR_MS } from '../time'

export const OPEN_ORDER_STATES = ['pending', 'confirmed', 'ready'] as const
export const ORDER_STATES = [...OPEN_ORDER_STATES, 'collected', 'cancelled', 'expired', 'rejected'] as const
export type OrderState = (typeof ORDER_STATES)[number]

const ORDER_ANSWER_TIME_MS = 24 * HOUR_MS
const ORDER_READYING_TIME_MS = 72 * HOUR_MS
export const DEFAULT_ORDER_HOLD_MS = 48 * HOUR_MS
export const MAX_ORDER_HOLD_DAYS = 30

export type OrderActor = 'buyer' | 'pharmacy'

const STEPS: Record<OrderActor, Partial<Record<OrderState, OrderState[]>>> = {
  buyer: { pending: ['cancelled'], confirmed: ['cancelled'] },
  pharmacy: { pending: ['confirmed', 'rejected'], confirmed: ['ready', 'rejected'], ready: ['collected'] },
}

export const canMoveOrder = (actor: OrderActor, from: OrderState, to: OrderState): boolean =>
  STEPS[actor][from]?.includes(to) ?? false

export const canCancelOrder = (state: OrderState): boolean => canMoveOrder('buyer', state, 'cancelled')

/** An open order holds its packs. */
export const isOrderOpen = (state: OrderState): boolean => OPEN_ORDER_STATES.some(open => open === state)

interface TimedOrder {
  state: OrderState
  /** When it reached its state. */
  updatedAt: string
  holdUntil?: string
}

/** When the order ends by itself unless someone acts. */
export function orderDeadline({ state, updatedAt, holdUntil }: TimedOrder): number | undefined {
  if (state === 'pending') return Date.parse(updatedAt) + ORDER_ANSWER_TIME_MS
  if (state === 'confirmed') return Date.parse(updatedAt) + ORDER_READYING_TIME_MS
  return state === 'ready' && holdUntil ? Date.parse(holdUntil) : undefined
}

/** Time-outs follow from the clock, so an order reads the same on the server and on a phone that is offline. */
export function orderStateAt(order: TimedOrder, now: number): OrderState {
  if (now < (orderDeadline(order) ?? Infinity)) return order.state
  return order.state === 'ready' ? 'expired' : 'rejected'
}
