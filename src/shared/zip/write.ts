import { Zip, ZipDeflate, ZipPassThrough } from 'fflate'
import { appendBytes } from '../files'

/** Each entry is on disk before the next is taken, so memory holds one at a time. */
export function startZip(path: string) {
  const chunks: Uint8Array[] = []
  let failure: Error | null = null
  let size = 0
  const zip = new Zip((error, chunk) => (error ? (failure = error) : chunks.push(chunk)))

  async function flush() {
    if (failure) throw failure
    for (const chunk of chunks.splice(0)) {
      await appendBytes(path, chunk)
      size += chunk.length
    }
    return size
  }

  // Both give the archive's size so far.
  return {
    add(name: string, bytes: Uint8Array, { compress }: { compress: boolean }) {
      const entry = compress ? new ZipDeflate(name, { level: 1 }) : new ZipPassThrough(name)
      zip.add(entry)
      entry.push(bytes, true)
      return flush()
    },
    finish() {
      zip.end()
      return flush()
    },
  }
}
