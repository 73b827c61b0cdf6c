import fc from 'fast-check'
import { fromThousandths, isSameUnit, readAmount, toThousandths } from '.'

it.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  ['.5', 0.5],
  [',5', 0.5],
  [' 2. ', 2],
  ['1 000', 1000],
  ['1/2', 0.5],
  ['½', 0.5],
  ['1/3', 1 / 3],
  ['1¼', 1.25],
  ['2 3/4', 2.75],
])('reads "%s" as %s', (typed, amount) => {
  expect(readAmount(typed)).toBe(amount)
})

it.each(['', '.', '-1', '1 5', '1,2,3', '1e3', 'две', '1/0', '11/2', '½2', '1,5/2'])(
  'does not take "%s" for an amount',
  typed => {
    expect(readAmount(typed)).toBeUndefined()
  },
)

it('reads any amount back exactly, with either decimal mark', () => {
  fc.assert(
    fc.property(fc.nat(1e9), fc.constantFrom('.', ','), (thousandths, mark) => {
      const typed = String(fromThousandths(thousandths)).replace('.', mark)
      expect(toThousandths(readAmount(typed))).toBe(thousandths)
    }),
  )
})

it('knows a unit by any of its spellings', () => {
  expect(isSameUnit('Табл.', 'tablets')).toBe(true)
  expect(isSameUnit('мл', 'drop')).toBe(false)
})
