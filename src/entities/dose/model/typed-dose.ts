import { doseAmountSchema, MAX_DOSE, readAmount } from '@sklyanka/core'
import { t } from '@/shared/i18n'

/** Undefined unless the text is a number within the limits of a dose. */
export const readTypedDose = (text: string): number | undefined => doseAmountSchema.safeParse(readAmount(text)).data

export const typedDoseError = (): string => t('schedule.errors.dose', { max: MAX_DOSE })
