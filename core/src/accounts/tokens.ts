import { MINUTE_MS } from '../time'

export const ACCESS_TOKEN_LIFE_MS = 15 * MINUTE_MS

/** A minute early, so that a slow request does not outlive it. By the phone's own clock, which may be wrong or set back. */
export const isTokenDueForRenewal = (receivedAt: number, now: number) =>
  now < receivedAt || now - receivedAt > ACCESS_TOKEN_LIFE_MS - MINUTE_MS
