import { createSignal } from '../events'

const GUEST = 'guest'
const ownerChanged = createSignal()
let owner: string | undefined
const ownerKnown = new Promise<void>(resolve => ownerChanged.listen(resolve))

export const onOwnerChange = ownerChanged.listen

/** Whose per-user stores are open. It waits until the session has been read. */
export async function currentOwner() {
  await ownerKnown
  return owner ?? GUEST
}

/** Resolves once every per-user store shows this user's state. */
export async function setStorageOwner(userId: string = GUEST) {
  if (owner === userId) return
  owner = userId
  await ownerChanged.emit()
}
