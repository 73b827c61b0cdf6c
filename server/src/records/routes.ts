import {
  asLive,
  readWrite,
  RECORD_KINDS,
  type RecordKind,
  recordQuerySchema,
  recordWriteSchema,
  syncHeadSchema,
} from '@sklyanka/core'
import { type Login, requireLiveSession, signedInByToken } from '../accounts'
import type { Context } from '../context'
import { inTransaction } from '../database'
import { defineRoute } from '../http'
import { documentedSchemasOf } from './documented'
import { storeLoneDose } from './lone-dose'
import { readLatestCursors, readPage, readRows } from './queries'
import { toReply } from './rows'
import { writeRecords } from './write'

const MAX_WRITE_BYTES = 4 * 1024 * 1024

async function putRecords({ db, now }: Context, login: Login, kind: RecordKind, items: { id: string }[]) {
  const arrivedAt = now()
  const { records, refused } = readWrite(kind, items, arrivedAt.toISOString())
  const loneDose = items.length === 1 && asLive('doses', kind, records[0])
  const storedDose = loneDose && (await storeLoneDose(db, login, loneDose, arrivedAt))
  if (storedDose) return [storedDose]

  await requireLiveSession(db, login)
  return inTransaction(db, async tx => {
    const answers = await writeRecords(tx, login.userId, kind, { records, refused }, arrivedAt)
    if (kind !== 'cabinet') return answers
    const rows = await readRows(
      tx,
      login.userId,
      kind,
      answers.map(({ id }) => id),
    )
    return answers.map(record => toReply(kind, record, rows.get(record.id)?.used ?? 0))
  })
}

function routesOf(kind: RecordKind) {
  const documented = documentedSchemasOf(kind)
  return [
    defineRoute({
      method: 'get',
      path: `/${kind}`,
      summary: 'A page of live records or, with `since`, of what changed, tombstones included',
      access: signedInByToken,
      query: recordQuerySchema,
      reply: documented.page,
      handle: ({ context, caller, query }) => readPage(context.db, caller, kind, query.since),
    }),
    defineRoute({
      method: 'put',
      path: `/${kind}`,
      summary: 'Merge records in, and get each back as it is now stored',
      access: signedInByToken,
      body: recordWriteSchema,
      documentedBody: documented.write,
      bodyLimit: MAX_WRITE_BYTES,
      reply: documented.list,
      refusals: {
        422: '`error.refused` names each record that is invalid, lacks its parent or finds the account full. Nothing was stored.',
      },
      handle: async ({ context, caller, body }) => ({ items: await putRecords(context, caller, kind, body.items) }),
    }),
  ]
}

export const recordRoutes = [
  defineRoute({
    method: 'get',
    path: '/sync',
    summary: "The server's time and epoch, and the latest cursor of each kind of record",
    access: signedInByToken,
    reply: syncHeadSchema,
    handle: async ({ context, caller }) => ({
      ...(await readLatestCursors(context.db, caller)),
      serverTime: context.now().toISOString(),
    }),
  }),
  ...RECORD_KINDS.flatMap(routesOf),
]
