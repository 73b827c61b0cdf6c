import { api, apiErrorOf } from '../api'
import { createSignal } from '../events'
import { wipeLocalData } from './wipe'

export interface HandOver {
  formerId: string
  userId: string
}

const handingOver = createSignal<HandOver>()

/** Whatever the phone may hold the only copy of goes to the new id here. It must be safe to do twice. */
export const onHandOver = handingOver.listen

const wasDeleted = (refreshToken: string) =>
  api.post('/auth/refresh', { refreshToken }, { anonymous: true }).then(
    () => false,
    error =>
      apiErrorOf(error)?.status === 401 ? apiErrorOf(error)?.code === 'account_deleted' : Promise.reject(error),
  )

/** For an address that now opens a new account. Unless its owner deleted the former one, the server has lost it. */
export async function replaceAccount(ids: HandOver, formerRefreshToken: string | undefined) {
  if (!formerRefreshToken || !(await wasDeleted(formerRefreshToken))) await handingOver.emit(ids)
  await wipeLocalData(ids.formerId)
}
