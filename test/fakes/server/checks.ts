import {
  batchKey,
  cautionsForUnknownPack,
  describeBarcode,
  judgeBatch,
  LetterIndex,
  LetterMatcher,
  lettersByName,
  lettersQuerySchema,
  type ListedPack,
  Namesakes,
  packListSchema,
  packQuerySchema,
  type Product,
  readGtin,
  type RegistryRow,
  type RegulatorLetter,
  typedGtinSchema,
  WarningListBuilder,
} from '@sklyanka/core'
import { FakeRefusal, type FakeRoutes, parsed } from './frame'

const listed = (product: Product) => ({
  ...product,
  aliases: { tradeNames: [product.tradeName], makers: [product.manufacturer], regNumbers: [product.regNumber ?? ''] },
})

/** A test fills `products`, `registry` and `letters`, with barcodes of 14 digits. */
export function fakeChecks() {
  const products: Product[] = []
  const registry: RegistryRow[] = []
  const letters: RegulatorLetter[] = []
  const under = <Row extends { gtin: string }>(gtin: string, rows: Row[]) =>
    rows.filter(row => row.gtin === readGtin(gtin))
  const version = () => [products, registry, letters].map(rows => rows.length).join('.')
  const sourceDates = () => ({
    registryAsOf: registry
      .map(row => row.statusDate)
      .sort()
      .at(-1),
    lettersAsOf: new LetterIndex(letters).newestDate,
  })

  function evidenceFor(gtin: string) {
    const matcher = new LetterMatcher(new LetterIndex(letters), new Namesakes(products.map(listed)))
    const medicines = under(gtin, products).map(product => ({ product, matches: matcher.matchesOf(listed(product)) }))
    return { medicines, rows: under(gtin, registry) }
  }

  function check(pack: ListedPack) {
    const [key, evidence] = [batchKey(pack.batch), evidenceFor(pack.gtin)]
    const judged = judgeBatch(key, evidence)
    if (evidence.medicines.length === 0) judged.cautions.push(...cautionsForUnknownPack(new LetterIndex(letters), pack))
    const listsOtherBatches =
      (evidence.rows.length > 0 && evidence.rows.every(row => batchKey(row.batch) !== key)) || undefined
    return { ...pack, ...judged, products: under(pack.gtin, products), listsOtherBatches, ...sourceDates() }
  }

  const routes: FakeRoutes = {
    'GET /checks': ({ query }) => check(parsed(packQuerySchema, query)),
    'POST /checks': ({ body }) => ({ items: parsed(packListSchema, body).items.map(check), version: version() }),
    'GET /letters': ({ query }) => {
      const { name, batch } = parsed(lettersQuerySchema, query)
      return {
        items: lettersByName(new LetterIndex(letters), name, batchKey(batch)),
        lettersAsOf: sourceDates().lettersAsOf,
      }
    },
    'GET /warnings': () => {
      const builder = new WarningListBuilder()
      for (const { gtin } of [...registry, ...products]) builder.add(gtin, evidenceFor(gtin))
      return { version: version(), ...sourceDates(), letters: builder.letters, barcodes: builder.barcodes }
    },
    'GET /products': ({ query }) => describeBarcode(evidenceFor(parsed(typedGtinSchema, query.gtin))),
    'GET /products/:id': ({ params }) => {
      const product = products.find(({ id }) => id === params.id)
      if (!product) throw new FakeRefusal(404, 'not_found')
      return product
    },
  }
  return { routes, products, registry, letters, version }
}
export type FakeChecks = ReturnType<typeof fakeChecks>
