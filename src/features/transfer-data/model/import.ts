import { EXPORT_LIMITS, photoFileName, planImport } from '@sklyanka/core'
import { sumBy } from 'es-toolkit'
import { holdPhotos, keepPhotoBytes, photosOnPhone } from '@/entities/photo'
import { removePath, requireFreeSpace } from '@/shared/files'
import type { Household } from '@/shared/records'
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

/** Photos go first: if one cannot be written no record has changed, and those already written are cleared as orphans. */
export async function importArchive(
  household: Household,
  archive: ChosenArchive,
  withSettings: boolean,
  onProgress: OnProgress,
) {
  await catchUp(household)
  const makePlan = async () => planImport(await household.readAllRecords(), archive.records, household.stampNow())

  const listed = new Set((await makePlan()).photos.map(photoFileName))
  const onPhone = await photosOnPhone(household)
  const wanted = archive.photos.filter(
    ({ photo }) => listed.has(photoFileName(photo)) && !onPhone.has(photoFileName(photo)),
  )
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
    // Planned again, since a sync may have brought news while the photos were written.
    const { records, tally } = await makePlan()
    await household.mergeRecords(records)
    if (withSettings) await applySettings(archive.settings)
    await archive.discard()
    return { tally, photoCount: wanted.length, withSettings }
  } finally {
    release()
  }
}
export type ImportResult = Awaited<ReturnType<typeof importArchive>>
