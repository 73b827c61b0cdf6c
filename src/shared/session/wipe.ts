import { Mutex } from 'es-toolkit'
import { logFailure, runAll } from '../events'
import { createAccount, currentAccount, switchAccount } from './current-account'
import { clearTokens } from './keychain'
import { useSession } from './state'

// Several requests at once may each learn that the account is deleted.
const wiping = new Mutex()

/** A sign-in that was cut short, or one made by release 1.0, may have left a guest's history behind. */
async function createBlankGuest() {
  await (await createAccount(undefined)).wipe().catch(logFailure)
  return createAccount(undefined)
}

async function wipe(userId: string) {
  const signedOut = {
    user: undefined,
    lapsed: undefined,
    unsentProfile: undefined,
    agreed: undefined,
    consentAsked: undefined,
    wiping: userId,
  }
  const open = await currentAccount()
  const account = open.id === userId ? open : await createAccount(userId)
  if (account === open) await switchAccount(await createBlankGuest(), signedOut)
  else if (useSession.getState().wiping !== userId) return
  await runAll([clearTokens, () => account.wipe()])
  await useSession.save({ wiping: undefined })
}

/** Signs the user out, and removes all that is theirs from the phone. */
export async function wipeLocalData(userId: string) {
  await wiping.acquire()
  await wipe(userId).finally(() => wiping.release())
}

/** Carries on with a wipe that a kill or a failure cut short. */
export async function finishWipe() {
  const userId = useSession.getState().wiping
  if (userId) await wipeLocalData(userId)
}
