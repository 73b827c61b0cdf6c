import { sortBy } from 'es-toolkit'
import { alignWording, foldGlyphs } from './garbled-words'
import { matchesIn, overlap, type PrintedLine, type Span, textOf, wholeOf } from './lines'

export const FIELDS = ['gtin', 'serial', 'batch', 'made', 'expiry'] as const
export type Field = (typeof FIELDS)[number]

/** `fields` are what it may name: two for «Сер.», and none for a label such as a registration number's. */
export interface Label extends Span {
  fields: Field[]
}

/** That of a Russian pack. A GTIN has 13 digits or 14. */
export const SERIAL_LENGTH = 13

const named = (fields: Field[], ...lists: string[]) =>
  lists.flatMap(list => list.split(', ')).map(wording => ({ wording, fields }))

const WORDINGS = [
  ...named(['gtin'], 'gtin, ntin, ean, cip, pc, код товара, код продукта'),
  ...named(['serial'], 's n, serial, serial number, с н, серийный, серийный номер, сер номер, инд номер, исн'),
  ...named(['batch', 'serial'], 'сер, сери'),
  ...named(
    ['batch'],
    'серия, номер серии, n серии, партия, номер партии, n партии, лот',
    'lot, lot number, batch, batch number, b no, bn, ch b',
  ),
  ...named(
    ['made'],
    'дата изготовления, дата изгот, дата изг, дата производства, дата произв, дата пр ва, дата выпуска, дата вып',
    'изготовлено, изгот, изг, произведено, произв',
    'mfg, mfd, mfg date, mfg dt, manuf, manufactured, prod, prod date, date of manufacture',
  ),
  ...named(
    ['expiry'],
    'годен до, годен, годна до, годно до, срок годности, срок годн, срок, использовать до, исп до, до',
    'exp, exp date, exp dt, expiry, expiry date, expires, use by, use before, best before, verwendbar bis, verw bis',
  ),
  ...named([], 'рег номер, рег уд, mfg lic, ref, цена'),
]

const MARKED_FIELDS: Record<string, Field | undefined> = {
  '01': 'gtin',
  '21': 'serial',
  '10': 'batch',
  '11': 'made',
  '17': 'expiry',
  B: 'batch',
  C: 'batch',
  L: 'batch',
  E: 'expiry',
}
// GS1's identifiers, and initials. Small brackets are easily lost, so at the start of a line one of the two is enough.
const MARK = /\( ?(\d ?\d{1,3}|[BLE]) ?\)|^\D{0,2}\d{2,3}\)|^\D?\((01|21|10|11|17)|^[BCLE] ?[.:]|^C(?= \d)/g
// «№» comes out as N, No, Ne or H. Before a capital, or with no break before a digit, an N may be the batch's own.
const TAIL = /^#?[\s.,:;]*(?:(?:№|# |N[a-z°]|N[O\d?]?(?=[\s.,:;]|$)|\w(?=:))[\s.,:;]*)?/

/** The shorter a wording, the likelier that a serial, a batch or a date holds its likeness by chance. */
function standsApart(wording: string, text: string, { start, end }: Pick<Span, 'start' | 'end'>) {
  const [before, found, after] = [text.slice(0, start), text.slice(start, end), text.slice(end)]
  const letters = wording.replaceAll(' ', '').length
  if (/\d$/.test(found) && /^[.,/-]?\d/.test(after)) return false
  if (letters > 4) return true
  if (/^\d+$/.test(found) && !after.startsWith(':')) return false
  if (letters > 2) {
    const word = `${/\w*$/.exec(before)}${found}${/^\w*/.exec(after)}`
    const isLatin = found.toLowerCase() === wording
    return isLatin
      ? !/[a-z]$/i.test(before) && (word.startsWith(found) || word.length !== SERIAL_LENGTH)
      : !/\w$/.test(before) && !/^[A-Z]\w*\d/.test(after)
  }
  const isNumberSign = /^N[Oo0]$/.test(found) && /[a-z]\.? ?$/i.test(before)
  return !isNumberSign && !/[\wИ]$/.test(before) && /^($|[\s.,:;/]|\w{13})/.test(after)
}

export function findLabels(line: PrintedLine): Label[] {
  const text = textOf(wholeOf(line))
  const glyphs = foldGlyphs(line.glyphs)
  const marks = matchesIn(wholeOf(line), MARK).map(found => {
    const field = MARKED_FIELDS[found.text.replace(/\D/g, '') || found.text.replace(/\W/g, '')]
    return { ...found, fields: field ? [field] : [] }
  })
  const words = WORDINGS.flatMap(({ wording, fields }) =>
    alignWording(wording, glyphs)
      .filter(found => found.likeness >= (wording.length > 4 ? 0.6 : 0.8) && standsApart(wording, text, found))
      .map(found => ({ ...found, line, fields })),
  )

  const labels: Label[] = []
  for (const label of [...marks, ...sortBy(words, [word => -word.score * word.likeness])]) {
    if (!labels.some(taken => overlap(taken, label))) labels.push(label)
  }
  return sortBy(labels, ['start']).map(({ start, end, fields }, index, sorted) => {
    const [tail = ''] = TAIL.exec(text.slice(end, sorted[index + 1]?.start)) ?? []
    return { line, start, end: end + tail.length, fields }
  })
}
