import { photoFileName, type PhotoRef, photosOf } from '@sklyanka/core'
import { difference } from 'es-toolkit'
import { oneAtATime } from '@/shared/events'
import { getSyncStatus, recordsReady } from '@/shared/records'
import { getUser } from '@/shared/session'
import { removePhotos } from './folder'
import { listedPhotos } from './standing'

const holds = new Set<readonly PhotoRef[]>()

/**
 * Keeps photos that no record lists, such as those of an open form, until the returned function is called.
 * The list may grow in the meantime.
 */
export function holdPhotos(photos: readonly PhotoRef[]) {
  holds.add(photos)
  return () => {
    holds.delete(photos)
    void tidyPhotos()
  }
}

function orphansAmong(names: string[]) {
  const { refused, repairedAt = '', lastSyncedAt = '' } = getSyncStatus()
  // Records lost to damage come back with the next sync.
  if (repairedAt > lastSyncedAt) return []
  const needed = [listedPhotos(), ...holds, ...refused.map(({ kind, record }) => photosOf(kind, record))]
  return difference(names, needed.flat().map(photoFileName))
}

export const tidyPhotos = oneAtATime(async () => {
  const userId = getUser()?.id
  if (!userId) return
  await recordsReady()
  await removePhotos(userId, names => (getUser()?.id === userId ? orphansAmong(names) : []))
})
