import { groupBy, union } from 'es-toolkit'
import type { Product } from '../products'
import { Brand, byRenown } from './brand'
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
    .sort(byRenown)

/** Only a few packs of each medicine are listed, so that none crowds out the next. */
function listOf(found: { brand: Brand; packs: Product[] }[]): MedicineList {
  return {
    items: found.flatMap(({ packs }, place) =>
      packs.slice(0, place ? PACKS_OF_OTHER_MEDICINES : PACKS_OF_BEST_MEDICINE),
    ),
    medicines: found.map(({ brand, packs }) => ({ product: packs[0] as Product, ...brand.overview.range })),
  }
}

/** Finds products by name or ingredient, and relates them to each other. */
export class MedicineIndex {
  private readonly names = new NameRanking()
  private readonly brands = new Map<string, Brand>()
  private readonly byIngredientWording = new Map<string, { brands: Set<Brand>; alike: Product[] }>()
  private readonly byComposition = new Map<string, Product[]>()

  /** A large catalogue can be added in parts, with other work done between them. */
  add(products: readonly Product[]): this {
    const names: Parameters<NameRanking['add']>[0] = []
    for (const product of products) {
      const words = searchWordsOf(product.tradeName)
      let brand = this.brands.get(words.join(''))
      if (!brand) {
        brand = new Brand(words.join(''))
        this.brands.set(brand.key, brand)
        names.push({ words, brands: [brand] })
      }
      let ingredient = this.byIngredientWording.get(product.inn)
      if (!ingredient) {
        const composition = compositionKeyOf(product.inn)
        ingredient = { brands: new Set(), alike: this.byComposition.get(composition) ?? [] }
        this.byIngredientWording.set(product.inn, ingredient)
        if (composition) this.byComposition.set(composition, ingredient.alike)
        names.push({ words: searchWordsOf(product.inn), brands: ingredient.brands, isIngredient: true })
      }
      brand.add(product)
      ingredient.brands.add(brand)
      ingredient.alike.push(product)
    }
    this.names.add(names)
    return this
  }

  search(query: string): SearchReply {
    const matches = this.names.match(query).slice(0, MEDICINES_FOUND)
    const found = matches.map(({ brand, fitOf }) => ({ brand, packs: brand.packsFor(fitOf, query.trim()) }))
    return { ...listOf(found), isApproximate: matches[0]?.isApproximate ?? false }
  }

  /** Every strength, form, pack and maker under this product's trade name. */
  packsOf(product: Product): Product[] {
    return this.brands.get(nameKeyOf(product.tradeName))?.packsFor().slice(0, MOST_PACKS) ?? []
  }

  /** Other trade names with the same ingredients and no others. */
  analoguesOf(product: Product): MedicineList {
    const namesakes = new Set(this.brands.get(nameKeyOf(product.tradeName))?.packs)
    const others = this.sharingComposition(product).filter(other => !namesakes.has(other))
    const fitOf = fitterOf(searchWordsOf(`${product.strength} ${product.formName ?? ''}`))
    const brands = brandsOf(others).slice(0, MOST_ANALOGUES)
    return listOf(brands.map(brand => ({ brand, packs: brand.packsFor(fitOf) })))
  }

  /** Other packs with the same ingredients, strength and form. */
  substitutesOf(product: Product): MedicineList {
    const key = substituteKeyOf(product)
    const items = (key ? union(this.sharingComposition(product), this.packsOf(product)) : [])
      .filter(other => other.id !== product.id && other.form === product.form && substituteKeyOf(other) === key)
      .slice(0, MOST_SUBSTITUTES)
    return { ...listOf(brandsOf(items).map(brand => ({ brand, packs: brand.packsFor() }))), items }
  }

  private sharingComposition({ inn }: Product) {
    return this.byComposition.get(compositionKeyOf(inn)) ?? []
  }
}
