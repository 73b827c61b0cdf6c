import { photoFileName, type PhotoRef } from '@sklyanka/core'
import { Mutex } from 'es-toolkit'
import { createStore, useStore } from 'zustand'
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
import { type Household, newId, perHousehold, useHousehold } from '@/shared/records'

/** The names of the files in a household's folder. */
export const listingOf = perHousehold(() =>
  createStore<{ isRead: boolean; names: ReadonlySet<string> }>(() => ({ isRead: false, names: new Set() })),
)

const lockOf = perHousehold(() => new Mutex())
const folderOf = ({ storageId }: Household) => lastingPath(`photos/${storageId}`)
const pathOf = (household: Household, photo: PhotoRef) => `${folderOf(household)}/${photoFileName(photo)}`

export const photoUri = (household: Household, photo: PhotoRef) => uriOfPath(pathOf(household, photo))
export const readPhotoBytes = (household: Household, photo: PhotoRef) => readBytes(pathOf(household, photo))

async function withLock<Result>(household: Household, work: () => Promise<Result>) {
  await lockOf(household).acquire()
  return work().finally(() => lockOf(household).release())
}

/** Work that was under way when its household was wiped must not bring the folder back. */
const inFolder = (household: Household, change?: (names: string[]) => Promise<string[]>) =>
  withLock(household, async () => {
    if (!household.isOpen) throw new Error('The household is closed')
    const listing = listingOf(household)
    if (!listing.getState().isRead) {
      const files = await listFolder(folderOf(household))
      // A power cut can leave an empty file, which is then fetched again.
      listing.setState({ isRead: true, names: new Set(files.filter(({ size }) => size > 0).map(({ name }) => name)) })
    }
    if (change) listing.setState({ names: new Set(await change([...listing.getState().names])) })
    return listing.getState().names
  })

/** By their `photoFileName`. */
export const photosOnPhone = (household: Household) => inFolder(household)

/** Takes over a finished file, so that a photo is in the folder whole or not at all. */
export async function keepPhotoFile(household: Household, photo: PhotoRef, path: string) {
  await inFolder(household, async names => {
    await makeFolder(folderOf(household))
    await moveFile(path, pathOf(household, photo))
    return [...names, photoFileName(photo)]
  }).finally(() => removePath(path))
}

export async function keepPhotoBytes(household: Household, photo: PhotoRef, bytes: Uint8Array) {
  const path = await scratchPath(`photo-${newId()}`)
  await appendBytes(path, bytes)
  await keepPhotoFile(household, photo, path)
}

/** `choose` is called once the folder is locked, so that it judges by the latest state. */
export const removePhotos = (household: Household, choose: (names: string[]) => string[]) =>
  inFolder(household, async names => {
    const chosen = new Set(choose(names))
    for (const name of chosen) await removePath(`${folderOf(household)}/${name}`)
    return names.filter(name => !chosen.has(name))
  })

export const handOverPhotos = (former: Household, next: Household) =>
  withLock(former, async () => {
    await makeFolder(folderOf(next))
    for (const { path, name } of await listFolder(folderOf(former))) await moveFile(path, `${folderOf(next)}/${name}`)
    listingOf(next).setState({ isRead: false })
  })

export const erasePhotos = (household: Household) => withLock(household, () => removePath(folderOf(household)))

/** Undefined until the photo is on this phone. */
export function usePhotoUri(photo: PhotoRef | undefined) {
  const household = useHousehold()
  const isHere = useStore(listingOf(household), ({ names }) => !!photo && names.has(photoFileName(photo)))
  return isHere && photo ? photoUri(household, photo) : undefined
}
