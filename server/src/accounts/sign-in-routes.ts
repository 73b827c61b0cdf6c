import {
  codeReplySchema,
  codeRequestSchema,
  refreshRequestSchema,
  signInReplySchema,
  signInRequestSchema,
  tokenPairSchema,
} from '@sklyanka/core'
import { defineRoute, guest } from '../http'
import { signedIn } from './access'
import { proveAddress, sendCodeTo } from './address-proof'
import { CODE_LIFE_MS } from './codes'
import { endSession, openSession, refreshSession } from './sessions'

const bodyLimit = 8 * 1024

// Asking for a code and trying one have quotas of their own, kept in the database.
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
      400: '`invalid_address`; `channel_unavailable` or `country_not_served` if the server does not send to such an address',
      422: '`delivery_failed`: the mail server knows no such address',
      429: '`too_many_requests` for this address or from this caller, or `sms_limit_reached` for the whole server',
      503: '`delivery_failed`: the mail server or SMS gateway failed',
    },
    async handle({ context, body, request }) {
      const { outcome } = await sendCodeTo(context, request, body.address)
      return { expiresIn: CODE_LIFE_MS / 1000, unconfirmed: outcome === 'unconfirmed' || undefined }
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
      return openSession(context, await proveAddress(context, request, body), body.formerRefreshToken)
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
