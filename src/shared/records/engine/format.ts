import type { RecordStorage } from './types'

/** Rewrites one format as the next. A kill can interrupt it, so it must be safe to run again. */
export type FormatUpgrade = (storage: RecordStorage) => Promise<void>

const FORMAT_KEY = 'format'
/** The first turns format 1 into format 2, and so on. An added optional field needs none. */
const UPGRADES: FormatUpgrade[] = []

export async function upgradeFormat(storage: RecordStorage, upgrades = UPGRADES) {
  const current = upgrades.length + 1
  const text = (await storage.getMany([FORMAT_KEY]))[FORMAT_KEY]
  if (!text) return storage.setMany({ [FORMAT_KEY]: String(current) })

  let format = Number(text) || 1
  if (format > current) throw new Error(`The records are in format ${format}, which needs a newer release of the app`)
  for (const upgrade of upgrades.slice(format - 1)) {
    await upgrade(storage)
    await storage.setMany({ [FORMAT_KEY]: String(++format) })
  }
}
