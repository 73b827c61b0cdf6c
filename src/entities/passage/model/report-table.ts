import type { InstructionComparison } from '@sklyanka/core'
import { compact } from 'es-toolkit'
import { t } from '@/shared/i18n'
import type { PdfCell, PdfTable } from '@/shared/pdf'
import { limitsOf, pairOf, sourceOf, tableNoteOf } from './wording'

/** A row for each paragraph, so that a long passage can go on to the next page. */
export const passagesTable = (comparison: InstructionComparison): PdfTable => ({
  kind: 'table',
  title: t('reference.passages.title'),
  columns: [
    { title: t('reference.passages.medicines'), share: 22 },
    { title: t('reference.passages.quotation'), share: 78 },
  ],
  groupedByFirstColumn: true,
  rows: [
    ...comparison.passages.flatMap(passage => {
      const pair: PdfCell = [{ text: pairOf(passage), bold: true }]
      const lines = compact([
        ...passage.paragraphs.map(({ kind, text }) => ({ text, bold: kind === 'subheading' })),
        tableNoteOf(passage),
      ])
      return [...lines.map(line => [pair, [line]]), [pair, [{ text: sourceOf(passage), ink: 'grey' as const }]]]
    }),
    [[t('reference.passages.limits')], limitsOf(comparison)],
  ],
})
