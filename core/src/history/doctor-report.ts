import { groupBy, sortBy } from 'es-toolkit'
import { itemName, plainWording } from '../cabinet'
import { type DiaryEntry, diaryOf, placeOfReading } from '../diary/timeline'
import type { CabinetItem, Reading, Schedule } from '../records'
import { type DoseSources, schedulePhaseOn, timelineBetween, type TimelineEntry } from '../schedules'
import { type Day, dayAt, type Moment } from '../time'
import { historyByMedicine, type MedicineHistory } from './by-medicine'
import { type DosePeriod, dosePeriodsOf, presentDosesSince } from './dose-periods'
import type { DayPeriod } from './period'
import { adherenceTrend, type AdherenceTrend, type DoseTally, tallyDoses } from './tally'

export const MAX_REPORT_DAYS = 731

export interface HistorySources extends DoseSources {
  readings?: readonly Reading[]
}

export interface ReportScope {
  /** Absent for the household's founder. */
  personId?: string
  period: DayPeriod
}

export interface DoctorReport {
  period: DayPeriod
  madeAt: Moment
  tally: DoseTally
  trend: AdherenceTrend
  /** Those running or paused when the report is made, whatever its period. Their present doses hold from `since`. */
  schedules: { schedule: Schedule; item: CabinetItem | undefined; since: Day }[]
  /** For each schedule of the period that has changed or finished, what it asked for and when. */
  dosePeriods: DosePeriod[][]
  medicines: MedicineHistory[]
  /** Every dose that has an outcome, in order of time. */
  log: TimelineEntry[]
  diary: DiaryEntry[]
  items: readonly CabinetItem[]
}

export const readingsIn = ({ first, last }: DayPeriod, readings: readonly Reading[], zone: string): Reading[] =>
  readings.filter(reading => {
    const { day } = placeOfReading(reading, zone)
    return day >= first && day <= last
  })

export function doctorReportOf(
  sources: HistorySources,
  { personId, period }: ReportScope,
  madeAt: Moment,
): DoctorReport {
  const { zone } = madeAt
  const { items, readings = [] } = sources
  const today = dayAt(madeAt.now, zone)
  const entries = timelineBetween(sources, period.first, period.last, madeAt).filter(
    ({ dose }) => dose.personId === personId,
  )
  const log = entries.filter(({ dose }) => dose.status !== 'pending')

  const bySchedule = groupBy(
    entries.filter(({ dose }) => dose.scheduleId),
    ({ dose }) => `of ${dose.scheduleId}`,
  )
  const periodsOf = new Map(
    Object.values(bySchedule).map(ofOne => {
      const id = ofOne[0]!.dose.scheduleId
      return [
        id,
        dosePeriodsOf(
          ofOne,
          sources.schedules.find(one => one.id === id),
          zone,
        ),
      ]
    }),
  )
  const current = sources.schedules
    .filter(schedule => schedule.personId === personId && schedulePhaseOn(schedule, today) !== 'finished')
    .map(schedule => {
      const item = items.find(({ id }) => id === schedule.itemId)
      return {
        schedule,
        item,
        since: presentDosesSince(schedule, item, periodsOf.get(schedule.id)?.at(-1), today, zone),
      }
    })
  const isAsNow = (id: string | undefined, [only, another]: DosePeriod[]) =>
    !another && current.some(({ schedule, since }) => schedule.id === id && since <= only!.first)

  return {
    period,
    madeAt,
    tally: tallyDoses(log),
    trend: adherenceTrend(log, period),
    schedules: sortBy(current, [({ schedule }) => schedule.state, ({ item = {} }) => plainWording(itemName(item))]),
    dosePeriods: [...periodsOf].filter(([id, periods]) => !isAsNow(id, periods)).map(([, periods]) => periods),
    medicines: historyByMedicine(log),
    log,
    diary: diaryOf(
      readingsIn(period, readings, zone).filter(one => one.personId === personId),
      log.map(({ dose }) => dose),
      zone,
    ),
    items,
  }
}
