import {
  answersTo,
  asViewersWrite,
  historyEndAt,
  isAheadOfClock,
  isCaughtUp,
  listsByKind,
  MAX_RECORDS_PER_REQUEST,
  readWrite,
  type SyncPosition,
  type SyncReplyBody,
  type SyncRequestBody,
} from '@sklyanka/core'
import type { Context } from '../context'
import type { Database } from '../database'
import type { HouseholdAccess } from '../households'
import { type ChangedRow, readTotals, selectFirstLeftOut, selectHead, selectHistory, selectNews } from './news'
import { noticeRestore } from './revisions'
import { type WriteOutcome, writeRecords } from './write'

function pageOf(found: ChangedRow[]) {
  const rows = found.slice(0, MAX_RECORDS_PER_REQUEST)
  return { rows, last: rows.at(-1)?.revision ?? 0, more: rows.length < found.length }
}

/** Old dated records are left out at first, so that a new phone soon has a right Today. They follow once it has the rest. */
async function readNews(
  db: Database,
  householdId: string,
  asked: SyncPosition,
  own: WriteOutcome['revisions'],
  now: Date,
) {
  const filter = { ...own, householdId, after: asked.fetched, historyEnd: historyEndAt(now.getTime()) }
  const hasNews = asked.fetched < own.from
  const { rows, last, more } = pageOf(hasNews ? await selectNews(db, filter) : [])
  const seen = Math.max(own.to, last)
  const position = { ...asked, seen, fetched: more ? last : seen }
  if (hasNews && asked.history === undefined && (await selectFirstLeftOut(db, filter)).length > 0)
    position.history = asked.fetched

  if (position.history !== undefined && isCaughtUp(asked) && !more) {
    const history = pageOf(await selectHistory(db, { householdId, after: position.history, upTo: position.fetched }))
    rows.push(...history.rows)
    position.history = history.more ? history.last : undefined
  }
  const totals = position.history === undefined || more ? undefined : await readTotals(db, householdId)
  return { position, news: listsByKind(rows), more: more || undefined, totals }
}

export async function syncRecords(
  { db, now }: Context,
  access: HouseholdAccess,
  { position, changes = {} }: SyncRequestBody,
  canEdit: boolean,
): Promise<Omit<SyncReplyBody, 'user'>> {
  const { householdId } = access
  const readHead = async (seen = 0) => (await selectHead(db, access, { seen }))[0]
  const household = await readHead(position?.seen)
  if (position && (await noticeRestore(db, householdId, { ...position, revision: position.seen }, household))) {
    const { epoch, latestStamp } = await readHead()
    return {
      serverTime: now().toISOString(),
      latestStamp,
      position: { epoch, seen: 0, fetched: 0 },
      postponed: 'restored',
    }
  }

  const arrivedAt = now()
  const write = canEdit ? readWrite(changes) : asViewersWrite(readWrite(changes))
  // The phone knows how wrong its clock was and in which order things happened, so it corrects its own stamps.
  const isAhead = isAheadOfClock(write, { now: arrivedAt.getTime(), latestStamp: household.latestStamp })
  const written =
    isAhead || write.records.length === 0
      ? undefined
      : await writeRecords(db, { ...access, leastRole: 'editor' }, write, { now: arrivedAt, isPartial: true })
  const refused = isAhead ? [] : (written ?? write).refused

  const asked = position ?? { epoch: household.epoch, seen: 0, fetched: 0 }
  const own = written?.revisions ?? { from: household.head, to: household.head }
  const news = await readNews(db, householdId, asked, own, arrivedAt)
  const { latestStamp } = news.position.seen === household.head ? household : await readHead()
  return {
    ...news,
    serverTime: now().toISOString(),
    latestStamp,
    postponed: isAhead ? 'clock_ahead' : undefined,
    answers: written && listsByKind(answersTo(written)),
    refused: refused.length > 0 ? refused : undefined,
  }
}
