import { z } from 'zod'
import { recordIdSchema } from '../records'
import { digestOf } from '../schedules/digest'
import { asLive, type RecordKind, stampAfter, type StoredRecord } from '../sync'

export const PHOTO_KINDS = ['prescriptions', 'cabinet'] as const satisfies RecordKind[]
export type PhotoKind = (typeof PHOTO_KINDS)[number]

/** A photo's id is unique within its record only. */
export const photoRefSchema = z.object({ kind: z.enum(PHOTO_KINDS), recordId: recordIdSchema, id: recordIdSchema })
export type PhotoRef = z.infer<typeof photoRefSchema>
export type PhotoOwner = Omit<PhotoRef, 'id'>

/** The reply to `GET /photos`. */
export const photoListSchema = z.object({ items: z.array(photoRefSchema) })

export function photosOf(kind: RecordKind, record: StoredRecord): PhotoRef[] {
  const recordId = record.id
  const photoId = asLive('cabinet', kind, record)?.photoId
  if (photoId) return [{ kind: 'cabinet', recordId, id: photoId }]
  return asLive('prescriptions', kind, record)?.photoPaths.map(id => ({ kind: 'prescriptions', recordId, id })) ?? []
}

/** A prescription cannot lose its last id. The stamp moves by the least step, so a person's later edit still wins. */
export function withoutPhoto(kind: PhotoKind, record: StoredRecord, id: string): StoredRecord {
  const ids = photosOf(kind, record).map(photo => photo.id)
  if (!ids.includes(id) || (kind === 'prescriptions' && ids.length === 1)) return record
  const change = kind === 'cabinet' ? { photoId: undefined } : { photoPaths: ids.filter(other => other !== id) }
  return { ...record, ...change, updatedAt: stampAfter(record.updatedAt) }
}

// The app's own ids pass as they are. Another client's may hold anything, `../` included.
const plainly = (id: string) => (/^[a-z\d-]{1,64}$/.test(id) ? id : `~${digestOf(id)}`)

/** Safe on any file system. It is also the photo's key in sets and maps. */
export const photoFileName = ({ kind, recordId, id }: PhotoRef) => `${kind}_${plainly(recordId)}_${plainly(id)}.jpg`
