import { z } from 'zod'
import { recordFields } from '../records'
import { instantSchema } from '../time'
import { CURSOR_PATTERN } from './cursor'

/** For a write and for a page alike. */
export const MAX_RECORDS_PER_REQUEST = 500

export const tombstoneSchema = z.object({ ...recordFields, deletedAt: instantSchema })

const cursorSchema = z.string().regex(CURSOR_PATTERN, 'Expected a cursor from an earlier reply')

export const recordQuerySchema = z.object({ since: cursorSchema.optional() })

/** Each item is then checked on its own by `readRecord`, so that a refusal can name it. */
export const recordWriteSchema = z.object({
  items: z.array(z.looseObject({ id: z.string() })).max(MAX_RECORDS_PER_REQUEST),
})

/** Loose, so that a phone keeps the fields that a newer release added. */
export const servedRecordSchema = z.looseObject({ id: z.string(), updatedAt: z.string() })
export const recordPageSchema = z.object({
  items: z.array(servedRecordSchema),
  cursor: cursorSchema,
  more: z.boolean(),
})

export const refusedRecordSchema = z.object({
  id: z.string(),
  message: z.string(),
  /** `invalid`, `missing_parent`, `account_full`, `read_only` or `is_member`. */
  reason: z.string().optional(),
})
export type RefusedRecord = z.infer<typeof refusedRecordSchema>

/** The reply to `GET /sync`. A kind has nothing new while its cursor equals the one that the client holds. */
export const syncHeadSchema = z.object({
  serverTime: instantSchema,
  epoch: z.string(),
  cursors: z.record(z.string(), cursorSchema),
})
