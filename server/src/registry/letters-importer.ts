import { letterEffectOf, readBatchScope, splitTradeName } from '@sklyanka/core'
import { BadRow, defineLayout, quoted, refuseRounded, textCell } from '../imports'
import { ledgerImporter } from './ledger-importer'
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
}
// The maker's column is required: without it every letter would name no maker, and so apply to them all.
const optional = ['form', 'scope', 'regNumber', 'status', 'defect'] as const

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

export const lettersImporter = ledgerImporter({
  kind: 'letters',
  summary: "add the regulator's withdrawal, suspension and permission letters",
  ledger: { table: letters, day: letters.date },
  layouts(report, dates) {
    function read(cells: Cells, line: number) {
      const name = textCell(cells.tradeName)
      const regNumber = textCell(cells.regNumber.replaceAll('\n', '; '))
      if (!name && !regNumber) throw new BadRow('The trade name is missing')
      const batches = batchesCell(cells)
      const date = dates.pastDay(cells.date, "letter's date")
      const type = textCell(cells.type)
      if (letterEffectOf(type) === 'unknown')
        report.warn(
          `The letter type ${quoted(type)} is unknown, so it is shown as a caution and changes no verdict`,
          line,
        )
      return [
        name,
        textCell(cells.form) || splitTradeName(name).description,
        batches,
        textCell(cells.manufacturer),
        regNumber,
        textCell(cells.status),
        type,
        textCell(cells.defect),
        textCell(cells.number).replace(/^№ ?/, ''),
        date,
      ]
    }

    const openData = defineLayout({
      columns: { ...columns, number: ['letter_number', 'номер письма'], date: ['letter_date', 'дата письма'] },
      optional: [...optional, 'number'],
      read,
    })
    const searchResults = defineLayout({
      columns: { ...columns, heading: ['letter_raw', 'информационное письмо', 'письмо'] },
      optional: [...optional],
      read: (cells, line) => read({ ...cells, ...splitHeading(cells.heading) }, line),
    })
    return [openData, searchResults]
  },
})
