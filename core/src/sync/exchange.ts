import { unionBy } from 'es-toolkit'
import { z } from 'zod'
import { profileRequestSchema, userSchema } from '../accounts/schema'
import { membershipSchema, phoneReportSchema } from '../households/schema'
import { DAY_MS, instantSchema, toInstant } from '../time'
import type { KindedRecord } from './accept'
import { isTombstone, RECORD_KINDS, rulesOf, type StoredRecord } from './kinds'
import { recordKey } from './parents'
import { MAX_RECORDS_PER_REQUEST, recordWriteSchema, refusedRecordSchema, servedRecordSchema } from './wire'

// `POST /sync`: one request sends and fetches every kind of record, and the settings.

/** Fifteen whole days in any time zone, and a day more because a stored day is only near the due time. */
export const RECENT_DAYS = 17

/** A dated record from before this instant is history. */
export const historyEndAt = (now: number): string => toInstant(now - (RECENT_DAYS + 2) * DAY_MS)

/** Undefined for a kind that has no history. */
export function datedAtOf({ kind, record }: KindedRecord): string | undefined {
  const { datedAt } = rulesOf(kind)
  return datedAt && (isTombstone(record) ? record.deletedAt : datedAt(record))
}

const revisionSchema = z.int().min(0)

const syncPositionSchema = z.object({
  epoch: z.string().max(64),
  seen: revisionSchema.describe('The latest revision that the client has heard of. A restored server lacks it'),
  fetched: revisionSchema.describe('The client has every record up to this revision, history apart'),
  history: revisionSchema.optional().describe('Present while history after this revision is still to be fetched'),
})
export type SyncPosition = z.infer<typeof syncPositionSchema>

/** History is sent only to a client that has fetched all the recent changes. */
export const isCaughtUp = ({ seen, fetched }: SyncPosition): boolean => fetched > 0 && fetched === seen

export const syncRequestSchema = z.object({
  position: syncPositionSchema.optional().describe('From the last reply. Without it, everything is fetched'),
  changes: z
    .object(Object.fromEntries(RECORD_KINDS.map(kind => [kind, recordWriteSchema.shape.items.optional()])))
    .refine(
      changes => Object.values(changes).flat().length <= MAX_RECORDS_PER_REQUEST,
      `Expected at most ${MAX_RECORDS_PER_REQUEST} records in all`,
    )
    .optional(),
  settings: profileRequestSchema.optional(),
  phone: phoneReportSchema.optional(),
})
export type SyncRequestBody = z.infer<typeof syncRequestSchema>

const listsSchema = z.record(z.string(), z.array(servedRecordSchema)).optional()

const stockTotalSchema = z.object({
  id: z.string(),
  countedAt: z.string(),
  used: z.array(z.object({ unit: z.string(), parts: z.number() })),
})
export type StockTotal = z.infer<typeof stockTotalSchema>

export const syncReplySchema = z.object({
  serverTime: instantSchema,
  latestStamp: z.number().describe("The latest time in the household's records, in milliseconds since the epoch"),
  position: syncPositionSchema,
  postponed: z
    .enum(['restored', 'clock_ahead'])
    .optional()
    .describe('Why no change was stored: send everything again, or correct the stamps and send the changes again'),
  answers: listsSchema.describe('Each change as it is now stored, and any other record that it changed'),
  refused: z.array(refusedRecordSchema.extend({ kind: z.string() })).optional(),
  news: listsSchema.describe('What others changed'),
  more: z.boolean().optional().describe('The news goes on, and may name parents that come later'),
  totals: z.array(stockTotalSchema).optional().describe('What was taken from each item, while history is lacking'),
  user: userSchema,
  membership: membershipSchema.optional().describe("Absent for the caller's own household until it is shared"),
  joinedIds: z.array(z.string()).optional().describe("The caller's households besides their own"),
  version: z.string().optional().describe('As in GET /changes. Given only where another phone or member may write'),
  verdictsVersion: z.string().optional().describe('Changes with the data that verdicts come from'),
})
export type SyncReplyBody = z.infer<typeof syncReplySchema>

/** A reply's news leaves out the request's own write, so the schedules that this write ended go among its answers. */
export const answersTo = ({ answers, changes }: Record<'answers' | 'changes', KindedRecord[]>): KindedRecord[] =>
  unionBy(answers, changes, ({ kind, record }) => recordKey(kind, record.id))

/** Undefined for none, which keeps an idle sync small. */
export function listsByKind(records: readonly KindedRecord[]) {
  const lists: Record<string, (StoredRecord & Record<string, unknown>)[]> = {}
  for (const { kind, record } of records) (lists[kind] ??= []).push({ ...record })
  return records.length > 0 ? lists : undefined
}
