import {
  asLive,
  copiesOf,
  type DeletedSince,
  EXPORT_LIMITS,
  findDeletedSince,
  photoFileName,
  planImport,
} from '@sklyanka/core'
import { sumBy } from 'es-toolkit'
import { holdPhotos, keepPhotoBytes, photosOnPhone } from '@/entities/photo'
import { removePath, requireFreeSpace } from '@/shared/files'
import { type Household, type RecordChange, restoreRecord } from '@/shared/records'
import { pickDocument } from '@/shared/sharing'
import { catchUp } from './export'
import { type Archive, readArchive } from './read-archive'
import { applySettings } from './settings'
import type { OnProgress } from './write-archive'

export type ChosenArchive = Archive & { discard(): Promise<void> }

/** Undefined if the person backed out. */
export async function chooseArchive(onProgress: OnProgress): Promise<ChosenArchive | undefined> {
  const path = await pickDocument(EXPORT_LIMITS.bytes)
  if (!path) return undefined
  const discard = () => removePath(path)
  try {
    return { ...(await readArchive(path, onProgress)), discard }
  } catch (error) {
    await discard()
    throw error
  }
}

type ArchivedPhoto = Archive['photos'][number]

/** Photos go first: if one cannot be written no record has changed, and those already written are cleared as orphans. */
async function withPhotos<Result>(
  household: Household,
  photos: readonly ArchivedPhoto[],
  onProgress: OnProgress,
  saveRecords: (photoCount: number) => Promise<Result>,
) {
  const onPhone = await photosOnPhone(household)
  const wanted = photos.filter(({ photo }) => !onPhone.has(photoFileName(photo)))
  await requireFreeSpace(sumBy(wanted, ({ entry }) => entry.size))
  const release = holdPhotos(
    household,
    wanted.map(({ photo }) => photo),
  )
  try {
    for (const [index, { photo, entry }] of wanted.entries()) {
      onProgress(index / wanted.length)
      await keepPhotoBytes(household, photo, await entry.read())
    }
    return await saveRecords(wanted.length)
  } finally {
    release()
  }
}

/** What the file could bring back. The file is kept for as long as there is any. */
async function offersFrom(household: Household, archive: ChosenArchive) {
  const deleted = findDeletedSince(await household.readAllRecords(), archive.records)
  const offers = deleted.filter(({ kind }) => kind !== 'purchases')
  if (offers.length === 0) await archive.discard()
  return offers
}

export async function importArchive(
  household: Household,
  archive: ChosenArchive,
  withSettings: boolean,
  onProgress: OnProgress,
) {
  await catchUp(household)
  const makePlan = async () => planImport(await household.readAllRecords(), archive.records, household.stampNow())
  const listed = new Set((await makePlan()).photos.map(photoFileName))
  const photos = archive.photos.filter(({ photo }) => listed.has(photoFileName(photo)))

  return withPhotos(household, photos, onProgress, async photoCount => {
    // Planned again, since a sync may have brought news while the photos were written.
    const { records, tally } = await makePlan()
    await household.mergeRecords(records)
    if (withSettings) await applySettings(archive.settings)
    return { tally, photoCount, withSettings, archive, offers: await offersFrom(household, archive) }
  })
}
export type ImportResult = Awaited<ReturnType<typeof importArchive>>

/** Brings back one deleted record, a schedule with its item and person. Gives the offers that are left. */
export async function restoreOffer(
  household: Household,
  { archive, offers }: ImportResult,
  offer: DeletedSince,
  onProgress: OnProgress,
) {
  const { itemId, personId } = asLive('schedules', offer.kind, offer.record) ?? {}
  const chosen = offers.filter(other => other === offer || [itemId, personId].includes(other.record.id))
  const photos = chosen.flatMap(({ kind, record, id }) =>
    archive.photos
      .filter(({ photo }) => photo.kind === kind && photo.recordId === record.id)
      .map(({ photo, entry }) => ({ photo: { ...photo, recordId: id }, entry })),
  )
  await withPhotos(household, photos, onProgress, async () => {
    for (const { kind, id } of chosen) await restoreRecord(household, kind, id)
    const copies = copiesOf(chosen, await household.readAllRecords(), household.moment())
    await household.commitChanges(copies.map(({ kind, fields }) => ({ kind, save: fields }) as RecordChange))
  })
  return offersFrom(household, archive)
}
