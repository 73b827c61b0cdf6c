import { type Monograph, monographSchema, monographsToKeep, type SavedMonograph } from '@sklyanka/core'
import { compact, Mutex } from 'es-toolkit'
import { z } from 'zod'
import { useStore } from 'zustand'
import { logFailure } from '@/shared/events'
import { type Account, type AccountService, accountState, perAccount, useAccount } from '@/shared/session'
import { openStorage } from '@/shared/storage'

const FORMAT = 1
const storedSchema = z.object({ format: z.literal(FORMAT), savedAt: z.number(), monograph: monographSchema })

// Texts are long, so each has a key of its own, and only their list is held in memory.
const texts = () => openStorage('monographs')
const listOf = accountState('monographs', { saved: [] as SavedMonograph[] })
const lockOf = perAccount(() => new Mutex())

/** Keys are per account, since what a person reads is as private as their cabinet. */
const keyOf = (account: Account, productId = '') => `${account.id}/${productId}`

export const productIdsAtHome = ({ households }: Account) =>
  new Set(compact(households.flatMap(household => household.getRecords('cabinet').map(item => item.productId))))

export const useSavedMonographs = () => useStore(listOf(useAccount())).saved
export const getSavedMonographs = (account: Account) => listOf(account).getState().saved

export async function readSavedMonograph(account: Account, productId: string) {
  const text = await texts().getItem(keyOf(account, productId))
  return text ? storedSchema.parse(JSON.parse(text)) : null
}

async function withLock(account: Account, work: () => Promise<void>) {
  await lockOf(account).acquire()
  await work().finally(() => lockOf(account).release())
}

async function removeTexts(account: Account, kept: SavedMonograph[]) {
  const keptKeys = new Set(kept.map(({ product }) => keyOf(account, product.id)))
  const keys = await texts().getAllKeys()
  await texts().removeMany(keys.filter(key => key.startsWith(keyOf(account)) && !keptKeys.has(key)))
}

async function changeList(account: Account, change: (saved: SavedMonograph[]) => SavedMonograph[]) {
  if (!account.isOpen) return
  const saved = monographsToKeep(change(getSavedMonographs(account)), productIdsAtHome(account))
  await listOf(account).save({ saved })
  await removeTexts(account, saved)
}

export const saveMonograph = (account: Account, monograph: Monograph, viewedAt?: number, savedAt = Date.now()) =>
  withLock(account, async () => {
    if (!account.isOpen) return
    const { product } = monograph
    const text = JSON.stringify({ format: FORMAT, savedAt, monograph })
    await texts().setItem(keyOf(account, product.id), text)
    await changeList(account, saved => {
      const before = saved.find(entry => entry.product.id === product.id)
      const others = saved.filter(entry => entry !== before)
      return [...others, { product, savedAt, characters: text.length, viewedAt: viewedAt ?? before?.viewedAt }]
    })
  })

/** With no `viewedAt`, the products leave "recently viewed", and their texts are deleted unless they are in the cabinet. */
export const setViewedAt = (account: Account, productIds: string[], viewedAt: number | undefined) =>
  withLock(account, () =>
    changeList(account, saved =>
      saved.map(entry => (productIds.includes(entry.product.id) ? { ...entry, viewedAt } : entry)),
    ),
  )

export const dropUnusedMonographs = (account: Account) => withLock(account, () => changeList(account, saved => saved))

export const savedMonographs: AccountService = {
  erase: account => withLock(account, () => removeTexts(account, [])),
  async handOver(former, next) {
    for (const { product, viewedAt } of getSavedMonographs(former)) {
      const stored = await readSavedMonograph(former, product.id).catch(logFailure)
      if (stored) await saveMonograph(next, stored.monograph, viewedAt, stored.savedAt)
    }
  },
}
