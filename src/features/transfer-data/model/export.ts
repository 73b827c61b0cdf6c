import {
  asFoundedBy,
  dayAt,
  isListed,
  mapRecordKinds,
  photoFileName,
  type PhotoRef,
  type RecordLists,
} from '@sklyanka/core'
import { personLabel } from '@/entities/person'
import { photosOnPhone, readPhotoBytes, syncPhotos } from '@/entities/photo'
import { isOnline } from '@/shared/api'
import { currentMoment } from '@/shared/clock'
import { removePath, scratchPath } from '@/shared/files'
import type { Household } from '@/shared/records'
import { refuse } from './problems'
import { currentSettings } from './settings'
import { type OnProgress, writeArchive } from './write-archive'

export const EXPORT_TYPE = 'application/zip'

export const countLive = (records: RecordLists) => mapRecordKinds(kind => records[kind].filter(isListed).length)

/** Syncs if it can. Export and import work offline, but only once this phone has fetched the whole history. */
export async function catchUp(household: Household) {
  const isFresh = isOnline() && (await household.syncNow())
  if (!household.syncStatus.historySyncedAt) refuse('notSynced')
  return { isFresh }
}

async function recordsToExport(household: Household) {
  const records = await household.readAllRecords()
  const founder = {
    id: `founder-${household.id}`,
    name: personLabel(household, undefined),
    updatedAt: household.stampNow(),
  }
  return household.me ? asFoundedBy(records, household.me, { ...founder, tint: 'slate' }) : records
}

export async function exportData(household: Household, onProgress: OnProgress) {
  const { isFresh } = await catchUp(household)
  if (isFresh) await syncPhotos(household)
  const records = await recordsToExport(household)
  const readPhoto = async (photo: PhotoRef) =>
    (await photosOnPhone(household)).has(photoFileName(photo)) ? readPhotoBytes(household, photo) : undefined

  const { now, zone } = currentMoment()
  const name = `sklyanka-${dayAt(now, zone)}.zip`
  const path = await scratchPath(name)
  try {
    const written = await writeArchive(
      path,
      { exportedAt: household.stampNow(), settings: currentSettings(), records, readPhoto },
      onProgress,
    )
    return { ...written, name, path, isFresh, counts: countLive(records) }
  } catch (error) {
    await removePath(path)
    throw error
  }
}
