import { uniqBy } from 'es-toolkit'
import { type District, type Pharmacy, searchDistricts } from '../pharmacies'

/** A place to measure distances from. An address has no okrug. */
export type Landmark = District

const MOST_ADDRESSES = 20
const FEWEST_STREET_LETTERS = 3
const ADDRESS_WORDS = new Set(
  `г город москва ул улица пр пр-т пр-кт просп проспект пер переулок ш шоссе б-р бул бульвар пл площадь наб набережная
  пр-д проезд д дом к корп корпус с стр строение кв`.split(/\s+/),
)

/** Without the postcode and "г. Москва", which push the street out of a short label. */
export const streetAddress = (address: string): string =>
  address.replace(/^(\d{6}[,\s]+)?((г\.?|город)\s*)?москва\s*,\s*/i, '') || address

/**
 * Districts that match what was typed, then addresses on that street. There is no geocoder, so the only addresses
 * that we can place are the pharmacies' own.
 */
export function searchLandmarks(
  districts: readonly District[],
  pharmacies: readonly Pharmacy[],
  query: string,
): Landmark[] {
  const words = query
    .toLowerCase()
    .split(/[\s.,]+/)
    .filter(word => word && !ADDRESS_WORDS.has(word))
  const street = words.filter(word => !/\d/.test(word)).join(' ')
  // With no letters in it, a query would match everything.
  if ((street.match(/[a-zа-яё]/g) ?? []).length < FEWEST_STREET_LETTERS) return searchDistricts(districts, query)

  const addresses = uniqBy(pharmacies, pharmacy => pharmacy.address).map(({ address, lat, lon }) => ({
    id: address,
    name: streetAddress(address),
    okrug: '',
    okrugAbbr: '',
    lat,
    lon,
  }))
  const onStreet = searchDistricts(addresses, street)
  const sameHouseFirst = new Set([...searchDistricts(onStreet, words.join(' ')), ...onStreet])
  return [...searchDistricts(districts, street), ...[...sameHouseFirst].slice(0, MOST_ADDRESSES)]
}
