import { range, uniq, uniqBy } from 'es-toolkit'
import { type FitOf, fitterOf } from './details'
import { inCyrillic, inOtherLayout } from './scripts'
import { isNumber, searchWordsOf, spellingKeyOf } from './words'

const CUTS_OF_A_KIND = 3

/** One way to understand a query: a name, then details such as a strength, a form or a maker. */
export interface Reading {
  nameKey: string
  fitOf?: FitOf
  /** False where the alphabet or the keyboard layout was changed. */
  isAsTyped: boolean
}

/** A name may hold numbers and several words ("Сиофор 500", "Нурофен форте"), so it is not known where it ends. */
function nameLengthsOf(words: string[]) {
  const cuts = range(1, Math.max(1, words.length))
  const beforeNumbers = cuts.filter(cut => isNumber(words[cut]))
  return uniq([words.length, ...cuts.slice(0, CUTS_OF_A_KIND), ...beforeNumbers.slice(0, CUTS_OF_A_KIND)])
}

export function readingsOf(query: string): Reading[] {
  const typed = searchWordsOf(query)
  const wordings = uniqBy([typed, typed.map(inCyrillic), searchWordsOf(inOtherLayout(query))], words => words.join(' '))
  return wordings
    .filter(words => words.length > 0)
    .flatMap(words =>
      nameLengthsOf(words).map(length => ({
        nameKey: spellingKeyOf(words.slice(0, length)),
        fitOf: fitterOf(words.slice(length)),
        isAsTyped: words === typed,
      })),
    )
}
