import { type DoctorReport, type SpreadsheetCell, spreadsheetCsv, takenAtOf, type TimelineEntry } from '@sklyanka/core'
import { doseTitle, wallClockOf } from '@/entities/dose'
import { format, t } from '@/shared/i18n'

const COLUMNS = [
  'date',
  'time',
  'medicine',
  'ingredient',
  'dose',
  'unit',
  'status',
  'takenAt',
  'kind',
  'patient',
] as const

const cellsOf = (
  { day, time, dose }: TimelineEntry,
  patient: string,
): Record<(typeof COLUMNS)[number], SpreadsheetCell> => ({
  date: { day },
  time: { time },
  medicine: doseTitle(dose),
  ingredient: dose.inn,
  dose: dose.amount,
  unit: format.unit(dose.unit ?? ''),
  status: t(`history.status.${dose.status}`),
  takenAt: dose.status === 'taken' ? wallClockOf(takenAtOf(dose)) : undefined,
  kind: t(dose.scheduleId ? 'history.document.scheduled' : 'today.asNeeded.tag'),
  patient,
})

/** One flat table with a row for each dose, so that it can be sorted, filtered and summed. */
export const reportCsv = ({ log }: DoctorReport, patient: string): string =>
  spreadsheetCsv([
    COLUMNS.map(column => t(`history.document.columns.${column}`)),
    ...log.map(entry => cellsOf(entry, patient)).map(cells => COLUMNS.map(column => cells[column])),
  ])
