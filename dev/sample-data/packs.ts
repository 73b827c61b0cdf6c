import {
  addDays,
  type Day,
  dayAt,
  padGtin,
  type Product,
  readDosageForm,
  type Verdict,
  withCheckDigit,
} from '@sklyanka/core'

export type SampleProduct = Required<Omit<Product, 'isRegistered' | 'container'>>
export type ProductFacts = Omit<SampleProduct, 'id' | 'gtin' | 'form' | 'regNumber'>

export interface SamplePack {
  /** What the pack is there to show. */
  shows: string
  product: SampleProduct
  /** The 13 digits that the pack prints. `product.gtin` has 14. */
  gtin: string
  batch: string
  expiry: Day
  verdict: Verdict
  statusDate?: Day
  reason?: string
}

// Read once, so that samples made before and after midnight agree.
const TODAY = dayAt(Date.now(), 'Europe/Moscow')

export const sampleDay = (daysFromToday: number): Day => addDays(TODAY, daysFromToday)

/** GS1 keeps the prefix 952 for demonstrations, so no real medicine has one of these. */
export const sampleBarcode = (number: number) => withCheckDigit(`952${String(number).padStart(9, '0')}`)

/** Its id is the one that the import will give it. */
export function sampleProduct(number: number, facts: ProductFacts, placeUnderBarcode = 1): SampleProduct {
  const gtin = padGtin(sampleBarcode(number))
  const regNumber = `ДЕМО-${number}/${placeUnderBarcode}`
  return { ...facts, id: `${gtin}-${placeUnderBarcode}`, gtin, form: readDosageForm(facts.formName), regNumber }
}

const yasen = { manufacturer: 'АО «Ясеньфарм»', country: 'Россия' }
const ladoga = { manufacturer: 'ООО «Ладомед»', country: 'Россия' }
const nordwald = { manufacturer: 'Нордвальд Фарма ГмбХ', country: 'Германия' }
const tablets = (packQty: number) => ({ formName: 'таблетки', packQty, unit: 'tablet' })
const capsules = (packQty: number) => ({ formName: 'капсулы', packQty, unit: 'capsule' })
const bottle = (formName: string, packQty: number) => ({ formName, packQty, unit: 'ml' })

function pack(number: number, shows: string, facts: ProductFacts, details: Partial<SamplePack> = {}): SamplePack {
  const isListed = details.verdict !== 'not_found'
  return {
    shows,
    product: sampleProduct(number, facts),
    gtin: sampleBarcode(number),
    batch: `A${1200 + number * 17}`,
    expiry: sampleDay(600 + number),
    verdict: 'approved',
    statusDate: isListed ? sampleDay(-200) : undefined,
    ...details,
  }
}

/** Invented packs whose verdicts every sample catalogue gives, whatever its size. */
export const SAMPLE_PACKS = {
  approved: pack(1, 'An approved batch', {
    tradeName: 'Велоран',
    inn: 'Велопрофен',
    strength: '200 мг',
    ...tablets(20),
    ...yasen,
  }),
  recalled: pack(
    2,
    'A recalled batch',
    { tradeName: 'Кардовель', inn: 'Дорвеприл', strength: '10 мг', ...tablets(30), ...ladoga },
    { verdict: 'recalled', statusDate: sampleDay(-12), reason: 'Посторонние примеси' },
  ),
  suspended: pack(
    3,
    'A suspended batch',
    { tradeName: 'Гастровен', inn: 'Тулепразол', strength: '20 мг', ...capsules(28), ...nordwald },
    { verdict: 'suspended', statusDate: sampleDay(-5), reason: 'Маркировка' },
  ),
  unknownBatch: pack(
    4,
    'A batch that the registry lacks',
    { tradeName: 'Аллерзен', inn: 'Мавитадин', strength: '10 мг', ...tablets(10), ...yasen },
    { verdict: 'not_found' },
  ),
  expired: pack(
    5,
    'An approved batch past its expiry',
    { tradeName: 'Ринолея', inn: 'Фелазолин', strength: '0,1%', ...bottle('капли назальные', 10), ...ladoga },
    { expiry: sampleDay(-40), statusDate: sampleDay(-760) },
  ),
  expiring: pack(
    6,
    'A batch that expires in 10 days',
    {
      tradeName: 'Дермавель',
      inn: 'Сунетазон',
      strength: '1%',
      formName: 'мазь для наружного применения',
      packQty: 30,
      unit: 'g',
      ...nordwald,
    },
    { expiry: sampleDay(10), statusDate: sampleDay(-700) },
  ),
  caution: pack(7, 'An approved batch with an informational letter', {
    tradeName: 'Глюкорель',
    inn: 'Ровеформин',
    strength: '500 мг',
    ...tablets(60),
    ...yasen,
  }),
  twoProducts: pack(8, 'One barcode for two medicines', {
    tradeName: 'Микозель',
    inn: 'Бруконазол',
    strength: '150 мг',
    ...capsules(2),
    ...ladoga,
  }),
  bottle: pack(9, 'A 100 ml bottle', {
    tradeName: 'Бронхолея',
    inn: 'Темброксол',
    strength: '15 мг/5 мл',
    ...bottle('сироп', 100),
    ...yasen,
  }),
  secondBrand: pack(10, 'Another brand of Велоран', {
    tradeName: 'Долнефен',
    inn: 'Велопрофен',
    strength: '200 мг',
    ...tablets(50),
    ...ladoga,
  }),
  combination: pack(11, 'A combination with the ingredient of Велоран', {
    tradeName: 'Гриппозель',
    inn: 'Велопрофен+Мавитадин',
    strength: '200 мг+5 мг',
    ...tablets(12),
    ...nordwald,
  }),
}

/** The second medicine under the barcode of `SAMPLE_PACKS.twoProducts`. */
export const SECOND_UNDER_BARCODE = sampleProduct(
  8,
  { tradeName: 'Флоксарен', inn: 'Нерофлоксацин', strength: '500 мг', ...tablets(10), ...ladoga },
  2,
)

/** The registry has no batch of it, as with every real medicine until an operator has a file of approvals. */
export const UNLISTED_PRODUCT = sampleProduct(12, {
  tradeName: 'Сомнарель',
  inn: 'Тильзопам',
  strength: '15 мг',
  ...tablets(30),
  ...nordwald,
})

/** An approved batch of every sample pack's medicine, for a replacement. */
export const SPARE_BATCH = 'R5500'

/** A valid barcode that no sample product has. */
export const UNKNOWN_BARCODE = sampleBarcode(999_999_998)
