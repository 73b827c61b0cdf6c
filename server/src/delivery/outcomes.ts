/** After `unconfirmed` the message may still arrive. After those that follow it, it will not. */
export const DELIVERY_OUTCOMES = ['sent', 'unconfirmed', 'no_such_address', 'over_daily_total', 'failed'] as const
export type DeliveryOutcome = (typeof DELIVERY_OUTCOMES)[number]
