import {
  type AdherenceTrend,
  type CalendarUnit,
  type DayPeriod,
  type DoseTally,
  intakePlaceFrom,
  type MedicineHistory,
  MISSED_AFTER_MS,
  type TimelineEntry,
} from '@sklyanka/core'
import { upperFirst } from 'es-toolkit'
import { format, t } from '@/shared/i18n'
import type { Option } from '@/shared/ui'

export const USUAL_PERIOD_DAYS = 30

export const SETTLED_STATUSES = ['taken', 'skipped', 'missed'] as const

/** Lengths in days. */
export const periodOptions = (): Option<number>[] => [
  ...[7, USUAL_PERIOD_DAYS, 90].map(count => ({ value: count, label: t('schedule.words.days', { count }) })),
  { value: 365, label: t('history.period.year') },
]

export const percentInWords = ({ percent }: DoseTally): string => (percent === undefined ? '–' : `${percent}%`)

/** Says a shared month or year once: "4–10 January 2027". */
export function periodInWords({ first, last }: DayPeriod, { withYear = true } = {}): string {
  const yearless = 'd\u00a0MMMM'
  const pattern = withYear ? `${yearless} yyyy` : yearless
  const end = format.day(last, pattern)
  if (first === last) return end
  if (first.slice(0, 7) === last.slice(0, 7)) return `${format.day(first, 'd')}–${end}`
  return `${format.day(first, first.slice(0, 4) === last.slice(0, 4) ? yearless : pattern)}\u00a0– ${end}`
}

const TICK_PATTERNS: Record<CalendarUnit, string> = { day: 'd', week: 'dd.MM', month: 'LLL' }

const tickPatternOf = ({ unit, parts }: AdherenceTrend) =>
  unit === 'month' && new Set(parts.map(({ period }) => period.first.slice(0, 4))).size > 1
    ? 'MM.yyyy'
    : TICK_PATTERNS[unit]

/** A trend's parts, each with a short `tick` for an axis and a `name` in full. */
export const wordTrend = ({ unit, parts }: AdherenceTrend) =>
  parts.map(({ period, tally }) => ({
    tally,
    tick: format.day(period.first, tickPatternOf({ unit, parts })),
    name:
      unit === 'month' ? upperFirst(format.day(period.first, 'LLLL yyyy')) : periodInWords(period, { withYear: false }),
  }))
export type WordedPart = ReturnType<typeof wordTrend>[number]

/** "Missed", or "Taken at 08:05", with the date if that is not the dose's own. */
export function outcomeInWords(entry: TimelineEntry): string {
  const { day, dose } = entry
  if (dose.status !== 'taken') return t(`history.status.${dose.status}`)
  const taken = intakePlaceFrom(entry)
  const when =
    taken.day === day
      ? t('today.atTime', { time: taken.time })
      : t('schedule.dayAtTime', { day: format.day(taken.day, 'd MMMM'), time: taken.time })
  return t('today.status.taken', { when })
}

/** Extra doses on top of a schedule would look harmless on their own. Undefined where there is no more to say. */
export const heaviestDayInWords = ({ mostInADay, asNeeded, unit }: MedicineHistory): string | undefined =>
  mostInADay > asNeeded.mostInADay
    ? t('history.stats.withScheduled', { amount: format.amount(mostInADay, unit) })
    : undefined

/** A dose taken on another phone looks missed until this one syncs. Undefined after a recent sync. */
export function syncCaveat(lastSyncedAt: string | undefined, now: number): string | undefined {
  if (!lastSyncedAt) return t('history.unsynced')
  if (now - Date.parse(lastSyncedAt) <= MISSED_AFTER_MS) return undefined
  return t('history.syncedLongAgo', { when: format.dateTime(lastSyncedAt) })
}
