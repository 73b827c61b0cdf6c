import type { Request } from 'express'
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible'
import type { Context } from '../context'
import { ApiError, tooManyRequests } from './api-error'
import { bearerTokenOf, callerKeyOf, networkOf } from './read-request'
import type { Route } from './route'

export type Admission = ReturnType<typeof createAdmission>

function refuse(state: RateLimiterRes): never {
  throw tooManyRequests(state.msBeforeNext)
}

/** Finds out who calls and counts the request. Phones share addresses, so a known caller has a limit of their own. */
export function createAdmission(context: Context) {
  const limiter = new RateLimiterMemory({ points: context.settings.RATE_LIMIT_PER_MINUTE, duration: 60, keyPrefix: '' })
  const count = (key: string) => limiter.consume(key).catch(refuse)

  return async (route: Route, request: Request) => {
    const { access, rateLimited = true } = route
    let caller: unknown
    try {
      caller = await access.identify(bearerTokenOf(request), context)
    } catch (error) {
      // A refused access token is not counted: they expire all the time, and a phone renews one only after a 401.
      if (error instanceof ApiError && access.scheme !== 'accessToken') await count(`refused ${networkOf(request)}`)
      throw error
    }
    const callerKey = callerKeyOf(route, caller, request)
    if (rateLimited) await count(callerKey)
    return { caller, callerKey }
  }
}
