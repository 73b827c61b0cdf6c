import { readFileSync } from 'node:fs'
import { citySchema, pharmacySchema, readOpeningHours, readPharmacyPhones, type Pharmacy } from '@sklyanka/core'
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon'
import { parse } from 'csv-parse/sync'
import { addPartner } from '../../../test/support/pharmacies'
import { startTestServer, type TestServer } from '../../../test/support/server'
import { lacksSharedFile, sharedFile } from '../../../test/support/shared-files'

const PHARMACIES = 'data/moscow/pharmacies-2013.csv'
const DISTRICTS = 'data/moscow/districts.geojson'

let server: TestServer
beforeEach(async () => void (server = await startTestServer()))
afterEach(() => server.stop())

const listed = async (path: string, query = {}) => (await server.guest.get(path, { query })).body.items
const runImport = async (kind: string, path: string, ...options: string[]) =>
  JSON.parse((await server.cli('import', kind, path, '--json', ...options)).stdout)

async function isInMoscow() {
  const { outline } = citySchema.parse((await listed('/cities'))[0])
  return ({ lat, lon }: { lat: number; lon: number }) => booleanPointInPolygon([lon, lat], outline!)
}

describe('import pharmacies', () => {
  it("reads a spreadsheet's file, skips its bad rows, and hands its pharmacies to a partner later", async () => {
    const rows = [
      'Название;Адрес;Широта;Долгота;Телефон;Режим работы;Круглосуточно;Город',
      'Первая;Улица, 1;55,75;37,61;;;ДА;г. Москва',
      'Вторая;Улица, 2;55.79;49.12;;9-18;;',
      'Третья;Улица, 3;север;37.6;;;;',
      'Четвёртая;Улица, 4;55.7;37.6;;;иногда;',
      'Пятая;Улица, 5;55.7;37.6;;;;Казань',
    ]
    const file = await server.writeFile('pharmacies.csv', rows.join('\r\n'))
    await runImport('pharmacies', file, '--dry-run')
    expect(await server.cli('import', 'pharmacies', file, '--partner', 'Сеть')).toMatchObject({ exitCode: 1 })
    expect(await listed('/pharmacies')).toEqual([])

    expect(await runImport('pharmacies', file)).toMatchObject({
      read: 5,
      stored: 2,
      skipped: [{ line: 4 }, { line: 5 }, { line: 6 }],
    })
    const pharmacies = await listed('/pharmacies')
    expect(pharmacies).toMatchObject([
      { lat: 55.75, is24h: true, city: 'moscow' },
      { is24h: false, city: 'kazan' },
    ])

    const partner = await addPartner(server, 'Сеть')
    await runImport('pharmacies', file, '--partner', 'Сеть')
    expect(await listed('/pharmacies')).toEqual(pharmacies)
    expect((await partner.http.get('/partner/pharmacies')).body.items).toMatchObject(pharmacies)
  })

  it.skipIf(lacksSharedFile(PHARMACIES))("takes all of Moscow's 3,355, and serves them cheaply", async () => {
    expect(await runImport('pharmacies', sharedFile(PHARMACIES))).toMatchObject({
      read: 3355,
      stored: 3355,
      skipped: [],
    })
    const { body, headers } = await server.guest.get('/pharmacies')
    const pharmacies = pharmacySchema.strict().array().parse(body.items)
    const published: Record<string, string>[] = parse(readFileSync(sharedFile(PHARMACIES)), { columns: true })
    expect(pharmacies.map(({ is24h }) => is24h)).toEqual(published.map(({ is24h }) => is24h === 'true'))

    const withHours = pharmacies.filter(({ hours }) => hours)
    const understood = withHours.filter(({ hours }) => readOpeningHours(hours))
    expect([withHours.length, understood.length]).toEqual([421, 419])
    understood.filter(({ is24h }) => !is24h).forEach(expectHoursAsWritten)
    for (const { phone } of pharmacies) {
      for (const { dial = '' } of readPharmacyPhones(phone))
        expect(phone.replace(/[\s()-]/g, '')).toContain(dial.slice(2))
    }

    await runImport('pharmacies', sharedFile(PHARMACIES))
    const asPhonesAsk = { 'if-none-match': headers.get('etag')!, 'cache-control': 'max-age=0' }
    expect(headers.get('content-encoding')).toBe('gzip')
    expect((await server.guest.get('/pharmacies', { headers: asPhonesAsk })).status).toBe(304)
  })
})

/** A second, naive reading, which is enough for this file: each day has the numbers that follow its name or range. */
function expectHoursAsWritten({ hours }: Pharmacy) {
  const days = ['пн', 'вт', 'ср', 'чт', 'пт', 'сб', 'вс']
  const written: number[][] = days.map(() => [])
  for (const [, names = '', times = ''] of hours
    .toLowerCase()
    .replace('суб', 'сб')
    .matchAll(/(\D+)((?:[\d:. -]|до)+)/g)) {
    const named = days.flatMap((day, index) => (names.includes(day) ? index : []))
    written.fill(times.match(/\d+/g)?.map(Number).filter(Boolean) ?? [], named[0] ?? 7, (named.at(-1) ?? 7) + 1)
  }
  const numbersOf = (minute: number) => [Math.floor(minute / 60), minute % 60].filter(Boolean)
  const read = readOpeningHours(hours)?.map(spans => spans.flatMap(({ from, to }) => [from, to].flatMap(numbersOf)))
  expect({ hours, week: read }).toEqual({ hours, week: written })
}

describe('import districts', () => {
  const square = (name: string, west: number) => ({
    properties: { NAME: name },
    geometry: {
      type: 'Polygon',
      coordinates: [
        [
          [west, 55],
          [west + 1, 55],
          [west + 1, 56],
          [west, 56],
          [west, 55],
        ],
      ],
    },
  })
  const fileOf = (...features: unknown[]) => server.writeFile('districts.geojson', JSON.stringify({ features }))

  it('unites the districts, replaces earlier ones, and is not undone by a file that it cannot read', async () => {
    expect((await listed('/cities'))[0]).toEqual(expect.not.objectContaining({ outline: expect.anything() }))
    await runImport('districts', await fileOf(square('Старый', 30)))
    const report = await runImport('districts', await fileOf(square('Левый', 36), square('', 40), square('Правый', 37)))
    expect(report).toMatchObject({ read: 3, stored: 2, skipped: [{ line: 2 }] })

    for (const content of ['name,lat', '[]', JSON.stringify({ features: [square('В метрах', 4_187_000)] })]) {
      expect((await server.cli('import', 'districts', await server.writeFile('bad.json', content))).exitCode).toBe(1)
    }
    expect(await listed('/districts')).toMatchObject([{ name: 'Левый' }, { name: 'Правый' }])
    expect((await listed('/cities'))[0].outline.coordinates).toHaveLength(1)
    const inside = await isInMoscow()
    expect([30.5, 36.5, 37.5].map(lon => inside({ lat: 55.5, lon }))).toEqual([false, true, true])
  })

  it.skipIf(lacksSharedFile(DISTRICTS))(
    "finds Moscow's districts as people type them, and outlines the city",
    async () => {
      expect(await runImport('districts', sharedFile(DISTRICTS))).toMatchObject({ stored: 146, skipped: [] })
      const found = async (q: string) => (await listed('/districts', { q })).map(({ name }: { name: string }) => name)
      expect(await found('теплый')).toEqual(['Тёплый Стан'])
      expect(await found('район БУТОВО южн')).toEqual(['Южное Бутово'])
      expect(await found('сокол')).toEqual(['Сокол', 'Соколиная Гора', 'Сокольники'])
      expect(await found('цао')).toHaveLength(10)

      const inside = await isInMoscow()
      expect((await listed('/districts')).filter(inside)).toHaveLength(146)
      const [redSquare, zelenograd, khimki, reutov] = [
        [55.754, 37.62],
        [55.99, 37.21],
        [55.889, 37.43],
        [55.761, 37.858],
      ] as const
      expect([redSquare, zelenograd, khimki, reutov].map(([lat, lon]) => inside({ lat, lon }))).toEqual([
        true,
        true,
        false,
        false,
      ])
    },
  )
})
