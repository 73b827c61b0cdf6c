import { toInstant } from '../time'
import { canonicalText, fromGroups, type Group, type GroupedRecord, groupIn, mergeGroup, toGroups } from './groups'
import { isTombstone, type RecordKind, type RecordOf, rulesOf, type StoredRecord } from './kinds'

export const isSameRecord = (one: StoredRecord, other: StoredRecord): boolean =>
  one === other || (one.updatedAt === other.updatedAt && canonicalText(one) === canonicalText(other))

export const stampAfter = (stamp: string): string => toInstant(Date.parse(stamp) + 1)

const precedenceOf = (kind: RecordKind, record: StoredRecord) =>
  isTombstone(record) ? '1' : `0${rulesOf(kind).rankOfWhole?.(record) ?? ''}${record.updatedAt}`

function prevails(kind: RecordKind, one: StoredRecord, other: StoredRecord) {
  const [first, second] = [precedenceOf(kind, one), precedenceOf(kind, other)]
  return first === second ? canonicalText(one) <= canonicalText(other) : first > second
}

/** Groups keep the order that they have in the version that gives them, which is the order of its photos. */
function mergeGroups(kind: RecordKind, first: GroupedRecord, second: GroupedRecord): GroupedRecord {
  const groups = new Map<string, Group>()
  const merged = (name: string) => mergeGroup(kind, name, groupIn(first, name), groupIn(second, name))
  for (const [name, group] of first.groups) if (merged(name) === group) groups.set(name, group)
  for (const name of [...second.groups.keys(), ...first.groups.keys()])
    if (!groups.has(name)) groups.set(name, merged(name))
  return { id: first.id, otherStamp: Math.max(first.otherStamp, second.otherStamp), groups }
}

/** Commutative, associative and idempotent: any order of arrival, with any repeats, ends in the same record. */
export function mergeVersions<Kind extends RecordKind>(
  kind: Kind,
  held: StoredRecord<Kind> | undefined,
  arrived: StoredRecord<Kind>,
): StoredRecord<Kind> {
  if (!held) return arrived
  if (isSameRecord(held, arrived)) return held
  const [first, second] = prevails(kind, held, arrived) ? [held, arrived] : [arrived, held]
  if (isTombstone(first) || rulesOf(kind).rankOfWhole) return first as StoredRecord<Kind>
  return fromGroups(kind, mergeGroups(kind, toGroups(kind, first), toGroups(kind, second))) as RecordOf<Kind>
}
