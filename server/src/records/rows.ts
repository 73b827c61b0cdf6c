import {
  asLive,
  isTombstone,
  precedenceOf,
  type RecordKind,
  remainingStock,
  type StoredRecord,
  stockUseOf,
} from '@sklyanka/core'

/** The columns that follow from a record. */
export function columnsOf(kind: RecordKind, record: StoredRecord) {
  const common = { id: record.id, deleted: isTombstone(record), record }
  if (kind === 'cabinet') return { ...common, countedAt: asLive(kind, kind, record)?.countedAt ?? null }
  if (kind !== 'doses') return common

  const dose = asLive(kind, kind, record)
  const use = dose && stockUseOf(dose)
  return {
    ...common,
    precedence: precedenceOf(kind, record),
    usedItemId: use?.itemId ?? null,
    usedAt: use?.at ?? null,
    used: use?.thousandths ?? null,
  }
}

/** A cabinet item goes out with what remains of it. */
export function toReply(kind: RecordKind, record: StoredRecord, used: number) {
  const item = asLive('cabinet', kind, record)
  return item ? { ...item, remaining: remainingStock(item, used) } : { ...record }
}
