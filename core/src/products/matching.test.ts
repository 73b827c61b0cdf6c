import fc from 'fast-check'
import { arePlainlyDifferentForms } from './forms'
import { isSameMaker, namesNoMaker } from './makers'
import { splitTradeName, tradeNameKey } from './names'
import { regNumberKeys } from './reg-numbers'

describe('makers', () => {
  it.each([
    ['Акционерное общество "Химико-фармацевтический комбинат "ЛАДОМЕД" (АО "ЛАДОМЕД")', 'Ладомед ХФК ОАО'],
    ['Сурья Фармасьютикалз Лимитед', 'Сурья Фармасьютикалc Пвт. Лтд.'],
    ["Д-р Вэлли'с Лабораторис Лтд", 'Д-Р ВЕЛЛИ`С ЛЭБОРАТОРИЗ'],
    ['ООО "Производство Настоек" (ООО "ПроНаст")', 'Производство настоек ООО'],
    ['Тверской эндокринный завод ФГУП', 'ФГУП «ТЭЗ»'],
    ['Озерский химфармзавод', 'ОАО "Озерский ХФЗ"'],
    ['Ясень Фарм ООО', 'Ясеньфарм АО [г.Тверь]'],
    ['Nordwald GmbH', 'Нордвальд ГмбX и Ко. КГ, Германия'],
    ['Нордвальд А/С, упаковано ЗАО "Ладомед"', 'Ладомед'],
    ['Нордвальд Берг Италия С.р.Л.', 'Берг Нордвальд Мануфактуринг Дойчланд'],
    ['Государственный завод медицинских препаратов', 'ФГУП "Государственный завод медицинских препаратов"'],
  ])('%s is %s', (one, other) => expect([isSameMaker(one, other), isSameMaker(other, one)]).toEqual([true, true]))

  it.each([
    ['Сурья Фармасьютикалз Лтд', 'Чандра Фармасьютикалз Лтд'],
    ['Тверская фармацевтическая фабрика', 'Тульская фармацевтическая фабрика'],
    ['Ясеньфарм-Лексредства', 'Ясеньфарм-Томск'],
    ['Биоладомед', 'Ладомед'],
    ['Ладомед [г.Тверь]', 'Ясеньфарм [г.Тверь]'],
    ['Сурья (Индия) Лтд', 'Чандра (Индия) Лтд'],
    ['К-Фарм АО', 'Ясень Фарм АО'],
    ['Сурья Мед ООО', 'Рус-Мед Экспортс Лтд'],
    ['М.Дж.Сурья Лтд', 'Чандра (отделение фирмы Дж.Б.Кемикалс)'],
    ['ООО', 'Ладомед ООО'],
  ])('%s is not %s', (one, other) => expect([isSameMaker(one, other), isSameMaker(other, one)]).toEqual([false, false]))

  it('ignores order, case, legal forms and generic words', () => {
    const padding = fc.subarray(['ООО', 'Лтд', 'ГмбХ', 'С.п.А.', 'Фарма', 'завод', 'Фармасьютикалз', 'Индастриз'])
    const spelling = padding.chain(words =>
      fc.shuffledSubarray([...words, 'Нордвальд', '«Берг»'], { minLength: words.length + 2 }),
    )
    fc.assert(
      fc.property(spelling, spelling, (one, other) => isSameMaker(one.join(' '), other.join(' ').toUpperCase())),
    )
  })

  it('knows when none is named', () => {
    for (const text of [
      '',
      '~',
      'Не указан',
      'не установлен',
      'Производитель не установлен',
      'данные отсутствуют',
      'без маркировки',
      'Отсутствует маркировка на русском языке',
    ])
      expect(namesNoMaker(text)).toBe(true)
    for (const text of ['Неофарм', 'Нетфарма ООО', 'Ладомед, страна не указана', '3М'])
      expect(namesNoMaker(text)).toBe(false)
  })
})

describe('trade names', () => {
  it.each(['ВЕЛОРАН® B6', 'Велоран-В6', 'Вёлоран (R) В 6', 'Велoран В6, таблетки 5 мг 10 шт.', 'Велоран В6 200 мг'])(
    '%s is Велоран В6',
    name => expect(tradeNameKey(name)).toBe(tradeNameKey('Велоран В6')),
  )

  it('keeps what tells two medicines apart', () =>
    expect(new Set(['Велоран', 'Велоран Н', 'Велоран 20', 'Капли Велорана'].map(tradeNameKey)).size).toBe(4))

  it('finds the form in the name cell', () =>
    expect(splitTradeName('Велоран, раствор для инъекций 5%')).toEqual({
      name: 'Велоран',
      description: 'раствор для инъекций 5%',
    }))
})

describe('registration numbers', () => {
  const overlap = (one: string, other: string) => regNumberKeys(one).some(key => regNumberKeys(other).includes(key))

  it.each([
    ['Р N009901/01-250613; Изм. №1 к Р N009901/01-250613', 'P №009901/01-2002'],
    ['Изм. №3 к ЛС-009902-110811', 'ЛС-009902*'],
    ['ЛСР-009903/09-100309,изм.№1-11', 'лср - 009903/09'],
    ['ЛП 009904 от 20.12.2016', 'ЛП–009904'],
    ['ЛП-№(009905)-(РГ-RU)-050525', 'ЛП-N (009905)-(РГ-RU)'],
    ['ЛП-009906 ЛП-№(009907)-(РГ-RU)', 'ЛП-009906'],
    ['П N009908-010125', 'П-8-242 N009908'],
    ['ДЕМО-12/1-010125', 'ДЕМО-12/1'],
  ])('%s holds %s', (one, other) => expect(overlap(one, other)).toBe(true))

  it.each([
    ['ЛП-№(009905)-(РГ-RU)', 'ЛП-009905'],
    ['ЛП-009905-РГ-RU', 'ЛП-009905'],
    ['П N009901/01', 'Р N009901/01'],
    ['П N009901/01', 'П N009901/02'],
    ['ЛС-009902', 'ЛСР-009902'],
    ['ЛС-009902, изм. 1 от 30.03.2011', 'ЛС-009903, изм. 1 от 30.03.2011'],
    ['REG2-000001', 'REG2-000002'],
    ['б/н', 'б/н'],
  ])('%s does not hold %s', (one, other) => expect(overlap(one, other)).toBe(false))
})

it.each([
  ['таблетки 5 мг', 'раствор для инфузий', true],
  ['сироп', 'injection', true],
  ['суппозитории ректальные', 'таблетка', true],
  ['капли назальные', 'мазь', true],
  ['гель для наружного применения', 'мазь для наружного применения', true],
  ['гель для наружного применения', 'ointment', false],
  ['гель для приема внутрь', 'liquid', false],
  ['таблетки, покрытые пленочной оболочкой 50 мг', 'драже', false],
  ['раствор для инфузий', 'liquid', false],
  ['лиофилизат для приготовления раствора для инъекций', 'порошок', false],
  ['раствор для приема внутрь', 'капли', false],
  ['порошок для приготовления суспензии для приема внутрь', 'liquid', false],
  ['таблетки', 'other', false],
  ['маркировка на русском языке отсутствует', 'таблетка', false],
])('"%s" and "%s" are plainly different forms: %s', (one, other, expected) =>
  expect(arePlainlyDifferentForms(one, other)).toBe(expected),
)
