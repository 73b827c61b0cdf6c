import { once } from 'node:events'
import { mkdirSync, statSync } from 'node:fs'
import { createServer } from 'node:net'
import { CommandError } from '../command-error'

export class FolderInUseError extends CommandError {}

/** The system holds the lock for this process, so it is freed however the process ends. */
export async function lockFolder(folder: string) {
  mkdirSync(folder, { recursive: true, mode: 0o700 })
  const { dev, ino } = statSync(folder)
  const lock = createServer().listen(`\0sklyanka-${dev}-${ino}`).unref()
  await once(lock, 'listening').catch(() => {
    throw new FolderInUseError(`The data folder ${folder} is locked: another sklyanka process is already using it.`)
  })
  return () => void lock.close()
}
