import { photoFileName, type PhotoRef } from '@sklyanka/core'
import { Mutex } from 'es-toolkit'
import { create } from 'zustand'
import {
  appendBytes,
  lastingPath,
  listFolder,
  makeFolder,
  moveFile,
  readBytes,
  removePath,
  scratchPath,
  uriOfPath,
} from '@/shared/files'
import { getUser, type HandOver, useUser } from '@/shared/session'

interface Listing {
  userId?: string
  names: ReadonlySet<string>
}

export const useListing = create<Listing>(() => ({ names: new Set() }))

const turn = new Mutex()
const folderOf = (userId: string) => lastingPath(`photos/${userId}`)
const pathOf = (userId: string, photo: PhotoRef) => `${folderOf(userId)}/${photoFileName(photo)}`

export const photoUri = (userId: string, photo: PhotoRef) => uriOfPath(pathOf(userId, photo))
export const readPhotoBytes = (userId: string, photo: PhotoRef) => readBytes(pathOf(userId, photo))

async function inTurn<Result>(work: () => Promise<Result>) {
  await turn.acquire()
  return work().finally(() => turn.release())
}

/** Work that was under way when its user signed out must not bring their folder back. */
const inFolder = (userId: string, change?: (names: string[]) => Promise<string[]>) =>
  inTurn(async () => {
    if (getUser()?.id !== userId) throw new Error('The user has signed out')
    if (useListing.getState().userId !== userId) {
      const files = await listFolder(folderOf(userId))
      // A power cut can leave an empty file, which is then fetched again.
      useListing.setState({ userId, names: new Set(files.filter(({ size }) => size > 0).map(({ name }) => name)) })
    }
    if (change) useListing.setState({ names: new Set(await change([...useListing.getState().names])) })
    return useListing.getState().names
  })

/** By their `photoFileName`. */
export const photosOnPhone = (userId: string) => inFolder(userId)

/** Takes over a finished file, so that a photo is in the folder whole or not at all. */
export async function keepPhotoFile(userId: string, photo: PhotoRef, path: string) {
  await inFolder(userId, async names => {
    await makeFolder(folderOf(userId))
    await moveFile(path, pathOf(userId, photo))
    return [...names, photoFileName(photo)]
  }).finally(() => removePath(path))
}

let written = 0

export async function keepPhotoBytes(userId: string, photo: PhotoRef, bytes: Uint8Array) {
  const path = await scratchPath(`photo-${++written}`)
  await appendBytes(path, bytes)
  await keepPhotoFile(userId, photo, path)
}

/** `choose` is called once it is this work's turn, so that it judges by the latest state. */
export const removePhotos = (userId: string, choose: (names: string[]) => string[]) =>
  inFolder(userId, async names => {
    const chosen = new Set(choose(names))
    for (const name of chosen) await removePath(`${folderOf(userId)}/${name}`)
    return names.filter(name => !chosen.has(name))
  })

export const handOverPhotos = ({ formerId, userId }: HandOver) =>
  inTurn(async () => {
    await makeFolder(folderOf(userId))
    for (const { path, name } of await listFolder(folderOf(formerId)))
      await moveFile(path, `${folderOf(userId)}/${name}`)
  })

export const wipePhotos = (userId: string) =>
  inTurn(async () => {
    if (useListing.getState().userId === userId) useListing.setState({ userId: undefined, names: new Set() })
    await removePath(folderOf(userId))
  })

/** Undefined until the photo is on this phone. */
export function usePhotoUri(photo: PhotoRef | undefined) {
  const userId = useUser()?.id
  const name = photo ? photoFileName(photo) : ''
  const isHere = useListing(listing => listing.userId === userId && listing.names.has(name))
  return isHere && userId && photo ? photoUri(userId, photo) : undefined
}
