import type { Product } from '@sklyanka/core'
import type { Random } from '../../dev/sample-data/random'

// These tables are written apart from the search's own, so that a mistake in one is not hidden by the other.
const ALPHABET = [...'абвгдеёжзийклмнопрстуфхцчшщъыьэюя']
const KEYS = [..."f,dult`;pbqrkvyjghcnea[wxio]sm'.z"]
const ROMANISATIONS = [
  'a b v g d e yo zh z i y k l m n o p r s t u f kh ts ch sh shch  y  e yu ya',
  "a b v g d e jo zh z i j k l m n o p r s t u f h c ch sh sch  y ' e ju ja",
  'a b v g d e e zh z i i k l m n o p r s t u f kh ts ch sh shch ie y  e iu ia',
].map(letters => letters.split(' '))

const respelled = (text: string, letters: string[]) =>
  text.toLowerCase().replace(/[а-яё]/g, letter => letters[ALPHABET.indexOf(letter)] ?? letter)

function changingALetter(name: string, { pick }: Random, change: (letter: string, next: string) => string) {
  const at = pick([...name.matchAll(/\p{L}/gu)]).index
  return name.slice(0, at) + change(name.charAt(at).toLowerCase(), name.charAt(at + 1)) + name.slice(at + 2)
}

const withWrongLetter = (name: string, random: Random) =>
  changingALetter(name, random, (letter, next) => random.pick(ALPHABET.filter(other => other !== letter)) + next)

const strengthOf = ({ strength }: Product) => strength || '200 мг'

/** What people type instead of a product's trade name. */
export const SLIPS: Record<string, (product: Product, random: Random) => string> = {
  'ё for е, or е for ё': ({ tradeName }) => tradeName.replace(/[её]/, letter => (letter === 'е' ? 'ё' : 'е')),
  '® added or left out': ({ tradeName }) =>
    tradeName.includes('®') ? tradeName.replace('®', '') : tradeName.replace(/\p{L}+/u, '$&®'),
  'no hyphens or spaces': ({ tradeName }) => tradeName.toLowerCase().replace(/[-\s]/g, ''),
  'a wrong letter': ({ tradeName }, random) => withWrongLetter(tradeName, random),
  'a missing letter': ({ tradeName }, random) => changingALetter(tradeName, random, (_, next) => next),
  'two letters swapped': ({ tradeName }, random) => changingALetter(tradeName, random, (letter, next) => next + letter),
  'Latin spelling': ({ tradeName }, { pick }) => respelled(tradeName, pick(ROMANISATIONS)),
  'the wrong layout': ({ tradeName }) => respelled(tradeName, KEYS),
  'a strength after the name': product => `${product.tradeName} ${strengthOf(product)}`,
  'a wrong letter and a strength, in Latin spelling or the wrong layout': (product, random) =>
    respelled(
      `${withWrongLetter(product.tradeName, random)} ${strengthOf(product)}`,
      random.chance(0.5) ? KEYS : random.pick(ROMANISATIONS),
    ),
}
