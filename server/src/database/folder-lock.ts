/// <reference path="./fs-native-extensions.d.ts" />
import { closeSync, mkdirSync, openSync } from 'node:fs'
import { join } from 'node:path'
import { tryLock } from 'fs-native-extensions'
import { CommandError } from '../command-error'

export class FolderInUseError extends CommandError {}

/** The system holds the lock for this process, so it is freed however the process ends. */
export function lockFolder(folder: string, name = 'lock') {
  mkdirSync(folder, { recursive: true, mode: 0o700 })
  const descriptor = openSync(join(folder, name), 'a', 0o600)
  const unlock = () => closeSync(descriptor)
  if (tryLock(descriptor)) return unlock
  unlock()
  throw new FolderInUseError(`The data folder ${folder} is locked: another sklyanka process is already using it.`)
}
