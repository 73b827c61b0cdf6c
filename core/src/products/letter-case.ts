import { upperFirst } from 'es-toolkit'
import { foldToCyrillic, foldToLatin } from './look-alikes'

const wordSet = (words: string) => new Set(words.split(/\s+/))

/** Any other word of up to three capitals is taken for an abbreviation. */
const SHORT_WORDS = wordSet(`айс био газ дам ди до др дуо ин инк ист кеа ко кэр лак лек лео лио лок лтд луи мед мет миг
  мир нео но нью оро пвт про рош рус сан сен тай тур уни уно флю фри эко эли эпи эхо йод чай`)
const LONG_ABBREVIATION =
  /^(?:[^аеёиоуыэюя]+|[фго][гбк]?а?[бно]?у[зпн]?|[ипр][пр]уп|ф?н[им]*ц(?:эм|ирип)?|фгбну|ронц|ц?нии(?:эм)?|с?ооо|осоо|аозт|рамн|рудн|фмба|акдс|паск|орви|капд|дпка|крка|ниох|охфк|оспк)$/
/** These take no capital inside a name. */
const COMMON_WORD = new RegExp(
  `^(?:${[
    'и|с|в|по|на|от|под|фон|из|для|без|им|имени|де|ве|оф|энд|унд|шпа',
    'форте|плюс|ретард|кислота|экстракт|настойка|масло|мазь|гель|крем|сироп|спрей|капли|раствор|сбор|спирт|уголь|альфа|бета',
    'трава|листья|цветки|плоды|корни|корня|кора|вакцина|витамином|человека|инъекций|детей|натрия|калия|кальция|магния|железа|водорода',
    'завод|фабрика|фирма|компани[яи]|предприятие|объединение|институт|центр|станция|филиал|общество|химико|научно',
    'переливания|крови|препаратов|средств|.{4,}(?:ат|ид)|.{3,}(?:[нв]|ческ|цинск)(?:[ыио]й|ая|ое|[ыи][ех]|ого)|детск..',
  ].join('|')})$`,
)
const OWN_CASE = new Map(
  ['ГмбХ', 'мбХ', 'КГаА', 'кДа', 'IgG', 'IgM', 'IgA', 'mTc', 'COVID', 'CD', 'LM', 'MHC'].map(word => [
    word.toLowerCase(),
    word,
  ]),
)
const ROMAN_NUMERAL = /^[IVX]+$/
const CYRILLIC = /[А-ЯЁ]/
const WORD = /\p{L}+/gu

/** A Latin H in a Russian word passes for Н only while both are capitals. */
function lowerCased(word: string) {
  if (!CYRILLIC.test(word)) return word.toLowerCase()
  const latin = foldToLatin(word)
  return (/[DFGIJLNQRSUVWZ]/.test(word) || latin === 'MTC' ? latin : foldToCyrillic(word)).toLowerCase()
}

const isAbbreviation = (lower: string) =>
  lower.length <= 3 ? !SHORT_WORDS.has(lower) && !COMMON_WORD.test(lower) : LONG_ABBREVIATION.test(lower)

/** "ОАО ТЮМЕНСКИЙ ЗАВОД" becomes "ОАО Тюменский завод". Latin words, and words in mixed case, stay as they are. */
export function inNameCase(name: string): string {
  let isFirst = true
  return name.replace(WORD, (word, at: number) => {
    const lower = lowerCased(word)
    const isInCapitals = word === word.toUpperCase() && CYRILLIC.test(word)
    const isInitial = word.length === 1 && !/^ \S \p{Lu}{2}/u.test(name.slice(at - 1, at + 4))
    if (isInCapitals && OWN_CASE.has(lower)) return OWN_CASE.get(lower) ?? word
    if (isInCapitals && (isInitial || isAbbreviation(lower))) return word
    const needsCapital = isFirst || name[at - 1] === '«' || !COMMON_WORD.test(lower)
    isFirst = false
    if (!isInCapitals) return word
    return needsCapital ? upperFirst(lower) : lower
  })
}

const NAMED_BY_A_LETTER = /(гепатита|типа?|витамина?|группы?|амфотерицин|полимиксин|протеин) $/i

/** For a list of substances that is all in capitals: each starts with one, and "гепатита В" and "III" keep theirs. */
export function inSentenceCase(text: string): string {
  if (text !== text.toUpperCase() || !CYRILLIC.test(text)) return text
  const lowered = text.replace(WORD, (word, at: number) => {
    const [before, rest] = [text.slice(Math.max(0, at - 12), at), text.slice(at, at + 4)]
    const isPreposition = /^(И|[ВКС] \p{L}{2})/u.test(rest) && !NAMED_BY_A_LETTER.test(before)
    const isSymbol = word.length === 1 ? !isPreposition && !/\d$/.test(before) : ROMAN_NUMERAL.test(word)
    return isSymbol ? word : (OWN_CASE.get(lowerCased(word)) ?? lowerCased(word))
  })
  return lowered.replace(/(?:^|\+ ?)\p{L}/gu, start => start.toUpperCase())
}
