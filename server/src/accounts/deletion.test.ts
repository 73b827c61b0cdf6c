import { appendFile, readFile, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { RECORD_KINDS } from '@sklyanka/core'
import { sql } from 'drizzle-orm'
import { photoForm, smallJpeg } from '../../../test/support/pictures'
import { SAMPLE_RECORDS } from '../../../test/support/record-samples'
import { startTestServer, type SignedInClient, type TestServer } from '../../../test/support/server'
import { keyedHash } from '../keyed-hash'
import { issueCode } from './codes'
import { idHashOf } from './users'

// The pharmacy must see the cancellation, so an order loses its buyer instead.
// Its foreign key blocks the deletion otherwise.
const detachedTables = ['orders']

let server: TestServer

beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.stop())

/** Tables that name a user, or point at a user's rows, but that no chain of cascades from `users` reaches. */
async function tablesThatOutliveTheirUser() {
  const { rows } = await server.db.execute<{ name: string }>(sql`
    with recursive cleared (oid) as (
      select 'users'::regclass::oid
      union
      select conrelid from pg_constraint join cleared on confrelid = cleared.oid where confdeltype = 'c'
    )
    select relname as name from pg_class
    where relkind in ('r', 'p', 'm') and relnamespace = 'public'::regnamespace and oid not in (table cleared) and (
      exists (select from pg_attribute where attrelid = pg_class.oid and attname ~ '(user|owner|buyer|auth|session)_id')
      or exists (select from pg_constraint where conrelid = pg_class.oid and confrelid in (table cleared))
    )
    order by relname`)
  return rows.map(row => row.name)
}

/** Searches every column of every table in the catalogue. */
async function tablesMentioning({ user }: SignedInClient) {
  const traces = [user.id, user.authId, keyedHash(server.context.secret, 'address', user.authId)].join('|')
  const { rows: tables } = await server.db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by tablename`,
  )
  const mentioning = []
  for (const { name } of tables) {
    const { rows } = await server.db.execute(
      sql`select 1 from ${sql.identifier(name)} whole where whole::text ~ ${traces}`,
    )
    if (rows.length) mentioning.push(name)
  }
  return mentioning
}

const deletionList = () => join(server.context.settings.DATA_DIR, 'deleted-accounts')
const checkPack = (phone: SignedInClient) => phone.get('/checks?gtin=4600000000012&batch=A123')

async function signInWithData() {
  const phone = await server.signIn()
  for (const kind of RECORD_KINDS) await phone.put(`/${kind}`, { items: [SAMPLE_RECORDS[kind]] })
  await phone.post('/prescriptions/paper/photos', photoForm('photo', await smallJpeg()))
  await checkPack(phone)
  await issueCode(server.context, phone.user.authId, '192.0.2.1', async () => 'sent')
  await server.runJobs()
  return phone
}

describe('deleting an account', () => {
  it("leaves no trace of the user in any table, and leaves other users' rows", async () => {
    const [leaving, staying] = [await signInWithData(), await signInWithData()]
    const tablesInUse = await tablesMentioning(leaving)
    expect(tablesInUse).toEqual(
      expect.arrayContaining(['users', 'sessions', 'sign_in_codes', 'checks', 'records', 'photos']),
    )

    // This check is still in the write buffer when the account goes.
    await checkPack(leaving)
    expect((await leaving.delete('/me')).status).toBe(204)
    await server.runJobs()

    expect(await tablesMentioning(leaving)).toEqual([])
    expect(await tablesMentioning(staying)).toEqual(tablesInUse)
  })

  it('is done again under a running server whose database has gone back to before it', async () => {
    const [returned, staying] = [await signInWithData(), await server.signIn()]
    await appendFile(deletionList(), `half a li\n${idHashOf(returned.user.id)}\n`)
    await server.runJobs()
    expect(await tablesMentioning(returned)).toEqual([])
    expect((await returned.get('/me')).body.error.code).toBe('account_deleted')
    expect((await staying.get('/me')).status).toBe(200)
  })

  it('is listed also on a machine that had no part in it', async () => {
    const phone = await server.signIn()
    await phone.delete('/me')
    await rm(deletionList())
    await server.runJobs()
    expect(await readFile(deletionList(), 'utf8')).toContain(`${idHashOf(phone.user.id)}\n`)
  })

  it("reaches every table that can hold a user's rows", async () => {
    expect(await tablesThatOutliveTheirUser()).toEqual(detachedTables)
  })

  it('would be caught missing a table added later', async () => {
    await server.db.execute(sql`create table wishes (user_id uuid)`)
    await server.db.execute(sql`create table visits (login uuid references sessions on delete set null)`)
    onTestFinished(async () => void (await server.db.execute(sql`drop table wishes, visits`)))
    expect(await tablesThatOutliveTheirUser()).toEqual([...detachedTables, 'visits', 'wishes'])
  })
})
