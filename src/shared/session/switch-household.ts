import { logFailure } from '../events'
import { currentAccount } from './current-account'

/** The screens start afresh, so navigate only once this has resolved. A household that is gone changes nothing. */
export async function switchHousehold(id: string) {
  const account = await currentAccount()
  const isOther = account.households.some(one => one.id === id && one !== account.shownHousehold)
  if (isOther) await account.showHousehold(id).catch(logFailure)
}
