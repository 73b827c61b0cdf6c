import type { Day } from '@sklyanka/core'
import { type Barcode, markingCodeOf, SERIAL } from '../barcodes'
import { drawCarton } from './carton'
import { labelledLines } from './layouts'
import { googleFont, solid } from './typefaces'
import { spellDay } from './wording'

const roboto = solid(googleFont('roboto', 'Roboto', '500Medium'))

/** A PNG of a pack's flap: its DataMatrix and, beside it, the GTIN, serial, batch and expiry. */
export async function drawFlap(
  pack: { gtin: string; batch: string; expiry: Day },
  { code = markingCodeOf(pack), width = 900 }: { code?: Barcode; width?: number } = {},
) {
  const fields = {
    gtin: { label: 'GTIN', value: pack.gtin.padStart(14, '0') },
    serial: { label: 'SN', value: SERIAL },
    batch: { label: 'Серия:', value: pack.batch },
    expiry: { label: 'Годен до:', value: spellDay(pack.expiry, 'd.m.Y') },
  }
  const look = { cartonFace: roboto, coderFace: roboto, stretch: 1, ink: '#111', paper: '#fff' }
  return (await drawCarton({ ...look, runs: labelledLines(fields, 2), code, codeSide: 'left' }, width)).png
}
