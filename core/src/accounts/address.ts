import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min'

export const MAX_ADDRESS_LENGTH = 254

export interface SignInAddress {
  kind: 'email' | 'phone'
  /** An e-mail address in lower case, or a phone number such as `+79161234567`. */
  address: string
}

// Copying from a contact card or a message brings direction marks and zero-width spaces along.
const invisible = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g

const mailboxWord = "[a-zа-яё0-9_'+=&#$*/^{}|~-]+"
const domainLabel = '(?!-)[a-zа-яё0-9-]{0,62}[a-zа-яё0-9]'
const emailPattern = new RegExp(
  `^(?=[^@]{1,64}@)${mailboxWord}(\\.${mailboxWord})*@(${domainLabel}\\.)+(?=[a-zа-яё].)${domainLabel}$`,
)

/** The one spelling of a typed e-mail address or phone number. A number without a country code is Russian. */
export function readAddress(typed: string): SignInAddress | undefined {
  const text = typed.replace(invisible, '').trim()
  if (text.length > MAX_ADDRESS_LENGTH) return undefined
  if (text.includes('@')) {
    const address = text.normalize('NFC').toLowerCase()
    return emailPattern.test(address) ? { kind: 'email', address } : undefined
  }
  const phone = parsePhoneNumberFromString(text.replace(/\s/g, ' '), { defaultCountry: 'RU', extract: false })
  if (!phone?.isValid() || phone.ext) return undefined
  // Only mobiles get SMS, and `8 916…` with a digit missing would pass for a landline in area 891.
  if (phone.country === 'RU' && !phone.nationalNumber.startsWith('9')) return undefined
  return { kind: 'phone', address: phone.number }
}

/** A code such as `RU`. Kazakhstan's numbers begin with +7 too. */
export const countryOfPhone = (number: string): string | undefined => parsePhoneNumberFromString(number)?.country

export const isPhoneCountry = (code: string): boolean => isSupportedCountry(code)
