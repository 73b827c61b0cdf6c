import { baseGtin, type ListedProduct, type Product } from '@sklyanka/core'
import { groupBy } from 'es-toolkit'
import type { Database } from '../database'
import { cachedUntilImport } from '../imports'
import { products } from './tables'

/** Every product, as of one import. A new import gives a new object, so it can key a `WeakMap` of derived data. */
export class Catalogue {
  private readonly byId: Map<string, ListedProduct>
  readonly byGtin: ReadonlyMap<string, ListedProduct[]>

  constructor(readonly all: readonly ListedProduct[]) {
    this.byId = new Map(all.map(product => [product.id, product]))
    this.byGtin = new Map(Object.entries(groupBy(all, product => product.gtin)))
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
  const rows = await db.select().from(products).orderBy(products.id)
  return new Catalogue(
    rows.map(row => ({ ...row, formName: row.formName ?? undefined, regNumber: row.regNumber ?? undefined })),
  )
}

export const currentCatalogue = cachedUntilImport('products', loadCatalogue)

/** A product as the API shows it. */
export const publicProduct = ({ aliases, ...product }: ListedProduct): Product => product
