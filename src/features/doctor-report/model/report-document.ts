import type { DoctorReport, InstructionComparison } from '@sklyanka/core'
import { compact } from 'es-toolkit'
import { joinFacts } from '@/entities/dose'
import { percentInWords, periodInWords, SETTLED_STATUSES, syncCaveat, wordTrend } from '@/entities/history'
import { passagesTable } from '@/entities/passage'
import { currentLanguage, format, t } from '@/shared/i18n'
import type { PdfBlock, PdfContent } from '@/shared/pdf'
import { adherenceTable, asNeededTable, logTable, schedulesTable } from './report-tables'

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
  const period = periodInWords(report.period)
  const caveat = syncCaveat(lastSyncedAt, madeAt.now)
  return {
    language: currentLanguage(),
    maker: t('common.appName'),
    title: t('history.document.title'),
    runningTitle: joinFacts(period, patient),
    footer: t('common.disclaimer'),
    pageLabel: (page, pages) => t('history.document.page', { page, pages }),
    lostCharactersNote: sign => t('history.document.lostCharacters', { sign }),
    blocks: compact<PdfBlock | false>([
      {
        kind: 'facts',
        facts: [
          { label: t('history.document.columns.patient'), value: patient },
          { label: t('history.period.label'), value: period },
          { label: t('history.document.made'), value: format.dateTime(madeAt.now, 'd MMMM yyyy') },
        ].filter(({ value }) => value),
      },
      log.length > 0 ? totals(report) : note(`${t('history.stats.empty.title')}.`),
      log.length > 0 && note(`${t('history.document.source', { zone: madeAt.zone })} ${t('history.stats.method')}`),
      caveat !== undefined && note(caveat),
      schedules.length > 0 ? schedulesTable(report) : note(t('history.document.noSchedules')),
      adherenceTable(report),
      tally.settled > 0 && chart(report),
      asNeededTable(report),
      !!comparison && passagesTable(comparison),
      withLog && logTable(report),
    ]),
  }
}
