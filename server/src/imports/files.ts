import { createReadStream } from 'node:fs'
import { readdir, stat } from 'node:fs/promises'
import { join } from 'node:path'
import { openPromise } from 'yauzl'
import { UnreadableFile } from './report'
import type { NamedFile } from './source'

const MAX_FILES = 100_000
const MAX_DEPTH = 10
/** What an operating system leaves in a folder or an archive. */
const SYSTEM_FILE = /(^|\/)(\.|__MACOSX\/|Thumbs\.db$|desktop\.ini$)/

async function* bytesOf(open: () => Promise<AsyncIterable<Uint8Array>> | AsyncIterable<Uint8Array>) {
  try {
    yield* await open()
  } catch (error) {
    throw new UnreadableFile(`The file cannot be read: ${(error as Error).message}.`)
  }
}

async function* filesInFolder(root: string, within = ''): AsyncGenerator<NamedFile> {
  if (within.split('/').length > MAX_DEPTH) throw new UnreadableFile(`Folders are nested more than ${MAX_DEPTH} deep.`)
  for (const entry of (await readdir(join(root, within))).sort()) {
    const [name, path] = [within + entry, join(root, within, entry)]
    const stats = SYSTEM_FILE.test(`${name}/`) ? undefined : await stat(path).catch(() => null)
    if (stats?.isDirectory()) yield* filesInFolder(root, `${name}/`)
    else if (stats === null || stats?.isFile()) yield { name, bytes: bytesOf(() => createReadStream(path)) }
  }
}

async function* filesInZip(path: string): AsyncGenerator<NamedFile> {
  try {
    const zip = await openPromise(path)
    for await (const entry of zip.eachEntry())
      if (!entry.fileName.endsWith('/'))
        yield { name: entry.fileName, bytes: bytesOf(() => zip.openReadStreamPromise(entry)) }
  } catch (error) {
    throw new UnreadableFile(`The ZIP archive cannot be read: ${(error as Error).message.replace(/\.$/, '')}.`)
  }
}

export const holdsFiles = async (path: string) => /\.zip$/i.test(path) || (await stat(path)).isDirectory()

/** The files of a folder or a ZIP archive, one at a time and with nothing unpacked to disk. */
export async function* filesIn(path: string): AsyncGenerator<NamedFile> {
  let count = 0
  for await (const file of (await stat(path)).isDirectory() ? filesInFolder(path) : filesInZip(path)) {
    if (++count > MAX_FILES) throw new UnreadableFile(`There are more than ${MAX_FILES} files.`)
    if (!SYSTEM_FILE.test(file.name)) yield file
  }
}
