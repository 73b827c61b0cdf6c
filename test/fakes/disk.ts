import { posix } from 'node:path'

/** react-native-fs in memory, failing wherever either platform does. Contents are always base64. */
function createFakeDisk() {
  const files = new Map<string, { bytes: Buffer; mtime: Date }>()
  const folders = new Set(['/documents', '/cache'])
  const space = { free: 2 ** 34 }

  function fail(path: string): never {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`)
  }
  const bytesOf = (path: string) => files.get(path)?.bytes ?? fail(path)
  const has = (path: string) => files.has(path) || folders.has(path)

  function put(path: string, bytes: Buffer) {
    if (!folders.has(posix.dirname(path))) fail(path)
    files.set(path, { bytes, mtime: new Date() })
  }

  const library = {
    DocumentDirectoryPath: '/documents',
    CachesDirectoryPath: '/cache',
    getFSInfo: async () => ({ freeSpace: space.free }),
    exists: async (path: string) => has(path),
    stat: async (path: string) => ({ size: bytesOf(path).length }),
    readFile: async (path: string) => bytesOf(path).toString('base64'),
    async read(path: string, length: number, position: number) {
      if (length <= 0 || position >= bytesOf(path).length) throw new Error('Nothing to read there')
      return bytesOf(path).toString('base64', position, position + length)
    },
    async appendFile(path: string, contents: string) {
      put(path, Buffer.concat([files.get(path)?.bytes ?? Buffer.of(), Buffer.from(contents, 'base64')]))
    },
    async mkdir(path: string) {
      for (let folder = path; folder !== '/'; folder = posix.dirname(folder)) folders.add(folder)
    },
    async readDir(folder: string) {
      if (!folders.has(folder)) fail(folder)
      return [...files]
        .filter(([path]) => posix.dirname(path) === folder)
        .map(([path, { bytes, mtime }]) => ({ path, name: posix.basename(path), size: bytes.length, mtime }))
    },
    async moveFile(from: string, to: string) {
      if (has(to)) throw new Error(`An item named ${to} already exists`)
      put(to, bytesOf(from))
      files.delete(from)
    },
    async unlink(path: string) {
      if (!has(path)) fail(path)
      for (const held of [files, folders]) {
        for (const name of held.keys()) if (`${name}/`.startsWith(`${path}/`)) held.delete(name)
      }
    },
  }
  return { library, space, put, bytesOf, paths: () => [...files.keys()] }
}

export const disk = createFakeDisk()
