import {
  addUsed,
  asLive,
  type CabinetItem,
  type Dose,
  type FindRecord,
  packsOf,
  RECORD_KINDS,
  recordKey,
  type RecordKind,
  removedAtOf,
  type Used,
  usedSinceCount,
} from '@sklyanka/core'
import { DayArchive, isKeptByDay } from './day-archive'
import { MONTHS_PAGE, recordPages, refusalPages, STATE_PAGE, WAITING_PAGE } from './layout'
import { MAX_KEYS_PER_CALL, Pages } from './pages'
import type { Entry, RecordStorage, SyncState } from './types'

const STATE_ROW = 'sync'
const FIRST_STATE: SyncState = { clockOffset: 0, lastStamp: 0, confirmedTime: 0 }

export const STARTUP_PAGES = [STATE_PAGE, MONTHS_PAGE, WAITING_PAGE, ...recordPages.all, ...refusalPages.all]

// Leaves room for what one more step and the totals can touch.
const MAX_PAGES_BEFORE_WRITING = MAX_KEYS_PER_CALL - STARTUP_PAGES.length - 3

/** What the screens' view has to read again. */
export type Stale = RecordKind | 'stock' | 'unsent' | 'refused'

/** Entries by kind and id. It keeps each item's running total of doses true, in the same write as what changed it. */
export class EntryStore {
  readonly pages: Pages
  readonly days: DayArchive
  readonly stale = new Set<Stale>()

  constructor(
    storage: RecordStorage,
    readonly now: () => number,
  ) {
    this.pages = new Pages(storage)
    this.days = new DayArchive(this.pages)
    this.markAllStale()
  }

  markAllStale() {
    for (const part of [...RECORD_KINDS, 'stock', 'unsent', 'refused'] as const) this.stale.add(part)
  }

  async open() {
    await this.pages.load(STARTUP_PAGES)
    if (await this.days.loadRecent(this.now())) this.stale.add('doses')
  }

  get state(): SyncState {
    return this.pages.read(STATE_PAGE).get(STATE_ROW) ?? FIRST_STATE
  }

  updateState(change: Partial<SyncState>) {
    const { state } = this
    const differs = Object.entries(change).some(([field, value]) => Reflect.get(state, field) !== value)
    if (differs) this.pages.set(STATE_PAGE, STATE_ROW, { ...state, ...change })
  }

  /** Of doses and readings, only the recent ones. */
  entriesOf(kind: RecordKind): Entry[] {
    if (isKeptByDay(kind)) return this.days.recent(kind)
    return this.pages.rowsOf(recordPages.all).filter(entry => entry.kind === kind)
  }

  unsent(): Entry[] {
    return [...this.pages.rowsOf(recordPages.all), ...this.days.inMemory()].filter(entry => entry.unsent)
  }

  async everything(): Promise<Entry[]> {
    return this.pages.rowsOf(recordPages.all).concat(await this.days.all())
  }

  /** Finds any record that can be a parent, all of which are in memory. */
  findParent: FindRecord = (kind, id) => this.entryInMemory(kind, id)?.record

  async get(kind: RecordKind, id: string): Promise<Entry | undefined> {
    return this.entryInMemory(kind, id) ?? (isKeptByDay(kind) ? this.days.get(kind, id) : undefined)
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
    await this.totalRecounted()
    this.days.noteWaiting(this.pages.editedKeys())
    await this.pages.commit()
  }

  async totalRecounted() {
    if (this.stale.has('cabinet')) await this.total(this.entriesOf('cabinet').filter(({ taken }) => !taken))
  }

  /** Adds up these items' doses afresh, reading only as far back as the oldest of their counts. */
  async total(entries: readonly Entry[]) {
    const totals = new Map<string, { entry: Entry; item: CabinetItem; doses: Dose[] }>()
    for (const entry of entries) {
      const item = asLive('cabinet', entry.kind, entry.record)
      if (item) totals.set(item.id, { entry, item, doses: [] })
    }
    const [oldestCount] = Array.from(totals.values(), ({ item }) => item.countedAt).sort()
    for (const dose of oldestCount ? await this.days.usedAfter(oldestCount) : [])
      for (const id of packsOf(dose)) totals.get(id)?.doses.push(dose)
    totals.forEach(({ entry, item, doses }) => this.setTaken(entry, usedSinceCount(item, doses)))
  }

  /** For any record that is not kept by day. */
  entryInMemory(kind: RecordKind, id: string) {
    return this.pages.read(recordPages.holding(id)).get(recordKey(kind, id))
  }

  private async replace(kind: RecordKind, id: string, entry: Entry | undefined) {
    const before = await this.get(kind, id)
    if (before?.record !== entry?.record) this.stale.add(kind)
    if (before?.unsent || entry?.unsent) this.stale.add('unsent')
    if (isKeptByDay(kind)) {
      // A removed one is kept with the other kinds, so that it can be listed for restoring whatever its day.
      const removed = entry && removedAtOf(entry.record) ? entry : undefined
      await this.days.set(kind, id, removed ? undefined : entry)
      this.pages.set(recordPages.holding(id), recordKey(kind, id), removed)
      if (kind !== 'doses' || before?.record === entry?.record) return
      this.countDose(before, -1)
      this.countDose(entry, 1)
    } else {
      const [oldItem, item] = [asLive('cabinet', kind, before?.record), asLive('cabinet', kind, entry?.record)]
      // A new count leaves the total unset, and `commit` adds it up.
      const taken = item && oldItem?.countedAt === item.countedAt ? before?.taken : undefined
      this.pages.set(recordPages.holding(id), recordKey(kind, id), entry && { ...entry, taken })
    }
  }

  private countDose(entry: Entry | undefined, sign: 1 | -1) {
    const dose = asLive('doses', 'doses', entry?.record)
    if (!dose) return
    for (const id of packsOf(dose)) {
      const itemEntry = this.entryInMemory('cabinet', id)
      const item = asLive('cabinet', 'cabinet', itemEntry?.record)
      const used = item ? usedSinceCount(item, [dose]) : []
      if (itemEntry?.taken && used.length > 0) this.setTaken(itemEntry, addUsed(itemEntry.taken, used, sign))
    }
  }

  private setTaken(entry: Entry, taken: Used) {
    const { id } = entry.record
    this.pages.set(recordPages.holding(id), recordKey('cabinet', id), { ...entry, taken })
    this.stale.add('stock')
  }
}
