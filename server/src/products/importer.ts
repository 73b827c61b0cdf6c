import { type ListedProduct, type ProductListing, settleBarcode } from '@sklyanka/core'
import { getTableColumns, sql } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import { chunk, isEqual } from 'es-toolkit'
import { copyRows, type Transaction } from '../database'
import { type Importer, readTable, UnreadableFile } from '../imports'
import { loadCatalogue } from './catalogue'
import { productLayouts } from './layouts'
import { products } from './tables'

const MAX_PRODUCT_ROWS = 1_000_000
const MAX_ROWS_PER_BARCODE = 100
const ROWS_PER_WRITE = 1000

const fields = Object.keys(getTableColumns(products)) as (keyof ListedProduct)[]

const rowOf = (product: ListedProduct) =>
  fields.map(field => (field === 'aliases' ? JSON.stringify(product.aliases) : product[field]))

const isUnchanged = (product: ListedProduct, stored?: ListedProduct) => stored && isEqual(rowOf(product), rowOf(stored))

async function storeProducts(tx: Transaction, changed: ListedProduct[]) {
  const assignments = fields
    .map(toSnakeCase)
    .filter(column => column !== 'id')
    .map(column => `${column} = excluded.${column}`)
  await tx.execute(sql`create temporary table staged (like ${products}) on commit drop`)
  await copyRows(tx, 'staged', chunk(changed.map(rowOf), ROWS_PER_WRITE))
  await tx.execute(
    sql`insert into ${products} select * from staged on conflict (id) do update set ${sql.raw(assignments.join(', '))}`,
  )
}

export const productsImporter: Importer = {
  kind: 'products',
  summary: 'add or update medicines and their barcodes',
  async run({ tx, source, report }) {
    // A barcode's rows may lie far apart, and must be seen together to tell a second medicine from a correction.
    const listed = new Map<string, { line: number; listings: ProductListing[] }>()
    for await (const rows of readTable(source, productLayouts(report), report)) {
      if (report.read > MAX_PRODUCT_ROWS) throw new UnreadableFile(`The file has more than ${MAX_PRODUCT_ROWS} rows.`)
      for (const { listing, line } of rows) {
        const listings = [...(listed.get(listing.gtin)?.listings ?? []), listing]
        if (listings.length > MAX_ROWS_PER_BARCODE)
          report.skip(line, `More than ${MAX_ROWS_PER_BARCODE} rows have this barcode`)
        else listed.set(listing.gtin, { line, listings })
      }
    }

    const catalogue = await loadCatalogue(tx)
    const changed = [...listed].flatMap(([gtin, { line, listings }]) => {
      const stored = catalogue.under(gtin)
      const settled = settleBarcode(listings, stored)
      if (new Set([...stored, ...settled].map(({ id }) => id)).size > 1)
        report.warn('A barcode names more than one medicine, so the app will ask which', line)
      return settled.filter(product => !isUnchanged(product, catalogue.withId(product.id)))
    })
    await storeProducts(tx, changed)
    report.stored = report.read - report.skipped.length
  },
}
