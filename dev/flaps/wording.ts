import { type Day, lastDayOfMonth } from '@sklyanka/core'
import type { Random } from '../sample-data/random'

export interface Field {
  label: string
  value: string
}
export type Fields = Record<'gtin' | 'serial' | 'batch' | 'expiry', Field> & { made?: Field }

export interface PackFacts {
  gtin: string
  serial: string
  batch: string
  made: Day
  expiry: Day
}

const RUSSIAN = {
  gtin: ['GTIN', 'GTIN', '(01)', 'Код товара'],
  serial: ['SN', 'S/N', '(21)', 'Серийный номер', 'Сер. №', 'С/Н', 'Инд. номер'],
  batch: ['Серия', 'Серия', 'Серия', 'Серия №', 'Номер серии', '№ серии', 'Партия', 'Сер.', 'Серия/Lot'],
  made: ['Дата изг.', 'Дата производства', 'Произведено', 'Изготовлено', 'Изг.', 'Дата выпуска', 'Дата произв.'],
  expiry: ['Годен до', 'Годен до', 'Годен до', 'Срок годности', 'До', 'Годен', 'Использовать до', 'Годен до/EXP'],
}
const LATIN = {
  gtin: ['GTIN', 'PC'],
  serial: ['SN', 'S/N', 'Serial No.'],
  batch: ['LOT', 'Lot', 'Batch', 'Batch No.', 'B.No.', 'Lot No'],
  made: ['MFG', 'MFD', 'Mfg. Date', 'PROD'],
  expiry: ['EXP', 'Exp.', 'Exp. Date', 'Expiry', 'Use by'],
}
const MONTHS = 'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC'.split(' ')
const ROMAN = 'I II III IV V VI VII VIII IX X XI XII'.split(' ')
// y is the year in two digits and Y in four; N and R are the month's name and Roman numeral.
const SPELLINGS = 'm.Y|m.Y|m.Y|m.Y|m/Y|m/Y|m Y|m Y|m-Y|m.y|m/y|m y|my|mY|d.m.Y|d.m.Y|d.m.y|d/m/Y|Y-m|Y-m-d|N Y|R Y'

export function spellDay(day: Day, spelling: string) {
  const [Y = '', m = '', d = ''] = day.split('-')
  const parts: Record<string, string | undefined> = { Y, m, d, y: Y.slice(2), N: MONTHS[+m - 1], R: ROMAN[+m - 1] }
  return spelling.replace(/\w/g, part => parts[part] ?? part)
}

/** Words a pack's fields as some maker might. `expiry` is the day that the print then means. */
export function wordFields(pack: PackFacts, { chance, pick }: Random): { fields: Fields; expiry: Day } {
  const isBracketed = chance(0.08)
  const labels = chance(0.75) ? RUSSIAN : LATIN
  const spelling = isBracketed ? 'ymd' : pick(SPELLINGS.split('|'))
  const [inCapitals, colon] = [chance(0.35), pick(['', ':'])]

  function field(name: keyof Fields, identifier: string, value: string) {
    const label = pick(labels[name]).replace(/[^)]$/, `$&${colon}`)
    if (isBracketed) return { label: `(${identifier})`, value }
    return { label: inCapitals ? label.toUpperCase() : label, value }
  }

  const [year = 0, month = 0] = pack.expiry.split('-').map(Number)
  return {
    fields: {
      gtin: field('gtin', '01', pack.gtin),
      serial: field('serial', '21', pack.serial),
      batch: field('batch', '10', pack.batch),
      made: chance(0.55) ? field('made', '11', spellDay(pack.made, spelling)) : undefined,
      expiry: field('expiry', '17', spellDay(pack.expiry, spelling)),
    },
    expiry: spelling.includes('d') ? pack.expiry : lastDayOfMonth(year, month),
  }
}
