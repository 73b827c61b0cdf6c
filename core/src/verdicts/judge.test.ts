import fc from 'fast-check'
import { listingOf } from '../../../test/support/product-listings'
import { judgeBatch, UNLISTED_BATCH, withdrawalsOf } from './judge'
import { LetterIndex, type RegulatorLetter } from './letters'
import { BATCH_STATUSES, type RegistryRow } from './registry-rows'

const RECALL: RegulatorLetter = {
  tradeName: 'ВЕЛОРАН®',
  form: 'таблетки 200 мг',
  batches: 'Н100',
  manufacturer: 'Акционерное общество "Ясеньфарм"',
  regNumber: '',
  status: 'недоброкачественное ЛС',
  type: 'Отзыв',
  defect: 'Растворение',
  number: '1',
  date: '2026-03-01',
}
const APPROVAL: RegistryRow = { gtin: '09520000000011', batch: 'H100', status: 'approved', statusDate: '2026-03-01' }
const suspension = { type: 'Приостановление реализации' }
const permission = { type: 'Разрешение реализации', date: '2026-04-01' }

const evidence = (
  letters: Partial<RegulatorLetter>[],
  rows: Partial<RegistryRow>[] = [],
  products = [listingOf()],
) => ({
  products,
  letters: new LetterIndex(letters.map(letter => ({ ...RECALL, ...letter }))),
  rows: rows.map(row => ({ ...APPROVAL, ...row })),
})
const judge = (...given: Parameters<typeof evidence>) => judgeBatch('H100', evidence(...given))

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
    ['information', { type: 'Информационное' }, 'not_found informational'],
    ['an unknown type', { type: 'Перевод на контроль' }, 'not_found informational'],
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

  it('is a caution naming its medicine for an unknown barcode', () =>
    expect(judge([{}, { batches: 'все серии' }], [], [])).toMatchObject({
      verdict: 'not_found',
      cautions: [{ kind: 'unknown_product', tradeName: 'ВЕЛОРАН®', batch: 'Н100' }],
    }))

  it('recalls a barcode through either of its two medicines', () =>
    expect(outcome([{}], [], [listingOf({ tradeName: 'Кардовель' }), listingOf()])).toBe('recalled'))
})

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
    batches: fc.constantFrom('Н100', 'все серии', 'X1'),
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
      if (letters.some(it => it.type === 'Отзыв' && it.batches !== 'X1')) expect(judged.verdict).toBe('recalled')
      if (rows.every(it => it.status !== 'approved')) expect(judged.verdict).not.toBe('approved')
    }),
    { numRuns: 500 },
  )
})

it('names the withdrawn batches before one is typed', () => {
  const letters = [{ batches: 'A1, A2' }, { ...suspension, batches: 'A3' }, { ...permission, batches: 'A3' }]
  expect(withdrawalsOf(evidence(letters, [{}, { batch: 'B1', status: 'suspended' }]))).toEqual({
    withdrawnBatches: [
      { batch: 'A1', verdict: 'recalled' },
      { batch: 'A2', verdict: 'recalled' },
      { batch: 'B1', verdict: 'suspended' },
    ],
  })
  const general = evidence([{ batches: 'всех серий' }])
  expect([withdrawalsOf(general).everyBatch, judgeBatch(UNLISTED_BATCH, general).verdict]).toEqual([
    'recalled',
    'recalled',
  ])
})
