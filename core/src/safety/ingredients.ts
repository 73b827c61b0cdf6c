import { memoize, uniqBy } from 'es-toolkit'

export interface ActiveIngredient {
  /** Equal for every spelling and salt of one substance. */
  key: string
  /** As the label words it. */
  name: string
}

const wordSet = (words: string) => new Set(words.split(/\s+/))

const METALS = wordSet(`натрия натрий калия кальция магния лития железа цинка бария стронция висмута алюминия серебра
  динатрия sodium potassium calcium magnesium`)
const SALTS = wordSet(`гидрохлорид дигидрохлорид гидробромид хлорид бромид йодид сульфат гидросульфат бисульфат
  метилсульфат бисульфит фосфат дифосфат нитрат ацетат цитрат тартрат гидротартрат битартрат малеат фумарат гемифумарат
  сукцинат оксалат лактат бензоат мезилат безилат бесилат тозилат валерат пропионат дипропионат фуроат ацепонат
  карбонат гидрокарбонат глюконат аспарагинат оротат перманганат оксид гидроксид
  ацетонид биглюконат аргинин эрбумин лизин лизинат трометамин трометамол диэтиламин аксетил этексилат hydrochloride
  hcl chloride sulfate sulphate phosphate acetate citrate tartrate maleate fumarate succinate besylate`)
export const SALT_WORDS = [...METALS, ...SALTS]
/** Words that tell how a substance is prepared, not which it is. */
export const PREPARATION =
  /^((моно|ди|три|тетра|пента|гекса|гепта|геми|сескви)?гидрат|безводн..|бензатина|двухфазный|растворимый|изофан)$/
const NOT_AN_INGREDIENT = /^(прочие препараты|вода|вода для инъекций|.* раствор сложный)$/i
/** Names in which a comma belongs to a description and does not part two ingredients. */
const DESCRIPTIVE = /вакцин|фактор|содержащ/i
const STRENGTH = /\s\d[\d.,]*\s?(мкг|мг|г|мл|ме|ед|mcg|mg|g|ml|iu|%)(\/\S+)?(?![a-zа-я])|\s\d{2,4}$/gi

const NAMED_COMBINATIONS = new Map([
  ['ко-тримоксазол', 'Сульфаметоксазол+Триметоприм'],
  ['калия и магния аспарагинат', 'Калия аспарагинат+Магния аспарагинат'],
  ['анатоксин дифтерийно-столбнячный', 'Анатоксин дифтерийный+Анатоксин столбнячный'],
])

const [LATIN, CYRILLIC] = ['abcekmhoptx', 'авсекмнортх']

/** Drops the ending that the genitive changes, and what registers spell in two ways. */
export const stemOf = (word: string) =>
  word
    .replace(/ь/g, '')
    .replace(/(.{4})[аяйы]$/, '$1')
    .replace(/[a-z]/g, letter => CYRILLIC[LATIN.indexOf(letter)] ?? letter)

function keyOf(name: string): string {
  const words = (
    name
      .toLowerCase()
      .replace(/ё/g, 'е')
      .match(/[a-zа-я\d]+/g) ?? []
  ).filter(word => !PREPARATION.test(word))
  const isSaltWord = (word = '') => METALS.has(word) || SALTS.has(word)
  // In a mineral such as sodium chloride, the salt is the substance.
  const substance = isSaltWord(words[0]) ? words.sort() : words.filter(word => !isSaltWord(word.replace(/а$/, '')))
  return substance.map(stemOf).join('')
}

/** The parts between separators that stand outside brackets. */
function partsOf(wording: string): string[] {
  const part = DESCRIPTIVE.test(wording) ? /(?:\[[^\]]*\]?|[^+;[])+/g : /(?:\[[^\]]*\]?|,(?=\d)|[^+;,[])+/g
  return wording.match(part) ?? []
}

function namesIn(wording: string): string[] {
  return partsOf(wording).flatMap(part => {
    const name = part
      .replace(/\[[^\]]*\]?|\]/g, ' ')
      .replace(/\s+/g, ' ')
      .trim()
      .replace(STRENGTH, '')
    const bracketed = /\[([^\]]*)/.exec(part)?.[1]?.replace(/\[/g, '') ?? ''
    const own =
      !name || NOT_AN_INGREDIENT.test(name) ? [] : (NAMED_COMBINATIONS.get(name.toLowerCase()) ?? name).split('+')
    // Brackets hold either further ingredients or a remark, such as "[III]" or "[живая]".
    return bracketed && (own.length === 0 || bracketed.includes('+')) ? [...own, ...namesIn(bracketed)] : own
  })
}

/** The substances in a wording such as `Цефоперазон+[Сульбактам]`. */
export const splitIngredients = memoize((wording: string): readonly ActiveIngredient[] => {
  const names = namesIn(wording.replace(/\(/g, '[').replace(/\)/g, ']'))
  const ingredients = names.map(name => ({ key: keyOf(name), name })).filter(({ key }) => key)
  return uniqBy(ingredients, ({ key }) => key)
})

export interface NamedMedicine {
  inn?: string
  name?: string
}

/** A medicine typed in without its ingredients is known by its name, which is often the substance itself. */
export function activeIngredientsOf({ inn = '', name = '' }: NamedMedicine): readonly ActiveIngredient[] {
  const listed = splitIngredients(inn)
  return listed.length > 0 ? listed : splitIngredients(name)
}
