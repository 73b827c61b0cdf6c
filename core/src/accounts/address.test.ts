import fc from 'fast-check'
import { readAddress } from './address'

describe('readAddress', () => {
  it.each([
    '+79161234567',
    '8 916 123-45-67',
    '8(916)1234567',
    '7 916 123 45 67',
    '916 123 45 67',
    '\u202a+7\u00a0916\u202f123\u201145\u201167\u202c',
  ])('reads %j as one Russian number', typed => {
    expect(readAddress(typed)).toEqual({ kind: 'phone', address: '+79161234567' })
  })

  it('keeps the code of another country', () => {
    expect(readAddress('+375 29 123-45-67')?.address).toBe('+375291234567')
  })

  it.each([
    [' Anna.K+Pills@Example.COM\n', 'anna.k+pills@example.com'],
    ["o'neil@mail.example.org", "o'neil@mail.example.org"],
    ['Анна@Пример.РФ', 'анна@пример.рф'],
    ['a@xn--e1afmkfd.xn--p1ai', 'a@xn--e1afmkfd.xn--p1ai'],
  ])('reads %j as an e-mail address', (typed, address) => {
    expect(readAddress(typed)).toEqual({ kind: 'email', address })
  })

  it.each([
    '',
    'anna',
    '12345',
    '8 916 123-45-6',
    '+7 916 123-45-67 ext. 2',
    'call 89161234567',
    'anna@example',
    'anna@example.c',
    'anna..k@example.com',
    'anna@-example.com',
    'a@example.com, b@example.com',
    'Anna <a@example.com>',
    'a@example.com\r\nBcc: b@example.com',
    'a\0@example.com',
    `${'a'.repeat(65)}@example.com`,
  ])('refuses %j', typed => {
    expect(readAddress(typed)).toBeUndefined()
  })

  it('gives one spelling however a mobile number is punctuated', () => {
    const typedDigit = fc.tuple(fc.constantFrom('', ' ', '-'), fc.integer({ min: 0, max: 9 }))
    const typedDigits = fc.array(typedDigit, { minLength: 9, maxLength: 9 })
    fc.assert(
      fc.property(fc.constantFrom('8', '+7', '+7 ', '7', ''), typedDigits, (prefix, digits) => {
        const expected = `+79${digits.map(([, digit]) => digit).join('')}`
        expect(readAddress(`${prefix}9${digits.flat().join('')}`)?.address).toBe(expected)
      }),
    )
  })

  it('never throws, and reads its own result unchanged', () => {
    fc.assert(
      fc.property(fc.oneof(fc.emailAddress(), fc.string({ unit: 'binary' })), typed => {
        const read = readAddress(typed)
        expect(read && readAddress(read.address)).toEqual(read)
      }),
    )
  })
})
