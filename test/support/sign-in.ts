import { currentAccount, giveConsent, requestSignInCode, signInWithCode } from '@/shared/session'
import type { FakeServer } from '../fakes/server'

let serial = 0

/** Signs the app in on the fake server, by default as someone new. Gives the open account. */
export async function signInTo(server: FakeServer, address = `person${++serial}@example.com`) {
  await requestSignInCode(address, 'en')
  await signInWithCode(address, server.accounts.codeFor(address)!)
  await giveConsent()
  return currentAccount()
}
