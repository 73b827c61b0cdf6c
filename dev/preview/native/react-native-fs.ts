import { fromByteArray, toByteArray } from 'base64-js'
import { CACHE_FOLDER, diskReady, fileAt, filesAt, putFile, removeFiles } from '../disk'

// Contents are always base64, and a folder exists as long as it holds a file.

export const DocumentDirectoryPath = '/documents'
export const CachesDirectoryPath = CACHE_FOLDER

const onDisk =
  <Args extends unknown[], Result>(work: (...args: Args) => Result) =>
  (...args: Args) =>
    diskReady.then(() => work(...args))

const toBase64 = async (content: Blob) => fromByteArray(new Uint8Array(await content.arrayBuffer()))

export const mkdir = async () => {}
export const exists = onDisk((path: string) => filesAt(path).length > 0)
export const stat = onDisk((path: string) => ({ size: fileAt(path).size }))
export const unlink = onDisk((path: string) => removeFiles(filesAt(path).map(([name]) => name)))
export const readFile = onDisk((path: string) => toBase64(fileAt(path)))

export const read = onDisk((path: string, length: number, position: number) =>
  toBase64(fileAt(path).slice(position, position + length)),
)

export const readDir = onDisk((folder: string) =>
  filesAt(folder).map(([path, { name, size, lastModified }]) => ({ path, name, size, mtime: new Date(lastModified) })),
)

export const appendFile = onDisk((path: string, contents: string) =>
  putFile(path, [...filesAt(path).map(([, file]) => file), new Uint8Array(toByteArray(contents))]),
)

export const moveFile = onDisk(async (from: string, to: string) => {
  await putFile(to, [fileAt(from)])
  await removeFiles([from])
})

export async function getFSInfo() {
  const { quota = Infinity, usage = 0 } = await navigator.storage.estimate()
  return { totalSpace: quota, freeSpace: quota - usage }
}

/** What a phone reads from its assets, as text, the preview's server has under the same path. */
export const readFileAssets = async (path: string) => (await fetch(`/${path}`)).text()
