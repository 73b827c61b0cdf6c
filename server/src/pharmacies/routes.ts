import { CITIES, citySchema, districtSchema, MOSCOW, pharmacySchema, searchDistricts } from '@sklyanka/core'
import { z } from 'zod'
import { defineRoute, guest } from '../http'
import { sharedReply } from '../http/large-reply'
import { untilMapChanges } from './map-cache'
import { listPharmacies, toPharmacy } from './queries'
import { cityMap, districts } from './tables'

const pharmaciesReply = untilMapChanges(async db => sharedReply({ items: (await listPharmacies(db)).map(toPharmacy) }))

const allDistricts = untilMapChanges(async db => await db.select().from(districts))

const citiesReply = untilMapChanges(async db => {
  const outline = (await db.select().from(cityMap))[0]?.moscowOutline ?? undefined
  return sharedReply({ items: CITIES.map(city => (city.code === MOSCOW ? { ...city, outline } : city)) })
})

export const mapRoutes = [
  defineRoute({
    method: 'get',
    path: '/pharmacies',
    summary: 'Every pharmacy. The phone finds the nearest itself. Honours If-None-Match',
    access: guest,
    reply: z.object({ items: z.array(pharmacySchema) }),
    handle: async ({ context, response }) => (await pharmaciesReply(context))(response),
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
    handle: async ({ context, response }) => (await citiesReply(context))(response),
  }),
]
