import { MINUTE_MS, readAddress } from '@sklyanka/core'
import type { Context } from '../context'
import { senderTo } from '../delivery'
import type { CareMessage } from './wording'

/** For a member none of whose phones has said where it is. */
export const USUAL_ZONE = 'Europe/Moscow'

/** Outlasts any delivery. After it a failed message, or one whose process died, is tried again. */
export const claimLengthOf = ({ settings }: Context) => 2 * MINUTE_MS + 2 * settings.DELIVERY_TIMEOUT_SECONDS * 1000

/**
 * False if it is worth another try. No service can say whether an unconfirmed message left, and a repeat does less harm
 * than a loss, so such a first try is followed by a second.
 */
export async function tellCarer(context: Context, address: string, message: CareMessage, wasTried: boolean) {
  const recipient = readAddress(address)
  const send = recipient && senderTo(context, recipient, 'alerts')
  if (!recipient || typeof send !== 'function') return true
  const outcome = await send(message[recipient.kind])
  return outcome === 'unconfirmed' ? wasTried : outcome === 'sent' || outcome === 'no_such_address'
}
