import { setImmediate as yieldToRequests } from 'node:timers/promises'
import { memoize } from 'es-toolkit'
import { LRUCache } from 'lru-cache'

const SLICE_MS = 8
/** A map grows in one go, which at a million entries takes a quarter of a second. */
const MOST_POOLED = 100_000
/** A page is parsed in one go, which takes ten times longer while the garbage collector is marking. */
const ROWS_PER_PAGE = 100

/** Long work that lets requests in every few milliseconds. */
export async function inSlices<Item>(items: Iterable<Item>, each: (item: Item) => void) {
  let startedAt = performance.now()
  for (const item of items) {
    each(item)
    if (performance.now() - startedAt < SLICE_MS) continue
    await yieldToRequests()
    startedAt = performance.now()
  }
}

/** Reads a large table a page at a time, so that it holds up neither a connection nor the requests. */
export async function forEachRow<Row>(
  pageAfter: (last: Row | undefined, size: number) => Promise<Row[]>,
  each: (row: Row) => void,
) {
  for (let rows = await pageAfter(undefined, ROWS_PER_PAGE); ; rows = await pageAfter(rows.at(-1), ROWS_PER_PAGE)) {
    await inSlices(rows, each)
    if (rows.length < ROWS_PER_PAGE) return
    await yieldToRequests()
  }
}

export const poolCache = <Value extends {}>() =>
  new LRUCache<string, Value>({ maxSize: MOST_POOLED, sizeCalculation: () => 1 })

/** Gives one copy of each text that rows keep repeating. */
export const createTextPool = (): ((text: string) => string) =>
  memoize((text: string) => text, { cache: poolCache<string>() })
