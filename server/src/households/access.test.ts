import { MAX_HOUSEHOLDS, MAX_MEMBERS, RECORD_KINDS } from '@sklyanka/core'
import { eq } from 'drizzle-orm'
import { range } from 'es-toolkit'
import { startInbox } from '../../../dev/inbox'
import { handOverAll } from '../../../dev/partner-simulator'
import { joinHousehold } from '../../../test/support/households'
import { outcomeOf } from '../../../test/support/http-client'
import { importSampleProducts, openPharmacy, signInBuyer } from '../../../test/support/pharmacies'
import { photoForm, smallJpeg } from '../../../test/support/pictures'
import { SAMPLE_RECORDS } from '../../../test/support/record-samples'
import { startTestServer } from '../../../test/support/server'
import { allRoutes } from '../domains'
import type { Route } from '../http'
import { WRONG_TRIES } from '../invitations/codes'
import { households } from './tables'

const SECRET = 'Sekretin'
const CALLERS = ['stranger', 'removed', 'viewer', 'editor', 'owner'] as const

let server, inbox, shop
beforeAll(async () => {
  inbox = await startInbox()
  server = await startTestServer({ SMTP_URL: inbox.smtpUrl })
  await importSampleProducts(server)
  shop = await openPharmacy(server, { inStock: 100 })
})
afterAll(() => Promise.all([server.stop(), inbox.close()]))

async function gatherFamily() {
  const callers = {}
  for (const caller of CALLERS) callers[caller] = await signInBuyer(server)
  const { owner, editor, viewer, removed } = callers
  const { id } = (await owner.post('/households', { name: SECRET })).body
  const other = await server.signIn()
  for (const member of [editor, removed, other]) await joinHousehold(owner, id, member)
  await joinHousehold(owner, id, viewer, { role: 'viewer' })
  await owner.delete(`/households/${id}/members/${removed.user.id}`)

  const names = { name: SECRET, customName: SECRET, title: SECRET }
  const changes = Object.fromEntries(RECORD_KINDS.map(kind => [kind, [{ ...SAMPLE_RECORDS[kind], ...names }]]))
  await owner.post(`/sync?household=${id}`, { changes })
  for (const record of ['/prescriptions/paper', '/cabinet/pack'])
    await owner.post(`${record}/photos?household=${id}`, photoForm('photo', await smallJpeg()))
  const ids = { households: id, members: other.user.id, prescriptions: 'paper', cabinet: 'pack', photos: 'photo' }
  return { id, callers, ids }
}

const patternOf = ({ method, path }: Route) => `${method.toUpperCase()} ${path}`
const isInHousehold = ({ path, query }: Route) => path.startsWith('/households/:id') || !!query?.shape?.household

/** Written apart from the routes, from the rule that an owner manages, an editor writes and a viewer reads. */
function leastRoleFor({ method, path }: Route) {
  if (path.startsWith('/households/:id')) return path.endsWith('/alerts') ? 'viewer' : 'owner'
  return method === 'get' || path === '/sync' ? 'viewer' : 'editor'
}

function expectedOutcome(route: Route, caller: (typeof CALLERS)[number]) {
  if (caller === 'stranger' || caller === 'removed') return '404 not_a_member'
  const leastRole = leastRoleFor(route)
  if (CALLERS.indexOf(caller) < CALLERS.indexOf(leastRole))
    return leastRole === 'owner' ? '403 owner_only' : '403 read_only'
  return patternOf(route) === 'DELETE /households/:id' ? '409 has_members' : 'ok'
}

async function bodyFor(route: Route, caller: string) {
  if (route.uploads) return isInHousehold(route) && photoForm('photo', await smallJpeg())
  const items = [{ ...SAMPLE_RECORDS[route.path.slice(1)], id: caller }]
  const changes = { places: [{ ...SAMPLE_RECORDS.places, id: caller }] }
  const name = isInHousehold(route) ? SECRET : 'Another'
  const fields = { id: caller, lines: [shop.line], name, role: 'viewer', personId: 'child', delayMinutes: 30 }
  return route.body && { items, changes, ...fields }
}

async function call(route: Route, { id, callers, ids }, caller: string) {
  const path = route.path.replace(/(\w+)\/:\w+/g, (_, name) => `${name}/${ids[name] ?? 1}`)
  const read = async () => {
    const [{ judgeAt, ...row }] = await server.db.select().from(households).where(eq(households.id, id))
    return JSON.stringify([row, (await callers.owner.get(`/photos?household=${id}`)).body])
  }
  const before = await read()
  const options = { query: { household: id, personId: '' } }
  const reply = await callers[caller].request(route.method.toUpperCase(), path, await bodyFor(route, caller), options)
  return { outcome: outcomeOf(reply), saw: reply.bytes.includes(SECRET), changed: (await read()) !== before }
}

describe('every route', () => {
  let family
  beforeAll(async () => void (family = await gatherFamily()))
  const named = (routes: Route[]) => routes.map(route => [patternOf(route), route] as const)

  it.each(named(allRoutes.filter(isInHousehold)))('%s goes by the role', async (_, route) => {
    for (const caller of CALLERS) {
      const { outcome, saw, changed } = await call(route, family, caller)
      expect({ caller, outcome }).toEqual({ caller, outcome: expectedOutcome(route, caller) })
      if (outcome !== 'ok') expect({ caller, saw, changed }).toEqual({ caller, saw: false, changed: false })
      if (caller === 'viewer' && !route.path.endsWith('/alerts')) expect(changed).toBe(false)
    }
  })

  const others = allRoutes.filter(route => !isInHousehold(route))
  it.each(named(others))('%s shows and changes nothing of a household that is named to it', async (pattern, route) => {
    const endsLogin = ['DELETE /me', 'POST /auth/sign-out'].includes(pattern)
    const cast = endsLogin ? await gatherFamily() : family
    for (const caller of CALLERS) {
      const isMember = CALLERS.indexOf(caller) >= CALLERS.indexOf('viewer')
      // What a member's deletion changes is in the contract, and the owner's login is what reads the household here.
      if (pattern === 'DELETE /me' ? caller !== 'stranger' : endsLogin && caller === 'owner') continue
      const { saw, changed } = await call(route, cast, caller)
      expect({ caller, saw, changed }).toEqual({
        caller,
        saw: isMember && pattern === 'GET /households',
        changed: false,
      })
    }
  })
})

describe('limits', () => {
  it('stop wrong codes, even when they come at once, and then a right one too', async () => {
    const [owner, guesser] = [await server.signIn(), await server.signIn()]
    const { code } = (await owner.post(`/households/${owner.user.id}/invitations`, { role: 'editor' })).body
    const guesses = range(15).map(guess => guesser.post('/invitations/preview', { code: String(1e14 + guess) }))
    const outcomes = (await Promise.all(guesses)).map(outcomeOf)
    expect(outcomes.filter(outcome => outcome === '400 invalid_invitation')).toHaveLength(WRONG_TRIES.ofAccount)
    expect(outcomeOf(await guesser.post('/invitations/accept', { code }))).toBe('429 too_many_requests')
  })

  it('let one of several who use a code at once join', async () => {
    const owner = await server.signIn()
    const { code } = (await owner.post(`/households/${owner.user.id}/invitations`, { role: 'editor' })).body
    const rivals = await Promise.all(range(4).map(() => server.signIn()))
    const replies = await Promise.all(rivals.map(rival => rival.post('/invitations/accept', { code })))
    expect(replies.map(outcomeOf).sort()).toEqual([...Array(3).fill('400 invalid_invitation'), 'ok'])
  })

  it("hold a household's members and an account's households", async () => {
    const owner = await server.signIn()
    const join = async () => joinHousehold(owner, owner.user.id, await server.signIn())
    for (let count = 1; count < MAX_MEMBERS; count++) await join()
    await expect(join()).rejects.toThrow('too_many_members')
    for (let count = 1; count < MAX_HOUSEHOLDS; count++) await owner.post('/households', {})
    expect(outcomeOf(await owner.post('/households', {}))).toBe('409 too_many_households')
  })
})

it("puts collected packs in the order's household, or in the buyer's own once they are out of it", async () => {
  const [owner, buyer] = [await server.signIn(), await signInBuyer(server)]
  const { id } = await joinHousehold(owner, owner.user.id, buyer)
  const place = async (requestId: string) =>
    (await buyer.post(`/orders?household=${id}`, { id: requestId, lines: [shop.line] })).body.items[0]
  async function collect(order) {
    await shop.partner.confirm(order.id)
    await shop.partner.makeReady(order.id)
    await handOverAll(shop.partner, order)
    return Promise.all([owner, buyer].map(async client => (await client.get('/cabinet')).body.items.length))
  }
  const [first, second] = [await place('first'), await place('second')]
  expect(first.householdId).toBe(id)
  expect((await owner.get('/orders')).body.items).toEqual([])
  expect(await collect(first)).toEqual([1, 0])
  await owner.delete(`/households/${id}/members/${buyer.user.id}`)
  expect(await collect(second)).toEqual([1, 1])
})
