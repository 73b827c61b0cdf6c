import { sumBy } from 'es-toolkit'
import { batchKey } from '../verdicts'
import type { CollectedLine, OrderLine } from './schema'

type HandedOver = { lines: OrderLine[]; problem?: undefined } | { lines?: undefined; problem: string }

const packsOf = (lines: readonly Pick<OrderLine, 'productId' | 'qty'>[], productId: string) =>
  sumBy(lines, line => (line.productId === productId ? line.qty : 0))

/** An order's lines as they were sold: one for each batch, at the reserved price. The buyer may take fewer packs. */
export function handedOverLines(ordered: readonly OrderLine[], sold: readonly CollectedLine[]): HandedOver {
  const byBatch = new Map<string, OrderLine>()
  for (const pack of sold) {
    const line = ordered.find(({ productId }) => productId === pack.productId)
    if (!line) return { problem: `Product ${pack.productId} is not in this order.` }
    const packs = packsOf(sold, pack.productId)
    if (packs > line.qty)
      return { problem: `Product ${pack.productId}: ${packs} handed over, but ${line.qty} ordered.` }

    const key = `${pack.productId} ${batchKey(pack.batch)}`
    const same = byBatch.get(key)
    if (same && same.expiry !== pack.expiry) return { problem: `Batch ${pack.batch} is given two expiry dates.` }
    byBatch.set(key, same ? { ...same, qty: same.qty + pack.qty } : { ...line, ...pack })
  }
  return { lines: [...byBatch.values()] }
}

/** What was ordered and not handed over. Undefined if the buyer got everything. */
export function linesLeftOut(ordered: readonly OrderLine[], handedOver: readonly OrderLine[]): OrderLine[] | undefined {
  const leftOut = ordered
    .map(line => ({ ...line, qty: line.qty - packsOf(handedOver, line.productId) }))
    .filter(line => line.qty > 0)
  return leftOut.length > 0 ? leftOut : undefined
}
