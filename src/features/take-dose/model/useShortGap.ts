import { type DoseDraft, lastIntakeOf } from '@sklyanka/core'
import { sameIngredientWarning, useDoseSources, wallClockOf, whenInWords } from '@/entities/dose'
import { currentMoment, useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { useRecord } from '@/shared/records'

/** A warning, if a pending dose follows the last one much sooner than its schedule's doses do, or one with its substance. */
export function useShortGap(dose: DoseDraft): string | undefined {
  const t = useT()
  const today = useToday()
  const sources = useDoseSources()
  const schedule = useRecord('schedules', dose.scheduleId)
  if (!schedule || dose.status !== 'pending') return undefined
  const last = lastIntakeOf(schedule, sources.doses)
  const isClose = last && Date.parse(dose.dueAt) <= last.closeUntil
  const fact =
    sameIngredientWarning(dose, sources, currentMoment().now) ??
    (isClose && t('safety.close.onDose', { when: whenInWords(wallClockOf(last.at), today) }))
  return fact ? `${fact} ${t('safety.askIfUnsure')}` : undefined
}
