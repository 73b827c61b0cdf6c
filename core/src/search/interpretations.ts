import { range, uniq, uniqBy } from 'es-toolkit'
import { describerOf, isFiller, isUnit } from './describers'
import { type FitOf, fitterOf } from './details'
import { inCyrillic, inOtherLayout } from './scripts'
import { beginningTestOf } from './word-ends'
import { isNumber, searchWordsOf, spellingKeyOf } from './words'

const CUTS_OF_A_KIND = 3

/** One way to understand a query: a name, then details such as a strength, a form or a maker. */
export interface Interpretation {
  nameKey: string
  beginsName: (wordEnds: number) => boolean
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

/** How many words stand before the name in "свечи парацетамол" or "500 мг парацетамол". */
const leadOf = (words: string[]) =>
  words.findIndex(
    (word, place) =>
      !describerOf(word) &&
      !isFiller(word, words[place + 1]) &&
      !isNumber(word) &&
      !(isUnit(word) && isNumber(words[place - 1])),
  )

function interpretationOf(name: string[], details: string[], isAsTyped: boolean): Interpretation {
  const beginsName = beginningTestOf(name, details.length > 0)
  return { nameKey: spellingKeyOf(name), beginsName, fitOf: fitterOf(details), isAsTyped }
}

export function interpretationsOf(query: string): Interpretation[] {
  const typed = searchWordsOf(query)
  const wordings = uniqBy([typed, typed.map(inCyrillic), searchWordsOf(inOtherLayout(query))], words => words.join(' '))
  return wordings.flatMap(words => {
    const lead = Math.max(0, leadOf(words))
    // A name may itself begin with such a word, as Детский Панадол does, but is never that word alone.
    return uniq([0, lead]).flatMap(start =>
      nameLengthsOf(words.slice(start))
        .map(length => start + length)
        .filter(end => end > lead)
        .map(end =>
          interpretationOf(words.slice(start, end), [...words.slice(end), ...words.slice(0, start)], words === typed),
        ),
    )
  })
}
