import { setImmediate as afterPendingRequests } from 'node:timers/promises'
import { MedicineIndex } from '@sklyanka/core'
import { chunk } from 'es-toolkit'
import { LRUCache } from 'lru-cache'
import type { Context } from '../context'
import { RawJson } from '../http'
import { MEBIBYTE } from '../imports'
import { type Catalogue, currentCatalogue, publicProduct } from '../products'

const MOST_PARTS = 100
const SMALLEST_PART = 500

async function buildSearch({ all }: Catalogue) {
  const index = new MedicineIndex()
  for (const part of chunk(all, Math.max(SMALLEST_PART, Math.ceil(all.length / MOST_PARTS)))) {
    await afterPendingRequests()
    index.add(part.map(publicProduct))
  }
  // Everyone types the same first letters, and those match the most names.
  const replies = new LRUCache<string, Buffer>({
    max: 5000,
    maxSize: 32 * MEBIBYTE,
    sizeCalculation: reply => reply.length,
    memoMethod: query => Buffer.from(JSON.stringify(index.search(query))),
  })
  return { index, replies }
}

const searches = new WeakMap<Catalogue, ReturnType<typeof buildSearch>>()

/** Follows the latest import, whichever process made it. Other requests are served while it is built. */
async function currentSearch(context: Context) {
  const catalogue = await currentCatalogue(context)
  let search = searches.get(catalogue)
  if (!search) searches.set(catalogue, (search = buildSearch(catalogue)))
  return search
}

export const currentIndex = async (context: Context) => (await currentSearch(context)).index

export const searchProducts = async (context: Context, query: string) =>
  new RawJson((await currentSearch(context)).replies.memo(query))
