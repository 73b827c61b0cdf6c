import {
  type FindRecord,
  FIRST_CURSOR,
  readCursor,
  RECORD_FORMAT,
  type RecordKind,
  upgradeRecord,
} from '@sklyanka/core'
import type { EntryStore } from './entry-store'
import type { Entry, RecordStorage } from './types'

const FORMAT_KEY = 'format'

/** A kill can interrupt it, so it is safe to run again. */
async function upgradeFromFormatOne(entryStore: EntryStore) {
  const entries = await entryStore.everything()
  // A paused course looks for the doses of the day of its pause, which may be too old to be in memory.
  const doses = new Map(entries.filter(({ kind }) => kind === 'doses').map(entry => [entry.record.id, entry]))
  const entryOf = (kind: RecordKind, id: string) =>
    kind === 'doses' ? doses.get(id) : entryStore.entryInMemory(kind, id)
  const find: FindRecord = (kind, id) => entryOf(kind, id)?.record
  const findAccepted: FindRecord = (kind, id) => {
    const entry = entryOf(kind, id)
    return entry?.unsent?.accepted ?? entry?.record
  }
  await entryStore.writeEach(entries, async ({ kind, record, unsent }) => {
    const upgraded = upgradeRecord(kind, record, find)
    const accepted = unsent?.accepted && upgradeRecord(kind, unsent.accepted, findAccepted)
    const entry: Entry = { kind, record: upgraded, unsent: unsent && { ...unsent, accepted } }
    if (kind !== 'doses' || upgraded !== record) await entryStore.put(entry)
  })

  const { epoch, cursors } = entryStore.state
  if (!epoch || !cursors) return
  const revisionAt = (cursor = FIRST_CURSOR) => readCursor(cursor).revision
  const seen = Math.max(0, ...Object.values(cursors).map(revisionAt))
  const position = { epoch, seen, fetched: 0, history: revisionAt(cursors.doses) }
  entryStore.updateState({ position, epoch: undefined, cursors: undefined })
}

export async function upgradeFormat(entryStore: EntryStore, storage: RecordStorage) {
  const text = (await storage.getMany([FORMAT_KEY]))[FORMAT_KEY] ?? undefined
  const format = text === undefined ? undefined : Number(text) || 1
  if (format === RECORD_FORMAT) return
  if (format && format > RECORD_FORMAT)
    throw new Error(`The records are in format ${format}, which needs a newer release of the app`)
  if (format) {
    await entryStore.open()
    await upgradeFromFormatOne(entryStore)
    await entryStore.commit()
  }
  await storage.setMany({ [FORMAT_KEY]: String(RECORD_FORMAT) })
}
