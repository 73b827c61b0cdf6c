import { isAxiosError } from 'axios'
import { create } from 'zustand'
import { api } from '../api'
import { logFailure } from '../events'
import { getUser, onHandOver, onLocalWipe, onUserChange, sessionReady } from '../session'
import { openStorage } from '../storage'
import { createSync, EMPTY_VIEW, type LinkError, RecordStore, type RecordsView, type Transport } from './engine'

export type SyncProblem = LinkError['problem'] | 'storage'

export interface RecordsState extends RecordsView {
  syncing: boolean
  /** Why the last sync did not finish. */
  problem: SyncProblem | undefined
}

const NOBODY: RecordsState = { ...EMPTY_VIEW, syncing: false, problem: undefined }

export const useRecordsState = create<RecordsState>(() => NOBODY)

const storageOf = (userId: string) => openStorage(`records-${userId}`)
const now = () => Date.now()

const transportFor =
  (senderId: string): Transport =>
  async ({ method, url, body }) => {
    const { status, data } = await api.request({ method, url, data: body, senderId }).catch((error: unknown) => {
      if (isAxiosError(error) && error.response) return error.response
      throw error
    })
    return { status, body: data }
  }

function openAccount(userId: string) {
  // Work that was under way when its user signed out must not show up under the next one.
  const show = (change: Partial<RecordsState>) => {
    if (account?.store === store) useRecordsState.setState(change)
  }
  const store: RecordStore = new RecordStore({ storage: storageOf(userId), now, onView: show })
  return { userId, store, show, sync: createSync(store, transportFor(userId), now) }
}

let account: ReturnType<typeof openAccount> | undefined
let closing: Promise<unknown> | undefined

function followUser() {
  const userId = getUser()?.id
  if (account?.userId !== userId) {
    closing = Promise.all([closing, account?.store.close()])
    account = userId ? openAccount(userId) : undefined
    useRecordsState.setState(NOBODY)
  }
  return account
}

export const openStore = () => account?.store

/** Undefined for a guest. */
export async function currentAccount() {
  await sessionReady()
  return followUser()
}

export async function signedInStore() {
  const store = (await currentAccount())?.store
  if (!store) throw new Error('Records need a signed-in user')
  return store
}

/** Resolves once the user's records are in memory. It needs no screen, token or network, and can be tried again. */
export async function recordsReady() {
  await (await currentAccount())?.store.open()
}

onUserChange(() => followUser()?.store.open().catch(logFailure))

onHandOver(async ({ formerId, userId }) => {
  const storeOf = (id: string) => new RecordStore({ storage: storageOf(id), now })
  await storeOf(userId).merge(await storeOf(formerId).readAll())
})

onLocalWipe(async userId => {
  followUser()
  await closing
  await storageOf(userId).clear()
})
