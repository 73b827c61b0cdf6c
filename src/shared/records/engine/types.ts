import type {
  Membership,
  RecordEdit,
  RecordKind,
  RecordOf,
  RefusedRecord,
  RemovableKind,
  StockTotal,
  StoredRecord,
  SyncPosition,
  Used,
} from '@sklyanka/core'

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
  /** For a cabinet item, what the doses on this phone have taken since its count. */
  taken?: Used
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
  /** The latest stamp issued or seen, and the latest time that the server has confirmed. */
  lastStamp: number
  confirmedTime: number
  /** The server's clock has stepped back, and has not yet caught up with the stamps in its records. */
  isServerBehind?: boolean
  position?: SyncPosition
  /** While history is on its way, what the doses in it have taken. */
  missingUse?: StockTotal[]
  membership?: Membership
  /** Another phone or member can write to the household. */
  hasOtherWriters?: boolean
  /** What format 1 had in place of `position`. */
  epoch?: string
  cursors?: { [Kind in RecordKind]?: string }
  /** When the phone last had all that the server held, history apart. */
  lastSyncedAt?: string
  /** When an unreadable value was last set aside. */
  repairedAt?: string
}

type Unstamped<Fields, Stamped extends keyof Fields> = Omit<Fields, Stamped> & Partial<Pick<Fields, Stamped>>

type Drafts = {
  [Kind in RecordKind]: Kind extends 'cabinet'
    ? Unstamped<RecordOf<'cabinet'>, 'updatedAt' | 'countedAt'>
    : Unstamped<RecordOf<Kind>, 'updatedAt'>
}

/** A record before the store stamps it. Without `countedAt` or `takenAt`, it was counted or taken just now. */
export type RecordDraft<Kind extends RecordKind> = Drafts[Kind]

/** A whole record: a new one, or a dose. It is rejected if it would change any other that exists. */
type Save = { [Kind in RecordKind]: { kind: Kind; save: RecordDraft<Kind> } }[RecordKind]

/**
 * Changes only the fields of `set` that differ from `edit`. Setting `counted` alone counts the item now. With an id that
 * the phone does not hold, `edit` is stored too, which makes a copy.
 */
export type Edit<Kinds extends RemovableKind = RemovableKind> = {
  [Kind in Kinds]: { kind: Kind } & RecordEdit<Kind>
}[Kinds]

/** A deletion can be restored unless it is of a dose or an acknowledgement. */
export type RecordChange = Save | Edit | { kind: RecordKind; delete: string } | { kind: RemovableKind; restore: string }

export type RecordSet = { [Kind in RecordKind]: StoredRecord<Kind>[] }
