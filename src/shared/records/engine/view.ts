import {
  addUsed,
  asLive,
  type Dose,
  isListed,
  mapRecordKinds,
  type Membership,
  RECORD_KINDS,
  type RecordKind,
  type RecordOf,
  remainingStock,
  REMOVABLE_KINDS,
  removedAtOf,
  type RemovedRecord,
} from '@sklyanka/core'
import { liveDoses } from './day-archive'
import { recordPages, refusalPages } from './layout'
import type { EntryStore } from './entry-store'
import { byPhoneClock } from './stamps'
import type { RefusedChange, UnsentChange } from './types'

/** What is on disk, as screens read it. A part keeps its identity until it changes. */
export interface RecordsView {
  /** Live records: doses by due time, and the other kinds by id. Of doses and readings, only the recent ones. */
  records: { [Kind in RecordKind]: readonly RecordOf<Kind>[] }
  /** Deleted records that can be restored, the latest first. */
  removed: readonly RemovedRecord[]
  stock: ReadonlyMap<string, number>
  unsent: readonly UnsentChange[]
  refused: readonly RefusedChange[]
  lastSyncedAt: string | undefined
  /** Older doses are still to come from the server. Stock and the recent days are right without them. */
  lacksHistory: boolean
  repairedAt: string | undefined
  membership: Membership | undefined
  hasOtherWriters: boolean
}

export const EMPTY_VIEW: RecordsView = {
  records: mapRecordKinds(() => []),
  removed: [],
  stock: new Map(),
  unsent: [],
  refused: [],
  lastSyncedAt: undefined,
  lacksHistory: false,
  repairedAt: undefined,
  membership: undefined,
  hasOtherWriters: false,
}

const compareText = (one: string, other: string) => (one < other ? -1 : Number(one > other))

export const listDoses = ({ state }: EntryStore, doses: readonly Dose[]) =>
  doses
    .map(dose => byPhoneClock(dose, state.clockOffset))
    .sort((one, other) => compareText(one.dueAt, other.dueAt) || compareText(one.id, other.id))

function listRecords(entryStore: EntryStore, kind: RecordKind) {
  const entries = entryStore.entriesOf(kind)
  if (kind === 'doses') return listDoses(entryStore, liveDoses(entries))
  const records = entries.map(entry => entry.record).filter(isListed)
  return records.sort((one, other) => compareText(one.id, other.id))
}

function listRemoved(entryStore: EntryStore) {
  const entries = entryStore.pages.rowsOf(recordPages.all).filter(({ record }) => removedAtOf(record))
  const removed = entries.map(({ kind, record }) => ({ kind, record }) as RemovedRecord)
  return removed.sort((one, other) => compareText(other.record.removedAt, one.record.removedAt))
}

function listStock(entryStore: EntryStore) {
  const stock = new Map<string, number>()
  const missingUse = new Map(entryStore.state.missingUse?.map(total => [total.id, total]))
  for (const { kind, record, taken = [] } of entryStore.entriesOf('cabinet')) {
    const item = asLive('cabinet', kind, record)
    if (!item || !isListed(item)) continue
    const missing = missingUse.get(item.id)
    stock.set(
      item.id,
      remainingStock(item, missing?.countedAt === item.countedAt ? addUsed(taken, missing.used) : taken),
    )
  }
  return stock
}

const listUnsent = (entryStore: EntryStore): UnsentChange[] =>
  entryStore
    .unsent()
    .map(({ kind, record, unsent }) => ({ kind, record, previous: unsent?.accepted, since: unsent?.since ?? '' }))
    .sort((one, other) => compareText(one.since, other.since))

const listRefused = (entryStore: EntryStore) =>
  entryStore.pages.rowsOf(refusalPages.all).sort((one, other) => compareText(other.refusedAt, one.refusedAt))

export function refreshView(view: RecordsView, entryStore: EntryStore): RecordsView {
  const { stale } = entryStore
  const { lastSyncedAt, repairedAt, position, missingUse, membership, hasOtherWriters = false } = entryStore.state
  const lacksHistory = position?.history !== undefined || !!missingUse
  const progress = { lastSyncedAt, repairedAt, membership, hasOtherWriters, lacksHistory }
  if (stale.size === 0 && Object.entries(progress).every(([part, value]) => Reflect.get(view, part) === value))
    return view

  const listOf = (kind: RecordKind) => (stale.has(kind) ? listRecords(entryStore, kind) : view.records[kind])
  const records = RECORD_KINDS.some(kind => stale.has(kind)) ? mapRecordKinds(listOf) : view.records
  const fresh = {
    records: records as RecordsView['records'],
    removed: REMOVABLE_KINDS.some(kind => stale.has(kind)) ? listRemoved(entryStore) : view.removed,
    stock: stale.has('stock') || stale.has('cabinet') ? listStock(entryStore) : view.stock,
    unsent: stale.has('unsent') ? listUnsent(entryStore) : view.unsent,
    refused: stale.has('refused') ? listRefused(entryStore) : view.refused,
    ...progress,
  }
  stale.clear()
  return fresh
}
