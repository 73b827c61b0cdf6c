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

const FRACTION_SIGNS: Record<string, string> = { '½': '1/2', '⅓': '1/3', '⅔': '2/3', '¼': '1/4', '¾': '3/4' }

/** "11/2" may be a slip for "1 1/2", so only a fraction below one is read. */
function readFraction(text: string): number | undefined {
  const spelled = text.replace(/[½⅓⅔¼¾]/, sign => ` ${FRACTION_SIGNS[sign]}`).trim()
  const [, whole = 0, above, below] = /^(?:(\d+)\s+)?(\d+)\s?[/⁄]\s?(\d+)$/.exec(spelled) ?? []
  if (!(Number(above) < Number(below)) || /[½⅓⅔¼¾]./.test(text)) return undefined
  return rounded(Number(whole) + Number(above) / Number(below))
}

/** Reads "1,5", "1.5", ".5", "1 000", "1/3", "1 1/2" and "1½". Anything else, a negative number included, is undefined. */
export function readAmount(typed: string): number | undefined {
  const text = typed.trim()
  if (!/^(?:(?:\d+|\d{1,3}(?:\s\d{3})+)(?:[.,]\d*)?|[.,]\d+)$/.test(text)) return readFraction(text)
  return Number(text.replace(/\s/g, '').replace(',', '.'))
}

/** "⅓" or "⅔" for an amount that ends in one, since no decimal writes it exactly. */
export const thirdsSignOf = (amount: number): string | undefined =>
  ['⅓', '⅔'].find((_, index) => Math.abs((amount % 1) - (index + 1) / 3) < 1e-6)
