import {
  type Day,
  dayAt,
  type DoctorReport,
  type Dose,
  type DosePeriod,
  type FacedMedicine,
  faceOf,
  itemName,
  lastDayOf,
  sortedTimes,
} from '@sklyanka/core'
import { compact, groupBy, memoize, uniq } from 'es-toolkit'
import { doseTitle } from '@/entities/dose'
import { heaviestDayInWords, outcomeInWords, percentInWords, SETTLED_STATUSES } from '@/entities/history'
import { adviceInWords, dosesInWords, patternInWords, weekdayName } from '@/entities/schedule'
import { drawFace } from '@/shared/drawings'
import { format, t } from '@/shared/i18n'
import type { PdfCell, PdfTable, PdfText } from '@/shared/pdf'

const strong = (text: string): PdfText => ({ text, bold: true })
const quiet = (text: string | undefined): PdfText | undefined => (text ? { text, ink: 'grey' } : undefined)
const shortDate = (day: Day) => format.day(day, 'dd.MM.yyyy')

const medicineCell = (medicine: Pick<Dose, 'name' | 'strength' | 'inn'> & { formerNames?: string[] }): PdfCell => {
  const names = medicine.formerNames?.join(', ')
  return compact([
    strong(doseTitle(medicine)),
    quiet(medicine.inn),
    quiet(names && t('history.document.formerNames', { names })),
  ])
}

const facesOf = ({ items }: DoctorReport, medicines: readonly (FacedMedicine & { itemId?: string })[]) =>
  medicines.map(medicine => drawFace(faceOf(items.find(({ id }) => id === medicine.itemId) ?? medicine)))

export const schedulesTable = (report: DoctorReport): PdfTable => ({
  kind: 'table',
  title: t('history.document.schedules'),
  columns: [
    { title: t('history.document.columns.medicine'), share: 40 },
    { title: t('history.document.columns.doseAndTime'), share: 31 },
    { title: t('history.document.columns.daysAndTerm'), share: 29 },
  ],
  pictures: facesOf(
    report,
    report.schedules.map(({ schedule }) => schedule),
  ),
  rows: report.schedules.map(({ schedule, item, since }) => {
    const { startDate, state } = schedule
    const { madeAt } = report
    const endDate = lastDayOf(schedule)
    const from = t('schedule.words.from', { day: shortDate(since) })
    const term = endDate
      ? `${from} ${t('schedule.words.until', { day: shortDate(endDate) })}`
      : `${from}, ${t('schedule.words.ongoing')}`
    return [
      medicineCell({ ...item, name: item && itemName(item) }),
      compact([...dosesInWords(schedule, item?.unit, dayAt(madeAt.now, madeAt.zone)), quiet(adviceInWords(schedule))]),
      compact([
        patternInWords(schedule),
        state === 'paused' ? strong(t('schedule.phase.paused')) : quiet(term),
        since > startDate && quiet(t('history.document.courseFrom', { day: shortDate(startDate) })),
      ]),
    ]
  }),
})

function periodLines({ first, last, dose, amounts, version }: DosePeriod, namesMedicine: boolean): PdfCell {
  const doses = Object.values(groupBy(amounts, ({ amount }) => amount)).map(alike => {
    const amount = format.amount(alike[0]!.amount, dose.unit)
    const times = sortedTimes(alike.map(({ time }) => time)).join(', ')
    const weekdays = uniq(compact(alike.map(({ weekday }) => weekday))).sort()
    const days = weekdays.map(weekday => weekdayName(weekday, 'short')).join(', ')
    return t('schedule.words.amountAt', { amount, times }) + (days && ` (${days})`)
  })
  const facts = compact([namesMedicine && doseTitle(dose), ...doses, version && patternInWords(version).toLowerCase()])
  return [`${uniq([first, last]).map(shortDate).join(' – ')}: ${facts.join('; ')}`]
}

export const dosePeriodsTable = (report: DoctorReport): PdfTable => ({
  kind: 'table',
  title: t('history.document.dosePeriods'),
  columns: [
    { title: t('history.document.columns.medicine'), share: 40 },
    { title: t('history.document.columns.dosesByDate'), share: 60 },
  ],
  pictures: facesOf(
    report,
    report.dosePeriods.map(periods => periods.at(-1)!.dose),
  ),
  rows: report.dosePeriods.map(periods => {
    const namesMedicine = uniq(periods.map(({ dose }) => doseTitle(dose))).length > 1
    return [medicineCell(periods.at(-1)!.dose), periods.flatMap(period => periodLines(period, namesMedicine))]
  }),
})

const scheduledIn = ({ medicines }: DoctorReport) => medicines.filter(({ tally }) => tally.settled > 0)
const asNeededIn = ({ medicines }: DoctorReport) => medicines.filter(({ tally }) => tally.asNeeded > 0)

export const adherenceTable = (report: DoctorReport): PdfTable => ({
  kind: 'table',
  title: t('history.stats.adherence'),
  columns: [
    { title: t('history.document.columns.medicine'), share: 40 },
    { title: t('history.document.columns.planned'), share: 12, isFigure: true },
    ...SETTLED_STATUSES.map(status => ({ title: t(`history.status.${status}`), share: 13, isFigure: true })),
    { title: t('history.document.columns.share'), share: 9, isFigure: true },
  ],
  pictures: facesOf(report, scheduledIn(report)),
  rows: scheduledIn(report).map(({ tally, scheduled, ...medicine }) => [
    compact([
      ...medicineCell(medicine),
      quiet(t('history.document.takenInAll', { amount: format.amount(scheduled.amount, medicine.unit) })),
    ]),
    [format.number(tally.settled)],
    ...SETTLED_STATUSES.map(status => [format.number(tally[status])]),
    [strong(percentInWords(tally))],
  ]),
})

export const asNeededTable = (report: DoctorReport): PdfTable => ({
  kind: 'table',
  title: t('history.stats.asNeeded'),
  columns: [
    { title: t('history.document.columns.medicine'), share: 40 },
    { title: t('history.document.columns.doses'), share: 12, isFigure: true },
    { title: t('history.document.columns.days'), share: 10, isFigure: true },
    { title: t('history.document.columns.total'), share: 18, isFigure: true },
    { title: t('history.document.columns.mostInADay'), share: 20, isFigure: true },
  ],
  pictures: facesOf(report, asNeededIn(report)),
  rows: asNeededIn(report).map(medicine => {
    const { tally, asNeeded, unit } = medicine
    return [
      medicineCell(medicine),
      [format.number(tally.asNeeded)],
      [format.number(asNeeded.days)],
      [format.amount(asNeeded.amount, unit)],
      compact([format.amount(asNeeded.mostInADay, unit), quiet(heaviestDayInWords(medicine))]),
    ]
  }),
})

export function logTable({ log }: DoctorReport): PdfTable {
  const dateCell = memoize((day: Day) => [strong(format.day(day, 'dd.MM.yyyy, EEEEEE'))])
  return {
    kind: 'table',
    title: t('history.document.log'),
    groupedByFirstColumn: true,
    columns: [
      { title: t('history.document.columns.date'), share: 16 },
      { title: t('history.document.columns.time'), share: 8 },
      { title: t('history.document.columns.medicine'), share: 39 },
      { title: t('history.document.columns.dose'), share: 17 },
      { title: t('history.document.columns.status'), share: 20 },
    ],
    rows: log.map(entry => {
      const { day, time, dose } = entry
      const text = outcomeInWords(entry)
      return [
        dateCell(day),
        [time],
        [doseTitle(dose)],
        [format.amount(dose.amount, dose.unit)],
        dose.status === 'taken'
          ? [dose.scheduleId ? text : t('today.asNeeded.tag')]
          : [{ text, bold: true, ink: dose.status === 'missed' ? 'red' : 'grey' }],
      ]
    }),
  }
}
