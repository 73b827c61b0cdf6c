import {
  type Departure,
  errorReplySchema,
  notMemberReplySchema,
  type SyncReplyBody,
  syncReplySchema,
  type SyncRequestBody,
} from '@sklyanka/core'

export interface SyncRequest {
  method: 'GET' | 'PUT' | 'POST'
  url: string
  body?: unknown
}
export interface SyncReply {
  status: number
  body: unknown
}
/** Reaches one household's server. Resolves with whatever answered, and rejects when nothing did. */
export type Transport = (request: SyncRequest) => Promise<SyncReply>

export class LinkError extends Error {
  constructor(
    readonly problem: 'unreachable' | 'server' | 'signedOut' | 'full' | 'notMember',
    readonly departure?: Departure,
  ) {
    super(`Sync failed: ${problem}`)
  }
}

/** Only our own API's reply gets through, so a proxy's 403 or a captive portal's page drops no write. */
export async function askServer(transport: Transport, request: SyncRequestBody): Promise<SyncReplyBody> {
  const { status, body } = await transport({ method: 'POST', url: '/sync', body: request }).catch(() =>
    Promise.reject(new LinkError('unreachable')),
  )
  const parsed = status === 200 ? syncReplySchema.safeParse(body) : undefined
  if (parsed?.success) return parsed.data
  const notMember = status === 404 && notMemberReplySchema.safeParse(body).data
  if (notMember) throw new LinkError('notMember', notMember.error.departure)
  throw new LinkError(status === 401 && errorReplySchema.safeParse(body).success ? 'signedOut' : 'server')
}
