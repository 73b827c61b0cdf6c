import { uniq } from 'es-toolkit'
import { foldToCyrillic } from './look-alikes'

const UNION_NUMBER = /ЛП[\s\-№NО]*\(\s*0*(\d+)\s*\)|ЛП[\s\-№NО]*0*(\d+)[\s\-(]*(?:РГ|ГП)/
const NATIONAL_NUMBER = /(?:^|[^A-ZА-Я])(ЛП|ЛСР|ЛС|ФС|П|Р)(?:-8-242)?[\s\-№NО.]*(\d{5,8})(?:[/.](\d{1,2})(?!\d))?/
const SOVIET_NUMBER = /(?:^|\D)(\d\d)[/.](\d{3,4})[/.](\d{1,3})(?!\d)/
const KNOWN_NUMBER = new RegExp([UNION_NUMBER, NATIONAL_NUMBER, SOVIET_NUMBER].map(it => it.source).join('|'), 'g')
const AMENDMENT_OR_DATE = /ИЗМ\p{L}*[\s.№N\d-]*(?:К\s)?|ОТ\s*[\d.]+/gu
const DATE_SUFFIX = /(\d)-[0-3]\d(?:0[1-9]|1[0-2])\d\d\s*$/

// ЛП-№(002820) of the Eurasian Union and the national ЛП-002820 are different medicines.
function keyOf([, bracketed, bare, series, number, part = '0', ...soviet]: RegExpMatchArray): string {
  if (series) return `${series}${Number(number)}/${Number(part)}`
  return (bracketed ?? bare) ? `EAEU${bracketed ?? bare}` : soviet.join('/')
}

function keysIn(mention: string): string[] {
  const known = Array.from(mention.matchAll(KNOWN_NUMBER), keyOf)
  if (known.length > 0) return known
  const other = mention
    .replace(AMENDMENT_OR_DATE, '')
    .replace(DATE_SUFFIX, '$1')
    .replace(/[^A-ZА-Я\d/]/g, '')
  return /[1-9]/.test(other) && other.length >= 4 ? [other] : []
}

/** The registration numbers in a cell such as "Р N000706/01-250613; Изм. №1 к Р N000706/01-250613", ready to compare. */
export const regNumberKeys = (text: string): string[] =>
  uniq(
    foldToCyrillic(text)
      .replace(/\p{Pd}/gu, '-')
      .split(/[;,\n]/)
      .flatMap(keysIn),
  )

/** A Soviet number such as 74/614/12 registered a medicine for every factory at once, so it says no more than a name. */
export const isSharedRegNumber = (key: string): boolean => /^\d\d\/\d+\/\d+$/.test(key)
