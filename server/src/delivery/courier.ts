export interface Message {
  to: string
  subject?: string
  text: string
}

/** A way of reaching a person: e-mail or SMS. Any error but the two below means that the service sent nothing. */
export interface Courier {
  send(message: Message): Promise<void>
}

/** The service works, but says that there is no such address. */
export class RecipientRefusedError extends Error {}

/** The service was reached and gave no answer, so it may have sent the message. */
export class UnconfirmedError extends Error {}
