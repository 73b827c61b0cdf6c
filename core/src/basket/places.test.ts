import { readFileSync } from 'node:fs'
import fc from 'fast-check'
import { lacksSharedFile, sharedFile } from '../../../test/support/shared-files'
import { CITIES } from '../pharmacies'
import { metresBetween } from './distance'
import { searchLandmarks } from './landmarks'
import { cityCodeAt } from './locate-city'

const [moscow, petersburg] = CITIES
const KHIMKI = { lat: 55.889, lon: 37.445 }
const ZELENOGRAD = { lat: 55.9929, lon: 37.2136 }
const degrees = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map(value => value / 1e4)
const withOutline = coordinates => [{ ...moscow, outline: { type: 'MultiPolygon', coordinates } }, ...CITIES.slice(1)]

describe('distance', () => {
  it('is 634 km from Moscow to Saint Petersburg', () => {
    expect(Math.round(metresBetween(moscow, petersburg) / 1000)).toBe(634)
  })

  it('is the same both ways, and no detour is shorter', () => {
    const point = fc.record({ lat: degrees(-90, 90), lon: degrees(-180, 180) })
    fc.assert(
      fc.property(point, point, point, (a, b, c) => {
        expect(metresBetween(a, a)).toBe(0)
        expect(metresBetween(a, b)).toBe(metresBetween(b, a))
        expect(metresBetween(a, c)).toBeLessThanOrEqual(metresBetween(a, b) + metresBetween(b, c) + 2)
      }),
    )
  })
})

describe('the city of a point', () => {
  it('goes by centres where there is no outline', () => {
    expect(CITIES.map(city => cityCodeAt({ ...city, lat: city.lat + 0.1 }, CITIES))).toEqual(
      CITIES.map(city => city.code),
    )
    expect(cityCodeAt(ZELENOGRAD, CITIES)).toBe('moscow')
    expect(cityCodeAt({ lat: 56.86, lon: 35.9 }, CITIES)).toBe('other')
  })

  it('follows an outline with a hole and an exclave', () => {
    const diamond = (lon, reach) => [
      [lon - reach, 0],
      [lon, reach],
      [lon + reach, 0],
      [lon, -reach],
      [lon - reach, 0],
    ]
    const [outer, hole] = [3.00005, 1.00005]
    const cities = withOutline([[diamond(0, outer), diamond(0, hole)], [diamond(5, hole)]])
    fc.assert(
      fc.property(degrees(-4, 4), degrees(-4, 7), (lat, lon) => {
        const from = centre => Math.abs(lon - centre) + Math.abs(lat)
        const isInside = (from(0) < outer && from(0) > hole) || from(5) < hole
        expect(cityCodeAt({ lat, lon }, cities)).toBe(isInside ? 'moscow' : 'other')
      }),
      { numRuns: 1000 },
    )
  })

  it.skipIf(lacksSharedFile('data/moscow/districts.geojson'))('tells far Zelenograd from near Khimki', () => {
    const { features } = JSON.parse(readFileSync(sharedFile('data/moscow/districts.geojson'), 'utf8'))
    const cities = withOutline(
      features.flatMap(({ geometry }) => (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates)),
    )
    expect([moscow, ZELENOGRAD, KHIMKI].map(point => cityCodeAt(point, cities))).toEqual(['moscow', 'moscow', 'other'])
  })
})

describe('a typed place', () => {
  const districts = ['Арбат', 'Тверской', 'Щукино'].map(name => ({ id: name, name, okrug: '', okrugAbbr: '' }))
  const pharmacies = ['ул. Арбат, 12', 'ул. Арбат, 30', 'ул. Арбат, 30', '111141, г. Москва, Зелёный просп., 5'].map(
    address => ({
      address,
    }),
  )

  it.each([
    ['', ['Арбат', 'Тверской', 'Щукино']],
    ['щу', ['Щукино']],
    ['г. Москва, улица Арбат, д. 30', ['Арбат', 'ул. Арбат, 30', 'ул. Арбат, 12']],
    ['зеленый проспект 77к2', ['Зелёный просп., 5']],
    ['Невский', []],
  ])('"%s" finds %j', (typed, names) => {
    expect(searchLandmarks(districts, pharmacies, typed).map(place => place.name)).toEqual(names)
  })
})
