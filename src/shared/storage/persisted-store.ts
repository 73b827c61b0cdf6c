import { attempt, Mutex } from 'es-toolkit'
import { create, type StoreApi, type UseBoundStore } from 'zustand'
import { logFailure } from '../events'
import { type KeyValueStorage, openStorage } from './open-storage'
import { currentOwner, onOwnerChange } from './owner'

const FORMAT = 1

type Change<State> = Partial<State> | ((state: State) => Partial<State>)

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Resolves once the stored state is in memory. */
  ready(): Promise<void>
  /** `setState` that resolves once the change is on disk. */
  save(change: Change<State>): Promise<void>
}

const ownerPrefix = (owner: string) => `user/${owner}/`
const readiness: (() => Promise<void>)[] = []
const turn = new Mutex()

/** async-storage gives each call a native task of its own, so an older write could land on top of a newer one. */
async function inTurn<Result>(work: (storage: KeyValueStorage) => Promise<Result>) {
  await turn.acquire()
  return work(openStorage('state')).finally(() => turn.release())
}

/** A damaged value counts as none, or the app could never start again. */
function stateIn(text: string | null) {
  const [, stored] = attempt(() => JSON.parse(text ?? '') as { format: number; state: object })
  if (stored && stored.format > FORMAT) throw new Error(`Format ${stored.format} needs a newer release of the app`)
  return stored?.state
}

export const persistedStoresReady = () => Promise.all(readiness.map(ready => ready()))

export const wipePersistedStores = (userId: string) =>
  inTurn(async storage => {
    const keys = await storage.getAllKeys()
    await storage.removeMany(keys.filter(key => key.startsWith(ownerPrefix(userId))))
  })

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

  async function open(key: string) {
    const state = stateIn(await inTurn(storage => storage.getItem(key)))
    if (key !== (await keyNow())) return
    openKey = key
    setInMemory({ ...initial, ...state }, true)
  }

  async function ready() {
    while (!openKey) {
      const key = await keyNow()
      if (!openKey) await (opening ??= open(key).finally(() => (opening = undefined)))
    }
  }

  async function save(change: Change<State>) {
    while (!openKey) await ready()
    const key = openKey
    setInMemory(change)
    const text = JSON.stringify({ format: FORMAT, state: useStore.getState() })
    await inTurn(storage => storage.setItem(key, text))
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
