import { readFileSync } from 'node:fs'
import { parse } from 'csv-parse/sync'
import { once, uniq, uniqBy } from 'es-toolkit'
import { seededRandom } from '../../../dev/sample-data/random'
import { listingOf } from '../../../test/support/product-listings'
import { lacksSharedFile, sharedFile } from '../../../test/support/shared-files'
import { SLIPS } from '../../../test/support/typing-slips'
import { type Product, wordingKey } from '../products'
import { MedicineIndex } from './medicine-index'

const CATALOGUE = 'data/medicines/regulator-catalogue-2018.csv'
const NAMES_TRIED = 500

const load = once(() => {
  const text = new TextDecoder('windows-1251').decode(readFileSync(sharedFile(CATALOGUE)))
  const rows = parse<Record<string, string>>(text, { delimiter: ';', columns: true, relax_quotes: true })
  const products = rows.map((row, index): Product => ({
    ...listingOf({
      tradeName: row.TradeNmR,
      inn: row.InnR,
      formName: row.DrugFmNmRS,
      strength: row.DosageR?.replace('~', ''),
    }),
    id: String(index),
  }))
  const random = seededRandom(2018)
  const names = uniqBy(products, product => product.tradeName).filter(({ tradeName }) =>
    /(\p{L}.*){6}/u.test(tradeName),
  )
  const wanted = Array.from({ length: NAMES_TRIED }, () => names.splice(random.between(0, names.length - 1), 1)).flat()
  return { index: MedicineIndex.of(products), wanted }
})

const namesFound = (query: string) =>
  uniq(
    load()
      .index.search(query)
      .items.map(item => wordingKey(item.tradeName)),
  )

describe.skipIf(lacksSharedFile(CATALOGUE))("search in the regulator's catalogue", () => {
  it('puts the wanted medicine first for every exact name', () => {
    const { index, wanted } = load()
    const names = wanted.map(product => product.tradeName)
    expect(names.map(name => index.search(name).items[0]?.tradeName)).toEqual(names)
  })

  it.each(Object.entries(SLIPS))('has it among the first five names for 19 in 20 queries with %s', (_, slip) => {
    const random = seededRandom(7)
    const missed = load()
      .wanted.map(product => ({ name: product.tradeName, query: slip(product, random) }))
      .filter(({ name, query }) => !namesFound(query).slice(0, 5).includes(wordingKey(name)))
    expect(missed.slice(NAMES_TRIED / 20)).toEqual([])
  })

  it.each(['омез д', 'витамин с', 'магне в6'])('has no exact match for "%s"', query => {
    expect(load().index.search(query).isApproximate).toBe(true)
  })

  it('finds Но-шпа alone for "но-шпа 40"', () => expect(namesFound('но-шпа 40')).toEqual([wordingKey('Но-шпа')]))

  it.each([
    ['таблетки парацетамол', /^Парацетамол$/i, /^таблетк/],
    ['свечи парацетамол', /^Парацетамол$/i, /^суппозитори/],
    ['капли диклофенак', /^Диклофенак$/i, /^капли/],
    ['гель диклофенак', /^Диклофенак$/i, /./],
    ['детский нурофен', /^Нурофен.* для детей$/i, /./],
  ])('puts first what "%s" names', (query, name, form) => {
    expect(load().index.search(query).items[0]).toMatchObject({
      tradeName: expect.stringMatching(name),
      formName: expect.stringMatching(form),
    })
  })

  it.each([
    ['энап н', 'Энап-Н'],
    ['л тироксин', 'L-Тироксин'],
    ['ибу', 'Ибупрофен'],
    ['ношпа', 'Но-шпа'],
    ['no-spa', 'Но-шпа'],
    ['нурафен', 'Нурофен'],
    ['nurofen', 'Нурофен'],
    ['yehjaty', 'Нурофен'],
    ['yehfaty 200 vu', 'Нурофен'],
    ['нурофен фарте', 'Нурофен форте'],
    ['парацитомол', 'Парацетамол'],
    ['amoxicillin', 'Амоксициллин'],
    ['hydrochlorothiazide', 'Гидрохлоротиазид'],
    ['диклофенак мазь', 'Диклофенак'],
    ['heparin', 'Гепарин'],
    ['ceftriaxone', 'Цефтриаксон'],
    ['панадол детский', 'Детский Панадол'],
    ['сиофор 850', 'Сиофор 850'],
  ])('reads "%s" as %s', (query, name) => {
    expect(namesFound(query)[0]).toBe(wordingKey(name))
  })
})
