import { type DoseDraft, lastIntakeOf } from '@sklyanka/core'
import { wallClockOf, whenInWords } from '@/entities/dose'
import { useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { useRecentDoses, useRecord } from '@/shared/records'

/** A warning, if a pending dose follows the last one much sooner than its schedule's doses do. */
export function useShortGap(dose: DoseDraft): string | undefined {
  const t = useT()
  const today = useToday()
  const doses = useRecentDoses()
  const schedule = useRecord('schedules', dose.scheduleId)
  const last = schedule && dose.status === 'pending' && lastIntakeOf(schedule, doses)
  if (!last || Date.parse(dose.dueAt) > last.closeUntil) return undefined
  return `${t('safety.close.onDose', { when: whenInWords(wallClockOf(last.at), today) })} ${t('safety.askIfUnsure')}`
}
