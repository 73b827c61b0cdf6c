import { groupBy, mapValues, pick, uniq } from 'es-toolkit'
import { baseGtin, readGtin } from '../products'
import { batchKey } from './batch'
import { type BarcodeEvidence, judgeBatch } from './judge'
import { describeBarcode } from './known-batches'
import { readBatchScope } from './letter-batches'
import type { LetterMatch } from './letter-matcher'
import { letterEffectOf } from './letter-types'
import type { ReadLetter } from './letters'
import { outcomeOf, withoutPackaging } from './quotes'
import type { BarcodeLookup, CheckResult, PackQuery, WarningList } from './schema'
import { warningOf } from './warnings'

const LISTED_BEARINGS = ['applies', 'other_strength', 'similar_name'] as const
const ROW_FIELDS = ['gtin', 'batch', 'status', 'statusDate', 'reason', 'expiry'] as const

/** Permissions are listed too, since they lift suspensions. */
const isListed = ({ letter, bearing }: LetterMatch) =>
  LISTED_BEARINGS.some(listed => listed === bearing) && outcomeOf(letter) !== 'informational'

/** The list holds evidence, not verdicts, so a phone judges a batch with the very code that the server does. */
export class WarningListBuilder {
  readonly letters: WarningList['letters'] = []
  readonly barcodes: WarningList['barcodes'] = {}
  private readonly placesByText = new Map<string, number>()
  private readonly places = new Map<ReadLetter, number>()

  /** Add a barcode after its base: one that is no cause for warning is still listed if its base is listed. */
  add(gtin: string, { medicines, rows, twinRows }: BarcodeEvidence) {
    const mayWarn = rows.length > 0 || twinRows || medicines.some(({ matches }) => matches.some(isListed))
    if (!mayWarn && !this.barcodes[baseGtin(gtin)]) return
    this.barcodes[gtin] = {
      medicines: medicines.map(({ product, matches }) => ({
        product,
        ...mapValues(
          groupBy(matches.filter(isListed), match => match.bearing),
          group => uniq(group.map(({ letter }) => this.placeOf(letter))),
        ),
      })),
      rows: rows.length > 0 ? rows.map(row => pick(row, ROW_FIELDS)) : undefined,
      twinRows: twinRows?.map(row => pick(row, ROW_FIELDS)),
    }
  }

  private placeOf(letter: ReadLetter): number {
    const known = this.places.get(letter)
    if (known !== undefined) return known
    const { tradeName, regNumber, form, manufacturer, status, type, defect, number, date, link, batches } = letter.row
    const shared = {
      tradeName: tradeName || regNumber,
      form: withoutPackaging(form),
      manufacturer,
      status,
      type,
      defect,
      number,
      date,
      link,
    }
    // Rows that differ in anything but their batches may bear on different products.
    const text = JSON.stringify({ ...letter.row, batches: '' })
    const place = this.placesByText.get(text) ?? this.letters.push({ ...shared, cells: [] }) - 1
    this.letters[place]?.cells.push(batches)
    this.placesByText.set(text, place)
    this.places.set(letter, place)
    return place
  }
}

function rowsOf({ cells, ...letter }: WarningList['letters'][number]): ReadLetter[] {
  const [effect, blank] = [letterEffectOf(letter.type), { ...letter, batches: '', regNumber: '' }]
  return cells.map(batches => ({ row: { ...blank, batches }, effect, scope: readBatchScope(batches) }))
}

function listedEvidence({ barcodes, letters }: WarningList, barcode: string): BarcodeEvidence | undefined {
  const gtin = readGtin(barcode)
  const entry = gtin && (barcodes[gtin] ?? barcodes[baseGtin(gtin)])
  if (!entry) return undefined
  const rowsAt = (place: number) => (letters[place] ? rowsOf(letters[place]) : [])
  const medicines = entry.medicines.map(medicine => ({
    product: medicine.product,
    matches: LISTED_BEARINGS.flatMap(bearing =>
      (medicine[bearing] ?? []).flatMap(rowsAt).map(letter => ({ letter, bearing })),
    ),
  }))
  return { medicines, rows: entry.rows ?? [], twinRows: entry.twinRows }
}

/** Undefined unless the list warns about this pack. The list holds no approvals, so undefined is no all-clear. */
export function checkInList(list: WarningList, { gtin, batch }: PackQuery): CheckResult | undefined {
  const evidence = listedEvidence(list, gtin)
  const judgement = evidence && judgeBatch(batchKey(batch), evidence)
  if (!judgement || !warningOf(judgement)) return undefined
  const products = evidence.medicines.map(({ product }) => product)
  return { gtin, batch, ...judgement, products, registryAsOf: list.registryAsOf, lettersAsOf: list.lettersAsOf }
}

/** A listed barcode's medicines and withdrawn batches. */
export function lookUpInList(list: WarningList, gtin: string): BarcodeLookup | undefined {
  const evidence = listedEvidence(list, gtin)
  return evidence && describeBarcode(evidence)
}
