import {
  analoguesQuerySchema,
  haveOneLeaflet,
  MedicineIndex,
  type MonographSection,
  type Product,
  productsQuerySchema,
} from '@sklyanka/core'
import type { FakeChecks } from './checks'
import { type FakeCall, type FakeRoutes, parsed } from './frame'

/** It searches `checks.products`. A test fills `sections`. */
export function fakeReference(checks: FakeChecks) {
  const sections: MonographSection[] = []
  const index = () => new MedicineIndex().add(checks.products)
  const productOf = (call: FakeCall) => checks.routes['GET /products/:id']?.(call) as Product
  const sectionsOf = ({ id }: Product) => sections.filter(({ productId }) => productId === id)

  const routes: FakeRoutes = {
    'GET /products': call => {
      const { q } = parsed(productsQuerySchema, call.query)
      return q === undefined ? checks.routes['GET /products']?.(call) : index().search(q)
    },
    'GET /products/:id/packs': call => ({ items: index().packsOf(productOf(call)) }),
    'GET /products/:id/analogues': call =>
      parsed(analoguesQuerySchema, call.query).exact
        ? index().substitutesOf(productOf(call))
        : index().analoguesOf(productOf(call)),
    'GET /products/:id/monograph': call => {
      const product = productOf(call)
      const sizes = [product, ...checks.products.filter(pack => haveOneLeaflet(product, pack))]
      return { product, sections: sizes.map(sectionsOf).find(found => found.length > 0) ?? [] }
    },
  }
  return { routes, sections }
}
