import { isPlainObject, isUndefined, omitBy } from 'es-toolkit'
import type { Values } from '../records'
import { toInstant } from '../time'
import { mapRecordKinds, type RecordKind, type RecordOf, rulesOf } from './kinds'

/** The name in `stamps` for every group that it does not list. */
export const OTHER_GROUPS = '*'

export interface Group {
  /** Milliseconds since the epoch. */
  stamp: number
  rank: string
  values: Values
}

/** A record taken apart for merging. A group that is not in `groups` is empty, and has `otherStamp`. */
export interface GroupedRecord {
  id: string
  otherStamp: number
  groups: Map<string, Group>
}

const sortKeys = (_key: string, value: unknown) =>
  isPlainObject(value) ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1))) : value
export const canonicalText = (content: object): string => JSON.stringify(content, sortKeys)

const groupNames = mapRecordKinds(
  kind =>
    new Map<string, string>(
      Object.entries(rulesOf(kind).groups ?? {}).flatMap(([name, { fields }]) => fields.map(field => [field, name])),
    ),
)

export const groupIn = ({ groups, otherStamp }: GroupedRecord, name: string): Group =>
  groups.get(name) ?? { stamp: otherStamp, rank: '', values: {} }

export function toGroups(kind: RecordKind, record: RecordOf): GroupedRecord {
  const { reshaping, groups: declared = {} } = rulesOf(kind)
  const { id, updatedAt, stamps = {}, ...fields } = record
  const grouped: GroupedRecord = { id, otherStamp: stamps[OTHER_GROUPS] ?? Date.parse(updatedAt), groups: new Map() }
  function open(name: string) {
    const group = groupIn(grouped, name)
    grouped.groups.set(name, group)
    return group
  }

  for (const [field, value] of Object.entries(reshaping?.toValues(fields as RecordOf) ?? fields))
    if (value !== undefined) open(groupNames[kind].get(field) ?? field).values[field] = value
  for (const [name, stamp] of Object.entries(stamps)) if (name !== OTHER_GROUPS) open(name).stamp = stamp
  for (const [name, group] of Object.entries(declared)) if (group.rank) open(name).rank = group.rank(record)
  for (const [name, group] of grouped.groups) if (name in group.values && reshaping?.isKept?.(name)) group.rank = 'kept'
  return grouped
}

export function fromGroups(kind: RecordKind, { id, otherStamp, groups }: GroupedRecord): RecordOf {
  const values: Values = Object.assign({}, ...Array.from(groups.values(), group => group.values))
  const stampsByGroup = new Map(Array.from(groups, ([name, { stamp }]) => [name, stamp]))
  const fields = rulesOf(kind).reshaping?.toFields(values, stampsByGroup) ?? values
  return omitBy({ id, ...fields, ...stampFields(otherStamp, [...stampsByGroup]) }, isUndefined) as RecordOf
}

/** `updatedAt` is the latest stamp, and `stamps` is left out while all groups have the same one. */
export function stampFields(otherStamp: number, byGroup: readonly (readonly [string, number])[]) {
  const differing = byGroup.filter(([, stamp]) => stamp !== otherStamp)
  return {
    updatedAt: toInstant(Math.max(otherStamp, ...differing.map(([, stamp]) => stamp))),
    stamps: differing.length > 0 ? { [OTHER_GROUPS]: otherStamp, ...Object.fromEntries(differing) } : undefined,
  }
}

/** When a group of the record last changed, in milliseconds since the epoch. */
export const stampOfGroup = (kind: RecordKind, record: RecordOf, name: string): number =>
  groupIn(toGroups(kind, record), name).stamp

// An empty group sorts first, so that a tie loses no value.
const contentOf = ({ values }: Group) => canonicalText(values).slice(1, -1)

export const isSameGroup = (one: Group, other: Group): boolean =>
  one.rank === other.rank && contentOf(one) === contentOf(other)

function beats(one: Group, other: Group): boolean {
  if (one.rank !== other.rank) return one.rank > other.rank
  return one.stamp === other.stamp ? contentOf(one) > contentOf(other) : one.stamp > other.stamp
}

/** Gives the `held` object itself if the merge changes nothing. */
export function mergeGroup(kind: RecordKind, name: string, held: Group, arrived: Group): Group {
  const winner = beats(arrived, held) ? arrived : held
  const values = rulesOf(kind).groups?.[name]?.join?.(held.values, arrived.values)
  return values ? { ...winner, values } : winner
}
