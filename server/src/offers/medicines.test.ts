import { GENERICS, importGenerics } from '../../../test/support/generics'
import { openPharmacy, startServerWithProducts } from '../../../test/support/pharmacies'
import type { TestServer } from '../../../test/support/server'

const { twenty, twin, ten, suffixed, weaker, brand, smallSyringes, fewSmallSyringes } = GENERICS

let server: TestServer
beforeAll(async () => {
  server = await startServerWithProducts()
  await importGenerics(server)
  const { partner, pharmacy } = await openPharmacy(server)
  const stocked = Object.values(GENERICS).filter(pack => pack !== weaker)
  await partner.sendOffers(
    pharmacy.id,
    stocked.map(({ gtin, packQty }) => ({ gtin, price: packQty, inStock: 1 })),
  )
})
afterAll(() => server.stop())

it.each([
  ['pack', twenty, [twenty, twin]],
  ['medicine', twenty, [twenty, twin, ten, suffixed]],
  ['medicine', suffixed, [twenty, twin, ten, suffixed]],
  ['medicine', brand, [brand]],
  ['medicine', smallSyringes, [smallSyringes, fewSmallSyringes]],
  ['medicine', { id: '{"\\', tradeName: 'an unknown id' }, []],
])('lists the offers of the %s: case %#', async (scope, { id: productId }, packs) => {
  const { items, products } = (await server.guest.get('/offers', { query: { productId, scope } })).body
  const ids = packs.map(({ id }) => id)
  expect([items.map(offer => offer.productId).sort(), products.map(({ id }) => id).sort()]).toEqual([ids, ids])
})

it('gives each strength and form of a name with the lowest price of any maker', async () => {
  expect((await server.guest.get(`/products/${twenty.id}/variants`)).body.items).toEqual([
    { product: twenty, packCount: 4, lowestPrice: 10 },
    { product: weaker, packCount: 1 },
  ])
})
