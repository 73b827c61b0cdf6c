import { partition, uniq, uniqBy, zip } from 'es-toolkit'
import { extended } from '../lists'
import type { Product } from '../products'
import { byFit, type DetailFit, type FitOf } from './details'
import { groupByPresentation, strengthKeyOf } from './presentation'
import type { MedicineSummary } from './schema'
import { byText } from './words'

/** Orders the packs so that one of each strength and form comes before a second of any, and sums up their range. */
function overviewOf(unordered: Product[]) {
  const packs = zip(...groupByPresentation(unordered))
    .flat()
    .filter(Boolean)
  const range: Omit<MedicineSummary, 'product'> = {
    packCount: packs.length,
    strengths: uniqBy(packs.map(pack => pack.strength).filter(Boolean), strength => strengthKeyOf(strength)),
    forms: uniq(packs.map(pack => pack.form)),
  }
  return { packs, range }
}

/** Everything sold under one trade name, whatever the strength, form, pack or maker. */
export class Brand {
  private cachedOverview?: ReturnType<typeof overviewOf>

  constructor(
    readonly key: string,
    public packs: Product[] = [],
  ) {}

  add(product: Product) {
    this.packs = extended(this.packs, product)
    this.cachedOverview = undefined
  }

  get overview() {
    return (this.cachedOverview ??= overviewOf(this.packs))
  }

  bestFit(fitOf: FitOf): DetailFit {
    return this.packs.map(fitOf).reduce((best, fit) => (byFit(fit, best) < 0 ? fit : best))
  }

  /** Its packs, those that fit the details first, or with no details those named to the letter. */
  packsFor(fitOf?: FitOf, typedName?: string): Product[] {
    const { packs } = this.overview
    if (!fitOf) {
      const [named, others] = partition(packs, ({ tradeName }) => tradeName === typedName)
      return named.concat(others)
    }
    return packs
      .map(pack => ({ pack, fit: fitOf(pack) }))
      .sort((one, other) => byFit(one.fit, other.fit))
      .map(({ pack }) => pack)
  }
}

/** The more packs a name is sold in, the likelier it is the one wanted. */
export const byPackCount = (one: Brand, other: Brand) =>
  other.packs.length - one.packs.length || one.key.length - other.key.length || byText(one.key, other.key)
