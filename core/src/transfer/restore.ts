import { mapValues } from 'es-toolkit'
import type { Dose } from '../records'
import { pauseSchedule, takingEffect } from '../schedules'
import { digestOf } from '../schedules/digest'
import { remainingStock, usedSinceCount } from '../stock'
import {
  asLive,
  isListed,
  isTombstone,
  recordKey,
  type RecordOf,
  REMOVABLE_KINDS,
  type RemovableKind,
  type StoredRecord,
} from '../sync'
import type { Moment } from '../time'
import type { RecordLists } from './plan-import'

/** A record that a file holds and the account has since deleted. */
export interface DeletedSince {
  kind: RemovableKind
  /** As the file has it. */
  record: RecordOf<RemovableKind>
  /** The id that it has once it is back. */
  id: string
  /** A tombstone is final, so then the record comes back as a copy. */
  isCopy: boolean
}

/** Derived from the original's id, so that a second import finds the copy and does not make another. */
const copyIdOf = (id: string) => `restored-${digestOf(id)}`

function indexOf(account: RecordLists) {
  const held = new Map<string, StoredRecord>(
    REMOVABLE_KINDS.flatMap(kind => account[kind].map(record => [recordKey(kind, record.id), record] as const)),
  )
  return function findCurrent(kind: RemovableKind, id: string): { id: string; held?: StoredRecord } {
    const record = held.get(recordKey(kind, id))
    return record && isTombstone(record) ? findCurrent(kind, copyIdOf(id)) : { id, held: record }
  }
}

/** Parents first. */
export function findDeletedSince(account: RecordLists, file: RecordLists): DeletedSince[] {
  const findCurrent = indexOf(account)
  return REMOVABLE_KINDS.flatMap(kind =>
    (file[kind] as RecordOf<RemovableKind>[]).filter(isListed).flatMap(record => {
      const { id, held } = findCurrent(kind, record.id)
      const isDeleted = held ? !isListed(held) : id !== record.id
      return isDeleted ? { kind, record, id, isCopy: !held } : []
    }),
  )
}

const REFERENCES: Record<string, RemovableKind> = { itemId: 'cabinet', personId: 'people', placeId: 'places' }

/**
 * The fields of each copy. It refers to the other copies, an item holds what its doses left of it, and a schedule comes
 * back paused, since the file may be far older than the treatment.
 */
export function copiesOf(chosen: readonly DeletedSince[], account: RecordLists, moment: Moment) {
  const findCurrent = indexOf(account)
  const doses = account.doses.flatMap((record): Dose | [] => asLive('doses', 'doses', record) ?? [])
  function follow(value: unknown, field: string) {
    const kind = REFERENCES[field]
    if (!kind || typeof value !== 'string') return value
    const { id, held } = findCurrent(kind, value)
    return held || chosen.some(other => other.kind === kind && other.id === id) ? id : value
  }

  return chosen
    .filter(({ isCopy }) => isCopy)
    .map(({ kind, record, id }) => {
      const item = asLive('cabinet', kind, record)
      const schedule = asLive('schedules', kind, record)
      const paused = schedule?.state === 'active' && pauseSchedule({ schedule, doses: [] }, moment)
      const fields = {
        ...mapValues((paused || record) as Record<string, unknown>, follow),
        ...(item && {
          counted: remainingStock(item, usedSinceCount(item, doses)),
          countedAt: undefined,
          setAside: undefined,
        }),
        ...(schedule && takingEffect(moment)),
        id,
      }
      return { kind, fields }
    })
}
