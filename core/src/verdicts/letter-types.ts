import { foldToCyrillic } from '../products/look-alikes'

export type LetterEffect = 'recalls' | 'suspends' | 'permits' | 'informs' | 'unknown'

// The first pattern that fits decides, so "Фальсификация приостановление" suspends.
const effects: [RegExp, LetterEffect][] = [
  [/приостановлени[еи]|приостановк[ае]/, 'suspends'],
  [/^(об?)?(отзыв|изъяти|прекращени[еи]обращения|брак|фальсификаци|контрафакт|незаконн(ый|ом)ввоз)/, 'recalls'],
  [/^о?разрешени/, 'permits'],
  [/^информационн/, 'informs'],
]

/** What a letter of this type does to a batch, whatever the type's case or punctuation. */
export function letterEffectOf(type: string): LetterEffect {
  const letters = foldToCyrillic(type.normalize()).toLowerCase().replace(/\P{L}/gu, '')
  return effects.find(([pattern]) => pattern.test(letters))?.[1] ?? 'unknown'
}
