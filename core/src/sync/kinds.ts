import type { z } from 'zod'
import {
  acknowledgementSchema,
  cabinetItemRules,
  cabinetItemSchema,
  doseRules,
  doseSchema,
  type KindRules,
  limitRules,
  limitSchema,
  personRules,
  personSchema,
  placeRules,
  placeSchema,
  prescriptionRules,
  prescriptionSchema,
  purchaseRules,
  purchaseSchema,
  readingReminderRules,
  readingReminderSchema,
  readingRules,
  readingSchema,
  scheduleRules,
  scheduleSchema,
} from '../records'

/** Parents come before their children: kinds are sent and fetched in this order. */
export const RECORD_SCHEMAS = {
  people: personSchema,
  places: placeSchema,
  cabinet: cabinetItemSchema,
  schedules: scheduleSchema,
  doses: doseSchema,
  limits: limitSchema,
  readings: readingSchema,
  readingReminders: readingReminderSchema,
  prescriptions: prescriptionSchema,
  purchases: purchaseSchema,
  acknowledgements: acknowledgementSchema,
}

export type RecordKind = keyof typeof RECORD_SCHEMAS
export const RECORD_KINDS = Object.keys(RECORD_SCHEMAS) as RecordKind[]

/** What a household can hold, deleted records included. Forty doses a day take over thirty years to reach it. */
export const recordLimitOf = (kind: RecordKind) => (kind === 'doses' ? 500_000 : 100_000)

export type RecordsByKind = { [Kind in RecordKind]: z.infer<(typeof RECORD_SCHEMAS)[Kind]> }
export type RecordOf<Kind extends RecordKind = RecordKind> = RecordsByKind[Kind]

/** All that is left of a deleted record. It is final. */
export interface Tombstone {
  id: string
  updatedAt: string
  deletedAt: string
}
export type StoredRecord<Kind extends RecordKind = RecordKind> = RecordOf<Kind> | Tombstone

const RECORD_RULES: { [Kind in RecordKind]: KindRules<RecordOf<Kind>> } = {
  people: personRules,
  places: placeRules,
  cabinet: cabinetItemRules,
  schedules: scheduleRules,
  doses: doseRules,
  limits: limitRules,
  readings: readingRules,
  readingReminders: readingReminderRules,
  prescriptions: prescriptionRules,
  purchases: purchaseRules,
  acknowledgements: {},
}

export const rulesOf = (kind: RecordKind) => RECORD_RULES[kind] as KindRules<RecordOf>

export const isTombstone = (record: StoredRecord): record is Tombstone => 'deletedAt' in record

/** Narrows a record in code that serves every kind. Undefined for a tombstone and for another kind. */
export const asLive = <Wanted extends RecordKind>(wanted: Wanted, kind: RecordKind, record?: StoredRecord) =>
  kind === wanted && record && !isTombstone(record) ? (record as RecordOf<Wanted>) : undefined

export const mapRecordKinds = <Value>(valueOf: (kind: RecordKind) => Value) =>
  Object.fromEntries(RECORD_KINDS.map(kind => [kind, valueOf(kind)])) as Record<RecordKind, Value>
