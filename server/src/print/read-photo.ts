import { type Day, type PrintedValue, type PrintPlace, readPrint } from '@sklyanka/core'
import { compact, mapValues, maxBy, partition, sortBy, sumBy } from 'es-toolkit'
import type { Models } from './models'
import { areaOf, legibilityOf, type PageLine, pagesOn, readAgain } from './pages'
import type { Picture } from './picture'
import type { View } from './read-line'

type Field = 'batch' | 'expiry'
type Print = ReturnType<typeof readPrint>

const FIELDS: Field[] = ['batch', 'expiry']
// A misreading changes when the line is drawn differently, and a right reading does not.
const FURTHER_VIEWS: View[] = [
  { stretch: 1.3, margin: { along: 0.5, across: 0.18 }, inkShare: 0.2 },
  { stretch: 1.15, margin: { along: 0.3, across: 0 }, inkShare: 0.26 },
  { stretch: 1, margin: { along: 0.3, across: 0.28 }, inkShare: 0.24 },
  { stretch: 1.5, margin: { along: 0.2, across: 0.1 }, inkShare: 0.2 },
  { stretch: 0.8, margin: { along: 0.3, across: 0.1 }, inkShare: 0.22 },
]
const MAX_PAGES = 3
const MAX_SUSPECT_LINES = 3
const ENOUGH_EVIDENCE = 2
const DISSENT = 0.5

const placeOf = (print: Print, field: Field) => print[field] ?? print.illegible[field]
const placesIn = (print: Print, fields = FIELDS) => compact(fields.map(field => placeOf(print, field)))

/** The logarithm of a reading's odds, capped so that none is enough alone. */
const evidenceOf = ({ confidence }: PrintedValue) => Math.log10(confidence / Math.max(1 - confidence, 0.02))

/** A view in which the value was illegible is `undefined`, and counts against every text. */
function agreedValue(readings: (PrintedValue | undefined)[]) {
  function leadOf({ text }: PrintedValue) {
    const [alike, others] = partition(compact(readings), reading => reading.text === text)
    return sumBy(alike, evidenceOf) - 2 * sumBy(others, evidenceOf) - DISSENT * (readings.length - alike.length)
  }
  const best = maxBy(compact(readings), leadOf)
  return best && leadOf(best) >= ENOUGH_EVIDENCE ? best : undefined
}

/** Poorly read lines with about as many digits as a batch or a date has. */
function suspectLinesOf(page: PageLine[]): PrintPlace[] {
  const digitsIn = (line: PageLine) => line.glyphs.filter(glyph => /\d/.test(glyph.text))
  const suspects = page.filter(line => digitsIn(line).length >= 2 && legibilityOf([line]) < 0.98)
  return sortBy(suspects, [line => Math.abs(digitsIn(line).length - 6)])
    .slice(0, MAX_SUSPECT_LINES)
    .map(line => ({ line: page.indexOf(line), left: -Infinity, right: Infinity }))
}

/** Reads the values again in other views until enough of their readings agree. */
async function valuesOn(photo: Picture, firstReading: PageLine[], today: Day, models: Models) {
  let page = firstReading
  let print = readPrint(page, today)
  const firstOf = (field: Field) => (placeOf(print, field) ? [print[field]] : [])
  const readings = { batch: firstOf('batch'), expiry: firstOf('expiry') }

  for (const view of FURTHER_VIEWS) {
    const open = FIELDS.filter(field => !agreedValue(readings[field]))
    if (open.length === 0) break
    const suspects = placesIn(print).length < FIELDS.length ? suspectLinesOf(page) : []
    const found = placesIn(print, open)
    const places = [...suspects, ...found.filter(({ line }) => !suspects.some(suspect => suspect.line === line))]

    const lines = [...page]
    for (const place of places) {
      const line = lines[place.line]
      if (line) lines[place.line] = await readAgain(photo, line, place, view, models)
    }
    const again = readPrint(lines, today)
    for (const field of open) {
      const place = placeOf(again, field)
      const isNew = place && (lines[place.line] !== page[place.line] || readings[field].length === 0)
      if (isNew) readings[field].push(again[field])
    }
    if (placesIn(again).length > placesIn(print).length) [page, print] = [lines, again]
  }

  return mapValues(readings, all => {
    const value = agreedValue(all)
    const line = value && page[value.line]
    const margin = (line?.height ?? 0) / 4
    return line && { text: value.text, area: areaOf(line, { left: value.left - margin, right: value.right + margin }) }
  })
}

/** The batch and expiry printed on a pack, each with its area on the photo. */
export async function readPrintOnPhoto(photo: Picture, today: Day, models: Models) {
  let pages = 0
  for await (const page of pagesOn(photo, models)) {
    const values = await valuesOn(photo, page, today, models)
    if (values.batch || values.expiry) return values
    if (++pages === MAX_PAGES) break
  }
  return { batch: undefined, expiry: undefined }
}
