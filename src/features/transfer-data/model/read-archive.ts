import {
  EXPORT_FORMAT,
  EXPORT_LIMITS,
  EXPORT_MANIFEST_FILE,
  exportHeadSchema,
  type ExportManifest,
  exportManifestSchema,
  isStoredPhoto,
  mapRecordKinds,
  MAX_PHOTO_BYTES,
  readRecord,
  type RecordLists,
  type StoredRecord,
  upgradeFile,
} from '@sklyanka/core'
import { attempt, isPlainObject, sumBy } from 'es-toolkit'
import { strFromU8 } from 'fflate'
import { openZip, type ZipEntry } from '@/shared/zip'
import { refuse } from './problems'
import type { OnProgress } from './write-archive'

type FindEntry = (file: string) => ZipEntry

/** Undefined for what is not JSON. */
async function readJson(entry: ZipEntry): Promise<unknown> {
  if (entry.size > EXPORT_LIMITS.jsonFileBytes) refuse('tooLarge')
  const bytes = await entry.read()
  return attempt(() => JSON.parse(strFromU8(bytes).trim()))[1] ?? undefined
}

async function readManifest(entry: ZipEntry) {
  const json = (await readJson(entry)) ?? refuse('damaged')
  const { version } = exportHeadSchema.safeParse(json).data ?? refuse('notOurs')
  if (version > EXPORT_FORMAT.version) refuse('newer')
  return exportManifestSchema.safeParse(json).data ?? refuse('damaged')
}

async function readRecords({ records: parts, exportedAt, version }: ExportManifest, findEntry: FindEntry) {
  const records = mapRecordKinds((): StoredRecord[] => [])
  let count = 0
  for (const { kind, file } of parts) {
    const items = await readJson(findEntry(file))
    if (!Array.isArray(items)) refuse('damaged')
    count += items.length
    if (count > EXPORT_LIMITS.records) refuse('tooLarge')
    for (const item of items) {
      const reading = isPlainObject(item) ? readRecord(kind, item, exportedAt) : refuse('damaged')
      records[kind].push('record' in reading ? reading.record : refuse('damaged'))
    }
  }
  return version < EXPORT_FORMAT.version ? upgradeFile(records as RecordLists) : (records as RecordLists)
}

/** Checks every record and photo, and changes nothing. Photos stay in the file, to be read again one at a time. */
export async function readArchive(path: string, onProgress: OnProgress) {
  const entries = await openZip(path)
  // An export that was unpacked and packed again has gained a folder.
  const manifestName = [...entries.keys()].find(name => `/${name}`.endsWith(`/${EXPORT_MANIFEST_FILE}`))
  const folder = manifestName?.slice(0, -EXPORT_MANIFEST_FILE.length) ?? refuse('notOurs')
  const findEntry: FindEntry = file => entries.get(folder + file) ?? refuse('damaged')
  const sizeOf = (listed: { file: string }[]) => sumBy(listed, ({ file }) => findEntry(file).size)

  const manifest = await readManifest(findEntry(EXPORT_MANIFEST_FILE))
  if (sizeOf(manifest.records) > EXPORT_LIMITS.recordBytes || sizeOf(manifest.photos) > EXPORT_LIMITS.bytes)
    refuse('tooLarge')
  const records = await readRecords(manifest, findEntry)

  const photos = manifest.photos.map(({ file, ...photo }) => ({ photo, entry: findEntry(file) }))
  for (const [index, { entry }] of photos.entries()) {
    onProgress(index / photos.length)
    if (entry.size > MAX_PHOTO_BYTES || !isStoredPhoto(await entry.read())) refuse('damaged')
  }
  return { exportedAt: manifest.exportedAt, settings: manifest.settings, records, photos }
}
export type Archive = Awaited<ReturnType<typeof readArchive>>
