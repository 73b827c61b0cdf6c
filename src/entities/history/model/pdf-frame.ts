import { joinFacts } from '@/entities/dose'
import { currentLanguage, format, t } from '@/shared/i18n'
import type { PdfBlock, PdfContent } from '@/shared/pdf'

interface PdfHead {
  title: string
  /** May be empty. */
  patient: string
  period: string
  madeAt: number
}

/** A document about one person and period, with the disclaimer and a number on every page. */
export const pdfFrame = ({ title, patient, period, madeAt }: PdfHead, blocks: readonly PdfBlock[]): PdfContent => ({
  language: currentLanguage(),
  maker: t('common.appName'),
  title,
  runningTitle: joinFacts(period, patient),
  footer: t('common.disclaimer'),
  pageLabel: (page, pages) => t('history.document.page', { page, pages }),
  lostCharactersNote: sign => t('history.document.lostCharacters', { sign }),
  blocks: [
    {
      kind: 'facts',
      facts: [
        { label: t('history.document.columns.patient'), value: patient },
        { label: t('history.period.label'), value: period },
        { label: t('history.document.made'), value: format.dateTime(madeAt, 'd MMMM yyyy') },
      ].filter(({ value }) => value),
    },
    ...blocks,
  ],
})
