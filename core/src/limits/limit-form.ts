import { z } from 'zod'
import { doseAmountSchema, readAmount } from '../amounts'
import { type Limit, limitSchema } from '../records'

export type LimitFormFault = 'amount' | 'hours' | 'mostDoses' | 'empty'

/** Hours as "4", "4,5" or "4:30". */
function readMinutes(typed: string): number {
  const [, hours, minutes] = /^(\d+):([0-5]\d)$/.exec(typed.trim()) ?? []
  return hours ? 60 * Number(hours) + Number(minutes) : Math.round(60 * (readAmount(typed) ?? NaN))
}

/** A limit as the person types it. Any of its figures may be left out, but not all. */
export function limitFormSchema(wordFault: (fault: LimitFormFault) => string) {
  const blankOr = (schema: z.ZodType, read: (typed: string) => number | undefined, fault: LimitFormFault) =>
    z.string().refine(typed => !typed.trim() || schema.safeParse(read(typed) ?? NaN).success, wordFault(fault))
  return z
    .object({
      amount: blankOr(doseAmountSchema, readAmount, 'amount'),
      hours: blankOr(limitSchema.shape.intervalMinutes, readMinutes, 'hours'),
      mostDoses: blankOr(limitSchema.shape.mostDoses, readAmount, 'mostDoses'),
      remind: z.boolean(),
    })
    .refine(({ amount, hours, mostDoses }) => (amount + hours + mostDoses).trim(), {
      path: ['amount'],
      error: wordFault('empty'),
    })
}
export type LimitFormValues = z.infer<ReturnType<typeof limitFormSchema>>

export const limitFormValuesOf = (
  { usual, intervalMinutes, mostDoses, remind = false }: Partial<Limit>,
  write: (figure: number) => string,
): LimitFormValues => ({
  amount: usual ? write(usual.amount) : '',
  hours: intervalMinutes ? write(intervalMinutes / 60) : '',
  mostDoses: mostDoses ? write(mostDoses) : '',
  remind,
})

export function limitFromForm(values: LimitFormValues, unit: string | undefined) {
  const amount = readAmount(values.amount)
  return {
    usual: amount && unit ? { amount, unit } : undefined,
    intervalMinutes: readMinutes(values.hours) || undefined,
    mostDoses: readAmount(values.mostDoses),
    remind: values.remind,
  }
}
