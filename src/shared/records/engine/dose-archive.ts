import {
  addDays,
  asLive,
  type Day,
  type Dose,
  isTombstone,
  RECENT_DAYS,
  recordKey,
  stockTimeOf,
  toInstant,
} from '@sklyanka/core'
import {
  dayInId,
  dayOfPage,
  dayToKeepUnder,
  doseDayPages,
  dosePage,
  dosePagesOfMonth,
  isDosePage,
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

/** Doses, a page for each day. Only recent pages and those with something unsent stay in memory. */
export class DoseArchive {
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

  recent(): Entry[] {
    return this.pages.rowsOf(this.loadedPages().filter(key => this.isRecent(key)))
  }

  all() {
    return this.read(this.pagesBetween('', LAST_DAY))
  }

  /** Those due from `from` up to and including `to`. */
  async dueBetween(from: string, to: string) {
    const near = await this.read(this.pagesBetween(addDays(utcDayOf(from), -1), addDays(utcDayOf(to), 1)))
    return liveDoses(near).filter(({ dueAt }) => dueAt >= from && dueAt <= to)
  }

  /** At least every dose that drew on stock after the instant, whenever it was due. */
  async usedAfter(instant: string) {
    const months = [...this.pages.read(MONTHS_PAGE)].filter(([, lastUse]) => lastUse >= utcDayOf(instant))
    return liveDoses(await this.read(months.flatMap(([month]) => dosePagesOfMonth(month))))
  }

  async get(id: string): Promise<Entry | undefined> {
    const day = await this.openDayOf(id)
    return day ? this.pages.read(dosePage(day)).get(recordKey('doses', id)) : undefined
  }

  async set(id: string, entry: Entry | undefined) {
    const before = await this.openDayOf(id)
    const record = entry?.record
    const day = record && (isTombstone(record) ? (before ?? utcDayOf(record.deletedAt)) : this.dayFor(record as Dose))
    if (before && before !== day) this.pages.set(dosePage(before), recordKey('doses', id), undefined)
    if (!entry || !day) return
    await this.pages.load([dosePage(day)])
    this.pages.set(dosePage(day), recordKey('doses', id), entry)
    this.index(day, entry)
  }

  index(day: Day, { kind, record }: Entry) {
    this.pages.set(doseDayPages.holding(record.id), record.id, day === dayInId(record.id) ? undefined : day)
    const dose = asLive('doses', kind, record)
    const usedOn = utcDayOf((dose && stockTimeOf(dose)) ?? '')
    const lastUse = this.pages.read(MONTHS_PAGE).get(monthOf(day))
    if (lastUse === undefined || usedOn > lastUse) this.pages.set(MONTHS_PAGE, monthOf(day), usedOn)
  }

  noteWaiting(keys: readonly string[]) {
    for (const key of keys.filter(isDosePage)) {
      this.pages.set(WAITING_PAGE, key, this.pages.rowsOf<Entry>([key]).some(entry => entry.unsent) || undefined)
    }
  }

  private dayFor = ({ id, dueAt }: Dose) => dayToKeepUnder(id, dueAt)
  private isRecent = (key: string) => dayOfPage(key) >= this.recentFrom
  private loadedPages = () => this.pages.loadedKeys().filter(isDosePage)

  private async openDayOf(id: string) {
    const indexPage = doseDayPages.holding(id)
    await this.pages.load([indexPage])
    const day = this.pages.read(indexPage).get(id) ?? dayInId(id)
    if (day) await this.pages.load([dosePage(day)])
    return day
  }

  private pagesBetween(from: Day, to: Day) {
    return [...this.pages.read(MONTHS_PAGE).keys()]
      .filter(month => month >= monthOf(from) && month <= monthOf(to))
      .sort()
      .flatMap(dosePagesOfMonth)
      .filter(key => dayOfPage(key) >= from && dayOfPage(key) <= to)
  }

  private async read(keys: readonly string[]) {
    await this.pages.load(keys)
    return this.pages.rowsOf<Entry>(keys)
  }
}
