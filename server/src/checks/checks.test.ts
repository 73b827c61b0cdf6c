import { dirname } from 'node:path'
import { checkInList, checkResultSchema, warningOf } from '@sklyanka/core'
import { eq } from 'drizzle-orm'
import { writeSampleCatalogue } from '../../../dev/sample-data/catalogue'
import { csvText, lettersCsv, PRODUCT_HEADER, productRow } from '../../../dev/sample-data/import-files'
import { SAMPLE_PACKS, SECOND_UNDER_BARCODE, UNKNOWN_BARCODE } from '../../../dev/sample-data/packs'
import { type Operator, operatorOf } from '../../../test/support/registry-operator'
import { startServerOn, startTestServer, type TestServer } from '../../../test/support/server'
import { createTestDatabase } from '../../../test/support/test-database'
import { products } from '../products/tables'
import { checks } from './tables'

let server: TestServer
let operator: Operator
beforeAll(async () => {
  server = await startTestServer()
  operator = operatorOf(server)
  const { files } = await writeSampleCatalogue(dirname(await server.writeFile('empty', '')), {
    products: 200,
    batches: 2000,
  })
  for (const [kind, file] of Object.entries(files)) expect((await operator.importFile(kind, file)).skipped).toEqual([])
})
afterAll(() => server.stop())

const { approved, recalled, caution, twoProducts } = SAMPLE_PACKS
const checkAll = (items: unknown[]) => server.guest.post('/checks', { items })

it('gives each sample pack its verdict, alone and in one request', async () => {
  const packs = Object.values(SAMPLE_PACKS)
  const alone = await Promise.all(packs.map(operator.check))
  expect(alone).toMatchObject(packs.map(({ gtin, batch, verdict }) => ({ gtin, batch, verdict })))
  expect(alone.map(result => checkResultSchema.parse(result).products[0])).toEqual(packs.map(pack => pack.product))
  expect(alone.filter(result => result.cautions.length > 0)).toMatchObject([{ gtin: caution.gtin }])
  expect((await checkAll(packs)).body.items).toEqual(alone)
})

it('answers with the barcode and batch as they were sent', async () => {
  const sent = { gtin: '19520000000025', batch: ' а 1234' }
  expect(await operator.check(sent)).toMatchObject({
    ...sent,
    verdict: 'recalled',
    statusDate: recalled.statusDate,
    reason: recalled.reason,
  })
})

it('sees a recall, and its undoing, at once', async () => {
  expect((await operator.check(approved)).verdict).toBe('approved')
  const { id } = await operator.importText('letters', lettersCsv({ ...approved, batch: 'все серии' }))
  expect(await operator.check(approved)).toMatchObject({ verdict: 'recalled', expiry: approved.expiry })
  expect((await checkAll([{ gtin: approved.gtin, batch: '' }])).body.items).toMatchObject([{ verdict: 'recalled' }])
  await server.cli('import', 'undo', String(id))
  expect((await operator.check(approved)).verdict).toBe('approved')
})

it('warns of a batch recalled under a pack that differs only in its barcode, offline too', async () => {
  const [listed, twin, stronger] = ['09520000070012', '09520000070029', '09520000070036']
  const product = { ...approved.product, tradeName: 'Двойнол' }
  const packs = [{ gtin: listed }, { gtin: twin }, { gtin: stronger, strength: '999 мг' }]
  await operator.importText(
    'products',
    csvText([PRODUCT_HEADER, ...packs.map(pack => productRow({ ...product, ...pack }))]),
  )
  await operator.importText('registry', `gtin,batch,status,statusDate\n${listed},T7,recalled,2024-03-01`)

  const answer = await operator.check({ gtin: twin, batch: 't7' })
  expect(answer).toMatchObject({ verdict: 'not_found', cautions: [{ kind: 'other_barcode', date: '2024-03-01' }] })
  expect(warningOf(checkInList((await server.guest.get('/warnings')).body, answer))).toBe('other_barcode')
  expect(await operator.check({ gtin: listed, batch: 'T7' })).toMatchObject({ verdict: 'recalled', cautions: [] })
  expect((await operator.check({ gtin: twin, batch: 'T9' })).cautions).toEqual([])
  expect((await operator.check({ gtin: stronger, batch: 'T7' })).cautions).toEqual([])
})

it('finds letters by name and batch, alone and among packs', async () => {
  const query = { name: 'глюкорель 500', batch: `Серия ${caution.batch}` }
  const found = [{ tradeName: 'Глюкорель', batch: caution.batch }]
  expect((await server.guest.get('/letters', { query })).body.items).toMatchObject(found)
  expect((await checkAll([query, { ...query, name: 'Велоран' }])).body.items).toMatchObject([
    { cautions: found },
    { cautions: [] },
  ])
  expect((await server.guest.get('/letters', { query: { ...query, name: ' ' } })).status).toBe(400)
})

it('says whether the registry lists other batches, and warns of one like a withdrawn one', async () => {
  expect(await operator.check({ ...recalled, batch: 'AI234' })).toMatchObject({
    listsOtherBatches: true,
    cautions: [{ kind: 'similar_batch', batch: 'A1234' }],
  })
  expect(await operator.check({ gtin: UNKNOWN_BARCODE, batch: 'A1' })).not.toHaveProperty('listsOtherBatches')
})

it('gives phones a list that agrees with it, under a version that follows the imports', async () => {
  const { body: list } = await server.guest.get('/warnings')
  const packs = Object.entries(list.barcodes).flatMap(([gtin, { rows = [] }]) =>
    rows.map(({ batch }) => ({ gtin, batch })),
  )
  const { body } = await checkAll([...packs, ...Object.values(SAMPLE_PACKS), { ...recalled, gtin: '19520000000025' }])
  expect(body.items.map(pack => warningOf(checkInList(list, pack)))).toEqual(body.items.map(warningOf))
  expect([packs.length > 5, body.version]).toEqual([true, list.version])

  await operator.importText('letters', lettersCsv({ ...approved, batch: 'Z1' }))
  const { body: next } = await server.guest.get('/warnings')
  expect([next.version === list.version, checkInList(next, { ...approved, batch: 'z1' })?.verdict]).toEqual([
    false,
    'recalled',
  ])
})

it('lets no odd pack spoil the verdicts on the others', async () => {
  const odd = [
    { gtin: 'none', batch: 'A' },
    { gtin: approved.gtin, batch: '' },
    { gtin: approved.gtin, batch: '{"\\\0\ud800 ,' },
  ]
  const { body } = await checkAll([...odd, recalled])
  expect(body.items).toMatchObject([...odd.map(() => ({ verdict: 'not_found' })), { verdict: 'recalled' }])
  expect((await checkAll([])).body.items).toEqual([])
})

it('refuses a malformed check, and more than 500 packs', async () => {
  const paths = ['/checks', '/checks?gtin=12&batch=A', `/checks?gtin=${approved.gtin}&batch=+`, '/products?gtin=x']
  for (const path of paths) expect((await server.guest.get(path)).status).toBe(400)
  expect((await checkAll(Array(501).fill({ gtin: approved.gtin, batch: 'A' }))).status).toBe(400)
})

it('finds products by barcode and by id', async () => {
  expect(await operator.lookUp(recalled.gtin)).toEqual({
    items: [recalled.product],
    withdrawnBatches: [{ batch: recalled.batch, verdict: 'recalled' }],
  })
  expect((await operator.lookUp(twoProducts.gtin)).items).toEqual([twoProducts.product, SECOND_UNDER_BARCODE])
  expect((await server.guest.get(`/products/${approved.product.id}`)).body).toEqual(approved.product)
  expect((await server.guest.get('/products/none')).status).toBe(404)
})

it('records single checks, except those of an account deleted before they are written', async () => {
  const query = { gtin: approved.gtin, batch: 'RECORDED' }
  const [staying, leaving] = [await server.signIn(), await server.signIn()]
  for (const client of [server.guest, staying, leaving]) await client.get('/checks', { query })
  await staying.post('/checks', { items: [query] })
  await leaving.delete('/me')
  const recorded = () => server.db.select().from(checks).where(eq(checks.batch, query.batch)).orderBy(checks.userId)
  await expect
    .poll(recorded, { timeout: 60_000 })
    .toMatchObject([{ userId: staying.user.id, gtin: approved.product.gtin, verdict: 'not_found' }, { userId: null }])
})

it('writes the last checks when it stops', async () => {
  const database = await createTestDatabase()
  const first = await startServerOn(database.environment)
  await first.guest.get('/checks', { query: { gtin: approved.gtin, batch: 'LAST' } })
  await first.stop()
  const second = await startServerOn(database.environment)
  const count = await second.db.$count(checks)
  await second.stop()
  await database.remove()
  expect(count).toBe(1)
})

it('holds the products by the time that it says it is ready', async ({ onTestFinished }) => {
  const database = await createTestDatabase()
  onTestFinished(database.remove)
  const first = await startServerOn(database.environment)
  const file = await server.writeFile('one.csv', csvText([[...PRODUCT_HEADER], productRow(approved.product)]))
  await first.cli('import', 'products', file)
  await first.stop()

  const second = await startServerOn(database.environment)
  onTestFinished(second.stop)
  expect((await second.guest.get('/health')).status).toBe(200)
  // From here on, only what is already in memory can answer.
  await second.db.delete(products)
  expect((await second.guest.get(`/products/${approved.product.id}`)).status).toBe(200)
})
