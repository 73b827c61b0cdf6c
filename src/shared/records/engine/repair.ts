import { toInstant } from '@sklyanka/core'
import { chunk, partition } from 'es-toolkit'
import { dayOfPage, dayIndexPages, isDayPage } from './layout'
import { type EntryStore, STARTUP_PAGES } from './entry-store'
import { MAX_KEYS_PER_CALL } from './pages'
import type { Entry, RecordStorage } from './types'

/** Keeps every row that can still be read, derives the indexes and totals again, and has the next sync fetch the rest. */
export async function repair(entryStore: EntryStore, storage: RecordStorage) {
  const { pages, days } = entryStore
  const dayPages = (await storage.getAllKeys()).filter(isDayPage)
  await pages.salvage([...STARTUP_PAGES, ...dayIndexPages.all, ...dayPages])

  for (const key of dayPages) pages.read<Entry>(key).forEach(entry => days.index(dayOfPage(key), entry))
  days.noteWaiting(dayPages)
  await entryStore.total(entryStore.entriesOf('cabinet'))
  const { position } = entryStore.state
  const fromStart = position && { epoch: position.epoch, seen: position.seen, fetched: 0 }
  entryStore.updateState({ position: fromStart, cursors: undefined, repairedAt: toInstant(entryStore.now()) })
  entryStore.markAllStale()

  // Damaged days go last, so that a kill part-way leaves one of them to start the repair again.
  const [damagedDays, derived] = partition(pages.editedKeys(), isDayPage)
  for (const keys of chunk([...derived, ...damagedDays], MAX_KEYS_PER_CALL)) await pages.commit(keys)
}
