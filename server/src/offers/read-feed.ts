import { setImmediate as afterPendingRequests } from 'node:timers/promises'
import { addLots, batchKey, dayAt, MAX_FEED_ROWS, MAX_PACKS_IN_STOCK, MOSCOW_ZONE, withdrawalOf } from '@sklyanka/core'
import type { CheckResult, Day, PacksOnSale } from '@sklyanka/core'
import { compact, zip } from 'es-toolkit'
import { checkPacks } from '../checks'
import type { Context } from '../context'
import { readTable, UnreadableFile, type ImportReport, type Source } from '../imports'
import { readItems } from '../partners'
import { createLotReaders, type Lot } from './layouts'
import type { StoredOffer } from './withdrawals'

const LOTS_PER_CHECK = 100

export type Feed = { items: unknown[] } | Source

function faultOf(lot: Lot, { products, expiry }: CheckResult, today: Day) {
  if (products.length === 0) return `No medicine has the barcode ${lot.gtin}`
  if (products.length > 1) return `The barcode ${lot.gtin} names more than one medicine`
  const expiredOn = [lot.expiry, expiry].find(day => day && day < today)
  return expiredOn && `The lot expired on ${expiredOn}`
}

function sumOf(lots: PacksOnSale[]): PacksOnSale {
  const { packs, kopecks } = lots.reduce(addLots)
  return { packs: Math.min(packs, MAX_PACKS_IN_STOCK), kopecks }
}

function offerOf(byBatch: Map<string, PacksOnSale>): StoredOffer {
  const lots = Array.from(byBatch, ([batch, lot]) => ({ batch, ...lot }))
  return { ...sumOf(lots), lots: lots.some(lot => lot.batch) ? lots : null }
}

/** A feed's offers, by product id. Throws `UnreadableFile` for one that should change nothing. */
export async function readFeed(context: Context, feed: Feed, report: ImportReport) {
  const today = dayAt(context.now().getTime(), MOSCOW_ZONE)
  const { layout, readItem } = createLotReaders(report, today)
  const lotsByProduct = new Map<string, Map<string, PacksOnSale>>()
  let namesAMedicine = false

  function take(lot: Lot, check: CheckResult) {
    const [product] = check.products
    const fault = faultOf(lot, check, today)
    namesAMedicine ||= !!product
    if (fault) return report.skip(lot.line, fault)
    if (!product) return

    const withdrawal = withdrawalOf(check)
    if (!withdrawal) report.stored++
    else report.skip(lot.line, `${lot.batch ? `Batch ${lot.batch}` : 'Every batch'} is ${withdrawal} by the regulator`)
    // A withdrawn lot is stored, to go on sale if the withdrawal is undone. One under another barcode is dropped, since
    // it would later be judged under its product's barcode.
    if (withdrawal && lot.gtin !== product.gtin) return

    const [byBatch, batch] = [lotsByProduct.get(product.id) ?? new Map<string, PacksOnSale>(), batchKey(lot.batch)]
    lotsByProduct.set(product.id, byBatch.set(batch, sumOf(compact([lot, byBatch.get(batch)]))))
  }

  const unchecked: Lot[] = []
  async function checkSome() {
    const lots = unchecked.splice(0, LOTS_PER_CHECK)
    for (const [lot, check] of zip(lots, await checkPacks(context, lots))) take(lot, check)
  }

  const batches = 'items' in feed ? readItems(feed.items, readItem, report) : readTable(feed, [layout], report)
  for await (const lots of batches) {
    if (report.read > MAX_FEED_ROWS) throw new UnreadableFile(`The feed has more than ${MAX_FEED_ROWS} rows.`)
    unchecked.push(...lots)
    while (unchecked.length >= LOTS_PER_CHECK) await checkSome()
    await afterPendingRequests()
  }
  await checkSome()

  // A broken export must not clear the pharmacy's offers.
  const [first] = report.toJSON().skipped
  if (first && !namesAMedicine) throw new UnreadableFile(`No row can be used. Line ${first.line}: ${first.reason}.`)
  return new Map(Array.from(lotsByProduct, ([id, byBatch]) => [id, offerOf(byBatch)]))
}
