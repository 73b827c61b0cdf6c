import { readFileSync } from 'node:fs'
import { gzipSync } from 'node:zlib'
import {
  batchKey,
  checkInList,
  judgeBatch,
  LetterMatcher,
  letterEffectOf,
  Namesakes,
  readBatchScope,
  readPackCode,
  warningListSchema,
  warningOf,
} from '@sklyanka/core'
import { parse } from 'csv-parse/sync'
import { countBy, pick, uniq } from 'es-toolkit'
import { listingOf } from '../../../test/support/product-listings'
import { operatorOf } from '../../../test/support/registry-operator'
import { startTestServer, type TestServer } from '../../../test/support/server'
import { lacksSharedFile, sharedFile } from '../../../test/support/shared-files'
import { checkPacks } from './check-packs'
import { currentKnowledge } from './knowledge'

const FILES = {
  products: 'data/medicines/barcode-registry-2026.csv',
  letters: 'data/medicines/regulator-letters-2020-2026.csv',
  codes: 'data/medicines/marking-codes.txt',
  cases: 'cases/verdicts-2026.md',
}
const textOf = (name: keyof typeof FILES) => readFileSync(sharedFile(FILES[name]), 'utf8')

/** The batches in this file's cells, read by a plain list of its wordings and not by the product's own reader. */
const batchesToTheEye = (cell: string) =>
  cell
    .replace(/,? (от|дата) .*/, '')
    .split(/картонная пачка -|блистеры -|баллоны №|\/р-ль|^ан\.|^анализ №?|№ рецепта|[(),]/i)
    .map(batch => batch.trim())
    .filter(batch => !['', 'б/с', 'номер рецепта отсутствует'].includes(batch))

describe.skipIf(Object.values(FILES).some(lacksSharedFile))('on the whole registry and all the letters', () => {
  let server: TestServer
  let report: { skipped: unknown[]; warnings: string[] }
  const check = (gtin: string, batch: string) => operatorOf(server).check({ gtin, batch })
  beforeAll(async () => {
    server = await startTestServer()
    report = await operatorOf(server).importFile('letters', sharedFile(FILES.letters))
    await operatorOf(server).importFile('products', sharedFile(FILES.products))
  })
  afterAll(() => server.stop())

  it('reports the cells that name no batch, and no others', () =>
    expect(report).toMatchObject({
      skipped: [],
      warnings: [expect.stringContaining('рецепта отсутствует'), expect.stringContaining('б/с')],
    }))

  it('gives the expected verdicts', async () => {
    const cases = [...textOf('cases').matchAll(/^\| (\d+) \| `?(\w+).*? \| (\w+)(?:, `(\w+)`)? \|/gm)]
    expect(cases.length).toBeGreaterThan(10)
    for (const [, gtin, batch, verdict, kind] of cases) {
      const result = await check(gtin, batch)
      expect([batch, result.verdict, uniq(result.cautions.map(it => it.kind))]).toEqual([
        batch,
        verdict,
        kind ? [kind] : [],
      ])
    }
  })

  it('names the medicine of every real code, and finds nothing against a made-up batch', async () => {
    const codes = textOf('codes').trim().split(/\r?\n/)
    const results = await checkPacks(
      server.context,
      codes.map(code => ({ gtin: readPackCode(code, '2027-01-01').gtin, batch: 'ZX90817' })),
    )
    expect(results).toHaveLength(170)
    expect(
      results.filter(
        it => !it.products[0]?.tradeName || it.verdict !== 'not_found' || it.cautions.length || it.listsOtherBatches,
      ),
    ).toEqual([])
    expect((await check('46225474', '1')).products).toMatchObject([{ isRegistered: false }])
  })

  it('withdraws every batch of every withdrawing row from a product built of that row', async () => {
    const { letters } = (await currentKnowledge(server.context)).matcher
    const rows = parse<Record<string, string>>(textOf('letters'), { columns: true })
    const dateOf = row => /от (\S+)/.exec(row.letter_raw)[1].split('.').reverse().join()
    const permissions = rows.filter(row => row.regulatory_action.startsWith('Разрешение'))
    const withdrawing = rows.filter(row => /^(Отзыв|Изъятие|Прекращение|Приостановление)/.test(row.regulatory_action))
    const matcher = new LetterMatcher(letters, new Namesakes())

    const missed = withdrawing.flatMap(row => {
      const product = listingOf({
        tradeName: row.trade_name,
        manufacturer: row.manufacturer_raw,
        regNumber: row.reg_number,
        formName: row.dosage_form_raw,
        strength: '',
      })
      const isLifted = permissions.some(
        it => batchKey(it.batch_number) === batchKey(row.batch_number) && dateOf(it) > dateOf(row),
      )
      const expected = row.regulatory_action.startsWith('Приостановление')
        ? ['recalled', 'suspended', isLifted && 'not_found']
        : ['recalled']
      return batchesToTheEye(row.batch_number).flatMap(batch => {
        const medicines = [{ product: { ...product, id: '' }, matches: matcher.matchesOf(product, batchKey(batch)) }]
        return expected.includes(judgeBatch(batchKey(batch), { medicines, rows: [] }).verdict)
          ? []
          : `${row.trade_name} ${batch}`
      })
    })
    expect([withdrawing.length, missed]).toEqual([9500, []])
  })

  it('reaches a barcode with as many rows as the manual says', async () => {
    const { catalogue, matcher } = await currentKnowledge(server.context)
    const reach = new Map<{ type: string }, string>()
    for (const product of catalogue.all)
      for (const { letter, bearing } of matcher.matchesOf(product))
        if (reach.get(letter.row) !== 'applies') reach.set(letter.row, bearing === 'applies' ? bearing : 'caution')
    const withdrawing = [...reach].filter(([row]) => ['recalls', 'suspends'].includes(letterEffectOf(row.type)))
    expect(countBy(withdrawing, ([, how]) => how)).toEqual({ applies: 9081, caution: 117 })
  })

  it('lists for phones, in under 1 MB, the very warnings that it gives', async () => {
    const list = warningListSchema.parse((await server.guest.get('/warnings')).body)
    expect(gzipSync(JSON.stringify(list)).length).toBeLessThan(1e6)

    // Every batch under one of the barcodes that have the same letters, and one batch under each of the others.
    const tried = new Set<string>()
    const packs = Object.entries(list.barcodes).flatMap(([gtin, { medicines }]) => {
      const places = medicines.map(it => [it.applies ?? [], it.other_strength ?? [], it.similar_name ?? []])
      const cells = uniq(places.flat(2).flatMap(place => list.letters[place].cells))
      const chosen = tried.has(JSON.stringify(places)) ? cells.slice(0, 1) : cells
      tried.add(JSON.stringify(places))
      return chosen.flatMap(cell => readBatchScope(cell).batches.map(batch => ({ gtin, batch })))
    })
    const warned = result =>
      JSON.stringify(warningOf(result) && [warningOf(result), pick(result, ['statusDate', 'reason', 'letters'])])
    const answers = await checkPacks(server.context, packs)
    expect(answers.filter(warningOf).length).toBeGreaterThan(15_000)
    expect(
      answers
        .filter(answer => warned(answer) !== warned(checkInList(list, answer)))
        .map(it => `${it.gtin} ${it.batch}`),
    ).toEqual([])
  })
})
