import { MINUTE_MS } from '../time'

export const ACCESS_TOKEN_LIFE_MS = 15 * MINUTE_MS

/** Due a minute early, so that it cannot expire during a slow request, and at once if the phone's clock was set back. */
export const isTokenDueForRenewal = (receivedAt: number, now: number) =>
  now < receivedAt || now - receivedAt > ACCESS_TOKEN_LIFE_MS - MINUTE_MS
