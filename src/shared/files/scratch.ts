import { CachesDirectoryPath } from 'react-native-fs'
import { listFolder, makeFolder, removePath } from './files'

// Android's share sheet can reach the cache only.
const FOLDER = `${CachesDirectoryPath}/scratch`
/** A name may take 255 bytes, and a character up to four. */
const MAX_STEM_LENGTH = 60

// On Android the library reads a path as a URI, so `#`, `?` and `%` go too.
function safeName(name: string) {
  const [, stem = '', extension = ''] = /^(.*?)(\.\w{1,8})?$/s.exec(name) ?? []
  const plain = stem.replace(/[\s\p{Cc}/\\:*?"<>|#%]+/gu, ' ').replace(/^[. ]+/, '')
  return ([...plain].slice(0, MAX_STEM_LENGTH).join('').trim() || 'file') + extension
}

/** A free path for a short-lived file. The name may hold what a person typed. */
export async function scratchPath(name: string) {
  const path = `${FOLDER}/${safeName(name)}`
  await makeFolder(FOLDER)
  await removePath(path)
  return path
}

export async function clearScratch(writtenBefore = Infinity) {
  for (const { path, mtime } of await listFolder(FOLDER)) {
    if (Number(mtime ?? 0) < writtenBefore) await removePath(path)
  }
}
