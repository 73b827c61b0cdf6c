import { api, apiErrorOf } from '../api'
import type { Account } from './account'
import { wipeLocalData } from './wipe'

const wasDeleted = (refreshToken: string) =>
  api.post('/auth/refresh', { refreshToken }, { anonymous: true }).then(
    () => false,
    error =>
      apiErrorOf(error)?.status === 401 ? apiErrorOf(error)?.code === 'account_deleted' : Promise.reject(error),
  )

/**
 * For an address that now signs in to a new account. The former's data moves to it, unless that one was deleted on
 * purpose.
 */
export async function replaceAccount(former: Account, next: Account, formerRefreshToken: string | undefined) {
  if (!formerRefreshToken || !(await wasDeleted(formerRefreshToken))) await next.takeOver(former)
  await wipeLocalData(former.id)
}
