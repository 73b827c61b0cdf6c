import { sql } from 'drizzle-orm'
import { joinHousehold } from '../../../test/support/households'
import { outcomeOf } from '../../../test/support/http-client'
import { sampleItem } from '../../../test/support/schedule-samples'
import { startTestServer } from '../../../test/support/server'
import { inTransaction } from '../database'

let server
beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.stop())

const TABLES = [
  'users',
  'sessions',
  'deleted_accounts',
  'households',
  'members',
  'departures',
  'invitations',
  'records',
]

/** Gives the function that puts the database back under the running server. */
async function backUp() {
  const run = (statements: string[]) =>
    inTransaction(server.db, async tx => {
      for (const statement of statements) await tx.execute(sql.raw(statement))
    })
  const copying = TABLES.map(name => `create table backup.${name} as table ${name}`)
  await run(['drop schema if exists backup cascade', 'create schema backup', ...copying])
  return async () => {
    await run(TABLES.flatMap(name => [`delete from ${name}`, `insert into ${name} table backup.${name}`]))
    await server.runJobs()
  }
}

async function family(role = 'editor') {
  const [anna, boris] = [await server.signIn(), await server.signIn()]
  const { id } = (await anna.post('/households', {})).body
  await joinHousehold(anna, id, boris, { role })
  await anna.put(`/cabinet?household=${id}`, { items: [sampleItem()] })
  const memberPath = ({ user }) => `/households/${id}/members/${user.id}`
  const cabinetFor = async client => (await client.get(`/cabinet?household=${id}`)).body
  const rolesOf = (...clients) =>
    Promise.all(clients.map(async one => (await one.get('/households')).body.items.find(it => it.id === id)?.role))
  return { anna, boris, id, memberPath, cabinetFor, rolesOf }
}

describe('after a restore', () => {
  it('a member who was removed since stays out, and can be invited again', async () => {
    const { anna, boris, id, memberPath, cabinetFor } = await family()
    for (let round = 0; round < 2; round++) {
      const restore = await backUp()
      await anna.delete(memberPath(boris))
      await restore()
      expect(await cabinetFor(boris)).toMatchObject({ error: { departure: 'removed' } })

      await joinHousehold(anna, id, boris)
      await backUp().then(restoreLater => restoreLater())
      expect((await cabinetFor(boris)).items).toHaveLength(1)
    }
  })

  it("neither a removed member's invitation nor a withdrawn one works again", async () => {
    const { anna, id, memberPath } = await family()
    const guest = await server.signIn()
    const invite = async () => (await anna.post(`/households/${id}/invitations`, { role: 'editor' })).body.code
    const [used, withdrawn] = [await invite(), await invite()]
    const restore = await backUp()
    await guest.post('/invitations/accept', { code: used })
    await anna.delete(memberPath(guest))
    await anna.delete(`/households/${id}/invitations`)
    await restore()
    for (const code of [used, withdrawn])
      expect(outcomeOf(await guest.post('/invitations/accept', { code }))).toBe('400 invalid_invitation')
  })

  it.each(['left', 'deleted their account'])('a household stays with its heir, whose owner has %s', async how => {
    const { anna, boris, memberPath, cabinetFor } = await family('viewer')
    const restore = await backUp()
    await anna.put(memberPath(boris), { role: 'owner' })
    await anna.delete(how === 'left' ? memberPath(anna) : '/me')
    await server.runJobs()
    await restore()
    expect((await cabinetFor(anna)).items).toBeUndefined()
    expect((await cabinetFor(boris)).items).toHaveLength(1)
    expect((await boris.get('/households')).body.items[1].role).toBe('owner')
  })

  it('a member has the role that they were given last, however often it has changed', async () => {
    const { anna, boris, id, memberPath, rolesOf } = await family()
    for (const roles of [['viewer'], ['editor'], ['viewer', 'editor'], ['viewer', 'editor', 'viewer']]) {
      const restore = await backUp()
      for (const role of roles) await anna.put(memberPath(boris), { role })
      await restore()
      expect(await rolesOf(anna, boris)).toEqual(['owner', roles.at(-1)])
    }
    expect(outcomeOf(await boris.put(`/cabinet?household=${id}`, { items: [sampleItem()] }))).toBe('403 read_only')
  })

  it('a household that has changed hands twice is with its last owner', async () => {
    const { anna, boris, id, memberPath, rolesOf } = await family('viewer')
    const vera = await server.signIn()
    await joinHousehold(anna, id, vera)
    const restore = await backUp()
    await anna.put(memberPath(vera), { role: 'owner' })
    await vera.put(memberPath(boris), { role: 'owner' })
    await boris.put(memberPath(anna), { role: 'viewer' })
    await restore()
    expect(await rolesOf(anna, boris, vera)).toEqual(['viewer', 'owner', 'editor'])
  })

  it('a household whose new owner joined after the backup passes to its earliest editor', async () => {
    const { anna, boris, id, memberPath, rolesOf } = await family()
    const vera = await server.signIn()
    const restore = await backUp()
    await joinHousehold(anna, id, vera)
    await anna.put(memberPath(vera), { role: 'owner' })
    await vera.put(memberPath(anna), { role: 'viewer' })
    await restore()
    expect(await rolesOf(anna, boris, vera)).toEqual(['viewer', 'owner', undefined])
  })

  it("a demoted member's invitation does not make them an editor again", async () => {
    const { anna, id, memberPath } = await family()
    const guest = await server.signIn()
    const { code } = (await anna.post(`/households/${id}/invitations`, { role: 'editor' })).body
    const restore = await backUp()
    await guest.post('/invitations/accept', { code })
    await anna.put(memberPath(guest), { role: 'viewer' })
    await restore()
    expect(outcomeOf(await guest.post('/invitations/accept', { code }))).toBe('400 invalid_invitation')
  })

  it('a household that was erased since is erased again', async () => {
    const { anna, boris, id, memberPath, cabinetFor } = await family()
    const restore = await backUp()
    await anna.delete(memberPath(boris))
    await anna.delete(`/households/${id}`)
    await restore()
    expect(await cabinetFor(anna)).toMatchObject({ error: { departure: 'left' } })
    expect((await server.db.execute(sql`select 1 from records where household_id = ${id}`)).rows).toEqual([])
  })
})
