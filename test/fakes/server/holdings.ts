import {
  asLive,
  type CheckedWrite,
  isTombstone,
  type KindedRecord,
  type PhotoRef,
  photosOf,
  recordKey,
  type RecordKind,
  recordLimitOf,
  remainingStock,
  settleWrite,
  usedSinceCount,
} from '@sklyanka/core'

type Photos = Map<string, { photo: PhotoRef; bytes: Uint8Array }>
export type Row = KindedRecord & { revision: number }

/** What the fake server stores for one household. */
export interface Holdings {
  /** In order of revision. */
  rows: Map<string, Row>
  /** Every revision that it has had, the latest last. */
  revisions: number[]
  epoch: string
  latestStamp: number
  photos: Photos
  droppedPhotos: Photos
}

export const emptyHoldings = (): Holdings => ({
  rows: new Map(),
  revisions: [0],
  epoch: '',
  latestStamp: 0,
  photos: new Map(),
  droppedPhotos: new Map(),
})

export const rowsOf = ({ rows }: Holdings, kind?: RecordKind) =>
  [...rows.values()].filter(row => !kind || row.kind === kind)

export const headOf = ({ revisions }: Holdings) => revisions[revisions.length - 1]!

export function usedOf(holdings: Holdings, item: { id: string; countedAt: string }) {
  const doses = rowsOf(holdings, 'doses').flatMap(row => asLive('doses', 'doses', row.record) ?? [])
  return usedSinceCount(item, doses)
}

export function serve(holdings: Holdings, { kind, record }: KindedRecord): KindedRecord {
  const item = asLive('cabinet', kind, record)
  const stock = item && { remaining: remainingStock(item, usedOf(holdings, item)) }
  return { kind, record: { ...record, ...stock } }
}

function followPhotos({ rows, photos, droppedPhotos }: Holdings, { kind, record }: KindedRecord) {
  const before = rows.get(recordKey(kind, record.id))?.record ?? record
  for (const [name, stored] of [...droppedPhotos, ...photos]) {
    const { photo } = stored
    if (photo.kind !== kind || photo.recordId !== record.id) continue
    const [was, is] = [before, record].map(version => photosOf(kind, version).some(({ id }) => id === photo.id))
    if (was === is && !isTombstone(record)) continue
    photos.delete(name)
    droppedPhotos.delete(name)
    if (!isTombstone(record)) (is ? photos : droppedPhotos).set(name, stored)
  }
}

export const settle = (holdings: Holdings, write: CheckedWrite, now: number) =>
  settleWrite(
    write,
    {
      find: (kind, id) => holdings.rows.get(recordKey(kind, id))?.record,
      roomFor: kind => recordLimitOf(kind) - holdings.rows.size,
      schedules: rowsOf(holdings, 'schedules').map(({ record }) => record),
    },
    { now, latestStamp: holdings.latestStamp },
  )

export function storeRow(holdings: Holdings, { kind, record }: KindedRecord, revision: number) {
  followPhotos(holdings, { kind, record })
  holdings.rows.delete(recordKey(kind, record.id))
  holdings.rows.set(recordKey(kind, record.id), { kind, record, revision })
  holdings.revisions.push(revision)
}
