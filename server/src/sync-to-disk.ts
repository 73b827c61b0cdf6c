import { open } from 'node:fs/promises'

/** A new or renamed file survives a power cut only once its folder has been synced too. */
export async function syncToDisk(fileOrFolder: string) {
  const handle = await open(fileOrFolder)
  await handle.sync().finally(() => handle.close())
}
