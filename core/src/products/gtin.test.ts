import fc from 'fast-check'
import { baseGtin, hasValidCheckDigit, padGtin, readGtin, withCheckDigit } from './gtin'

const body = fc.stringMatching(/^\d{12}$/)

it('notices any one wrong digit', () =>
  fc.assert(
    fc.property(body, fc.nat(12), fc.integer({ min: 1, max: 9 }), (digits, place, error) => {
      const gtin = withCheckDigit(digits)
      const mistyped = gtin.slice(0, place) + ((Number(gtin[place]) + error) % 10) + gtin.slice(place + 1)
      expect([gtin, padGtin(gtin), mistyped].map(hasValidCheckDigit)).toEqual([true, true, false])
    }),
  ))

it('finds the pack behind a packaging indicator', () => {
  expect(baseGtin('18901236003409')).toBe('08901236003402')
  fc.assert(
    fc.property(body, fc.nat(9), (digits, indicator) => {
      const gtin = withCheckDigit(indicator + digits)
      expect(baseGtin(gtin)).toBe(indicator === 9 ? gtin : padGtin(withCheckDigit(digits)))
    }),
  )
})

it('reads a barcode as it is printed, and nothing else', () => {
  expect(readGtin('4 600000 000012')).toBe('04600000000012')
  expect(['', '1234567', '4,6E+12', '123456789012345'].map(readGtin)).toEqual(Array(4).fill(undefined))
})
