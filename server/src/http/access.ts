import type { Context } from '../context'
import { unauthorized } from './api-error'

/** Who may call a route, and what its handler learns of them. */
export interface Access<Caller> {
  /** The credential, as the OpenAPI document names it. */
  scheme?: 'accessToken' | 'partnerKey'
  optional?: boolean
  identify(token: string | undefined, context: Context): Caller | Promise<Caller>
  /** Whose rate limit the request counts against. Without it, the caller's network address. */
  limitKey?(caller: Caller): string | undefined
}

export const guest: Access<undefined> = { identify: () => undefined }

/** Access for whoever `find` recognises by their bearer token. Anyone else gets 401. */
export function bearerAccess<Caller>(options: {
  scheme: NonNullable<Access<Caller>['scheme']>
  find(token: string, context: Context): Promise<Caller | undefined>
  limitKey(caller: Caller): string
}): Access<Caller> {
  return {
    scheme: options.scheme,
    limitKey: options.limitKey,
    async identify(token, context) {
      const caller = token && (await options.find(token, context))
      if (!caller) throw unauthorized()
      return caller
    },
  }
}
