import { queryClient } from '../api'
import { createSignal } from '../events'
import { setStorageOwner, wipePersistedStores } from '../storage'
import { clearTokens } from './keychain'
import { useSession } from './state'

const wipe = createSignal<string>()

/** Whatever keeps a user's data on the phone clears it here. The user is already signed out by then. */
export const onLocalWipe = wipe.listen

export async function wipeLocalData(userId: string) {
  await useSession.save({ user: undefined, lapsed: undefined, unsentProfile: undefined, wiping: userId })
  await setStorageOwner(undefined)
  queryClient.clear()
  await Promise.all([clearTokens(), wipe.emit(userId), wipePersistedStores(userId)])
  await useSession.save({ wiping: undefined })
}
