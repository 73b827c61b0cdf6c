import {
  codeReplySchema,
  codeRequestSchema,
  readAddress,
  refreshRequestSchema,
  signInReplySchema,
  signInRequestSchema,
  tokenPairSchema,
} from '@sklyanka/core'
import { ApiError, defineRoute, guest } from '../http'
import { networkOf } from '../http/read-request'
import { signedIn } from './access'
import { codeSenderFor } from './code-delivery'
import { CODE_LIFE_MS, issueCode, redeemCode } from './codes'
import { endSession, openSession, refreshSession } from './sessions'

const bodyLimit = 8 * 1024

function addressOf(typed: string) {
  const address = readAddress(typed)
  if (!address) throw new ApiError(400, 'invalid_address', 'This is neither an e-mail address nor a phone number.')
  return address
}

// The first two have quotas of their own, kept in the database.
export const signInRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/code',
    summary: 'Send a one-time code, in Russian unless Accept-Language prefers English',
    access: guest,
    rateLimited: false,
    body: codeRequestSchema,
    bodyLimit,
    reply: codeReplySchema,
    refusals: {
      400: '`invalid_address`, or `channel_unavailable` if the server cannot reach that kind of address',
      422: '`delivery_failed`: the mail server refused the address',
      429: '`too_many_requests` for this address or from this caller',
      503: '`delivery_failed`: the mail server or SMS gateway failed',
    },
    async handle({ context, body, request }) {
      const recipient = addressOf(body.address)
      const language = request.acceptsLanguages('ru', 'en') === 'en' ? 'en' : 'ru'
      await issueCode(context, recipient.address, networkOf(request), codeSenderFor(context, recipient, language))
      return { expiresIn: CODE_LIFE_MS / 1000 }
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange the code for tokens, making the account on first use',
    access: guest,
    rateLimited: false,
    body: signInRequestSchema,
    bodyLimit,
    reply: signInReplySchema,
    refusals: { 400: '`wrong_code`, also for an expired or used one', 429: '`too_many_requests` from this caller' },
    async handle({ context, body, request }) {
      const { address } = addressOf(body.address)
      if (!(await redeemCode(context, address, networkOf(request), body.code))) {
        throw new ApiError(400, 'wrong_code', 'The code is wrong or no longer valid.')
      }
      return openSession(context, address, body.formerRefreshToken)
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for a new pair',
    access: guest,
    body: refreshRequestSchema,
    bodyLimit,
    reply: tokenPairSchema,
    refusals: { 401: '`invalid_refresh_token` or `account_deleted`' },
    handle: ({ context, body }) => refreshSession(context, body.refreshToken, body.requestId),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    summary: "End this login. The user's other phones stay signed in",
    access: signedIn,
    handle: ({ context, caller }) => endSession(context.db, caller.sessionId),
  }),
]
