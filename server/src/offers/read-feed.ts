import { setImmediate as afterPendingRequests } from 'node:timers/promises'
import { addLots, dayAt, MAX_FEED_ROWS, MAX_PACKS_IN_STOCK, MOSCOW_ZONE } from '@sklyanka/core'
import type { CheckResult, Day, PacksOnSale } from '@sklyanka/core'
import { zip } from 'es-toolkit'
import { checkPacks } from '../checks'
import type { Context } from '../context'
import { readTable, UnreadableFile, type ImportReport, type Source } from '../imports'
import { readItems } from '../partners'
import { createLotReaders, type Lot } from './layouts'

const LOTS_PER_CHECK = 100

export type Feed = { items: unknown[] } | Source

function reasonNotToSell(lot: Lot, { products, verdict, expiry }: CheckResult, today: Day) {
  if (products.length === 0) return `No medicine has the barcode ${lot.gtin}`
  if (products.length > 1) return `The barcode ${lot.gtin} names more than one medicine`
  if (verdict === 'recalled' || verdict === 'suspended') {
    return `${lot.batch ? `Batch ${lot.batch}` : 'Every batch'} is ${verdict} by the regulator`
  }
  const expiredOn = [lot.expiry, expiry].find(day => day && day < today)
  return expiredOn && `The lot expired on ${expiredOn}`
}

/** What a feed puts on sale, by product id. Throws `UnreadableFile` for one that should change nothing. */
export async function readFeed(context: Context, feed: Feed, report: ImportReport) {
  const today = dayAt(context.now().getTime(), MOSCOW_ZONE)
  const { layout, readItem } = createLotReaders(report, today)
  const onSale = new Map<string, PacksOnSale>()
  let namesAMedicine = false

  function take(lot: Lot, check: CheckResult) {
    const [product] = check.products
    const reason = reasonNotToSell(lot, check, today)
    namesAMedicine ||= !!product
    if (reason) return report.skip(lot.line, reason)
    if (!product) return
    const { packs, kopecks } = addLots(lot, onSale.get(product.id) ?? { packs: 0, kopecks: 0 })
    onSale.set(product.id, { packs: Math.min(packs, MAX_PACKS_IN_STOCK), kopecks })
    report.stored++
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

  // A broken export must not empty the shelves.
  const [first] = report.toJSON().skipped
  if (first && !namesAMedicine) throw new UnreadableFile(`No row can be used. Line ${first.line}: ${first.reason}.`)
  return onSale
}
