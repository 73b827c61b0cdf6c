import { minBy } from 'es-toolkit'
import type { Dose, Limit } from '../records'
import type { PlannedNotice } from '../reminders'
import { type IntakeSources, intakeTimeOf, isAlike, type LoggedMedicine, takenAfter, wholeMinuteOf } from '../safety'
import { DAY_MS, MINUTE_MS } from '../time'

// The person enters every figure here. The app checks doses against them, and proposes none.

export interface LimitSources extends IntakeSources {
  limits: readonly Limit[]
}

/** A limit holds for every medicine that shares a substance with its own. */
export const limitsOn = (
  medicine: LoggedMedicine,
  personId: string | undefined,
  { limits, items }: LimitSources,
): Limit[] => limits.filter(limit => limit.personId === personId && isAlike(limit.medicine, medicine, items))

const intervalOf = ({ intervalMinutes = 0 }: Limit) => intervalMinutes * MINUTE_MS

/** Scheduled and as-needed doses that bear on one taken at `at`. Latest first. */
const dosesUnder = (limit: Limit, { doses, items }: IntakeSources, at: number) =>
  takenAfter(doses, at - Math.max(DAY_MS, intervalOf(limit))).filter(
    dose => dose.personId === limit.personId && isAlike(limit.medicine, dose, items),
  )

/** When both the interval and the count allow another dose. `times` has the latest first. */
function endOfWait(limit: Limit, times: readonly number[]): number {
  const last = limit.intervalMinutes ? times[0] : undefined
  const firstOfTheMost = limit.mostDoses ? times[limit.mostDoses - 1] : undefined
  return Math.max((last ?? -Infinity) + intervalOf(limit), (firstOfTheMost ?? -Infinity) + DAY_MS)
}

export interface LimitStatus {
  /** Absent once it has passed. */
  notBefore?: number
  /** In the last 24 hours. */
  count?: { taken: number; most: number }
}

/** Where several limits hold, the longest wait and the count with the least room. */
export function limitStatusOf(limits: readonly Limit[], sources: IntakeSources, now: number): LimitStatus {
  const each = limits.map(limit => ({ limit, times: dosesUnder(limit, sources, now).map(intakeTimeOf) }))
  const notBefore = Math.max(...each.map(({ limit, times }) => endOfWait(limit, times)))
  const counts = each.flatMap(({ limit: { mostDoses }, times }) =>
    mostDoses ? { taken: times.filter(time => time > now - DAY_MS).length, most: mostDoses } : [],
  )
  return { notBefore: notBefore > now ? notBefore : undefined, count: minBy(counts, ({ taken, most }) => most - taken) }
}

export type LimitBreach =
  { kind: 'interval'; minutes: number; nearest: Dose } | { kind: 'count'; most: number; withThis: number }

/** The limits that one more dose at that time would break. A dose entered late is compared with later doses too. */
export function breachesOf(limits: readonly Limit[], sources: IntakeSources, time: number): LimitBreach[] {
  const at = wholeMinuteOf(time)
  const distanceOf = (dose: Dose) => Math.abs(intakeTimeOf(dose) - at)
  return limits.flatMap(limit => {
    const { intervalMinutes: minutes, mostDoses: most } = limit
    const doses = dosesUnder(limit, sources, at)
    const nearest = minBy(doses, distanceOf)
    const times = [at, ...doses.map(intakeTimeOf)]
    const countUpTo = (end: number) => times.filter(other => other > end - DAY_MS && other <= end).length
    const withThis = Math.max(...times.filter(end => end >= at && end < at + DAY_MS).map(countUpTo))

    const breaches: LimitBreach[] = []
    if (minutes && nearest && distanceOf(nearest) < intervalOf(limit))
      breaches.push({ kind: 'interval', minutes, nearest })
    if (most && withThis > most) breaches.push({ kind: 'count', most, withThis })
    return breaches
  })
}

/** A wait that ended within the last day is kept, in case the phone has yet to deliver its notice. */
export const endOfWaitNotices = (sources: LimitSources, now: number): PlannedNotice[] =>
  sources.limits
    .filter(limit => limit.remind)
    .flatMap(limit => {
      const at = endOfWait(limit, dosesUnder(limit, sources, now - DAY_MS).map(intakeTimeOf))
      return Number.isFinite(at) ? { id: `wait/${limit.id}`, kind: 'waitEnded', at, limit } : []
    })
