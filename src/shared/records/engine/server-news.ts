import {
  FIRST_CURSOR,
  isSameRecord,
  mergeVersions,
  parentsOf,
  RECORD_KINDS,
  type RecordKind,
  type RefusedRecord,
  revisionAtCursor,
  type StoredRecord,
  type SyncHead,
  toInstant,
} from '@sklyanka/core'
import { refusalPages, rowName } from './layout'
import type { Ledger } from './ledger'
import {
  type ClockReading,
  latestStampOf,
  noticeableOffset,
  offsetFrom,
  planCorrections,
  withCorrections,
} from './stamps'

// What each of the server's replies does to the records on the phone.

export async function alignClock(ledger: Ledger, reading: ClockReading) {
  const { serverTime } = reading
  const { clockOffset: believed, confirmedTime } = ledger.state
  const clockOffset = offsetFrom(reading, believed)
  const unsent = ledger.unsent()
  const records = unsent.map(entry => entry.record)
  const corrections = planCorrections(records, { serverTime, confirmedTime, shift: clockOffset - believed })
  await ledger.writeEach(unsent, async entry => {
    const record = withCorrections(entry.record, corrections, entry.unsent?.accepted)
    if (record !== entry.record) await ledger.put({ ...entry, record })
  })
  const latest = Math.max(serverTime, latestStampOf(ledger.unsent().map(entry => entry.record)))
  if (noticeableOffset(clockOffset) !== noticeableOffset(believed)) ledger.stale.add('doses')
  ledger.updateState({ clockOffset, confirmedTime: latest, lastStamp: latest })
}

/** A restored server has forgotten writes that it once accepted, and only the phones still hold them. */
async function startOver(ledger: Ledger) {
  const since = toInstant(ledger.now())
  await ledger.writeEach(await ledger.everything(), entry =>
    ledger.put({ ...entry, unsent: { since: entry.unsent?.since ?? since } }),
  )
  ledger.updateState({ cursors: {} })
}

export async function noticeRestore(ledger: Ledger, head: SyncHead) {
  const { epoch = head.epoch, cursors } = ledger.state
  const revisionAt = (cursor = FIRST_CURSOR) => revisionAtCursor(cursor, epoch)
  // A database put back by other means keeps its epoch, but it is behind what this phone has seen.
  const wentBack = RECORD_KINDS.some(kind => revisionAt(head.cursors[kind]) < revisionAt(cursors[kind]))
  if (epoch !== head.epoch || wentBack) await startOver(ledger)
  ledger.updateState({ epoch: head.epoch })
}

/** `sent` holds the versions that these records answer, when they come in reply to a write. */
export async function takeServerVersions(
  ledger: Ledger,
  kind: RecordKind,
  versions: readonly StoredRecord[],
  sent?: ReadonlyMap<string, StoredRecord>,
) {
  await ledger.writeEach(versions, async accepted => {
    const held = await ledger.get(kind, accepted.id)
    const sentVersion = sent?.get(accepted.id)
    const answered = held && sentVersion && isSameRecord(held.record, sentVersion)
    const merged = answered ? accepted : mergeVersions(kind, held?.record, accepted)
    const since = held?.unsent?.since ?? toInstant(ledger.now())
    const unsent = isSameRecord(merged, accepted) ? undefined : { since, accepted }
    const record = held && isSameRecord(held.record, merged) ? held.record : merged
    if (record !== held?.record || unsent || held.unsent) await ledger.put({ kind, record, unsent })
  })
  const seen = latestStampOf(versions)
  const { lastStamp, confirmedTime } = ledger.state
  ledger.updateState({ lastStamp: Math.max(lastStamp, seen), confirmedTime: Math.max(confirmedTime, seen) })
}

/** False if the write stays queued: nothing is wrong with a record that lacks only room, or parents that can be sent. */
export async function takeRefusal(ledger: Ledger, kind: RecordKind, sent: StoredRecord, refusal: RefusedRecord) {
  if (refusal.reason === 'account_full') return false
  if (refusal.reason === 'missing_parent') {
    const parents = await Promise.all(parentsOf(kind, sent).map(parent => ledger.get(parent.kind, parent.id)))
    if (parents.length > 0 && parents.every(Boolean)) {
      if (!parents.some(parent => parent?.unsent)) await startOver(ledger)
      return false
    }
  }

  const held = await ledger.get(kind, sent.id)
  // A version saved since then gets its own hearing.
  if (!held?.unsent || !isSameRecord(held.record, sent)) return true
  const previous = held.unsent.accepted
  await (previous ? ledger.put({ kind, record: previous }) : ledger.remove(kind, sent.id))

  const { message, reason } = refusal
  const refusedAt = toInstant(ledger.now())
  const key = `${rowName(kind, sent.id)}/${refusedAt}`
  ledger.pages.set(refusalPages.holding(key), key, { key, kind, record: sent, previous, message, reason, refusedAt })
  ledger.stale.add('refused')
  return true
}
