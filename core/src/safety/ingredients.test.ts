import { readFileSync } from 'node:fs'
import { parse } from 'csv-parse/sync'
import fc from 'fast-check'
import { lacksSharedFile, sharedFile } from '../../../test/support/shared-files'
import { sharedIngredients } from './ingredient-matching'
import { splitIngredients } from './ingredients'

const CATALOGUE = 'data/medicines/regulator-catalogue-2018.csv'
const namesIn = (wording: string) => splitIngredients(wording).map(({ name }) => name)
const keysIn = (wording: string) =>
  splitIngredients(wording)
    .map(({ key }) => key)
    .sort()

describe('splitting a wording', () => {
  it.each([
    ['Цефоперазон+[Сульбактам]', ['Цефоперазон', 'Сульбактам']],
    ['Ко-тримоксазол [Сульфаметоксазол+Триметоприм]', ['Сульфаметоксазол', 'Триметоприм']],
    ['Парацетамол +(Кофеин+ Фенилэфрин)', ['Парацетамол', 'Кофеин', 'Фенилэфрин']],
    ['парацетамол 0,5 г, кофеин 30мг; кодеин', ['парацетамол', 'кофеин', 'кодеин']],
    ['Железа (II) сульфат', ['Железа сульфат']],
    ['Ибупрофен+[Кофеин', ['Ибупрофен', 'Кофеин']],
    ['~', []],
  ])('%s', (wording, names) => {
    expect(namesIn(wording)).toEqual(names)
  })

  it('gives named substances for any text, with brackets unbalanced or nested', () => {
    const anyText = fc.string({
      unit: fc.constantFrom(...'[]()+,; 5гa', 'натрия', 'Йод'),
      maxLength: 2000,
      size: 'max',
    })
    fc.assert(
      fc.property(anyText, text => splitIngredients(text).every(({ key, name }) => key && !/[[\]()+]/.test(name))),
    )
  })
})

describe('the same substance', () => {
  it.each([
    ['Периндоприл', 'периндоприла аргинин'],
    ['Дротаверин', 'ДРОТАВЕРИНА ГИДРОХЛОРИД'],
    ['Диклофенак натрия', 'Диклофенак калия'],
    ['Ипратропий', 'Ипратропия бромида моногидрат'],
    ['Кальция хлорид', 'кальция хлорида дигидрат'],
    ['Натрия хлорид', 'хлорид натрия'],
    ['Интерферон бета-1a', 'Интерферон бета-1а'],
    ['Ко-тримоксазол', 'Триметоприм'],
    ['Metformin', 'metformin hydrochloride'],
    ['Парацетамол', 'Paracetamol'],
    ['Парацетамол', 'Paracetamolum'],
    ['Парацетамол', 'acetaminophen'],
    ['Парацетамол', 'парацитомол'],
    ['Ибупрофен', 'IBUPROFEN 200 mg'],
    ['Кофеин+Фенилэфрин', 'phenylephrine hydrochloride'],
    ['Кофеин', 'caffeine'],
    ['Метамизол натрия', 'metamizole sodium'],
    ['Ацетилсалициловая кислота', 'acetylsalicylic acid'],
    ['Ацетилсалициловая кислота', 'Acidum acetylsalicylicum'],
    ['Фолиевая кислота', 'folic acid'],
    ['Натрия хлорид', 'sodium chloride'],
    ['Цетиризина дигидрохлорид', 'cetirizine'],
    ['Нимесулид', 'nimesulide'],
    ['Амоксициллин', 'amoxicillin'],
    ['Варфарин', 'warfarin'],
    ['Ксилометазолин', 'xylometazoline'],
  ])('is in %s and %s', (one, other) => {
    expect(sharedIngredients({ inn: one }, { inn: other })).toHaveLength(1)
  })

  it.each([
    ['Натрия хлорид', 'Калия хлорид'],
    ['Кальция карбонат', 'Лития карбонат'],
    ['Калия йодид', 'Калия хлорид'],
    ['Фолиевая кислота', 'Аскорбиновая кислота'],
    ['Омепразол', 'Эзомепразол'],
    ['Прокаин', 'Прокаинамид'],
    ['Инсулин гларгин', 'Инсулин аспарт'],
    ['Витамин B6', 'Витамин B12'],
    ['Омепразол', 'esomeprazole'],
    ['Калия хлорид', 'sodium chloride'],
    ['Фолиевая кислота', 'ascorbic acid'],
    ['Фактор VII', 'Фактор VIII'],
    ['Витамин С', 'Витамин'],
    ['~', '~'],
  ])('is not in %s and %s', (one, other) => {
    expect(sharedIngredients({ inn: one }, { inn: other })).toEqual([])
  })

  const PANADOL = { name: 'Панадол', inn: 'Парацетамол' }
  const NUROFEN = { name: 'Нурофен для детей', inn: 'Ибупрофен' }

  it.each([
    ['Парацетамол 500', { inn: 'Кофеин+Парацетамол' }, ['Парацетамол']],
    ['Парацетамол детский', PANADOL, ['Парацетамол']],
    ['свечи парацетамол-Акрихин 100мг', PANADOL, ['Парацетамол']],
    ['Panadol baby', PANADOL, ['Парацетамол']],
    ['Нурофен', NUROFEN, ['Ибупрофен']],
    ['Нурофен сироп клубника 100 мг/5 мл', NUROFEN, ['Ибупрофен']],
    ['Нурофен клубника', { name: 'Нурофен' }, ['Нурофен']],
    ['Нурофен', PANADOL, []],
    ['Сироп детский', NUROFEN, []],
    ['Витамин D', { name: 'Витамин C' }, []],
    ['Сироп от кашля', { name: 'Сироп алтея' }, []],
  ])('in a typed «%s» and %j is %j', (name, other, names) => {
    expect(sharedIngredients({ name }, other).map(shared => shared.name)).toEqual(names)
    expect(sharedIngredients(other, { name }).map(shared => shared.name)).toEqual(names)
  })
})

describe.skipIf(lacksSharedFile(CATALOGUE))("every wording of the regulator's catalogue", () => {
  let wordings: string[]

  beforeAll(() => {
    const text = new TextDecoder('windows-1251').decode(readFileSync(sharedFile(CATALOGUE)))
    const rows = parse<{ InnR: string }>(text, { delimiter: ';', columns: true, relax_quotes: true })
    wordings = [...new Set(rows.map(row => row.InnR))]
  })

  it('has a substance, but for "none" and water', () => {
    expect(wordings).toHaveLength(720)
    expect(wordings.filter(wording => namesIn(wording).length === 0).sort()).toEqual(['~', 'Вода'])
  })

  it('has a substance for each part of a combination, and no stray punctuation', () => {
    const combinations = wordings.filter(wording => wording.includes('+'))
    expect(combinations.filter(wording => namesIn(wording).length < wording.split('+').length)).toEqual([])
    expect(wordings.flatMap(namesIn).filter(name => /[[\]()+]|^\s|\s$/.test(name))).toEqual([])
  })

  it('stays whole unless it is a combination', () => {
    expect(wordings.filter(wording => !wording.includes('+') && namesIn(wording).length > 1)).toHaveLength(3)
  })

  it('reads the same in capitals, with spaces round each plus and with the other brackets', () => {
    for (const wording of wordings) {
      const retyped = wording.toUpperCase().replaceAll('+', ' + ').replaceAll('[', '(').replaceAll(']', ')')
      expect(keysIn(retyped)).toEqual(keysIn(wording))
    }
  })

  it('overlaps each combination that lists it, and nothing that shares no word with it', () => {
    const startsOf = (wording: string): string[] => wording.toLowerCase().match(/(?<![а-я])[а-я]{3,5}/g) ?? []
    const misjudged = wordings.flatMap(one => {
      const listed = one.includes('+') ? one.toLowerCase().split(/\s*[[\]()+]\s*/) : []
      return wordings
        .filter(other =>
          sharedIngredients({ inn: one }, { inn: other }).length > 0
            ? !startsOf(one).some(start => startsOf(other).includes(start))
            : listed.includes(other.toLowerCase()),
        )
        .map(other => [one, other])
    })
    expect(misjudged).toEqual([])
  })
})
