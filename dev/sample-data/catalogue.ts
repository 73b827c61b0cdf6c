import { mkdir } from 'node:fs/promises'
import { join } from 'node:path'
import { lastDayOfMonth } from '@sklyanka/core'
import { range } from 'es-toolkit'
import {
  type CsvRow,
  LETTER_HEADER,
  letterRow,
  PRODUCT_HEADER,
  productRow,
  REGISTRY_HEADER,
  type SampleLetter,
  writeCsv,
} from './import-files'
import { inventProducts } from './invented-products'
import {
  SAMPLE_PACKS,
  sampleDay,
  type SampleProduct,
  SECOND_UNDER_BARCODE,
  SPARE_BATCH,
  UNLISTED_PRODUCT,
} from './packs'
import { type Random, seededRandom } from './random'

export interface CatalogueSizes {
  /** Invented products, registry rows and letters, each besides those of the sample packs. */
  products?: number
  batches?: number
  letters?: number
  seed?: number
}

const DAYS_OF_RELEASES = 900
const DEFECTS = [
  'Растворение',
  'Количественное определение',
  'Посторонние примеси',
  'Маркировка',
  'Упаковка',
  'Описание',
]
const LETTER_TYPES = [
  'Отзыв',
  'Отзыв',
  'Приостановление реализации',
  'Разрешение реализации',
  'Информационное',
] as const

const packs = Object.values(SAMPLE_PACKS)

const packRows = packs.flatMap(({ gtin, batch, verdict, statusDate, reason, expiry }): CsvRow[] => [
  [gtin, SPARE_BATCH, 'approved', sampleDay(-1), '', sampleDay(1000)],
  ...(verdict === 'not_found' ? [] : [[gtin, batch, verdict, statusDate, reason, expiry]]),
])

const packLetters: SampleLetter[] = [
  {
    ...SAMPLE_PACKS.caution,
    type: 'Информационное',
    status: 'оригинальное ЛС',
    reason: 'Упаковка',
    date: sampleDay(-2),
  },
  {
    ...SAMPLE_PACKS.approved,
    batch: 'F5150',
    type: 'Информационное',
    status: 'фальсифицированное ЛС',
    reason: '',
    date: sampleDay(-9),
  },
  { ...SAMPLE_PACKS.approved, batch: 'L7070', date: sampleDay(-20) },
]

/** Numbered as Russian makers do: a counter, then the month and year. They come in no order, like a real export. */
function* inventBatches(products: SampleProduct[], count: number, { pick }: Random) {
  const releases = range(2, DAYS_OF_RELEASES).map(age => {
    const day = sampleDay(-age)
    const [year = '', month = ''] = day.split('-')
    return { day, suffix: month + year.slice(2), expiry: lastDayOfMonth(Number(year) + 3, Number(month)) }
  })
  const lines = products.map(product => ({ product, made: 0 }))
  for (let index = 0; index < count && lines.length > 0; index++) {
    const line = pick(lines)
    const { day, suffix, expiry } = pick(releases)
    yield { product: line.product, batch: String(++line.made).padStart(2, '0') + suffix, day, expiry }
  }
}

/** Writes import files of invented medicines, with the sample packs among them, and gives their paths by kind. */
export async function writeSampleCatalogue(folder: string, sizes: CatalogueSizes = {}) {
  const { products: productCount = 5000, batches = 350_000, letters = Math.ceil(batches / 500), seed = 1 } = sizes
  const random = seededRandom(seed)
  const invented = inventProducts(productCount, random)
  const products = [...packs.map(pack => pack.product), SECOND_UNDER_BARCODE, UNLISTED_PRODUCT, ...invented]
  const firstBatches = (count: number) => inventBatches(invented, count, seededRandom(seed + 1))

  function* registryRows() {
    for (const { product, batch, day, expiry } of firstBatches(batches)) {
      const status = random.chance(0.005) ? random.pick(['recalled', 'recalled', 'suspended']) : 'approved'
      yield [product.gtin, batch, status, day, status === 'approved' ? '' : random.pick(DEFECTS), expiry]
    }
  }
  const inventedLetters = Array.from(firstBatches(letters), ({ product, batch, day }) => ({
    product,
    batch,
    type: random.pick(LETTER_TYPES),
    reason: random.pick(DEFECTS),
    date: day,
  }))

  const files = {
    products: join(folder, 'products.csv'),
    registry: join(folder, 'registry.csv'),
    letters: join(folder, 'letters.csv'),
  }
  await mkdir(folder, { recursive: true })
  await writeCsv(files.products, [...PRODUCT_HEADER], products.map(productRow))
  await writeCsv(files.registry, REGISTRY_HEADER, packRows, registryRows())
  await writeCsv(files.letters, LETTER_HEADER, [...packLetters, ...inventedLetters].map(letterRow))
  return { files, products }
}
