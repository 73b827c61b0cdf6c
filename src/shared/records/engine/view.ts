import {
  asLive,
  type Dose,
  isTombstone,
  mapRecordKinds,
  RECORD_KINDS,
  type RecordKind,
  type RecordOf,
  remainingStock,
} from '@sklyanka/core'
import { liveDoses } from './dose-archive'
import { refusalPages } from './layout'
import type { Ledger } from './ledger'
import { byPhoneClock } from './stamps'
import type { RefusedChange, UnsentChange } from './types'

/** What is on disk, as screens read it. A part keeps its identity until it changes. */
export interface RecordsView {
  /** Live records: doses, only the recent ones, by due time, and the other kinds by id. */
  records: { [Kind in RecordKind]: readonly RecordOf<Kind>[] }
  stock: ReadonlyMap<string, number>
  unsent: readonly UnsentChange[]
  refused: readonly RefusedChange[]
  lastSyncedAt: string | undefined
  repairedAt: string | undefined
}

export const EMPTY_VIEW: RecordsView = {
  records: mapRecordKinds(() => []),
  stock: new Map(),
  unsent: [],
  refused: [],
  lastSyncedAt: undefined,
  repairedAt: undefined,
}

const compareText = (one: string, other: string) => (one < other ? -1 : Number(one > other))

export const listDoses = ({ state }: Ledger, doses: readonly Dose[]) =>
  doses
    .map(dose => byPhoneClock(dose, state.clockOffset))
    .sort((one, other) => compareText(one.dueAt, other.dueAt) || compareText(one.id, other.id))

function listRecords(ledger: Ledger, kind: RecordKind) {
  const entries = ledger.entriesOf(kind)
  if (kind === 'doses') return listDoses(ledger, liveDoses(entries))
  const records = entries.map(entry => entry.record).filter(record => !isTombstone(record))
  return records.sort((one, other) => compareText(one.id, other.id))
}

function listStock(ledger: Ledger) {
  const stock = new Map<string, number>()
  for (const { kind, record, used = 0 } of ledger.entriesOf('cabinet')) {
    const item = asLive('cabinet', kind, record)
    if (item) stock.set(item.id, remainingStock(item, used))
  }
  return stock
}

const listUnsent = (ledger: Ledger): UnsentChange[] =>
  ledger
    .unsent()
    .map(({ kind, record, unsent }) => ({ kind, record, previous: unsent?.accepted, since: unsent?.since ?? '' }))
    .sort((one, other) => compareText(one.since, other.since))

const listRefused = (ledger: Ledger) =>
  ledger.pages.rowsOf(refusalPages.all).sort((one, other) => compareText(other.refusedAt, one.refusedAt))

export function refreshView(view: RecordsView, ledger: Ledger): RecordsView {
  const { stale } = ledger
  const { lastSyncedAt, repairedAt } = ledger.state
  if (stale.size === 0 && lastSyncedAt === view.lastSyncedAt && repairedAt === view.repairedAt) return view

  const listOf = (kind: RecordKind) => (stale.has(kind) ? listRecords(ledger, kind) : view.records[kind])
  const records = RECORD_KINDS.some(kind => stale.has(kind)) ? mapRecordKinds(listOf) : view.records
  const fresh = {
    records: records as RecordsView['records'],
    stock: stale.has('stock') || stale.has('cabinet') ? listStock(ledger) : view.stock,
    unsent: stale.has('unsent') ? listUnsent(ledger) : view.unsent,
    refused: stale.has('refused') ? listRefused(ledger) : view.refused,
    lastSyncedAt,
    repairedAt,
  }
  stale.clear()
  return fresh
}
