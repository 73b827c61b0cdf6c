import fc from 'fast-check'
import { isSameMedicine, itemName } from '../cabinet'
import {
  fullStrengthOf,
  readableForm,
  readableIngredients,
  readableMaker,
  readableName,
  readableStrength,
} from './readable'

it.each([
  ['ВЕЛОРАН ФОРТЕ', 'Велоран форте'],
  ['МАГНИЯ СУЛЬФАТ ЯСЕНЬФАРМ', 'Магния сульфат Ясеньфарм'],
  ['Велоран-ЯСЕНЬ МВ', 'Велоран-Ясень МВ'],
  ['ВЕЛОРАН С ВИТАМИНОМ С', 'Велоран с витамином С'],
  ['АЦЦ ЛОНГ', 'АЦЦ Лонг'],
  ['ВелоРАН 2.5', 'ВелоРАН 2,5'],
  ['ОАО ЯСЕНЕВСКИЙ ХИМИКО-ФАРМАЦЕВТИЧЕСКИЙ ЗАВОД', 'ОАО Ясеневский химико-фармацевтический завод'],
  ['ЯСЕНЬ ГМБХ И КО.КГ', 'Ясень ГмбХ и Ко. КГ'],
  ['ЯСЕНЬ С.П.А.', 'Ясень С.П.А.'],
  ['ФГУП "ЯСЕНЬ" [г.Тверь]', 'ФГУП «Ясень» (г. Тверь)'],
  ['ФГБНУ ЯСЕНЬ', 'ФГБНУ Ясень'],
  ['NULLЯСЕНЬ ФАРМА', 'Ясень Фарма'],
  ['ОАО &laquo,Ясень&raquo,', 'ОАО «Ясень»'],
  ['ОАО &amp;quot;Ясень&amp;quot;', 'ОАО «Ясень»'],
  ['ЗАО "Фирма "ЯСЕНЬ"', 'ЗАО «Фирма «Ясень»'],
  ['ЯСЕНЬ`С ЛТД', 'Ясень’с Лтд'],
  ['ASPIRIN 2.5', 'ASPIRIN 2.5'],
])('words the name %s', (listed, shown) => expect(readableName(listed)).toBe(shown))

it.each([
  ['Общество с ограниченной ответственностью "ЯСЕНЬ" (ООО "ЯСЕНЬ" )', 'ООО «Ясень»'],
  ['Акционерное общество "Научное объединение "Ясень" (АО "НПО "Ясень"), Россия', 'АО «НПО «Ясень»'],
  ['Открытое акционерное общество "Ясеневский химический завод" (ОАО "ЯХЗ")', 'ОАО «Ясеневский химический завод»'],
  ['Общество с ограниченной ответственностью"Ясень"', 'ООО «Ясень»'],
  ['Государственное бюджетное учреждение здравоохранения "Станция"', 'ГБУЗ «Станция»'],
  ['Ясень Лабораториз (отделение фирмы Клён Лтд)', 'Ясень Лабораториз (отделение фирмы Клён Лтд)'],
])('shortens the maker %s', (listed, shown) => expect(readableMaker(listed)).toBe(shown))

it.each([
  ['ЛЕВОДОПА+[КАРБИДОПА]', 'Леводопа+Карбидопа'],
  ['ЖЕЛЕЗА [III] ГИДРОКСИД', 'Железа (III) гидроксид'],
  ['ИНТЕРФЕРОН АЛЬФА-2B', 'Интерферон альфа-2b'],
  ['ВАКЦИНА ПРОТИВ ГЕПАТИТА В ЖИДКАЯ', 'Вакцина против гепатита В жидкая'],
  ['КОРНЕВИЩА С КОРНЯМИ', 'Корневища с корнями'],
])('words the ingredients %s', (listed, shown) => expect(readableIngredients(listed)).toBe(shown))

it.each([
  ['15.000 г', '15 г'],
  ['100.0 мл', '100 мл'],
  ['0.400 мг+2.50мг/мл', '0,4 мг+2,5 мг/мл'],
  ['таблетки 160 мг+12.5 мг', 'таблетки 160 мг+12,5 мг'],
  ['0.05%', '0,05%'],
  ['10 тыс.МЕ', '10 тыс. МЕ'],
  ['10.000 ЕД', '10.000 ЕД'],
  ['2x10^13 геномов/мл', '2×10¹³ геномов/мл'],
  ['2.5 mg', '2.5 mg'],
])('words the strength %s', (listed, shown) => expect(readableStrength(listed)).toBe(shown))

it('never changes a strength’s value', () =>
  fc.assert(
    fc.property(fc.stringMatching(/^\d{1,4}(\.\d{1,4})?$/), fc.constantFrom(' мг', 'г', '%', ' ЕД'), (figure, unit) => {
      expect(parseFloat(readableStrength(figure + unit).replace(',', '.'))).toBe(Number(figure))
    }),
  ))

it('leaves alone what it has already worded', () => {
  const words = 'ООО ЯСЕНЬ ЗАВОД ГМБХ И С ЛТД. Велоран [III] +[ЙОД] "ЯСЕНЬ" 0.50 мг г.Тверь'.split(' ')
  const texts = fc.array(fc.constantFrom(...words)).map(chosen => chosen.join(' '))
  const rules = fc.constantFrom(readableName, readableIngredients, readableForm, readableStrength)
  fc.assert(fc.property(texts, rules, (text, word) => void expect(word(word(text))).toBe(word(text))))
})

it.each([
  ['50 мг/мл', 'ампула 2 мл', '50 мг/мл, ампула 2 мл'],
  ['3 г', 'пакетик 3 г', 'пакетик 3 г'],
  ['', 'ампула 5 мл', 'ампула 5 мл'],
])('adds to “%s” its container', (strength, container, full) =>
  expect(fullStrengthOf({ strength, container })).toBe(full),
)

describe('an item stored by release 1.0', () => {
  it('reads well', () => {
    expect(itemName({ productName: 'ВЕЛОРАН ДУО' })).toBe('Велоран Дуо')
    expect(itemName({ productName: 'ВЕЛОРАН', customName: 'ОТ ГОЛОВЫ' })).toBe('ОТ ГОЛОВЫ')
    expect(fullStrengthOf({ strength: '2000 МЕ/0.2000 МЕ' })).toBe('2000 МЕ')
  })

  it('is the same medicine as a pack worded today', () => {
    const stored = { productName: 'ВЕЛОРАН', strength: '0.50 мг', formName: 'таблетки [мятные]' }
    expect(isSameMedicine(stored, { productName: 'Велоран', strength: '0,5 мг', formName: 'таблетки (мятные)' })).toBe(
      true,
    )
  })

  it('is not taken for another product while the size of its syringes is unknown', () => {
    const syringes = { productName: 'Велоран', strength: '100 мг/мл', form: 'injection', unit: 'piece' } as const
    expect(isSameMedicine({ ...syringes, productId: 'small' }, { ...syringes, productId: 'large' })).toBe(false)
    expect(isSameMedicine({ ...syringes, productId: 'small' }, { ...syringes, productId: 'small' })).toBe(true)
  })
})
