import { memoize, uniq } from 'es-toolkit'
import { append } from '../lists'
import type { ProductListing } from '../products'
import { readMedicineName } from './medicine-names'

function keysOf(tradeName: string) {
  const { keys, bareKeys } = readMedicineName(tradeName)
  return uniq([...keys, ...bareKeys])
}

/** The catalogue by trade name, which tells a brand from a common name and one strength from another. */
export class Namesakes {
  private readonly bySpelling = new Map<string, ProductListing[]>()
  private readonly spellingsByKey = new Map<string, string[]>()

  /** Every product with this name, however it is written. Ask only once all are added. */
  readonly of: (tradeName: string) => readonly ProductListing[] = memoize((tradeName: string) => {
    const spellings = uniq(keysOf(tradeName).flatMap(key => this.spellingsByKey.get(key) ?? []))
    return uniq(spellings.flatMap(spelling => this.bySpelling.get(spelling) ?? []))
  })

  constructor(products: Iterable<ProductListing> = []) {
    for (const product of products) this.add(product)
  }

  add(product: ProductListing) {
    for (const spelling of product.aliases.tradeNames) {
      if (!this.bySpelling.has(spelling)) for (const key of keysOf(spelling)) append(this.spellingsByKey, key, spelling)
      append(this.bySpelling, spelling, product)
    }
  }
}
