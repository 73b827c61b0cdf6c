import {
  FIRST_CURSOR,
  MAX_RECORDS_PER_REQUEST,
  parentsOf,
  RECORD_KINDS,
  type RecordKind,
  type RefusedRecord,
  type StoredRecord,
  toInstant,
} from '@sklyanka/core'
import { noop, uniq } from 'es-toolkit'
import { LinkError, linkToServer, type ServerLink, type Transport } from './server-link'
import { alignClock, noticeRestore, takeRefusal, takeServerVersions } from './server-news'
import { isTrustworthy } from './stamps'
import type { RecordStore } from './store'

/** Small enough to go out on a slow connection before the request times out, and to pass any proxy. */
const MAX_BATCH_CHARACTERS = 100_000
const MAX_ROUNDS = 3

function inBatches(records: readonly StoredRecord[]): StoredRecord[][] {
  const batches: StoredRecord[][] = []
  let characters = 0
  for (const record of records) {
    const size = JSON.stringify(record).length
    const batch = batches[batches.length - 1]
    if (batch && batch.length < MAX_RECORDS_PER_REQUEST && characters + size <= MAX_BATCH_CHARACTERS) {
      batch.push(record)
      characters += size
    } else {
      batches.push([record])
      characters = size
    }
  }
  return batches
}

/** Gives the refusals of the records that stay queued. */
async function send(store: RecordStore, link: ServerLink, kind: RecordKind, batch: readonly StoredRecord[]) {
  const waiting = new Map(batch.map(record => [record.id, record]))
  const heldBack: RefusedRecord[] = []
  while (waiting.size > 0) {
    const { answers, refused } = await link.push(kind, [...waiting.values()])
    await store.transact(async ledger => {
      await takeServerVersions(ledger, kind, answers, waiting)
      await ledger.writeEach(refused, async refusal => {
        const sent = waiting.get(refusal.id)
        if (sent && !(await takeRefusal(ledger, kind, sent, refusal))) heldBack.push(refusal)
      })
    })
    if (refused.length === 0) break
    for (const { id } of refused) waiting.delete(id)
  }
  return heldBack
}

async function fetchChanges(store: RecordStore, link: ServerLink, kind: RecordKind) {
  let triesForParents = MAX_ROUNDS
  for (let more = true; more;) {
    const since = await store.transact(({ state }) => state.cursors[kind])
    const page = await link.pull(kind, since ?? FIRST_CURSOR)
    const kindsFirst = await store.transact(async ledger => {
      // A parent saved elsewhere during this sync comes first, or a restored server would refuse its child from us.
      const parents = page.items.flatMap(record => parentsOf(kind, record))
      const lacking = parents.filter(parent => !ledger.findParent(parent.kind, parent.id))
      if (lacking.length > 0 && triesForParents-- > 0) return uniq(lacking.map(parent => parent.kind))

      await takeServerVersions(ledger, kind, page.items)
      const { cursors } = ledger.state
      // A repair in the meantime cleared the cursors so that everything is fetched again.
      if (cursors[kind] === since) ledger.updateState({ cursors: { ...cursors, [kind]: page.cursor } })
      return []
    })
    for (const parentKind of kindsFirst) await fetchChanges(store, link, parentKind)
    more = page.more || kindsFirst.length > 0
  }
}

/** False if it has to be done again. */
async function exchange(store: RecordStore, link: ServerLink, now: () => number) {
  await store.open()
  const askedAt = now()
  const head = await link.head()
  const reading = { askedAt, serverTime: Date.parse(head.serverTime), answeredAt: now() }
  if (!isTrustworthy(reading)) return false
  // What is saved from here on waits for the next sync, so no child overtakes its parent and no stamp goes unchecked.
  const { outbox, cursors } = await store.transact(async ledger => {
    await alignClock(ledger, reading)
    await noticeRestore(ledger, head)
    return { outbox: ledger.unsent(), cursors: ledger.state.cursors }
  })

  // A server older than the app lacks some kinds, whose records wait for it.
  const kinds = RECORD_KINDS.filter(kind => kind in head.cursors)
  const toFetch = new Set(kinds.filter(kind => head.cursors[kind] !== (cursors[kind] ?? FIRST_CURSOR)))
  const obstacles = new Set<RefusedRecord['reason']>()
  try {
    for (const kind of kinds) {
      for (const batch of inBatches(outbox.filter(entry => entry.kind === kind).map(entry => entry.record))) {
        for (const { reason } of await send(store, link, kind, batch)) obstacles.add(reason)
        toFetch.add(kind)
      }
    }
  } finally {
    // A write that keeps failing must not hide the doses taken on other phones.
    for (const kind of kinds) if (toFetch.has(kind)) await fetchChanges(store, link, kind)
  }
  if (obstacles.has('account_full')) throw new LinkError('full')
  return obstacles.size === 0
}

/**
 * Gives the function that syncs, which rejects when it could not finish. One sync runs at a time; callers who arrive
 * during it share the next, so each is sure that what it had saved was sent.
 */
export function createSync(store: RecordStore, transport: Transport, now: () => number) {
  const link = linkToServer(transport)
  let running: Promise<void> = Promise.resolve()
  let next: Promise<void> | undefined

  async function syncOnce() {
    next = undefined
    for (let round = 1; !(await exchange(store, link, now)); round++) {
      if (round === MAX_ROUNDS) throw new LinkError('server')
    }
    await store.transact(ledger => ledger.updateState({ lastSyncedAt: toInstant(now()) }))
  }

  return () => {
    next ??= running = running.catch(noop).then(syncOnce)
    return next
  }
}
