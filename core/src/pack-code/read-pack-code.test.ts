import { readFileSync } from 'node:fs'
import fc from 'fast-check'
import { lacksSharedFile, sharedFile } from '../../../test/support/shared-files'
import { withCheckDigit } from '../products'
import { addDays } from '../time'
import { readPackCode } from './read-pack-code'

const GS = '\u001d'
const gtin = '04602424003030'
const read = (raw: string) => readPackCode(raw, '2027-01-07')

interface RealCase {
  kind: 'valid' | 'separators-lost' | 'invalid' | 'not-gs1'
  input: string
  expected: { gtin: string; batch: string | null; expiry: string | null }
}

describe('real codes', () => {
  it.skipIf(lacksSharedFile('cases/pack-codes.json'))('are read exactly, in part, or refused', () => {
    const { cases } = JSON.parse(readFileSync(sharedFile('cases/pack-codes.json'), 'utf8')) as { cases: RealCase[] }
    expect(cases.length).toBeGreaterThan(40)
    for (const { kind, input, expected } of cases) {
      const code = { batch: null, expiry: null, ...read(input) }
      const wanted = {
        valid: () => expected,
        'separators-lost': () => ({
          gtin: expected.gtin,
          batch: code.batch && expected.batch,
          expiry: code.expiry && expected.expiry,
        }),
        invalid: () => ({ error: expect.stringMatching(/wrong_check_digit|invalid_expiry_date|malformed_code/) }),
        'not-gs1': () => ({ error: 'not_a_medicine_code' }),
      }
      expect({ input, ...code }).toMatchObject({ input, ...wanted[kind]() })
    }
  })

  it.skipIf(lacksSharedFile('data/medicines/marking-codes.txt'))('of Russian packs give a GTIN and no batch', () => {
    const lines = readFileSync(sharedFile('data/medicines/marking-codes.txt'), 'utf8').trim().split('\n')
    expect(lines).toHaveLength(170)
    for (const line of lines) expect(read(line)).toStrictEqual({ gtin: line.slice(2, 16) })
  })
})

describe('readPackCode', () => {
  it.each([
    `(01) ${gtin} (17) 280500 (10) A/1`,
    `https://id.example.org/01/${gtin}/10/A%2F1/21/SERIAL?17=280500&utm=box`,
    `]C110A/1${GS}01${gtin}17280531\r\n`,
    `01${gtin}${GS}17280531${GS}10A/1${GS}`,
    `01${gtin}10A/1<GS>70032805311200`,
    `01${gtin}3103000250422643${GS}7141234567${GS}1728053110A/1`,
  ])('reads %j', raw => {
    expect(read(raw)).toStrictEqual({ gtin, batch: 'A/1', expiry: '2028-05-31' })
  })

  it.each([
    ['', 'not_a_medicine_code'],
    ['https://example.org/menu', 'not_a_medicine_code'],
    [`https://example.org/01/${gtin}/10/%E0%A4%A`, 'not_a_medicine_code'],
    ['t=20270107T1200&s=349.00&fn=9999078900004792', 'not_a_medicine_code'],
    ['00146024240000000018', 'not_a_medicine_code'],
    [`01${gtin}91${'A'.repeat(4000)}`, 'not_a_medicine_code'],
    ['4600000000012', 'wrong_check_digit'],
    [`01${gtin}17281301`, 'invalid_expiry_date'],
    [`01${gtin}17270229`, 'invalid_expiry_date'],
    [`01${gtin}172805`, 'malformed_code'],
    ['010460242400303', 'malformed_code'],
    [`01${gtin}10A${GS}10B`, 'malformed_code'],
    [`01${gtin}10${'A'.repeat(21)}${GS}17280531`, 'malformed_code'],
  ])('refuses case %# by its cause', (raw, error) => {
    expect(read(raw)).toEqual({ error })
  })

  it('slides the century with today', () => {
    expect(read(`01${gtin}17770101`)).toMatchObject({ expiry: '2077-01-01' })
    expect(read(`01${gtin}17780101`)).toMatchObject({ expiry: '1978-01-01' })
    expect(readPackCode(`01${gtin}17010101`, '2099-01-01')).toMatchObject({ expiry: '2101-01-01' })
  })

  it.each(['210345', '1721', 'AB211024', '1724847.1', '117210331'])('keeps a last batch of %s', batch => {
    expect(read(`01${gtin}1728053110${batch}`)).toMatchObject({ batch })
  })

  const packs = fc.record({
    gtin: fc.stringMatching(/^\d{13}$/).map(withCheckDigit),
    batch: fc.stringMatching(/^[0127A-C./-]{2,20}$/),
    expiry: fc.integer({ min: 0, max: 9000 }).map(days => addDays('2015-01-01', days)),
    serial: fc.stringMatching(/^[0127a-c]{8,20}$/),
    order: fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
  })
  const codes = packs.map(({ serial, order, ...pack }) => {
    const fields = [`10${pack.batch}${GS}`, `17${pack.expiry.slice(2).replaceAll('-', '')}`, `21${serial}${GS}`]
    return { pack, text: `01${pack.gtin}${order.map(index => fields[index]).join('')}`.replace(/\p{Cc}$/u, '') }
  })

  it('gives back what was encoded, in any order and from any reader', () => {
    fc.assert(
      fc.property(codes, fc.constantFrom('', GS, ']d2'), ({ pack, text }, prefix) => {
        expect(read(prefix + text)).toStrictEqual(pack)
      }),
      { numRuns: 1000 },
    )
  })

  it('never guesses when the separators are lost', () => {
    fc.assert(
      fc.property(codes, ({ pack, text }) => {
        expect(pack).toMatchObject(read(text.replaceAll(GS, '')))
      }),
      { numRuns: 2000 },
    )
  })

  it('answers any text with a GTIN or an error', () => {
    fc.assert(
      fc.property(fc.constantFrom('', '(', 'https://', `01${gtin}`), fc.string({ unit: 'binary' }), (start, rest) => {
        const code = read(start + rest)
        expect('error' in code || /^\d{14}$/.test(code.gtin)).toBe(true)
      }),
    )
  })
})
