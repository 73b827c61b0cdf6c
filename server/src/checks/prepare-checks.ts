import { setImmediate as yieldToRequests } from 'node:timers/promises'
import { chunk } from 'es-toolkit'
import { type Context, perContext } from '../context'
import type { Job } from '../jobs'
import { currentCatalogue } from '../products'
import { currentLetters } from '../registry'

const PRODUCTS_PER_TURN = 50

const preparedOf = perContext((): { catalogue?: object; letters?: object } => ({}))

/** Resolves once this process holds the newest products and letters. */
export async function loadForChecks(context: Context) {
  return { catalogue: await currentCatalogue(context), letters: await currentLetters(context) }
}

/** A check loads what it lacks by itself. This only spares the first person after a start or an import the wait. */
export const prepareChecksJob: Job = {
  name: 'prepare checks',
  everyMs: 2000,
  async run(context) {
    const { catalogue, letters } = await loadForChecks(context)
    const prepared = preparedOf(context)
    if (prepared.catalogue === catalogue && prepared.letters === letters) return
    Object.assign(prepared, { catalogue, letters })
    for (const products of chunk(catalogue.all, PRODUCTS_PER_TURN)) {
      for (const product of products) letters.placeOf(product)
      await yieldToRequests()
    }
  },
}
