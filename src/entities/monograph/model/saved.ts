import { type Monograph, monographSchema, monographsToKeep, type SavedMonograph } from '@sklyanka/core'
import { compact, Mutex } from 'es-toolkit'
import { z } from 'zod'
import { getRecords, recordsReady } from '@/shared/records'
import { getUser } from '@/shared/session'
import { createPersistedStore, openStorage } from '@/shared/storage'

const FORMAT = 1
const storedSchema = z.object({ format: z.literal(FORMAT), savedAt: z.number(), monograph: monographSchema })

// Texts are long, so each has a key of its own, and only their list is held in memory.
const texts = () => openStorage('monographs')
const useList = createPersistedStore('monographs', { saved: [] as SavedMonograph[] }, { perUser: true })
const writing = new Mutex()

/** What a person reads is as private as their cabinet. */
export const readerOf = (user: { id: string } | undefined) => user?.id ?? 'guest'
export const currentReader = () => readerOf(getUser())
const keyOf = (reader: string, productId = '') => `${reader}/${productId}`

export const productIdsAtHome = () => new Set(compact(getRecords('cabinet').map(item => item.productId)))

export const useSavedMonographs = () => useList(state => state.saved)

export async function listSavedMonographs() {
  await useList.ready()
  return useList.getState().saved
}

export async function readSavedMonograph(reader: string, productId: string) {
  const text = await texts().getItem(keyOf(reader, productId))
  return text ? storedSchema.parse(JSON.parse(text)) : null
}

async function inTurn(work: () => Promise<void>) {
  await writing.acquire()
  await work().finally(() => writing.release())
}

async function removeTexts(reader: string, kept: SavedMonograph[]) {
  const keptKeys = new Set(kept.map(({ product }) => keyOf(reader, product.id)))
  const keys = await texts().getAllKeys()
  await texts().removeMany(keys.filter(key => key.startsWith(keyOf(reader)) && !keptKeys.has(key)))
}

async function changeList(reader: string, change: (saved: SavedMonograph[]) => SavedMonograph[]) {
  await useList.ready()
  if (reader !== currentReader()) return
  const saved = monographsToKeep(change(useList.getState().saved), productIdsAtHome())
  await useList.save({ saved })
  await removeTexts(reader, saved)
}

/** Does nothing if the reader has signed out meanwhile. The cabinet must be open, or its medicines would be dropped. */
async function changeFor(reader: string, work: () => Promise<void>) {
  await recordsReady()
  await inTurn(async () => (reader === currentReader() ? work() : undefined))
}

export const saveMonograph = (reader: string, monograph: Monograph, viewedAt?: number) =>
  changeFor(reader, async () => {
    const [{ product }, savedAt] = [monograph, Date.now()]
    const text = JSON.stringify({ format: FORMAT, savedAt, monograph })
    await texts().setItem(keyOf(reader, product.id), text)
    await changeList(reader, saved => {
      const before = saved.find(entry => entry.product.id === product.id)
      const others = saved.filter(entry => entry !== before)
      return [...others, { product, savedAt, characters: text.length, viewedAt: viewedAt ?? before?.viewedAt }]
    })
  })

/** With no time, they leave the recently viewed, and their texts go unless they are the cabinet's. */
export const setViewedAt = (productIds: string[], viewedAt: number | undefined, reader = currentReader()) =>
  changeFor(reader, () =>
    changeList(reader, saved =>
      saved.map(entry => (productIds.includes(entry.product.id) ? { ...entry, viewedAt } : entry)),
    ),
  )

export const wipeSavedMonographs = (userId: string) => inTurn(() => removeTexts(userId, []))
