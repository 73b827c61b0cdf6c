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
  const stations = ['Арбатская', 'Улица 1905 года', 'Щукинская'].map(name => ({ name }))
  const pharmacies = [
    'ул. Арбат, 12',
    'ул. Арбат, 30',
    'Арбат ул. 30 корп.1',
    '111141, г. Москва, Зелёный просп., 5',
    'Ленинский пр-т, д. 12',
    'Ленинский пр-т, д. 99',
    'просп. Ленинский, д. 123',
    'Ленинский р-н, г. Московский, д. 120',
    'улица 1905 года, д.19',
    'улица 1905 года, д.4',
    'ул. 3-я Парковая, д.24',
    'Парковая 13-я ул. 3',
    'бульв. Измайловский, д.22, пом.1',
    'Измайловский проспект, д. 61',
    'Черемушкинская Б. ул. 6А',
    'Зеленоград, корп. 1106',
    'Зеленоград, корп. 405',
  ].map(address => ({ address }))
  const found = typed => searchLandmarks({ districts, stations, pharmacies }, typed).map(place => place.name)

  it.each([
    ['', ['Арбат', 'Тверской', 'Щукино']],
    ['щу', ['Щукино', 'Щукинская']],
    ['м. арбат', ['Арбатская']],
    ['станция метро Щукинская', ['Щукинская']],
    ['г. Москва, улица Арбат, д. 30', ['ул. Арбат, 30', 'ул. Арбат, 12', 'Арбат']],
    ['зеленый проспект 77к2', ['Зелёный просп., 5']],
    ['Невский', []],
  ])('"%s" finds %j', (typed, names) => {
    expect(found(typed)).toEqual(names)
  })

  it.each([
    ['Ленинский проспект 120', 'просп. Ленинский, д. 123'],
    ['Ленинский проспект, д. 99, кв. 12', 'Ленинский пр-т, д. 99'],
    ['119421, Москва, ленинский 99-12', 'Ленинский пр-т, д. 99'],
    ['улица 1905 года', 'Улица 1905 года'],
    ['ул 1905 года 17', 'улица 1905 года, д.19'],
    ['3 парковая 3', 'ул. 3-я Парковая, д.24'],
    ['Измайловский пр-т 22', 'Измайловский проспект, д. 61'],
    ['Большая Черёмушкинская 8', 'Черемушкинская Б. ул. 6А'],
    ['Зеленоград к1100', 'Зеленоград, корп. 1106'],
  ])('"%s" leads with %s', (typed, name) => {
    expect(found(typed)[0]).toBe(name)
  })

  it('leads with the nearest house number, whatever follows it', () => {
    const house = fc.integer({ min: 1, max: 300 })
    const tail = fc.constantFrom('', 'А', '/2', 'к3', ' корп. 2', ', стр. 1, кв. 5', ', подъезд 4')
    fc.assert(
      fc.property(fc.array(fc.tuple(house, tail), { minLength: 1 }), house, tail, (houses, typed, rest) => {
        const known = houses.map(([lat, more]) => ({ lat, address: `ул. Новая, д. ${lat}${more}` }))
        const [first] = searchLandmarks({ districts, stations, pharmacies: known }, `новая улица ${typed}${rest}`)
        expect(Math.abs(first.lat - typed)).toBe(Math.min(...known.map(({ lat }) => Math.abs(lat - typed))))
      }),
    )
  })
})
