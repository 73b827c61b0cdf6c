import { randomUUID } from 'node:crypto'
import { csvText, lettersCsv, REGISTRY_HEADER } from '../../../dev/sample-data/import-files'
import { SAMPLE_PACKS, sampleDay } from '../../../dev/sample-data/packs'
import { openPharmacy, placeOrder, signInBuyer, startServerWithProducts } from '../../../test/support/pharmacies'
import type { TestServer } from '../../../test/support/server'

const { product, gtin } = SAMPLE_PACKS.approved
const LOTS = [
  { gtin, batch: 'A100', price: 150, inStock: 5 },
  { gtin, batch: 'B200', price: 100, inStock: 3 },
]

let server: TestServer
beforeAll(async () => void (server = await startServerWithProducts()))
afterAll(() => server.stop())

/** Gives the way to undo it, which is also taken when the test ends. */
async function importFile(kind: string, content: string) {
  await server.cli('import', kind, await server.writeFile(`${randomUUID()}.csv`, content))
  const { rows } = await server.db.execute('select max(id) as id from imports')
  const undo = () => server.cli('import', 'undo', String(rows[0].id))
  onTestFinished(undo)
  return undo
}
const recall = (batch: string) => importFile('letters', lettersCsv({ product, batch }))

async function openWithLots(lots = LOTS) {
  const shop = await openPharmacy(server)
  await shop.partner.sendOffers(shop.pharmacy.id, lots)
  onTestFinished(() => shop.partner.sendOffers(shop.pharmacy.id, []))
  return shop
}
const lowest = async () => (await server.guest.post('/offers/lowest', { productIds: [product.id] })).body.items

it.each([
  ['a letter', () => recall('а100')],
  ['a range', () => recall('A095-A105')],
  [
    'a registry row',
    () => importFile('registry', csvText([REGISTRY_HEADER, [gtin, 'A100', 'suspended', sampleDay(-1)]])),
  ],
])('takes a lot off sale as soon as %s withdraws it, and puts it back when that is undone', async (_by, withdraw) => {
  const { line, offerOf } = await openWithLots()
  const undo = await withdraw()
  expect(await offerOf()).toMatchObject({ price: 100, inStock: 3 })
  expect(await lowest()).toMatchObject([{ price: 100 }])
  const { body } = await (
    await signInBuyer(server)
  ).post('/orders', { id: 'a', lines: [{ ...line, price: 100, qty: 4 }] })
  expect(body.error).toMatchObject({ code: 'quote_changed', quote: [{ inStock: 3 }] })

  await undo()
  expect(await offerOf()).toMatchObject({ price: 150, inStock: 8 })
})

it('sells a lot that was withdrawn when its feed came, once that is undone', async () => {
  const undo = await recall('A100')
  const { offerOf } = await openWithLots(LOTS.slice(0, 1))
  expect([await offerOf(), await lowest()]).toEqual([undefined, []])
  await undo()
  expect(await offerOf()).toMatchObject({ inStock: 5 })
})

it('takes stock with no batch off sale only when every batch is withdrawn', async () => {
  const { offerOf } = await openWithLots([{ gtin, price: 1, inStock: 5 }])
  await recall('A100')
  expect(await offerOf()).toMatchObject({ inStock: 5 })
  await recall('все серии')
  expect(await offerOf()).toBeUndefined()
})

it('refuses a withdrawn batch at the counter with its letter, and takes another', async () => {
  const { line, partner, offerOf } = await openWithLots()
  const buyer = await signInBuyer(server)
  const { id, pickupCode } = await placeOrder(buyer, { ...line, price: 150, qty: 2 })
  await partner.confirm(id)
  await partner.makeReady(id)
  const undo = await recall('A100')
  const sell = (batch: string) =>
    partner.http.post(`/partner/orders/${id}/state`, {
      state: 'collected',
      pickupCode,
      lines: [{ productId: product.id, qty: 2, batch, expiry: sampleDay(300) }],
    })

  const { status, body } = await sell('a 100')
  expect([status, body.error.code]).toEqual([409, 'batch_withdrawn'])
  expect(body.error.message).toMatch(/a 100 is recalled.*ДЕМО-1/)
  expect(body.error.withdrawn).toMatchObject([{ verdict: 'recalled', letters: [{ date: sampleDay(-1) }] }])
  expect((await buyer.get('/cabinet')).body.items).toEqual([])

  expect((await sell('B200')).body.state).toBe('collected')
  await undo()
  await recall('B200')
  expect(await offerOf()).toMatchObject({ inStock: 5 })
})
