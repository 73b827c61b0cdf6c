import fc from 'fast-check'
import { readPharmacyPhones } from './phones'

describe('readPharmacyPhones', () => {
  it.each([
    '+7 495 000-11-22',
    '8(495)0001122',
    '( 495)- 000-1122',
    '8-495-000--11-22',
    '74950001122',
    'тел.: 495 000–11–22',
  ])('reads %j', text => {
    expect(readPharmacyPhones(text)).toEqual([{ label: '+7 (495) 000-11-22', dial: '+74950001122' }])
  })

  it('does not take the 8 of an area code for the trunk prefix', () => {
    expect(readPharmacyPhones('800 000-11-22; 8 800 000-11-22')).toEqual([
      { label: '+7 (800) 000-11-22', dial: '+78000001122' },
    ])
  })

  it.each([
    '000-11-22',
    '495-00-11',
    '8(03)0001122',
    '495-0001 (122)',
    '495-0001 122',
    '495-000-11-223',
    '+49 500 01122',
  ])('shows %j as written and offers no call', text => expect(readPharmacyPhones(text)).toEqual([{ label: text }]))

  it("does not lend one number's area code to the next", () => {
    expect(readPharmacyPhones('8-499-000-11-22, 000-33-44;').map(phone => phone.dial)).toEqual([
      '+74990001122',
      undefined,
    ])
  })

  it('keeps extensions in the label and out of the number', () => {
    expect(readPharmacyPhones('(495) 000-11-22, доб. 126, 212')).toEqual([
      { label: '+7 (495) 000-11-22 доб. 126, 212', dial: '+74950001122' },
    ])
  })

  it.each(['', ' - ', 'нет'])('finds no phone in %j', text => expect(readPharmacyPhones(text)).toEqual([]))

  it('dials only digits that were written, in their order', () => {
    const text = fc.string({ unit: fc.constantFrom(...'0123456789495499 ()-,+'), minLength: 10, maxLength: 24 })
    fc.assert(
      fc.property(text, written => {
        for (const { dial = '' } of readPharmacyPhones(written)) {
          expect(written.replace(/\D/g, '')).toContain(dial.slice(2))
        }
      }),
      { numRuns: 2000 },
    )
  })
})
