import { hasValidCheckDigit, padGtin } from '../products'
import { type Day, dayFromParts, lastDayOfMonth } from '../time'
import { BATCH, EXPIRY, EXPIRY_WITH_TIME, GTIN, readElementString, SEPARATOR, unbracket, unlink } from './fields'

/** A pack's serial number is left out on purpose: it identifies one box, and so its buyer. */
export interface PackCode {
  /** In 14 digits. */
  gtin: string
  batch?: string
  expiry?: Day
}

export type PackCodeError = 'not_a_medicine_code' | 'wrong_check_digit' | 'invalid_expiry_date' | 'malformed_code'

/** The largest DataMatrix holds this many digits. */
const MAX_CODE_LENGTH = 3116
const gs1Characters = /^[!"%-?A-Z_a-z]+$/

function toElementString(raw: string): string | undefined {
  const text = raw
    .trim()
    .replace(/^\][A-Za-z]\d/, '')
    .replace(/<GS>|[\u241d\u00e8]/g, SEPARATOR)
  if (/^(?:\d{8}|\d{12,14})$/.test(text)) return GTIN + padGtin(text)
  if (/^https?:\/\//i.test(text)) return unlink(text)
  return text.startsWith('(') ? unbracket(text) : text
}

function readGs1Date(digits: string, today: Day): Day | undefined {
  const pairAt = (index: number) => Number(digits.slice(index, index + 2))
  const [month, day] = [pairAt(2), pairAt(4)]
  // GS1 puts a two-digit year between 49 years back and 50 ahead.
  const latestYear = Number(today.slice(0, 4)) + 50
  const year = latestYear - ((latestYear - pairAt(0)) % 100)
  return day ? dayFromParts(year, month, day) : dayFromParts(year, month, 1) && lastDayOfMonth(year, month)
}

/** Reads what a scanner gives for a pack: an EAN or UPC number, a GS1 element string or a GS1 Digital Link. */
export function readPackCode(raw: string, today: Day): PackCode | { error: PackCodeError } {
  const text = raw.length <= MAX_CODE_LENGTH ? (toElementString(raw) ?? '') : ''
  const fields = readElementString(text)
  const gtin = fields?.get(GTIN)
  if (!fields || !gtin) {
    const resemblesPackCode = !fields && /^(?:01\d{8}|\d{14})/.test(text.replace(SEPARATOR, ''))
    return { error: resemblesPackCode ? 'malformed_code' : 'not_a_medicine_code' }
  }
  if (!hasValidCheckDigit(gtin)) return { error: 'wrong_check_digit' }

  const expiryDigits = fields.get(EXPIRY) ?? fields.get(EXPIRY_WITH_TIME)
  const expiry = expiryDigits && readGs1Date(expiryDigits, today)
  if (expiryDigits && !expiry) return { error: 'invalid_expiry_date' }

  const batch = fields.get(BATCH) ?? ''
  return { gtin, ...(gs1Characters.test(batch) && { batch }), ...(expiry && { expiry }) }
}

/** A 14-digit GTIN as it stands under the stripes. */
export const printedGtin = (gtin: string): string => gtin.replace(/^(?:0{6}(?=\d{8}$)|00?(?=\d{12,13}$))/, '')
