import { baseGtin, type ListedProduct, type Product } from '@sklyanka/core'
import type { Database } from '../database'
import { cachedUntilImport, loadTable } from '../imports'
import { products } from './tables'

/** Every product, as of one import. A new import gives a new object, so it can key a `WeakMap` of derived data. */
export class Catalogue {
  private readonly byId = new Map<string, ListedProduct>()
  readonly byGtin = new Map<string, ListedProduct[]>()

  constructor(readonly all: readonly ListedProduct[]) {
    for (const product of all) {
      this.byId.set(product.id, product)
      this.byGtin.set(product.gtin, this.byGtin.get(product.gtin)?.concat(product) ?? [product])
    }
  }

  withId(id: string): ListedProduct | undefined {
    return this.byId.get(id)
  }

  /** The medicines under a 14-digit barcode or, if it is unknown, under its base. */
  withBarcode(gtin: string): ListedProduct[] {
    return this.byGtin.get(gtin) ?? this.byGtin.get(baseGtin(gtin)) ?? []
  }
}

export async function loadCatalogue(db: Database): Promise<Catalogue> {
  const rows = await loadTable<ListedProduct>(db, products)
  return new Catalogue(rows.sort((a, b) => (a.id < b.id ? -1 : 1)))
}

export const currentCatalogue = cachedUntilImport('products', loadCatalogue)

/** A product as the API shows it. */
export const publicProduct = (product: ListedProduct): Product => ({
  id: product.id,
  gtin: product.gtin,
  tradeName: product.tradeName,
  inn: product.inn,
  form: product.form,
  formName: product.formName,
  strength: product.strength,
  packQty: product.packQty,
  unit: product.unit,
  manufacturer: product.manufacturer,
  country: product.country,
  regNumber: product.regNumber,
})
