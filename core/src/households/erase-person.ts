import { remainingStock, usedSinceCount } from '../stock'
import { asLive, isTombstone, type KindedRecord, RECORD_SCHEMAS, stampAfter, withEdit, withoutMember } from '../sync'
import { FOUNDER, personKeyOf } from './members'
import type { Member } from './schema'

/**
 * The write that takes a deleted account out of a household that stays. Its person goes, with every record that can
 * belong to one. Stock stays as it stood, and the doses that it gave to others name no giver.
 */
export function erasureOf(
  { userId, personId }: Pick<Member, 'userId' | 'personId'>,
  stored: readonly KindedRecord[],
  now: string,
): KindedRecord[] {
  const schedules = new Map(
    stored.flatMap(({ kind, record }) => asLive('schedules', kind, record) ?? []).map(one => [one.id, one]),
  )
  function isTheirs({ kind, record }: KindedRecord) {
    if (isTombstone(record)) return false
    if (kind === 'people') return record.id === personId
    // Another client may leave a dose's person to its schedule.
    const dose = asLive('doses', kind, record)
    if (dose) return (dose.personId ?? schedules.get(dose.scheduleId ?? '')?.personId ?? FOUNDER) === personId
    return 'personId' in RECORD_SCHEMAS[kind].shape && personKeyOf(record as { personId?: string }) === personId
  }

  const theirDoses = stored.filter(isTheirs).flatMap(({ kind, record }) => asLive('doses', kind, record) ?? [])
  return stored.flatMap(({ kind, record }): KindedRecord | [] => {
    if (isTheirs({ kind, record })) return { kind, record: { id: record.id, updatedAt: now, deletedAt: now } }

    const dose = asLive('doses', kind, record)
    const unsigned = dose && withoutMember(dose, userId)
    if (unsigned) return { kind, record: { ...unsigned, updatedAt: stampAfter(unsigned.updatedAt) } }

    // The count keeps its time, so that a dose which another phone has yet to send still lowers it.
    const item = asLive('cabinet', kind, record)
    const counted = item && remainingStock(item, usedSinceCount(item, theirDoses))
    if (!item || counted === item.counted) return []
    return { kind, record: withEdit('cabinet', item, { edit: item, set: { counted } }, stampAfter(item.updatedAt)) }
  })
}
