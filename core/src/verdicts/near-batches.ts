import { range, sortBy, uniq, uniqBy } from 'es-toolkit'
import { distance } from 'fastest-levenshtein'
import { batchKey, looseBatchKey, withDigitsForLetters } from './batch'
import { type BatchRange, isInRange } from './batch-ranges'
import type { BarcodeLookup } from './schema'

type WithdrawnBatch = BarcodeLookup['withdrawnBatches'][number]

/** Look-alikes do not count as a difference. The camera reads Б as 5 or as 6. */
const isNear = (key: string, other: string) =>
  looseBatchKey(key) === looseBatchKey(other) ||
  [other, other.replaceAll('Б', '5')].some(it => distance(withDigitsForLetters(key), withDigitsForLetters(it)) <= 1)

/** The batches of a range that the key becomes with one character changed, added or dropped. */
function nearInRange(key: string, ends: BatchRange) {
  const characters = uniq(['', ...'0123456789', ...ends.join('')])
  const variants = range(key.length + 1).flatMap(at =>
    characters.flatMap(character => [at, at + 1].map(rest => key.slice(0, at) + character + key.slice(rest))),
  )
  return variants.filter(variant => isInRange(variant, ends))
}

/**
 * The withdrawn batches within one character of a batch that the camera read, the likeliest first. There are none if
 * the reading is withdrawn itself.
 */
export function withdrawnBatchesNear(reading: string, withdrawn: readonly WithdrawnBatch[]): WithdrawnBatch[] {
  const key = batchKey(reading)
  const near = withdrawn.flatMap(({ batch, through, verdict }) => {
    if (!through) return isNear(key, batchKey(batch)) ? { batch, verdict } : []
    return nearInRange(key, [batchKey(batch), batchKey(through)]).map(inside => ({ batch: inside, verdict }))
  })
  if (near.some(({ batch }) => batchKey(batch) === key)) return []
  return sortBy(
    uniqBy(near, ({ batch }) => batchKey(batch)),
    [({ batch }) => looseBatchKey(batchKey(batch)) !== looseBatchKey(key), 'batch'],
  )
}
