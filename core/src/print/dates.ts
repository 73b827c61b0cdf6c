import { compact } from 'es-toolkit'
import { foldToCyrillic } from '../products/look-alikes'
import { type Day, readExpiry } from '../time'
import { matchesIn, type Span, textOf } from './lines'
import { RUSSIAN_MONTHS, withRussianMonths } from './month-names'

const LONGEST_LIFE_YEARS = 10

// МАР, СЕН and ОКТ are the Russian months that have only letters which the recogniser knows.
const MONTH_NAMES = 'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT 0CT NOV N0V DEC MAP CEH OKT 0KT'.split(' ')

// Widely set print is read with stray spaces.
const BREAK = '(?: ?[.,:/-] ?| )'
const DAY = '([0-3] ?\\d)'
const MONTH = '(0 ?[1-9]|1 ?[0-2])'
const FULL_YEAR = '(2 ?0 ?\\d ?\\d)'
const YEAR = '((?:2 ?0 ?)?\\d ?\\d)'
const NAME = `(${[...MONTH_NAMES, ...RUSSIAN_MONTHS].map(name => [...name].join(' ?')).join('|')})[A-ZЬ]{0,7}`
const ROMAN = '(XI{0,2}|I[XV]|VI{0,3}|I{1,3})'
const SPELLINGS = [
  `${DAY}${BREAK}(?:${MONTH}|${ROMAN})${BREAK}${YEAR}`,
  `${FULL_YEAR}${BREAK}(?:${MONTH}|${NAME})(?:${BREAK}${DAY})?`,
  `(?:${DAY}${BREAK}?)?${NAME}${BREAK}?${YEAR}`,
  `(?:${MONTH}|${ROMAN})${BREAK}${YEAR}`,
  `${ROMAN}${FULL_YEAR}`,
]
// After a slash or dash, a date starts only as in A1234/03.2028.
const STARTS = '(?<![a-zа-я\\d?]|[\\d?][.,]|(?<!\\w{3})[\\d?][/-]|\\w[/-](?!\\d\\d[. ]20)|\\b\\d\\d ?[.,] ?)'
// The recogniser reads the «г.» after a year as "r".
const ENDS = '(?=[rг]?(?![a-zа-я\\d?]|[.,/-] ?\\d| \\d\\b))'
// A whole ISO date may follow any character, since a pictogram before it is read as one.
const SPELLED_DATE = new RegExp(`(?:${FULL_YEAR}-${MONTH}-${DAY}|${STARTS}(?:${SPELLINGS.join('|')}))${ENDS}`, 'gi')

const withZeros = (text: string) => text.replace(/(?<![a-np-z])o(?![a-np-z])/gi, '0')

function plausibleDay(text: string, today: Day) {
  const day = readExpiry(text) ?? readExpiry(foldToCyrillic(text))
  return day && day >= '2000' && parseInt(day, 10) <= parseInt(today, 10) + LONGEST_LIFE_YEARS ? day : undefined
}

/** Dates whose parts are told apart by punctuation, spaces or a month's name. A month alone means its last day. */
export const findSpelledDates = (span: Span, today: Day) =>
  matchesIn(span, SPELLED_DATE, withRussianMonths(withZeros(textOf(span)))).flatMap(found => {
    const parts = compact(found.groups).map(part => part.replaceAll(' ', '').replace(/0(?=[CKV])/i, 'O'))
    const day = plausibleDay(parts.join(' '), today)
    return day ? { ...found, day } : []
  })

const UNBROKEN_SPELLINGS = [
  /^(\d\d)((?:20)?\d\d)$/,
  /^(20\d\d)(\d\d)$/,
  /^(\d\d)(\d\d)(20\d\d)$/,
  /^(20\d\d)(\d\d)(\d\d)$/,
]

/** 0328, 032028, 202803, 31032028 or 20280331. */
export const readUnbrokenDate = (digits: string, today: Day) =>
  UNBROKEN_SPELLINGS.map(spelling => plausibleDay(spelling.exec(digits)?.slice(1).join(' ') ?? '', today)).find(Boolean)

/** GS1's YYMMDD, where day 00 is the month's last. Elsewhere six digits may as well begin with the day. */
export function readGs1Date(digits: string, today: Day) {
  const [, year, month, day] = /^(\d\d)(\d\d)(\d\d)$/.exec(digits) ?? []
  return year && plausibleDay(`20${year} ${month} ${day === '00' ? '' : day}`, today)
}
