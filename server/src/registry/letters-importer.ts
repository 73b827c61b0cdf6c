import { letterEffectOf, readBatchScope, type RegulatorLetter, splitTradeName } from '@sklyanka/core'
import {
  appendRows,
  BadRow,
  createDateCells,
  type DateCells,
  defineLayout,
  type Importer,
  type ImportReport,
  quoted,
  readAhead,
  readTable,
  refuseRounded,
  textCell,
} from '../imports'
import { createCorrectionWatch } from './corrections'
import { letters } from './tables'

const columns = {
  tradeName: ['trade_name', 'торговое наименование', 'наименование', 'ТН'],
  form: ['dosage_form_raw', 'лекарственная форма', 'упаковка'],
  batches: ['series', 'batch_number', 'batch', 'серия', 'серии', 'номер серии'],
  scope: ['scope', 'область действия'],
  manufacturer: ['producer', 'manufacturer_raw', 'manufacturer', 'производитель'],
  regNumber: ['no_ru', 'reg_number', 'регистрационный номер', 'номер РУ'],
  status: ['status', 'статус', 'статус ЛС'],
  type: ['regulatory_action', 'type', 'тип', 'вид решения'],
  defect: ['defect_parameter', 'показатель'],
  link: ['letter_link', 'link', 'url', 'ссылка'],
}
// The maker's column is required: without it every letter would name no maker, and so apply to them all.
const optional = ['form', 'scope', 'regNumber', 'status', 'defect', 'link'] as const

type Cells = Record<keyof typeof columns | 'number' | 'date', string>

/** "№ 01И-1279/26 от 03.11.2026 799 Кб" */
function splitHeading(heading: string) {
  const text = textCell(heading)
  const [, number = '', date = text] = /^(.*?) ?от ?(\d{1,4}[./ -]+[\p{L}\d]+[./ -]+\d{1,4})/iu.exec(text) ?? []
  return { number, date }
}

const saysEveryBatch = (cell: string) => /вс[её]/i.test(cell) && readBatchScope(cell).isEveryBatch

function batchesCell({ batches, scope, tradeName, type }: Cells): string {
  if (saysEveryBatch(scope) && !saysEveryBatch(batches)) return scope
  refuseRounded(batches, 'batch')
  if (textCell(batches)) return batches
  if ([tradeName, type].some(saysEveryBatch)) return 'все серии'
  throw new BadRow('The batch is missing')
}

const MAX_LINK_LENGTH = 500

/** People tap this, so it can only be a secure web address. */
function linkCell(cell: string): string {
  const url = cell.length <= MAX_LINK_LENGTH && URL.canParse(cell) ? new URL(cell) : undefined
  return url?.protocol === 'https:' ? url.href : ''
}

function letterOf(cells: Cells, dates: DateCells): RegulatorLetter {
  const tradeName = textCell(cells.tradeName)
  const regNumber = textCell(cells.regNumber.replaceAll('\n', '; '))
  if (!tradeName && !regNumber) throw new BadRow('The trade name is missing')
  // In the order of the table's columns.
  return {
    tradeName,
    form: textCell(cells.form) || splitTradeName(tradeName).description,
    batches: batchesCell(cells),
    manufacturer: textCell(cells.manufacturer),
    regNumber,
    status: textCell(cells.status),
    type: textCell(cells.type),
    defect: textCell(cells.defect),
    number: textCell(cells.number).replace(/^№ ?/, ''),
    date: dates.pastDay(cells.date, "letter's date"),
    link: linkCell(cells.link),
  }
}

function warnIfUnread({ type, batches }: RegulatorLetter, line: number, report: ImportReport) {
  if (letterEffectOf(type) === 'unknown')
    report.warn(`The letter type ${quoted(type)} is unknown, so it is shown as a caution and changes no verdict`, line)
  if (readBatchScope(batches).isUnread)
    report.warn(`The batch cell ${quoted(batches)} could not be read in full, so checks may miss its packs`, line)
}

const letterLayouts = (read: (cells: Cells, line: number) => string[]) => [
  // The regulator's open data, and then its search results.
  defineLayout({
    columns: { ...columns, number: ['letter_number', 'номер письма'], date: ['letter_date', 'дата письма'] },
    optional: [...optional, 'number'],
    read,
  }),
  defineLayout({
    columns: { ...columns, heading: ['letter_raw', 'информационное письмо', 'письмо'] },
    optional: [...optional],
    read: (cells, line) => read({ ...cells, ...splitHeading(cells.heading) }, line),
  }),
]

const appendOnly = { table: letters, day: letters.date }

export const lettersImporter: Importer = {
  kind: 'letters',
  summary: "add the regulator's withdrawal, suspension and permission letters",
  appendOnly,
  needsEveryRow: true,
  async run(job) {
    const { importId, source, report, today } = job
    const [dates, corrections] = [createDateCells(today), createCorrectionWatch()]
    const layouts = letterLayouts((cells, line) => {
      const letter = letterOf(cells, dates)
      warnIfUnread(letter, line, report)
      corrections.notice(letter, line)
      return Object.values(letter)
    })
    await readAhead(readTable(source, layouts, report), async batches => {
      dates.warnIfAmbiguous(report)
      await corrections.warn(job)
      await job.store(async tx => {
        report.stored = await appendRows(tx, appendOnly, importId, batches)
      })
    })
  },
}
