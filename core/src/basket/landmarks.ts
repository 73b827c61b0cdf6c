import { sortBy, uniqBy } from 'es-toolkit'
import { z } from 'zod'
import { type District, type Pharmacy, searchDistricts } from '../pharmacies'
import { type Address, readStreetAddress, readKnownAddress, streetAddress } from './address'

export const metroStationSchema = z.object({ name: z.string(), lat: z.number(), lon: z.number() })
export type MetroStation = z.infer<typeof metroStationSchema>

/** A place to measure distances from. Only a district has an okrug. */
export type Landmark = District & { isStation?: boolean }

interface KnownPlaces {
  districts: readonly District[]
  stations: readonly MetroStation[]
  pharmacies: readonly Pharmacy[]
}

const MOST_OF_A_KIND = 20
const METRO_WORDS = /(^|[\s,])((ст|м)\.|(станция|метро|м)(?=[\s,])|метро$)/gi
/** People say "улица Бакулева" for "улица Академика Бакулева". */
const TITLE = /^(академика|адмирала|генерала|маршала)$/

const landmarkAt = ({ lat, lon }: MetroStation | Pharmacy, id: string, name: string): Landmark => ({
  id,
  name,
  okrug: '',
  okrugAbbr: '',
  lat,
  lon,
})

/** A known address may shorten "Большая" to "Б.". */
const meansWord = (typed: string, word: string) =>
  /^\d/.test(typed) ? typed === word : word.startsWith(typed) || (word === typed[0] && /^(больш|мал)/.test(typed))

function nearestAddresses(pharmacies: readonly Pharmacy[], typed: Address): Landmark[] {
  if (!typed.words.some(word => /^\D{3}/.test(word))) return []
  const onStreet = pharmacies
    .map(pharmacy => ({ pharmacy, ...readKnownAddress(pharmacy.address) }))
    .filter(({ words }) => typed.words.every(start => words.some(word => meansWord(start, word))))

  const gapTo = ({ house = Number.MAX_SAFE_INTEGER }: Address) => Math.abs(house - (typed.house ?? 0))
  const nearestFirst = sortBy(onStreet, [
    ({ kind = typed.kind }) => Number(kind !== (typed.kind ?? kind)),
    ({ words }) => words.filter(word => !TITLE.test(word)).length,
    ({ words }) => typed.words.filter(word => !words.includes(word) && !words.includes(word[0] ?? '')).length,
    gapTo,
  ])
  return uniqBy(nearestFirst, ({ words, kind, house }) => [...[...words].sort(), kind, house].join())
    .slice(0, MOST_OF_A_KIND)
    .map(({ pharmacy }) => landmarkAt(pharmacy, pharmacy.address, streetAddress(pharmacy.address)))
}

/**
 * The districts, metro stations and addresses that match what was typed. There is no geocoder, so the only addresses
 * that we can place are the pharmacies' own: the nearest house number on that street comes first.
 */
export function searchLandmarks({ districts, stations, pharmacies }: KnownPlaces, query: string): Landmark[] {
  if (!query.trim()) return searchDistricts(districts, '')
  const name = query.replace(METRO_WORDS, ' ')
  const asLandmarks = stations.map(one => ({
    ...landmarkAt(one, `metro ${one.name} ${one.lat}`, one.name),
    isStation: true,
  }))
  const named = searchDistricts(asLandmarks, name).slice(0, MOST_OF_A_KIND)
  if (name !== query && named.length > 0) return named

  const typed = readStreetAddress(query)
  const addresses = nearestAddresses(pharmacies, typed)
  const around = searchDistricts(districts, typed.words.join(' ') || query)
  return typed.house === undefined ? [...around, ...named, ...addresses] : [...addresses, ...around, ...named]
}
