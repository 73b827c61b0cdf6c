import { range, uniq } from 'es-toolkit'
import fc from 'fast-check'
import { inventProducts } from '../../../dev/sample-data/invented-products'
import { seededRandom } from '../../../dev/sample-data/random'
import { listingOf } from '../../../test/support/product-listings'
import { type Product, readDosageForm } from '../products'
import { MedicineIndex } from './medicine-index'
import { groupByPresentation } from './presentation'

let made = 0
const product = (tradeName: string, inn = '', strength = '200 мг', formName = 'таблетки'): Product => ({
  ...listingOf({ tradeName, inn, strength, formName, form: readDosageForm(formName) }),
  id: String(++made),
})
const indexOf = (...products: Product[]) => MedicineIndex.of(products)
const namesFound = (index: MedicineIndex, query: string) =>
  index.search(query).medicines.map(found => found.product.tradeName)

describe('search', () => {
  const index = indexOf(
    product('Ибупрофен', 'Ибупрофен'),
    product('Нурофен®', 'Ибупрофен'),
    product('Нурофен', 'Ибупрофен', '5%', 'гель'),
    product('НУРОФЕН', 'Ибупрофен', '0,4 г'),
    product('Нурофен форте', 'Ибупрофен', '400 мг'),
    product('Нурофет', 'Другое'),
    product('Зелёнка', 'Бриллиантовый зелёный'),
    product('Сульцеф', 'Цефоперазон+[Сульбактам]'),
    product('Aspirin'),
  )

  it.each([
    ['ибу', 'Ибупрофен'],
    ['зеленка', 'Зелёнка'],
    ['зеле\u0308нка', 'Зелёнка'],
    ['бриллиантовый зеленый', 'Зелёнка'],
    ['сульбактам', 'Сульцеф'],
    ['Cульцeф', 'Сульцеф'],
    ['b,eghjaty', 'Ибупрофен'],
    ['аспирин', 'Aspirin'],
    ['фызшкшт', 'Aspirin'],
  ])('reads "%s" as %s', (query, name) => {
    expect(namesFound(index, query)[0]).toBe(name)
  })

  it('lists the exact name, then longer ones, and no look-alike', () => {
    expect(namesFound(index, 'Нурофен')).toEqual(['Нурофен', 'Нурофен форте'])
  })

  it('says when it had to guess', () => {
    const queries = ['нурофен', 'nurofen', 'yehjaty', 'нурафен', 'нурофен свечи']
    expect(queries.map(query => index.search(query).isApproximate)).toEqual([false, false, false, true, true])
  })

  it.each([
    ['нурофен 400 мг', '0,4 г'],
    ['нурофен400', '0,4 г'],
    ['nurofen 0.2 g', '200 мг'],
    ['нурофен гель', '5%'],
    ['yehjaty 0,4', '0,4 г'],
  ])('puts first the pack that "%s" asks for', (query, strength) => {
    expect(index.search(query).items[0]?.strength).toBe(strength)
  })

  it("never lets one medicine's packs crowd out the others", () => {
    const packs = range(300).map(() => product('Глюкоза'))
    const { items, medicines } = indexOf(...packs, product('Глюкоза', '', '40%'), product('Глюкофаж')).search('глюк')
    expect(medicines).toMatchObject([{ packCount: 301, strengths: ['40%', '200 мг'] }, { packCount: 1 }])
    expect(uniq(items.map(item => `${item.tradeName} ${item.strength}`))).toHaveLength(3)
    expect(items).toHaveLength(11)
  })
})

describe('a name with a further word', () => {
  const index = indexOf(
    { ...product('Энап', 'Эналаприл'), manufacturer: 'Ново место' },
    product('Омез ДСР', 'Домперидон+Омепразол'),
    product('Витамин Д3', 'Колекальциферол', '500 МЕ', 'сироп'),
    product('Витамин В12'),
    product('Магневист', 'Гадопентетовая кислота', '6 мг'),
    product('Магнелис B6'),
    product('Нурофен', 'Ибупрофен'),
    product('Нурофен форте', 'Ибупрофен', '400 мг'),
    product('Нурофен для детей', 'Ибупрофен', '20 мг/мл', 'суспензия для приема внутрь'),
    product('Нурофен для детей', 'Ибупрофен', '60 мг', 'суппозитории ректальные'),
  )

  it.each([
    'энап н',
    'энап нл 200',
    'омез д',
    'омез дс',
    'витамин с',
    'витамин в1',
    'магне в6',
    'магне в',
    'нурофен 750',
  ])('is never passed off as another: %s', query => expect(index.search(query).isApproximate).toBe(true))

  it.each([
    ['магнелис в6', 'Магнелис B6', 'таблетки'],
    ['нурофен фо', 'Нурофен форте', 'таблетки'],
    ['200 мг нурофен', 'Нурофен', 'таблетки'],
    ['нурофен в таблетках 200 м', 'Нурофен', 'таблетки'],
    ['детский нурофен', 'Нурофен для детей', 'суспензия для приема внутрь'],
    ['детские свечи нурофен', 'Нурофен для детей', 'суппозитории ректальные'],
    ['свечи ибупрофен', 'Нурофен для детей', 'суппозитории ректальные'],
  ])('is read in "%s"', (query, tradeName, formName) => {
    const { items, isApproximate } = index.search(query)
    expect([items[0], isApproximate]).toMatchObject([{ tradeName, formName }, false])
  })
})

describe('search in an invented catalogue', () => {
  const products = inventProducts(2000, seededRandom(5))
  const index = indexOf(...products)
  const anyProduct = fc.nat(products.length - 1).map(place => products[place] as Product)

  it('puts any exact name first, whatever its case and padding', () => {
    fc.assert(
      fc.property(anyProduct, ({ tradeName }) => {
        expect(namesFound(index, ` ${tradeName.toUpperCase()}® `)[0]).toBe(tradeName)
      }),
    )
  })

  it('gives the same medicines however the catalogue was ordered', () => {
    const other = MedicineIndex.of([...products].reverse())
    fc.assert(
      fc.property(anyProduct, fc.integer({ min: 1, max: 12 }), ({ inn }, letters) => {
        expect(namesFound(other, inn.slice(0, letters))).toEqual(namesFound(index, inn.slice(0, letters)))
      }),
    )
  })

  it('answers any text with a short list of distinct products', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.string({ maxLength: 500, size: 'max' })), query => {
        const { items } = index.search(query)
        expect(uniq(items).slice(0, 67)).toEqual(items)
      }),
    )
  })
})

describe('analogues', () => {
  it('are other names with the same ingredients and no more, in any order or salt', () => {
    const [own, same] = [
      product('Один', 'Амлодипин+Лизиноприл'),
      product('Два', 'Лизиноприл+Амлодипина безилат', '5 мг'),
    ]
    const index = indexOf(own, product('Один', own.inn, '5 мг'), same, product('Три', 'Амлодипин'))
    expect(index.analoguesOf(own).items).toEqual([same])
  })

  it.each(['', 'Парацетамол+прочие препараты'])('are not claimed for the ingredient "%s"', inn => {
    const own = product('Один', inn)
    const index = indexOf(own, product('Два', inn))
    expect([index.analoguesOf(own).items, index.substitutesOf(own).items]).toEqual([[], []])
  })

  it('are substitutes only with the same salt, strength, form and release', () => {
    const own = product('Один', 'Метопролола тартрат', '50 мг', 'таблетка')
    const same = product('Два', 'МЕТОПРОЛОЛА ТАРТРАТ', '0,05г', 'таблетки, покрытые плёночной оболочкой')
    const others = [
      product('Три', 'Метопролола сукцинат', '50 мг'),
      product('Три', own.inn, '50 мкг'),
      product('Три', own.inn, '50 мг', 'капсулы'),
      product('Три', own.inn, '50 мг', 'таблетки пролонгированного действия'),
      product('Три', own.inn, '50 мг', 'таблетки, покрытые кишечнорастворимой оболочкой'),
    ]
    expect(indexOf(own, same, ...others).substitutesOf(own).items).toEqual([same])
  })

  it.each([
    ['a biological', 'Интерферон альфа', '150000 МЕ', 'суппозитории ректальные'],
    ['a narrow margin', 'Такролимус', '1 мг', 'капсулы'],
    ['a slow release', 'Метопролол', '50 мг', 'таблетки пролонгированного действия'],
    ['an injection', 'Амфотерицин B', '50 мг', 'лиофилизат для приготовления раствора для инфузий'],
    ['an inhaler', 'Будесонид', '200 мкг/доза', 'порошок для ингаляций'],
    ["a bottle's size for a strength", 'Йод+Калия йодид', '50 мл', 'раствор для местного применения'],
  ])('are substitutes only under one name for %s', (_, ...facts) => {
    const [own, otherPack] = [product('Один', ...facts), product('Один', ...facts)]
    expect(indexOf(own, otherPack, product('Два', ...facts)).substitutesOf(own).items).toEqual([otherPack])
  })

  it('are not substitutes where only the name, or nothing, tells of a slow release', () => {
    const [plain, slow] = [product('Один', 'Нифедипин'), product('Два ретард', 'Нифедипин')]
    const unworded = ['Три', 'Четыре'].map(name => ({ ...product(name, 'Нифедипин'), formName: undefined }))
    const all = [plain, slow, ...unworded]
    expect(all.flatMap(own => indexOf(...all).substitutesOf(own).items)).toEqual([])
  })

  it.each([
    ['how much an ampoule holds', '50 мг/мл', 'раствор для приема внутрь', 'ampoule'],
    ['whether it is a pen or a vial', '100 МЕ/мл', 'раствор для инъекций', 'ml'],
    ['where the drops go', '0,3%', 'капли', 'ml'],
    ['the strength', '', 'таблетки', 'tablet'],
  ])('are not substitutes, even under one name, unless it is known %s', (_, strength, formName, unit) => {
    const pack = () => ({ ...product('Один', 'Велопрофен', strength, formName), unit })
    const own = pack()
    expect(indexOf(own, pack()).substitutesOf(own).items).toEqual([])
  })

  it('are not substitutes where the figures may belong to other ingredients, or are missing', () => {
    const [ordered, unknown] = [
      product('Один', 'Амлодипин+Периндоприл', '5 мг+10 мг'),
      product('Один', 'Панкреатин', ''),
    ]
    const index = indexOf(
      ordered,
      unknown,
      product('Два', 'Периндоприл+Амлодипин', '5 мг+10 мг'),
      product('Два', 'Панкреатин', ''),
    )
    expect([ordered, unknown].flatMap(own => index.substitutesOf(own).items)).toEqual([])
  })
})

it('orders strengths by their amount, and keeps eye drops from nasal ones', () => {
  const packs = [
    product('А', '', '1%', 'капли назальные'),
    product('А', '', '1%', 'капли глазные'),
    ...['1 г', '50 мг', '500 мкг', '1000 мг'].map(strength => product('А', '', strength)),
  ]
  const strengths = groupByPresentation(packs).map(group => group.map(pack => pack.strength))
  expect(strengths).toEqual([['500 мкг'], ['50 мг'], ['1 г', '1000 мг'], ['1%'], ['1%']])
})
