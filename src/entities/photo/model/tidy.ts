import { photoFileName, type PhotoRef, photosOf } from '@sklyanka/core'
import { difference } from 'es-toolkit'
import { oneAtATime } from '@/shared/events'
import { type Household, perHousehold } from '@/shared/records'
import { removePhotos } from './folder'
import { listedPhotos } from './unsent'

const holdsOf = perHousehold(() => new Set<readonly PhotoRef[]>())

/**
 * Keeps photos that no record lists, such as those of an open form, until the returned function is called.
 * The list may grow in the meantime.
 */
export function holdPhotos(household: Household, photos: readonly PhotoRef[]) {
  holdsOf(household).add(photos)
  return () => {
    holdsOf(household).delete(photos)
    void tidyPhotos(household)
  }
}

function orphansAmong(household: Household, names: string[]) {
  const { refused, repairedAt = '', lastSyncedAt = '' } = household.syncStatus
  // Records lost to damage come back with the next sync.
  if (repairedAt > lastSyncedAt) return []
  const needed = [
    listedPhotos(household),
    ...holdsOf(household),
    ...refused.map(({ kind, record }) => photosOf(kind, record)),
  ]
  return difference(names, needed.flat().map(photoFileName))
}

const tidierOf = perHousehold(household =>
  oneAtATime(async () => {
    if (household.isOpen) await removePhotos(household, names => orphansAmong(household, names))
  }),
)

export const tidyPhotos = (household: Household) => tidierOf(household)()
