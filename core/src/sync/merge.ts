import { isPlainObject } from 'es-toolkit'
import type { CabinetItem, Dose } from '../records'
import { toInstant } from '../time'
import { asLive, isTombstone, type RecordKind, type StoredRecord } from './kinds'

const sortKeys = (_key: string, value: unknown) =>
  isPlainObject(value) ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1))) : value
const canonicalText = (record: object) => JSON.stringify(record, sortKeys)

export const isSameRecord = (one: StoredRecord, other: StoredRecord): boolean =>
  one === other || (one.updatedAt === other.updatedAt && canonicalText(one) === canonicalText(other))

export const stampAfter = (stamp: string): string => toInstant(Date.parse(stamp) + 1)

/** Taken, skipped or undone. Pending and missed otherwise follow from the clock. */
const isPersonsAnswer = ({ status, actedAt }: Dose) => (status === 'pending' ? !!actedAt : status !== 'missed')

/** Of two versions, the one whose precedence sorts later wins. It is text so that a database can compare it too. */
export function precedenceOf(kind: RecordKind, record: StoredRecord): string {
  if (isTombstone(record)) return '2'
  const dose = asLive('doses', kind, record)
  return (dose && !isPersonsAnswer(dose) ? '0' : '1') + record.updatedAt
}

// The count merges on its own, so it must not sway which version gives the other fields.
const textBesideCount = (record: StoredRecord) => canonicalText({ ...record, counted: undefined, countedAt: undefined })

function prevails(kind: RecordKind, one: StoredRecord, other: StoredRecord) {
  const [first, second] = [precedenceOf(kind, one), precedenceOf(kind, other)]
  return first === second ? textBesideCount(one) <= textBesideCount(other) : first > second
}

// Of two counts made at one instant, the lower is the safer to believe.
const isLaterCount = (one: CabinetItem, other: CabinetItem) =>
  one.countedAt === other.countedAt ? one.counted < other.counted : one.countedAt > other.countedAt

/** Commutative, associative and idempotent: any order of arrival, with any repeats, ends in the same record. */
export function mergeVersions<Kind extends RecordKind>(
  kind: Kind,
  held: StoredRecord<Kind> | undefined,
  arrived: StoredRecord<Kind>,
): StoredRecord<Kind> {
  if (!held) return arrived
  const winner: StoredRecord<Kind> = prevails(kind, held, arrived) ? held : arrived
  const loser = winner === held ? arrived : held
  const [item, otherItem] = [asLive('cabinet', kind, winner), asLive('cabinet', kind, loser)]
  if (!item || !otherItem || !isLaterCount(otherItem, item)) return winner
  return { ...item, counted: otherItem.counted, countedAt: otherItem.countedAt } as StoredRecord<Kind>
}
