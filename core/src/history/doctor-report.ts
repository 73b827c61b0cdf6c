import { sortBy } from 'es-toolkit'
import { itemName, plainWording } from '../cabinet'
import type { CabinetItem, Schedule } from '../records'
import { type DoseSources, schedulePhaseOn, timelineBetween, type TimelineEntry } from '../schedules'
import { dayAt, type Moment } from '../time'
import { historyByMedicine, type MedicineHistory } from './by-medicine'
import type { DayPeriod } from './period'
import { adherenceTrend, type AdherenceTrend, type DoseTally, tallyDoses } from './tally'

export const MAX_REPORT_DAYS = 731

export interface ReportScope {
  /** Absent for the account's owner. */
  personId?: string
  period: DayPeriod
}

export interface DoctorReport {
  period: DayPeriod
  madeAt: Moment
  tally: DoseTally
  trend: AdherenceTrend
  /** Those running or paused when the report is made, whatever its period. */
  schedules: { schedule: Schedule; item: CabinetItem | undefined }[]
  medicines: MedicineHistory[]
  /** Every dose that has an outcome, in order of time. */
  log: TimelineEntry[]
}

export function doctorReportOf(sources: DoseSources, { personId, period }: ReportScope, madeAt: Moment): DoctorReport {
  const today = dayAt(madeAt.now, madeAt.zone)
  const log = timelineBetween(sources, period.first, period.last, madeAt).filter(
    ({ dose }) => dose.personId === personId && dose.status !== 'pending',
  )
  const current = sources.schedules
    .filter(schedule => schedule.personId === personId && schedulePhaseOn(schedule, today) !== 'finished')
    .map(schedule => ({ schedule, item: sources.items.find(({ id }) => id === schedule.itemId) }))
  return {
    period,
    madeAt,
    tally: tallyDoses(log),
    trend: adherenceTrend(log, period),
    schedules: sortBy(current, [({ schedule }) => schedule.state, ({ item = {} }) => plainWording(itemName(item))]),
    medicines: historyByMedicine(log),
    log,
  }
}
