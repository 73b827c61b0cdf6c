import { DEFAULT_EXPIRY_WARN_DAYS } from '../accounts/schema'
import type { CabinetItem } from '../records'
import { addDays, type Day, daysBetween } from '../time'

export type ShelfLife = Pick<CabinetItem, 'expiry' | 'openedOn' | 'daysAfterOpening'>
export type ExpiryState = 'expired' | 'expiring' | 'good' | 'unknown'

/** The last day of use: the printed expiry, or the end of the shelf life after opening if that comes sooner. */
export function effectiveExpiry({ expiry, openedOn, daysAfterOpening }: ShelfLife): Day | undefined {
  if (!openedOn || !daysAfterOpening) return expiry
  const afterOpening = addDays(openedOn, daysAfterOpening)
  return expiry && expiry < afterOpening ? expiry : afterOpening
}

export function expiryStateOf(item: ShelfLife, today: Day, warnDays: number = DEFAULT_EXPIRY_WARN_DAYS): ExpiryState {
  const lastDay = effectiveExpiry(item)
  if (!lastDay) return 'unknown'
  const daysLeft = daysBetween(today, lastDay)
  if (daysLeft < 0) return 'expired'
  return daysLeft <= warnDays ? 'expiring' : 'good'
}
