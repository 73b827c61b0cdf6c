import { randomUUID } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { MOSCOW, type Offer, type OfferEntry, type Order, type RequestedLine } from '@sklyanka/core'
import { createPartnerClient, INVENTED_PHARMACIES, keyFromOutput } from '../../dev/partner-simulator'
import { writeSampleCatalogue, type CatalogueSizes } from '../../dev/sample-data/catalogue'
import { SAMPLE_PACKS } from '../../dev/sample-data/packs'
import type { HttpClient } from './http-client'
import { startTestServer, type TestServer } from './server'

type Server = Pick<TestServer, 'url' | 'cli' | 'guest' | 'signIn' | 'withToken'>

/** Imports the sample packs with their verdicts, and gives the products. */
export async function importSampleProducts(server: Pick<Server, 'cli'>, sizes: CatalogueSizes = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'sklyanka-products-'))
  const { files, products } = await writeSampleCatalogue(folder, { products: 0, batches: 0, ...sizes })
  for (const [kind, file] of Object.entries(files)) await server.cli('import', kind, file)
  await rm(folder, { recursive: true })
  return products
}

export async function startServerWithProducts(sizes?: CatalogueSizes) {
  const server = await startTestServer()
  return { ...server, products: await importSampleProducts(server, sizes) }
}

/** A new partner's client. Its `http` gives refusals as replies instead of throwing. */
export async function addPartner(server: Server, name: string = randomUUID()) {
  const key = keyFromOutput((await server.cli('partner', 'add', name)).stdout)
  return { ...createPartnerClient(server.url, key), http: server.withToken(key), name, key }
}

/** A new partner with one pharmacy, which sells `SAMPLE_PACKS.approved`. `line` orders a pack of it. */
export async function openPharmacy(server: Server, offer: Partial<OfferEntry> = {}) {
  const { gtin, product } = SAMPLE_PACKS.approved
  const partner = await addPartner(server)
  const pharmacy = (await partner.sendPharmacies(INVENTED_PHARMACIES.slice(0, 1))).items[0]!
  const entry = { gtin, price: 120.5, inStock: 5, ...offer }
  await partner.sendOffers(pharmacy.id, [entry])

  async function offerOf(productId = product.id) {
    const items: Offer[] = (await server.guest.get('/offers', { query: { productId } })).body.items
    return items.find(({ pharmacyId }) => pharmacyId === pharmacy.id)
  }
  return {
    partner,
    pharmacy,
    offerOf,
    line: { pharmacyId: pharmacy.id, productId: product.id, qty: 1, price: entry.price },
  }
}

export async function signInBuyer(server: Pick<Server, 'signIn'>, city = MOSCOW) {
  const buyer = await server.signIn()
  await buyer.put('/me', { city })
  return buyer
}

export async function placeOrder(buyer: HttpClient, ...lines: RequestedLine[]): Promise<Order> {
  const { body } = await buyer.post('/orders', { id: randomUUID(), lines })
  if (body.error) throw new Error(body.error.message)
  return body.items[0]
}
