import { isPlainObject } from 'es-toolkit'
import { z } from 'zod'
import { instantSchema } from '../time'

export const MAX_NAME_LENGTH = 500
export const MAX_NOTE_LENGTH = 10_000
/** So many because every photo that a record has ever had keeps a stamp. */
const MAX_STAMPS = 1000

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const unstorable = /\0|\p{Surrogate}/u

export const textSchema = (maxLength: number) =>
  z
    .string()
    .max(maxLength)
    .refine(text => !unstorable.test(text), 'The text holds a character that cannot be stored')

export const recordIdSchema = textSchema(128).min(1)
export const nameSchema = textSchema(MAX_NAME_LENGTH)
export const noteSchema = textSchema(MAX_NOTE_LENGTH)

/** Its entries are counted before any is read, since zod has no limit of its own for a record. */
export const mapSchema = <Value extends z.ZodType>(key: z.ZodString, value: Value, most: number, entries: string) =>
  z.preprocess(
    (sent, context) => {
      if (isPlainObject(sent) && Object.keys(sent).length > most)
        context.addIssue(`Expected at most ${most} ${entries}`)
      return sent
    },
    z.record(key, value),
  )

/** What every synced record has. */
export const recordFields = {
  id: recordIdSchema,
  updatedAt: instantSchema,
  stamps: mapSchema(textSchema(200), z.int().min(Date.UTC(1900, 0)), MAX_STAMPS, 'stamps')
    .optional()
    .describe('When each group of fields changed, in milliseconds. Ignored unless the latest is `updatedAt`'),
}

/** For a kind whose deletion can be undone. */
export const removableFields = {
  ...recordFields,
  removedAt: instantSchema.optional(),
  /** A digest of the content that was removed, which tells whether an edit has arrived since. */
  removedAs: textSchema(16).optional(),
}
export const removalGroup = { fields: ['removedAt', 'removedAs'] } as const

export const utcOffsetSchema = z
  .int()
  .min(-720)
  .max(840)
  .describe('Of the place where it happened, in minutes east of UTC')
