import { isEqual, uniq } from 'es-toolkit'
import { readStrengths } from '../verdicts/strengths'

/** Words that registers add or omit for one and the same form. The kind of coating is among them, unless it is enteric. */
const IDLE_WORD =
  /^(для|и|с|со|в|примен|введен|пригот|приема|покрыт|пленоч|сахарн|дозиро|действ|высвоб|детей|тверды|мягкие|желати|спирто|лекарс)$/
const FLAVOUR = /[[(][^\])]*[\])]?|(со вкусом|с ароматом).*/g

function formStemsOf(wording: string) {
  const words =
    wording
      .toLowerCase()
      .replace(/ё/g, 'е')
      .replace('инфузий', 'внутривенного')
      .replace(FLAVOUR, '')
      .match(/\p{L}+/gu) ?? []
  const stems = words
    .map(word => word.slice(0, word.startsWith('внутри') ? 9 : 6))
    .filter(stem => !IDLE_WORD.test(stem))
  // An enteric or slow tablet is named with or without its coat.
  const isCoatImplied = stems.some(stem => /^(кишечн|пролон|модифи)/.test(stem))
  return uniq(stems.filter(stem => !(isCoatImplied && stem === 'оболоч'))).sort()
}

/** True only where two wordings surely name one form, for the same routes. */
export const haveOneForm = (one: string, other: string): boolean => isEqual(formStemsOf(one), formStemsOf(other))

/** "120 мг/5 мл" is "24 мг/мл", and "0,1 %" is "1 мг/мл". A combination's figures may be in any order. Empty if there is none. */
export const amountsKeyOf = (strength: string): string =>
  readStrengths(
    strength
      .replace(/(\d) (?=\d{3}(?!\d))/g, '$1')
      .replace(' на ', '/')
      .replace(/[MМ][EЕ]|PNU|ПЕ/g, 'ЕД'),
  )
    .map(({ amounts, unit }) => `${amounts.map(amount => amount.toPrecision(4))} ${unit}`)
    .join() || (/\d/.test(strength) ? strength.toLowerCase().replace(/\s/g, '').replace(/,/g, '.') : '')

/** Which of a combination's figures is the smallest, which the next, and so on: it tells 5 + 10 from 10 + 5. */
export function figureOrderOf(strength: string): number[] {
  const amounts = strength
    .split('+')
    .map(part => readStrengths(part.replace(/\/.*/, ''))[0]?.amounts[0] ?? parseFloat(part))
  return amounts.map(amount => amounts.filter(other => other < amount).length)
}
