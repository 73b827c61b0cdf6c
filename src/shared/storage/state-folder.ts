import { Mutex } from 'es-toolkit'
import { createStore, type StoreApi } from 'zustand'
import { logFailure } from '../events'
import { readState, type StateStorage, stateText, upgradeState } from './state-format'

export type StateChange<State> = Partial<State> | ((state: State) => Partial<State>)

export interface StateStore<State> extends StoreApi<State> {
  /** `setState` that resolves once the change is on disk. Memory has it at once, even if the write then fails. */
  save(change: StateChange<State>): Promise<void>
}

interface StateDatabase {
  storage: StateStorage
  values: Map<string, object>
  /** async-storage gives each call a native task of its own, so an older write could land on top of a newer one. */
  writing: Mutex
}

/** The small state under one key prefix. The whole database is read once, so reading never waits. */
export class StateFolder {
  private isOpen = true

  private constructor(
    private readonly database: StateDatabase,
    private readonly prefix: string,
  ) {}

  static async open(storage: StateStorage) {
    const values = await readState(storage)
    await upgradeState(storage, values)
    return new StateFolder({ storage, values, writing: new Mutex() }, '')
  }

  folder(path: string) {
    return new StateFolder(this.database, `${this.prefix}${path}/`)
  }

  read(name: string) {
    return this.database.values.get(this.prefix + name)
  }

  async write(name: string, state: object) {
    if (!this.isOpen) return
    const key = this.prefix + name
    this.database.values.set(key, state)
    await this.inOrder(storage => storage.setMany({ [key]: stateText(state) }))
  }

  /** Make one for each name: two would not see each other's changes. */
  createStore<State extends object>(name: string, initial: State): StateStore<State> {
    const store = createStore<State>(() => ({ ...initial, ...this.read(name) }))
    const save = async (change: StateChange<State>) => {
      store.setState(change)
      await this.write(name, store.getState())
    }
    return { ...store, save, setState: (change: StateChange<State>) => void save(change).catch(logFailure) }
  }

  /** Later writes are dropped, so work that was under way cannot bring back what is erased. */
  close() {
    this.isOpen = false
  }

  /** The folders inside it go too. */
  async erase() {
    const { values } = this.database
    const isInside = (key: string) => key.startsWith(this.prefix)
    for (const key of [...values.keys()].filter(isInside)) values.delete(key)
    await this.inOrder(async storage => storage.removeMany((await storage.getAllKeys()).filter(isInside)))
  }

  private async inOrder(work: (storage: StateStorage) => Promise<void>) {
    const { storage, writing } = this.database
    await writing.acquire()
    await work(storage).finally(() => writing.release())
  }
}
