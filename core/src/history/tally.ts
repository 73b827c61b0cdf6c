import { groupBy } from 'es-toolkit'
import type { Dose } from '../records'
import type { TimelineEntry } from '../schedules'
import type { ClockTime } from '../time'
import { type CalendarUnit, chartUnitOf, type DayPeriod, splitPeriod } from './period'

/** Scheduled doses by status. Doses taken as needed have no plan to keep to, so they are counted separately. */
export interface DoseTally extends Record<Dose['status'], number> {
  asNeeded: number
  /** Taken, skipped and missed together. A pending dose counts neither for nor against. */
  settled: number
  /** The share of settled doses that were taken. Undefined while none is settled. */
  percent: number | undefined
}

/** Rounding never turns one missed dose in a thousand into 100, or one taken dose into 0. */
function percentOf(part: number, whole: number) {
  if (whole === 0) return undefined
  const percent = Math.round((100 * part) / whole)
  return part > 0 && part < whole ? Math.min(Math.max(percent, 1), 99) : percent
}

export function tallyDoses(entries: readonly TimelineEntry[]): DoseTally {
  const counts = { taken: 0, skipped: 0, missed: 0, pending: 0, asNeeded: 0 }
  for (const { dose } of entries) {
    if (dose.scheduleId) counts[dose.status] += 1
    else if (dose.status === 'taken') counts.asNeeded += 1
  }
  const settled = counts.taken + counts.skipped + counts.missed
  return { ...counts, settled, percent: percentOf(counts.taken, settled) }
}

export type DayOutcome = 'complete' | 'partial' | 'missed' | 'skipped' | 'open' | 'asNeeded'

/** Undefined for a day without doses. */
export function dayOutcomeOf({ taken, missed, pending, asNeeded, settled }: DoseTally): DayOutcome | undefined {
  if (taken > 0 && taken < settled) return 'partial'
  if (missed > 0) return 'missed'
  if (pending > 0) return 'open'
  if (settled > 0) return taken > 0 ? 'complete' : 'skipped'
  return asNeeded > 0 ? 'asNeeded' : undefined
}

export interface AdherenceTrend {
  unit: CalendarUnit
  parts: { period: DayPeriod; tally: DoseTally }[]
}

/** By day, week or month, as suits the period's length. Parts without doses are kept. */
export function adherenceTrend(entries: readonly TimelineEntry[], whole: DayPeriod): AdherenceTrend {
  const unit = chartUnitOf(whole)
  const parts = splitPeriod(whole, unit).map(period => ({
    period,
    tally: tallyDoses(entries.filter(({ day }) => day >= period.first && day <= period.last)),
  }))
  return { unit, parts }
}

const PARTS_OF_DAY = ['morning', 'afternoon', 'evening', 'night'] as const
export type PartOfDay = (typeof PARTS_OF_DAY)[number]

function partOfDay(time: ClockTime): PartOfDay {
  if (time < '05:00' || time >= '23:00') return 'night'
  return time < '12:00' ? 'morning' : time < '17:00' ? 'afternoon' : 'evening'
}

/** Only the parts of the day that have a settled dose. */
export function adherenceByPartOfDay(entries: readonly TimelineEntry[]): { part: PartOfDay; tally: DoseTally }[] {
  const groups = groupBy(entries, ({ time }) => partOfDay(time))
  return PARTS_OF_DAY.map(part => ({ part, tally: tallyDoses(groups[part] ?? []) })).filter(
    ({ tally }) => tally.settled > 0,
  )
}
