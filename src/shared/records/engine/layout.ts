import { type Day, dayFromParts, daysBetween } from '@sklyanka/core'
import { isPlainObject, range } from 'es-toolkit'
import type { Entry, RefusedChange, SyncState } from './types'

// Where things lie on disk. Every value is a page of named rows. Changing a key, a count or the hash is a new format.

export type PageKey<Row> = string & { readonly row?: Row }

function hashedPages<Row>(family: string, count: number) {
  const keyAt = (index: number): PageKey<Row> => `${family}/${index}`
  return {
    all: range(count).map(keyAt),
    holding(name: string) {
      let hash = 0
      for (let index = 0; index < name.length; index++) hash = (hash * 31 + name.charCodeAt(index)) % 1_000_003
      return keyAt(hash % count)
    },
  }
}

/** All that is not kept by day. A fixed set of keys can be read at start-up without listing the history's. */
export const recordPages = hashedPages<Entry>('records', 64)
export const refusalPages = hashedPages<RefusedChange>('refused', 8)
/** The day of each dose or reading that is not kept under the day in its id. */
export const dayIndexPages = hashedPages<Day>('dose-days', 64)
export const STATE_PAGE: PageKey<SyncState> = 'state'
/** Each month that has day pages, with the last day on which a dose in them drew on stock. */
export const MONTHS_PAGE: PageKey<Day> = 'months'
/** The day pages that hold something unsent. */
export const WAITING_PAGE: PageKey<true> = 'waiting'

/** Readings lie in these pages too. */
const DAY_PAGE_PREFIX = 'doses/'
export const dayPage = (day: Day): PageKey<Entry> => DAY_PAGE_PREFIX + day
export const isDayPage = (key: string) => key.startsWith(DAY_PAGE_PREFIX)
export const dayOfPage = (key: string): Day => key.slice(DAY_PAGE_PREFIX.length)
export const dayPagesOfMonth = (month: string) =>
  range(1, 32).map(day => dayPage(`${month}-${String(day).padStart(2, '0')}`))

export const utcDayOf = (instant: string): Day => instant.slice(0, 10)
export const monthOf = (day: Day) => day.slice(0, 7)

export function dayInId(id: string): Day | undefined {
  const parts = /(\d{4})-(\d\d)-(\d\d)/.exec(id)
  return parts ? dayFromParts(Number(parts[1]), Number(parts[2]), Number(parts[3])) : undefined
}

/** The day in the record's id, which finds it with no index, or else the day of `dueAt` if that is over a day away. */
export function dayToKeepUnder(id: string, dueAt: string): Day {
  const named = dayInId(id)
  return named && Math.abs(daysBetween(named, utcDayOf(dueAt))) <= 1 ? named : utcDayOf(dueAt)
}

const holdsRecord = (row: unknown) =>
  isPlainObject(row) &&
  typeof row.kind === 'string' &&
  typeof row.record?.id === 'string' &&
  typeof row.record.updatedAt === 'string'

const isSyncState = (row: unknown) =>
  isPlainObject(row) && [row.clockOffset, row.lastStamp, row.confirmedTime].every(Number.isFinite)

export function isWellFormedRow(key: string, row: unknown) {
  if (key === STATE_PAGE) return isSyncState(row)
  if (key === WAITING_PAGE) return row === true
  return key === MONTHS_PAGE || key.startsWith('dose-days/') ? typeof row === 'string' : holdsRecord(row)
}
