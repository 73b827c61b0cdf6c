import { z } from 'zod'
import { itemPhotoIds, prescriptionPhotoIds, recordIdSchema } from '../records'
import { digestOf } from '../schedules/digest'
import { asLive, type RecordKind, type RecordOf, stampAfter, type StoredRecord, withEdit } from '../sync'

export const PHOTO_KINDS = ['prescriptions', 'cabinet'] as const satisfies RecordKind[]
export type PhotoKind = (typeof PHOTO_KINDS)[number]

/** A photo's id is unique within its record only. */
export const photoRefSchema = z.object({ kind: z.enum(PHOTO_KINDS), recordId: recordIdSchema, id: recordIdSchema })
export type PhotoRef = z.infer<typeof photoRefSchema>
export type PhotoOwner = Omit<PhotoRef, 'id'>

/** The reply to `GET /photos`. */
export const photoListSchema = z.object({ items: z.array(photoRefSchema) })

export const isPhotoKind = (kind: RecordKind): kind is PhotoKind => PHOTO_KINDS.some(withPhotos => withPhotos === kind)

export function photosOf(kind: RecordKind, record: StoredRecord): PhotoRef[] {
  if (!isPhotoKind(kind)) return []
  const ids = kind === 'cabinet' ? itemPhotoIds(record) : prescriptionPhotoIds(record)
  return ids.map(id => ({ kind, recordId: record.id, id }))
}

/** A prescription cannot lose its last id. The stamp moves by the least step, so a person's later edit still wins. */
export function withoutPhoto(kind: PhotoKind, record: StoredRecord, id: string): StoredRecord {
  const edit = asLive(kind, kind, record)
  const [first, ...extraPhotos] = photosOf(kind, record).flatMap(photo => (photo.id === id ? [] : photo.id))
  const listing = kind === 'cabinet' ? { photoId: first } : first && { photoPaths: [first] }
  if (!edit || !listing) return record
  const set: Partial<RecordOf<PhotoKind>> = { ...listing, extraPhotos }
  return withEdit(kind, edit, { edit, set }, stampAfter(record.updatedAt))
}

// The app's own ids pass as they are. Another client's may hold anything, `../` included.
const plainly = (id: string) => (/^[a-z\d-]{1,64}$/.test(id) ? id : `~${digestOf(id)}`)

/** Safe on any file system. It is also the photo's key in sets and maps. */
export const photoFileName = ({ kind, recordId, id }: PhotoRef) => `${kind}_${plainly(recordId)}_${plainly(id)}.jpg`
