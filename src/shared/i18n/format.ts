import { clockTimeAt, type Day, dayAt, type DosageForm, unitCodeOf } from '@sklyanka/core'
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
const number = (value: number) => amounts(currentLanguage()).format(value)
const time = (instant: Instant) => clockTimeAt(timeOf(instant), phoneTimeZone())

/** `pattern` is date-fns's. Noon exists on every day, whatever the clocks do at midnight. */
const day = (value: Day, pattern = 'd MMMM yyyy') =>
  formatDate(new Date(`${value}T12:00:00`), pattern, { locale: dateLocales[currentLanguage()] })

export const format = {
  number,
  day,
  time,
  dateTime: (instant: Instant, dayPattern = 'd MMMM') =>
    `${day(dayAt(timeOf(instant), phoneTimeZone()), dayPattern)}, ${time(instant)}`,
  form: (form: DosageForm): string => t(`measures.forms.${form}`),
  unit(unit: string): string {
    const code = unitCodeOf(unit)
    return code ? t(`measures.units.${code}`) : unit
  },
  amount(count: number, unit = ''): string {
    const code = unitCodeOf(unit)
    const word = code ? t(`measures.counted.${code}`, { count }) : unit
    return word ? number(count) + NO_BREAK_SPACE + word : number(count)
  },
  money: (roubles: number) =>
    `${Number.isInteger(roubles) ? number(roubles) : prices(currentLanguage()).format(roubles)}${NO_BREAK_SPACE}₽`,
}
export type Format = typeof format

/** `format` for a component, which is drawn again when the language changes. */
export function useFormat(): Format {
  const language = useLanguage()
  return useMemo(() => ({ ...format, language }), [language])
}
