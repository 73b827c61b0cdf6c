import { addDays } from '@sklyanka/core'

/** The built-in formats that change what a number means. */
const BUILT_IN: Record<number, string> = { 9: '0%', 10: '0.00%', 14: 'dmy', 15: 'dmy', 16: 'dm', 17: 'my', 22: 'dmy' }
const LAST_DAY_NUMBER = 2_950_000

// A spreadsheet keeps 15 digits, and stores 0.1 + 0.2 with more.
const tidy = (value: number) => Number(value.toPrecision(15))

/** A long code that has lost its last digits keeps its exponent, so that it is refused and not guessed. */
function digitsOf(value: number): string {
  const isRounded = value >= 1e15 || (value >= 1e11 && Number(value.toPrecision(6)) === value)
  return isRounded ? value.toExponential().toUpperCase() : String(tidy(value))
}

/** Turns a cell's number into the text that its format means: a day, a percentage, or a code with leading zeros. */
export function formatNumber(formatId: number, formatCode: string | undefined, countsFrom1904: boolean) {
  const code = (formatCode ?? BUILT_IN[formatId] ?? '').replace(/"[^"]*"|\[[^\]]*\]|\\./g, '').toLowerCase()
  const isDate = /[dy]/.test(code)
  const width = /^0+$/.test(code) ? code.length : 0

  return (value: number): string => {
    if (isDate && value >= 0 && value < LAST_DAY_NUMBER) {
      const day = addDays(countsFrom1904 ? '1904-01-01' : '1899-12-30', Math.floor(value))
      return code.includes('d') ? day : day.slice(0, 7)
    }
    return code.includes('%') ? `${tidy(value * 100)}%` : digitsOf(value).padStart(width, '0')
  }
}
