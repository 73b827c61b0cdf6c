import { uniq } from 'es-toolkit'
import { distance } from 'fastest-levenshtein'
import { areSimilarStems, nameKeysOf, nameStemsOf } from '../products'

/** A trade name, read once for comparing. */
export interface MedicineName {
  keys: string[]
  /** The keys less what the name adds in brackets or as a figure. Two names that differ only there may be two medicines. */
  bareKeys: string[]
  stems: string[][]
}

/** Stems that describe a substance and tell no medicine from another. */
const COMMON_STEM =
  /^(НАТР|КАЛИЯ|КАЛЬЦ|МАГН|ЦИНКА|ЖЕЛЕЗ|КИСЛОТ|(ДИ)?(ГИДРО)?(ХЛОРИД|БРОМИД|ТАРТРАТ|КАРБОНАТ)|СУЛЬФАТ|АЦЕТАТ|ФОСФАТ|СУКЦИНАТ|МАЛЕАТ|НАТРИЕВ|СОЛЬ|МЕДИЦИНСК|ЖИДК|ГАЗООБРАЗН|РАСТВОР|НАСТОЙК|ЭКСТРАКТ|МАСЛО|МАЗЬ|КАПЛИ|СИРОП|ТАБЛЕТК|ТРАВА|ЛИСТ|ЦВЕТК|ПЛОДЫ|КОРНИ|СБОР|ВАКЦИН|ВИТАМИН|ЧЕЛОВЕК|ДЛЯ|И|С)$/

const bare = (name: string) => name.replace(/\([^()]*\)|\[[^[\]]*\]/g, '').replace(/([^№\d])[ -]\d\d+$/, '$1')

export function readMedicineName(tradeName: string): MedicineName {
  // A letter may add a description after a comma.
  const spellings = uniq([tradeName, tradeName.replace(/, (?![^([]*[)\]]).*/, '')])
  return {
    keys: uniq(spellings.flatMap(nameKeysOf)),
    bareKeys: bare(tradeName) === tradeName ? [] : uniq(spellings.map(bare).flatMap(nameKeysOf)),
    stems: spellings.map(nameStemsOf),
  }
}

const overlap = (one: string[], other: string[]) => one.some(key => other.includes(key))

export const areOneName = (one: MedicineName, other: MedicineName): boolean =>
  overlap(one.keys, other.keys) || overlap(one.bareKeys, other.keys) || overlap(one.keys, other.bareKeys)

/** One has a word more than the other. */
export const areSimilarNames = (one: MedicineName, other: MedicineName): boolean =>
  one.stems.some(stems => other.stems.some(others => areSimilarStems(stems, others)))

const isNearly = (one: string, other: string) =>
  one === other || (Math.min(one.length, other.length) >= 5 && (distance(one, other) <= 1 || other.startsWith(one)))

/** People shorten a name, add to it and misspell it, so its first telling word is enough: "цитромон мамин". */
export function mayMeanName(typed: MedicineName, name: MedicineName): boolean {
  const [typedWords = [], words = []] = [typed, name].map(({ stems }) =>
    stems[0]?.filter(stem => stem.length > 2 && !COMMON_STEM.test(stem)),
  )
  const sharesFirstWord = typedWords.some((own, place) =>
    words.some((word, at) => (place === 0 || at === 0) && isNearly(own, word)),
  )
  return sharesFirstWord || areOneName(typed, name) || areSimilarNames(typed, name)
}

const ingredientStemsOf = (ingredients: string) => ingredients.split(/[\s+]/).flatMap(nameStemsOf)

export function mayShareIngredient(one: string, other: string): boolean {
  const [stems, others] = [ingredientStemsOf(one), ingredientStemsOf(other)]
  return stems.length === 0 || stems.some(stem => others.some(it => isNearly(stem, it)))
}

/** "Лидокаина гидрохлорид" is the name of lidocaine, and "Лидокаин Велфарм" is not. */
export function isIngredientName(tradeName: string, ingredients: string): boolean {
  const own = ingredientStemsOf(ingredients)
  return nameStemsOf(bare(tradeName)).every(
    stem =>
      COMMON_STEM.test(stem) || own.some(other => stem === other || (stem.length >= 5 && distance(stem, other) <= 1)),
  )
}
