import fc from 'fast-check'
import { evidenceOf as evidence, permission, RECALL, suspension } from '../../../test/support/letter-samples'
import { listingOf } from '../../../test/support/product-listings'
import { batchKey } from './batch'
import { judgeBatch } from './judge'
import { describeBarcode, UNLISTED_BATCH } from './known-batches'
import type { RegulatorLetter } from './letters'
import { BATCH_STATUSES } from './registry-rows'
import { checkInList, WarningListBuilder } from './warning-list'
import { answerForProduct, warningOf } from './warnings'

const rival = listingOf({ manufacturer: 'Ладомед ООО', regNumber: 'ЛП-009902' })
const information = { type: 'Информационное', status: 'оригинальное ЛС' }

/** Unless told otherwise, a second maker has the name too, so it is no brand. */
const judge = (...[letters, rows, products, others = [rival]]: Parameters<typeof evidence>) =>
  judgeBatch('H100', evidence(letters, rows, products, others))

function outcome(...given: Parameters<typeof evidence>) {
  const { verdict, cautions } = judge(...given)
  return [verdict, ...cautions.map(({ kind }) => kind)].join(' ')
}

describe('a letter', () => {
  it.each<[string, Partial<RegulatorLetter>, string]>([
    ['the name and maker', {}, 'recalled'],
    [
      'the registration number alone',
      { tradeName: 'Иное', manufacturer: 'Ладомед', regNumber: 'ЛП-009901-010125' },
      'recalled',
    ],
    ['the ingredient in brackets', { tradeName: 'Велоран (велопрофен)' }, 'recalled'],
    ['a description in square brackets', { tradeName: 'Велоран [вакцина живая, сухая]' }, 'recalled'],
    ['brackets and then a description', { tradeName: 'Велоран (велопрофен), брикеты (10)' }, 'recalled'],
    ['the name declined', { tradeName: 'Велорана таблетки' }, 'recalled'],
    ['an unfamiliar form after the name', { tradeName: 'Велоран, брикеты' }, 'recalled'],
    ['a form hyphenated to the name', { tradeName: 'Велоран-таблетки' }, 'recalled'],
    ['no maker', { manufacturer: 'Не указан' }, 'recalled'],
    ['every batch', { batches: 'все серии' }, 'recalled'],
    ['every batch but this', { batches: 'все серии, кроме Н100' }, 'not_found'],
    ['every pack of another batch', { batches: 'все упаковки серии Н099' }, 'not_found'],
    ['every pack of this batch', { batches: 'все упаковки серии Н100' }, 'recalled'],
    ['a list of batches', { batches: 'Н099, Н100' }, 'recalled'],
    ['another batch', { batches: 'Н1000' }, 'not_found'],
    ['another medicine', { tradeName: 'Кардовель' }, 'not_found'],
    ['another maker', { manufacturer: 'Ладомед' }, 'not_found other_maker'],
    ['another form', { form: 'раствор для инъекций' }, 'not_found other_form'],
    ['a similar name', { tradeName: 'Велоран Ясень' }, 'not_found similar_name'],
    ['information', information, 'not_found informational'],
    ['news of fakes', { ...information, status: 'Фальсифицированное ЛС' }, 'not_found counterfeit'],
    ['news of illegal sales', { ...information, status: 'незаконный оборот' }, 'not_found counterfeit'],
    ['news of a defect', { type: 'Информационное' }, 'not_found substandard'],
    ['information on a similar name', { ...information, tradeName: 'Велоран Ясень' }, 'not_found informational'],
    ['the form first', { tradeName: 'Таблетки велорана' }, 'recalled'],
    ['the strength as a figure in the name', { tradeName: 'Велоран 200' }, 'recalled'],
    ['a long range', { batches: 'с Н001 по Н90000' }, 'recalled'],
    ['an unknown type', { ...information, type: 'Перевод на контроль' }, 'not_found informational'],
    ['a permission', permission, 'not_found'],
  ])('with %s', (_, letter, expected) => expect(outcome([letter])).toBe(expected))

  it('may name the packer or the holder', () => {
    const product = listingOf({
      aliases: { tradeNames: ['Велоран'], makers: ['Ладомед', 'Ясеньфарм ЗАО'], regNumbers: [] },
    })
    expect(outcome([{}], [], [product])).toBe('recalled')
  })

  it("may leave out the brackets of the product's name, but not put others in their place", () => {
    const product = listingOf({ tradeName: 'Велоран (лимон)' })
    expect(outcome([{}], [], [product])).toBe('recalled')
    expect(judge([{ tradeName: 'Велоран (малина)' }], [], [product]).verdict).toBe('not_found')
  })

  it('may put the form before the name', () => {
    const product = listingOf({ tradeName: 'Велорана настойка', form: 'liquid' })
    expect(outcome([{ tradeName: 'Настойка велорана', form: '' }], [], [product])).toBe('recalled')
  })

  it("about a factory's paste does not recall its ointment", () => {
    const product = listingOf({ tradeName: 'Велорановая мазь', form: 'ointment', formName: 'мазь' })
    expect(outcome([{ tradeName: 'Велорановая паста', form: 'паста' }], [], [product])).toBe('not_found other_form')
  })

  it('needs the maker too where factories share a Soviet registration number', () => {
    const shared = { regNumber: '74/999/12' }
    expect(outcome([{ ...shared, tradeName: 'Иное' }], [], [listingOf(shared)])).toBe('recalled')
    expect(outcome([{ ...shared, manufacturer: 'Ладомед' }], [], [listingOf(shared)])).toBe('not_found other_maker')
  })

  it('gives its status and type as the reason where it names no defect', () =>
    expect(judge([{ defect: '' }]).reason).toBe('недоброкачественное ЛС, Отзыв'))

  it('recalls a barcode through either of its two medicines, until the person picks theirs', () => {
    const judged = judge([{}], [{}], [listingOf({ tradeName: 'Кардовель' }), listingOf()])
    expect([undefined, '0', '1'].map(id => answerForProduct(judged, id).verdict)).toEqual([
      'recalled',
      'approved',
      'recalled',
    ])
    expect(answerForProduct(JSON.parse(JSON.stringify(judged)), '0')).toMatchObject({
      reason: undefined,
      letters: undefined,
    })
  })

  it("applies to a brand whoever it says made it, but not to an ingredient's name", () => {
    const holder = { manufacturer: 'Нордвальд' }
    expect(outcome([holder], [], [listingOf()], [])).toBe('recalled')
    for (const tradeName of ['Велопрофен', 'Велопрофена гидрохлорид'])
      expect(outcome([{ ...holder, tradeName }], [], [listingOf({ tradeName })], [])).toBe('not_found other_maker')
  })

  it("applies to both of a holder's plants, unless it names one of them", () => {
    const plants = [[listingOf()], [listingOf({ manufacturer: 'Ладомед' })]] as const
    expect(outcome([{ manufacturer: 'Нордвальд' }], [], ...plants)).toBe('recalled')
    expect(outcome([{ manufacturer: 'Ладомед' }], [], ...plants)).toBe('not_found other_maker')
  })

  it("only warns where a row about another medicine carries the product's number", () => {
    const letter = { tradeName: 'Кардовель', regNumber: 'ЛП-009901' }
    const named = (inn: string) => [listingOf({ tradeName: 'Кардовель', inn, regNumber: 'ЛП-009903' })]
    expect(outcome([letter], [], undefined, named('Дорвеприл'))).toBe('not_found similar_name')
    expect(outcome([letter], [], undefined, named('Велопрофен'))).toBe('recalled')
  })

  it('is about another strength only where its maker has a product of that strength', () => {
    const [letter, strength] = [{ form: 'таблетки 0.4 г 10 шт.', regNumber: 'ЛП-009901' }, '400 мг']
    expect(outcome([letter], [], undefined, [listingOf({ strength })])).toBe('not_found other_strength')
    expect(outcome([letter], [], undefined, [{ ...rival, strength }])).toBe('recalled')
    expect(
      outcome(
        [
          { ...letter, ...suspension },
          { ...letter, ...permission },
        ],
        [],
        undefined,
        [listingOf({ strength })],
      ),
    ).toBe('not_found')
    expect(outcome([suspension, { ...letter, ...permission }], [], undefined, [listingOf({ strength })])).toBe(
      'suspended',
    )
  })
})

it.each([
  ['010325', '10325', true],
  ['22/0001', '22-0001', true],
  ['A0576A', 'AO576A', true],
  ['B1301', '8lЗ0I', true],
  ['Б1S', '615', true],
  ['010325', '020325', false],
])('warns that the withdrawn %s may have been read as %s: %s', (batch, typed, warns) => {
  const sources = [
    evidence([{ batches: batch }]),
    evidence([{ batches: batch, type: 'Информационное' }]),
    evidence([], [{ batch, status: 'recalled' }]),
  ]
  for (const known of sources)
    expect(judgeBatch(batchKey(typed), known)).toMatchObject({
      verdict: 'not_found',
      cautions: warns ? [{ kind: 'similar_batch', batch }] : [],
    })
})

it('warns of a misread batch inside a range', () =>
  expect(warningOf(judgeBatch('2O325', evidence([{ batches: '010325-090325' }])))).toBe('similar_batch'))

it('lifts a suspension only by a later permission for the same medicine, and never a recall', () => {
  expect(outcome([suspension, permission], [{}])).toBe('approved')
  expect(outcome([{ ...suspension, batches: 'все серии' }, permission])).toBe('not_found')
  expect(outcome([suspension, { ...permission, date: RECALL.date }])).toBe('suspended')
  expect(outcome([suspension, permission, { ...suspension, date: '2026-05-01' }])).toBe('suspended')
  expect(judge([suspension, { ...permission, manufacturer: 'Ладомед' }]).verdict).toBe('suspended')
  expect(outcome([{}, permission])).toBe('recalled')
})

describe('registry rows', () => {
  const recall = { status: 'recalled', statusDate: '2026-01-01' } as const

  it('go by date, and by severity on one day', () => {
    expect(outcome([], [{}, { ...recall, batch: 'h 100' }])).toBe('approved')
    expect(outcome([], [{ status: 'suspended' }, {}])).toBe('suspended')
  })

  it('go by severity where only look-alike letters join them', () =>
    expect(outcome([], [{}, { ...recall, batch: 'Н100' }])).toBe('recalled'))

  it('speak without a product, and keep the expiry that an earlier row gave', () =>
    expect(judge([], [{ statusDate: '2025-01-01', expiry: '2028-01-31' }, recall], [])).toMatchObject({
      verdict: 'recalled',
      expiry: '2028-01-31',
    }))

  it('yield only to a more severe letter', () => {
    expect(outcome([suspension], [{ statusDate: '2026-12-01' }])).toBe('suspended')
    expect(outcome([suspension, permission], [recall])).toBe('recalled')
  })
})

it('gives one verdict in any order of import, never loses a recall and never approves by a letter', () => {
  const day = fc.constantFrom('2026-01-01', '2026-02-01', '2026-03-01')
  const letter = fc.record({
    date: day,
    type: fc.constantFrom('Отзыв', suspension.type, permission.type, 'Информационное'),
    batches: fc.constantFrom('Н100', 'все серии', 'Н001-Н900', 'X1'),
  })
  const row = fc.record({
    statusDate: day,
    status: fc.constantFrom(...BATCH_STATUSES),
    batch: fc.constantFrom('H100', 'Н100'),
  })
  fc.assert(
    fc.property(fc.array(letter, { maxLength: 5 }), fc.array(row, { maxLength: 4 }), (letters, rows) => {
      const judged = judge(letters, rows)
      expect(judge([...letters].reverse(), [...rows].reverse())).toEqual(judged)
      const builder = new WarningListBuilder()
      builder.add(listingOf().gtin, evidence(letters, rows))
      expect(warningOf(checkInList({ version: '', ...builder }, { gtin: listingOf().gtin, batch: 'н100' }))).toBe(
        warningOf(judged),
      )
      if (letters.some(it => it.type === 'Отзыв' && it.batches !== 'X1')) expect(judged.verdict).toBe('recalled')
      if (rows.every(it => it.status !== 'approved')) expect(judged.verdict).not.toBe('approved')
    }),
    { numRuns: 300 },
  )
})

it('names the withdrawn batches before one is typed', () => {
  const letters = [{ batches: 'A1, A2, A100–A900' }, { ...suspension, batches: 'A3' }, { ...permission, batches: 'A3' }]
  expect(describeBarcode(evidence(letters, [{}, { batch: 'B1', status: 'suspended' }]))).toMatchObject({
    withdrawnBatches: [
      { batch: 'A1', verdict: 'recalled' },
      { batch: 'A100', through: 'A900', verdict: 'recalled' },
      { batch: 'A2', verdict: 'recalled' },
      { batch: 'B1', verdict: 'suspended' },
    ],
  })
  const general = evidence([{ batches: 'всех серий' }])
  expect([describeBarcode(general).everyBatch, judgeBatch(UNLISTED_BATCH, general).verdict]).toEqual([
    'recalled',
    'recalled',
  ])
})
