import {
  asLive,
  type FindRecord,
  FIRST_CURSOR,
  followParents,
  isTombstone,
  mapRecordKinds,
  MAX_RECORDS_PER_REQUEST,
  type PhotoRef,
  photosOf,
  readWrite,
  RECORD_KINDS,
  type RecordKind,
  recordLimitOf,
  recordQuerySchema,
  recordWriteSchema,
  remainingStock,
  revisionAtCursor,
  settleWrite,
  type StoredRecord,
  toCursor,
  toInstant,
  usedSinceCount,
} from '@sklyanka/core'
import { cloneDeep } from 'es-toolkit'
import type { FakeAccounts } from './accounts'
import { type FakeCall, FakeRefusal, type FakeRoutes, parsed } from './frame'

/** Each table is in order of revision. */
interface Holdings {
  revision: number
  tables: Record<RecordKind, Map<string, { revision: number; record: StoredRecord }>>
  photos: Map<string, { photo: PhotoRef; bytes: Uint8Array }>
}

const rowsOf = ({ tables }: Holdings, kind: RecordKind) => [...tables[kind].values()]

function dropPhotos({ tables, photos }: Holdings, kind: RecordKind, record: StoredRecord) {
  const before = tables[kind].get(record.id)?.record ?? record
  for (const [name, { photo }] of photos) {
    if (photo.kind !== kind || photo.recordId !== record.id) continue
    const isListedIn = (version: StoredRecord) => photosOf(kind, version).some(({ id }) => id === photo.id)
    if (isTombstone(record) || (isListedIn(before) && !isListedIn(record))) photos.delete(name)
  }
}

function store(holdings: Holdings, kind: RecordKind, record: StoredRecord) {
  dropPhotos(holdings, kind, record)
  holdings.tables[kind].delete(record.id)
  holdings.tables[kind].set(record.id, { revision: ++holdings.revision, record })
}

function toReply(holdings: Holdings, kind: RecordKind, record: StoredRecord) {
  const item = asLive('cabinet', kind, record)
  if (!item) return record
  const doses = rowsOf(holdings, 'doses').flatMap(row => asLive('doses', 'doses', row.record) ?? [])
  return { ...item, remaining: remainingStock(item, usedSinceCount(item, doses)) }
}

export function fakeRecords(accounts: FakeAccounts, now: () => number) {
  let byUser = new Map<string, Holdings>()
  let restores = 0
  const epoch = () => `epoch${restores}`

  function holdingsOf(userId: string) {
    const holdings = byUser.get(userId) ?? { revision: 0, tables: mapRecordKinds(() => new Map()), photos: new Map() }
    byUser.set(userId, holdings)
    return holdings
  }

  const cursorAt = (revision = 0) => toCursor({ epoch: epoch(), revision })

  function list(kind: RecordKind, call: FakeCall) {
    const holdings = holdingsOf(accounts.userOf(call).id)
    const { since } = parsed(recordQuerySchema, call.query)
    const after = revisionAtCursor(since ?? FIRST_CURSOR, epoch())
    const changed = rowsOf(holdings, kind).filter(row => row.revision > after)
    const shown = changed.filter(row => since !== undefined || !isTombstone(row.record))
    const page = shown.slice(0, MAX_RECORDS_PER_REQUEST)
    const more = page.length < shown.length
    const cursor = cursorAt((more ? page : changed).at(-1)?.revision ?? after)
    return { items: page.map(row => toReply(holdings, kind, row.record)), cursor, more }
  }

  function write(userId: string, kind: RecordKind, items: readonly { id: string }[]) {
    const holdings = holdingsOf(userId)
    const find: FindRecord = (wanted, id) => holdings.tables[wanted].get(id)?.record
    const instant = toInstant(now())
    const room = recordLimitOf(kind) - holdings.tables[kind].size
    const { refused, changed, answers } = settleWrite(kind, readWrite(kind, items, instant), { find, room }, instant)
    if (refused.length > 0) throw new FakeRefusal(422, 'records_refused', { refused })

    for (const record of changed) store(holdings, kind, record)
    for (const { record } of rowsOf(holdings, 'schedules')) {
      const followed = followParents('schedules', record, find)
      if (followed !== record) store(holdings, 'schedules', followed)
    }
    return answers.map(record => toReply(holdings, kind, record))
  }

  const routes: FakeRoutes = {
    'GET /sync': call => {
      const holdings = holdingsOf(accounts.userOf(call).id)
      const cursors = mapRecordKinds(kind => cursorAt(rowsOf(holdings, kind).at(-1)?.revision))
      return { serverTime: toInstant(now()), epoch: epoch(), cursors }
    },
  }
  for (const kind of RECORD_KINDS) {
    routes[`GET /${kind}`] = call => list(kind, call)
    routes[`PUT /${kind}`] = call => ({
      items: write(accounts.userOf(call).id, kind, parsed(recordWriteSchema, call.body).items),
    })
  }

  return {
    routes,
    write,
    find: (userId: string, kind: RecordKind, id: string) => holdingsOf(userId).tables[kind].get(id)?.record,
    /** Kept beside the records, so that a backup takes both. */
    photosOf: (userId: string) => holdingsOf(userId).photos,
    /** Gives the function that restores this moment's records under a new epoch. */
    backUp() {
      const backup = cloneDeep(byUser)
      return () => {
        byUser = cloneDeep(backup)
        restores++
      }
    },
  }
}
export type FakeRecords = ReturnType<typeof fakeRecords>
