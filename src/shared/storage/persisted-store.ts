import { create, type StoreApi, type UseBoundStore } from 'zustand'
import { logFailure } from '../events'
import { openStorage } from './open-storage'
import { currentOwner, onOwnerChange } from './owner'

const FORMAT = 1

type Change<State> = Partial<State> | ((state: State) => Partial<State>)

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Resolves once the stored state is in memory. */
  ready(): Promise<void>
  /** `setState` that resolves once the change is on disk. */
  save(change: Change<State>): Promise<void>
}

const storage = () => openStorage('state')
const ownerPrefix = (owner: string) => `user/${owner}/`
const readiness: (() => Promise<void>)[] = []

export const persistedStoresReady = () => Promise.all(readiness.map(ready => ready()))

export async function wipePersistedStores(userId: string) {
  const keys = await storage().getAllKeys()
  await storage().removeMany(keys.filter(key => key.startsWith(ownerPrefix(userId))))
}

/**
 * Small state that survives a restart. Zustand's own `persist` would let a change made before the first read overwrite
 * what is stored, and it cannot change hands between users.
 */
export function createPersistedStore<State extends object>(name: string, initial: State, { perUser = false } = {}) {
  const useStore = create<State>(() => initial)
  const setInMemory = useStore.setState
  let opening: Promise<void> | undefined
  let openKey: string | undefined

  const keyNow = async () => (perUser ? ownerPrefix(await currentOwner()) : 'device/') + name

  async function open() {
    const key = await keyNow()
    const text = await storage().getItem(key)
    if (openKey || key !== (await keyNow())) return
    openKey = key
    setInMemory({ ...initial, ...(text && (JSON.parse(text) as { state: Partial<State> }).state) }, true)
  }

  async function ready() {
    while (!openKey) await (opening ??= open().finally(() => (opening = undefined)))
  }

  async function save(change: Change<State>) {
    while (!openKey) await ready()
    const key = openKey
    setInMemory(change)
    await storage().setItem(key, JSON.stringify({ format: FORMAT, state: useStore.getState() }))
  }

  if (perUser) {
    onOwnerChange(() => {
      openKey = undefined
      setInMemory(initial, true)
      return ready()
    })
  }
  readiness.push(ready)
  ready().catch(logFailure)

  const setState = (change: Change<State>) => void save(change).catch(logFailure)
  return Object.assign(useStore, { ready, save, setState }) as PersistedStore<State>
}
