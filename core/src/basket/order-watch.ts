import { type Order, type OrderState, orderStateAt } from '../orders'
import { MOSCOW_ZONE, openStateAt } from '../pharmacies'
import { clockTimeAt, DAY_MS, HOUR_MS, MINUTE_MS } from '../time'

const HOLD_WARNING_MS = 3 * HOUR_MS
const SEARCH_STEP_MS = 30 * MINUTE_MS
const LONGEST_WARNING_MS = 48 * HOUR_MS
const MINUTES_TO_GET_THERE = 120
const REJECTION_COUNTS_MS = 3 * DAY_MS
const WAKING_HOURS = { from: '08:00', to: '20:00' }

/**
 * An order's state as a phone with no connection can tell it. A hold ends by the clock. A pending order may have been
 * answered since, so it is never rejected here: that would take its code away at the counter.
 */
export const lastKnownOrderState = (order: Order, now: number): OrderState =>
  order.state === 'ready' ? orderStateAt(order, now) : order.state

/** While this is true, Home shows the rejection and baskets leave that pharmacy out for those packs. */
export const isLatelyRejected = ({ state, updatedAt }: Order, now: number): boolean =>
  state === 'rejected' && now - Date.parse(updatedAt) < REJECTION_COUNTS_MS

/** When to say that a hold is about to end: late, but while the person is awake and can still find the door open. */
export function holdWarningAt({ state, holdUntil, updatedAt, pharmacy }: Order): number | undefined {
  if (state !== 'ready' || !holdUntil) return undefined
  const [readyAt, endsAt] = [Date.parse(updatedAt), Date.parse(holdUntil)]
  const latest = endsAt - Math.min(HOLD_WARNING_MS, Math.round((endsAt - readyAt) / 2))

  for (let at = latest; at > Math.max(readyAt, endsAt - LONGEST_WARNING_MS); at -= SEARCH_STEP_MS) {
    const [door, time] = [openStateAt(pharmacy, at), clockTimeAt(at, MOSCOW_ZONE)]
    const canGetThere = door.state === 'open' ? door.minutesLeft >= MINUTES_TO_GET_THERE : door.state !== 'closed'
    if (canGetThere && time >= WAKING_HOURS.from && time <= WAKING_HOURS.to) return at
  }
  return latest
}
