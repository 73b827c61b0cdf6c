import {
  checkInList,
  listedPackOf,
  MINUTE_MS,
  packKey,
  toInstant,
  type WarningList,
  type WatchedPack,
} from '@sklyanka/core'
import { range } from 'es-toolkit'
import { logFailure, oneAtATime } from '@/shared/events'
import type { Account } from '@/shared/session'
import { createPersistedStore, openStorage } from '@/shared/storage'
import { fetchWarningList } from '../api/registry'
import { getKnownVerdicts, rememberVerdicts } from './known-verdicts'
import { getServerVersion } from './server-version'

/** Android cannot read a stored value of 2 MB, and a Cyrillic letter takes two bytes. */
const PART_LENGTH = 400_000
const RETRY_MS = 5 * MINUTE_MS

type SavedList = WarningList & { fetchedAt: string }

// The list is public, so it belongs to the phone and outlasts a sign-out. It is large, so it is read only when needed.
const storage = () => openStorage('warnings')
const saved = createPersistedStore<{ version?: string }>('warning-list', {})
let reading: Promise<SavedList | undefined> | undefined
let lastTry: { version: string; at: number } | undefined

async function read(): Promise<SavedList | undefined> {
  const keys = range((await storage().getAllKeys()).length).map(String)
  const parts = await storage().getMany(keys)
  return JSON.parse(keys.map(key => parts[key]).join('')) as SavedList
}

/** One transaction, which also empties the parts that a longer list used. */
async function write(list: SavedList) {
  const text = JSON.stringify(list)
  const count = Math.max(Math.ceil(text.length / PART_LENGTH), (await storage().getAllKeys()).length)
  const partAt = (place: number) => [place, text.slice(place * PART_LENGTH, (place + 1) * PART_LENGTH)]
  await storage().setMany(Object.fromEntries(range(count).map(partAt)))
}

/** The phone's list of withdrawn batches and serious cautions. One that cannot be read is fetched again. */
export async function getWarningList() {
  if (!saved.getState().version) return undefined
  return (reading ??= read().catch(error => {
    logFailure(error)
    saved.setState({ version: undefined })
    return undefined
  }))
}

/** Asks for nothing unless the server's data has changed. */
export const refreshWarningList = oneAtATime(async () => {
  const version = getServerVersion()
  if (!version || version === saved.getState().version) return
  if (lastTry?.version === version && Math.abs(Date.now() - lastTry.at) < RETRY_MS) return
  lastTry = { version, at: Date.now() }
  const list = await fetchWarningList().catch(() => undefined)
  if (!list) return
  await write({ ...list, fetchedAt: toInstant(lastTry.at) })
  reading = undefined
  await saved.save({ version: list.version })
})

/** Gives packs the warnings that the list has for them, unless the server has answered about them since. */
export async function warnFromList(account: Account, packs: readonly WatchedPack[]) {
  const list = packs.some(pack => pack.gtin) && (await getWarningList())
  if (!list) return
  const answers = packs.flatMap(pack => {
    const known = getKnownVerdicts(account)[packKey(pack)]
    const isOutdated = !known || (known.version !== list.version && known.checkedAt <= list.fetchedAt)
    return (isOutdated && checkInList(list, listedPackOf(pack))) || []
  })
  if (answers.length > 0) await rememberVerdicts(account, answers, list.fetchedAt, { asked: true, isFromList: true })
}
