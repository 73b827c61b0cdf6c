import { distance } from 'fastest-levenshtein'
import { isGenericMakerWord, makerWordsOf } from './maker-words'

interface CompanyName {
  distinctive: string[]
  /** The name run together, and its initials: Реплек Фарм is Реплекфарм, and Московский эндокринный завод is МЭЗ. */
  contractions: string[]
  /** In brackets: a short name, but just as often a town or a branch. */
  isAside: boolean
}

const LEAD_IN = /^((производител|изготовител|сведени|данны|информаци)\S* |об? )+/i
const NOBODY =
  /^\P{L}*($|отсутств|не ?(указ|извест|установ|определ)|нет( |$)|без |н\/д|маркировка|unknown|n\/a)|отсутствует$/iu
const PLACE = /^.\s*(г|пос)\.|область.$/

/** Letters about smuggled packs say "Отсутствует маркировка на русском языке" where the maker would stand. */
export const namesNoMaker = (text: string): boolean => NOBODY.test(text.trim().replace(LEAD_IN, ''))

function companyNameOf(text: string, isAside: boolean): CompanyName[] {
  const words = makerWordsOf(text)
  const distinctive = words.filter(word => !isGenericMakerWord(word))
  if (words.length === 0 || (isAside && distinctive.length === 0)) return []
  const initials = words.length >= 3 ? [words.map(word => word.charAt(0)).join('')] : []
  const contractions = [words.join(''), words.slice(0, 2).join(''), distinctive.join(''), ...initials]
  return [{ distinctive: distinctive.length > 0 ? distinctive : words, contractions, isAside }]
}

function companyNamesOf(text: string): CompanyName[] {
  const brackets = /[([][^()[\]]*[)\]]?/g
  const asides = (text.match(brackets) ?? []).filter(aside => !PLACE.test(aside))
  const [first = '', ...others] = text
    .replace(brackets, ' ')
    .split(/[;/](?!\p{L}(?!\p{L}))|(?=упаковано|расфасовано)/iu)
  return [...companyNameOf(first, false), ...[...others, ...asides].flatMap(part => companyNameOf(part, true))]
}

const isSameWord = (one: string, other: string) =>
  one === other ||
  (one.length >= 6 && other.length >= 6 && one.slice(0, 3) === other.slice(0, 3) && distance(one, other) === 1)

// Two words name a company; what follows them names a site, and is spelled in too many ways to compare.
const isPartOf = (part: CompanyName, whole: CompanyName) =>
  part.distinctive.slice(0, 2).every(word => whole.distinctive.some(other => isSameWord(word, other))) ||
  whole.contractions.includes(part.distinctive.join(''))

/** Whether one name's distinctive words are in the other, whatever the order, legal form or generic words. */
export function isSameMaker(one: string, other: string): boolean {
  const otherNames = companyNamesOf(other)
  return companyNamesOf(one).some(a =>
    otherNames.some(b => !(a.isAside && b.isAside) && (isPartOf(a, b) || isPartOf(b, a))),
  )
}
