import { hash } from 'node:crypto'
import {
  areTwins,
  type BarcodeEvidence,
  baseGtin,
  LetterMatcher,
  Namesakes,
  presentationKeyOf,
  type Product,
  type RegistryRow,
} from '@sklyanka/core'
import type { Context } from '../context'
import { cachedUntilImport, inSlices, newestDateOf } from '../imports'
import { serverVersion } from '../package-files'
import { type Catalogue, currentCatalogue, publicProduct } from '../products'
import { currentLetters, currentWithdrawnRows } from '../registry'

export async function namesakesIn(catalogue: Catalogue) {
  const namesakes = new Namesakes()
  await inSlices(catalogue.all, product => namesakes.add(product))
  return namesakes
}

const currentProducts = cachedUntilImport('products', async (_db, { context }) => {
  const catalogue = await currentCatalogue.newest(context)
  return { catalogue, namesakes: await namesakesIn(catalogue) }
})

type RowsByBarcode = Map<string, RegistryRow[]>

/** A pack picked from a list may have the barcode of an identical pack, and must still show its own withdrawals. */
async function rowsOfTwins(withdrawnRows: RowsByBarcode, catalogue: Catalogue, namesakes: Namesakes) {
  const twinsOf = (product: Product) =>
    namesakes
      .of(product.tradeName)
      .filter(other => other.gtin !== product.gtin && other.packQty === product.packQty)
      .flatMap(other => catalogue.under(other.gtin))
      .filter(other => areTwins(product, other) && presentationKeyOf(product) === presentationKeyOf(other))
  const twinRows: RowsByBarcode = new Map()
  await inSlices(withdrawnRows, ([gtin, rows]) => {
    for (const twin of catalogue.under(gtin).flatMap(twinsOf))
      twinRows.set(twin.gtin, rows.concat(twinRows.get(twin.gtin) ?? []))
  })
  return twinRows
}

/** All that checks keep in memory. An import reloads only its own part. */
export const currentKnowledge = cachedUntilImport(
  ['products', 'letters', 'registry'],
  async (db, { context, revision }) => {
    const { catalogue, namesakes } = await currentProducts.newest(context)
    const withdrawnRows = await currentWithdrawnRows.newest(context)
    return {
      catalogue,
      matcher: new LetterMatcher(await currentLetters.newest(context), namesakes),
      withdrawnRows,
      twinRows: await rowsOfTwins(withdrawnRows, catalogue, namesakes),
      registryAsOf: await newestDateOf(db, 'registry'),
      // Another release may judge the same files differently.
      version: hash('sha1', serverVersion + revision).slice(0, 12),
    }
  },
)
export type Knowledge = Awaited<ReturnType<typeof currentKnowledge>>

/** Changes whenever a verdict could. */
export const verdictsVersion = async (context: Context) => (await currentKnowledge(context)).version

/** The base barcode's registry rows apply to a pack only where no product has the pack's own. */
export const registryBarcodesOf = (gtin: string, catalogue: Catalogue) =>
  baseGtin(gtin) === gtin || catalogue.under(gtin).length > 0 ? [gtin] : [baseGtin(gtin), gtin]

/** With a key, only the letters that may bear on that batch. */
export const medicinesUnder = (
  { catalogue, matcher }: Pick<Knowledge, 'catalogue' | 'matcher'>,
  gtin: string,
  key?: string,
): BarcodeEvidence['medicines'] =>
  catalogue
    .withBarcode(gtin)
    .map(product => ({ product: publicProduct(product), matches: matcher.matchesOf(product, key) }))

/** Every letter and withdrawal that bears on a barcode. */
export const warningsUnder = (knowledge: Knowledge, gtin: string): BarcodeEvidence => ({
  medicines: medicinesUnder(knowledge, gtin),
  rows: registryBarcodesOf(gtin, knowledge.catalogue).flatMap(barcode => knowledge.withdrawnRows.get(barcode) ?? []),
  twinRows: knowledge.twinRows.get(gtin),
})
