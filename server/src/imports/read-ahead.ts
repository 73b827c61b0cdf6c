import { randomUUID } from 'node:crypto'
import { open, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { deserialize, serialize } from 'node:v8'

/** Takes every item before `consume` gets the first. They wait in a temporary file, so that they fill no memory. */
export async function readAhead<Item>(
  items: AsyncIterable<Item>,
  consume: (items: AsyncIterable<Item>) => Promise<void>,
) {
  const path = join(tmpdir(), `sklyanka-${randomUUID()}`)
  const file = await open(path, 'wx+', 0o600)
  const lengths: number[] = []

  async function* readBack() {
    let position = 0
    for (const length of lengths) {
      const { buffer } = await file.read({ buffer: Buffer.alloc(length), position })
      position += length
      yield deserialize(buffer) as Item
    }
  }

  try {
    // A file with no name goes with the process, however that ends.
    await rm(path)
    for await (const item of items) {
      const bytes = serialize(item)
      lengths.push(bytes.length)
      await file.appendFile(bytes)
    }
    await consume(readBack())
  } finally {
    await file.close()
  }
}
