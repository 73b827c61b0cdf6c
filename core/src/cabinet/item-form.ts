import { z } from 'zod'
import { doseAmountSchema, fromThousandths, isSameUnit, MAX_QUANTITY, readAmount, toThousandths } from '../amounts'
import { printedGtin } from '../pack-code'
import { dosageFormSchema, readableName, readGtin } from '../products'
import { type CabinetItem, cabinetItemSchema, itemPhotoIds, noteSchema } from '../records'
import { type Day, readExpiry } from '../time'
import { faceSchema } from './face'
import { itemName } from './identity'
import { MAIN_PLACE_ID } from './listing'
import { purposesSchema } from './purposes'

export type ItemFormFault = 'name' | 'text' | 'amount' | 'tooMuch' | 'barcode' | 'expiry' | 'days' | 'dose'

/** Packs also print a month with no separator, as 0528 or 052028. Five digits are a date half typed. */
export const readTypedExpiry = (text: string): Day | undefined =>
  /^\d{5}$/.test(text.trim()) ? undefined : readExpiry(text.trim().replace(/^(\d\d)((?:20)?\d\d)$/, '$1.$2'))

/** Names the field that asks what a scheduled amount becomes in a new unit. */
export const doseFieldOf = (amount: number): string => `was${toThousandths(amount)}`

/** An item as the person types it. Leaving `formerUnit` makes the new `doses` required. */
export function itemFormSchema(wordFault: (fault: ItemFormFault) => string, formerUnit?: string) {
  const blankOr = (isRight: (typed: string) => unknown, fault: ItemFormFault) =>
    z.string().refine(typed => !typed.trim() || isRight(typed), wordFault(fault))
  const text = blankOr(typed => noteSchema.safeParse(typed).success, 'text')
  const amount = blankOr(typed => readAmount(typed) !== undefined, 'amount').refine(
    typed => (readAmount(typed) ?? 0) <= MAX_QUANTITY,
    wordFault('tooMuch'),
  )
  const isShelfLife = (typed: string) =>
    cabinetItemSchema.shape.daysAfterOpening.safeParse(readAmount(typed) ?? NaN).success

  return z
    .object({
      name: text.refine(typed => typed.trim(), wordFault('name')),
      productId: z.string(),
      productName: z.string(),
      inn: text,
      manufacturer: z.string(),
      formName: z.string(),
      strength: text,
      form: dosageFormSchema,
      face: faceSchema.optional(),
      purposes: purposesSchema,
      unit: z.string(),
      packQty: amount,
      remaining: amount.refine(typed => typed.trim(), wordFault('amount')),
      lowStockAt: amount,
      doses: z.record(z.string(), z.string()),
      gtin: blankOr(readGtin, 'barcode'),
      batch: text,
      expiry: blankOr(readTypedExpiry, 'expiry'),
      placeId: z.string(),
      openedOn: z.string(),
      daysAfterOpening: blankOr(isShelfLife, 'days'),
      note: text,
      photoIds: z.array(z.string()),
    })
    .superRefine(({ unit, doses }, context) => {
      if (!formerUnit || isSameUnit(unit, formerUnit)) return
      for (const [field, typed] of Object.entries(doses))
        if (!doseAmountSchema.safeParse(readAmount(typed)).success)
          context.addIssue({ code: 'custom', path: ['doses', field], message: wordFault('dose') })
    })
}
export type ItemFormValues = z.infer<ReturnType<typeof itemFormSchema>>

export const itemFormValuesOf = (
  item: Partial<CabinetItem>,
  remaining?: number,
  scheduledAmounts: readonly number[] = [],
  write = (amount: number) => String(fromThousandths(toThousandths(amount))),
): ItemFormValues => ({
  name: itemName(item),
  productId: item.productId ?? '',
  productName: readableName(item.productName ?? ''),
  inn: item.inn ?? '',
  manufacturer: item.manufacturer ?? '',
  formName: item.formName ?? '',
  face: item.face,
  purposes: item.purposes ?? [],
  strength: item.strength ?? '',
  form: item.form ?? (item.unit ? 'other' : 'tablet'),
  unit: item.unit ?? 'tablet',
  packQty: item.packQty === undefined ? '' : write(item.packQty),
  remaining: remaining === undefined ? '' : write(remaining),
  lowStockAt: item.lowStockAt === undefined ? '' : write(item.lowStockAt),
  doses: Object.fromEntries(scheduledAmounts.map(amount => [doseFieldOf(amount), ''])),
  gtin: printedGtin(item.gtin ?? ''),
  batch: item.batch ?? '',
  expiry: item.expiry?.split('-').reverse().join('.') ?? '',
  placeId: item.placeId ?? MAIN_PLACE_ID,
  openedOn: item.openedOn ?? '',
  daysAfterOpening: String(item.daysAfterOpening ?? ''),
  note: item.note ?? '',
  photoIds: itemPhotoIds(item),
})
