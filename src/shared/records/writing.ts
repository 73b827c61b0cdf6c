import { type RecordKind, type RecordOf, toInstant } from '@sklyanka/core'
import uuid from 'react-native-uuid'
import { createSignal, logFailure } from '../events'
import { openStore, signedInStore } from './account'
import type { RecordChange, RecordDraft, RecordSet, RecordStore } from './engine'

const written = createSignal()
export const onLocalWrite = written.listen

async function write<Result>(work: (store: RecordStore) => Promise<Result>) {
  const result = await work(await signedInStore())
  written.emit().catch(logFailure)
  return result
}

export const newId = (): string => uuid.v4()

/** The time by the server's clock, as far as this phone knows it. Counts and taken doses are timed by it. */
export const stampNow = (): string => openStore()?.stampNow() ?? toInstant(Date.now())

/** All or nothing. Resolves once on disk, and rejects if a record is invalid or deleted, or the write fails. */
export async function commitChanges(changes: readonly RecordChange[]) {
  await write(store => store.commit(changes))
}

export async function saveRecord<Kind extends RecordKind>(kind: Kind, draft: RecordDraft<Kind>) {
  const [record] = await write(store => store.commit([{ kind, save: draft } as RecordChange]))
  return record as RecordOf<Kind>
}

/** Final: the id can never be saved again. Deleting an item ends its schedules. */
export const deleteRecord = (kind: RecordKind, id: string) => commitChanges([{ kind, delete: id }])

/** Merges records in with their own stamps, as sync would. Gives how many of each kind it changed. */
export const mergeRecords = (records: Partial<RecordSet>) => write(store => store.merge(records))

export const dismissRefusals = async (keys: readonly string[]) => (await signedInStore()).dismissRefusals(keys)
export const dismissRepairNotice = async () => (await signedInStore()).dismissRepair()
