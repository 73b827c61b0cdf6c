import { memoize } from 'es-toolkit'

const STREET_KINDS = [
  /^ул(ица)?$/,
  /^(пр-к?т|просп(ект)?)$/,
  /^(пр-з?д|проезд)$/,
  /^пер(еулок)?$/,
  /^ш(оссе)?$/,
  /^(б-р|бул(ьв(ар)?)?)$/,
  /^пл(ощадь)?$/,
  /^наб(ережная)?$/,
]
const HOUSE_WORD = /^(д|дом|вл|владение|домовл|домовладение)$/
/** A number after one of these words is a part of the house, not the house number. */
const PART_WORD = /^(к|кор|корп|корпус|с|стр|строение|кв|квартира|подъезд|этаж|оф|офис|пом)$/
const FILLER = /^(россия|г|город|москва|пр|[а-я]{1,3}ао)$/
/** An ordinal with its ending, a number, or a word with the tail of an abbreviation. */
const TOKEN = /\d+-?(?:я|й|ая|[ыои]й|го|ти)(?![а-я])|\d+|(?:пр|б)-[а-я]{1,2}(?![а-я])|[a-zа-я]+/g

export interface Address {
  /** The street's own words. "2-я" is "2". */
  words: string[]
  /** Equal for "пр-т" and "проспект". */
  kind?: number
  house?: number
}

const kindOf = (token: string) => STREET_KINDS.findIndex(kind => kind.test(token))
const isOwnWord = (token: string) => kindOf(token) < 0 && ![HOUSE_WORD, PART_WORD, FILLER].some(it => it.test(token))
const isName = (token = '') => /^\D{3}/.test(token) && isOwnWord(token)

/** Reads an address in any order of street and kind. The 1905 of "улица 1905 года" is no house, and nor is a flat. */
export function readStreetAddress(text: string): Address {
  const tokens = text.toLowerCase().replace(/ё/g, 'е').replace(/\d{6}/, '').match(TOKEN) ?? []
  const firstName = tokens.findIndex(isName)
  const isNumbered = (token: string, at: number) =>
    at > firstName && /^\d+$/.test(token) && (HOUSE_WORD.test(tokens[at - 1] ?? '') || !isName(tokens[at + 1]))
  const numbers = [...tokens.entries()].filter(([at, token]) => isNumbered(token, at))
  // Zelenograd's houses have only a "корпус".
  const [, house] = numbers.find(([at]) => !/^(кв|квартира|подъезд|этаж)$/.test(tokens[at - 1] ?? '')) ?? []
  const street = tokens.slice(0, numbers[0]?.[0])
  return {
    words: street.filter(isOwnWord).map(word => word.replace(/^(\d+).*/, '$1')),
    kind: street
      .map(kindOf)
      .filter(kind => kind >= 0)
      .pop(),
    house: house === undefined ? undefined : Number(house),
  }
}

/** Memoised, since every pharmacy's address is compared again at each letter typed. */
export const readKnownAddress = memoize(readStreetAddress)

/** Without the postcode and "г. Москва", which push the street out of a short label. */
export const streetAddress = (address: string): string =>
  address.replace(/^(\d{6})?[,\s]*((г\.?|город)\s*)?москва\s*,\s*/i, '') || address
