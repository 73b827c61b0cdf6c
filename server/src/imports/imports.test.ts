import { range } from 'es-toolkit'
import {
  csvText,
  lettersCsv,
  PRODUCT_HEADER,
  productRow,
  REGISTRY_HEADER,
  type CsvRow,
} from '../../../dev/sample-data/import-files'
import { SAMPLE_PACKS, sampleBarcode, sampleDay } from '../../../dev/sample-data/packs'
import { type Operator, operatorOf } from '../../../test/support/registry-operator'
import { startTestServer, type TestServer } from '../../../test/support/server'
import { productsImporter } from '../products'
import { lettersImporter, registryImporter } from '../registry'
import { registryRows } from '../registry/tables'
import { ImportReport } from './report'
import { runImport } from './run-import'

let server: TestServer
let operator: Operator
beforeAll(async () => {
  server = await startTestServer()
  operator = operatorOf(server)
})
afterAll(() => server.stop())

const gtin = sampleBarcode(500)
const registryCsv = (rows: CsvRow[]) => csvText([REGISTRY_HEADER, ...rows])
const recallsOf = (...batches: string[]) => registryCsv(batches.map(batch => [gtin, batch, 'recalled', '2020-02-01']))
const verdictsOn = (...batches: string[]) =>
  Promise.all(batches.map(async batch => (await operator.check({ gtin, batch })).verdict))
const undo = ({ id }: { id: number }) => server.cli('import', 'undo', String(id))
const requestOf = bytes => ({
  source: { bytes },
  fileName: '',
  options: {},
  report: new ImportReport(),
  isDryRun: false,
})

it('stores the good rows, and reports each bad one with its line and cause', async () => {
  const report = await operator.importText(
    'registry',
    registryCsv([
      ['4600000000012', 'a 123', 'Отозвана', '01.03.2024', 'quality\\', '05.2027'],
      ['4,6E+12', 'B', 'approved', '2024-03-01'],
      [gtin, '', 'approved', '2024-03-01'],
      [gtin, 'B', 'maybe', '2024-03-01'],
      [gtin, 'B', 'approved', sampleDay(2)],
      [gtin, 'B', 'approved', '31.02.2024'],
      [gtin, 'B', 'approved', '2024-03-01', '', 'soon'],
      [gtin, 'KEPT', 'recalled', '2024-03-01', '', 'soon'],
    ]),
  )
  const causes = ['spreadsheet', 'batch is missing', 'maybe', 'future', 'not a date', 'expiry']
  expect(report).toMatchObject({
    exitCode: 2,
    read: 8,
    stored: 2,
    skipped: causes.map((cause, index) => ({ line: index + 3, reason: expect.stringContaining(cause) })),
    warnings: [expect.stringMatching(/check digit.*line 2/), expect.stringMatching(/expiry.*line 9/)],
  })
  expect(await operator.check({ gtin: '4600000000012', batch: 'A123' })).toMatchObject({
    verdict: 'recalled',
    statusDate: '2024-03-01',
    reason: 'quality\\',
    expiry: '2027-05-31',
    registryAsOf: '2024-03-01',
  })
  expect(await verdictsOn('B', 'KEPT')).toEqual(['not_found', 'recalled'])
})

it('lets the latest date win, whichever file came last, and goes back on undo', async () => {
  const later = await operator.importText('registry', registryCsv([[gtin, 'L1', 'approved', '2025-06-01']]))
  await operator.importText('registry', recallsOf('L1'))
  expect(await operator.check({ gtin, batch: 'L1' })).toMatchObject({ verdict: 'approved', registryAsOf: '2025-06-01' })
  await undo(later)
  const { verdict, registryAsOf = '' } = await operator.check({ gtin, batch: 'L1' })
  expect([verdict, registryAsOf < '2025']).toEqual(['recalled', true])
  expect((await server.cli('import', 'list')).stdout).toMatch(new RegExp(`^${later.id} +registry .*undone$`, 'm'))
  expect(await undo(later)).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('already') })
  expect(await undo({ id: 9999 })).toMatchObject({ exitCode: 1 })
})

it('stores a repeated row once, and keeps it while any import that holds it is not undone', async () => {
  const before = await server.db.$count(registryRows)
  const first = await operator.importText('registry', recallsOf('R1', 'R2', 'R3'))
  const second = await operator.importText('registry', recallsOf('R3', 'R4', 'R1'))
  expect([second.stored, await server.db.$count(registryRows)]).toEqual([3, before + 4])
  expect((await undo(first)).stdout).toMatch(new RegExp(`STILL IN FORCE.*holds 2\\..*import undo ${second.id}`, 's'))
  expect(await verdictsOn('R1', 'R2', 'R3', 'R4')).toEqual(['recalled', 'not_found', 'recalled', 'recalled'])
  await undo(second)
  expect(await server.db.$count(registryRows)).toBe(before)
})

it('names the copies that keep an undone file in force, until the last is undone', async () => {
  const load = () => operator.importText('registry', recallsOf('W1', 'W2', 'W3'))
  const [first, second, third] = [await load(), await load(), await load()]
  const undoAsJson = async ({ id }: { id: number }) =>
    JSON.parse((await server.cli('import', 'undo', String(id), '--json')).stdout)
  const listed = async () => (await server.cli('import', 'list')).stdout

  expect(await undoAsJson(second)).toMatchObject({
    removed: 0,
    keptBy: [first, third].map(({ id }) => ({ id, rows: 3 })),
  })
  expect(await undoAsJson(first)).toMatchObject({ removed: 0, keptBy: [{ id: third.id, rows: 3 }] })
  expect(await listed()).toContain(`undone, but rows are still in force through import ${third.id}`)
  expect(await verdictsOn('W1')).toEqual(['recalled'])
  expect(await undoAsJson(third)).toMatchObject({ removed: 3, keptBy: [] })
  expect(await listed()).not.toContain('still in force')
  expect(await verdictsOn('W1')).toEqual(['not_found'])
})

it("names a caution's medicine as the letter does", async () => {
  const { product, ...pack } = SAMPLE_PACKS.bottle
  const tradeName = 'Туманола настойка'
  await operator.importText('letters', lettersCsv({ ...pack, batch: 'C1', product: { ...product, tradeName } }))
  expect((await operator.check({ gtin, batch: 'C1' })).cautions).toMatchObject([{ tradeName }])
})

describe('changes nothing', () => {
  const longFile = recallsOf(...range(5000).map(index => `N${index}`))

  it('when the file breaks near its end', async () => {
    await expect(
      operator.importText('registry', Buffer.concat([Buffer.from(longFile), Buffer.of(0xff)])),
    ).rejects.toThrow('--encoding')
    await expect(operator.importText('registry', `${longFile}"`)).rejects.toThrow('line 5002')
    await expect(operator.importFile('registry', 'absent.csv')).rejects.toThrow('no such file')
    expect(await verdictsOn('N0')).toEqual(['not_found'])
  })

  it('when the operator interrupts', async () => {
    const interruption = new AbortController()
    function* bytes() {
      yield Buffer.from(longFile)
      interruption.abort()
    }
    const request = requestOf(bytes())
    await expect(runImport(server.context, registryImporter, request, interruption.signal)).rejects.toThrow('aborted')
    expect([request.report.read, await verdictsOn('N0')]).toEqual([5000, ['not_found']])
  })

  it('in a dry run, which counts the verdicts that would change', async () => {
    const changesBy = async (kind: string, text: string) =>
      (await operator.importText(kind, text, '--dry-run')).verdictChanges
    await operator.importText('registry', recallsOf('D1'))
    const outdated = [gtin, 'D1', 'approved', '2019-01-01']
    expect(await changesBy('registry', recallsOf('D1', 'D2', 'D3') + csvText([outdated]))).toBe(2)
    expect(await verdictsOn('D2')).toEqual(['not_found'])

    const pack = SAMPLE_PACKS.approved
    const products = csvText([[...PRODUCT_HEADER], productRow(pack.product)])
    await operator.importText('letters', lettersCsv(pack))
    expect(await changesBy('products', products)).toBe(1)
    expect(await operator.check(pack)).toMatchObject({ verdict: 'not_found', products: [] })
    expect(await undo(await operator.importText('products', products))).toMatchObject({ exitCode: 1 })
    expect(await changesBy('letters', lettersCsv(pack, { ...pack, batch: 'X1, X2' }))).toBe(2)
  })
})

it("reads the barcode registry and the regulator's open data", async () => {
  const barcode = sampleBarcode(600)
  await operator.importText(
    'products',
    'gtin,inn,prod_sell_name,prod_name,prod_d_name,prod_form_name,prod_pack_1_desc,glf_name,glf_country,reg_id,reg_holder\n' +
      `${barcode},7700000000,Туманол®,ТУМАНОЛОЛ,5 мг,ТАБЛЕТКИ,2 x БЛИСТЕР по 10 шт,ООО ЛАДОМЕД,РОССИЯ,ЛП-009901,АО ЯСЕНЬФАРМ`,
  )
  const report = await operator.importText(
    'letters',
    [
      'trade_name;no_ru;dt_ru;series;producer;country;status;type;letter_number;letter_date',
      '"Туманол, таблетки 5 мг";;;"010120, 020120;\n030120";"ЗАО ""Ясеньфарм""";Россия;фальсифицированное ЛС;_Изъятие;01И-1/20;05.03.2020',
      'Туманол;;;040120;Ясеньфарм;Россия;;О снятии с контроля;01И-2/20;2020-03-06 00:00:00',
    ].join('\r\n'),
  )
  expect(report).toMatchObject({ stored: 2, warnings: [expect.stringMatching(/О снятии с контроля.*line 4/)] })
  expect(await operator.check({ gtin: barcode, batch: '030120' })).toMatchObject({
    verdict: 'recalled',
    statusDate: '2020-03-05',
    products: [{ inn: 'Туманолол', form: 'tablet', packQty: 20, unit: 'tablet' }],
  })
  expect((await operator.check({ gtin: barcode, batch: '040120' })).cautions).toMatchObject([{ kind: 'informational' }])
})

it('answers checks while a file is being read, and keeps a second import waiting', async () => {
  const product = { ...SAMPLE_PACKS.approved.product, gtin: sampleBarcode(700), tradeName: 'Долгочит' }
  const pack = { ...SAMPLE_PACKS.approved, gtin: product.gtin, batch: 'SLOW1', product }
  const files = [
    [productsImporter, csvText([[...PRODUCT_HEADER], productRow(product)])],
    [lettersImporter, lettersCsv(pack)],
  ]
  const start = (importer, bytes) => runImport(server.context, importer, requestOf(bytes), new AbortController().signal)

  for (const [importer, text] of files) {
    let second
    async function* bytes() {
      yield Buffer.from(text)
      second = start(importer, [Buffer.from(text)])
      expect((await operator.check(pack)).verdict).toBe('not_found')
    }
    const id = await start(importer, bytes())
    expect(await second).toBe(id + 1)
  }
  expect(await operator.check(pack)).toMatchObject({ verdict: 'recalled', products: [{}], letters: [{}] })
})
