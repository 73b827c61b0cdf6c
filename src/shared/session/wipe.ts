import { queryClient } from '../api'
import { createSignal } from '../events'
import { setStorageOwner, wipePersistedStores } from '../storage'
import { clearTokens } from './keychain'
import { useSession } from './state'

const wipe = createSignal<string>()

/** Whatever keeps a user's data on the phone clears it here. The user is already signed out by then. */
export const onLocalWipe = wipe.listen

onLocalWipe(clearTokens)
onLocalWipe(wipePersistedStores)

export async function wipeLocalData(userId: string) {
  await useSession.save({ user: undefined, lapsed: undefined, unsentProfile: undefined, wiping: userId })
  await setStorageOwner(undefined)
  queryClient.clear()
  await wipe.emit(userId)
  await useSession.save({ wiping: undefined })
}

/** Carries on with a wipe that a kill or a failure cut short. */
export async function finishWipe() {
  const { wiping } = useSession.getState()
  if (wiping) await wipeLocalData(wiping)
}
