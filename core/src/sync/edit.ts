import { union } from 'es-toolkit'
import { canonicalText, fromGroups, groupIn, isSameGroup, mergeGroup, toGroups } from './groups'
import { type RecordKind, type RecordOf, rulesOf } from './kinds'

export interface RecordEdit<Kind extends RecordKind = RecordKind> {
  /** The record as the person saw it, however long ago. */
  edit: RecordOf<Kind>
  /** Undefined clears a field. One that is the same in `edit` is not written. */
  set: Partial<RecordOf<Kind>>
}

/** The fields that differ, with undefined for those that were cleared. */
export function changedFields<Fields extends object>(before: Fields, after: Fields): Partial<Fields> {
  const names = union(Object.keys(before), Object.keys(after)) as (keyof Fields)[]
  const changed = names.filter(name => canonicalText([before[name]]) !== canonicalText([after[name]]))
  return Object.fromEntries(changed.map(name => [name, after[name]])) as Partial<Fields>
}

/**
 * Stamps the groups that an edit changes and merges them into the held record. So a form that stayed open while
 * another phone's change arrived has the same effect as one saved offline.
 */
export function withEdit<Kind extends RecordKind>(
  kind: Kind,
  held: RecordOf<Kind>,
  { edit: shown, set }: RecordEdit<Kind>,
  stamp: string,
): RecordOf<Kind> {
  const { groups, reshaping } = rulesOf(kind)
  const edited: RecordOf = { ...shown, ...set, updatedAt: shown.updatedAt, stamps: shown.stamps }
  const [before, after] = [toGroups(kind, shown), toGroups(kind, reshaping?.carryOver?.(shown, edited) ?? edited)]
  const changed = union([...after.groups.keys()], [...before.groups.keys()])
    .filter(name => !isSameGroup(groupIn(before, name), groupIn(after, name)))
    .flatMap(name => [name, ...(groups?.[name]?.confirms ?? [])])
  if (changed.length === 0) return held

  const result = toGroups(kind, held)
  // Sealed packs that another phone set aside may lack the figures of the unit that this edit counts them in.
  for (const [name, group] of before.groups)
    if (reshaping?.isKept?.(name) && !result.groups.has(name)) result.groups.set(name, group)
  for (const name of changed) {
    const stored = groupIn(result, name)
    const group = mergeGroup(kind, name, stored, { ...groupIn(after, name), stamp: Date.parse(stamp) })
    if (group === stored) continue
    result.groups.delete(name)
    result.groups.set(name, group)
  }
  return fromGroups(kind, result) as RecordOf<Kind>
}
