import type { Source, Transaction } from './types'

export type CopyValue = string | number | boolean | null | undefined

/** V8 is slow to free texts of twice this length, and a long import's memory would creep up. */
export const CHUNK_LENGTH = 32 * 1024
const escapes: Record<string, string> = { '\\': '\\\\', '\t': '\\t', '\n': '\\n', '\r': '\\r' }
const needsEscape = /[\\\t\n\r]/
const everyEscape = new RegExp(needsEscape, 'g')

function toCopyField(value: CopyValue) {
  if (typeof value !== 'string') return String(value ?? '\\N')
  return needsEscape.test(value) ? value.replace(everyEscape, character => escapes[character] ?? character) : value
}

const toCopyLine = (row: readonly CopyValue[]) => `${row.map(toCopyField).join('\t')}\n`

/**
 * Streams rows in, and gives the number stored. They come in batches, since awaiting each would cost more than storing it.
 * `target` is SQL written in our source, such as `staged_rows (gtin, batch)`. The source must not query `tx`.
 */
export function copyRows(tx: Transaction, target: string, batches: Source<readonly (readonly CopyValue[])[]>) {
  async function* chunks() {
    let chunk = ''
    for await (const batch of batches) {
      for (const row of batch) chunk += toCopyLine(row)
      if (chunk.length < CHUNK_LENGTH) continue
      yield chunk
      chunk = ''
    }
    if (chunk) yield chunk
  }
  return tx.driver.copy(target, chunks())
}
