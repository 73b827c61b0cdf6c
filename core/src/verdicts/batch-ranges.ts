import { withDigitsForLetters } from './batch'

/** The keys of a range's first and last batches. */
export type BatchRange = [first: string, last: string]

/** Russian batch numbers are a counter and then the month and year. */
const DATED = /^(\d+)(0[1-9]|1[0-2])([0-3]\d)$/
const LONGEST_RUN_IN_MONTHS = 60

/** A key's last number, and what stands round it. */
function partsOf(key: string) {
  const [, before = '', digits = '', after = ''] = /^(.*\D|)(\d+)(\D*)$/.exec(key) ?? []
  return { frame: `${before} ${after}`, digits }
}

function datedOf(digits: string) {
  const [, counter, month, year] = DATED.exec(digits) ?? []
  return counter ? { counter, month: Number(year) * 12 + Number(month) } : undefined
}

const isCountedBetween = (digits: string, first: string, last: string) =>
  Number(first) <= Number(digits) &&
  Number(digits) <= Number(last) &&
  digits === String(Number(digits)).padStart(first.length, '0')

function isNumberBetween(digits: string, first: string, last: string): boolean {
  const [own, from, to] = [digits, first, last].map(datedOf)
  if (!from || !to || to.month < from.month || to.month - from.month > LONGEST_RUN_IN_MONTHS)
    return isCountedBetween(digits, first, last)
  if (from.month === to.month)
    return own?.month === from.month && isCountedBetween(own.counter, from.counter, to.counter)
  // 100120–100125 is five years of batches or six in a row, so it covers both.
  if (from.counter === to.counter && isCountedBetween(digits, first, last)) return true
  if (!own || own.month < from.month || own.month > to.month) return false
  if (own.month === from.month) return Number(own.counter) >= Number(from.counter)
  return own.month < to.month || Number(own.counter) <= Number(to.counter)
}

/** 010120–030120 holds 020120 and not 020220; A998–A1001 holds A1000. */
export function isInRange(key: string, [first, last]: BatchRange): boolean {
  const [own, from, to] = [partsOf(key), partsOf(first), partsOf(last)]
  const isAlike = own.digits !== '' && own.frame === from.frame && own.frame === to.frame
  return isAlike && isNumberBetween(own.digits, from.digits, to.digits)
}

/** Whether the key would be in the range but for leading zeros, punctuation or a letter in place of a digit. */
export function isNearlyInRange(key: string, [first, last]: BatchRange): boolean {
  const from = withDigitsForLetters(first)
  const own = withDigitsForLetters(key).replace(/^0+/, '').padStart(from.length, '0')
  return isInRange(own, [from, withDigitsForLetters(last)])
}

/** Whether counting up from the first batch reaches the last. */
export const isRange = (range: BatchRange): boolean =>
  range[0] !== range[1] && range.every(end => isInRange(end, range))
