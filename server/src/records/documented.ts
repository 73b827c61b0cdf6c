import {
  instantSchema,
  MAX_RECORDS_PER_REQUEST,
  quantitySchema,
  RECORD_SCHEMAS,
  type RecordKind,
  recordPageSchema,
  tombstoneSchema,
} from '@sklyanka/core'
import { z } from 'zod'

const deletion = tombstoneSchema.extend({
  restorable: z.literal(true).optional().describe('The record may yet be brought back'),
})

/** The shapes that the OpenAPI document shows for a kind. `readRecord` is what checks a write. */
export function documentedSchemasOf(kind: RecordKind) {
  const fields: z.ZodRawShape = RECORD_SCHEMAS[kind].shape
  const remaining = quantitySchema.describe('The count, less the doses taken since')
  const count = {
    counted: quantitySchema.optional(),
    countedAt: instantSchema.optional(),
    remaining: quantitySchema.optional().describe('Read only without `counted`, as a count made at `updatedAt`'),
  }
  const sent = z.object({ ...fields, updatedAt: instantSchema.optional(), ...(kind === 'cabinet' && count) })
  const stored: z.ZodType = z.object({ ...fields, ...(kind === 'cabinet' && { remaining }) }).or(deletion)
  return {
    write: z.object({
      items: z.array(sent.or(tombstoneSchema.partial({ updatedAt: true }))).max(MAX_RECORDS_PER_REQUEST),
    }),
    list: z.object({ items: z.array(stored) }),
    page: recordPageSchema.extend({ items: z.array(stored) }),
  }
}
