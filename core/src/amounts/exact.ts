import { z } from 'zod'

// Records and the wire hold plain numbers. Arithmetic goes through integers, so ten doses of 0.1 make exactly 1.
export const toThousandths = (amount: number): number => Math.round(amount * 1000)
export const fromThousandths = (thousandths: number): number => thousandths / 1000
export const toKopecks = (roubles: number): number => Math.round(roubles * 100)
export const fromKopecks = (kopecks: number): number => kopecks / 100

// Doses and stock are added up in parts. A thousandth and a third are both whole numbers of them.
const PARTS_IN_ONE = 3000
export const toParts = (amount: number): number => Math.round(amount * PARTS_IN_ONE)
export const fromParts = (parts: number): number => parts / PARTS_IN_ONE

export const MAX_DOSE = 100
export const MAX_QUANTITY = 1_000_000

/** To thousandths, unless the amount is made of thirds. */
function rounded(amount: number) {
  const exact = fromParts(toParts(amount))
  return Math.abs(exact - amount) < 1e-6 ? exact : fromThousandths(toThousandths(amount))
}

export const quantitySchema = z.number().min(0).max(MAX_QUANTITY).overwrite(rounded)
export const doseAmountSchema = z.number().min(0.001).max(MAX_DOSE).overwrite(rounded)

/** Reads "1,5", "1.5", ".5" and "1 000". Anything else, a negative number included, is undefined. */
export function readAmount(typed: string): number | undefined {
  const text = typed.trim()
  if (!/^(?:(?:\d+|\d{1,3}(?:\s\d{3})+)(?:[.,]\d*)?|[.,]\d+)$/.test(text)) return undefined
  return Number(text.replace(/\s/g, '').replace(',', '.'))
}
