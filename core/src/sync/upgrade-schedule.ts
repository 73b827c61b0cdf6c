import { isEqual, isUndefined, omitBy, pick } from 'es-toolkit'
import { isSameMedicine } from '../cabinet/identity'
import { MOSCOW_ZONE } from '../pharmacies/open-now'
import { type CabinetItem, joinEarlierParts, type Schedule, scheduledAmountsOf } from '../records'
import { withoutDatedTerms } from '../schedules/dated-terms'
import { countingEarlyAnswers } from '../schedules/early-answers'
import type { DoseLookup } from '../schedules/slots'
import { changedFrom } from '../schedules/versions'
import { clockTimeAt, dayAt, type Moment } from '../time'
import { isSameRecord, mergeVersions } from './merge'

type FindItem = (id: string) => CabinetItem | undefined

/** A client gives no zone, so it is taken to be where the schedule was made. */
const momentOf = (instant: string, { effectiveZone = MOSCOW_ZONE }: Schedule): Moment => ({
  now: Date.parse(instant),
  zone: effectiveZone,
})

/** In format 1, `effectiveFrom` is all that tells when a course was started or paused. */
function withCountedStart(schedule: Schedule): Schedule {
  if (!schedule.steps && !schedule.endTime) return schedule
  const { effectiveFrom = schedule.updatedAt } = schedule
  const { now, zone } = momentOf(effectiveFrom, schedule)
  if (schedule.state !== 'active' && !schedule.earlier)
    return changedFrom(
      { ...schedule, state: 'active' },
      { ...schedule, effectiveFrom, effectiveZone: zone },
      { now, zone },
    )
  const startsThen = schedule.effectiveFrom && dayAt(now, zone) === schedule.startDate
  return startsThen && schedule.endDate !== schedule.startDate
    ? { startTime: clockTimeAt(now, zone), ...schedule }
    : schedule
}

/** A client that knows nothing of `unit` leaves it out or echoes it, and means the item's for any amount that it types. */
function unitOf(schedule: Schedule, held: Schedule | undefined, itemOf: FindItem) {
  if (schedule.unit && schedule.unit !== held?.unit) return schedule.unit
  const amountsOf = (version: Schedule) => [version.itemId, ...scheduledAmountsOf([version]).sort()]
  const keptUnit = held && isEqual(amountsOf(held), amountsOf(schedule)) ? held.unit : undefined
  return keptUnit ?? itemOf(schedule.itemId)?.unit
}

const withUnit = (schedule: Schedule, held: Schedule | undefined, itemOf: FindItem) =>
  omitBy({ ...schedule, unit: unitOf(schedule, held, itemOf) }, isUndefined) as Schedule

/** A client's write replaces the whole schedule from its `updatedAt` on, and leaves the days before as they were. */
function replacing(held: Schedule, sent: Schedule, itemOf: FindItem): Schedule {
  const moment = momentOf(sent.updatedAt, { ...held, ...sent })
  const known: Schedule = {
    ...pick(held, ['effectiveFrom', 'effectiveZone']),
    ...sent,
    medicineChangedAt: held.medicineChangedAt,
    startTime: sent.startDate === held.startDate ? held.startTime : undefined,
    stoppedWith: sent.state === held.state ? sent.stoppedWith : undefined,
    earlier: joinEarlierParts(held.earlier, sent.earlier),
  }
  const counted = withoutDatedTerms(changedFrom(held, known, moment, ['timing', 'state']), held)
  const upgraded = withUnit({ ...counted, earlier: known.earlier }, held, itemOf)

  // A stale write changes nothing, and so must add no version.
  let merged = changedFrom(held, mergeVersions('schedules', held, upgraded) as Schedule, moment)
  const [from, to] = [itemOf(held.itemId), itemOf(merged.itemId)]
  if (!from || !to || !isSameMedicine(from, to)) merged = changedFrom(held, merged, moment, ['pack'])
  return merged.earlier ? { ...upgraded, earlier: merged.earlier } : upgraded
}

/** `held` is the version that it replaces, which for a stored record of format 1 is the record itself. */
export function upgradeSchedule(
  sent: Schedule,
  held: Schedule | undefined,
  itemOf: FindItem,
  doses: DoseLookup,
): Schedule {
  if (sent.stamps) return withoutDatedTerms(sent, held ?? sent)
  const isReplacement = held && !isSameRecord(held, sent)
  if (isReplacement) return replacing(upgradeSchedule(held, undefined, itemOf, doses), sent, itemOf)
  const upgraded = withUnit(withoutDatedTerms(withCountedStart(sent)), undefined, itemOf)
  const pausedAt = sent.state === 'paused' && upgraded.earlier !== sent.earlier && upgraded.effectiveFrom
  if (!pausedAt) return upgraded
  return countingEarlyAnswers({ ...upgraded, state: 'active' }, upgraded, doses, momentOf(pausedAt, upgraded))
}
