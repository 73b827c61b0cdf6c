import { dayAt, isTombstone, mapRecordKinds, photoFileName, type PhotoRef, type RecordLists } from '@sklyanka/core'
import { photosOnPhone, readPhotoBytes, syncPhotos } from '@/entities/photo'
import { isOnline } from '@/shared/api'
import { currentMoment } from '@/shared/clock'
import { removePath, scratchPath } from '@/shared/files'
import { getSyncStatus, readAllRecords, stampNow, syncNow } from '@/shared/records'
import { getUser } from '@/shared/session'
import { refuse } from './problems'
import { currentSettings } from './settings'
import { type OnProgress, writeArchive } from './write-archive'

export const EXPORT_TYPE = 'application/zip'

export const countLive = (records: RecordLists) =>
  mapRecordKinds(kind => records[kind].filter(record => !isTombstone(record)).length)

/** Either way it works offline, but not before this phone has once learnt what the account holds. */
export async function catchUp() {
  const userId = getUser()?.id
  const isFresh = isOnline() && (await syncNow())
  if (!userId || !getSyncStatus().lastSyncedAt) refuse('notSynced')
  return { userId, isFresh }
}

export async function exportData(onProgress: OnProgress) {
  const { userId, isFresh } = await catchUp()
  if (isFresh) await syncPhotos()
  const records = await readAllRecords()
  const readPhoto = async (photo: PhotoRef) =>
    (await photosOnPhone(userId)).has(photoFileName(photo)) ? readPhotoBytes(userId, photo) : undefined

  const { now, zone } = currentMoment()
  const name = `sklyanka-${dayAt(now, zone)}.zip`
  const path = await scratchPath(name)
  try {
    const written = await writeArchive(
      path,
      { exportedAt: stampNow(), settings: currentSettings(), records, readPhoto },
      onProgress,
    )
    return { ...written, name, path, isFresh, counts: countLive(records) }
  } catch (error) {
    await removePath(path)
    throw error
  }
}
