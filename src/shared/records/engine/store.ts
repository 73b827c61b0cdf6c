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
import { Ledger } from './ledger'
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
  private readonly ledger: Ledger
  private readonly lock = new Mutex()
  private phase: 'new' | 'open' | 'closed' = 'new'
  private clock = { clockOffset: 0, lastStamp: 0 }

  constructor(private readonly options: StoreOptions) {
    this.ledger = new Ledger(options.storage, options.now)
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
    return this.transact(ledger => applyChanges(ledger, changes))
  }

  /** Keeps the records' own stamps, so a repeat changes nothing. One invalid record rejects them all. */
  async merge(records: Partial<RecordSet>): Promise<Record<RecordKind, number>> {
    const stamp = this.stampNow()
    const versions = RECORD_KINDS.flatMap(kind =>
      (records[kind] ?? []).map(record => ({ kind, record: checkRecord(kind, withoutAttribution(record), stamp) })),
    )
    return this.transact(async ledger => {
      const changed = mapRecordKinds(() => 0)
      await ledger.writeEach(versions, async ({ kind, record }) => {
        if (await mergeOwnVersion(ledger, kind, record)) changed[kind]++
      })
      return changed
    })
  }

  /** `from` and `to` are milliseconds since the epoch, both included. */
  loadDays(from: number, to: number) {
    return this.transact(async ledger => {
      const { doses, readings } = await ledger.days.between(toInstant(from), toInstant(to))
      return { doses: listDoses(ledger, doses), readings }
    })
  }

  async loadDoses(from: number, to: number): Promise<Dose[]> {
    return (await this.loadDays(from, to)).doses
  }

  readAll(): Promise<RecordSet> {
    return this.transact(async ledger => {
      const entries = await ledger.everything()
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
    return this.transact(ledger => ledger.updateState({ repairedAt: undefined }))
  }

  /** `work` runs a second time if it meets an unreadable page, once that is repaired. */
  async transact<Result>(work: (ledger: Ledger) => Result | Promise<Result>): Promise<Result> {
    await this.lock.acquire()
    try {
      if (this.phase === 'closed') throw new Error('The records are closed')
      return await this.run(work).catch(async (error: unknown) => {
        if (!(error instanceof UnreadablePageError)) throw error
        this.ledger.pages.rollBack()
        await repair(this.ledger, this.options.storage)
        return this.run(work)
      })
    } finally {
      this.ledger.pages.rollBack()
      this.lock.release()
    }
  }

  private async run<Result>(work: (ledger: Ledger) => Result | Promise<Result>) {
    const { ledger } = this
    if (this.phase === 'new') await upgradeFormat(ledger, this.options.storage)
    this.phase = 'open'
    await ledger.open()
    const result = await work(ledger)
    await ledger.commit()
    ledger.days.releaseOld()
    this.clock = ledger.state
    const view = refreshView(this.view, ledger)
    if (view !== this.view) {
      this.view = view
      this.options.onView?.(view)
    }
    return result
  }
}
