import { Inflate, strFromU8, ZipPassThrough } from 'fflate'
import { readPart, sizeOfFile } from '../files'

// fflate reads an archive either whole in memory or by scanning for signatures, which a photo's bytes can contain, and
// neither way checks a CRC. So the directory is read here, by PKWARE's layout.

const ENTRY_SIGNATURE = 0x04034b50
const DIRECTORY_SIGNATURE = 0x02014b50
const END_SIGNATURE = 0x06054b50
const ENTRY_HEADER_BYTES = 30
const DIRECTORY_HEADER_BYTES = 46
const END_BYTES = 22
const MAX_COMMENT_BYTES = 0xffff
const MAX_DIRECTORY_BYTES = 8_000_000
const STORED = 0
/** Deflate packs about 1000 to 1 at best, so this bounds what an entry with a false size unpacks before it is stopped. */
const INFLATE_STEP_BYTES = 4096

export class NotZipError extends Error {}
export class DamagedZipError extends Error {}

export interface ZipEntry {
  /** Unpacked. Check it before reading: that much memory is taken. */
  size: number
  read(): Promise<Uint8Array>
}

type ReadRange = (start: number, length: number) => Promise<Uint8Array>

function fieldsOf(bytes: Uint8Array, start = 0) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
  return {
    short: (at: number) => view.getUint16(start + at, true),
    long: (at: number) => view.getUint32(start + at, true),
  }
}

function demand(condition: boolean) {
  if (!condition) throw new DamagedZipError('The archive is damaged')
}

function checksumOf(bytes: Uint8Array) {
  const counter = Object.assign(new ZipPassThrough(''), { ondata: () => {} })
  counter.push(bytes, true)
  return Uint32Array.of(counter.crc)[0]
}

function inflate(packed: Uint8Array, size: number) {
  const bytes = new Uint8Array(size)
  let filled = 0
  const inflater = new Inflate(chunk => {
    bytes.set(chunk, filled)
    filled += chunk.length
  })
  try {
    for (let at = 0; at < packed.length; at += INFLATE_STEP_BYTES)
      inflater.push(packed.subarray(at, at + INFLATE_STEP_BYTES), at + INFLATE_STEP_BYTES >= packed.length)
  } catch {
    demand(false)
  }
  return bytes.subarray(0, filled)
}

function entryFrom({ short, long }: ReturnType<typeof fieldsOf>, readRange: ReadRange): ZipEntry {
  const [method, checksum, packedSize, size, start] = [short(10), long(16), long(20), long(24), long(42)]
  async function read() {
    demand(packedSize <= size * 1.2 + 64)
    const header = fieldsOf(await readRange(start, ENTRY_HEADER_BYTES))
    const packed = await readRange(start + ENTRY_HEADER_BYTES + header.short(26) + header.short(28), packedSize)
    const bytes = method === STORED ? packed : inflate(packed, size)
    demand(bytes.length === size && checksumOf(bytes) === checksum)
    return bytes
  }
  return { size, read }
}

async function readDirectory(fileSize: number, readRange: ReadRange) {
  const tailSize = Math.min(fileSize, END_BYTES + MAX_COMMENT_BYTES)
  const { long } = fieldsOf(await readRange(fileSize - tailSize, tailSize))
  let end = tailSize - END_BYTES
  while (end >= 0 && long(end) !== END_SIGNATURE) end--
  demand(end >= 0 && long(end + 12) <= MAX_DIRECTORY_BYTES)
  return readRange(long(end + 16), long(end + 12))
}

/** The archive's entries by name. None is read until it is asked for. */
export async function openZip(path: string) {
  const fileSize = await sizeOfFile(path)
  const readRange: ReadRange = async (start, length) => {
    demand(start + length <= fileSize)
    return length > 0 ? readPart(path, start, length) : new Uint8Array()
  }
  if (fileSize < 4 || fieldsOf(await readRange(0, 4)).long(0) !== ENTRY_SIGNATURE)
    throw new NotZipError('Not an archive')

  const directory = await readDirectory(fileSize, readRange)
  const entries = new Map<string, ZipEntry>()
  for (let at = 0; at < directory.length;) {
    const fields = fieldsOf(directory, at)
    const nameStart = at + DIRECTORY_HEADER_BYTES
    demand(nameStart <= directory.length && fields.long(0) === DIRECTORY_SIGNATURE)
    const nameEnd = nameStart + fields.short(28)
    // Names are only compared with ASCII ones, so their encoding does not matter.
    entries.set(strFromU8(directory.subarray(nameStart, nameEnd), true), entryFrom(fields, readRange))
    at = nameEnd + fields.short(30) + fields.short(32)
  }
  return entries
}
