import { type RecordKind, recordLimitOf, type StoredRecord } from './kinds'
import { isSameRecord, mergeVersions, stampAfter } from './merge'
import { type FindRecord, followParents, parentsOf } from './parents'
import { readRecord } from './read-record'
import type { RefusedRecord } from './wire'

// What a server decides about a write, apart from where it keeps the records.

export const STAMP_FIELDS = ['updatedAt', 'countedAt', 'deletedAt'] as const
export type RecordStamps = Partial<Record<(typeof STAMP_FIELDS)[number], string>>

/** Honest clocks differ by this much. Clamping within it could put a count before a dose that it followed. */
const CLOCK_TOLERANCE_MS = 2000

export interface CheckedWrite {
  records: StoredRecord[]
  refused: RefusedRecord[]
}

export function readWrite(kind: RecordKind, items: readonly { id: string }[], now: string): CheckedWrite {
  const records: StoredRecord[] = []
  const refused: RefusedRecord[] = []
  for (const item of items) {
    const reading = readRecord(kind, item, now)
    if ('record' in reading) records.push(reading.record)
    else refused.push({ id: item.id, message: reading.fault, reason: 'invalid' })
  }
  return { records, refused }
}

/** A future stamp would block every honest edit, so it becomes the present. It still beats what it would have beaten. */
export function clampStamps<Stamped extends RecordStamps>(record: Stamped, now: string, held?: RecordStamps): Stamped {
  let clamped = record
  for (const field of STAMP_FIELDS) {
    const [stamp, heldStamp] = [record[field], held?.[field]]
    const limit = heldStamp && heldStamp >= now ? stampAfter(heldStamp) : now
    const lead = stamp && stamp > limit ? Date.parse(stamp) - Date.parse(now) : 0
    if (lead > CLOCK_TOLERANCE_MS) clamped = { ...clamped, [field]: limit }
  }
  return clamped
}

export interface SettledWrite {
  /** Unless this is empty, nothing may be stored. */
  refused: RefusedRecord[]
  /** The winner for each record sent, in order. */
  answers: StoredRecord[]
  changed: StoredRecord[]
}

interface HeldRecords {
  find: FindRecord
  /** How many more of the kind the account can take. */
  room: number
}

export function settleWrite(
  kind: RecordKind,
  write: CheckedWrite,
  { find, room }: HeldRecords,
  now: string,
): SettledWrite {
  const { records } = write
  let added = 0
  const refused = [...write.refused]
  const winners = new Map<string, StoredRecord>()
  for (const record of records) {
    const held = winners.get(record.id) ?? find(kind, record.id)
    const winner = mergeVersions(kind, held, followParents(kind, clampStamps(record, now, held), find))
    winners.set(record.id, winner)
    const missing = parentsOf(kind, record).find(parent => !find(parent.kind, parent.id))
    if (missing && !('deletedAt' in winner)) {
      const message = `${missing.field}: Names no record in /${missing.kind}`
      refused.push({ id: record.id, message, reason: 'missing_parent' })
    } else if (!held && ++added > room) {
      const message = `An account holds at most ${recordLimitOf(kind)} records in /${kind}, deleted ones included`
      refused.push({ id: record.id, message, reason: 'account_full' })
    }
  }
  const changed = [...winners.values()].filter(winner => {
    const held = find(kind, winner.id)
    return !held || !isSameRecord(held, winner)
  })
  return { refused, changed, answers: records.map(record => winners.get(record.id) ?? record) }
}
