import { MIXED_TABLE_NOTICE, type MonographSection, type Product, TABLE_NOTICE } from '@sklyanka/core'
import { type CsvRow, csvText } from '../../../dev/sample-data/import-files'
import { MONOGRAPH_HEADER } from '../../../dev/sample-data/monographs'
import { SAMPLE_PACKS, sampleProduct, SECOND_UNDER_BARCODE, UNKNOWN_BARCODE } from '../../../dev/sample-data/packs'
import { loadReference, VELORAN, VELORAN_SUMMARY } from '../../../test/support/reference-samples'
import { operatorOf } from '../../../test/support/registry-operator'
import { startTestServer, type TestServer } from '../../../test/support/server'
import { lacksSharedFile, sharedFile } from '../../../test/support/shared-files'
import { monographSections, productSummaries, summaries } from './tables'

const EXCERPT = 'data/medicines/summary-excerpt.md'
const { tablets, largePack, stronger, syrup } = VELORAN
const { twoProducts, recalled } = SAMPLE_PACKS
let server: TestServer

beforeAll(async () => {
  server = await startTestServer()
  await loadReference(server, [...Object.values(VELORAN), twoProducts.product, SECOND_UNDER_BARCODE, recalled.product])
})
beforeEach(async () => {
  for (const table of [monographSections, productSummaries, summaries]) await server.db.delete(table)
})
afterAll(() => server.stop())

const importText = (text: string, ...flags: string[]) => operatorOf(server).importText('monographs', text, ...flags)
const importRows = (rows: CsvRow[], ...flags: string[]) => importText(csvText([MONOGRAPH_HEADER, ...rows]), ...flags)
const sectionsOf = async ({ id }: Product): Promise<MonographSection[]> =>
  (await server.guest.get(`/products/${id}/monograph`)).body.sections

describe('a table of sections', () => {
  it('is read with Russian headings, and keeps its paragraphs', async () => {
    await importText(
      `Справочник\r\nШтрихкод;Раздел;Текст;Дата\r\n${tablets.gtin};Противопоказания;"Одно. \r\n\r\n<b>Другое</b>; третье";24.03.2025`,
    )
    expect(await sectionsOf(tablets)).toEqual([
      {
        productId: tablets.id,
        kind: 'contraindications',
        text: 'Одно.\n\n<b>Другое</b>; третье',
        sourceUpdatedAt: '2025-03-24',
      },
    ])
  })

  it('skips each bad row with its cause', async () => {
    const { stored, skipped } = await importRows([
      [tablets.gtin, 'dosage', 'One', '2025-01-01'],
      [tablets.gtin, 'dosage', 'Two', '2025-01-01'],
      [twoProducts.gtin, 'dosage', 'One', '2025-01-01'],
      [UNKNOWN_BARCODE, 'dosage', 'One', '2025-01-01'],
      ['9,52E+12', 'dosage', 'One', '2025-01-01'],
      [tablets.gtin, 'price', 'One', '2025-01-01'],
      [tablets.gtin, 'usage', '', '2025-01-01'],
      [tablets.gtin, 'usage', 'One', '2199-01-01'],
    ])
    const causes = [
      'Line 2 gives another',
      'more than one medicine',
      'No product',
      'rounded',
      'kind',
      'text is missing',
      'future',
    ]
    expect(skipped).toEqual(causes.map((cause, index) => ({ line: index + 3, reason: expect.stringContaining(cause) })))
    expect([stored, await sectionsOf(tablets)]).toMatchObject([1, [{ text: 'One' }]])
  })

  it('replaces a text with a correction or a newer one, never an older one or on a dry run', async () => {
    const row = (text: string, day: string) => [tablets.gtin, 'dosage', text, day]
    await importRows([row('Misprinted', '2025-02-01'), row('Oldest', '2024-01-01')])
    await importRows([row('Corrected', '2025-02-01')])
    await importRows([row('Tried', '2025-03-01')], '--dry-run')
    expect((await importRows([row('Older', '2025-01-01')])).warnings).toEqual([
      'A newer text of the section was kept (line 2)',
    ])
    expect(await sectionsOf(tablets)).toMatchObject([{ text: 'Corrected' }])
  })
})

describe('a flattened table in a plain section', () => {
  const TABLE = 'Таблица 1. Дозы\nВозраст Доза 1–3 года 5 мл 3–6 лет 7 мл 6–12 лет 10 мл'
  const DOSAGE = `Принимают внутрь.\n${TABLE}\n\nСпособ применения\nПо 1\uf02d2 раза в сутки, запивая водой.`
  const INSTRUCTIONS = `4.5. Взаимодействие с другими лекарственными препаратами\n\nТаблица 2. Дозы\nВарфарин 5 мг 10 мг ↑ ↓`
  const dosageShown = async () => (await sectionsOf(tablets)).find(({ kind }) => kind === 'dosage').text
  const storeAsReleaseOne = () =>
    server.db.insert(monographSections).values(
      Object.entries({ dosage: DOSAGE, instructions: INSTRUCTIONS }).map(([kind, text]) => ({
        productId: tablets.id,
        kind,
        text,
        sourceUpdatedAt: '2025-01-01',
      })),
    )

  it('is neither shown nor quoted from a summary that release 1.0.0 stored', async () => {
    await storeAsReleaseOne()
    expect(await dosageShown()).toBe(
      `Принимают внутрь.\n\n${TABLE_NOTICE}\n\nСпособ применения\n\nПо 1–2 раза в сутки, запивая водой.`,
    )
    const { body } = await server.guest.post('/interaction-texts', { items: [{ productId: tablets.id }] })
    expect(body.items[0].items[0].sections).toMatchObject([
      { number: '4.5', text: TABLE_NOTICE, tableWords: expect.stringContaining('варфарин') },
    ])
  })

  it('stays under a warning in a dosage that the operator wrote', async () => {
    await storeAsReleaseOne()
    await importRows([[tablets.gtin, 'dosage', TABLE, '2025-02-01']])
    expect(await dosageShown()).toBe(`${MIXED_TABLE_NOTICE}\n\n${TABLE}`)
  })
})

describe('a product summary', () => {
  it('is stored for each barcode, and takes the place of an older method of use', async () => {
    await importRows([[tablets.gtin, 'usage', 'Chew', '2020-01-01']])
    const report = await importText(VELORAN_SUMMARY, '--gtin', `${tablets.gtin}, ${largePack.gtin}`)
    expect(report).toMatchObject({ stored: 8, warnings: [expect.stringContaining('4.5, 4.6, 4.8, 4.9')] })
    expect(await sectionsOf(tablets)).toMatchObject(
      ['instructions', 'composition', 'dosage', 'contraindications'].map(kind => ({
        kind,
        sourceUpdatedAt: '2025-03-24',
      })),
    )
  })

  it.each([
    [stronger.gtin, 'Велоран, 400 мг'],
    [syrup.gtin, 'сироп'],
    [recalled.gtin, 'Кардовель'],
    [twoProducts.gtin, 'more than one medicine'],
    ['12', 'not 8 to 14 digits'],
  ])('is refused whole for the barcode %s', async (gtin, cause) => {
    await expect(importText(VELORAN_SUMMARY, '--gtin', `${tablets.gtin},${gtin}`)).rejects.toThrow(cause)
    expect(await sectionsOf(tablets)).toEqual([])
  })

  it('asks for the date where it has none', async () => {
    const file = await server.writeFile('summary.md', VELORAN_SUMMARY.replace(/документ от.*/, ''))
    const importWith = (...flags: string[]) => operatorOf(server).importFile('monographs', file, ...flags)
    await expect(importWith()).rejects.toThrow('--date')
    await expect(importWith('--gtin', tablets.gtin)).rejects.toThrow('--date')
    await importWith('--gtin', tablets.gtin, '--date', '01.02.2025')
    expect((await sectionsOf(tablets))[0]?.sourceUpdatedAt).toBe('2025-02-01')
  })

  it.skipIf(lacksSharedFile(EXCERPT))('is read from a real excerpt, for a product imported a moment ago', async () => {
    await loadReference(server, [
      sampleProduct(950, { ...tablets, tradeName: 'Кларитин', inn: 'Лоратадин', strength: '10 мг' }),
    ])
    const [product] = (await server.guest.get('/products', { query: { q: 'claritin' } })).body.items
    const { warnings } = await operatorOf(server).importFile('monographs', sharedFile(EXCERPT), '--gtin', product.gtin)
    expect(warnings).toEqual([expect.stringContaining('4.4')])
    const beginnings = [
      /^4\.1\. Показания/,
      /^Действующее вещество/,
      /^Режим.*Способ применения/s,
      /^Гиперчувствительность/,
    ]
    expect(await sectionsOf(product)).toMatchObject(
      beginnings.map(beginning => ({ text: expect.stringMatching(beginning), sourceUpdatedAt: '2025-03-24' })),
    )
  })
})
