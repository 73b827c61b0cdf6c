import { groupBy, union, uniq, uniqBy } from 'es-toolkit'
import type { DosageForm, Product } from '../products'
import { Brand, byPackCount } from './brand'
import { fitterOf } from './details'
import { NameRanking } from './ranking'
import type { MedicineList, SearchReply } from './schema'
import { compositionKeyOf, substituteKeyOf } from './substitutes'
import { nameKeyOf, searchWordsOf } from './words'

const MEDICINES_FOUND = 20
const PACKS_OF_BEST_MEDICINE = 10
const PACKS_OF_OTHER_MEDICINES = 3
const MOST_ANALOGUES = 100
const MOST_SUBSTITUTES = 200
const MOST_PACKS = 2000

const brandsOf = (products: Product[]) =>
  Object.entries(groupBy(products, ({ tradeName }) => nameKeyOf(tradeName)))
    .map(([key, packs]) => new Brand(key, packs))
    .sort(byPackCount)

/** Finds products by name or ingredient, and relates them to each other. */
export class MedicineIndex<Item extends Product = Product> {
  private readonly names = new NameRanking()
  private readonly brands = new Map<string, Brand>()
  private readonly byIngredientWording = new Map<string, { brands: Brand[]; alike: Product[] }>()
  private readonly byComposition = new Map<string, Product[]>()

  /** It keeps the items that it is given, with no copy of its own. `shown` makes of one what a reply gives. */
  constructor(private readonly shown: (item: Item) => Product = item => item) {}

  static of(products: readonly Product[]) {
    const index = new MedicineIndex()
    Array.from(index.build(products))
    return index
  }

  /** Run it to its end once. It yields after each small step, so that a server can answer requests in between. */
  *build(products: readonly Item[]) {
    for (const product of products) {
      const words = searchWordsOf(product.tradeName)
      let brand = this.brands.get(words.join(''))
      if (!brand) {
        brand = new Brand(words.join(''))
        this.brands.set(brand.key, brand)
        this.names.add(words, [brand])
      }
      let ingredient = this.byIngredientWording.get(product.inn)
      if (!ingredient) {
        const composition = compositionKeyOf(product.inn)
        ingredient = { brands: [], alike: this.byComposition.get(composition) ?? [] }
        this.byIngredientWording.set(product.inn, ingredient)
        if (composition) this.byComposition.set(composition, ingredient.alike)
        this.names.add(searchWordsOf(product.inn), ingredient.brands, { isIngredient: true })
      }
      brand.add(product)
      if (product.inn && !ingredient.brands.includes(brand)) ingredient.brands.push(brand)
      ingredient.alike.push(product)
      yield
    }
    yield* this.names.sort()
  }

  search(query: string): SearchReply {
    const matches = this.names.match(query).slice(0, MEDICINES_FOUND)
    const found = matches.map(({ brand, fitOf }) => ({ brand, packs: brand.packsFor(fitOf, query.trim()) }))
    return { ...this.listOf(found), isApproximate: matches[0]?.isApproximate ?? false }
  }

  /** Every strength, form, pack and maker under this product's trade name. */
  packsOf(product: Product): Product[] {
    return this.show(this.namesakesOf(product).slice(0, MOST_PACKS))
  }

  /** The ingredients of a medicine typed by hand, if the name is exact and all its packs in that form agree on them. */
  ingredientsOf(typedName: string, form?: DosageForm): string | undefined {
    // A strength that the catalogue lacks does not change the ingredients.
    const match = [typedName, typedName.replace(/\s\d.*/, '')]
      .flatMap(query => this.names.match(query).slice(0, 1))
      .find(({ isWhole, isApproximate }) => isWhole && !isApproximate)
    if (!match) return undefined
    const { packs } = match.brand
    const inForm = packs.filter(pack => pack.form === form)
    const wordings = uniq((inForm.length > 0 ? inForm : packs).map(({ inn }) => inn))
    const isNamed = nameKeyOf(typedName).includes(match.brand.key)
    return isNamed && uniqBy(wordings, compositionKeyOf).length === 1 ? wordings[0] : undefined
  }

  /** Other trade names with the same ingredients and no others. */
  analoguesOf(product: Product): MedicineList {
    const namesakes = new Set(this.brands.get(nameKeyOf(product.tradeName))?.packs)
    const others = this.sharingComposition(product).filter(other => !namesakes.has(other))
    const fitOf = fitterOf(searchWordsOf(`${product.strength} ${product.formName ?? ''}`))
    const brands = brandsOf(others).slice(0, MOST_ANALOGUES)
    return this.listOf(brands.map(brand => ({ brand, packs: brand.packsFor(fitOf) })))
  }

  /** Other packs with the same ingredients, strength and form. */
  substitutesOf(product: Product): MedicineList {
    const key = substituteKeyOf(product)
    const items = (key ? union(this.sharingComposition(product), this.namesakesOf(product)) : [])
      .filter(other => other.id !== product.id && other.form === product.form && substituteKeyOf(other) === key)
      .slice(0, MOST_SUBSTITUTES)
    return {
      ...this.listOf(brandsOf(items).map(brand => ({ brand, packs: brand.packsFor() }))),
      items: this.show(items),
    }
  }

  /** Every pack with the same ingredients and no others. These are the index's own items. */
  sharingComposition({ inn }: Product): readonly Product[] {
    return this.byComposition.get(compositionKeyOf(inn)) ?? []
  }

  private namesakesOf({ tradeName }: Product) {
    return this.brands.get(nameKeyOf(tradeName))?.overview.packs ?? []
  }

  private show(packs: Product[]) {
    return packs.map(pack => this.shown(pack as Item))
  }

  /** Only a few packs of each medicine are listed, so that none crowds out the next. */
  private listOf(found: { brand: Brand; packs: Product[] }[]): MedicineList {
    const listed = found.map(({ packs }, place) =>
      this.show(packs.slice(0, place ? PACKS_OF_OTHER_MEDICINES : PACKS_OF_BEST_MEDICINE)),
    )
    return {
      items: listed.flat(),
      medicines: found.map(({ brand }, place) => ({ product: listed[place]?.[0] as Product, ...brand.overview.range })),
    }
  }
}
