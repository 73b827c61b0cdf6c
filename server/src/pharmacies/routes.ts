import { CITIES, citySchema, districtSchema, MOSCOW, pharmacySchema, searchDistricts } from '@sklyanka/core'
import { z } from 'zod'
import { defineRoute, guest, RawJson } from '../http'
import { untilMapChanges } from './map-cache'
import { listPharmacies, toPharmacy } from './queries'
import { cityMap, districts } from './tables'

const asJson = (reply: object) => new RawJson(Buffer.from(JSON.stringify(reply)))

const pharmaciesReply = untilMapChanges(async db => asJson({ items: (await listPharmacies(db)).map(toPharmacy) }))

const allDistricts = untilMapChanges(async db => await db.select().from(districts))

const citiesReply = untilMapChanges(async db => {
  const outline = (await db.select().from(cityMap))[0]?.moscowOutline ?? undefined
  return asJson({ items: CITIES.map(city => (city.code === MOSCOW ? { ...city, outline } : city)) })
})

export const mapRoutes = [
  defineRoute({
    method: 'get',
    path: '/pharmacies',
    summary: 'Every pharmacy. The phone finds the nearest itself. Honours If-None-Match',
    access: guest,
    reply: z.object({ items: z.array(pharmacySchema) }),
    cacheable: true,
    handle: ({ context }) => pharmaciesReply(context),
  }),
  defineRoute({
    method: 'get',
    path: '/districts',
    summary: "Moscow's districts by name or okrug, best match first. Without q, all of them",
    access: guest,
    query: z.object({ q: z.string().max(200).default('') }),
    reply: z.object({ items: z.array(districtSchema) }),
    handle: async ({ context, query }) => ({ items: searchDistricts(await allDistricts(context), query.q) }),
  }),
  defineRoute({
    method: 'get',
    path: '/cities',
    summary: "The cities, with Moscow's outline so that the phone can place itself. Honours If-None-Match",
    access: guest,
    reply: z.object({ items: z.array(citySchema) }),
    cacheable: true,
    handle: ({ context }) => citiesReply(context),
  }),
]
