import {
  baseGtin,
  type DosageForm,
  type ListedProduct,
  type Product,
  type ProductAliases,
  readableTextsOf,
} from '@sklyanka/core'
import { gt, inArray } from 'drizzle-orm'
import { mapValues, memoize } from 'es-toolkit'
import { sortedIndex } from 'es-toolkit/compat'
import type { Database } from '../database'
import { cachedUntilImport, createTextPool, forEachRow, poolCache } from '../imports'
import { products } from './tables'

/** Every product, as of one import. A new import gives a new object, so it can key a `WeakMap` of derived data. */
export class Catalogue {
  readonly all: ListedProduct[] = []
  // Numbers are searched several times faster than texts.
  private readonly gtins: number[] = []

  /** Add them in the order of their ids, each of which is a barcode, a hyphen and a number. */
  add(product: ListedProduct) {
    this.all.push(product)
    this.gtins.push(Number(product.gtin))
  }

  /** The medicines under exactly this 14-digit barcode. */
  under(gtin: string): ListedProduct[] {
    const start = sortedIndex(this.gtins, Number(gtin))
    let end = start
    while (this.all[end]?.gtin === gtin) end++
    return this.all.slice(start, end)
  }

  withId(id: string): ListedProduct | undefined {
    return this.under(id.slice(0, id.indexOf('-'))).find(product => product.id === id)
  }

  /** The medicines under a 14-digit barcode or, if it is unknown, under its base. */
  withBarcode(gtin: string): ListedProduct[] {
    const own = this.under(gtin)
    return own.length > 0 ? own : this.under(baseGtin(gtin))
  }
}

type ProductRow = typeof products.$inferSelect

/** The pack sizes of a medicine repeat all its texts and aliases, so they share one copy. */
function createProductReader() {
  const pooled = createTextPool()
  const listOf = memoize((texts: string[]) => texts.map(pooled), {
    cache: poolCache<string[]>(),
    getCacheKey: texts => texts.join('\n'),
  })
  const aliasesOf = memoize((aliases: ProductAliases) => mapValues(aliases, texts => listOf(texts)), {
    cache: poolCache<ProductAliases>(),
    getCacheKey: aliases => JSON.stringify(aliases),
  })
  // Release 1.0 stored the texts as their publishers wrote them.
  return (row: ProductRow): ListedProduct => {
    const { tradeName, inn, formName, strength, manufacturer, country } = readableTextsOf({
      ...row,
      formName: row.formName || undefined,
    })
    return {
      id: row.id,
      gtin: row.gtin,
      tradeName,
      inn,
      formName,
      strength,
      manufacturer,
      country,
      form: pooled(row.form) as DosageForm,
      packQty: row.packQty,
      unit: pooled(row.unit),
      container: row.container ? pooled(row.container) : undefined,
      regNumber: row.regNumber ? pooled(row.regNumber) : undefined,
      isRegistered: row.isRegistered ?? undefined,
      aliases: aliasesOf(row.aliases),
    }
  }
}

export async function loadCatalogue(db: Database): Promise<Catalogue> {
  const catalogue = new Catalogue()
  const productOf = createProductReader()
  await forEachRow<ProductRow>(
    (last, size) =>
      db
        .select()
        .from(products)
        .where(last && gt(products.id, last.id))
        .orderBy(products.id)
        .limit(size),
    row => catalogue.add(productOf(row)),
  )
  return catalogue
}

export const currentCatalogue = cachedUntilImport('products', loadCatalogue)

/** A product as the API shows it. */
export const publicProduct = ({ aliases: _aliases, ...product }: ListedProduct): Product => product

/** For a transaction, which must not wait for the catalogue. */
export async function findProducts(db: Database, ids: string[]): Promise<Product[]> {
  const rows = await db.select().from(products).where(inArray(products.id, ids))
  return rows.map(createProductReader()).map(publicProduct)
}
