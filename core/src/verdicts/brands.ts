import { uniq, uniqBy } from 'es-toolkit'
import { isSameMaker, isSharedRegNumber, type ProductListing, regNumberKeys } from '../products'
import { isIngredientName } from './medicine-names'

export const ownNumbersIn = (text: string) => regNumberKeys(text).filter(number => !isSharedRegNumber(number))
export const ownNumbersOf = ({ aliases }: ProductListing) => ownNumbersIn(aliases.regNumbers.join(';'))

const hasMaker = ({ aliases }: ProductListing, maker: string) => aliases.makers.some(own => isSameMaker(own, maker))

/** Who owns the name that these products share. A brand is not their ingredient's name, and belongs to one maker only. */
export function ownershipOfName(namesakes: readonly ProductListing[], isMadeBy = hasMaker) {
  // One product for each set of makers and registrations: the rest are other pack sizes.
  const sources = uniqBy(namesakes, ({ aliases }) => [...aliases.makers, ...aliases.regNumbers].join()).map(
    product => ({
      product,
      numbers: ownNumbersOf(product),
    }),
  )
  const isCoined = !sources.some(({ product }) => isIngredientName(product.tradeName, product.inn))
  const makers = isCoined ? uniq(sources.flatMap(({ product }) => product.aliases.makers)) : []
  // Plants that share a registration work for one holder. The set grows while it is walked.
  const ofOneHolder = new Set(isCoined ? sources.slice(0, 1) : [])
  for (const { product, numbers } of ofOneHolder)
    for (const other of sources)
      if (
        other.numbers.some(it => numbers.includes(it)) ||
        product.aliases.makers.some(maker => isMadeBy(other.product, maker))
      )
        ofOneHolder.add(other)
  return {
    sources,
    isBrand: makers.some(maker => sources.every(({ product }) => isMadeBy(product, maker))),
    hasOneHolder: isCoined && ofOneHolder.size === sources.length,
  }
}
