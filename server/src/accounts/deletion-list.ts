import { appendFile, readFile } from 'node:fs/promises'
import { statSync } from 'node:fs'
import { join } from 'node:path'
import type { Settings } from '../settings'
import { syncToDisk } from '../sync-to-disk'

// Hashes of deleted accounts, memberships and invitations and of role changes, one a line. No restore touches the file.
const fileOf = ({ DATA_DIR }: Settings) => join(DATA_DIR, 'deleted-accounts')

export const deletionListSize = (settings: Settings) => statSync(fileOf(settings), { throwIfNoEntry: false })?.size ?? 0

export async function readDeletionList(settings: Settings): Promise<string[]> {
  if (deletionListSize(settings) === 0) return []
  // A power cut may have left a line unfinished.
  return (await readFile(fileOf(settings), 'utf8')).match(/^[\w-]{43}$/gm) ?? []
}

export async function addToDeletionList(settings: Settings, idHashes: string[]) {
  if (idHashes.length === 0) return
  await appendFile(fileOf(settings), `${idHashes.join('\n')}\n`, { mode: 0o600, flush: true })
  await syncToDisk(settings.DATA_DIR)
}
