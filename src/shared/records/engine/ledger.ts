import {
  asLive,
  type CabinetItem,
  type FindRecord,
  RECORD_KINDS,
  type RecordKind,
  usedSinceCount,
} from '@sklyanka/core'
import { DoseArchive } from './dose-archive'
import { MONTHS_PAGE, recordPages, refusalPages, rowName, STATE_PAGE, WAITING_PAGE } from './layout'
import { MAX_KEYS_PER_CALL, Pages } from './pages'
import type { Entry, RecordStorage, SyncState } from './types'

const STATE_ROW = 'sync'
const FIRST_STATE: SyncState = { clockOffset: 0, lastStamp: 0, confirmedTime: 0, cursors: {} }

export const STARTUP_PAGES = [STATE_PAGE, MONTHS_PAGE, WAITING_PAGE, ...recordPages.all, ...refusalPages.all]

// Leaves room for what one more step and the totals can touch.
const MAX_PAGES_BEFORE_WRITING = MAX_KEYS_PER_CALL - STARTUP_PAGES.length - 3

/** What the screens' view has to read again. */
export type Stale = RecordKind | 'stock' | 'unsent' | 'refused'

/** Entries by kind and id. It keeps each item's running total of doses true, in the same write as what changed it. */
export class Ledger {
  readonly pages: Pages
  readonly doses: DoseArchive
  readonly stale = new Set<Stale>()

  constructor(
    storage: RecordStorage,
    readonly now: () => number,
  ) {
    this.pages = new Pages(storage)
    this.doses = new DoseArchive(this.pages)
    this.markAllStale()
  }

  markAllStale() {
    for (const part of [...RECORD_KINDS, 'stock', 'unsent', 'refused'] as const) this.stale.add(part)
  }

  async open() {
    await this.pages.load(STARTUP_PAGES)
    if (await this.doses.loadRecent(this.now())) this.stale.add('doses')
  }

  get state(): SyncState {
    return this.pages.read(STATE_PAGE).get(STATE_ROW) ?? FIRST_STATE
  }

  updateState(change: Partial<SyncState>) {
    const { state } = this
    const differs = Object.entries(change).some(([field, value]) => Reflect.get(state, field) !== value)
    if (differs) this.pages.set(STATE_PAGE, STATE_ROW, { ...state, ...change })
  }

  /** Of doses, only the recent ones. */
  entriesOf(kind: RecordKind): Entry[] {
    if (kind === 'doses') return this.doses.recent()
    return this.pages.rowsOf(recordPages.all).filter(entry => entry.kind === kind)
  }

  unsent(): Entry[] {
    return [...this.pages.rowsOf(recordPages.all), ...this.doses.inMemory()].filter(entry => entry.unsent)
  }

  async everything(): Promise<Entry[]> {
    return this.pages.rowsOf(recordPages.all).concat(await this.doses.all())
  }

  /** Finds any record that can be a parent, all of which are in memory. */
  findParent: FindRecord = (kind, id) => this.entryInMemory(kind, id)?.record

  async get(kind: RecordKind, id: string): Promise<Entry | undefined> {
    return kind === 'doses' ? this.doses.get(id) : this.entryInMemory(kind, id)
  }

  async put(entry: Entry) {
    await this.replace(entry.kind, entry.record.id, entry)
  }

  async remove(kind: RecordKind, id: string) {
    await this.replace(kind, id, undefined)
  }

  /** All in one write, unless the doses span more days than one write can hold: then in several, in order. */
  async writeEach<Step>(steps: readonly Step[], apply: (step: Step) => Promise<unknown>) {
    for (const step of steps) {
      if (this.pages.editedCount >= MAX_PAGES_BEFORE_WRITING) await this.commit()
      await apply(step)
    }
  }

  async commit() {
    if (this.stale.has('cabinet')) await this.total(this.entriesOf('cabinet').filter(({ used }) => used === undefined))
    this.doses.noteWaiting(this.pages.editedKeys())
    await this.pages.commit()
  }

  /** Adds up these items' doses afresh, reading only as far back as the oldest of their counts. */
  async total(entries: readonly Entry[]) {
    const totals = new Map<string, { entry: Entry; item: CabinetItem; used: number }>()
    for (const entry of entries) {
      const item = asLive('cabinet', entry.kind, entry.record)
      if (item) totals.set(item.id, { entry, item, used: 0 })
    }
    const [oldestCount] = Array.from(totals.values(), ({ item }) => item.countedAt).sort()
    for (const dose of oldestCount ? await this.doses.usedAfter(oldestCount) : []) {
      const total = totals.get(dose.itemId ?? '')
      if (total) total.used += usedSinceCount(total.item, [dose])
    }
    totals.forEach(({ entry, used }) => this.setUsed(entry, used))
  }

  private entryInMemory(kind: RecordKind, id: string) {
    return this.pages.read(recordPages.holding(id)).get(rowName(kind, id))
  }

  private async replace(kind: RecordKind, id: string, entry: Entry | undefined) {
    const before = await this.get(kind, id)
    if (before?.record !== entry?.record) this.stale.add(kind)
    if (before?.unsent || entry?.unsent) this.stale.add('unsent')
    if (kind === 'doses') {
      await this.doses.set(id, entry)
      if (before?.record === entry?.record) return
      this.countDose(before, -1)
      this.countDose(entry, 1)
    } else {
      const [oldItem, item] = [asLive('cabinet', kind, before?.record), asLive('cabinet', kind, entry?.record)]
      // A new count leaves the total unset, and `commit` adds it up.
      const used = item && oldItem?.countedAt === item.countedAt ? before?.used : undefined
      this.pages.set(recordPages.holding(id), rowName(kind, id), entry && { ...entry, used })
    }
  }

  private countDose(entry: Entry | undefined, sign: 1 | -1) {
    const dose = asLive('doses', 'doses', entry?.record)
    const itemEntry = dose?.itemId === undefined ? undefined : this.entryInMemory('cabinet', dose.itemId)
    const item = asLive('cabinet', 'cabinet', itemEntry?.record)
    if (!dose || !item || itemEntry?.used === undefined) return
    const used = usedSinceCount(item, [dose])
    if (used) this.setUsed(itemEntry, itemEntry.used + sign * used)
  }

  private setUsed(entry: Entry, used: number) {
    const { id } = entry.record
    this.pages.set(recordPages.holding(id), rowName('cabinet', id), { ...entry, used })
    this.stale.add('stock')
  }
}
