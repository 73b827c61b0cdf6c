import fc from 'fast-check'
import { readPrint } from './read-print'

const TODAY = '2027-01-07'
const GTIN = '04601669002013'
const SERIAL = '5K38ZTR3MB7XW'

/** Lays rows of text out as they look. Three spaces part two lines of a row, and ~ marks a doubtful character. */
const linesOf = (rows: string[]) =>
  rows.flatMap((row, y) =>
    [...row.matchAll(/\S+( {1,2}\S+)*/g)].map(({ 0: text, index }) => ({
      y: y * 1.3,
      height: 1,
      glyphs: [...text.matchAll(/(.)(~?)/g)].map(([, letter = '', doubt], place) => ({
        text: letter,
        x: (index + place) / 2,
        confidence: doubt ? 0.3 : 0.99,
      })),
    })),
  )

function read(...rows: string[]) {
  const { batch, expiry } = readPrint(linesOf(rows), TODAY)
  return [batch?.text, expiry?.text]
}

const BOTH = ['010325', '2028-03-31']
const NOTHING = [undefined, undefined]

describe('labels', () => {
  it.each([
    ['Серия: 010325', 'Годен до: 03.2028'],
    ['Серия № 010325', 'Срок годности 03.2028 г.'],
    ['№ партии 010325', 'Использовать до 03.2028'],
    ['CepW9 010325', 'ToeH Ao 03.2028'],
    ['CEPM~9~:010325', 'F~OEHO:0328'],
    ['CepH~x~ Ne: 010325', 'CpoK ron~Hoct 0328'],
    ['Cepu~A N010325', 'A0 0328'],
    ['HOMEPCEPHK~010325', 'W~CN0nb30BATbO:032028'],
    ['Cep. 010325', 'Cpok 0328'],
    ['Cepua/Lot 010325', 'TOneHn0/EXP0328'],
    ['Batch No. 010325', 'Exp. Date 0328'],
    ['B.N0. 010325', 'USE BY 0328'],
    ['(L) 010325', '(E) 0328'],
    ['(10)010325', '(17)280300'],
    ['10)010325', '(17280331'],
  ])('reads "%s" and "%s"', (batch, expiry) => {
    expect(read(`GTIN ${GTIN}`, batch, '', '', '', '', '', expiry, `SN ${SERIAL}`)).toEqual(BOTH)
  })

  it('parts the fields of one line', () => {
    expect(read('CepA~N 010325o~eHA~o03.2028')).toEqual(BOTH)
    expect(read('Batch010325MFG03/25EXP03/28')).toEqual(BOTH)
    expect(read(`(01)${GTIN}(11)250301(17)280331(10)010325(21)${SERIAL}`)).toEqual(BOTH)
  })
})

describe('labels apart from their values', () => {
  it.each([
    ['beside them', ['Серия        010322', 'Дата изг.    03.2022', 'Годен до     03.2025']],
    ['a line below them', ['             010322', 'Серия        03.2022', 'Дата изг.    03.2025', 'Годен до']],
    ['a line above them', ['Серия', 'Дата изг.    010322', 'Годен до     0322', '             0325']],
    ['over each', ['Серия', '010322', 'Дата изг.', '0322', 'Годен до', '0325']],
    ['as a heading', ['Серия / Дата изг. / Годен до', '010322', '03 22', '03 25']],
    ['as a table', ['Серия     Дата изг.     Годен до', '010322    0322          0325']],
    ['absent', [GTIN, SERIAL, '010322', '03.22', '03.25']],
  ])('%s', (_, rows) => {
    expect(read(...rows)).toEqual(['010322', '2025-03-31'])
  })
})

it.each([
  ...['03.2028', '03/28', '03 2028', '03-2028', '2028-03', '0328', '032028', '202803', 'MAR 2028', 'MAR.28'],
  ...['III 2028', 'MAP 2028', 'O3.2O28', '03.20 28', 'MA R 2028', '31.03.28', '31MAR2028', '2028/03/31', '31032028'],
])('reads the expiry %s', spelling => {
  expect(read(`EXP ${spelling}`)[1]).toBe('2028-03-31')
})

it.each([
  ['01', 'A~HB', 'Я~HBapb', 'H~HB'],
  ['02', '?EB', '?eBpanb', '?EBPAJ~I~b'],
  ['03', 'Map', 'MAPT'],
  ['04', 'AN~I~P', 'anp', 'AIIP', 'anpeJ~I~b', 'AN~PE?~b'],
  ['05', 'MAV~', 'M~an~', 'Ma?~', 'MAИ~'],
  ['06', 'И~IOH', 'W~IOHb', 'HH~OH', 'M~I~0Hb'],
  ['07', 'И~I~O?~', 'H~I~OJI~', 'MON', 'H~Io?~b', 'M~0n6~'],
  ['08', 'AB?~', 'aBr', 'ABT~Y~CT'],
  ['09', 'ceH', 'ceHT9~6pb', 'CEHTA5Pb'],
  ['10', 'OKT', 'OKT9~6pb', 'OKTH~B~Pb'],
  ['11', 'HOA~', 'HO9~', 'H09~6pb', 'HOH~B~Pb'],
  ['12', '?~EK', 'n~eK', 'A~eka6pb', 'J~EKA5Pb'],
])('reads Russian month %s as the recogniser spells it', (month, ...names) => {
  for (const date of names.flatMap(name => [`${name} 2028`, `15 ${name}. 28`]))
    expect(read('CepW9 010325', `ToeH Ao ${date}`)).toEqual(['010325', expect.stringMatching(`^2028-${month}`)])
})

it.each([
  'ANP28',
  'AHB031',
  'NV0119IP371',
  'PPC0003',
  'A0576A',
  'CHG-007/18',
  'B02/21/110',
  '100824.02',
  'ZRSU',
  '34',
  '0625',
  'V2030',
])('reads the batch %s', batch => expect(read(`Серия ${batch}`, 'Годен до 03.2028')).toEqual([batch, '2028-03-31']))

it.each([['010325 0328'], ['C 010325', 'A~O 03 28'], ['LOT/EXP: 010325/03.2028'], ['LOT 010325 10:30', 'EXP 03.28']])(
  'reads the terse %s',
  (...rows) => expect(read(...rows)).toEqual(BOTH),
)

it('takes no doubtful 10 for «до»', () => {
  expect(read('Серия 010325', '1~0.03.2028')).toEqual(['010325', undefined])
})

it('joins a batch printed in groups', () => {
  expect(read('Серия 01 03 25', 'Годен до 03 28')).toEqual(BOTH)
  expect(read('LOT B 2201307')[0]).toBe('B2201307')
})

it.each([
  ['the date of manufacture', ['Дата изг. 03.2025']],
  ['a past date with no label', ['03.2025']],
  ['one past date for two labels', ['Дата изг.', 'Годен до    03.2025']],
  ['a past date under a shelf life', ['Срок годности 3 года', '03.2025']],
  ['an expiry before another date', ['EXP 03.2025', '03.2028']],
  ['a registration', ['nn-004512 oT 14.03.2019']],
  ['a date that may begin with its day or its year', ['EXP 280331']],
  ['a date with a part lost', ['EXP 5.03.2028']],
  ['a date out of reach', ['EXP 03.2088']],
  ['a day that the calendar lacks', ['EXP 31.04.2028']],
  ['a GTIN or serial beside the label', [`Серия    ${GTIN}`, `Сер. ${SERIAL}`]],
  ['values run into the wrong labels', ['      010322', 'Серия 0322', 'Изг.: 0325', 'Годен']],
  ['a serial that holds the likeness of a label', ['LOT    6XL7HCH4MCTTP']],
  ['a GTIN that lost its start', ['Серия', '28513229639']],
  ['a serial under a word like «Серия»', ['Сери: 01234567890']],
  ['a time of day', ['11:29']],
  ['a misread date', ['Серия', '05.2827']],
  ['a batch that begins like a label', ['Серия EAN123']],
  ['a short serial', ['Серия', 'Серийный номер 12345678']],
  ['a doubtful character', ['Серия 010~325', 'Годен до 03.2028~']],
  ['a letter that the recogniser lacks', ['Серия 340920n1000']],
  ['two codes that fit one label', ['         010325', 'Серия', '         774411']],
  ['a batch that may go on', ['Серия 2045 0056']],
  ['an N that may be №', ['Серия N77441']],
  ['no text', []],
])('takes nothing from %s', (_, rows) => {
  expect(read(...rows)).toEqual(NOTHING)
})

it('says where each value stands, legible or not', () => {
  expect(readPrint(linesOf(['EXP 03.2~8', 'LOT A123']), TODAY)).toEqual({
    batch: { text: 'A123', line: 1, left: 1.75, right: 3.75, confidence: 0.99 },
    illegible: { expiry: { line: 0, left: 1.75, right: 4.25 } },
  })
})

it('gives the right value or none, whichever lines are missed and however far the values are off', () => {
  const digits = (length: number) => fc.stringMatching(new RegExp(`^\\d{${length}}$`))
  const flaps = fc.record({
    serial: fc.oneof(digits(13), fc.stringMatching(/^[\dA-Za-z]{13}$/)),
    batch: fc.stringMatching(/^(\d{2,3}0[1-9]2\d|[A-HK]{1,2}\d{4,6})$/),
    madeYear: fc.integer({ min: 20, max: 26 }),
    separator: fc.constantFrom('.20', '/', ' ', '20'),
    order: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
    missed: fc.subarray([0, 1, 2, 3, 4]),
    shift: fc.integer({ min: -1, max: 1 }),
  })
  fc.assert(
    fc.property(flaps, ({ serial, batch, madeYear, separator, order, missed, shift }) => {
      const labels = ['GTIN', 'Сер. №', 'Серия', 'Дата изг.', 'Годен до']
      const values = [GTIN, serial, batch, `03${separator}${madeYear}`, `03${separator}${madeYear + 3}`]
      const valueOf = (field = -1) => (missed.includes(field) ? '' : (values[field] ?? ''))
      const rows = [-1, 0, 1, 2, 3, 4, 5].map(
        row => (labels[order[row] ?? -1] ?? '').padEnd(13) + valueOf(order[row + shift]),
      )
      const [readBatch, readExpiry] = read(...rows)
      expect(missed.length ? [batch, undefined] : [batch]).toContain(readBatch)
      expect([`20${madeYear + 3}-03-31`, ...(missed.length ? [undefined] : [])]).toContain(readExpiry)
    }),
  )
})

it('takes any text at all', () => {
  const rows = fc.array(fc.string({ unit: fc.constantFrom(...'0123 ./-():?~NOILTEXPCepИ'), maxLength: 30 }))
  fc.assert(fc.property(rows, texts => void expect(read(...texts)[1] ?? '2028-01-01').toMatch(/^20[0-3]\d-\d\d-\d\d$/)))
})
