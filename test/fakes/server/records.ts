import {
  answersTo,
  asLive,
  asMembersWrite,
  asServedByKind,
  asViewersWrite,
  type CheckedWrite,
  type Cursor,
  datedAtOf,
  erasureOf,
  FIRST_CURSOR,
  historyEndAt,
  isAheadOfClock,
  isCaughtUp,
  isListed,
  listsByKind,
  mapRecordKinds,
  MAX_RECORDS_PER_REQUEST,
  readCursor,
  readWrite,
  RECORD_KINDS,
  recordKey,
  type RecordKind,
  recordQuerySchema,
  recordWriteSchema,
  type SyncPosition,
  syncRequestSchema,
  toCursor,
  toInstant,
} from '@sklyanka/core'
import { cloneDeep } from 'es-toolkit'
import { type FakeCall, FakeRefusal, type FakeRoutes, parsed } from './frame'
import { emptyHoldings, headOf, type Holdings, type Row, rowsOf, serve, settle, storeRow, usedOf } from './holdings'
import type { FakeHousehold, FakeMemberships } from './memberships'

function pageOf(found: Row[]) {
  const rows = found.slice(0, MAX_RECORDS_PER_REQUEST)
  return { rows, last: rows[rows.length - 1]?.revision, more: rows.length < found.length }
}

export function fakeRecords(memberships: FakeMemberships, now: () => number, verdictsVersion: () => string) {
  let byHousehold = new Map<string, Holdings>()
  let renewals = 0
  // No restore takes it back, which stands for the real server's random steps.
  let serial = 0
  const epochOf = (holdings: Holdings) => `epoch${renewals}${holdings.epoch}`
  const cursorAt = (holdings: Holdings, revision = 0) => toCursor({ epoch: epochOf(holdings), revision })

  function holdingsOf(householdId: string) {
    if (!byHousehold.has(householdId)) byHousehold.set(householdId, emptyHoldings())
    return byHousehold.get(householdId)!
  }

  /** The id of the household that a request is for. */
  const householdOf = (call: FakeCall) => memberships.enter(call, 'viewer').household.id
  const versionOf = ({ id, rosterRevision }: FakeHousehold) => `${headOf(holdingsOf(id))}.${rosterRevision}`

  function signWrite(call: FakeCall, checked: CheckedWrite) {
    const { household, member } = memberships.enter(call, 'viewer')
    return member.role === 'viewer'
      ? asViewersWrite(checked)
      : asMembersWrite(checked, member.user.id, household.members)
  }

  function noticeRestore(holdings: Holdings, { epoch, revision }: Cursor) {
    if (epoch === epochOf(holdings) && !holdings.revisions.includes(revision)) holdings.epoch = `-${++serial}`
    return epoch !== undefined && epoch !== epochOf(holdings)
  }

  function list(kind: RecordKind, call: FakeCall) {
    const holdings = holdingsOf(householdOf(call))
    const { since } = parsed(recordQuerySchema, call.query)
    const from = readCursor(since ?? FIRST_CURSOR)
    const after = noticeRestore(holdings, from) ? 0 : from.revision
    const changed = rowsOf(holdings, kind).filter(row => row.revision > after)
    const { rows, last, more } = pageOf(changed.filter(row => since !== undefined || isListed(row.record)))
    const cursor = cursorAt(holdings, (more ? last : changed[changed.length - 1]?.revision) ?? after)
    return { items: rows.map(row => asServedByKind(kind, serve(holdings, row).record)), cursor, more }
  }

  function store(holdings: Holdings, checked: CheckedWrite, isPartial = false) {
    const { refused, changes, answers, latestStamp } = settle(holdings, checked, now())
    if (refused.length > 0 && !isPartial)
      throw new FakeRefusal(422, 'records_refused', { refused: refused.map(({ kind, ...refusal }) => refusal) })
    for (const change of changes) storeRow(holdings, change, ++serial)
    holdings.latestStamp = latestStamp
    return { refused, changes, answers: answers.map(answer => serve(holdings, answer)) }
  }

  function write(householdId: string, kind: RecordKind, items: readonly { id: string }[], call?: FakeCall) {
    const checked = { ...readWrite({ [kind]: items }), needsUpgrade: true }
    const { answers } = store(holdingsOf(householdId), call ? signWrite(call, checked) : checked)
    return answers.map(({ record }) => asServedByKind(kind, record))
  }

  function newsFor(holdings: Holdings, asked: SyncPosition, ownAfter: number) {
    const isHistory = (row: Row) => (datedAtOf(row) ?? '9999') < historyEnd
    const historyEnd = historyEndAt(now())
    const changed = rowsOf(holdings).filter(({ revision }) => revision > asked.fetched && revision <= ownAfter)
    const { rows, last, more } = pageOf(changed.filter(row => !isHistory(row)))
    const position = { ...asked, seen: headOf(holdings), fetched: more ? last! : headOf(holdings) }
    if (changed.some(isHistory)) position.history ??= asked.fetched
    if (position.history !== undefined && isCaughtUp(asked) && !more) {
      const history = pageOf(rowsOf(holdings).filter(row => row.revision > position.history! && datedAtOf(row)))
      rows.push(...history.rows)
      position.history = history.more ? history.last : undefined
    }
    const items = rowsOf(holdings, 'cabinet').flatMap(({ record }) => asLive('cabinet', 'cabinet', record) ?? [])
    const totalOf = ({ id, countedAt }: (typeof items)[number]) => ({
      id,
      countedAt,
      used: usedOf(holdings, { id, countedAt }),
    })
    const totals =
      position.history === undefined || more ? undefined : items.map(totalOf).filter(({ used }) => used.length)
    return { position, news: listsByKind(rows.map(row => serve(holdings, row))), more: more || undefined, totals }
  }

  function sync(call: FakeCall) {
    const holdings = holdingsOf(householdOf(call))
    const { position, changes = {}, settings, phone } = parsed(syncRequestSchema, call.body)
    const { household, member } = memberships.enter(call, 'viewer')
    const { hasOtherWriters, ...sharing } = memberships.exchangeSharing(call, phone)
    const user = Object.assign(member.user, settings)
    const isRestored = position && noticeRestore(holdings, { ...position, revision: position.seen })
    const start = { epoch: epochOf(holdings), seen: 0, fetched: 0 }
    const reply = (body: object) => ({
      ...body,
      ...sharing,
      version: hasOtherWriters ? versionOf(household) : undefined,
      serverTime: toInstant(now()),
      latestStamp: holdings.latestStamp,
      user,
    })
    if (isRestored) return reply({ position: start, postponed: 'restored' })

    const [checked, head] = [signWrite(call, readWrite(changes)), headOf(holdings)]
    if (isAheadOfClock(checked, { now: now(), latestStamp: holdings.latestStamp }))
      return reply({ ...newsFor(holdings, position ?? start, head), postponed: 'clock_ahead' })
    const { refused, ...written } = store(holdings, checked, true)
    const outcome = { answers: listsByKind(answersTo(written)), refused: refused.length > 0 ? refused : undefined }
    return reply({ ...newsFor(holdings, position ?? start, head), ...outcome })
  }

  const routes: FakeRoutes = {
    'POST /sync': call => ({ ...sync(call), verdictsVersion: verdictsVersion() }),
    'GET /sync': call => {
      const holdings = holdingsOf(householdOf(call))
      const cursors = mapRecordKinds(kind => cursorAt(holdings, rowsOf(holdings, kind).pop()?.revision))
      return { serverTime: toInstant(now()), epoch: epochOf(holdings), cursors }
    },
  }
  for (const kind of RECORD_KINDS) {
    routes[`GET /${kind}`] = call => list(kind, call)
    routes[`PUT /${kind}`] = call => ({
      items: write(
        memberships.enter(call, 'editor').household.id,
        kind,
        parsed(recordWriteSchema, call.body).items,
        call,
      ),
    })
  }

  return {
    routes,
    write,
    versionOf,
    erase(householdId: string, member: Parameters<typeof erasureOf>[0]) {
      const holdings = holdingsOf(householdId)
      store(holdings, { records: erasureOf(member, rowsOf(holdings), toInstant(now())), refused: [] })
    },
    find: (householdId: string, kind: RecordKind, id: string) =>
      holdingsOf(householdId).rows.get(recordKey(kind, id))?.record,
    /** Kept beside the records, so that a backup takes both. */
    photosOf: (householdId: string) => holdingsOf(householdId).photos,
    /** Gives the function that restores this moment's records, under a new epoch unless it is told otherwise. */
    backUp() {
      const backup = cloneDeep(byHousehold)
      return ({ renewsEpoch = true } = {}) => {
        byHousehold = cloneDeep(backup)
        if (renewsEpoch) renewals++
      }
    },
  }
}
export type FakeRecords = ReturnType<typeof fakeRecords>
