import {
  analoguesQuerySchema,
  coversInteractions,
  groupsQuerySchema,
  haveOneLeaflet,
  MedicineIndex,
  type MonographSection,
  nearestAlternative,
  type Product,
  type ProductGroup,
  productsQuerySchema,
  quotableRequestSchema,
  quotableTextOf,
} from '@sklyanka/core'
import type { FakeChecks } from './checks'
import { type FakeCall, type FakeRoutes, parsed } from './frame'

/** It searches `checks.products`. A test fills `sections` and `groups`. It holds no product summaries. */
export function fakeReference(checks: FakeChecks) {
  const sections: MonographSection[] = []
  const groups: ProductGroup[] = []
  const index = () => MedicineIndex.of(checks.products)
  const productOf = (call: FakeCall) => checks.routes['GET /products/:id']?.(call) as Product
  const sectionsOf = ({ id }: Product) => sections.filter(({ productId }) => productId === id)
  const textsOf = (product: Product) =>
    [product, ...checks.products.filter(pack => haveOneLeaflet(product, pack))]
      .map(sectionsOf)
      .find(found => found.length > 0) ?? []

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
      const described = index()
        .sharingComposition(product)
        .filter(other => sectionsOf(other).length > 0)
      const own = textsOf(product)
      return {
        product,
        sections: own,
        alternative: own.length > 0 ? undefined : nearestAlternative(product, described),
      }
    },
    'POST /interaction-texts': call => ({
      items: parsed(quotableRequestSchema, call.body).items.map(({ productId, name = '', inn, form }) => {
        const product = checks.products.find(({ id }) => id === productId)
        const items = product ? quotableTextOf(product, textsOf(product)) : []
        return {
          inn: product?.inn || inn || index().ingredientsOf(name, form) || '',
          items,
          isComplete: items.some(coversInteractions),
        }
      }),
    }),
    'GET /groups': call => ({
      items: parsed(groupsQuerySchema, call.query)
        .productIds.split(',')
        .filter(productId => checks.products.some(({ id }) => id === productId))
        .map(productId => groups.find(group => group.productId === productId) ?? { productId }),
    }),
  }
  return { routes, sections, groups }
}
