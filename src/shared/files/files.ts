import { fromByteArray, toByteArray } from 'base64-js'
import * as disk from 'react-native-fs'
import { requireFreeSpace } from './space'

/** On iOS this changes with every update of the app, so store names and never paths. */
export const lastingPath = (name: string) => `${disk.DocumentDirectoryPath}/${name}`

export const uriOfPath = (path: string) => `file://${path.split('/').map(encodeURIComponent).join('/')}`
export const pathOfUri = (uri: string) => decodeURIComponent(uri.replace(/^file:\/\//, ''))

export const makeFolder = (path: string) => disk.mkdir(path, { NSURLIsExcludedFromBackupKey: true })

export const listFolder = async (path: string) => ((await disk.exists(path)) ? disk.readDir(path) : [])

/** A file, or a folder with all that it holds. It need not exist. */
export async function removePath(path: string) {
  if (await disk.exists(path)) await disk.unlink(path)
}

export async function moveFile(from: string, to: string) {
  await removePath(to)
  await disk.moveFile(from, to)
}

export const sizeOfFile = async (path: string) => (await disk.stat(path)).size

export const readBytes = async (path: string) => toByteArray(await disk.readFile(path, 'base64'))

/** The part must lie within the file, and not be empty. */
export const readPart = async (path: string, start: number, length: number) =>
  toByteArray(await disk.read(path, length, start, 'base64'))

/** Starts the file if there is none. */
export async function appendBytes(path: string, bytes: Uint8Array) {
  await requireFreeSpace(bytes.length)
  await disk.appendFile(path, fromByteArray(bytes), 'base64')
}
