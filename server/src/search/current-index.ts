import { setImmediate as afterPendingRequests } from 'node:timers/promises'
import { MedicineIndex } from '@sklyanka/core'
import { chunk } from 'es-toolkit'
import type { Context } from '../context'
import { type Catalogue, currentCatalogue, publicProduct } from '../products'

const MOST_PARTS = 50
const SMALLEST_PART = 1000

const indexes = new WeakMap<Catalogue, Promise<MedicineIndex>>()

async function buildIndex({ all }: Catalogue) {
  const index = new MedicineIndex()
  for (const part of chunk(all, Math.max(SMALLEST_PART, Math.ceil(all.length / MOST_PARTS)))) {
    await afterPendingRequests()
    index.add(part.map(publicProduct))
  }
  return index
}

/** The index of the latest import, whichever process made it. While it is built, only searches wait. */
export async function currentIndex(context: Context): Promise<MedicineIndex> {
  const catalogue = await currentCatalogue(context)
  let index = indexes.get(catalogue)
  if (!index) indexes.set(catalogue, (index = buildIndex(catalogue)))
  return index
}
