import type { DosageForm, Product } from '../products'

/** What people call a form, how catalogues word it, and the broad form that answers where a catalogue gives no wording. */
const DESCRIBERS: [typed: RegExp, worded: RegExp, form?: DosageForm][] = [
  [/^(табл?|таблет[ко].*)$/, /табл|драже/i, 'tablet'],
  [/^капс(ул.{0,3})?$/, /капс/i, 'capsule'],
  [/^(свеч(и|а|ки|ах|ей)|суппозитори.{1,2})$/, /супп|свечи/i],
  [/^(укол.{0,2}|ампул.{0,2}|инъекци.{1,2})$/, /инъекц|внутримыш|внутривен|подкож/i, 'injection'],
  // A child's suspension is commonly called a syrup.
  [/^сироп.?$/, /сироп|суспензия для приема внутрь/i, 'liquid'],
  [/^суспензи.$/, /сусп/i, 'liquid'],
  [/^раствор.?$/, /раствор(?!им)/i, 'liquid'],
  [/^капл(и|ях)$/, /капли/i, 'drops'],
  [/^(спре[йе]|аэрозол[ье])$/, /спрей|аэрозоль/i, 'spray'],
  [/^маз[ьи]$/, /мазь/i, 'ointment'],
  [/^гел[ье]$/, /(^| )гель/i, 'ointment'],
  [/^крем.?$/, /(^| )крем/i, 'ointment'],
  [/^порош(ок|к.{1,2})$/, /порошок|гранулы/i],
  [/^гранул.{1,2}$/, /гранулы/i],
  [/^пластыр[ьи]$/, /пластырь|трансдермал/i],
  [/^шипучие$/, /шипуч/i],
  [/^глаз(а|н..)?$/, /глазн/i],
  [/^(ушн..|уши|ушей)$/, /ушн/i],
  [/^(нос|носа|назальн..)$/, /назальн/i],
  [/^(детск..|детей|детям|ребенк[ау])$/, /детск|детей|б[еэ]би|кидс/i],
]

/** For a word that tells a medicine's form or whom it is for, the test of a pack. */
export function describerOf(word = ''): ((pack: Product) => boolean) | undefined {
  const [, worded, broadForm] = DESCRIBERS.find(([typed]) => typed.test(word)) ?? []
  return (
    worded &&
    (({ formName, tradeName, form }) =>
      worded.test(tradeName) || (formName ? worded.test(formName) : form === broadForm))
  )
}

/** "Для" in "для детей". The "в" of "магне в 6" is part of a name. */
export const isFiller = (word: string, next?: string) =>
  word === 'для' || (next !== undefined && (word === 'по' || (word === 'в' && !!describerOf(next))))

/** Whole, or still being typed. */
export const isUnit = (word: string) => /^(мк?г?|мл|ме|гр?|ед|шт|доз[аы]?|mc?g?|ml|g|iu|[nнx×х])$/.test(word)
