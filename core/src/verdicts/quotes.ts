import { orderBy, uniqBy } from 'es-toolkit'
import { isSameMaker, namesNoMaker, tradeNameKey } from '../products'
import { batchKey } from './batch'
import { letterFindingOf } from './letter-types'
import { descriptionOf, type ReadLetter, type RegulatorLetter } from './letters'
import type { LetterQuote } from './schema'
import { compareStrengths, readStrengths } from './strengths'

export type LetterOutcome = NonNullable<LetterQuote['outcome']>

const PACKAGING =
  /[\s,]+(?:\d+ ?шт|№ ?\d)|(?:, | - )(?:уп|фл|пакет|ампул|блистер|пачк|банк|бутыл|туб|шприц|картридж)|\/ ?~/

/** "таблетки 60 мг" from "таблетки 60 мг 10 шт., упаковки ячейковые контурные (3), пачки картонные". */
export const withoutPackaging = (form: string): string => form.split(PACKAGING)[0] ?? ''

/** `permissions` are the letters that permit the same batch of the same medicine. */
export function outcomeOf({ effect, row }: ReadLetter, permissions: readonly ReadLetter[] = []): LetterOutcome {
  if (effect === 'recalls') return 'recalled'
  if (effect === 'permits') return 'lifted'
  if (effect === 'suspends') return permissions.some(it => it.row.date > row.date) ? 'lifted' : 'suspended'
  const finding = letterFindingOf(row.status)
  if (!finding || finding === 'doubtful') return 'informational'
  return finding === 'substandard' ? 'substandard' : 'counterfeit'
}

export const isAlarming = (outcome: LetterQuote['outcome']): boolean =>
  outcome !== 'informational' && outcome !== 'lifted'

const strengthsOf = (row: RegulatorLetter) => readStrengths(descriptionOf(row))

/** Whether two letters are about the same medicine, where no product of the catalogue links them. */
export const nameOneMedicine = (one: RegulatorLetter, other: RegulatorLetter): boolean =>
  tradeNameKey(one.tradeName) === tradeNameKey(other.tradeName) &&
  (one.manufacturer === other.manufacturer || isSameMaker(one.manufacturer, other.manufacturer)) &&
  compareStrengths(strengthsOf(one), strengthsOf(other)) !== 'different'

export function quoteOf({ row, scope }: ReadLetter, key: string, outcome: LetterOutcome): LetterQuote {
  const batch = scope.batches.find(it => batchKey(it) === key) ?? row.batches
  return {
    outcome,
    tradeName: row.tradeName || row.regNumber,
    // A letter about a smuggled pack has the same remark in its form's cell as in its maker's.
    form: namesNoMaker(row.form) ? undefined : withoutPackaging(row.form),
    manufacturer: namesNoMaker(row.manufacturer) ? undefined : row.manufacturer,
    batch,
    batches: row.batches === batch ? undefined : row.batches,
    action: row.type,
    status: row.status || undefined,
    reason: row.defect || row.status || undefined,
    letterNumber: row.number || undefined,
    date: row.date,
    link: row.link || undefined,
  }
}

export const defectOf = ({ reason, status }: LetterQuote): string | undefined =>
  reason === status ? undefined : reason

/** Newest first, and of one day those that say most. The order never depends on the order of import. */
export function distinctQuotes<Quote extends LetterQuote>(quotes: Quote[]): Quote[] {
  if (quotes.length < 2) return quotes
  const textOf = (quote: Quote) => JSON.stringify({ ...quote, link: undefined })
  return uniqBy(
    orderBy(quotes, ['date', quote => !!defectOf(quote), textOf, quote => quote.link ?? ''], ['desc']),
    textOf,
  )
}
