import { readFileSync } from 'node:fs'
import { once } from 'es-toolkit'
import { strFromU8, unzipSync } from 'fflate'
import { lacksSharedFile, sharedFile } from '../../../test/support/shared-files'
import { readProductSummary } from './read-summary'

const SUMMARIES = 'data/medicines/summaries.zip'
const NEXT_SECTION = { '4.2': '4.3', '4.3': '4.4', '4.4': '4.5', '4.5': '4.6' }
/** The stamps that these files have, listed apart from the reader's own rules. */
const STAMPS = new RegExp(
  [
    String.raw`\d{6} от [\d.]{10} № \d+ \d{4}|(Страница|[СC]\.|[Сс]тр\.) \d+ из \d+|^[СC]\. \d+|^\d+ ?/ ?\d\d(?=$| )`,
    String.raw`ОБЩАЯ ХАРАКТЕРИСТИКА ЛЕКАРСТВЕННОГО ПРЕПАРАТА|SPC\.\S+|^\S+, ОХЛП ЕАЭС, версия \S+ от \S+|КМФК.{20,40}УТВЕРЖДЕНО \S+|(Global Version|CDOTB)[^а-яА-Я\n]*`,
    String.raw`^(.*(\(ОХЛП\)|Swiss SmPC)|BY|РУП \S+|ЛИОФИЛИЗАТ ДЛЯ[^а-я\n]*|[^а-я\n]*МОДУЛЬ[^а-я\n]*)$`,
  ].join('|'),
  'gm',
)
/** A bare page count, which is a stamp only in some files, and a Latin o as a list's mark. */
const DOUBTFUL = /\b\d+ из \d+\b|\bo /gm

const load = once(() =>
  Object.entries(unzipSync(readFileSync(sharedFile(SUMMARIES))))
    .map(([name, bytes]) => ({ name, text: strFromU8(bytes).normalize() }))
    .filter(({ text }) => text.includes('Текстовый слой PDF'))
    .map(file => ({ ...file, summary: readProductSummary(file.text) })),
)
const readable = () => load().filter(({ summary }) => summary.subjects?.length > 0)
const wordsOf = (text: string) =>
  text
    .replace(DOUBTFUL, ' ')
    .replace(/\p{Cf}/gu, '')
    .match(/[а-яёa-z]+|\d+/gi) ?? []

describe.skipIf(lacksSharedFile(SUMMARIES))("the EAEU register's summaries", () => {
  it('are read, 99 in 100, with all their sections on dosing and safety', () => {
    const whole = readable().filter(
      ({ summary }) => summary.parts.has('4.2') && summary.missingSafetySections.length === 0,
    )
    expect(whole.length / load().length).toBeGreaterThan(0.99)
  })

  it('lose nothing from sections 4.2 to 4.5 but stamps and flagged tables, and gain nothing', () => {
    const faults = readable().flatMap(({ name, text, summary }) =>
      Object.entries(NEXT_SECTION).flatMap(([number, next]) => {
        const [start, end] = [number, next].map(it => text.indexOf(`\n## ${it}. `))
        if (start < 0 || end < 0) return []
        const body = text
          .slice(text.indexOf('\n', start + 1), end)
          .replace(new RegExp(`(?<!(раздел\\S*|см\\.|п\\.|,| и)\\s*)\\s${next}\\.?\\s*$`), '')
        // The converter's heading may leave the last word of a wrapped title behind.
        const source = wordsOf(body.replace(STAMPS, ' ').replace(/^\s*взаимодействия/, ''))
        const kept = wordsOf(
          summary.parts
            .get(number)
            .map(paragraph => paragraph.cells ?? paragraph.text)
            .join(' '),
        )
        const place = [...source, ''].findIndex((word, at) => word !== (kept[at] ?? ''))
        return place < 0
          ? []
          : `${name} ${number}: ${source.slice(place, place + 6)} became ${kept.slice(place, place + 6)}`
      }),
    )
    expect(faults).toEqual([])
  })

  it('show no stamp, undrawable sign or heading within a text, nor a title as its first words', () => {
    const LEFTOVER =
      /ЭКСПЕРТНОМУ|\d{6} от \d\d\.\d\d\.\d{4}|Страница \d+ из|\p{Co}|^#+ \d|^[4-6]\.\d\.? (Нежелательные реакции|Передозировка|Перечень вспом|Влияние на спос|Фармако[дк]\S+ свойства)[^)»]*$/u
    const faults = readable().flatMap(({ name, summary }) =>
      [...summary.parts].flatMap(([number, paragraphs]) =>
        paragraphs
          .filter(
            ({ text }, place) =>
              LEFTOVER.test(text) ||
              (place === 0 &&
                /^(механизмами|и другие|взаимодействия|или отходов|препарата|упаковки|СОСТАВ)/.test(text)),
          )
          .map(({ text }) => `${name} ${number}: ${text.slice(0, 90)}`),
      ),
    )
    expect(faults).toEqual([])
  })

  it("leave out the table of a child's paracetamol, and keep the list of a child's ibuprofen", () => {
    const dosageOf = (file: string) =>
      load()
        .find(({ name }) => name === file)
        .summary.parts.get('4.2')
    const paracetamol = dosageOf('парацетамол__ректально.md')
      .map(({ text }) => text)
      .join('\n')
    expect(paracetamol).toMatch(/Здесь таблица.*более 4 доз/s)
    expect(paracetamol).not.toMatch(/\d мл/)
    expect(dosageOf('ибупрофен__внутрь.md').filter(({ kind }) => kind === 'item')).toHaveLength(6)
  })
})
