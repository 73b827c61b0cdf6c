import {
  addDays,
  asLive,
  type Day,
  type Dose,
  isTombstone,
  type Reading,
  RECENT_DAYS,
  recordKey,
  type RecordKind,
  stockTimeOf,
  toInstant,
} from '@sklyanka/core'
import {
  dayInId,
  dayOfPage,
  dayToKeepUnder,
  dayIndexPages,
  dayPage,
  dayPagesOfMonth,
  isDayPage,
  monthOf,
  MONTHS_PAGE,
  utcDayOf,
  WAITING_PAGE,
} from './layout'
import type { Pages } from './pages'
import type { Entry } from './types'

const LAST_DAY = '9999-12-31'

export const liveDoses = (entries: readonly Entry[]): Dose[] =>
  entries.map(({ kind, record }) => asLive('doses', kind, record)).filter(dose => dose !== undefined)

export const isKeptByDay = (kind: RecordKind) => kind === 'doses' || kind === 'readings'

const timeOf = (record: Dose | Reading) => ('dueAt' in record ? record.dueAt : record.measuredAt)
/** Format 1 indexed doses by their bare ids. */
const indexNameOf = (kind: RecordKind, id: string) => (kind === 'doses' ? id : recordKey(kind, id))

/** Doses and readings, a page for each day. Only recent pages and those with something unsent stay in memory. */
export class DayArchive {
  private recentFrom = LAST_DAY

  constructor(private readonly pages: Pages) {}

  /** True if it loaded anything, as it does at start-up and after the phone's date is set back. */
  async loadRecent(now: number) {
    const from = addDays(utcDayOf(toInstant(now)), -RECENT_DAYS)
    if (from >= this.recentFrom) return false
    await this.pages.load([...this.pagesBetween(from, LAST_DAY), ...this.pages.read(WAITING_PAGE).keys()])
    this.recentFrom = from
    return true
  }

  releaseOld() {
    const waiting = this.pages.read(WAITING_PAGE)
    this.pages.release(this.loadedPages().filter(key => !this.isRecent(key) && !waiting.has(key)))
  }

  inMemory(): Entry[] {
    return this.pages.rowsOf(this.loadedPages())
  }

  recent(kind: RecordKind): Entry[] {
    return this.pages
      .rowsOf<Entry>(this.loadedPages().filter(key => this.isRecent(key)))
      .filter(entry => entry.kind === kind)
  }

  all() {
    return this.read(this.pagesBetween('', LAST_DAY))
  }

  /** Those due or measured from `from` up to and including `to`. */
  async between(from: string, to: string) {
    const near = await this.read(this.pagesBetween(addDays(utcDayOf(from), -1), addDays(utcDayOf(to), 1)))
    const isWithin = (record: Dose | Reading) => timeOf(record) >= from && timeOf(record) <= to
    const readings = near.flatMap(({ kind, record }) => asLive('readings', kind, record) ?? [])
    return { doses: liveDoses(near).filter(isWithin), readings: readings.filter(isWithin) }
  }

  /** At least every dose that drew on stock after the instant, whenever it was due. */
  async usedAfter(instant: string) {
    const months = [...this.pages.read(MONTHS_PAGE)].filter(([, lastUse]) => lastUse >= utcDayOf(instant))
    return liveDoses(await this.read(months.flatMap(([month]) => dayPagesOfMonth(month))))
  }

  async get(kind: RecordKind, id: string): Promise<Entry | undefined> {
    const day = await this.openDayOf(kind, id)
    return day ? this.pages.read(dayPage(day)).get(recordKey(kind, id)) : undefined
  }

  async set(kind: RecordKind, id: string, entry: Entry | undefined) {
    const before = await this.openDayOf(kind, id)
    const record = entry?.record
    const day =
      record && (isTombstone(record) ? (before ?? utcDayOf(record.deletedAt)) : this.dayFor(record as Dose | Reading))
    if (before && before !== day) this.pages.set(dayPage(before), recordKey(kind, id), undefined)
    if (!entry || !day) return
    await this.pages.load([dayPage(day)])
    this.pages.set(dayPage(day), recordKey(kind, id), entry)
    this.index(day, entry)
  }

  index(day: Day, { kind, record }: Entry) {
    const name = indexNameOf(kind, record.id)
    this.pages.set(dayIndexPages.holding(name), name, day === dayInId(record.id) ? undefined : day)
    const dose = asLive('doses', kind, record)
    const usedOn = utcDayOf((dose && stockTimeOf(dose)) ?? '')
    const lastUse = this.pages.read(MONTHS_PAGE).get(monthOf(day))
    if (lastUse === undefined || usedOn > lastUse) this.pages.set(MONTHS_PAGE, monthOf(day), usedOn)
  }

  noteWaiting(keys: readonly string[]) {
    for (const key of keys.filter(isDayPage)) {
      this.pages.set(WAITING_PAGE, key, this.pages.rowsOf<Entry>([key]).some(entry => entry.unsent) || undefined)
    }
  }

  private dayFor = (record: Dose | Reading) => dayToKeepUnder(record.id, timeOf(record))
  private isRecent = (key: string) => dayOfPage(key) >= this.recentFrom
  private loadedPages = () => this.pages.loadedKeys().filter(isDayPage)

  private async openDayOf(kind: RecordKind, id: string) {
    const name = indexNameOf(kind, id)
    const indexPage = dayIndexPages.holding(name)
    await this.pages.load([indexPage])
    const day = this.pages.read(indexPage).get(name) ?? dayInId(id)
    if (day) await this.pages.load([dayPage(day)])
    return day
  }

  private pagesBetween(from: Day, to: Day) {
    return [...this.pages.read(MONTHS_PAGE).keys()]
      .filter(month => month >= monthOf(from) && month <= monthOf(to))
      .sort()
      .flatMap(dayPagesOfMonth)
      .filter(key => dayOfPage(key) >= from && dayOfPage(key) <= to)
  }

  private async read(keys: readonly string[]) {
    await this.pages.load(keys)
    return this.pages.rowsOf<Entry>(keys)
  }
}
