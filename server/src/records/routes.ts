import {
  asServedByKind,
  readWrite,
  RECORD_KINDS,
  type RecordKind,
  recordQuerySchema,
  recordWriteSchema,
  syncHeadSchema,
  syncReplySchema,
  syncRequestSchema,
  toCursor,
} from '@sklyanka/core'
import { accountDeleted, changeProfile, signedInByToken } from '../accounts'
import { verdictsVersion } from '../checks'
import { accessOf, householdQuerySchema } from '../households'
import { exchangeSharing } from '../households/phones'
import { defineRoute } from '../http'
import { documentedSchemasOf } from './documented'
import { selectLastRevisions } from './news'
import { readPage } from './queries'
import { syncRecords } from './sync'
import { writeRecords } from './write'

const MAX_WRITE_BYTES = 4 * 1024 * 1024

function routesOf(kind: RecordKind) {
  const documented = documentedSchemasOf(kind)
  return [
    defineRoute({
      method: 'get',
      path: `/${kind}`,
      summary: 'A page of live records or, with `since`, of what changed, tombstones included',
      access: signedInByToken,
      query: recordQuerySchema.extend(householdQuerySchema.shape),
      reply: documented.page,
      handle: ({ context, caller, query }) =>
        readPage(context.db, accessOf(caller, query, 'viewer'), kind, query.since),
    }),
    defineRoute({
      method: 'put',
      path: `/${kind}`,
      summary: 'Merge records in, and get each back as it is now stored',
      access: signedInByToken,
      query: householdQuerySchema,
      body: recordWriteSchema,
      documentedBody: documented.write,
      bodyLimit: MAX_WRITE_BYTES,
      reply: documented.list,
      refusals: {
        422: '`error.refused` names each record that is invalid, lacks its parent or finds the account full. Nothing was stored.',
      },
      async handle({ context, caller, query, body }) {
        const write = { needsUpgrade: true, ...readWrite({ [kind]: body.items }) }
        const { answers } = await writeRecords(context.db, accessOf(caller, query, 'editor'), write, {
          now: context.now(),
        })
        return { items: answers.map(({ record }) => asServedByKind(kind, record)) }
      },
    }),
  ]
}

export const recordRoutes = [
  defineRoute({
    method: 'post',
    path: '/sync',
    summary: 'Send and fetch records of every kind, and the settings. Records that are not refused are stored',
    access: signedInByToken,
    query: householdQuerySchema,
    body: syncRequestSchema,
    bodyLimit: MAX_WRITE_BYTES,
    reply: syncReplySchema,
    async handle({ context, caller, query, body }) {
      const access = accessOf(caller, query, 'viewer')
      const sharing = await exchangeSharing(context, access, body.phone)
      const reply = await syncRecords(context, access, body, sharing.canEdit)
      const user = await changeProfile(context.db, caller.userId, body.settings ?? {})
      if (!user) throw accountDeleted()
      return {
        ...reply,
        ...sharing.replyAt(reply.position.seen),
        user,
        verdictsVersion: await verdictsVersion(context),
      }
    },
  }),
  defineRoute({
    method: 'get',
    path: '/sync',
    summary: "The server's time and epoch, and the latest cursor of each kind of record",
    access: signedInByToken,
    query: householdQuerySchema,
    reply: syncHeadSchema,
    async handle({ context, caller, query }) {
      const rows = await selectLastRevisions(context.db, accessOf(caller, query, 'viewer'), { seen: 0 })
      const { epoch } = rows[0]
      const cursors = rows.map(({ kind, revision }) => [kind, toCursor({ epoch, revision: revision ?? 0 })])
      return { serverTime: context.now().toISOString(), epoch, cursors: Object.fromEntries(cursors) }
    },
  }),
  ...RECORD_KINDS.flatMap(routesOf),
]
