import { photoFileName, type PhotoOwner, type PhotoRef } from '@sklyanka/core'
import { type Household, newId } from '@/shared/records'
import { keepPhotoBytes, photosOnPhone, readPhotoBytes } from './folder'
import { syncPhotos } from './sync'
import { holdPhotos } from './tidy'

/** Copies these photos of a record for a new one, which `save` stores under the id that it is given. Gives that id. */
export async function saveWithPhotosOf(
  household: Household,
  owner: PhotoOwner,
  photoIds: readonly string[],
  save: (id: string) => Promise<unknown>,
) {
  const recordId = newId()
  const copies = photoIds.map(id => ({ ...owner, recordId, id }))
  const release = holdPhotos(household, copies)
  try {
    const onPhone = await photosOnPhone(household)
    for (const copy of copies) {
      const photo = { ...copy, ...owner }
      if (onPhone.has(photoFileName(photo)))
        await keepPhotoBytes(household, copy, await readPhotoBytes(household, photo))
    }
    await save(recordId)
    return recordId
  } finally {
    release()
  }
}

/** Rejects if one of them cannot be brought to this phone. */
export async function copyPhotosTo(target: Household, source: Household, photos: readonly PhotoRef[]) {
  if (photos.length > 0) await syncPhotos(source)
  for (const photo of photos) await keepPhotoBytes(target, photo, await readPhotoBytes(source, photo))
}
