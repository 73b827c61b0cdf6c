import { type Day, type DiaryChart, diaryChartOf, type DoctorReport, MEASURES } from '@sklyanka/core'
import { compact, memoize } from 'es-toolkit'
import { doseTitle } from '@/entities/dose'
import { chartTicksInWords, figuresInWords, measureInWords } from '@/entities/reading'
import { format, t } from '@/shared/i18n'
import type { PdfBlock, PdfLines, PdfTable } from '@/shared/pdf'

const chartBlock = (chart: DiaryChart): PdfLines => ({
  kind: 'lines',
  title: measureInWords(chart.measure),
  lines: chart.lines.map(points => points.map(({ x, y, value }) => ({ x, y, label: format.number(value) }))),
  levels: chart.levels.map(format.number),
  ticks: chartTicksInWords(chart),
  lanes: chart.marks.map(({ dose, xs }) => ({ label: doseTitle(dose), xs })),
})

/** Scheduled doses would bury the readings, and are in the log. */
function diaryTable({ diary }: DoctorReport): PdfTable {
  const dateCell = memoize((day: Day) => [{ text: format.day(day, 'dd.MM.yyyy, EEEEEE'), bold: true }])
  return {
    kind: 'table',
    title: t('history.document.diary'),
    groupedByFirstColumn: true,
    columns: [
      { title: t('history.document.columns.date'), share: 16 },
      { title: t('history.document.columns.time'), share: 8 },
      { title: t('history.document.columns.entry'), share: 33 },
      { title: t('history.document.columns.value'), share: 43 },
    ],
    rows: diary
      .filter(({ dose }) => !dose?.scheduleId)
      .map(({ day, time, reading, dose }) => {
        if (dose)
          return [
            dateCell(day),
            [time],
            [{ text: doseTitle(dose), ink: 'green' }],
            [format.amount(dose.amount, dose.unit)],
          ]
        const figures = figuresInWords(reading)
        return [
          dateCell(day),
          [time],
          [t(`diary.types.${reading.type}`)],
          compact([figures && { text: figures, bold: true }, reading.text]),
        ]
      }),
  }
}

/** A chart for each measure, then every entry. None where nothing was noted. */
export function diaryBlocks(report: DoctorReport): PdfBlock[] {
  if (!report.diary.some(({ reading }) => reading)) return []
  return [...compact(MEASURES.map(measure => diaryChartOf(report.diary, measure))).map(chartBlock), diaryTable(report)]
}
