import { toInstant } from '../time'
import { attributeDose } from './attribution'
import { asLive, isTombstone, type RecordKind, recordLimitOf, RECORD_KINDS, type StoredRecord } from './kinds'
import { isSameRecord, mergeVersions, stampAfter } from './merge'
import { type FindRecord, followParents, parentsOf, recordKey } from './parents'
import { readRecord } from './read-record'
import { clampStamps, CLOCK_TOLERANCE_MS, latestTimeOf } from './times'
import { upgradeRecord } from './upgrade'
import type { RefusedRecord } from './wire'

// What a server decides about a write, apart from where it keeps the records.

export interface KindedRecord {
  kind: RecordKind
  record: StoredRecord
}

export interface CheckedWrite {
  /** Parents first. `isEcho` marks a tombstone that the server itself gave out for a removed record. */
  records: (KindedRecord & { isEcho?: boolean })[]
  refused: (RefusedRecord & { kind: RecordKind })[]
  /** From a client that may know only the spec's fields. */
  needsUpgrade?: boolean
  /** The account that sent it. Absent from the server's own writes. */
  senderId?: string
}

export type SentRecords = { [Kind in RecordKind]?: readonly { id: string }[] }

/** Stands for a stamp that the client left out. Like any future one, it becomes the present when the write is settled. */
const UNSTAMPED = '2199-12-31T00:00:00.000Z'

export function readWrite(sent: SentRecords): CheckedWrite {
  const write: CheckedWrite = { records: [], refused: [] }
  for (const kind of RECORD_KINDS) {
    for (const item of sent[kind] ?? []) {
      const reading = readRecord(kind, item, UNSTAMPED)
      if ('fault' in reading) write.refused.push({ kind, id: item.id, message: reading.fault, reason: 'invalid' })
      else write.records.push({ kind, ...reading, isEcho: 'restorable' in item && isTombstone(reading.record) })
    }
  }
  return write
}

/** `latestStamp` is the latest time in the household's records. It is ahead of `now` after the server's clock steps back. */
export interface HouseholdClock {
  now: number
  latestStamp: number
}

const presentOf = ({ now, latestStamp }: HouseholdClock) => Math.max(now, latestStamp + 1)

export const isAheadOfClock = ({ records }: CheckedWrite, clock: HouseholdClock): boolean =>
  latestTimeOf(records.map(({ record }) => record)) > presentOf(clock) + CLOCK_TOLERANCE_MS

export const deletesAnItem = ({ records }: CheckedWrite): boolean =>
  records.some(({ kind, record }) => kind === 'cabinet' && isTombstone(record))

export interface SettledWrite {
  refused: CheckedWrite['refused']
  /** What is now stored, for each record that was not refused. */
  answers: KindedRecord[]
  changes: (KindedRecord & { before: StoredRecord | undefined })[]
  latestStamp: number
}

interface HeldRecords {
  find: FindRecord
  /** How many more of the kind the household can take. */
  roomFor(kind: RecordKind): number
  /** Needed only if the write `deletesAnItem`. */
  schedules: readonly StoredRecord[]
}

function faultOf(kind: RecordKind, merged: StoredRecord, isMix: boolean, find: FindRecord) {
  const missing = parentsOf(kind, merged).find(parent => !find(parent.kind, parent.id))
  if (missing) return { message: `${missing.field}: Names no record in /${missing.kind}`, reason: 'missing_parent' }
  // Two valid versions can together pass a limit of size.
  const reading = isMix ? readRecord(kind, merged, merged.updatedAt) : {}
  return 'fault' in reading ? { message: String(reading.fault), reason: 'invalid' } : undefined
}

const noRoomFor = (kind: RecordKind) => ({
  message: `An account holds at most ${recordLimitOf(kind)} records in /${kind}, deleted ones included`,
  reason: 'account_full',
})

export function settleWrite(write: CheckedWrite, held: HeldRecords, clock: HouseholdClock): SettledWrite {
  const present = toInstant(presentOf(clock))
  const refused = [...write.refused]
  const answered: string[] = []
  const added = new Map<RecordKind, number>()
  const winners = new Map<string, KindedRecord>()
  const find: FindRecord = (kind, id) => winners.get(recordKey(kind, id))?.record ?? held.find(kind, id)

  for (const { kind, record, isEcho } of write.records) {
    const before = find(kind, record.id)
    const clamped = clampStamps(record, before && before.updatedAt >= present ? stampAfter(before.updatedAt) : present)
    const version = write.needsUpgrade ? upgradeRecord(kind, clamped, find) : clamped
    const merged = isEcho && before ? before : followParents(kind, mergeVersions(kind, before, version), find)
    const count = (added.get(kind) ?? 0) + Number(!before)
    const fault =
      faultOf(kind, merged, merged !== before && merged !== version, find) ??
      (!before && count > held.roomFor(kind) ? noRoomFor(kind) : undefined)
    if (fault) {
      refused.push({ kind, id: record.id, ...fault })
    } else {
      added.set(kind, count)
      answered.push(recordKey(kind, record.id))
      const [winner, stored, sent] = [merged, before, version].map(one => asLive('doses', kind, one))
      const attributed = write.senderId && winner && sent ? attributeDose(winner, stored, sent, write.senderId) : merged
      winners.set(recordKey(kind, record.id), { kind, record: attributed })
    }
  }

  for (const stored of held.schedules) {
    const record = followParents('schedules', find('schedules', stored.id) ?? stored, find)
    winners.set(recordKey('schedules', stored.id), { kind: 'schedules', record })
  }

  const changes = Array.from(winners.values(), winner => ({
    ...winner,
    before: held.find(winner.kind, winner.record.id),
  })).filter(({ before, record }) => !before || !isSameRecord(before, record))
  const latestStamp = Math.max(clock.latestStamp, latestTimeOf(changes.map(({ record }) => record)))
  return { refused, changes, latestStamp, answers: answered.flatMap(key => winners.get(key) ?? []) }
}
