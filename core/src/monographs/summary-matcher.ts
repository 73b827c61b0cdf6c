import { compact, isEqual, once, sortBy, uniq, uniqBy } from 'es-toolkit'
import { isSameMaker, type ListedProduct, readDosageForm, tradeNameKey, wordingKey } from '../products'
import { isGenericMakerWord, makerWordsOf } from '../products/maker-words'
import { splitIngredients } from '../safety'
import { ownershipOfName, ownNumbersIn, ownNumbersOf } from '../verdicts/brands'
import { mayDescribe, namesIngredientsOf } from './matching'
import { amountsKeyOf, figureOrderOf, haveOneForm } from './presentations'
import type { ProductSummary } from './read-summary'
import type { Subject } from './subjects'

/** Where a catalogue gives only a broad form, only plain tablets and capsules are matched. */
const hasForm = (product: ListedProduct, { form }: Subject) =>
  product.formName
    ? haveOneForm(product.formName, form)
    : product.form === readDosageForm(form) &&
      ['таблетки', 'таблетки оболочкой', 'капсулы'].some(plain => haveOneForm(plain, form))

/** Each ingredient's rank by amount, in the order of their names. */
function sharesOf(ingredients: string, strength: string) {
  const order = figureOrderOf(strength)
  return sortBy(
    splitIngredients(ingredients).map(({ key }, place) => ({ key, rank: order[place] })),
    ['key'],
  )
}

/** Those of one medicine's packs, all of one form, that have the subject's strength. */
function withStrength(packs: ListedProduct[], { strength }: Subject, summary: ProductSummary) {
  const wanted = amountsKeyOf(strength)
  // Many combinations are named with no strength. That is safe only where they are sold in no more than one.
  if (!wanted) return uniq(compact(packs.map(pack => amountsKeyOf(pack.strength)))).length <= 1 ? packs : []

  const alike = packs.filter(pack => amountsKeyOf(pack.strength) === wanted)
  const ordersOf = (some: { strength: string }[]) => uniqBy(some, it => figureOrderOf(it.strength).join()).length
  if (ordersOf(alike) <= ordersOf(summary.subjects.filter(it => amountsKeyOf(it.strength) === wanted))) return alike
  return alike.filter(pack => isEqual(sharesOf(pack.inn, pack.strength), sharesOf(summary.ingredients, strength)))
}

const isDomestic = (company: string) => /(^|\P{L})([ОЗП]?АО|ООО|OOO|Ф?Г?УП|РУП|общество)(?!\p{L})/iu.test(company)

const keyWordOf = (company: string) => makerWordsOf(company).find(word => !isGenericMakerWord(word))

/** Finds the products that a summary is for. In any doubt it leaves a product out. */
export class SummaryMatcher {
  private readonly byName = new Map<string, ListedProduct[]>()
  private readonly byNumber = new Map<string, ListedProduct[]>()
  private readonly makers = new Set<string>()
  private readonly makersKeyWords = once(() => new Set([...this.makers].map(keyWordOf)))

  add(product: ListedProduct) {
    const file = (index: Map<string, ListedProduct[]>, keys: string[]) => {
      for (const key of new Set(keys)) {
        if (!index.has(key)) index.set(key, [])
        index.get(key)?.push(product)
      }
    }
    file(this.byName, product.aliases.tradeNames.map(tradeNameKey))
    file(this.byNumber, ownNumbersOf(product))
    for (const maker of product.aliases.makers) this.makers.add(maker)
  }

  /** If no product matches, `lacking` names the first test that all of them failed. */
  productsOf(summary: ProductSummary): { products: ListedProduct[]; lacking?: 'name' | 'company' | 'presentation' } {
    const registered = this.under(ownNumbersIn(summary.registration))
    const found = summary.subjects.map(subject => {
      const namesakes =
        this.byName.get(tradeNameKey(subject.name)) ??
        this.byName.get(tradeNameKey(subject.name.replace(/\(.*\)/, ''))) ??
        []
      // A misprinted number must not lead to another medicine.
      const byNumber = registered.filter(
        product => namesakes.includes(product) || (product.inn && namesIngredientsOf(summary, product)),
      )
      const byName = this.ofItsCompany(namesakes, subject, summary.holder)
      const packs = uniq([
        ...byNumber.filter(product => mayDescribe({ ...subject, strength: '' }, product)),
        ...byName.filter(product => hasForm(product, subject)),
      ])
      return { namesakes, own: [...byNumber, ...byName], products: withStrength(packs, subject, summary) }
    })
    const products = uniq(found.flatMap(it => it.products))
    if (products.length > 0) return { products }
    if (found.some(({ own }) => own.length > 0)) return { products, lacking: 'presentation' }
    return { products, lacking: found.some(({ namesakes }) => namesakes.length > 0) ? 'company' : 'name' }
  }

  private under(numbers: string[]) {
    return uniq(numbers).flatMap(number => this.byNumber.get(number) ?? [])
  }

  /**
   * Several Russian companies may each hold an old name such as Пентовит, while the catalogue lists the packs of only one.
   * So a Russian holder with a plant of its own is not taken to own what another Russian plant makes.
   */
  private mayBeRivals(namesakes: ListedProduct[], name: string, holder: string) {
    const isMadeAtHome = namesakes.every(({ aliases }) => aliases.makers.every(isDomestic))
    const keyWord = keyWordOf(holder)
    if (!isMadeAtHome || !keyWord) return isMadeAtHome
    return isDomestic(holder) && this.makersKeyWords().has(keyWord) && !makerWordsOf(name).includes(keyWord)
  }

  private ofItsCompany(namesakes: ListedProduct[], { name }: Subject, holder: string) {
    // The key ends at a form's word, but what follows may tell two medicines apart: "Лазолван сироп детский".
    const spellings = [wordingKey(name), wordingKey(name.replace(/\(.*\)/, '')), tradeNameKey(name)]
    const named = namesakes.filter(({ aliases }) => aliases.tradeNames.some(it => spellings.includes(wordingKey(it))))
    if (ownershipOfName(namesakes).hasOneHolder && !this.mayBeRivals(namesakes, name, holder)) return named
    const makers = uniq(named.flatMap(({ aliases }) => aliases.makers)).filter(maker => isSameMaker(maker, holder))
    const own = named.filter(({ aliases }) => aliases.makers.some(maker => makers.includes(maker)))
    // Other plants make it under the same registration.
    const coRegistered = new Set(this.under(own.flatMap(ownNumbersOf)))
    return uniq([...own, ...named.filter(product => coRegistered.has(product))])
  }
}
