import { createSignal } from '../events'

const GUEST = 'guest'
const ownerChanged = createSignal()
let owner: string | undefined
const ownerKnown = new Promise<void>(resolve => ownerChanged.listen(resolve))
let findOwner = () => ownerKnown

export const onOwnerChange = ownerChanged.listen

/** `find` reads the session and sets the owner. A store that is asked for has a failed read tried again. */
export function findStorageOwnerWith(find: () => Promise<void>) {
  findOwner = find
}

/** Whose per-user stores are open. */
export async function currentOwner() {
  // Setting the owner waits for those stores, so they cannot wait for its end.
  if (!owner) await Promise.race([ownerKnown, findOwner()])
  return owner ?? GUEST
}

/** Resolves once every per-user store shows this user's state. */
export async function setStorageOwner(userId: string = GUEST) {
  if (owner === userId) return
  owner = userId
  await ownerChanged.emit()
}
