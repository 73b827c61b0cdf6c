import { asNeededSinceLastDose, type DoseDraft, type IntakeSources, isWithinADayOf } from '@sklyanka/core'
import { t } from '@/shared/i18n'
import { intakeInWords } from './wording'

/** A warning, if a scheduled dose comes within a day of an as-needed one with its substance. */
export function sameIngredientWarning(dose: DoseDraft, sources: IntakeSources, now: number): string | undefined {
  const earlier = asNeededSinceLastDose(dose, sources, now)
  if (!earlier || !isWithinADayOf(earlier, Date.parse(dose.dueAt))) return undefined
  return `${t('limits.same.taken', { dose: intakeInWords(earlier) })}.`
}
