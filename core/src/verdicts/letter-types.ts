import { foldToCyrillic } from '../products/look-alikes'

export type LetterEffect = 'recalls' | 'suspends' | 'permits' | 'informs' | 'unknown'

// The first pattern that fits decides, so "Фальсификация приостановление" suspends.
const effects: [RegExp, LetterEffect][] = [
  [/приостановлени[еи]|приостановк[ае]/, 'suspends'],
  [/^(об?)?(отзыв|изъяти|прекращени[еи]обращения|брак|фальсификаци|контрафакт|незаконн(ый|ом)ввоз)/, 'recalls'],
  [/^о?разрешени/, 'permits'],
  [/^информационн/, 'informs'],
]

const lettersIn = (text: string) => foldToCyrillic(text.normalize()).toLowerCase().replace(/\P{L}/gu, '')

/** What a letter of this type does to a batch, whatever the type's case or punctuation. */
export function letterEffectOf(type: string): LetterEffect {
  const letters = lettersIn(type)
  return effects.find(([pattern]) => pattern.test(letters))?.[1] ?? 'unknown'
}

export type LetterFinding = 'falsified' | 'illegal' | 'unregistered' | 'substandard' | 'doubtful'

const findings: [RegExp, LetterFinding][] = [
  [/фальсифи|поддел/, 'falsified'],
  [/незаконн|контрафакт|нелегальн/, 'illegal'],
  [/незарегистр/, 'unregistered'],
  [/недоброкач|некачеств|брак|несоответств/, 'substandard'],
  [/сомн/, 'doubtful'],
]

/** What a letter's status says is wrong with the medicine. "Оригинальное ЛС" says nothing. */
export const letterFindingOf = (status = ''): LetterFinding | undefined =>
  findings.find(([pattern]) => pattern.test(lettersIn(status)))?.[1]
