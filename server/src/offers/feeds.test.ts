import { readFileSync } from 'node:fs'
import { gzipSync } from 'node:zlib'
import { feedReportSchema, offerSchema } from '@sklyanka/core'
import { eq } from 'drizzle-orm'
import { SAMPLE_PACKS, sampleDay, UNKNOWN_BARCODE } from '../../../dev/sample-data/packs'
import { lettersCsv } from '../../../dev/sample-data/import-files'
import { openPharmacy, placeOrder, signInBuyer, startServerWithProducts } from '../../../test/support/pharmacies'
import { lacksSharedFile, sharedFile } from '../../../test/support/shared-files'
import { storeFeed } from './store-feed'
import { offers } from './tables'

const { approved, bottle, recalled, suspended, expired, twoProducts, secondBrand } = SAMPLE_PACKS
const TILL_HEADER = 'data/medicines/till-stock-header.csv'

let server: Awaited<ReturnType<typeof startServerWithProducts>>
beforeAll(async () => void (server = await startServerWithProducts({ products: 700 })))
afterAll(() => server.stop())

async function openFeed() {
  const shop = await openPharmacy(server)
  const path = `/partner/pharmacies/${shop.pharmacy.id}/offers`
  return {
    ...shop,
    sendItems: (...items: unknown[]) => shop.partner.http.put(path, { items }),
    send: (body: string | Buffer, type = 'text/csv', headers = {}) =>
      shop.partner.http.put(path, body, { headers: { 'content-type': type, ...headers } }),
    stored: () =>
      server.db
        .select()
        .from(offers)
        .where(eq(offers.pharmacyId, Number(shop.pharmacy.id))),
  }
}

it("replaces a pharmacy's offers, and leaves other pharmacies' alone", async () => {
  const [feed, neighbour] = [await openFeed(), await openFeed()]
  const sentAt = Date.now()
  const { body } = await feed.sendItems({ gtin: bottle.gtin, price: 1234.05, inStock: 7 })

  expect(feedReportSchema.parse(body)).toEqual({ read: 1, stored: 1, skipped: [], warnings: [] })
  const offer = offerSchema.strict().parse(await feed.offerOf(bottle.product.id))
  expect(offer).toMatchObject({ productId: bottle.product.id, price: 1234.05, inStock: 7 })
  expect(offer.updatedAt).toBe(new Date(offer.updatedAt).toISOString())
  expect(Date.parse(offer.updatedAt)).toBeGreaterThanOrEqual(sentAt)
  expect(await feed.offerOf()).toBeUndefined()
  expect(await neighbour.offerOf()).toMatchObject({ inStock: 5 })

  await feed.sendItems()
  expect(await feed.stored()).toEqual([])
})

it('keeps reserved packs out of a new feed, and never shows less than none', async () => {
  const { line, sendItems, offerOf } = await openFeed()
  await placeOrder(await signInBuyer(server), { ...line, qty: 3 })
  for (const [inStock, available] of [
    [10, 7],
    [2, 0],
  ]) {
    await sendItems({ gtin: approved.gtin, price: 1, inStock })
    expect((await offerOf())?.inStock).toBe(available)
  }
})

it('reports each bad item by its place, and keeps the rest', async () => {
  const { sendItems, offerOf } = await openFeed()
  const good = { gtin: bottle.gtin, price: 10, inStock: 1 }
  const faults: [unknown, string][] = [
    [null, 'not an object'],
    [{ ...good, price: -1 }, 'price'],
    [{ ...good, price: 0 }, 'price'],
    [{ ...good, price: 1e12 }, 'price'],
    [{ ...good, price: [10] }, 'price'],
    [{ ...good, inStock: -1 }, 'stock'],
    [{ ...good, inStock: 1e12 }, 'stock'],
    [{ ...good, inStock: undefined }, 'stock is missing'],
    [{ ...good, gtin: '4,6E+12' }, 'spreadsheet'],
    [{ ...good, gtin: UNKNOWN_BARCODE }, 'No medicine'],
    [{ ...good, gtin: twoProducts.gtin }, 'more than one medicine'],
    [{ ...good, expiry: 'soon' }, 'expiry'],
    [{ ...good, batch: 'a\0' }, 'batch'],
    [{ ...good, gtin: recalled.gtin, batch: recalled.batch.toLowerCase() }, 'recalled'],
    [{ ...good, gtin: suspended.gtin, batch: suspended.batch }, 'suspended'],
    [{ ...good, gtin: expired.gtin, batch: expired.batch }, `expired on ${expired.expiry}`],
  ]
  const { body } = await sendItems(...faults.map(([item]) => item), good)

  expect(body.skipped).toEqual(
    faults.map(([, cause], index) => ({ line: index + 1, reason: expect.stringContaining(cause) })),
  )
  const onSale = await Promise.all(Object.values(SAMPLE_PACKS).map(({ product }) => offerOf(product.id)))
  expect(onSale.filter(Boolean)).toMatchObject([{ productId: bottle.product.id, price: 10, inStock: 1 }])
})

it('takes a medicine off sale when every batch of it is recalled', async () => {
  const { sendItems, offerOf } = await openFeed()
  await server.cli(
    'import',
    'letters',
    await server.writeFile('all.csv', lettersCsv({ ...secondBrand, batch: 'все серии' })),
  )
  const { body } = await sendItems({ gtin: secondBrand.gtin, price: 10, inStock: 1 })
  expect(body.skipped).toEqual([{ line: 1, reason: 'Every batch is recalled by the regulator' }])
  expect(await offerOf(secondBrand.product.id)).toBeUndefined()
})

it.each(['1234.5', '1 234,50', '1,234.50', '1.234,50', '1234,5000', '1 234,50 ₽', '1234.50 руб.'])(
  'reads the price %s from a CSV with a title',
  async price => {
    const { send, offerOf } = await openFeed()
    await send(`\ufeffОстатки\r\n\r\nGTIN; Price ;instock\r\n${approved.gtin};${price};3\r\n;;\r\n`)
    expect(await offerOf()).toMatchObject({ price: 1234.5, inStock: 3 })
  },
)

it.skipIf(lacksSharedFile(TILL_HEADER))(
  "sums a till's lots: whole, unexpired, unrecalled packs at the highest price",
  async () => {
    const { send, offerOf } = await openFeed()
    const header = readFileSync(sharedFile(TILL_HEADER), 'latin1').trim()
    const till = (day: string) => `${day.split('-').reverse().join('.')} 0:00:00`
    const lot = (cells: Record<string, string>) => {
      const usual = {
        NAME: '"\xcb\xe5\xea; 10"',
        EXTERNAL_BARCODE: recalled.gtin,
        SERIES_NUMBER: '1',
        BEST_BEFORE: till(sampleDay(9)),
      }
      const all: Record<string, string> = { ...usual, NUMERATOR: '1', DENOMINATOR: '1', ...cells }
      return header.replace(/[^;]+/g, column => all[column] ?? '')
    }
    const rows = [
      lot({ QUANTITY_REM: '2.5000', PRICE_SAL: '100.0000' }),
      lot({ QUANTITY_REM: '4.0000', PRICE_SAL: '36.5000', DENOMINATOR: '3' }),
      lot({ QUANTITY_REM: '2.0000', PRICE_SAL: '90.0000', DENOMINATOR: '3' }),
      lot({ QUANTITY_REM: '5.0000', PRICE_SAL: '500.0000', BEST_BEFORE: till(sampleDay(-1)) }),
      lot({ QUANTITY_REM: '5.0000', PRICE_SAL: '600.0000', SERIES_NUMBER: recalled.batch }),
      lot({ QUANTITY_REM: '5.0000', PRICE_SAL: '700.0000', DENOMINATOR: '0' }),
    ]
    const { body } = await send(
      Buffer.from([header, ...rows].join('\r\n'), 'latin1'),
      'text/csv; charset="Windows-1251"',
    )

    expect(body).toMatchObject({ read: 6, stored: 3, skipped: [{ line: 5 }, { line: 6 }, { line: 7 }] })
    expect(await offerOf(recalled.product.id)).toMatchObject({ inStock: 3, price: 109.5 })
  },
)

it.each([
  ['a missing column', `gtin,price\n${bottle.gtin},1`, 'text/csv', 'inStock'],
  [
    'an unnamed encoding',
    Buffer.from(`gtin,price,inStock,name\n${bottle.gtin},1,1,\xcb\xe5`, 'latin1'),
    'text/csv',
    'charset',
  ],
  ['an unknown encoding', 'gtin,price,inStock', 'text/csv; charset=klingon', 'klingon'],
  ['a late unclosed quote', `gtin,price,inStock\n${`${bottle.gtin},1,1\n`.repeat(5000)}"1,1`, 'text/csv', 'quote'],
  ['no usable row', `gtin;price;inStock\n${bottle.gtin};1,234;1`, 'text/csv', 'thousands'],
  ['cut JSON', '{"items":[', 'application/json', 'JSON'],
  ['JSON without items', '{}', 'application/json', 'items'],
])('changes nothing for %s, and names the cause', async (_fault, content, type, cause) => {
  const { send, stored } = await openFeed()
  const before = await stored()
  expect(await send(content, type)).toMatchObject({
    status: 400,
    body: { error: { message: expect.stringContaining(cause) } },
  })
  expect(await stored()).toEqual(before)
})

it('adds, changes and removes across a long, gzipped feed', async () => {
  const { send, stored } = await openFeed()
  for (const [products, price] of [
    [server.products.slice(-700, -200), 10],
    [server.products.slice(-450), 20],
  ] as const) {
    const rows = products.map(({ gtin }, index) => `${gtin},${index % 2 ? 10 : price},1`)
    await send(gzipSync(['gtin,price,inStock', ...rows].join('\n')), 'text/csv', { 'content-encoding': 'gzip' })
    expect(new Map((await stored()).map(row => [row.productId, row.kopecks]))).toEqual(
      new Map(products.map(({ id }, index) => [id, index % 2 ? 1000 : price * 100])),
    )
  }
})

it('ends with one whole feed when two are stored at once, as two processes may do', async () => {
  const { pharmacy, stored } = await openFeed()
  const feeds = [server.products.slice(0, 600), server.products.slice(500)].map(
    (products, index) => new Map(products.map(({ id }) => [id, { kopecks: 100, packs: index }])),
  )
  const won = await Promise.all(feeds.map(feed => storeFeed(server.context, Number(pharmacy.id), feed)))
  const kept = new Map((await stored()).map(({ productId, kopecks, packs }) => [productId, { kopecks, packs }]))
  expect(feeds.filter((_feed, index) => won[index])).toContainEqual(kept)
})

it('does not put offers back on sale from a feed that was waiting when its key was revoked', async () => {
  const { partner, pharmacy, offerOf } = await openFeed()
  await server.cli('partner', 'revoke', partner.name)
  await storeFeed(server.context, Number(pharmacy.id), new Map([[approved.product.id, { kopecks: 100, packs: 1 }]]))
  expect(await offerOf()).toBeUndefined()
})

it('has no offers for an unknown product, and needs one named', async () => {
  expect((await server.guest.get('/offers', { query: { productId: '"\\' } })).body).toEqual({ items: [] })
  expect((await server.guest.get('/offers')).status).toBe(400)
})
