import { MOSCOW_ZONE } from '../pharmacies/open-now'
import type { Dose } from '../records'
import { placeOfDose, versionAt } from '../schedules'
import { remainingStock, usedSinceCount, withoutSealedPacks } from '../stock'
import { asLive, isTombstone, type KindedRecord, RECORD_SCHEMAS, stampAfter, withEdit, withoutMember } from '../sync'
import { personKeyOf } from './members'

/**
 * The write that removes a deleted account from a household that remains. Its people and their records are deleted,
 * stock is unchanged, and the doses that it gave to others no longer name it.
 */
export function erasureOf(
  { userId, personIds }: { userId: string; personIds: readonly string[] },
  stored: readonly KindedRecord[],
  now: string,
): KindedRecord[] {
  const schedules = new Map(
    stored.flatMap(({ kind, record }) => asLive('schedules', kind, record) ?? []).map(one => [one.id, one]),
  )
  // Another client may leave a dose's person to its schedule, which may have passed to someone else since.
  function takerOf(dose: Dose) {
    const schedule = schedules.get(dose.scheduleId ?? '')
    if (dose.personId || !schedule) return personKeyOf(dose)
    return personKeyOf(versionAt(schedule, placeOfDose(dose, schedule.effectiveZone ?? MOSCOW_ZONE)))
  }
  function isTheirs({ kind, record }: KindedRecord) {
    if (isTombstone(record)) return false
    if (kind === 'people') return personIds.includes(record.id)
    const dose = asLive('doses', kind, record)
    if (dose) return personIds.includes(takerOf(dose))
    return 'personId' in RECORD_SCHEMAS[kind].shape && personIds.includes(personKeyOf(record as { personId?: string }))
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
    const set = { counted, ...withoutSealedPacks(item) }
    return { kind, record: withEdit('cabinet', item, { edit: item, set }, stampAfter(item.updatedAt)) }
  })
}
