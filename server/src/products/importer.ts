import { type ListedProduct, type ProductListing, settleBarcode } from '@sklyanka/core'
import { getTableColumns, getTableName, sql } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import { chunk, isEqual } from 'es-toolkit'
import { copyRows, type Transaction } from '../database'
import { type Importer, inSlices, readTable, UnreadableFile } from '../imports'
import { loadCatalogue } from './catalogue'
import { productLayouts } from './layouts'
import { products } from './tables'

const MAX_PRODUCT_ROWS = 1_000_000
const MAX_ROWS_PER_BARCODE = 100
const ROWS_PER_WRITE = 1000

const fields = Object.keys(getTableColumns(products)) as (keyof ListedProduct)[]

const rowOf = (product: ListedProduct) =>
  fields.map(field => (field === 'aliases' ? JSON.stringify(product.aliases) : product[field]))

function* batchesOf(all: ListedProduct[]) {
  for (const part of chunk(all, ROWS_PER_WRITE)) yield part.map(rowOf)
}

async function updateProducts(tx: Transaction, changed: ListedProduct[]) {
  const assignments = fields
    .map(toSnakeCase)
    .filter(column => column !== 'id')
    .map(column => `${column} = excluded.${column}`)
  await tx.execute(sql`create temporary table staged (like ${products}) on commit drop`)
  // In parts, since the embedded database holds up the whole process for as long as a statement runs.
  for (const rows of batchesOf(changed)) {
    await copyRows(tx, 'staged', [rows])
    await tx.execute(sql`
      with part as (delete from staged returning *)
      insert into ${products} table part on conflict (id) do update set ${sql.raw(assignments.join(', '))}`)
  }
}

export const productsImporter: Importer = {
  kind: 'products',
  summary: 'add or update medicines and their barcodes',
  async run({ db, store, source, report }) {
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

    const catalogue = await loadCatalogue(db)
    const added: ListedProduct[] = []
    const changed: ListedProduct[] = []
    await inSlices(listed, ([gtin, { line, listings }]) => {
      const stored = catalogue.under(gtin)
      const settled = settleBarcode(listings, stored)
      if (new Set([...stored, ...settled].map(({ id }) => id)).size > 1)
        report.warn('A barcode names more than one medicine, so the app will ask which', line)
      for (const product of settled) {
        const earlier = stored.find(({ id }) => id === product.id)
        if (!earlier) added.push(product)
        else if (!isEqual(rowOf(product), rowOf(earlier))) changed.push(product)
      }
    })
    report.stored = report.read - report.skipped.length
    await store(async tx => {
      await copyRows(tx, getTableName(products), batchesOf(added))
      await updateProducts(tx, changed)
    })
  },
}
