import { clockTimeAt, type Day, dayAt, type DosageForm, thirdsSignOf, unitCodeOf } from '@sklyanka/core'
import { format as formatDate } from 'date-fns/format'
import { enGB } from 'date-fns/locale/en-GB'
import { ru } from 'date-fns/locale/ru'
import { memoize } from 'es-toolkit'
import { useMemo } from 'react'
import { phoneTimeZone } from '../locale'
import { currentLanguage, type Language, t, useLanguage } from './setup'

/** An ISO 8601 instant, or milliseconds since the epoch. */
type Instant = string | number

const NO_BREAK_SPACE = '\u00a0'
const dateLocales = { ru, en: enGB }
const amounts = memoize((language: Language) => new Intl.NumberFormat(language, { maximumFractionDigits: 3 }))
const prices = memoize(
  (language: Language) => new Intl.NumberFormat(language, { minimumFractionDigits: 2, maximumFractionDigits: 2 }),
)

const timeOf = (instant: Instant) => new Date(instant).getTime()
const time = (instant: Instant) => clockTimeAt(timeOf(instant), phoneTimeZone())

function number(value: number) {
  const thirds = thirdsSignOf(value)
  if (!thirds) return amounts(currentLanguage()).format(value)
  return value < 1 ? thirds : amounts(currentLanguage()).format(Math.floor(value)) + thirds
}

/** `pattern` is date-fns's. Noon exists on every day, whatever the clocks do at midnight. */
const day = (value: Day, pattern = 'd MMMM yyyy') =>
  formatDate(new Date(`${value}T12:00:00`), pattern, { locale: dateLocales[currentLanguage()] })

/** With a count, the word agrees with it. */
function unitWord(unit: string, count?: number): string {
  const code = unitCodeOf(unit)
  if (!code) return unit
  return count === undefined ? t(`measures.units.${code}`) : t(`measures.counted.${code}`, { count })
}

/** For a field. An English "1,500" would be read back as one and a half, so it has no groups of digits. */
const typed = (value: number) => number(value).replace(currentLanguage() === 'en' ? /,/g : /\s/g, '')

export const format = {
  number,
  typed,
  day,
  time,
  dateTime: (instant: Instant, dayPattern = 'd MMMM') =>
    `${day(dayAt(timeOf(instant), phoneTimeZone()), dayPattern)}, ${time(instant)}`,
  form: (form: DosageForm): string => t(`measures.forms.${form}`),
  unit: unitWord,
  amount: (count: number, unit = '') => (unit ? number(count) + NO_BREAK_SPACE + unitWord(unit, count) : number(count)),
  money: (roubles: number) =>
    `${Number.isInteger(roubles) ? number(roubles) : prices(currentLanguage()).format(roubles)}${NO_BREAK_SPACE}₽`,
}
export type Format = typeof format

/** `format` for a component, which is drawn again when the language changes. */
export function useFormat(): Format {
  const language = useLanguage()
  return useMemo(() => ({ ...format, language }), [language])
}

export function shorten(text: string, length: number): string {
  const letters = Array.from(text)
  return letters.length > length ? `${letters.slice(0, length).join('').trimEnd()}…` : text
}
