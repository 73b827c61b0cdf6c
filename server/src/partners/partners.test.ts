import { INVENTED_PHARMACIES } from '../../../dev/partner-simulator'
import {
  addPartner,
  openPharmacy,
  placeOrder,
  signInBuyer,
  startServerWithProducts,
} from '../../../test/support/pharmacies'
import type { TestServer } from '../../../test/support/server'
import { partners } from './tables'

const entry = INVENTED_PHARMACIES[0]!

let server: TestServer
beforeAll(async () => void (server = await startServerWithProducts()))
afterAll(() => server.stop())

const onTheMap = async (id?: string) =>
  (await server.guest.get('/pharmacies')).body.items.find((item: { id: string }) => item.id === id)

describe('keys', () => {
  it('are kept nowhere in the clear, and open only the partner routes', async () => {
    const { partner } = await openPharmacy(server)
    const { stdout } = await server.cli('partner', 'list')
    expect(stdout).toContain(`${partner.name}\tactive\tpharmacies: 1\tlast feed: 2`)
    expect(JSON.stringify([stdout, server.logLines, await server.db.select().from(partners)])).not.toContain(
      partner.key,
    )

    expect((await partner.http.get('/orders')).status).toBe(401)
    for (const caller of [server.guest, await server.signIn(), server.withToken(`${partner.key}0`)]) {
      expect((await caller.get('/partner/orders')).status).toBe(401)
    }
  })

  it('are replaced by revoking and adding, which keeps pharmacies and orders', async () => {
    const { partner, pharmacy, line, offerOf } = await openPharmacy(server)
    const order = await placeOrder(await signInBuyer(server), line)
    expect(await server.cli('partner', 'add', partner.name)).toMatchObject({ exitCode: 1, stdout: '' })

    expect((await server.cli('partner', 'revoke', partner.name)).exitCode).toBe(0)
    expect((await partner.http.get('/partner/orders')).status).toBe(401)
    expect(await offerOf()).toBeUndefined()

    const renewed = await addPartner(server, partner.name)
    expect((await renewed.http.get('/partner/pharmacies')).body.items).toEqual([pharmacy])
    expect(await renewed.confirm(order.id)).toMatchObject({ state: 'confirmed' })
  })

  it.each([
    ['add', ' '],
    ['revoke', 'nobody'],
  ])('refuse "partner %s %s"', async (...args) => {
    expect(await server.cli('partner', ...args)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('partner'),
    })
  })
})

describe('the pharmacy feed', () => {
  it('updates by code, and keeps the id and the offers', async () => {
    const { partner, pharmacy, offerOf } = await openPharmacy(server)
    expect(await onTheMap(pharmacy.id)).toMatchObject({ is24h: true, city: 'moscow' })
    const { code, ...moved } = { ...entry, address: 'Новая ул., 1', hours: '9-21' }
    await partner.sendPharmacies([{ code, ...moved }])

    expect(await onTheMap(pharmacy.id)).toEqual({ ...moved, id: pharmacy.id, is24h: false, city: 'moscow' })
    expect(await offerOf()).toBeDefined()
  })

  it('reports bad items and doubtful fields, and keeps the rest', async () => {
    const partner = await addPartner(server)
    const reply = await partner.sendPharmacies([
      { ...entry, code: 'a', name: ' ' },
      { ...entry, code: 'b', lat: entry.lon, lon: entry.lat },
      { ...entry, code: 'c', hours: 'по записи', phone: '000-11-22' },
      { ...entry, code: 'c' },
      { ...entry, code: 'd', hours: '9-18', is24h: true },
    ])
    expect(reply.items).toMatchObject([
      { code: 'c', hours: 'по записи', phone: '000-11-22' },
      { code: 'd', is24h: false },
    ])
    expect(reply.skipped.map(({ line, reason }) => `${line} ${reason}`).join('\n')).toMatch(
      /1 name.*\n2 .*swapped.*\n4 Line 3/,
    )
    expect(reply.warnings.join('\n')).toMatch(/Hours.*line 3.*\n.*area code.*line 3.*\nis24h.*line 5/)
  })

  it("keeps each partner out of the others' pharmacies, whatever their codes", async () => {
    const [{ pharmacy, offerOf }, rival] = [await openPharmacy(server), await openPharmacy(server)]
    const { http } = rival.partner
    expect(rival.pharmacy.code).toBe(pharmacy.code)
    expect((await http.get('/partner/pharmacies')).body.items).toEqual([rival.pharmacy])
    expect((await http.put(`/partner/pharmacies/${pharmacy.id}/offers`, { items: [] })).status).toBe(404)
    expect((await http.delete(`/partner/pharmacies/${pharmacy.id}`)).status).toBe(404)
    expect(await offerOf()).toMatchObject({ inStock: 5 })
  })

  it('removes a pharmacy and its offers, lets its orders finish, and can list it again', async () => {
    const { partner, pharmacy, line, offerOf } = await openPharmacy(server)
    const order = await placeOrder(await signInBuyer(server), line)
    expect((await partner.http.delete(`/partner/pharmacies/${pharmacy.id}`)).status).toBe(204)

    expect([await onTheMap(pharmacy.id), await offerOf()]).toEqual([undefined, undefined])
    expect(await partner.reject(order.id)).toMatchObject({ state: 'rejected' })
    expect((await partner.sendPharmacies([entry])).items).toEqual([pharmacy])
  })
})
