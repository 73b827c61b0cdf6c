import { sumBy } from 'es-toolkit'
import fc from 'fast-check'
import { summaryText, VELORAN, VELORAN_SUMMARY } from '../../../test/support/reference-samples'
import { monographsToKeep } from './keeping'
import { summaryMismatchOf } from './matching'
import { paragraphsOf } from './paragraphs'
import { type ProductSummary, readProductSummary, sectionsOfSummary } from './read-summary'
import { readSubjects } from './subjects'
import { SUMMARY_OUTLINE } from './summary-outline'

const read = (text: string) => readProductSummary(text) as ProductSummary
const textsOf = (text: string) =>
  Object.fromEntries(sectionsOfSummary(read(text)).map(section => [section.kind, section.text]))

describe('a product summary', () => {
  it('is split at its headings, and not at numbered steps or cross-references', () => {
    const { composition = '', dosage, contraindications, instructions } = textsOf(VELORAN_SUMMARY)
    expect(dosage).toBe('Способ применения:\n\n1. Достаньте таблетку.\n\n2. Запейте водой.')
    expect(contraindications).toMatch(/^Возраст до 12 лет.*применении\)\.\n\nБеременность\.$/s)
    expect(instructions).toMatch(/^4\.1\. Показания к применению\n\nВымышленное.*Не дольше пяти дней\.$/s)
    expect(paragraphsOf({ text: composition })).toEqual([
      { text: expect.stringMatching(/в разделе 6\.1\.$/), kind: 'text' },
      { text: '6.1. Перечень вспомогательных веществ', kind: 'heading' },
      { text: 'Образцоза.', kind: 'text' },
    ])
  })

  it.each([
    ['a wrapped reference', 'Разводят водой, см. раздел\n6.6.\nОсобые группы пациентов\nНет.'],
    ['a wrapped list of references', 'Осторожно (см. разделы 4.3 и\n4.4. Особые указания).'],
    ['a reference to an earlier section', 'Как сказано в\n4.1. Показания к применению\nНет.'],
    ['a dose that looks like a number', 'Доза в мг:\n5.2 Взрослым в сутки.'],
  ])('takes no heading from %s', (_, dosage) => {
    expect(textsOf(summaryText({ dosage })).dosage?.split(/\s+/)).toEqual(dosage.split(/\s+/))
  })

  it('goes by the title where the number is misprinted, and by the number where a converter changed the title', () => {
    const { parts } = read(
      '4.5. Фертильность, беременность и лактация\nОдно.\n6.4. Особые меры предосторожности при хранении Другое.\n6.6.\n\n' +
        '## 6.4. Особые меры предосторожности при хранении\nлекарственного препарата или отходов Третье.\n## 4.7. Влияние на способность\nЕще.',
    )
    expect([...parts].map(([number, paragraphs]) => [number, ...paragraphs.map(({ text }) => text)])).toEqual([
      ['4.6', 'Одно.'],
      ['6.4', 'Другое.'],
      ['6.6', 'Третье.', '[…]', 'Еще.'],
    ])
  })

  it('passes over a contents page', () => {
    const contents = summaryText()
      .split('\n')
      .filter(line => /^\d/.test(line))
      .join('\n')
    expect(textsOf(`${contents}\n${summaryText()}`)).toEqual(textsOf(summaryText()))
  })

  it('gives its date, and the sections on safety that it lacks', () => {
    expect(read(VELORAN_SUMMARY)).toMatchObject({
      revisedOn: '2025-03-24',
      missingSafetySections: ['4.5', '4.6', '4.8', '4.9'],
    })
    expect(read(`${VELORAN_SUMMARY}\n10. ДАТА ПЕРЕСМОТРА ТЕКСТА\n5 мая 2025 г.`).revisedOn).toBe('2025-05-05')
  })

  it('is refused when it holds two summaries, or none', () => {
    expect(read(VELORAN_SUMMARY.repeat(2))).toMatchObject({ error: 'repeated_section', number: '1' })
    expect(read('gtin,kind,text')).toEqual({ error: 'no_sections' })
  })

  it('puts every text under its own tab, however the headings are typed', () => {
    const anyStyle = fc.constantFrom<(number: string, title: string) => string>(
      (number, title) => `### ${number}. ${title}\n`,
      (number, title) => `**${number}. ${title}**\r\n\r\n`,
      (number, title) => `  ${number}\u00a0${title.toUpperCase()}:\r`,
      (number, title) => `${number}.\n\n${title}\n`,
      (number, title) => `${number}.\t${title} `,
    )
    fc.assert(
      fc.property(fc.subarray([...SUMMARY_OUTLINE.values()], { minLength: 8 }), fc.gen(), (entries, generate) => {
        const parts = entries.map(
          ({ number, title }) => `${generate(() => anyStyle)(number, title)}Текст <${number}>.\n`,
        )
        const texts = textsOf(parts.join(''))
        for (const { number, kind } of entries)
          expect(Object.keys(texts).filter(tab => texts[tab]?.includes(`Текст <${number}>.`))).toEqual(
            kind ? [kind] : [],
          )
      }),
    )
  })

  it.each([
    [{}, undefined],
    [{ strength: '0,2 г', formName: 'таблетки, покрытые оболочкой' }, undefined],
    [VELORAN.stronger, 'presentation'],
    [VELORAN.syrup, 'presentation'],
    [{ tradeName: 'Долнефен' }, 'name'],
    [{ tradeName: 'Кардовель', inn: 'Дорвеприл' }, 'medicine'],
  ])('is compared with the product that it is given for (%#)', (change, mismatch) => {
    for (const subject of ['Велоран, 200 мг, таблетки.', 'Велоран® 200 мг таблетки', 'Велоран, таблетки, 200 мг'])
      expect(
        summaryMismatchOf(
          { ...read(VELORAN_SUMMARY), subjects: readSubjects(subject) },
          { ...VELORAN.tablets, ...change },
        ),
      ).toBe(mismatch)
  })

  it.each([
    ['Велоран, 0,1%, капли назальные', '0,05%', 'капли назальные', 'presentation'],
    ['Велоран, 250 мг/5 мл, сироп', '125 мг/5 мл', 'сироп', 'presentation'],
    ['Велоран, 0,3%, капли ушные', '0,3%', 'капли глазные', 'presentation'],
    ['Велоран, 200 мг, таблетки вагинальные', '200 мг', 'таблетки', 'presentation'],
    ['Велоран, 200 мг, таблетки с пролонгированным\nвысвобождением', '200 мг', 'таблетки', 'presentation'],
    ['Велоран, 400 мг, таблетки, покрытые пленочной\nоболочкой', '200 мг', 'таблетки', 'presentation'],
    ['Велоран Плюс, 200 мг + 12,5 мг, таблетки', '200 мг', 'таблетки', 'medicine'],
    ['Велоран Экспресс, 200 мг, таблетки', '200 мг', 'таблетки', 'name'],
    ['Велоран, 0,3%, капли глазные и ушные', '3 мг/мл', 'капли глазные', undefined],
    ['Велоран, 200 мг, 400 мг, таблетки', '0,4 г', 'таблетки', undefined],
  ])('of "%s" is told from %s %s', (subject, strength, formName, mismatch) => {
    const summary = read(`1. Наименование лекарственного препарата\n${subject}\n4.3. Противопоказания\nНет.`)
    expect(summaryMismatchOf(summary, { ...VELORAN.tablets, strength, formName })).toBe(mismatch)
  })
})

describe('the saved monographs', () => {
  const limits = { viewed: 2, atHome: 2, characters: 100 }
  const entry = (id: string, viewedAt?: number, characters = 10) => ({
    product: { ...VELORAN.tablets, id },
    savedAt: 0,
    viewedAt,
    characters,
  })

  it("are the cabinet's and the latest viewed", () => {
    const saved = [entry('home', 1), entry('thrown out'), entry('old', 2), entry('newest', 4), entry('new', 3)]
    const kept = monographsToKeep(saved, new Set(['home']), limits)
    expect(kept.map(({ product }) => product.id)).toEqual(['home', 'newest', 'new'])
  })

  it('never outgrow their limits', () => {
    const anyEntry = fc.tuple(fc.option(fc.nat(), { nil: undefined }), fc.nat(70))
    fc.assert(
      fc.property(fc.array(anyEntry), fc.array(fc.nat(9).map(String)), (entries, atHome) => {
        const kept = monographsToKeep(
          entries.map((facts, id) => entry(String(id), ...facts)),
          new Set(atHome),
          limits,
        )
        expect(kept.length).toBeLessThanOrEqual(limits.viewed + limits.atHome)
        expect(sumBy(kept, ({ characters }) => characters)).toBeLessThanOrEqual(limits.characters)
      }),
    )
  })
})
