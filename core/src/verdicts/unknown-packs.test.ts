import { indexOf, permission, suspension } from '../../../test/support/letter-samples'
import { cautionsForUnknownPack, lettersByName, withLettersAnswered } from './unknown-packs'
import { warningOf } from './warnings'

const index = indexOf([
  {},
  { tradeName: 'Натрия хлорид', type: 'Информационное', status: 'фальсифицированное ЛС' },
  { tradeName: 'Кардовель', batches: 'все серии' },
  { tradeName: 'Гастровен', ...suspension },
  { tradeName: 'Гастровен', ...permission },
])
const namesIn = (quotes: { tradeName: string }[]) => quotes.map(quote => quote.tradeName).sort()
const unknownBarcode = { gtin: '9520000000998', batch: 'h 100' }

it.each([
  ['велоран', ['ВЕЛОРАН®']],
  ['Велоран 200 мг, мамин', ['ВЕЛОРАН®']],
  ['Veloran', ['ВЕЛОРАН®']],
  ['вилоран', ['ВЕЛОРАН®']],
  ['таблетки Велоран', ['ВЕЛОРАН®']],
  ['Хлорид натрия', ['Натрия хлорид']],
  ['Натрия тиосульфат', []],
  ['Кардовель', ['Кардовель']],
  ['от головы', []],
])('finds by the name "%s" and the batch', (name, expected) =>
  expect(namesIn(lettersByName(index, name, 'H100'))).toEqual(expected),
)

it('shows an unknown barcode the letters in force that name its batch', () =>
  expect(namesIn(cautionsForUnknownPack(index, unknownBarcode))).toEqual(['ВЕЛОРАН®', 'Натрия хлорид']))

it('warns a named pack of a batch that it may have been misread from', () =>
  expect(cautionsForUnknownPack(index, { gtin: '', name: 'Велоран', batch: 'H1OO' })).toMatchObject([
    { kind: 'similar_batch', batch: 'Н100' },
  ]))

it('applies the letter that the person says is theirs, and drops those that they say are not', () => {
  const judged = { verdict: 'not_found' as const, cautions: cautionsForUnknownPack(index, unknownBarcode) }
  const holding = (name: string) => withLettersAnswered(judged, quote => quote.tradeName === name)
  expect(warningOf(withLettersAnswered(judged, () => undefined))).toBe('unknown_product')
  expect(holding('ВЕЛОРАН®')).toMatchObject({
    verdict: 'recalled',
    statusDate: '2026-03-01',
    reason: 'Растворение',
    cautions: [],
  })
  expect([warningOf(holding('Натрия хлорид')), warningOf(holding('Иное'))]).toEqual(['counterfeit', undefined])
})
