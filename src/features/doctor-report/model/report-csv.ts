import {
  type DoctorReport,
  intakePlaceFrom,
  isMeasure,
  type Reading,
  type SpreadsheetCell,
  spreadsheetCsv,
  type TimelineEntry,
} from '@sklyanka/core'
import { sortBy } from 'es-toolkit'
import { doseTitle } from '@/entities/dose'
import { syncCaveat } from '@/entities/history'
import { unitOfMeasure } from '@/entities/reading'
import { format, t } from '@/shared/i18n'

const DOSE_COLUMNS = [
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
const DIARY_COLUMNS = ['entry', 'value', 'diastolic', 'pulse', 'text'] as const

type Cells = Partial<Record<(typeof DOSE_COLUMNS | typeof DIARY_COLUMNS)[number], SpreadsheetCell>>

function doseCells(entry: TimelineEntry): Cells {
  const { dose } = entry
  return {
    medicine: doseTitle(dose),
    ingredient: dose.inn,
    dose: dose.amount,
    unit: format.unit(dose.unit ?? ''),
    status: t(`history.status.${dose.status}`),
    takenAt: dose.status === 'taken' ? intakePlaceFrom(entry) : undefined,
    kind: t(dose.scheduleId ? 'history.document.scheduled' : 'today.asNeeded.tag'),
  }
}

const readingCells = ({ type, value, diastolic, pulse, text }: Reading): Cells => ({
  kind: t('diary.title'),
  entry: t(`diary.types.${type}`),
  unit: isMeasure(type) ? unitOfMeasure(type) : undefined,
  ...{ value, diastolic, pulse, text },
})

/** One flat table with a row for each dose and reading, so that it can be sorted, filtered and summed. */
export function reportCsv(
  { log, diary, madeAt }: DoctorReport,
  patient: string,
  lastSyncedAt: string | undefined,
): string {
  const readings = diary.flatMap(({ day, time, reading }) =>
    reading ? { day, time, cells: readingCells(reading) } : [],
  )
  const doses = log.map(entry => ({ day: entry.day, time: entry.time, cells: doseCells(entry) }))
  const rows = sortBy([...doses, ...readings], ['day', 'time']).map(({ day, time, cells }): Cells => ({
    ...cells,
    date: { day },
    time: { time },
    patient,
  }))
  const caveat = syncCaveat(lastSyncedAt, madeAt.now)
  if (caveat) rows.unshift({ medicine: caveat, kind: t('history.document.caveat') })

  const columns = [...DOSE_COLUMNS, ...(readings.length > 0 ? DIARY_COLUMNS : [])]
  return spreadsheetCsv([
    columns.map(column => t(`history.document.columns.${column}`)),
    ...rows.map(cells => columns.map(column => cells[column])),
  ])
}
