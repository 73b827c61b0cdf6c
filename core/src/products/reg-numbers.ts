import { uniq } from 'es-toolkit'
import { foldLookAlikes } from './look-alikes'

// These patterns see folded text, where Cyrillic С, Р, Н, М, К, О and Т have become Latin.
const UNION_NUMBER = /ЛП[\s\-№NO]*\(\s*0*(\d+)\s*\)|ЛП[\s\-№NO]*0*(\d+)[\s\-(]*(?:PГ|ГП)/
const NATIONAL_NUMBER = /(?:^|[^\p{L}])(ЛП|ЛCP|ЛC|ФC|П|P)[\s\-№NO.]*(\d{5,8})(?:[/.](\d{1,2})(?!\d))?/u
const SOVIET_NUMBER = /(?:^|\D)(\d\d)[/.](\d{3,4})[/.](\d{1,3})(?!\d)/
const AMENDMENT_OR_DATE = /ИЗM\p{L}*[\s.№N\d-]*(?:K\s)?|OT\s*[\d.]+/gu

function keyOf(mention: string): string | undefined {
  // ЛП-№(002820) of the Eurasian Union and the national ЛП-002820 are different medicines.
  const union = UNION_NUMBER.exec(mention)
  if (union) return `EAEU${union[1] ?? union[2]}`
  const national = NATIONAL_NUMBER.exec(mention)
  if (national) return `${national[1]}${Number(national[2])}/${Number(national[3] ?? 0)}`
  const soviet = SOVIET_NUMBER.exec(mention)
  if (soviet) return soviet.slice(1).join('/')
  const other = mention
    .replace(AMENDMENT_OR_DATE, '')
    .replace(/(\d)-\d{6}\s*$/, '$1')
    .replace(/[^\p{L}\d/]/gu, '')
  return /[1-9]/.test(other) && other.length >= 4 ? other : undefined
}

/** The registration numbers in a cell such as "Р N000706/01-250613; Изм. №1 к Р N000706/01-250613", ready to compare. */
export const regNumberKeys = (text: string): string[] =>
  uniq(
    foldLookAlikes(text)
      .replace(/\p{Pd}/gu, '-')
      .split(/[;,\n]/)
      .flatMap(mention => keyOf(mention) ?? []),
  )

/** A Soviet number such as 74/614/12 registered a medicine for every factory at once, so it says no more than a name. */
export const isSharedRegNumber = (key: string): boolean => /^\d\d\/\d+\/\d+$/.test(key)
