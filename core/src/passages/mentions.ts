import { memoize } from 'es-toolkit'
import type { TextRange } from '../monographs/chapters'
import { type ActiveIngredient, splitIngredients } from '../safety'
import { inCyrillic } from '../search/scripts'

const CASE_ENDING = '(?:ами|ями|ого|его|ому|ему|ыми|ов|ев|ам|ям|ах|ях|ом|ем|ой|ей|ая|ую|ый|ые|ых|ым|ое|ью|[аяуюеыиоьй])'
const ENDING = new RegExp(`${CASE_ENDING}$`)
/** Texts speak of "препараты лития", whatever the salt. */
const METAL = /^(лития|железа|кальция|магния|калия|алюминия|цинка|висмута)$/
/** Alone, these name no substance. */
const VAGUE = /^(кислот|натри|витамин|вакцин|фактор|экстракт|масл|антител|комплекс|альфа$|бета$|гамма$|человек|для$)/
const OTHER_NAMES: Record<string, string> = {
  ацетилсалицилов: 'аспирин|аск',
  аскорбинов: 'витамин[а-я]* [сc]',
  вальпроев: 'вальпроат',
  колекальциферол: 'холекальциферол|витамин[а-я]* [dд]3?',
  левотироксин: 'тироксин',
  метамизол: 'анальгин',
}

const plain = (text: string) => text.toLowerCase().replace(/ё/g, 'е')
const stemOf = (word: string) => (word.length > 4 && !/[ае]м$/.test(word) ? word.replace(ENDING, '') : word)

/** Matches an ingredient's first distinctive word in any grammatical case: "варфарином" for Варфарин натрия. */
const patternOf = memoize(({ key, name }: ActiveIngredient) => {
  const words = plain(name).match(/[a-zа-я]+/g) ?? []
  const isOfSubstance = (word: string) => splitIngredients(word).some(part => key.includes(part.key))
  const telling = words.find(word => word.length >= 3 && !VAGUE.test(word) && isOfSubstance(word))
  // A sodium salt is named in full: any text may speak of some chloride.
  const stems = telling && words[0] !== 'натрия' ? [stemOf(inCyrillic(telling))] : words.slice(0, 2).map(stemOf)
  const [first = '', second] = stems
  const phrase = second
    ? `${first}[а-я]* ${second}|${second}[а-я]* ${first}`
    : OTHER_NAMES[first]
      ? `${first}|${OTHER_NAMES[first]}`
      : first
  const suffix = METAL.test(telling ?? '') ? '|[ой]?содержащ[а-я]+' : ''
  return first ? new RegExp(`(^|[^а-яa-z])((?:${phrase})(?:${CASE_ENDING}${suffix})?)(?![а-яa-z])`, 'g') : undefined
})

/** Where a text names any of these ingredients. Эзомепразол is not омепразол, and a class such as "НПВП" is not found. */
export function mentionsOf(ingredients: readonly ActiveIngredient[], text: string): TextRange[] {
  const searched = plain(text)
  return ingredients
    .flatMap(ingredient => {
      const pattern = patternOf(ingredient)
      return pattern ? Array.from(searched.matchAll(pattern)) : []
    })
    .map(({ index, 0: whole, 1: before = '' }) => ({ start: index + before.length, end: index + whole.length }))
    .sort((one, other) => one.start - other.start)
}
