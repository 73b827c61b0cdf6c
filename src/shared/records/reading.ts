import { type Dose, RECORD_KINDS, type RecordKind, type RecordOf } from '@sklyanka/core'
import { createSignal, logFailure } from '../events'
import { currentAccount, type RecordsState, signedInStore, useRecordsState } from './account'

/** Doses are too many to list whole: see `useRecentDoses` and `loadDoses`. */
export type ListedKind = Exclude<RecordKind, 'doses'>

const indexes = new WeakMap<readonly RecordOf[], ReadonlyMap<string, RecordOf>>()

function findIn<Kind extends RecordKind>({ records }: RecordsState, kind: Kind, id: string | undefined) {
  if (id === undefined) return undefined
  const list: readonly RecordOf[] = records[kind]
  const index = indexes.get(list) ?? new Map(list.map(record => [record.id, record]))
  indexes.set(list, index)
  return index.get(id) as RecordOf<Kind> | undefined
}

export const useRecords = <Kind extends ListedKind>(kind: Kind): readonly RecordOf<Kind>[] =>
  useRecordsState(state => state.records[kind])
export const getRecords = <Kind extends ListedKind>(kind: Kind): readonly RecordOf<Kind>[] =>
  useRecordsState.getState().records[kind]

/** Undefined for a deleted record, and for a dose that is not recent. */
export const useRecord = <Kind extends RecordKind>(kind: Kind, id: string | undefined) =>
  useRecordsState(state => findIn(state, kind, id))
export const getRecord = <Kind extends RecordKind>(kind: Kind, id: string | undefined) =>
  findIn(useRecordsState.getState(), kind, id)

/** Stored doses of at least the last 15 days and everything later, by due time. */
export const useRecentDoses = () => useRecordsState(state => state.records.doses)
export const getRecentDoses = () => useRecordsState.getState().records.doses

/** Stored doses due from `from` to `to`, both included, in milliseconds since the epoch. */
export const loadDoses = async (from: number, to: number): Promise<Dose[]> =>
  (await currentAccount())?.store.loadDoses(from, to) ?? []

/** What remains of each item, by its id. */
export const useStock = () => useRecordsState(state => state.stock)
export const getStock = () => useRecordsState.getState().stock

/** The whole history, with tombstones: a past dose needs its deleted item's to be accepted in another account. */
export const readAllRecords = async () => (await signedInStore()).readAll()

/** Whether a record is deleted and whether it is unsent. Undefined for an id that this phone does not hold. */
export const recordStanding = async (kind: RecordKind, id: string) => (await signedInStore()).standingOf(kind, id)

const recordsChanged = createSignal<readonly RecordKind[]>()

/** Fires with the kinds that changed: after a save, a sync that brought something, opening, and a change of user. */
export const onRecordsChange = recordsChanged.listen

useRecordsState.subscribe(({ records }, previous) => {
  const kinds = RECORD_KINDS.filter(kind => records[kind] !== previous.records[kind])
  if (kinds.length > 0) recordsChanged.emit(kinds).catch(logFailure)
})
