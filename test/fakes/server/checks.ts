import {
  batchKey,
  judgeBatch,
  LetterIndex,
  packListSchema,
  type PackQuery,
  packQuerySchema,
  type Product,
  readGtin,
  type RegistryRow,
  typedGtinSchema,
  withdrawalsOf,
} from '@sklyanka/core'
import { FakeRefusal, type FakeRoutes, parsed } from './frame'

/** A test fills `products` and `registry`, with barcodes of 14 digits. There are no regulator's letters. */
export function fakeChecks() {
  const products: Product[] = []
  const registry: RegistryRow[] = []
  const noLetters = { products: [], letters: new LetterIndex([]) }
  const under = <Row extends { gtin: string }>(gtin: string, rows: Row[]) =>
    rows.filter(row => row.gtin === readGtin(gtin))

  function check({ gtin, batch }: PackQuery) {
    const rows = under(gtin, registry).filter(row => batchKey(row.batch) === batchKey(batch))
    const dates = registry.map(row => row.statusDate).sort()
    const judgement = judgeBatch(batchKey(batch), { ...noLetters, rows })
    return { gtin, batch, ...judgement, products: under(gtin, products), registryAsOf: dates.at(-1) }
  }

  const routes: FakeRoutes = {
    'GET /checks': ({ query }) => check(parsed(packQuerySchema, query)),
    'POST /checks': ({ body }) => ({ items: parsed(packListSchema, body).items.map(check) }),
    'GET /products': ({ query }) => {
      const gtin = parsed(typedGtinSchema, query.gtin)
      return { items: under(gtin, products), ...withdrawalsOf({ ...noLetters, rows: under(gtin, registry) }) }
    },
    'GET /products/:id': ({ params }) => {
      const product = products.find(({ id }) => id === params.id)
      if (!product) throw new FakeRefusal(404, 'not_found')
      return product
    },
  }
  return { routes, products, registry }
}
export type FakeChecks = ReturnType<typeof fakeChecks>
