import { create, type UseBoundStore } from 'zustand'
import { logFailure } from '../events'
import { openStorage } from './open-storage'
import { type StateChange, StateFolder, type StateStore } from './state-folder'

export type PersistedStore<State> = UseBoundStore<StateStore<State>>

const unfilledStores: ((state: StateFolder) => void)[] = []
let phoneState: StateFolder | undefined
let opening: Promise<StateFolder> | undefined

async function open() {
  phoneState = await StateFolder.open(openStorage('state'))
  for (const fill of unfilledStores.splice(0)) fill(phoneState)
  return phoneState
}

/** Reads all small state, as opening an account does first. It can be tried again after a failure. */
export const openPhoneState = async () => phoneState ?? (opening ??= open().finally(() => (opening = undefined)))

/**
 * Small state of the phone itself, whoever uses it; see also `accountState` and `householdState`. Zustand's own
 * `persist` would let a change made before the first read overwrite what is stored.
 */
export function createPersistedStore<State extends object>(name: string, initial: State) {
  const key = `device/${name}`
  const useStore = create<State>(() => initial)
  const setInMemory = useStore.setState

  const fill = (state: StateFolder) => setInMemory({ ...initial, ...state.read(key) }, true)
  if (phoneState) fill(phoneState)
  else unfilledStores.push(fill)

  async function save(change: StateChange<State>) {
    const state = phoneState ?? (await openPhoneState())
    setInMemory(change)
    await state.write(key, useStore.getState())
  }

  const setState = (change: StateChange<State>) => void save(change).catch(logFailure)
  return Object.assign(useStore, { save, setState }) as PersistedStore<State>
}
