import { createStore, delMany, entries, set } from 'idb-keyval'

// The phone's disk. Files live in IndexedDB; their handles are kept here too, so that a `file://` URI resolves at once.

const store = createStore('sklyanka-files', 'files')
const files = new Map<string, File>()
const objectUrls = new WeakMap<File, string>()

export const CACHE_FOLDER = '/cache'

export const diskReady = entries<string, File>(store).then(stored => {
  for (const [path, file] of stored) files.set(path, file)
})

export const filesAt = (path: string) => [...files].filter(([name]) => name === path || name.startsWith(`${path}/`))

export function fileAt(path: string) {
  const file = files.get(path)
  if (!file) throw new Error(`ENOENT: no such file or directory, open '${path}'`)
  return file
}

const pathOf = (uri: string) => decodeURIComponent(new URL(uri).pathname)
export const fileOfUri = (uri: string) => fileAt(pathOf(uri))

export async function putFile(path: string, parts: BlobPart[]) {
  const file = new File(parts, path.slice(path.lastIndexOf('/') + 1))
  await set(path, file, store)
  files.set(path, file)
}

export async function removeFiles(paths: string[]) {
  await delMany(paths, store)
  for (const path of paths) files.delete(path)
}

/** What a native library does with a picture that it took, picked or resized. */
export async function putInCache(content: Blob) {
  const path = `${CACHE_FOLDER}/${crypto.randomUUID()}`
  await putFile(path, [content])
  return { path, uri: `file://${path}` }
}

/** An address that the browser can load. */
export function browserUrlOf(uri: string) {
  const file = uri.startsWith('file:') && files.get(pathOf(uri))
  if (!file) return uri
  if (!objectUrls.has(file)) objectUrls.set(file, URL.createObjectURL(file))
  return objectUrls.get(file)!
}

/** The browser's file dialog. Empty if it was cancelled. */
export const chooseFiles = (options: { accept?: string; multiple?: boolean } = {}) =>
  new Promise<File[]>(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, ...options })
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])])
      input.remove()
    }
    document.body.append(input)
    input.click()
  })

export function download(uri: string) {
  Object.assign(document.createElement('a'), { href: browserUrlOf(uri), download: fileOfUri(uri).name }).click()
}
