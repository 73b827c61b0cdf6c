import { UnreadableFile } from './report'

/** A file or a request's body. */
export interface Source {
  bytes: AsyncIterable<Uint8Array> | Iterable<Uint8Array>
  /** UTF-8 unless named. */
  encoding?: string
  /** Tells the sender how to name another encoding. */
  encodingHint?: string
  /** Set for a folder or a ZIP archive. */
  files?: AsyncIterable<NamedFile>
}

export interface NamedFile {
  /** Its path within the folder or archive. */
  name: string
  /** Opened only when read. Throws `UnreadableFile` if it cannot be. */
  bytes: Source['bytes']
}

const OPTION_HINT = 'Name its encoding with --encoding, such as --encoding windows-1251.'
export const MEBIBYTE = 1024 * 1024

function decoderFor(encoding: string, hint: string) {
  try {
    return new TextDecoder(encoding, { fatal: true })
  } catch {
    throw new UnreadableFile(`"${encoding}" is not a known encoding. ${hint}`)
  }
}

export async function* decodedText({ bytes, encoding = 'UTF-8', encodingHint = OPTION_HINT }: Source) {
  const decoder = decoderFor(encoding, encodingHint)
  const decode = (chunk?: Uint8Array) => {
    try {
      return decoder.decode(chunk, { stream: chunk !== undefined })
    } catch {
      throw new UnreadableFile(`The file is not ${encoding} text. ${encodingHint}`)
    }
  }
  // PostgreSQL cannot store NUL, which some exports pad their cells with.
  for await (const chunk of bytes) yield decode(chunk).replaceAll('\0', '')
  yield decode()
}

export async function readWholeFile({ bytes }: Source, maxBytes: number): Promise<Buffer> {
  const chunks: Uint8Array[] = []
  let size = 0
  for await (const chunk of bytes) {
    size += chunk.length
    if (size > maxBytes) throw new UnreadableFile(`The file is larger than ${maxBytes / MEBIBYTE} MiB.`)
    chunks.push(chunk)
  }
  return Buffer.concat(chunks)
}

/** For files that are not tables. */
export async function readWholeText(source: Source, maxBytes: number): Promise<string> {
  let text = ''
  for await (const part of decodedText({ ...source, bytes: [await readWholeFile(source, maxBytes)] })) text += part
  return text
}

/** The first chunks of a stream, together at least `length` long, and the whole stream from its start. */
export async function peek<Chunk extends { length: number }>(
  chunks: AsyncIterable<Chunk> | Iterable<Chunk>,
  length: number,
) {
  const rest = (async function* () {
    yield* chunks
  })()
  const head: Chunk[] = []
  for (let seen = 0; seen < length;) {
    const next = await rest.next()
    if (next.done) break
    head.push(next.value)
    seen += next.value.length
  }
  async function* whole() {
    yield* head
    yield* rest
  }
  return { head, whole: whole() }
}
