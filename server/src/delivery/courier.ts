export const DELIVERY_TIMEOUT_MS = 10_000

export interface Message {
  to: string
  subject?: string
  text: string
}

/** A way of reaching a person: e-mail or SMS. */
export interface Courier {
  send(message: Message): Promise<void>
}

/** The service answered, but will not deliver to this address. */
export class RecipientRefusedError extends Error {}
