import { addDays, type Day, dayFromParts, lastDayOfMonth } from './calendar'

const MONTH_NAMES = [
  /^(jan|янв|i$)/,
  /^(feb|фев|ii$)/,
  /^(mar|мар|iii$)/,
  /^(apr|апр|iv$)/,
  /^(may|ма[йя]|v$)/,
  /^(jun|июн|vi$)/,
  /^(jul|июл|vii$)/,
  /^(aug|авг|viii$)/,
  /^(sep|сен|ix$)/,
  /^(oct|окт|x$)/,
  /^(nov|ноя|xi$)/,
  /^(dec|дек|xii$)/,
]
const TIME_OF_DAY = /[t\s,]+\d{1,2}:\d\d(:\d\d([.,]\d+)?)?\s*([ap]m)?\s*(z|utc|msk|[+-]\d\d(:?\d\d)?)?$/
const LONGEST_SPELLING = 50
const SPREADSHEET_EPOCH = '1899-12-30'

function partsOf(text: string): string[] {
  if (text.length > LONGEST_SPELLING) return []
  return text
    .trim()
    .toLowerCase()
    .replace(TIME_OF_DAY, '')
    .replace(/(\d)\s*(г\.?|года?)$/, '$1')
    .replace(/(\d)(st|nd|rd|th)/, '$1')
    .split(/[\s.,/-]+/)
    .filter(Boolean)
}

const numberOf = (part: string) => (/^\d{1,2}$/.test(part) ? Number(part) : NaN)
const namedMonthOf = (part: string) => MONTH_NAMES.findIndex(name => name.test(part)) + 1
const monthOf = (part: string) => namedMonthOf(part) || numberOf(part)

function yearOf(part: string): number {
  if (/^\d\d$/.test(part)) return Number(part) + (Number(part) < 70 ? 2000 : 1900)
  return /^(19|20|21)\d\d$/.test(part) ? Number(part) : NaN
}

const dayOf = (year: string, month: string, day: string) => dayFromParts(yearOf(year), monthOf(month), numberOf(day))

function readUnbroken(digits: string): Day | undefined {
  if (/^[3-6]\d{4}$/.test(digits)) return addDays(SPREADSHEET_EPOCH, Number(digits))
  if (!/^\d{8}$/.test(digits)) return undefined
  // No month is 19, 20 or 21, so at most one of the two orders is a date.
  return (
    dayOf(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6)) ??
    dayOf(digits.slice(4), digits.slice(2, 4), digits.slice(0, 2))
  )
}

/**
 * Reads 2026-08-07, 07.08.2026, 7/8/26, 20260807, "7 августа 2026 г.", "Aug 7, 2026" and a spreadsheet's day number.
 * A time of day is dropped. Unless the year leads, numbers are read day first, as they are written in Russia.
 */
export function readDay(text: string): Day | undefined {
  const parts = partsOf(text)
  const [first = '', second = '', third = ''] = parts
  if (parts.length === 1) return readUnbroken(first)
  if (parts.length !== 3) return undefined
  if (/^\d{4}$/.test(first)) return dayOf(first, second, third)
  return namedMonthOf(first) ? dayOf(third, first, second) : dayOf(third, second, first)
}

/** As `readDay`, and a month alone (05.2027, 05/27, 2027-05, "V 2027", "май 2027") is its last day. */
export function readExpiry(text: string): Day | undefined {
  const parts = partsOf(text)
  if (parts.length !== 2) return readDay(text)
  const [first = '', second = ''] = parts
  const [year, month] = /^\d{4}$/.test(first) ? [yearOf(first), monthOf(second)] : [yearOf(second), monthOf(first)]
  return dayFromParts(year, month, 1) && lastDayOfMonth(year, month)
}
