import { existsSync } from 'node:fs'
import { resolve } from 'node:path'

/** Real public files are not ours to commit, so they lie in a folder beside the checkout. */
export const sharedFile = (relativePath: string) => resolve('../shared', relativePath)

/** True, with the reason printed, where a test that needs the file has to be skipped. */
export function lacksSharedFile(relativePath: string) {
  const absent = !existsSync(sharedFile(relativePath))
  if (absent) console.warn(`Skipped: ../shared/${relativePath} is absent`)
  return absent
}
