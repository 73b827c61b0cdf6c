import { summaryText } from '../../../test/support/reference-samples'
import { MOSCOW, sampleItem, sampleSchedule } from '../../../test/support/schedule-samples'
import { readProductSummary } from '../monographs'
import { splitIngredients } from '../safety'
import { compareInstructions } from './compare'
import { medicinesOfPerson } from './medicines'
import { mentionsOf } from './mentions'
import { quotableSectionsOf } from './quotable'

function veloran(interactions: string) {
  const sections = quotableSectionsOf(readProductSummary(summaryText({ interactions })))
  const text = { name: 'Велоран', form: 'таблетки', isOwn: true, sourceUpdatedAt: '2025-03-24', sections }
  return { name: 'Велоран', texts: { inn: 'Велопрофен', items: [text], isComplete: true } }
}
const kardovel = { name: 'Кардовель', inn: 'Дорвеприла малеат', texts: { inn: '', items: [], isComplete: false } }
const quoted = (interactions: string) =>
  compareInstructions([veloran(interactions), kardovel]).passages.flatMap(({ paragraphs }) =>
    paragraphs.map(({ text }) => text),
  )

it.each([
  ['Варфарин натрия', 'при приеме с Варфарином', true],
  ['АЦЕТИЛСАЛИЦИЛОВАЯ КИСЛОТА', 'с ацетилсалициловой кислотой', true],
  ['Ацетилсалициловая кислота', 'низкие дозы АСК', true],
  ['Лития карбонат', 'литий выводится медленнее', true],
  ['Диазепам', 'клиренс диазепама', true],
  ['Зверобоя продырявленного трава', 'зверобой', true],
  ['Metformin', 'метформина', true],
  ['Натрия хлорид', 'раствор хлорида натрия', true],
  ['Натрия хлорид', 'калия хлорид', false],
  ['Омепразол', 'эзомепразол', false],
  ['Преднизон', 'преднизолон', false],
  ['Фолиевая кислота', 'вальпроевая кислота', false],
  ['Варфарин', 'антикоагулянты', false],
])('%s in "%s": %s', (inn, text, isFound) => expect(mentionsOf(splitIngredients(inn), text).length > 0).toBe(isFound))

it('quotes an item with what its list is of, and marks what lies between', () => {
  expect(quoted('Вводная фраза.\nНе сочетать со следующими:\n• одно;\n• дорвеприл;\n• другое.')).toEqual([
    'Не сочетать со следующими:',
    '[…]',
    '• дорвеприл;',
  ])
})

it('quotes what stands under a subheading that names it', () => {
  expect(quoted('Дорвеприл Действие усиливается.\nНужен контроль.\nДругие средства Не изучалось.')).toEqual([
    'Дорвеприл',
    'Действие усиливается.',
    'Нужен контроль.',
  ])
})

it('says that a left-out table names it, and quotes no cell', () => {
  const { passages } = compareInstructions([veloran('Таблица 1. Сочетания\nДорвеприл 5 мг AUC ↑ 20 %'), kardovel])
  expect(passages).toMatchObject([{ isInTable: true, paragraphs: [], section: '4.5' }])
})

it("passes over a medicine's own ingredient and pairs without the focus, and names those with no text", () => {
  const [own, twin] = [veloran('Велопрофен усиливает действие дорвеприла.'), { name: 'Долнефен', inn: 'Велопрофен' }]
  expect(compareInstructions([own, twin, kardovel], twin)).toEqual({
    passages: [],
    withoutText: ['Кардовель'],
    notLoaded: ['Долнефен'],
  })
})

it("counts a person's running schedules and last day's doses, and nobody else's", () => {
  const now = Date.parse('2030-01-10T09:00:00Z')
  const items = ['running', 'paused', 'hers', 'old'].map(id => sampleItem({ id }))
  const schedules = [
    { itemId: 'running' },
    { itemId: 'paused', state: 'paused' },
    { itemId: 'hers', personId: 'anna' },
  ].map(it => sampleSchedule(it))
  const doses = [
    { status: 'taken', itemId: 'old', takenAt: '2030-01-09T08:00:00Z' },
    { status: 'taken', itemId: 'thrown away', name: 'Долнефен', takenAt: '2030-01-09T10:00:00Z' },
  ]
  expect(medicinesOfPerson({ schedules, items, doses }, undefined, { now, zone: MOSCOW })).toEqual([
    items[0],
    { customName: 'Долнефен' },
  ])
})
