import type { RecordKind, RecordOf, RefusedRecord, StoredRecord } from '@sklyanka/core'

/** The part of async-storage that the engine uses. `setMany` must be one transaction. */
export interface RecordStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>
  setMany(entries: Record<string, string>): Promise<void>
  getAllKeys(): Promise<string[]>
}

/** A record with its bookkeeping. They share a value on disk, so they cannot be written apart. */
export interface Entry {
  kind: RecordKind
  record: StoredRecord
  unsent?: {
    since: string
    /** The server's last known version, which comes back if this one is refused. */
    accepted?: StoredRecord
  }
  /** For a cabinet item, the thousandths taken since its count. */
  used?: number
}

export interface UnsentChange {
  kind: RecordKind
  record: StoredRecord
  /** What it replaced, which is all that says what a deleted record was. */
  previous?: StoredRecord
  since: string
}

export interface RefusedChange extends Omit<UnsentChange, 'since'>, Omit<RefusedRecord, 'id'> {
  key: string
  refusedAt: string
}

export interface SyncState {
  /** The server's clock less the phone's, in milliseconds. */
  clockOffset: number
  /** The latest stamp issued or seen, and the latest time that the server has vouched for. */
  lastStamp: number
  confirmedTime: number
  epoch?: string
  cursors: { [Kind in RecordKind]?: string }
  lastSyncedAt?: string
  /** When an unreadable value was last set aside. */
  repairedAt?: string
}

type Unstamped<Fields, Stamped extends keyof Fields> = Omit<Fields, Stamped> & Partial<Pick<Fields, Stamped>>

type Drafts = {
  [Kind in RecordKind]: Kind extends 'cabinet'
    ? Unstamped<RecordOf<'cabinet'>, 'updatedAt' | 'counted' | 'countedAt'>
    : Unstamped<RecordOf<Kind>, 'updatedAt'>
}

/**
 * A record before the store stamps it. An item with `counted` and no `countedAt` was counted just now; one without
 * `counted` keeps its count. A taken dose without `takenAt` was taken just now.
 */
export type RecordDraft<Kind extends RecordKind> = Drafts[Kind]

export type RecordChange =
  { [Kind in RecordKind]: { kind: Kind; save: RecordDraft<Kind> } }[RecordKind] | { kind: RecordKind; delete: string }

export type RecordSet = { [Kind in RecordKind]: StoredRecord<Kind>[] }
