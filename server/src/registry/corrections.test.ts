import {
  csvText,
  LETTER_HEADER,
  letterRow,
  PRODUCT_HEADER,
  productRow,
  REGISTRY_HEADER,
} from '../../../dev/sample-data/import-files'
import { SAMPLE_PACKS } from '../../../dev/sample-data/packs'
import { type Operator, operatorOf } from '../../../test/support/registry-operator'
import { startTestServer, type TestServer } from '../../../test/support/server'

const { gtin, product } = SAMPLE_PACKS.approved
let server: TestServer
let operator: Operator
beforeAll(async () => {
  server = await startTestServer()
  operator = operatorOf(server)
  await operator.importText('products', csvText([[...PRODUCT_HEADER], productRow(product)]))
})
afterAll(() => server.stop())

const importLetter = (number: number, batches: string[], link = '') =>
  operator.importText(
    'letters',
    csvText([
      [...LETTER_HEADER, 'letter_link'],
      ...batches.map(batch => [...letterRow({ product, batch }, number - 1), link]),
    ]),
  )
const verdictsOn = (...batches: string[]) =>
  Promise.all(batches.map(async batch => (await operator.check({ gtin, batch })).verdict))

it('warns of a corrected row, and retracts the wrong one with the command that it names', async () => {
  await importLetter(1, ['K1', 'WRONG7'])
  expect((await importLetter(1, ['K1', 'WRONG7'], 'https://example.org/1')).warnings).toEqual([])
  const { warnings } = await importLetter(1, ['K1', 'RIGHT7'])
  expect(warnings).toEqual([expect.stringMatching(/ДЕМО-1 differs.*1 added, 1 missing.*WRONG7/)])

  const { stdout } = await server.cli(.../"(import retract .+?)"/.exec(warnings[0])[1].split(' '))
  expect(await verdictsOn('K1', 'WRONG7', 'RIGHT7')).toEqual(['recalled', 'not_found', 'recalled'])
  expect((await importLetter(1, ['K1', 'RIGHT7', 'WRONG7'])).warnings).toEqual([
    expect.stringContaining('retracted row'),
  ])
  expect(await verdictsOn('WRONG7')).toEqual(['not_found'])

  await server.cli(.../"(import undo \d+)"/.exec(stdout)[1].split(' '))
  expect(await verdictsOn('WRONG7')).toEqual(['recalled'])
})

it('retracts by letter and batch, and never guesses between rows', async () => {
  await importLetter(2, ['M1', 'M2'])
  expect(await server.cli('import', 'retract', 'ДЕМО-2')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/M1.*M2/s),
  })
  expect(await server.cli('import', 'retract', 'ДЕМО-2', 'M3')).toMatchObject({ exitCode: 1 })
  await server.cli('import', 'retract', '№ демо-2', 'm2')
  expect(await verdictsOn('M1', 'M2')).toEqual(['recalled', 'not_found'])
})

it('links to a letter by https only, and quotes a row once', async () => {
  await importLetter(3, ['P1'], 'http://example.org/3')
  expect((await operator.check({ gtin, batch: 'P1' })).letters?.map(it => it.link)).toEqual([undefined])
  await importLetter(3, ['P1'], 'https://example.org/3')
  expect((await operator.check({ gtin, batch: 'P1' })).letters).toMatchObject([
    { letterNumber: 'ДЕМО-3', link: 'https://example.org/3' },
  ])
})

it('reports a cell that it cannot read, and exits with 2 for a skipped row', async () => {
  expect(await importLetter(4, ['см. приложение', 'начиная с 010120'])).toMatchObject({
    exitCode: 0,
    warnings: [expect.stringMatching(/приложение.*line 2/), expect.stringMatching(/начиная.*line 3/)],
  })
  expect(await importLetter(5, ['Q1', ''])).toMatchObject({ exitCode: 2, stored: 1 })
  expect(await operator.importText('registry', csvText([REGISTRY_HEADER, [gtin, 'Q2', 'maybe']]))).toMatchObject({
    exitCode: 2,
  })
  expect(await operator.importText('products', csvText([[...PRODUCT_HEADER], ['1']]))).toMatchObject({
    exitCode: 0,
    stored: 0,
  })
  expect(await verdictsOn('Q1')).toEqual(['recalled'])
})
