import { intersection, isSubset, memoize, uniqBy } from 'es-toolkit'
import { describerOf, isUnit } from '../search/describers'
import { soundKeyOf } from '../search/scripts'
import {
  type ActiveIngredient,
  activeIngredientsOf,
  type NamedMedicine,
  PREPARATION,
  SALT_WORDS,
  splitIngredients,
  stemOf,
} from './ingredients'

/** Words of a substance's Latin name that sound unlike the Russian ones. */
const TRANSLATIONS = new Map(
  Object.entries({
    sodium: 'натрия',
    natrii: 'натрия',
    potassium: 'калия',
    kalii: 'калия',
    calcium: 'кальция',
    magnesium: 'магния',
    lithium: 'лития',
    acid: 'кислота',
    acidum: 'кислота',
    hcl: 'гидрохлорид',
    acetaminophen: 'парацетамол',
  }),
)
/** Words that tell one pack of a brand from another. */
const VARIETY =
  /^(для|от|по|со|вкусом|форте|экспресс|взрослых|б[еэ]би|forte|express|for|baby|kids|children|syrup|tablets)$/

const ROMAN_NUMERAL = /^[ivx]+$/

function soundOfWord(word: string): string {
  const russian = TRANSLATIONS.get(word) ?? word
  if (/^[a-z]{4,}$/.test(russian) && !ROMAN_NUMERAL.test(russian))
    return soundKeyOf(russian.replace(/(icum|ic|um)$/, ''))
  const stem = stemOf(russian.replace(/(ов|и?ев)(ая|ой)$/, '').replace(/^кислоты$/, 'кислота'))
  // A letter or a code, as in "витамин B6", is compared as it is written.
  return stem.length < 3 || ROMAN_NUMERAL.test(word) || /\d/.test(stem) ? stem : soundKeyOf(stem)
}

const SALT_SOUNDS = new Set(SALT_WORDS.map(soundOfWord))

/** The words that name a substance or a brand, spelt alike for both alphabets. */
const soundsOf = memoize((name: string): readonly string[] => {
  const words =
    name
      .toLowerCase()
      .replace(/ё/g, 'е')
      .match(/[a-zа-я][a-zа-я\d]*|\d+[a-zа-я]?(?![a-zа-я\d])/g) ?? []
  const sounds = words
    .filter(
      word =>
        !PREPARATION.test(word) && !VARIETY.test(word) && !describerOf(word) && !(word.length > 1 && isUnit(word)),
    )
    .map(soundOfWord)
  return SALT_SOUNDS.has(sounds[0] ?? '') ? sounds : sounds.filter(sound => !SALT_SOUNDS.has(sound))
})

const holdsName = (text: string, name: string) =>
  soundsOf(name).some(sound => sound.length > 2) && isSubset(soundsOf(text), soundsOf(name))

const isSameSubstance = (one: ActiveIngredient, other: ActiveIngredient) =>
  one.key === other.key || (holdsName(one.name, other.name) && holdsName(other.name, one.name))

/** A typed name may hold the other medicine's substance, as «Парацетамол детский» does, or its brand. */
function sharedByName({ inn = '', name = '' }: NamedMedicine, other: NamedMedicine): readonly ActiveIngredient[] {
  if (splitIngredients(inn).length > 0) return []
  const theirs = activeIngredientsOf(other)
  const named = theirs.filter(ingredient => holdsName(name, ingredient.name))
  const isSameBrand = holdsName(name, other.name ?? '') || holdsName(other.name ?? '', name)
  return named.length === 0 && isSameBrand && other.inn ? theirs : named
}

const JOINING_WORD = /\s(?:и|с|со|and|with)\s|[/&]/i

/**
 * A typed «парацетамол и кофеин» is two substances. A part must equal a whole ingredient of the other medicine, so that
 * «корневища и корни» matches nothing.
 */
function sharedByPart(one: NamedMedicine, other: NamedMedicine): ActiveIngredient[] {
  const parts = activeIngredientsOf(one)
    .filter(({ name }) => JOINING_WORD.test(name))
    .flatMap(({ name }) => name.split(JOINING_WORD).flatMap(part => splitIngredients(part)))
  return activeIngredientsOf(other).filter(theirs => parts.some(part => isSameSubstance(part, theirs)))
}

export function sharedIngredients(one: NamedMedicine, other: NamedMedicine): ActiveIngredient[] {
  const theirs = activeIngredientsOf(other)
  const listed = activeIngredientsOf(one).flatMap(ours => {
    const same = theirs.find(ingredient => isSameSubstance(ours, ingredient))
    // The shorter name is the one without a salt.
    return same ? [same.name.length < ours.name.length ? same : ours] : []
  })
  const typed = [sharedByName, sharedByPart].flatMap(sharedBy => [...sharedBy(one, other), ...sharedBy(other, one)])
  return uniqBy([...listed, ...typed], ({ key }) => key)
}

/** Two medicines that share an ingredient have one of these in common. */
export const matchKeysOf = (medicine: NamedMedicine): Set<string> =>
  new Set([
    ...activeIngredientsOf(medicine).flatMap(({ key, name }) => [key, ...soundsOf(name)]),
    ...soundsOf(medicine.name ?? ''),
  ])

const SHORTEST_WORD_WITH_A_SLIP = 7

/** Two words that differ by one wrong, missing or swapped letter have one of these in common. */
const slipsOf = (word: string) =>
  word.length < SHORTEST_WORD_WITH_A_SLIP
    ? [word]
    : [word, ...Array.from(word, (_, at) => word.slice(0, at) + word.slice(at + 1))]

const namesOf = (medicine: NamedMedicine) =>
  [medicine, ...activeIngredientsOf(medicine)].map(({ name = '' }) => soundsOf(name))

function nearlyNames(one: NamedMedicine, other: NamedMedicine) {
  const words = namesOf(one).flat().flatMap(slipsOf)
  const isAmongWords = (sound: string) => intersection(slipsOf(sound), words).length > 0
  return namesOf(other).some(sounds => sounds.some(sound => sound.length > 2) && sounds.every(isAmongWords))
}

/** Too close to be called different: a misspelt substance, two with no comma, or a brand typed as the ingredient. */
export const mayShareIngredients = (one: NamedMedicine, other: NamedMedicine): boolean =>
  nearlyNames(one, other) || nearlyNames(other, one)
