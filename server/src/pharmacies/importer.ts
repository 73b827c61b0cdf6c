import { createHash } from 'node:crypto'
import { CITIES } from '@sklyanka/core'
import {
  BadRow,
  defineLayout,
  quoted,
  readTable,
  requiredCell,
  textCell,
  UnreadableFile,
  type Importer,
  type ImportReport,
} from '../imports'
import { partnerIdOf } from '../partners'
import { createPharmacyReader, type CheckedPharmacy } from './feed'
import { adoptPharmacies, storePharmacies } from './queries'

const MAX_ROWS = 100_000

function degreesCell(cell: string, name: string) {
  const text = requiredCell(cell, name).replace(',', '.').replace(/°$/, '')
  if (!/^[+-]?\d+(\.\d+)?$/.test(text)) throw new BadRow(`The ${name} ${quoted(cell)} is not a number such as 55.7558`)
  return Number(text)
}

function flagCell(cell: string) {
  if (/^(true|t|yes|y|1|да|истина|\+)$/i.test(cell)) return true
  if (/^(false|f|no|n|0|нет|ложь)$/i.test(cell)) return false
  if (textCell(cell)) throw new BadRow(`is24h is ${quoted(cell)}, which is neither true nor false`)
  return undefined
}

function cityCell(cell: string) {
  const typed = textCell(cell)
    .toLowerCase()
    .replace(/^г(\. ?| )/, '')
  const city = CITIES.find(({ code, name, nameEn }) => [code, name, nameEn].some(it => it.toLowerCase() === typed))
  if (typed && !city) throw new BadRow(`The city ${quoted(cell)} is not one that GET /cities lists`)
  return city?.code
}

/** Without an id a pharmacy is known by its name and location, so that a repeated import adds no duplicates. */
const codeOf = (place: object) => createHash('sha256').update(JSON.stringify(place)).digest('hex').slice(0, 16)

function pharmacyLayout(report: ImportReport) {
  const readPharmacy = createPharmacyReader(report)
  return defineLayout({
    columns: {
      name: ['name', 'название', 'наименование'],
      address: ['address', 'адрес'],
      lat: ['lat', 'latitude', 'широта'],
      lon: ['lon', 'lng', 'longitude', 'долгота'],
      phone: ['phone', 'телефон'],
      hours: ['hours', 'режим работы', 'график работы', 'часы работы'],
      is24h: ['is24h', 'круглосуточно'],
      id: ['id', 'code', 'код'],
      city: ['city', 'город'],
    },
    optional: ['is24h', 'id', 'city'],
    read(cells, line) {
      const place = {
        name: requiredCell(cells.name, 'name'),
        address: requiredCell(cells.address, 'address'),
        lat: degreesCell(cells.lat, 'latitude'),
        lon: degreesCell(cells.lon, 'longitude'),
      }
      const details = { phone: textCell(cells.phone), hours: textCell(cells.hours), is24h: flagCell(cells.is24h) }
      return readPharmacy({ code: cells.id || codeOf(place), ...place, ...details, city: cityCell(cells.city) }, line)
    },
  })
}

export const pharmaciesImporter: Importer = {
  kind: 'pharmacies',
  summary: 'add or update pharmacies',
  options: { '--partner <name>': 'their owner, who can then send their offers' },
  async run({ db, store, source, options, report }) {
    const partnerId = options.partner === undefined ? null : await partnerIdOf(db, options.partner)
    const entries: CheckedPharmacy[] = []
    for await (const rows of readTable(source, [pharmacyLayout(report)], report)) {
      if (report.read > MAX_ROWS) throw new UnreadableFile(`The file has more than ${MAX_ROWS} rows.`)
      entries.push(...rows)
    }
    await store(async tx => {
      if (partnerId) await adoptPharmacies(tx, partnerId, entries)
      report.stored = (await storePharmacies(tx, partnerId, entries)).length
    })
  },
}
