import { capitalize, range, uniq } from 'es-toolkit'
import { type SampleProduct, sampleProduct } from './packs'
import type { Random } from './random'

/** Lower numbers belong to the sample packs. */
const FIRST_NUMBER = 1000

// None of these begins a sample pack's name, so a search for one finds it alone.
const OPENINGS =
  'аб ави ас бел бир ваз вин гел гор дез дир зал зир иб ик кел кум лаз лум мер мур нав нуб об ор пел пир рав рум сав сир тав тор уб ур фаз фир хал цер эб эр'.split(
    ' ',
  )
const MIDDLES = 'ави аде ало ану еби еда ело ему иво иде изу ира обе ода олу оре уба уде уми уро'.split(' ')
const BRAND_ENDINGS = 'вен вит гард дал зан кор лекс лин мед нол пан рекс сан тал фен цин'.split(' ')
const BRAND_SUFFIXES = ['Форте', 'Нео', 'Лонг', 'Экспресс', 'Кидс']
const INGREDIENT_STEMS = 'прил сартан олол статин мицин циллин празол тадин фенак дипин вир золин тидин'.split(' ')
const MAKER_STYLES = [
  { name: (word: string) => `АО «${word}фарм»`, country: 'Россия' },
  { name: (word: string) => `ООО «${word}мед»`, country: 'Россия' },
  { name: (word: string) => `ОАО «${word}вский химфармзавод»`, country: 'Беларусь' },
  { name: (word: string) => `${word}н Фарма ГмбХ`, country: 'Германия' },
  { name: (word: string) => `${word}л Лабораториз Лтд`, country: 'Индия' },
]

const milligrams = ['2,5 мг', '5 мг', '10 мг', '20 мг', '50 мг', '100 мг', '250 мг', '500 мг']
const percentages = ['0,05%', '0,1%', '0,5%', '1%', '5%']
const plainTablets = { formName: 'таблетки', unit: 'tablet', strengths: milligrams, sizes: [10, 20, 30, 50, 60] }
const coatedTablets = {
  ...plainTablets,
  formName: 'таблетки, покрытые плёночной оболочкой',
  sizes: [14, 28, 30, 56, 90],
}
const PRESENTATIONS = [
  ...range(3).flatMap(() => [plainTablets, coatedTablets]),
  { formName: 'капсулы', unit: 'capsule', strengths: milligrams, sizes: [10, 14, 28, 30] },
  { formName: 'сироп', unit: 'ml', strengths: ['5 мг/мл', '15 мг/5 мл', '30 мг/5 мл'], sizes: [100, 150, 200] },
  { formName: 'капли глазные', unit: 'ml', strengths: percentages, sizes: [2.5, 5, 10] },
  { formName: 'капли для приёма внутрь', unit: 'ml', strengths: ['1 мг/мл', '10 мг/мл'], sizes: [20, 30, 50] },
  {
    formName: 'спрей назальный дозированный',
    unit: 'dose',
    strengths: ['50 мкг/доза', '100 мкг/доза'],
    sizes: [60, 120],
  },
  { formName: 'мазь для наружного применения', unit: 'g', strengths: percentages, sizes: [15, 30, 50] },
  { formName: 'раствор для инъекций', unit: 'ampoule', strengths: ['5 мг/мл', '25 мг/мл'], sizes: [5, 10] },
  { formName: 'суппозитории ректальные', unit: 'suppository', strengths: milligrams, sizes: [6, 10] },
  { formName: 'порошок для приёма внутрь', unit: 'sachet', strengths: ['1 г', '3 г'], sizes: [10, 20] },
]

/** Medicines that do not exist. As on a real market, brands share ingredients and come in several strengths and packs. */
export function inventProducts(count: number, { pick, between, chance }: Random): SampleProduct[] {
  const word = () => capitalize(pick(OPENINGS) + pick(MIDDLES))
  const neighbours = <Item>(items: Item[]) => items.slice(between(0, items.length - 1)).slice(0, between(1, 2))
  const makers = range(Math.ceil(count / 50) + 3).map(() => {
    const { name, country } = pick(MAKER_STYLES)
    return { manufacturer: name(word()), country }
  })
  const substances = range(Math.ceil(count / 15) + PRESENTATIONS.length).map(index => {
    const presentation = PRESENTATIONS[index] ?? pick(PRESENTATIONS)
    return { ...presentation, name: word() + pick(INGREDIENT_STEMS), strengths: neighbours(presentation.strengths) }
  })

  const products: SampleProduct[] = []
  const usedNames = new Set<string>()
  function brandName() {
    let stem = word()
    const ending = pick(BRAND_ENDINGS)
    while (usedNames.has(stem + ending)) stem += pick(OPENINGS) + pick(MIDDLES).charAt(0)
    usedNames.add(stem + ending)
    return chance(0.1) ? `${stem}${ending} ${pick(BRAND_SUFFIXES)}` : stem + ending
  }

  while (products.length < count) {
    const { name, strengths, sizes, formName, unit } = pick(substances)
    const ingredients = uniq(unit === 'tablet' && chance(0.15) ? [name, pick(substances).name] : [name])
    const brand = { tradeName: brandName(), inn: ingredients.join('+'), formName, unit, ...pick(makers) }
    const added = ingredients.length > 1 ? `+${pick(milligrams)}` : ''
    for (const strength of neighbours(strengths))
      for (const packQty of neighbours(sizes))
        products.push(sampleProduct(FIRST_NUMBER + products.length, { ...brand, strength: strength + added, packQty }))
  }
  return products.slice(0, count)
}
