import { sumBy } from 'es-toolkit'
import { z } from 'zod'
import { profileChangeSchema } from '../accounts/schema'
import { MAX_PHOTOS_PER_HOUSEHOLD, photoRefSchema } from '../photos'
import { RECORD_FORMAT, RECORD_KINDS, recordLimitOf } from '../sync'
import { instantSchema } from '../time'

export const EXPORT_FORMAT = { format: 'sklyanka-export', version: RECORD_FORMAT } as const
export const EXPORT_MANIFEST_FILE = 'manifest.json'

/** An export keeps to these too, so that every file we make can be read back. */
export const EXPORT_LIMITS = {
  /** The phone's file library counts bytes in 32 bits. */
  bytes: 2_000_000_000,
  /** All that a household can hold. */
  records: sumBy(RECORD_KINDS, recordLimitOf),
  recordBytes: 2_000_000_000,
  jsonFileBytes: 4_000_000,
  /** A phone may hold photos for which its household has no room on the server. */
  photos: 2 * MAX_PHOTOS_PER_HOUSEHOLD,
  recordFiles: 12_000,
}

/** What every version of the format begins with. */
export const exportHeadSchema = z.object({ format: z.literal(EXPORT_FORMAT.format), version: z.int().min(1) })

const file = z.string().max(255)

// The length comes first, or every item of an overlong list would be checked too.
const listOf = <Item extends z.ZodType>(item: Item, most: number) => z.array(z.any()).max(most).pipe(z.array(item))

export const exportManifestSchema = exportHeadSchema.extend({
  exportedAt: instantSchema,
  settings: profileChangeSchema.extend({ language: z.string().optional(), theme: z.string().optional() }),
  records: listOf(z.object({ kind: z.enum(RECORD_KINDS), file }), EXPORT_LIMITS.recordFiles),
  photos: listOf(photoRefSchema.extend({ file }), EXPORT_LIMITS.photos),
})
export type ExportManifest = z.infer<typeof exportManifestSchema>
export type ExportedSettings = ExportManifest['settings']
