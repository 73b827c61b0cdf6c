import { toKopecks, toThousandths } from '../amounts'

/** A lot as a till counts it. A pack sold by the blister is counted in `numerator / denominator` parts of a pack. */
export interface TillLot {
  quantity: number
  price: number
  numerator: number
  denominator: number
}

export interface PacksOnSale {
  packs: number
  kopecks: number
}

/** What is left of an opened pack is not for reserving. */
export const wholePacksOf = ({ quantity, price, numerator, denominator }: TillLot): PacksOnSale => ({
  packs: Math.floor((toThousandths(quantity) * numerator) / toThousandths(denominator)),
  kopecks: toKopecks((price * denominator) / numerator),
})

/** The price is that of the dearest lot in stock, so that the buyer never pays more than was shown. */
export function addLots(one: PacksOnSale, other: PacksOnSale): PacksOnSale {
  if (one.packs > 0 !== other.packs > 0) return one.packs > 0 ? one : other
  return { packs: one.packs + other.packs, kopecks: Math.max(one.kopecks, other.kopecks) }
}
