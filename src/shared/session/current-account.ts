import { create } from 'zustand'
import { createQueryClient } from '../api'
import { logFailure, runAll } from '../events'
import { openPhoneState } from '../storage'
import { Account, type Services } from './account'
import { getUser, type SessionState, useSession } from './state'

const useCurrent = create<{ account?: Account }>(() => ({}))
let services: Services = { account: [], household: [] }
let opening: Promise<Account> | undefined

export function setServices(all: Services) {
  services = all
}

/** It is neither loaded nor started. */
export const createAccount = async (userId: string | undefined, queryClient = createQueryClient()) =>
  new Account({ userId, phoneState: await openPhoneState(), queryClient, services })

async function openAtLaunch() {
  await openPhoneState()
  const account = await createAccount(getUser()?.id)
  await account.load()
  useCurrent.setState({ account })
  account.start()
  return account
}

/**
 * The signed-in account or the guest, with all that is stored in memory and its services running. It needs no screen,
 * token or network. It rejects while storage cannot be read, and can be tried again.
 */
export const currentAccount = async () =>
  useCurrent.getState().account ?? (opening ??= openAtLaunch().finally(() => (opening = undefined)))

/** Undefined until the first one has opened. */
export const useOpenAccount = () => useCurrent(state => state.account)

/** Puts a loaded account in the open one's place. Its services start only once the former's traces are cleared. */
export async function switchAccount(next: Account, session: SessionState) {
  const former = useCurrent.getState().account
  // Both change before anything is drawn, so no screen shows one person's records under another's login.
  await runAll([
    () => useCurrent.setState({ account: next }),
    () => useSession.save(session),
    () => (former?.isGuest ? former.wipe() : former?.close())?.catch(logFailure),
  ]).finally(() => next.start())
}
