import { readAddress } from '@sklyanka/core'
import type { Request } from 'express'
import type { Context } from '../context'
import { ApiError } from '../http'
import { languageOf, networkOf } from '../http/read-request'
import { codeSenderFor } from './code-delivery'
import { issueCode, redeemCode, type Attempt } from './codes'

function addressOf(typed: string) {
  const address = readAddress(typed)
  if (!address) throw new ApiError(400, 'invalid_address', 'This is neither an e-mail address nor a phone number.')
  return address
}

export async function sendCodeTo(context: Context, request: Request, typedAddress: string) {
  const recipient = addressOf(typedAddress)
  const send = codeSenderFor(context, recipient, languageOf(request))
  return { ...recipient, outcome: await issueCode(context, recipient.address, networkOf(request), send) }
}

/** Gives the address in its one spelling, or refuses the code. */
export async function proveAddress(context: Context, request: Request, attempt: Attempt) {
  const { address } = addressOf(attempt.address)
  if (await redeemCode(context, networkOf(request), { ...attempt, address })) return address
  throw new ApiError(400, 'wrong_code', 'The code is wrong or no longer valid.')
}
