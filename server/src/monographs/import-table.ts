import { hash } from 'node:crypto'
import { SECTION_KINDS, type SectionKind, tidyMonographText } from '@sklyanka/core'
import {
  BadRow,
  createDateCells,
  defineLayout,
  gtinCell,
  type ImportJob,
  quoted,
  readAhead,
  readTable,
  requiredCell,
} from '../imports'
import type { Catalogue } from '../products'
import { storeSections } from './queries'
import { soleProductUnder } from './sole-product'

const KIND_WORDINGS: Record<SectionKind, RegExp> = {
  instructions: /^(instructions?|инструкция( по применению)?)$/i,
  composition: /^(composition|состав)$/i,
  usage: /^(usage|methods? of use|применение|способы? применения)$/i,
  dosage: /^(dosages?|дозировк[аи]|дозы|режим дозирования|способ применения и дозы)$/i,
  contraindications: /^(contraindications?|противопоказания)$/i,
}

function kindCell(cell: string): SectionKind {
  const wording = requiredCell(cell, 'kind').replace(/[.:]$/, '')
  const kind = SECTION_KINDS.find(known => KIND_WORDINGS[known].test(wording))
  if (!kind) throw new BadRow(`The kind ${quoted(cell)} is not one of ${SECTION_KINDS.join(', ')}`)
  return kind
}

export async function importSectionTable({ store, source, report, today }: ImportJob, catalogue: Catalogue) {
  const dates = createDateCells(today)
  const seen = new Map<string, { line: number; digest: string }>()

  const layout = defineLayout({
    columns: {
      gtin: ['gtin', 'barcode', 'ean', 'штрихкод'],
      kind: ['kind', 'section', 'раздел'],
      text: ['text', 'текст'],
      sourceUpdatedAt: ['sourceUpdatedAt', 'дата обновления', 'дата'],
    },
    read(cells, line) {
      const productId = soleProductUnder(catalogue, gtinCell(cells.gtin, line, report)).id
      const kind = kindCell(cells.kind)
      requiredCell(cells.text, 'text')
      const text = tidyMonographText(cells.text)
      const sourceUpdatedAt = dates.pastDay(cells.sourceUpdatedAt, 'source date')

      const [key, digest] = [`${productId} ${kind} ${sourceUpdatedAt}`, hash('sha1', text, 'base64')]
      const first = seen.get(key) ?? { line, digest }
      if (first.digest !== digest) throw new BadRow(`Line ${first.line} gives another text for this section and date`)
      seen.set(key, first)
      return { productId, kind, text, sourceUpdatedAt, line }
    },
  })

  await readAhead(readTable(source, [layout], report), batches =>
    store(async tx => {
      for await (const sections of batches) {
        for (const { line } of await storeSections(tx, sections))
          report.warn('A newer text of the section was kept', line)
        report.stored += sections.length
      }
      dates.warnIfAmbiguous(report)
    }),
  )
}
