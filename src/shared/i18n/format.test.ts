import { format } from './format'
import { useLanguageChoice } from './setup'

const spaced = text => text.replace(/\s/g, ' ')

describe('in Russian', () => {
  beforeAll(() => useLanguageChoice.save({ choice: 'ru' }))

  it.each([
    [1, 'tablet', '1 таблетка'],
    [22, 'таб.', '22 таблетки'],
    [11, 'tablet', '11 таблеток'],
    [1.5, 'tablet', '1,5 таблетки'],
    [100, 'ml', '100 мл'],
    [2, 'ложки', '2 ложки'],
  ])('words %s %s as "%s"', (count, unit, text) => {
    expect(spaced(format.amount(count, unit))).toBe(text)
  })

  it('writes an amount for a field as it would be typed', () => {
    expect([2.5, 1500, 4 / 3].map(format.typed)).toEqual(['2,5', '1500', '1⅓'])
  })

  it('words days and prices', () => {
    expect(format.day('2026-08-07')).toBe('7 августа 2026')
    expect([1250, 99.5].map(format.money).map(spaced)).toEqual(['1 250 ₽', '99,50 ₽'])
  })
})
