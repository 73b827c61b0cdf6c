import { compact, mapValues } from 'es-toolkit'
import { type Dose, stockTimeOf } from '../records'
import { toInstant } from '../time'
import { OTHER_GROUPS, stampFields } from './groups'
import type { StoredRecord } from './kinds'

// The times that order a household's events: stamps, counts, and when a dose drew on stock.

/** Correct clocks can differ by this much. Correcting a smaller error could put a count before a dose that it followed. */
export const CLOCK_TOLERANCE_MS = 2000

const INSTANT_FIELDS = ['updatedAt', 'countedAt', 'removedAt', 'deletedAt'] as const
type Timed = StoredRecord & Partial<Record<(typeof INSTANT_FIELDS)[number], string> & Pick<Dose, 'stamps'>>

const drewOnStockAt = (record: StoredRecord) => ('dueAt' in record ? stockTimeOf(record) : undefined)

/** In milliseconds since the epoch. */
export function orderingTimesOf(record: Timed): number[] {
  const instants = [...INSTANT_FIELDS.map(field => record[field]), drewOnStockAt(record)]
  return compact(instants)
    .map(Date.parse)
    .concat(Object.values(record.stamps ?? {}))
}

export const latestTimeOf = (records: readonly StoredRecord[]): number =>
  records.reduce((latest, record) => Math.max(latest, ...orderingTimesOf(record)), 0)

/** Gives the same object if nothing moves. A dose keeps its `takenAt`, which people read, and gets a `countsAt`. */
export function withTimesMoved<Moved extends Timed>(record: Moved, move: (time: number) => number): Moved {
  if (orderingTimesOf(record).every(time => move(time) === time)) return record
  const moveInstant = (instant: string) => toInstant(move(Date.parse(instant)))
  const moved: Timed = { ...record }
  for (const field of INSTANT_FIELDS) if (moved[field]) moved[field] = moveInstant(moved[field])
  if (record.stamps) {
    const { [OTHER_GROUPS]: otherStamp = 0, ...byGroup } = mapValues(record.stamps, move)
    Object.assign(moved, stampFields(otherStamp, Object.entries(byGroup)))
  }
  const usedAt = drewOnStockAt(record)
  const countsAt = usedAt && moveInstant(usedAt)
  return (countsAt === drewOnStockAt(moved) ? moved : { ...moved, countsAt }) as Moved
}

/** A future stamp would win against every later edit, so it becomes the present. */
export function clampStamps<Clamped extends StoredRecord>(record: Clamped, present: string): Clamped {
  const limit = Date.parse(present)
  return withTimesMoved(record, time => (time > limit + CLOCK_TOLERANCE_MS ? limit : time))
}
