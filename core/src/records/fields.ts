import { z } from 'zod'
import { instantSchema } from '../time'

export const MAX_NAME_LENGTH = 500
export const MAX_NOTE_LENGTH = 10_000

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

/** What every synced record has. */
export const recordFields = { id: recordIdSchema, updatedAt: instantSchema }
