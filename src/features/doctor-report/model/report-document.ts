import type { DoctorReport, InstructionComparison } from '@sklyanka/core'
import { compact } from 'es-toolkit'
import { pdfFrame, percentInWords, periodInWords, SETTLED_STATUSES, syncCaveat, wordTrend } from '@/entities/history'
import { passagesTable } from '@/entities/passage'
import { format, t } from '@/shared/i18n'
import type { PdfBlock, PdfContent } from '@/shared/pdf'
import { diaryBlocks } from './report-diary'
import { adherenceTable, asNeededTable, dosePeriodsTable, logTable, schedulesTable } from './report-tables'

export interface ReportWording {
  /** May be empty. */
  patient: string
  withLog: boolean
}

const note = (text: string): PdfBlock => ({ kind: 'note', text })

const totals = ({ tally }: DoctorReport): PdfBlock => ({
  kind: 'figures',
  figures: [
    { label: t('history.document.adherence'), value: percentInWords(tally) },
    ...SETTLED_STATUSES.map(status => ({ label: t(`history.status.${status}`), value: format.number(tally[status]) })),
    { label: t('history.stats.asNeeded'), value: format.number(tally.asNeeded) },
  ],
})

const chart = ({ trend }: DoctorReport): PdfBlock => ({
  kind: 'bars',
  title: t(`history.document.by.${trend.unit}`),
  bars: wordTrend(trend).map(({ tally: { percent }, tick }) => ({
    label: tick,
    value: String(percent ?? '–'),
    height: (percent ?? 0) / 100,
  })),
})

export function reportDocument(
  report: DoctorReport,
  { patient, withLog }: ReportWording,
  lastSyncedAt: string | undefined,
  comparison?: InstructionComparison | null,
): PdfContent {
  const { madeAt, log, schedules, tally } = report
  const caveat = syncCaveat(lastSyncedAt, madeAt.now)
  const isScheduled = tally.settled > 0
  return pdfFrame(
    { title: t('history.document.title'), patient, period: periodInWords(report.period), madeAt: madeAt.now },
    compact<PdfBlock | false>([
      isScheduled && totals(report),
      log.length === 0 && note(`${t('history.stats.empty.title')}.`),
      note(compact([t('history.document.source'), isScheduled && t('history.stats.method')]).join(' ')),
      caveat !== undefined && note(caveat),
      schedules.length > 0 ? schedulesTable(report) : note(t('history.document.noSchedules')),
      dosePeriodsTable(report),
      adherenceTable(report),
      isScheduled && chart(report),
      asNeededTable(report),
      ...diaryBlocks(report),
      !!comparison && passagesTable(comparison),
      withLog && logTable(report),
    ]),
  )
}
