import { type DoctorReport, doctorReportOf, medicinesOfDoses, type ReportScope } from '@sklyanka/core'
import { compact } from 'es-toolkit'
import { strToU8 } from 'fflate'
import { loadHistorySources } from '@/entities/history'
import { loadComparison } from '@/entities/passage'
import { currentMoment } from '@/shared/clock'
import { t } from '@/shared/i18n'
import { makePdf } from '@/shared/pdf'
import type { Household } from '@/shared/records'
import { shareFile } from '@/shared/sharing'
import { reportCsv } from './report-csv'
import { reportDocument, type ReportWording } from './report-document'

const MEDIA_TYPES = { pdf: 'application/pdf', csv: 'text/csv' }
export type ReportFormat = keyof typeof MEDIA_TYPES

export interface ReportRequest extends ReportScope, ReportWording {
  fileFormat: ReportFormat
}

function comparisonFor(household: Household, { schedules, log }: DoctorReport) {
  const taken = medicinesOfDoses(
    log.map(({ dose }) => dose),
    household.getRecords('cabinet'),
  )
  return loadComparison(household.account, [...compact(schedules.map(({ item }) => item)), ...taken])
}

export async function shareReport(
  household: Household,
  request: ReportRequest,
): Promise<'shared' | 'dismissed' | 'empty'> {
  const { period, patient, fileFormat } = request
  const report = doctorReportOf(await loadHistorySources(household, period), request, currentMoment())
  // With no doses yet, a document still tells the doctor what is being taken.
  if (report.log.length + report.diary.length === 0 && (fileFormat === 'csv' || report.schedules.length === 0))
    return 'empty'

  const { historySyncedAt } = household.syncStatus
  const bytes =
    fileFormat === 'pdf'
      ? await makePdf(reportDocument(report, request, historySyncedAt, await comparisonFor(household, report)))
      : strToU8(reportCsv(report, patient, historySyncedAt))
  const stem = `${t('history.report.fileName')} ${period.last} ${patient}`.trim()
  const isShared = await shareFile({ name: `${stem}.${fileFormat}`, type: MEDIA_TYPES[fileFormat], bytes })
  return isShared ? 'shared' : 'dismissed'
}
