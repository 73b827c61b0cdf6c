import {
  addUsed,
  asLive,
  intakesOf,
  isListed,
  isRemovableKind,
  isSameRecord,
  isTombstone,
  type KindedRecord,
  mergeVersions,
  parentsOf,
  RECORD_KINDS,
  recordKey,
  type RecordKind,
  type RefusedRecord,
  type StockTotal,
  type StoredRecord,
  type SyncPosition,
  type SyncReplyBody,
  toInstant,
  usedSinceCount,
  withoutRemaining,
} from '@sklyanka/core'
import { isEqual } from 'es-toolkit'
import { refusalPages } from './layout'
import type { EntryStore } from './entry-store'
import type { RefusedChange } from './types'

// What the server's replies do to the records on the phone.

export function takeMembership(entryStore: EntryStore, { membership, version }: SyncReplyBody) {
  if (!isEqual(entryStore.state.membership, membership)) entryStore.updateState({ membership })
  entryStore.updateState({ hasOtherWriters: version ? true : undefined })
}

/** A restored server has lost writes that it once accepted, and only the phones still hold them. */
export async function startOver(entryStore: EntryStore, position?: SyncPosition) {
  const since = toInstant(entryStore.now())
  const isViewer = entryStore.state.membership?.role === 'viewer'
  await entryStore.writeEach(isViewer ? [] : await entryStore.everything(), entry =>
    entryStore.put({ ...entry, unsent: { since: entry.unsent?.since ?? since } }),
  )
  entryStore.updateState({ position })
}

function listAsRefused(entryStore: EntryStore, change: Omit<RefusedChange, 'key' | 'refusedAt'>) {
  const refusedAt = toInstant(entryStore.now())
  const key = `${recordKey(change.kind, change.record.id)}/${refusedAt}`
  entryStore.pages.set(refusalPages.holding(key), key, { ...change, key, refusedAt })
  entryStore.stale.add('refused')
}

/** `sent` is the version that this one answers, when it comes in reply to a write. */
async function takeVersion(entryStore: EntryStore, { kind, record: accepted }: KindedRecord, sent?: StoredRecord) {
  const held = await entryStore.get(kind, accepted.id)
  if (!held) return entryStore.put({ kind, record: accepted })

  const previous = held.unsent?.accepted
  if (previous && isTombstone(accepted) && isListed(held.record) && isRemovableKind(kind))
    listAsRefused(entryStore, { kind, record: held.record, previous, message: '', reason: 'deleted' })

  // Two members have each given this dose. Ours may lose the merge, but the server must still hear of it.
  const [ours, theirs] = [held.record, accepted].map(version => asLive('doses', kind, version))
  const isOwnIntake = !sent && entryStore.state.membership && ours?.status === 'taken' && !ours.actedBy
  if (held.unsent && isOwnIntake && intakesOf(theirs).length > 0)
    return entryStore.put({ ...held, unsent: { ...held.unsent, accepted } })

  const serverHasOurs = held.unsent
    ? sent && isSameRecord(held.record, sent)
    : accepted.updatedAt >= held.record.updatedAt
  const merged = serverHasOurs ? accepted : mergeVersions(kind, held.record, accepted)
  const since = held.unsent?.since ?? toInstant(entryStore.now())
  const unsent = isSameRecord(merged, accepted) ? undefined : { since, accepted }
  const record = isSameRecord(held.record, merged) ? held.record : merged
  if (record !== held.record || unsent || held.unsent) await entryStore.put({ kind, record, unsent })
}

/** False if the write stays queued: nothing is wrong with a record that lacks only room, or parents that can be sent. */
async function takeRefusal(
  entryStore: EntryStore,
  { kind, record: sent }: KindedRecord,
  { message, reason }: RefusedRecord,
) {
  if (reason === 'account_full') return false
  if (reason === 'missing_parent') {
    const parents = await Promise.all(parentsOf(kind, sent).map(parent => entryStore.get(parent.kind, parent.id)))
    if (parents.length > 0 && parents.every(Boolean)) {
      if (!parents.some(parent => parent?.unsent)) await startOver(entryStore)
      return false
    }
  }

  const held = await entryStore.get(kind, sent.id)
  // A version saved since then is still to be sent.
  if (!held?.unsent || !isSameRecord(held.record, sent)) return true
  const previous = held.unsent.accepted
  await (previous ? entryStore.put({ kind, record: previous }) : entryStore.remove(kind, sent.id))
  listAsRefused(entryStore, { kind, record: sent, previous, message, reason })
  return true
}

/** What the doses that this phone still lacks have taken: the server's totals, less the doses that both hold. */
function usedByMissingDoses(entryStore: EntryStore, totals: readonly StockTotal[]): StockTotal[] {
  const unsent = entryStore.entriesOf('doses').filter(entry => entry.unsent)
  const ours = unsent.flatMap(({ record }) => asLive('doses', 'doses', record) ?? [])
  const theirs = unsent.flatMap(entry => asLive('doses', 'doses', entry.unsent?.accepted) ?? [])
  return totals.flatMap(total => {
    const entry = entryStore.entryInMemory('cabinet', total.id)
    if (asLive('cabinet', 'cabinet', entry?.record)?.countedAt !== total.countedAt) return []
    const shared = addUsed(addUsed(entry?.taken ?? [], usedSinceCount(total, ours), -1), usedSinceCount(total, theirs))
    const used = addUsed(total.used, shared, -1).filter(({ parts }) => parts > 0)
    return used.length > 0 ? { ...total, used } : []
  })
}

/** Parents first. A kind from a newer release is passed over. */
const recordsIn = (lists: readonly SyncReplyBody['news'][]): KindedRecord[] =>
  RECORD_KINDS.flatMap(kind =>
    lists.flatMap(list => list?.[kind] ?? []).map(record => ({ kind, record: withoutRemaining(record) })),
  )

/** Takes the replies to one request made at `from`, and to those that fetched the rest of its news. */
export async function takeReplies(
  entryStore: EntryStore,
  replies: readonly SyncReplyBody[],
  batch: readonly KindedRecord[],
  from: SyncPosition | undefined,
) {
  const sent = new Map(batch.map(change => [recordKey(change.kind, change.record.id), change]))
  await entryStore.writeEach(recordsIn(replies.map(({ answers }) => answers)), answer =>
    takeVersion(entryStore, answer, sent.get(recordKey(answer.kind, answer.record.id))?.record),
  )
  const heldBack: RefusedRecord[] = []
  await entryStore.writeEach(replies[0]?.refused ?? [], async refusal => {
    const change = sent.get(recordKey(refusal.kind as RecordKind, refusal.id))
    if (change && !(await takeRefusal(entryStore, change, refusal))) heldBack.push(refusal)
  })
  await entryStore.writeEach(recordsIn(replies.map(({ news }) => news)), version => takeVersion(entryStore, version))

  // A repair in the meantime has set the position back, so that everything is fetched again.
  const last = replies[replies.length - 1]
  if (!last || !isEqual(entryStore.state.position, from)) return { heldBack, hasEverything: false }
  await entryStore.totalRecounted()
  const missingUse = last.totals && usedByMissingDoses(entryStore, last.totals)
  if (missingUse || entryStore.state.missingUse) entryStore.stale.add('stock')
  entryStore.updateState({ position: last.position, missingUse, lastSyncedAt: toInstant(entryStore.now()) })
  return { heldBack, hasEverything: last.position.history === undefined }
}
