import {
  type Dose,
  mapRecordKinds,
  RECORD_KINDS,
  type RecordKind,
  type StoredRecord,
  toInstant,
  withoutAttribution,
} from '@sklyanka/core'
import { Mutex } from 'es-toolkit'
import { upgradeFormat } from './format'
import { refusalPages } from './layout'
import { EntryStore } from './entry-store'
import { applyChanges, checkRecord, mergeOwnVersion } from './local-changes'
import { UnreadablePageError } from './pages'
import { repair } from './repair'
import type { RecordChange, RecordSet, RecordStorage } from './types'
import { EMPTY_VIEW, listDoses, type RecordsView, refreshView } from './view'

export interface StoreOptions {
  /** This household's own storage. */
  storage: RecordStorage
  now: () => number
  onView?: (view: RecordsView) => void
}

/** One household's records on this phone. Work runs one piece at a time, and the view shows only what has reached the disk. */
export class RecordStore {
  view = EMPTY_VIEW
  private readonly entryStore: EntryStore
  private readonly lock = new Mutex()
  private phase: 'new' | 'open' | 'closed' = 'new'
  private clock = { clockOffset: 0, lastStamp: 0 }

  constructor(private readonly options: StoreOptions) {
    this.entryStore = new EntryStore(options.storage, options.now)
  }

  /** Any other call opens the store too. After a failure it can be tried again. */
  open() {
    return this.transact(() => undefined)
  }

  /** Resolves once the last write has ended. Later work is rejected. */
  async close() {
    await this.lock.acquire()
    this.phase = 'closed'
    this.lock.release()
  }

  stampNow(): string {
    const { clockOffset, lastStamp } = this.clock
    return toInstant(Math.max(this.options.now() + clockOffset, lastStamp + 1))
  }

  commit(changes: readonly RecordChange[]): Promise<StoredRecord[]> {
    return this.transact(entryStore => applyChanges(entryStore, changes))
  }

  /** Keeps the records' own stamps, so a repeat changes nothing. One invalid record rejects them all. */
  async merge(records: Partial<RecordSet>): Promise<Record<RecordKind, number>> {
    const stamp = this.stampNow()
    const versions = RECORD_KINDS.flatMap(kind =>
      (records[kind] ?? []).map(record => ({ kind, record: checkRecord(kind, withoutAttribution(record), stamp) })),
    )
    return this.transact(async entryStore => {
      const changed = mapRecordKinds(() => 0)
      await entryStore.writeEach(versions, async ({ kind, record }) => {
        if (await mergeOwnVersion(entryStore, kind, record)) changed[kind]++
      })
      return changed
    })
  }

  /** `from` and `to` are milliseconds since the epoch, both included. */
  loadDays(from: number, to: number) {
    return this.transact(async entryStore => {
      const { doses, readings } = await entryStore.days.between(toInstant(from), toInstant(to))
      return { doses: listDoses(entryStore, doses), readings }
    })
  }

  async loadDoses(from: number, to: number): Promise<Dose[]> {
    return (await this.loadDays(from, to)).doses
  }

  readAll(): Promise<RecordSet> {
    return this.transact(async entryStore => {
      const entries = await entryStore.everything()
      return mapRecordKinds(kind =>
        entries.filter(entry => entry.kind === kind).map(({ record }) => record),
      ) as RecordSet
    })
  }

  dismissRefusals(keys: readonly string[]) {
    return this.transact(({ pages, stale }) => {
      for (const key of keys) pages.set(refusalPages.holding(key), key, undefined)
      stale.add('refused')
    })
  }

  dismissRepair() {
    return this.transact(entryStore => entryStore.updateState({ repairedAt: undefined }))
  }

  /** `work` runs a second time if it meets an unreadable page, once that is repaired. */
  async transact<Result>(work: (entryStore: EntryStore) => Result | Promise<Result>): Promise<Result> {
    await this.lock.acquire()
    try {
      if (this.phase === 'closed') throw new Error('The records are closed')
      return await this.run(work).catch(async (error: unknown) => {
        if (!(error instanceof UnreadablePageError)) throw error
        this.entryStore.pages.rollBack()
        await repair(this.entryStore, this.options.storage)
        return this.run(work)
      })
    } finally {
      this.entryStore.pages.rollBack()
      this.lock.release()
    }
  }

  private async run<Result>(work: (entryStore: EntryStore) => Result | Promise<Result>) {
    const { entryStore } = this
    if (this.phase === 'new') await upgradeFormat(entryStore, this.options.storage)
    this.phase = 'open'
    await entryStore.open()
    const result = await work(entryStore)
    await entryStore.commit()
    entryStore.days.releaseOld()
    this.clock = entryStore.state
    const view = refreshView(this.view, entryStore)
    if (view !== this.view) {
      this.view = view
      this.options.onView?.(view)
    }
    return result
  }
}
