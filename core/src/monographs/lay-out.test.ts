import fc from 'fast-check'
import { FLATTENED_DOSAGE, summaryText } from '../../../test/support/reference-samples'
import { findInSections } from './chapters'
import { doubtfulFigureIn } from './paragraphs'
import { type ProductSummary, readProductSummary, sectionsOfSummary } from './read-summary'

const read = (dosage: string) => readProductSummary(summaryText({ dosage })) as ProductSummary
const MARKS = { subheading: '# ', item: '', text: '' }
const laidOut = (dosage: string) =>
  read(dosage)
    .parts.get('4.2')
    ?.map(({ kind, text }) => (kind === 'table' ? 'TABLE' : MARKS[kind] + text))

it.each([
  ['Режим дозирования Взрослые Назначают по 5 мг.', ['# Режим дозирования', '# Взрослые', 'Назначают по 5 мг.']],
  [
    'Таблетки Велоран при синдроме\nРейно не делят (см.\nраздел 4.4).',
    ['Таблетки Велоран при синдроме Рейно не делят (см. раздел 4.4).'],
  ],
  ['Дети Велоран не дают.', ['# Дети', 'Велоран не дают.']],
  ['Не давать:\n\uf0b7 утром;\n- вечером;\n•\nночью.', ['Не давать:', '• утром;', '• вечером;', '• ночью.']],
  ['По 1\uf02d2 таблетки при массе \uf0b340 кг.', ['По 1–2 таблетки при массе ≥40 кг.']],
  ['По 1\u00ad2 таблетки, или по 3\n– 4 капли.', ['По 1-2 таблетки, или по 3 – 4 капли.']],
  ['Не более 001234 от 01.02.2026 № 56 0007\n\nСтраница 2 из 9 трех доз.', ['Не более трех доз.']],
  [
    'Не более\nСООТВЕТСТВУЕТ ЭКСПЕРТНОМУ ОТЧЕТУ\nот 01.02.2026 № 567\n(ПОСЛЕДОВАТЕЛЬНОСТЬ 0004)\nтрех доз.',
    ['Не более трех доз.'],
  ],
  ['3 из 10 пациентов спали.', ['3 из 10 пациентов спали.']],
])('lays out %j', (dosage, paragraphs) => expect(laidOut(dosage)).toEqual(paragraphs))

describe('a flattened table', () => {
  it('gives way to a notice, and the text round it stays', () => {
    expect(laidOut(FLATTENED_DOSAGE)).toEqual([
      '# Режим дозирования',
      '# Дети',
      'Дозу отмеряют ложкой.',
      'TABLE',
      'Не давать более 2 доз в сутки.',
      '# Способ применения',
      'Внутрь.',
    ])
    expect(JSON.stringify(sectionsOfSummary(read(FLATTENED_DOSAGE)))).not.toMatch(/\d мл/)
  })

  it.each([
    ['no header', 'от 2 до 5 лет 3 мл от 5 до 9 лет 6 мл старше 9 лет 9 мл'],
    ['one row and a footnote', '>40 кг 5 мг два раза в сутки 9 мг два раза в сутки *После еды.'],
    ['its figures lost', 'Масса тела Количество капсул До 50 кг 51 – 70 кг\n> 70 кг'],
    ['its columns one after another', 'Возраст Доза, мл\n\n2–5 лет\n\n5–9 лет\n\n3 мл\n\n6 мл'],
    [
      'sentences in its cells',
      'Таблица 1. Коррекция дозы\nРеакция Действие\nСыпь 2 степени\nСнизить дозу до 5 мг.\nСыпь 3 степени\nПрепарат отменяют.',
    ],
    ['a fraction that lost its bar', '(140 – возраст) × масса тела 72 × креатинин'],
  ])('is found with %s', (_, table) => {
    expect(laidOut(`Дозы такие.\n${table}\n\nСпособ применения Внутрь.`)).toEqual([
      'Дозы такие.',
      'TABLE',
      '# Способ применения',
      'Внутрь.',
    ])
  })

  it.each([
    'Детям от 2 до 5 лет – 3 мл, от 5 до 9 лет – 6 мл, от 9 до 12 лет – 9 мл.',
    'Дети 2–5 лет: 3 мл\nДети 5–9 лет: 6 мл\nДети 9–12 лет: 9 мл',
    'Дети от 2 до 5 лет По 3 мл в сутки.\nДети от 5 до 9 лет По 6 мл в сутки.',
    'Вводят 1 000 000 МЕ, затем 2 500 000 МЕ.',
  ])('is not seen in %j', dosage => expect(laidOut(dosage)).not.toContain('TABLE'))
})

it('keeps every word in its order, however the lines are broken', () => {
  const anyWord = fc.constantFrom(
    'Дети',
    'Доза',
    'Велоран',
    'по',
    '15',
    'мг',
    'лет',
    'внутрь.',
    'так:',
    '•',
    '–',
    '(утром)',
    'Таблица',
  )
  const wordsOf = (text: string) => text.match(/[\p{L}\d]+/gu) ?? []
  fc.assert(
    fc.property(fc.array(fc.tuple(anyWord, fc.constantFrom(' ', ' ', '\n', '\n\n')), { size: 'medium' }), words => {
      const dosage = `Начало.\n${words.flat().join('')}`
      const kept = read(dosage)
        .parts.get('4.2')
        ?.flatMap(({ text, cells }) => wordsOf(cells ?? text))
      expect(kept).toEqual(wordsOf(dosage))
    }),
  )
})

it('doubts a figure that has lost its dash', () => {
  expect(['По 12 капли.', 'Мажут 23 раза в день.', 'По 12 капель.', 'По 1-2 капли.'].map(doubtfulFigureIn)).toEqual([
    '12 капли',
    '23 раза',
    undefined,
    undefined,
  ])
})

it('finds a word in any case, with the subheadings that it stands under', () => {
  const [found, ...others] = findInSections(sectionsOfSummary(read(FLATTENED_DOSAGE)), 'ЛОЖКА')
  expect([found, others]).toMatchObject([
    { kind: 'dosage', trail: ['Режим дозирования', 'Дети'], ranges: [{ start: 14, end: 20 }] },
    [],
  ])
})
