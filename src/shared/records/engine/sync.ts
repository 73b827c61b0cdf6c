import {
  type KindedRecord,
  listsByKind,
  MAX_RECORDS_PER_REQUEST,
  type PhoneReport,
  type ProfileChange,
  RECORD_KINDS,
  type RefusedRecord,
  type StoredRecord,
  type SyncReplyBody,
  type User,
} from '@sklyanka/core'
import { noop } from 'es-toolkit'
import type { EntryStore } from './entry-store'
import { askServer, LinkError, type Transport } from './server-link'
import { startOver, takeMembership, takeReplies } from './server-news'
import { alignClock } from './stamps'
import type { RecordStore } from './store'

/** Small enough to go out on a slow connection before the request times out, and to pass any proxy. */
const MAX_BATCH_CHARACTERS = 100_000
/** A batch of this size is no more likely to time out than a request with no changes. */
const SMALL_BATCH = 10
const MAX_POSTPONEMENTS = 3

/** Called before each request. Gives the settings to send, and the function that takes the stored ones. */
export type SettingsExchange = () => { unsent?: ProfileChange; phone?: PhoneReport; take(user: User): Promise<void> }

/** Parents first, so that no child overtakes one. */
function nextBatch(entryStore: EntryStore, tried: WeakSet<StoredRecord>): KindedRecord[] {
  const waiting = entryStore.unsent().filter(({ record }) => !tried.has(record))
  const batch: KindedRecord[] = []
  let characters = 0
  for (const entry of RECORD_KINDS.flatMap(kind => waiting.filter(other => other.kind === kind))) {
    characters += JSON.stringify(entry.record).length
    if (batch.length === MAX_RECORDS_PER_REQUEST || (batch.length > 0 && characters > MAX_BATCH_CHARACTERS)) break
    batch.push(entry)
  }
  return batch
}

/**
 * Gives the function that syncs, which resolves with the server's last reply and rejects when it could not finish. One
 * sync runs at a time; callers who arrive during it share the next, so each is sure that what it had saved was sent.
 */
export function createSync(store: RecordStore, transport: Transport, now: () => number, settings?: SettingsExchange) {
  async function ask(position: SyncReplyBody['position'] | undefined, batch: readonly KindedRecord[]) {
    const { unsent, phone, take } = settings?.() ?? {}
    const askedAt = now()
    const reply = await askServer(transport, { position, changes: listsByKind(batch), settings: unsent, phone })
    const reading = { askedAt, serverTime: Date.parse(reply.serverTime), answeredAt: now() }
    await store.transact(async entryStore => {
      takeMembership(entryStore, reply)
      if (reply.postponed === 'restored') await startOver(entryStore, reply.position)
      await alignClock(entryStore, reading, reply.latestStamp)
    })
    await take?.(reply.user)
    return reply
  }

  /** News that fills several replies is stored at once, so a cut connection never leaves a schedule without its doses. */
  async function exchange(batch: readonly KindedRecord[]) {
    const from = await store.transact(({ state }) => state.position)
    let reply = await ask(from, batch)
    const replies = [reply]
    while (reply.more) replies.push((reply = await ask(reply.position, [])))
    const taken =
      reply.postponed === 'restored'
        ? { heldBack: [], hasEverything: false }
        : await store.transact(entryStore => takeReplies(entryStore, replies, batch, from))
    return { ...taken, reply, isPostponed: replies.some(({ postponed }) => postponed) }
  }

  /** A write that keeps failing must not hide the doses taken on other phones. */
  async function fetchDespite(failure: unknown, batch: readonly KindedRecord[]): Promise<never> {
    if (failure instanceof LinkError && (failure.problem !== 'unreachable' || batch.length > SMALL_BATCH))
      await exchange([]).catch(noop)
    throw failure
  }

  async function syncOnce() {
    next = undefined
    let tried = new WeakSet<StoredRecord>()
    let obstacles: RefusedRecord[] = []
    let postponements = 0
    let last: Awaited<ReturnType<typeof exchange>> | undefined
    for (;;) {
      const batch = await store.transact(entryStore => nextBatch(entryStore, tried))
      if (batch.length === 0 && last?.hasEverything) break
      last = await (batch.length > 0 ? exchange(batch).catch(error => fetchDespite(error, batch)) : exchange(batch))
      obstacles.push(...last.heldBack)
      for (const { record } of batch) tried.add(record)
      if (!last.isPostponed) continue
      if (++postponements > MAX_POSTPONEMENTS) throw new LinkError('server')
      tried = new WeakSet()
      obstacles = []
    }
    if (obstacles.length > 0)
      throw new LinkError(obstacles.some(({ reason }) => reason === 'account_full') ? 'full' : 'server')
    return last.reply
  }

  let running: Promise<unknown> = Promise.resolve()
  let next: Promise<SyncReplyBody> | undefined
  return () => {
    if (!next) running = next = running.catch(noop).then(syncOnce)
    return next
  }
}
