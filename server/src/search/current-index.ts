import { MedicineIndex } from '@sklyanka/core'
import { noop } from 'es-toolkit'
import { LRUCache } from 'lru-cache'
import type { Context } from '../context'
import { RawJson } from '../http'
import { cachedUntilImport, inSlices, MEBIBYTE } from '../imports'
import { currentCatalogue, publicProduct } from '../products'

/** Follows the latest import, whichever process made it. The old index serves until the new one is built. */
const currentSearch = cachedUntilImport('products', async (_, { context }) => {
  const { all } = await currentCatalogue.newest(context)
  const index = new MedicineIndex(publicProduct)
  await inSlices(index.build(all), noop)
  // Everyone types the same first letters, and those match the most names.
  const replies = new LRUCache<string, Buffer>({
    max: 1000,
    maxSize: 4 * MEBIBYTE,
    sizeCalculation: reply => reply.length,
    memoMethod: query => Buffer.from(JSON.stringify(index.search(query))),
  })
  return { index, replies }
})

export const currentIndex = async (context: Context) => (await currentSearch(context)).index

export const searchProducts = async (context: Context, query: string) =>
  new RawJson((await currentSearch(context)).replies.memo(query))
