import { isNil, omit, omitBy } from 'es-toolkit'
import type { z } from 'zod'
import { OTHER_GROUPS } from './groups'
import { RECORD_SCHEMAS, type RecordKind, type RecordOf, rulesOf, type StoredRecord } from './kinds'
import { tombstoneSchema } from './wire'

export type RecordReading<Kind extends RecordKind> = { record: StoredRecord<Kind> } | { fault: string }

const MAX_ISSUES_NAMED = 5

/** A client may send `null` for an optional field, leave out the stamp, and give an item's stock as `remaining`. */
function fillIn(kind: RecordKind, sent: object, now: string) {
  const fields = omitBy(sent as Record<string, unknown>, isNil)
  fields.updatedAt ??= fields.deletedAt ?? fields.actedAt ?? now
  if (kind === 'cabinet') {
    if (fields.counted === undefined)
      return { ...omit(fields, ['setAside']), counted: fields.remaining, countedAt: fields.updatedAt }
    fields.countedAt ??= fields.updatedAt
  }
  return fields
}

const nameAsSent = (field: string, sent: object) =>
  field === 'counted' && isNil(Reflect.get(sent, field)) ? 'remaining' : field

const describeIssues = ({ issues }: z.ZodError, sent: object) =>
  issues
    .slice(0, MAX_ISSUES_NAMED)
    .map(({ path, message }) => `${nameAsSent(path.join('.'), sent)}: ${message}`)
    .join('; ')

/** A client that sets `updatedAt` and echoes the stamps that it was given has changed every group. */
const describesVersion = (stamps: Record<string, number>, updatedAt: string) =>
  OTHER_GROUPS in stamps && Math.max(...Object.values(stamps)) === Date.parse(updatedAt)

/** The one check of a record: the phone runs it before saving, and the server before storing. */
export function readRecord<Kind extends RecordKind>(kind: Kind, sent: object, now: string): RecordReading<Kind> {
  const fields = fillIn(kind, sent, now)
  const deleted = 'deletedAt' in fields
  const parsed = (deleted ? tombstoneSchema : RECORD_SCHEMAS[kind]).safeParse(fields)
  if (!parsed.success) return { fault: describeIssues(parsed.error, sent) }
  const record = parsed.data as RecordOf<Kind>
  const fault = deleted ? undefined : rulesOf(kind).findFault?.(record)
  if (record.stamps && !describesVersion(record.stamps, record.updatedAt)) delete record.stamps
  return fault ? { fault } : { record }
}
