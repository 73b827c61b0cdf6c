import {
  errorReplySchema,
  type RecordKind,
  recordListSchema,
  recordPageSchema,
  type RefusedRecord,
  refusedRecordSchema,
  type StoredRecord,
  syncHeadSchema,
} from '@sklyanka/core'
import { z } from 'zod'

export interface SyncRequest {
  method: 'GET' | 'PUT'
  url: string
  body?: unknown
}
export interface SyncReply {
  status: number
  body: unknown
}
/** Resolves with whatever answered, and rejects when nothing did. */
export type Transport = (request: SyncRequest) => Promise<SyncReply>

export class LinkError extends Error {
  constructor(readonly problem: 'unreachable' | 'server' | 'signedOut' | 'full') {
    super(`Sync failed: ${problem}`)
  }
}

const refusalSchema = z.object({ error: z.object({ code: z.string(), refused: z.array(refusedRecordSchema) }) })
const TRY_AGAIN_STATUSES = [401, 408, 429]

function read<Body>({ status, body }: SyncReply, schema: z.ZodType<Body>): Body {
  const parsed = status === 200 ? schema.safeParse(body) : undefined
  if (parsed?.success) return parsed.data
  throw new LinkError(status === 401 && errorReplySchema.safeParse(body).success ? 'signedOut' : 'server')
}

/** Only our own API's word about records that we sent. A proxy's 403 or a captive portal's page drops nothing. */
function refusalsIn({ status, body }: SyncReply, sent: readonly StoredRecord[]): RefusedRecord[] {
  if (status < 400 || status >= 500 || TRY_AGAIN_STATUSES.includes(status)) return []
  const ids = new Set(sent.map(record => record.id))
  return refusalSchema.safeParse(body).data?.error.refused.filter(({ id }) => ids.has(id)) ?? []
}

export function linkToServer(transport: Transport) {
  const send = (request: SyncRequest) => transport(request).catch(() => Promise.reject(new LinkError('unreachable')))
  return {
    head: async () => read(await send({ method: 'GET', url: '/sync' }), syncHeadSchema),

    pull: async (kind: RecordKind, cursor: string) =>
      read(await send({ method: 'GET', url: `/${kind}?since=${cursor}` }), recordPageSchema),

    async push(kind: RecordKind, items: readonly StoredRecord[]) {
      const reply = await send({ method: 'PUT', url: `/${kind}`, body: { items } })
      const refused = refusalsIn(reply, items)
      return { refused, answers: refused.length > 0 ? [] : read(reply, recordListSchema).items }
    },
  }
}
export type ServerLink = ReturnType<typeof linkToServer>
