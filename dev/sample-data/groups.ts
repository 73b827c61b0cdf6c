import { join } from 'node:path'
import { uniqBy } from 'es-toolkit'
import { writeCsv } from './import-files'
import { SAMPLE_PACKS, type SampleProduct } from './packs'

const { approved, bottle, caution, combination, expired, expiring, recalled, suspended, unknownBatch } = SAMPLE_PACKS
const [FREE, PRESCRIBED] = ['без рецепта', 'по рецепту']
const REGISTERED = [
  [approved, 'M01A', FREE],
  [combination, 'M01A', FREE],
  [bottle, 'R05C', FREE],
  [recalled, 'C09A', PRESCRIBED],
  [caution, 'A10B', PRESCRIBED],
  [expiring, 'D03A', FREE],
  [expired, 'R01A', FREE],
  [suspended, 'A02B', PRESCRIBED],
  [unknownBatch, 'R06A', FREE],
] as const

/** Writes a file for `import groups`, for the sample packs' invented ingredients, and gives its path. */
export async function writeSampleGroups(folder: string, products: SampleProduct[]) {
  const path = join(folder, 'groups.csv')
  const rows = products.flatMap(({ tradeName, inn, formName }) =>
    REGISTERED.filter(([pack]) => pack.product.inn === inn).map(([, atc, dispensing]) => [
      tradeName,
      inn,
      formName,
      atc,
      dispensing,
    ]),
  )
  await writeCsv(
    path,
    ['tradeName', 'inn', 'form', 'atc', 'dispensing'],
    uniqBy(rows, row => row.join()),
  )
  return path
}
