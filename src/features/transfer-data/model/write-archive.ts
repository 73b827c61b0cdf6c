import {
  EXPORT_FORMAT,
  EXPORT_LIMITS,
  EXPORT_MANIFEST_FILE,
  type ExportManifest,
  isStoredPhoto,
  PHOTO_KINDS,
  photoFileName,
  type PhotoRef,
  photosOf,
  RECORD_KINDS,
  type RecordLists,
} from '@sklyanka/core'
import { sumBy } from 'es-toolkit'
import { strToU8 } from 'fflate'
import { startZip } from '@/shared/zip'
import { refuse } from './problems'

/** Short enough to pack and parse without the screen freezing. */
const PART_CHARACTERS = 200_000

/** Told the share that is done, from 0 to 1. */
export type OnProgress = (done: number) => void

interface ArchiveContent extends Pick<ExportManifest, 'exportedAt' | 'settings'> {
  records: RecordLists
  /** Undefined for a photo that this phone lacks. */
  readPhoto(photo: PhotoRef): Promise<Uint8Array | undefined>
}

function* jsonPartsOf(records: readonly object[]) {
  let text = ''
  for (const [index, record] of records.entries()) {
    text += `${text ? ',' : '['}\n${JSON.stringify(record)}`
    if (text.length < PART_CHARACTERS && index < records.length - 1) continue
    yield strToU8(`${text}\n]\n`)
    text = ''
  }
}

export async function writeArchive(
  path: string,
  { records, readPhoto, ...facts }: ArchiveContent,
  onProgress: OnProgress,
) {
  const photos = PHOTO_KINDS.flatMap(kind => records[kind].flatMap(record => photosOf(kind, record)))
  const recordCount = sumBy(RECORD_KINDS, kind => records[kind].length)
  if (recordCount > EXPORT_LIMITS.records || photos.length > EXPORT_LIMITS.photos) refuse('tooLarge')

  const zip = startZip(path)
  const manifest: ExportManifest = { ...EXPORT_FORMAT, ...facts, records: [], photos: [] }
  let recordBytes = 0
  for (const kind of RECORD_KINDS) {
    let number = 0
    for (const part of jsonPartsOf(records[kind])) {
      const file = `records/${kind}-${++number}.json`
      recordBytes += part.length
      if (recordBytes > EXPORT_LIMITS.recordBytes) refuse('tooLarge')
      await zip.add(file, part, { compress: true })
      manifest.records.push({ kind, file })
    }
  }

  for (const [index, photo] of photos.entries()) {
    onProgress(index / photos.length)
    const bytes = await readPhoto(photo)
    // An import would refuse the whole archive for one unreadable photo.
    if (!bytes || !isStoredPhoto(bytes)) continue
    const file = `photos/${photoFileName(photo)}`
    if ((await zip.add(file, bytes, { compress: false })) > EXPORT_LIMITS.bytes) refuse('tooLarge')
    manifest.photos.push({ ...photo, file })
  }

  await zip.add(EXPORT_MANIFEST_FILE, strToU8(JSON.stringify(manifest, null, 1)), { compress: true })
  const size = await zip.finish()
  if (size > EXPORT_LIMITS.bytes) refuse('tooLarge')
  return { size, photoCount: manifest.photos.length, missingPhotoCount: photos.length - manifest.photos.length }
}
