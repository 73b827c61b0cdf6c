import { randomUUID } from 'node:crypto'
import { DAY_MS, MOSCOW, RECORD_KINDS, toInstant } from '@sklyanka/core'
import { INVENTED_PHARMACIES } from '../../dev/partner-simulator'
import { SAMPLE_PACKS } from '../../dev/sample-data/packs'
import { issueCode } from '../../server/src/accounts/codes'
import type { Route } from '../../server/src/http'
import { quotaCounters } from '../../server/src/quotas/tables'
import type { Environment } from '../../server/src/settings'
import { joinHousehold } from '../support/households'
import { openPharmacy, placeOrder, signInBuyer } from '../support/pharmacies'
import { photoForm, smallJpeg } from '../support/pictures'
import { SAMPLE_RECORDS } from '../support/record-samples'
import { startServerOn } from '../support/server'

export type Server = Awaited<ReturnType<typeof startServerOn>>

/** Values that the server will recognise, by the name of the field or parameter that takes them. */
export type KnownValues = Record<string, unknown[] | undefined>

export const UNLIMITED_RATE = { RATE_LIMIT_PER_MINUTE: '100000000', SIGN_IN_CODES_PER_CALLER: '1000000' }

export async function whileServing<Result>(environment: Environment, work: (server: Server) => Promise<Result>) {
  const server = await startServerOn(environment)
  return work(server).finally(server.stop)
}

/** A buyer with one record of each kind. `name` stands in each of them that has a name. */
export async function signInWithRecords(server: Server, name = 'Testolin') {
  const buyer = await signInBuyer(server)
  for (const kind of RECORD_KINDS)
    await buyer.put(`/${kind}`, { items: [{ ...SAMPLE_RECORDS[kind], name, customName: name, title: name }] })
  return buyer
}

/** A user and a partner who own something of everything that a route can name. */
export async function gatherCast(server: Server) {
  const buyer = await signInWithRecords(server)
  const { prescriptions, cabinet, schedules } = SAMPLE_RECORDS
  for (const record of [`/prescriptions/${prescriptions.id}`, `/cabinet/${cabinet.id}`])
    await buyer.post(`${record}/photos`, photoForm('photo', await smallJpeg()))

  const { partner, pharmacy, line } = await openPharmacy(server, { inStock: 100 })
  const [pending, ready] = [await placeOrder(buyer, line), await placeOrder(buyer, line)]
  await partner.confirm(ready.id)
  await partner.makeReady(ready.id)

  const newcomer = { address: [`${randomUUID()}@example.com`], code: [] as string[] }
  await issueCode(server.context, newcomer.address[0]!, 'cast', async code => {
    newcomer.code.push(code)
    return 'sent'
  })

  // The wrong codes of earlier bad requests may have used up this network's tries.
  await server.db.delete(quotaCounters)
  const relative = await server.signIn()
  await joinHousehold(buyer, buyer.user.id, relative)
  const further = (await buyer.post('/households', {})).body
  const invitation = (await relative.post(`/households/${relative.user.id}/invitations`, { role: 'editor' })).body

  const { gtin, batch, product } = SAMPLE_PACKS.approved
  const { lat, lon } = INVENTED_PHARMACIES[0]!
  const idsByCollection: KnownValues = {
    products: [product.id],
    prescriptions: [prescriptions.id],
    cabinet: [cabinet.id],
    photos: ['photo'],
    households: [buyer.user.id, further.id],
    members: [relative.user.id],
    pharmacies: [pharmacy.id],
    orders: [pending.id, ready.id],
  }
  const fields: KnownValues = {
    ...newcomer,
    code: [...newcomer.code, invitation.code],
    household: [buyer.user.id],
    personId: [SAMPLE_RECORDS.people.id],
    id: ['photo', 'second', 'third', 'fourth'],
    itemId: [cabinet.id],
    scheduleId: [schedules.id],
    productId: [product.id],
    pharmacyId: [pharmacy.id],
    gtin: [gtin],
    batch: [batch],
    q: [product.tradeName],
    qty: [line.qty],
    price: [line.price],
    lat: [lat],
    lon: [lon],
    city: [MOSCOW],
    exact: ['true'],
    pickupCode: [ready.pickupCode],
    holdUntil: [toInstant(Date.now() + DAY_MS)],
    refreshToken: [buyer.refreshToken],
    formerRefreshToken: [buyer.refreshToken],
  }
  return {
    fields,
    /** A parameter is an id in the collection that stands before it. */
    pathOf: (route: Route, choose: (ids: unknown[]) => unknown = ([id]) => id) =>
      route.path.replace(/(\w+)\/:\w+/g, (_, name: string) => `${name}/${choose(idsByCollection[name] ?? ['1'])}`),
    tokenFor: ({ access }: Route) => (access.scheme === 'partnerKey' ? partner.key : buyer.accessToken),
    tokens: [partner.key, buyer.accessToken, buyer.refreshToken],
  }
}

export type Cast = Awaited<ReturnType<typeof gatherCast>>
