import { listingOf } from '../../../test/support/product-listings'
import { summaryText } from '../../../test/support/reference-samples'
import { readDosageForm } from '../products'
import { readProductSummary } from './read-summary'
import { SummaryMatcher } from './summary-matcher'

const NUMBER = 'ЛП-№(900001)-(РГ-RU)'
const usual = {
  tradeName: 'Велоран',
  inn: 'Велопрофен',
  strength: '200 мг',
  formName: 'таблетки',
  manufacturer: 'АО ЯСЕНЬФАРМ',
}

/** The places of the products that get the text. */
function matched(summary: object, ...changes: object[]) {
  const matcher = new SummaryMatcher()
  for (const [place, change] of changes.entries()) {
    const facts = { ...usual, regNumber: `ЛП-10000${place}`, ...change }
    matcher.add({ ...listingOf({ ...facts, form: readDosageForm(facts.formName) }), id: String(place) })
  }
  return matcher
    .productsOf(readProductSummary(summaryText(summary)))
    .products.map(({ id }) => Number(id))
    .sort()
}

it.each([
  { strength: '400 мг' },
  { strength: '200 мкг' },
  { strength: '200 мг/мл' },
  { strength: '' },
  { formName: 'капсулы' },
  { formName: 'таблетки шипучие' },
  { formName: 'таблетки, покрытые оболочкой' },
  { formName: 'таблетки пролонгированного действия' },
  { tradeName: 'Велоран форте' },
])('gives no text to %j', other => expect(matched({}, { strength: '0,2 г' }, other)).toEqual([0]))

it.each([
  ['Велоран, 120 мг/5 мл, суспензия для приема внутрь со вкусом груши.', '24 мг/мл', 'суспензия для приема внутрь'],
  ['ВЕЛОРАН® капли назальные 0,05 %', '0.5 мг/мл', 'капли назальные'],
  [
    'Велоран, 5 мг, таблетки Велоран, 10 мг, таблетки, покрытые пленочной\nоболочкой',
    '10 мг',
    'таблетки, покрытые оболочкой',
  ],
  ['Велоран, 12 500 МЕ/г, мазь глазная', '12500 ЕД/г', 'мазь глазная'],
])('reads %j', (subjects, strength, formName) => expect(matched({ subjects }, { strength, formName }, {})).toEqual([0]))

it("gives a brand's text unless two Russian companies may share the name, and a generic's only to its company's plants", () => {
  expect(matched({ holder: 'Ульмус Фарма ГмбХ' }, {})).toEqual([0])
  expect(matched({ holder: 'ООО «Вязлек»' }, { manufacturer: 'УЛЬМУС ФАРМА ГМБХ' })).toEqual([0])
  expect(matched({ holder: 'ООО «Вязлек»' }, {})).toEqual([0])
  expect(matched({ holder: 'ООО «Вязлек»' }, {}, { tradeName: 'Долнефен', manufacturer: 'ООО ВЯЗЛЕК' })).toEqual([])
  const [summary, generic] = [{ subjects: 'Велопрофен, 200 мг, таблетки' }, { tradeName: 'Велопрофен' }]
  const rival = { ...generic, manufacturer: 'ООО ВЯЗЛЕК' }
  expect(matched(summary, rival)).toEqual([])
  expect(matched(summary, generic, rival, { ...rival, regNumber: 'ЛП-100000' })).toEqual([0, 2])
})

it('goes by the registration number, but not to another strength, form or medicine', () => {
  const renamed = { tradeName: 'Долнефен', manufacturer: 'ООО ВЯЗЛЕК', regNumber: NUMBER }
  const others = [{ strength: '400 мг' }, { formName: 'сироп' }, { inn: 'Дорвеприл' }].map(change => ({
    ...renamed,
    ...change,
  }))
  expect(matched({ number: NUMBER }, renamed, ...others)).toEqual([0])
})

it('tells 5 + 10 from 10 + 5, whichever ingredient comes first', () => {
  const summary = { subjects: 'Велоран, 5 мг + 10 мг, таблетки', ingredients: 'дорвеприл + велопрофен' }
  const packs = ['5 мг+10 мг', '10 мг+5 мг'].map(strength => ({ strength, inn: 'Велопрофен+Дорвеприл' }))
  expect(matched(summary, ...packs)).toEqual([1])
})

it('gives a text that states no strength only where there is one', () => {
  const summary = { subjects: 'Велоран, таблетки' }
  expect([matched(summary, {}, {}), matched(summary, {}, { strength: '400 мг' })]).toEqual([[0, 1], []])
})
