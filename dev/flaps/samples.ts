import { addDays, type Day, withCheckDigit } from '@sklyanka/core'
import { range } from 'es-toolkit'
import { markingCodeOf } from '../barcodes'
import { type Random, seededRandom } from '../sample-data/random'
import { drawCarton } from './carton'
import * as layouts from './layouts'
import { photograph } from './photograph'
import { dotted, googleFont, inkjet, solid, type Typeface } from './typefaces'
import { type PackFacts, wordFields } from './wording'

export interface FlapSet {
  firstSeed: number
  layouts: Record<string, layouts.Layout>
  solidFaces: Record<string, Typeface>
  dotFaces: Record<string, Typeface>
}

const dejaVu = (name: string) => `dejavu-fonts-ttf/ttf/DejaVu${name}.ttf`
const { labelledLines, shiftedValues, labelsAbove, valuesAlone, runningText } = layouts
const { datesFirst, rightAlignedLabels, legend, table } = layouts

/** The flaps to look at while changing the reader. */
export const TUNING_FLAPS: FlapSet = {
  firstSeed: 1,
  layouts: { labelledLines, shiftedValues, labelsAbove, valuesAlone, runningText },
  solidFaces: {
    roboto: solid(googleFont('roboto', 'Roboto')),
    robotoLight: solid(googleFont('roboto', 'Roboto', '300Light')),
    robotoBold: solid(googleFont('roboto', 'Roboto', '700Bold')),
    dejaVuMono: solid(dejaVu('SansMono')),
    dejaVuCondensed: solid(dejaVu('SansCondensed')),
    dejaVuSerif: solid(dejaVu('SerifCondensed')),
  },
  dotFaces: { inkjet: inkjet(0.42), slashedInkjet: inkjet(0.52, 'Ø'), dejaVuDots: dotted(dejaVu('SansMono'), 9) },
}

/** The flaps to measure on. They share no seed, font or layout with the others, so do not tune on them. */
export const HELD_OUT_FLAPS: FlapSet = {
  firstSeed: 100_000,
  layouts: { datesFirst, rightAlignedLabels, legend, table },
  solidFaces: {
    arimo: solid(googleFont('arimo', 'Arimo')),
    arimoBold: solid(googleFont('arimo', 'Arimo', '700Bold')),
    plexMono: solid(googleFont('ibm-plex-mono', 'IBMPlexMono')),
    ptNarrow: solid(googleFont('pt-sans-narrow', 'PTSansNarrow')),
    ptNarrowBold: solid(googleFont('pt-sans-narrow', 'PTSansNarrow', '700Bold')),
  },
  dotFaces: {
    arimoDots: dotted(googleFont('arimo', 'Arimo'), 9),
    plexDots: dotted(googleFont('ibm-plex-mono', 'IBMPlexMono'), 11),
  },
}

/** Every sample pack was made before this day. */
export const FLAPS_DAY: Day = '2027-01-01'

const OTHER_PRINT = [
  'Велоран 200 мг №20',
  'Хранить при t не выше 25 °C',
  'ЛП-004512 от 14.03.2019',
  'Отпускают по рецепту',
  '30 таблеток по 500 мг',
  'Срок годности 3 года',
  'Россия, 305022, г. Курск',
]
const DARK_ON_LIGHT = [
  ['#111', '#fff'],
  ['#333', '#f3ecd9'],
  ['#1c2a66', '#dfeaf5'],
  ['#555', '#e8e8e8'],
  ['#222', '#f2c14e'],
] as const
const LIGHT_ON_DARK = [
  ['#fff', '#151515'],
  ['#e8e8e8', '#17356e'],
  ['#f5eedd', '#8c1d24'],
] as const

function inventPack({ between, pick }: Random, batches?: string[]): PackFacts {
  const spell = (length: number, letters: string) =>
    range(length)
      .map(() => pick([...letters]))
      .join('')
  const [digits, capitals] = ['0123456789', 'ABCDEFGHKLMNPRTUVWXZ']
  const made = addDays(FLAPS_DAY, -between(30, 1800))
  const counted = `${spell(between(2, 3), digits)}${made.slice(5, 7)}${made.slice(2, 4)}`
  return {
    gtin: withCheckDigit(`0952${spell(9, digits)}`),
    serial: spell(13, pick([digits, digits + capitals, digits + capitals + capitals.toLowerCase()])),
    batch: pick(batches ?? [counted, counted, spell(2, capitals) + spell(4, digits)]),
    made,
    expiry: addDays(made, 365 * between(2, 5)),
  }
}

/** A photo of an invented flap, with the right reading and what makes it hard. `batches` are invented unless given. */
export async function drawSampleFlap(set: FlapSet, number: number, batches?: string[]) {
  // Neighbouring seeds give related numbers, and squares do not.
  const random = seededRandom((set.firstSeed + number) ** 2)
  const { between, chance, fraction, pick } = random
  const pack = inventPack(random, batches)
  const { fields, expiry } = wordFields(pack, random)
  const has = { dots: chance(0.2), dark: chance(0.2), tilt: chance(0.5), blur: chance(0.35), glare: chance(0.3) }
  const [layoutName, layout] = pick(Object.entries(set.layouts))
  const [faceName, coderFace] = pick(Object.entries(has.dots ? set.dotFaces : set.solidFaces))
  const [ink, paper] = has.dark ? pick(LIGHT_ON_DARK) : pick(DARK_ON_LIGHT)

  const runs = layout(fields, between(150, 220) / 100, random)
  const rows = runs.map(run => run.y)
  for (const y of [Math.min(...rows) - 3, Math.max(...rows) + 3])
    if (chance(0.35)) runs.push({ text: pick(OTHER_PRINT), x: 0, y, size: 0.8, isPreprinted: true })

  const quarterTurns = number % 4
  const long = pick([800, 960, 1280])
  const [width, height] = quarterTurns % 2 ? [long * 0.8, long] : [long, long * 0.8]
  const codeSide = pick(['left', 'left', 'right', 'top'] as const)
  const cartonFace = pick(Object.values(set.solidFaces))
  const { png, letterHeight } = await drawCarton(
    { runs, code: markingCodeOf(pack), codeSide, cartonFace, coderFace, stretch: between(80, 110) / 100, ink, paper },
    (long * (codeSide === 'top' ? between(55, 70) : between(70, 90))) / 100,
  )
  const swing = (most: number) => (2 * fraction() - 1) * most * (has.tilt ? 1 : 0.15)
  const photo = await photograph(
    png,
    {
      width,
      height,
      angle: 90 * quarterTurns + swing(15),
      lean: [swing(0.1), swing(0.1)],
      blur: has.blur ? (letterHeight * between(5, 10)) / 100 : 0,
      glare: has.glare ? between(50, 85) / 100 : 0,
      noise: between(2, 14),
      quality: between(60, 90),
    },
    random,
  )
  const hardships = Object.entries(has).flatMap(([name, isSo]) => (isSo ? name : []))
  const traits = [layoutName, faceName, `turned ${90 * quarterTurns}`, ...hardships]
  return { photo, batch: pack.batch, expiry, traits, lines: runs.map(run => run.text) }
}
